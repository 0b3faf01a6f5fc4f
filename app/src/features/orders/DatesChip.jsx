import { addDays, formatDate } from '@brolga/core/calendar/dates';
import { firstDayOf, yearOfDate } from '@brolga/core/tax/years';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Chip, Chips, DateField, Sheet, Stack } from '../../shared';
import { useToday } from '../instrument';

const EARLIEST = '2000-01-01';

const yearStart = date => firstDayOf(yearOfDate(date));

const PRESETS = {
  all: () => ({}),
  today: today => ({ from: today }),
  week: today => ({ from: addDays(today, -6) }),
  month: today => ({ from: addDays(today, -29) }),
  thisYear: today => ({ from: yearStart(today) }),
  lastYear(today) {
    const to = addDays(yearStart(today), -1);
    return { from: yearStart(to), to };
  },
};

function titleOf({ preset, from, to }, t) {
  if (preset || (!from && !to)) return t(`presets.${preset ?? 'all'}`);
  const range = from && to ? 'between' : from ? 'since' : 'until';
  return t(range, { from: from && formatDate(from), to: to && formatDate(to) });
}

function DatesForm({ value, onChange }) {
  const { t } = useTranslation('orders', { keyPrefix: 'dates' });
  const today = useToday();
  const [from, setFrom] = useState(value.from);
  const [to, setTo] = useState(value.to);
  const tooEarly = date => (date < EARLIEST ? t('tooEarly') : undefined);
  const errors = { from: tooEarly(from), to: tooEarly(to) ?? (to < from ? t('backwards') : undefined) };
  return (
    <Stack>
      <Chips
        label={t('period')}
        options={Object.keys(PRESETS).map(preset => ({ value: preset, label: t(`presets.${preset}`) }))}
        value={value.preset ?? (value.from || value.to ? undefined : 'all')}
        onChange={preset => onChange({ preset, ...PRESETS[preset](today) })}
        outlined
        wrap
      />
      <DateField
        label={t('from')}
        value={from}
        error={errors.from}
        min={EARLIEST}
        max={today}
        onChange={date => setFrom(date || undefined)}
      />
      <DateField
        label={t('to')}
        value={to}
        error={errors.to}
        min={EARLIEST}
        max={today}
        onChange={date => setTo(date || undefined)}
      />
      <Button title={t('apply')} disabled={Boolean(errors.from || errors.to)} onPress={() => onChange({ from, to })} />
    </Stack>
  );
}

/** Chooses the days on which orders were placed, as `{ from, to }`. Either may be left out. */
export function DatesChip({ value, onChange }) {
  const { t } = useTranslation('orders', { keyPrefix: 'dates' });
  const [isOpen, setIsOpen] = useState(false);

  function choose(dates) {
    setIsOpen(false);
    onChange(dates);
  }

  return (
    <>
      <Chip
        title={titleOf(value, t)}
        icon="calendar-outline"
        aria-haspopup="dialog"
        outlined
        selected={Boolean(value.from || value.to)}
        onPress={() => setIsOpen(true)}
      />
      <Sheet visible={isOpen} title={t('title')} onClose={() => setIsOpen(false)}>
        <DatesForm value={value} onChange={choose} />
      </Sheet>
    </>
  );
}
