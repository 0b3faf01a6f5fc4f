import { formatAveragePrice, formatQty } from '@brolga/core/format';
import { useTranslation } from 'react-i18next';
import { LazyBoundary, openPath, pathTo, Slot, slotEntries } from '../../navigation';
import { refreshAccount } from '../../services/cache/queryClient';
import {
  AdviceNotice,
  Bleed,
  IconButton,
  ListSkeleton,
  PageSkeleton,
  Panel,
  QueryView,
  Row,
  Screen,
  Stack,
  Tabs,
  Text,
  ValueRow,
} from '../../shared';
import { sizes, space, useIsDesktop } from '../../theme';
import { isPaper, PaperBanner, useCurrentAccount, useMask, usePositions, WithAccount } from '../accounts';
import { shown, shownCost, titleOf, TradeButtons, useInstrument } from '../instrument';
import { HoldingValue } from './HoldingValue';
import { useHolding } from './useHolding';

function Standing({ account, instrument }) {
  const { t } = useTranslation('holdings');
  const mask = useMask();
  const held = useHolding(account, instrument.symbol);
  const { name, currency } = instrument;
  if (!held) {
    return (
      <Panel title={name} gap={2}>
        <Text variant="label" tone="muted">
          {t('none', { name: titleOf(instrument) })}
        </Text>
      </Panel>
    );
  }
  return (
    <Stack gap={space.md} style={{ paddingTop: space.xs }}>
      <HoldingValue
        label={name}
        currency={currency}
        value={held.market_value}
        aud={held.market_value_aud}
        gain={held.unrealised_pl}
        gainPct={held.unrealised_pl_pct}
      />
      <Panel>
        <ValueRow label={t('held')} value={mask(formatQty(held.qty))} />
        <ValueRow
          label={t('average')}
          value={shownCost(held.avg_cost, cost => `${currency} ${formatAveragePrice(cost)}`)}
        />
        <ValueRow label={t('last')} value={`${currency} ${shown(held.last)}`} />
      </Panel>
    </Stack>
  );
}

function Sections({ tab, onTab, ...holding }) {
  const { t } = useTranslation('holdings');
  const tabs = slotEntries('holding.tabs', holding);
  const { key, component: Content } = tabs.find(entry => entry.key === tab) ?? tabs[0];
  const options = tabs.map(entry => ({ value: entry.key, label: t(entry.title) }));
  return (
    <>
      <Bleed>
        <Tabs label={t('sections')} options={options} value={key} onChange={onTab} />
      </Bleed>
      <LazyBoundary fallback={<ListSkeleton rows={3} avatar={false} padded={false} />}>
        <Content key={key} {...holding} />
      </LazyBoundary>
      <AdviceNotice />
    </>
  );
}

function Holding({ account, instrument, tab, onTab }) {
  const isDesktop = useIsDesktop();
  const positions = usePositions(account.id);
  const isHeld = positions.data?.items.some(({ symbol }) => symbol === instrument.symbol);
  const standing = (
    <>
      {isPaper(account) && <PaperBanner />}
      <Standing account={account} instrument={instrument} />
      <Slot name="costs.notices" account={account} instrument={instrument} />
      {isHeld && <Slot name="holding.panels" account={account} instrument={instrument} />}
    </>
  );
  const sections = (
    <Sections account={account} instrument={instrument} tab={tab ?? (isHeld ? 'parcels' : 'trades')} onTab={onTab} />
  );
  return (
    <QueryView query={positions}>
      {() =>
        isDesktop ? (
          <Row gap={space.xxl} align="flex-start">
            <Stack gap={space.lg} style={{ width: sizes.ticket }}>
              {standing}
              <TradeButtons instrument={instrument} />
            </Stack>
            <Stack grow gap={space.lg}>
              {sections}
            </Stack>
          </Row>
        ) : (
          <Stack gap={space.md}>
            {standing}
            {sections}
          </Stack>
        )
      }
    </QueryView>
  );
}

export function HoldingScreen({ route, navigation }) {
  const { t } = useTranslation('holdings');
  const { symbol, tab } = route.params;
  const isDesktop = useIsDesktop();
  const { account } = useCurrentAccount();
  const query = useInstrument(symbol);
  const instrument = query.data;
  const onTab = chosen => navigation.setParams({ tab: chosen });
  return (
    <Screen
      width="wide"
      title={instrument ? titleOf(instrument) : symbol}
      subtitle={account?.name}
      actions={<IconButton icon="chart-line" label={t('chart')} onPress={() => openPath(pathTo.instrument(symbol))} />}
      footer={instrument && !isDesktop && <TradeButtons instrument={instrument} />}
      onRefresh={account && (() => refreshAccount(account.id))}
    >
      <QueryView query={query} quiet>
        {() => (
          <WithAccount skeleton={<PageSkeleton />}>
            {() => <Holding key={symbol} account={account} instrument={instrument} tab={tab} onTab={onTab} />}
          </WithAccount>
        )}
      </QueryView>
    </Screen>
  );
}
