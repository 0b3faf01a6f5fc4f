import { PROGRAM_NAMES, PROGRAMS } from '@brolga/core/reports/programs';
import { firstDayOf, formatYear } from '@brolga/core/tax/years';
import { useTranslation } from 'react-i18next';
import { Chips, DateField } from '../../shared';

// A period reads a report's `params` from what is chosen, gives the strings of any `errors`, and has `Fields` to choose with.

function DayField({ name, label, params, errors, calendar, choose }) {
  const { t } = useTranslation('reports');
  return (
    <DateField
      label={t(label)}
      value={params[name]}
      min={calendar.firstDay}
      max={calendar.today}
      onChange={day => choose({ [name]: day })}
      error={errors[name] ? t(errors[name]) : undefined}
    />
  );
}

const errorOfDay = (day, { firstDay, today }) => !(day >= firstDay && day <= today) && 'badDate';

function YearFields({ params, calendar, choose }) {
  const { t } = useTranslation('reports');
  return (
    <Chips
      label={t('year')}
      options={calendar.years.map(each => ({ value: each, label: formatYear(each) }))}
      value={params.year}
      onChange={each => choose({ year: String(each) })}
      outlined
      wrap
    />
  );
}

const ValuationFields = props => <DayField name="date" label="valuation.date" {...props} />;

function ExportFields(props) {
  const { t } = useTranslation('reports');
  return (
    <>
      <Chips
        label={t('export.program')}
        options={PROGRAMS.map(value => ({ value, label: PROGRAM_NAMES[value] }))}
        value={props.params.program}
        onChange={program => props.choose({ program })}
        outlined
        wrap
      />
      <DayField name="from" label="export.from" {...props} />
      <DayField name="to" label="export.to" {...props} />
    </>
  );
}

export const A_YEAR = { params: (chosen, { year }) => ({ year }), errors: () => ({}), Fields: YearFields };

export const A_DAY = {
  params: (chosen, { lastDay }) => ({ date: chosen.date ?? lastDay }),
  errors: ({ date }, calendar) => ({ date: errorOfDay(date, calendar) }),
  Fields: ValuationFields,
};

export const DAYS_FOR_A_PROGRAM = {
  params: (chosen, { year, lastDay }) => ({
    program: PROGRAMS.find(each => each === chosen.program) ?? PROGRAMS[0],
    from: chosen.from ?? firstDayOf(year),
    to: chosen.to ?? lastDay,
  }),
  errors: ({ from, to }, calendar) => ({
    from: errorOfDay(from, calendar),
    to: errorOfDay(to, calendar) || (to < from && 'export.backwards'),
  }),
  Fields: ExportFields,
};
