import { formatDate } from '@brolga/core/calendar/dates';
import { useTranslation } from 'react-i18next';
import { Panel, Text, ValueRow } from '../../shared';
import { useMoney } from '../accounts';

export function RequestWords({ paragraphs }) {
  const { t } = useTranslation('debits');
  return (
    <Panel title={t('form.request')}>
      {paragraphs.map(paragraph => (
        <Text key={paragraph} variant="label">
          {paragraph}
        </Text>
      ))}
    </Panel>
  );
}

export function DebitHistory({ debits }) {
  const { t } = useTranslation('debits');
  const money = useMoney();
  const drawn = debits.filter(({ status }) => !['scheduled', 'due'].includes(status));
  if (drawn.length === 0) return null;
  return (
    <Panel title={t('current.history')}>
      {drawn.map(({ date, run_date: runDate, status, amount }) => (
        <ValueRow
          key={runDate}
          label={`${formatDate(date)} · ${t(`current.statuses.${status}`)}`}
          value={money(amount, 'AUD')}
        />
      ))}
    </Panel>
  );
}
