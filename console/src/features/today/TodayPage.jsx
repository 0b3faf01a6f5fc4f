import { formatDate } from '@brolga/core/calendar/dates';
import { useTranslation } from 'react-i18next';
import { Chips, Columns, Panel, QueryView, Text } from '../../kit';
import { Page } from '../../parts';
import { Day } from './Day';
import { DayField } from './DayField';
import { Links, Queues } from './Overview';
import { useDays } from './useDays';

const MOST_DAYS_SHOWN = 10;

function UnsignedDays({ days, date, onChoose }) {
  const { t } = useTranslation('today');
  const title = t('unsigned', { count: days.length });
  const options = days.slice(0, MOST_DAYS_SHOWN).map(day => ({
    value: day.date,
    label: formatDate(day.date),
    icon: day.status === 'reopened' ? 'restore' : undefined,
  }));
  return (
    <Panel gradient title={title}>
      <Chips wrap outlined label={title} options={options} value={date} onChange={onChoose} />
      {days.length > MOST_DAYS_SHOWN && (
        <Text variant="small" tone="muted">
          {t('andMore', { count: days.length - MOST_DAYS_SHOWN })}
        </Text>
      )}
    </Panel>
  );
}

export function TodayPage() {
  const { query, date, choose } = useDays();
  return (
    <Page subtitle={query.data && formatDate(query.data.today)}>
      <QueryView query={query}>
        {({ items, today }) => (
          <Columns>
            <>
              <Queues />
              <Links />
            </>
            <>
              {items.length > 0 && <UnsignedDays days={items} date={date} onChoose={choose} />}
              <Day date={date} field={<DayField date={date} today={today} onChoose={choose} />} />
            </>
          </Columns>
        )}
      </QueryView>
    </Page>
  );
}
