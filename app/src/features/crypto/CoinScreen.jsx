import { formatDate, sydneyDate } from '@brolga/core/calendar/dates';
import { formatAveragePrice, formatMoney, formatQty } from '@brolga/core/format';
import { tickerOf } from '@brolga/core/instruments/symbols';
import { discountDate } from '@brolga/core/tax/discount';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../hooks';
import { openPath, pathTo } from '../../navigation';
import {
  AdviceNotice,
  Bleed,
  Button,
  Divider,
  EmptyState,
  EndlessList,
  IconButton,
  ListRow,
  Panel,
  Row,
  ScrollBody,
  Section,
  Stack,
  Text,
  ValueRow,
} from '../../shared';
import { space, useIsDesktop } from '../../theme';
import { AccountScreen, useMask, useValuation } from '../accounts';
import { shown, useOpenTicket, useTradingRules } from '../instrument';
import { ParcelMethodRow } from '../reports';
import { CryptoValue } from './CryptoValue';
import { useParcels } from './queries';

function Holding({ account, symbol }) {
  const { t } = useTranslation('crypto', { keyPrefix: 'coin' });
  const mask = useMask();
  const coin = useValuation(account).positions.find(position => position.symbol === symbol);
  if (!coin) return null;
  return (
    <Stack gap={space.lg} padded style={{ paddingTop: space.md }}>
      <CryptoValue
        label={coin.name}
        usd={coin.market_value}
        aud={coin.market_value_aud}
        gain={coin.unrealised_pl}
        gainPct={coin.unrealised_pl_pct}
      />
      <Panel>
        <ValueRow label={t('held')} value={mask(`${formatQty(coin.qty)} ${tickerOf(symbol)}`)} />
        <ValueRow label={t('average')} value={`USD ${formatAveragePrice(coin.avg_cost)}`} />
        <ValueRow label={t('last')} value={`USD ${shown(coin.last)}`} />
      </Panel>
    </Stack>
  );
}

function ParcelRow({ parcel, account, today }) {
  const { t } = useTranslation('crypto', { keyPrefix: 'coin' });
  const mask = useMask();
  const boughtOn = sydneyDate(parcel.acquired_at);
  const from = discountDate({ accountType: account.type, boughtOn, today });
  const isEligible = from !== null && from <= today;
  return (
    <ListRow
      title={mask(formatQty(parcel.qty))}
      subtitle={
        <Text variant="small" tone={isEligible ? 'gain' : 'muted'}>
          {from ? t(isEligible ? 'eligibleSince' : 'eligibleFrom', { date: formatDate(from) }) : t('noDiscount')}
        </Text>
      }
      value={mask(formatMoney(parcel.cost_aud, 'AUD'))}
      valueHint={formatDate(boughtOn)}
    />
  );
}

function Coin({ account, symbol }) {
  const { t } = useTranslation('crypto');
  const isDesktop = useIsDesktop();
  const isOffline = useIsOffline();
  const openTicket = useOpenTicket(account);
  const today = sydneyDate(useTradingRules().data?.now ?? new Date());
  const query = useParcels(account, symbol);
  const holding = <Holding account={account} symbol={symbol} />;
  const notes = (
    <Stack gap={space.md} padded style={{ paddingVertical: space.sm }}>
      <Text variant="small" tone="muted">
        {t(`coin.discount.${account.type}`)}
      </Text>
      <Bleed>
        <ParcelMethodRow account={account} />
        <ListRow
          icon="history"
          title={t('history.of', { ticker: tickerOf(symbol) })}
          chevron
          onPress={() => openPath(pathTo.cryptoHistory({ symbol }))}
        />
      </Bleed>
      <AdviceNotice />
    </Stack>
  );
  const parcels = (
    <EndlessList
      query={query}
      header={
        <>
          {!isDesktop && holding}
          <Section
            padded
            title={t('coin.parcels')}
            trailing={t('coin.parcelColumns')}
            style={{ paddingTop: space.lg }}
          />
        </>
      }
      renderItem={parcel => <ParcelRow parcel={parcel} account={account} today={today} />}
      empty={<EmptyState icon="bitcoin" title={t('coin.none', { ticker: tickerOf(symbol) })} />}
      footer={!isDesktop && notes}
    />
  );
  const sides = (
    <Row padded style={{ paddingVertical: space.md }}>
      {['buy', 'sell'].map(side => (
        <Button
          key={side}
          title={t(`actions.${side}`)}
          variant={side}
          disabled={isOffline}
          grow
          onPress={() => openTicket(symbol, side)}
        />
      ))}
    </Row>
  );

  if (isDesktop) {
    return (
      <Row grow gap={0} align="stretch">
        <ScrollBody padded={false} gap={space.xs}>
          {holding}
          {sides}
          {notes}
        </ScrollBody>
        <Stack grow>{parcels}</Stack>
      </Row>
    );
  }
  return (
    <>
      {parcels}
      <Divider />
      {sides}
    </>
  );
}

export function CoinScreen({ route }) {
  const { t } = useTranslation('crypto');
  const { symbol } = route.params;
  const chart = (
    <IconButton icon="chart-line" label={t('coin.chart')} onPress={() => openPath(pathTo.instrument(symbol))} />
  );
  return (
    <AccountScreen title={tickerOf(symbol)} actions={chart} width="wide">
      {account => <Coin account={account} symbol={symbol} />}
    </AccountScreen>
  );
}
