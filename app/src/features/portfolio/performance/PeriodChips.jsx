import { usePreference } from '../../../hooks';
import { Chips } from '../../../shared';
import { space } from '../../../theme';
import { usePerformanceWords } from './figures';
import { PERIODS } from './periods';

/** The Overview and each holding share one period, so that their figures agree. */
export const usePeriod = () => usePreference('performancePeriod', 'all');

export function PeriodChips() {
  const t = usePerformanceWords();
  const [period, setPeriod] = usePeriod();
  return (
    <Chips
      label={t('period')}
      options={Object.keys(PERIODS).map(value => ({ value, label: t(`periods.${value}`) }))}
      value={period}
      onChange={setPeriod}
      style={{ marginVertical: -space.sm }}
    />
  );
}
