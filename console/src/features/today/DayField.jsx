import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DateField, Stack } from '../../kit';

const EARLIEST = '2000-01-01';

/** A date that is half typed stays in the field, and chooses nothing. */
export function DayField({ date, today, onChoose }) {
  const { t } = useTranslation('today');
  const [unfinished, setUnfinished] = useState(null);
  function change(typed) {
    const isWhole = typed >= EARLIEST && typed <= today;
    setUnfinished(isWhole ? null : typed);
    if (isWhole) onChoose(typed);
  }
  return (
    <Stack style={{ width: 180 }}>
      <DateField
        label={t('day')}
        value={unfinished ?? date}
        min={EARLIEST}
        max={today}
        onChange={change}
        onBlur={() => setUnfinished(null)}
      />
    </Stack>
  );
}
