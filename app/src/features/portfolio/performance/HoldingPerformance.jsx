import { dec } from '@brolga/core/money';
import { Columns, EmptyState, QueryView, Stack } from '../../../shared';
import { space } from '../../../theme';
import { titleOf } from '../../instrument';
import { usePerformance } from '../queries';
import { GainPanel, RatesPanel, usePerformanceWords } from './figures';
import { MissingPrices } from './MissingPrices';
import { PeriodChips, usePeriod } from './PeriodChips';

function Results({ performance, instrument, period }) {
  const t = usePerformanceWords();
  const holding = performance.holdings.find(({ symbol }) => symbol === instrument.symbol);
  if (!holding) {
    return (
      <EmptyState
        icon="chart-line"
        title={t('notHeld.title', { name: titleOf(instrument) })}
        message={t(period === 'all' ? 'notHeld.ever' : 'notHeld.lately')}
      />
    );
  }
  const flow = { label: t('netInvested'), amount: dec(holding.net_invested).minus(holding.parts.income) };
  return (
    <>
      {holding.gain === null && <MissingPrices symbols={[holding.symbol]} />}
      <Columns>
        <GainPanel result={holding} period={performance} flow={flow} />
        <RatesPanel result={holding} subject="holding" />
      </Columns>
    </>
  );
}

export function HoldingPerformance({ account, instrument }) {
  const [period] = usePeriod();
  return (
    <Stack gap={space.lg}>
      <PeriodChips />
      <QueryView query={usePerformance(account.id, period)}>
        {performance => <Results performance={performance} instrument={instrument} period={period} />}
      </QueryView>
    </Stack>
  );
}
