import { useTranslation } from 'react-i18next';
import { Badge, ListRow, Stack } from '../../shared';
import { formatFullRunDay, formatRunDay } from './labels';

/** A plan's next dates, with the reason for any that moved. */
export function UpcomingDates({ upcoming }) {
  const { t } = useTranslation('plans');
  const whyMoved = ({ due, moved }) =>
    moved &&
    t(`moved.${moved.reason}`, { due: formatRunDay(due), closed: t(`moved.closed.${moved.markets.join('_')}`, '') });
  return (
    <Stack gap={0}>
      {upcoming.map(run => (
        <ListRow
          key={run.due}
          padded={false}
          title={formatFullRunDay(run.date)}
          icon={run.moved ? 'calendar-arrow-right' : 'calendar-blank-outline'}
          iconTone={run.moved ? 'gold' : 'muted'}
          subtitle={whyMoved(run)}
          status={run.skipped && <Badge title={t('upcoming.skipped')} tone="gold" />}
        />
      ))}
    </Stack>
  );
}
