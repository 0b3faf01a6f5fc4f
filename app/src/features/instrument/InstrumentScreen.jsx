import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Slot, slotEntries } from '../../navigation';
import { AdviceNotice, Bleed, Panel, QueryView, Row, Screen, Stack, Tabs, Toolbar } from '../../shared';
import { sizes, space, useIsDesktop } from '../../theme';
import { useCurrentAccount } from '../accounts';
import { KeyStats } from './KeyStats';
import { MyPosition } from './MyPosition';
import { prefetchInstrument, prefetchKeyStats, useInstrument } from './queries';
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

/** Sends each part's request as soon as it is known to be needed, so that it is answered while the page is drawn. */
function useInstrumentAndParts(symbol, showsStats) {
  prefetchInstrument(symbol);
  for (const chart of slotEntries('instrument.chart')) chart.prefetch(symbol);
  if (showsStats) prefetchKeyStats(symbol);
  const query = useInstrument(symbol);
  const sections = query.data ? slotEntries('instrument.sections', { instrument: query.data }) : [];
  for (const section of sections) section.prefetch?.(symbol);
  return query;
}

export function InstrumentScreen({ route, navigation }) {
  const isDesktop = useIsDesktop();
  const { account } = useCurrentAccount();
  const query = useInstrumentAndParts(route.params.symbol, isDesktop);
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
