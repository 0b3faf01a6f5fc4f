import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Slot, slotEntries } from '../../navigation';
import { AdviceNotice, Bleed, Panel, QueryView, Row, Screen, Stack, Tabs, Toolbar } from '../../shared';
import { sizes, space, useIsDesktop } from '../../theme';
import { useCurrentAccount } from '../accounts';
import { KeyStats } from './KeyStats';
import { MyPosition } from './MyPosition';
import { prefetchKeyStats, useInstrument, whenInstrumentIsKnown } from './queries';
import { LastPrice, QuoteStat } from './QuoteFigures';
import { HaltBanner, StatusBadges } from './StatusBadges';
import { SymbolButton } from './SymbolButton';
import { TradeButtons } from './TradeButtons';

const TABS = ['chart', 'stats', 'position'];

// A Slot would hide a chart that failed, and with it the way to try again.
const Chart = props => slotEntries('instrument.chart').map(entry => <entry.component key={entry.key} {...props} />);

function QuoteHeader({ instrument }) {
  const { symbol } = instrument;
  return (
    <Stack gap={6}>
      <Row align="flex-start" justify="space-between" wrap>
        <Stack gap={6} style={{ flexGrow: 100, flexShrink: 1 }}>
          <LastPrice instrument={instrument} />
          <StatusBadges instrument={instrument} />
        </Stack>
        <Row gap={space.lg} justify="space-between" style={{ flexGrow: 1 }}>
          <Stack gap={space.xs}>
            <QuoteStat symbol={symbol} field="bid" />
            <QuoteStat symbol={symbol} field="ask" />
          </Stack>
          <Stack gap={space.xs}>
            <QuoteStat symbol={symbol} field="high" align="right" />
            <QuoteStat symbol={symbol} field="low" align="right" />
          </Stack>
        </Row>
      </Row>
      <HaltBanner instrument={instrument} />
    </Stack>
  );
}

function PhoneDetail({ instrument, children }) {
  const { t } = useTranslation('instrument');
  const [tab, setTab] = useState('chart');
  return (
    <Stack>
      <Stack gap={space.xs}>
        <QuoteHeader instrument={instrument} />
        <Bleed>
          <Tabs
            label={t('tabs.label')}
            options={TABS.map(value => ({ value, label: t(`tabs.${value}`) }))}
            value={tab}
            onChange={setTab}
          />
        </Bleed>
        {tab === 'chart' && <Chart instrument={instrument} height={270} />}
      </Stack>
      {tab === 'stats' && <KeyStats instrument={instrument} />}
      {tab === 'position' && <MyPosition instrument={instrument} />}
      {children}
    </Stack>
  );
}

function DesktopDetail({ instrument, children }) {
  const { t } = useTranslation('instrument');
  return (
    <Row gap={space.xxl} align="flex-start">
      <Stack grow gap={space.lg}>
        <QuoteHeader instrument={instrument} />
        <Chart instrument={instrument} height={400} />
        {children}
      </Stack>
      <Stack gap={space.lg} style={{ width: sizes.ticket }}>
        <TradeButtons instrument={instrument} />
        <Panel title={t('tabs.position')} gap={0}>
          <MyPosition instrument={instrument} />
        </Panel>
        <Panel title={t('tabs.stats')} gap={space.md}>
          <KeyStats instrument={instrument} />
        </Panel>
      </Stack>
    </Row>
  );
}

/** Sends the requests of the page's parts as soon as the instrument arrives, so that they are answered while it is drawn. */
function usePrefetchParts(symbol, showsStats) {
  useEffect(() => {
    function prefetch(instrument) {
      const entries = ['instrument.chart', 'instrument.sections'].flatMap(slot => slotEntries(slot, { instrument }));
      for (const entry of entries) entry.prefetch?.(instrument);
      if (showsStats) prefetchKeyStats(instrument);
    }
    // The screen's own query shows a failure.
    whenInstrumentIsKnown(symbol).then(prefetch, () => {});
  }, [symbol, showsStats]);
}

export function InstrumentScreen({ route, navigation }) {
  const isDesktop = useIsDesktop();
  const { account } = useCurrentAccount();
  const query = useInstrument(route.params.symbol);
  usePrefetchParts(route.params.symbol, isDesktop);
  const instrument = query.data;
  const Detail = isDesktop ? DesktopDetail : PhoneDetail;
  return (
    <Screen
      width="wide"
      header={
        <Toolbar
          title={route.params.symbol}
          actions={instrument && <Slot name="instrument.actions" instrument={instrument} />}
        >
          {instrument && (
            <SymbolButton instrument={instrument} onPick={({ symbol }) => navigation.setParams({ symbol })} />
          )}
        </Toolbar>
      }
      footer={instrument && !isDesktop && <TradeButtons instrument={instrument} />}
    >
      <QueryView query={query} quiet>
        {() => (
          <Detail key={instrument.symbol} instrument={instrument}>
            <Slot name="instrument.sections" instrument={instrument} account={account} />
            <AdviceNotice />
          </Detail>
        )}
      </QueryView>
    </Screen>
  );
}
