import { Bone, QueryView, Skeleton, Stack } from '../../../shared';
import { radius } from '../../../theme';
import { usePerformance } from '../queries';
import { PeriodChips, usePeriod } from './PeriodChips';
import { ValueChart } from './ValueChart';

const skeleton = (
  <Skeleton>
    <Bone height={224} radius={radius.card} />
  </Skeleton>
);

/** An account's value over the period that the Overview shows. */
export function ValueHistory({ account }) {
  const [period] = usePeriod();
  return (
    <Stack>
      <PeriodChips />
      <QueryView query={usePerformance(account.id, period)} skeleton={skeleton} quiet>
        {performance => <ValueChart performance={performance} isBrief />}
      </QueryView>
    </Stack>
  );
}
