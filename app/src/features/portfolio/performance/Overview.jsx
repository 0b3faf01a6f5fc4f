import { usePreference } from '../../../hooks';
import { openPath, pathTo, Slot } from '../../../navigation';
import { AdviceNotice, Columns, EmptyState, QueryView, ScrollBody, TextLink } from '../../../shared';
import { can, isPaper, usePositions } from '../../accounts';
import { usePerformance } from '../queries';
import { Summary } from '../Summary';
import { Benchmark } from './Benchmark';
import { GainPanel, RatesPanel, usePerformanceWords } from './figures';
import { HoldingGains } from './HoldingGains';
import { MissingPrices } from './MissingPrices';
import { PeriodChips, usePeriod } from './PeriodChips';
import { ValueChart } from './ValueChart';

const isUnused = ({ holdings, points }) =>
  holdings.length === 0 && points.every(({ value }) => value !== null && Number(value) === 0);

function Unused({ account }) {
  const t = usePerformanceWords();
  const deposit = { title: t('empty.action'), onPress: () => openPath(pathTo.deposit()) };
  return (
    <EmptyState
      icon="chart-line"
      title={t('empty.title')}
      message={t('empty.message')}
      action={account.state === 'active' && !isPaper(account) && can(account, 'move') ? deposit : undefined}
    />
  );
}

function Results({ performance, onBenchmark }) {
  const t = usePerformanceWords();
  const flow = { label: t('netDeposits'), amount: performance.net_deposits };
  return (
    <>
      <MissingPrices symbols={performance.missing} />
      <Columns aside>
        <ValueChart performance={performance} />
        <GainPanel result={performance} period={performance} flow={flow} />
      </Columns>
      <Columns>
        <RatesPanel result={performance} subject="account" />
        <Benchmark performance={performance} onChoose={onBenchmark} />
      </Columns>
      <HoldingGains performance={performance} />
    </>
  );
}

export function Overview({ account }) {
  const t = usePerformanceWords();
  const [period] = usePeriod();
  const [benchmark, setBenchmark] = usePreference('benchmark');
  const positions = usePositions(account.id);
  const query = usePerformance(account.id, period, benchmark);
  return (
    <ScrollBody onRefresh={() => Promise.all([positions.refetch(), query.refetch()])}>
      <QueryView query={positions}>
        {() => (
          <>
            <Summary account={account} />
            <Slot name="costs.notices" account={account} />
            <PeriodChips />
            <QueryView query={query} isEmpty={isUnused} empty={<Unused account={account} />}>
              {performance => <Results performance={performance} onBenchmark={setBenchmark} />}
            </QueryView>
            {/* A remembered fund that has left the catalogue must not lock the Overview. */}
            {Boolean(benchmark) && query.isLoadingError && (
              <TextLink
                title={t('benchmark.removeIt')}
                onPress={() => setBenchmark(null)}
                style={{ alignSelf: 'center' }}
              />
            )}
            <AdviceNotice />
          </>
        )}
      </QueryView>
    </ScrollBody>
  );
}
