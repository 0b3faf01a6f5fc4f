import { settingProblems, writeSpec } from '@brolga/core/charts/indicatorSpec';
import { useFormik } from 'formik';
import { useTranslation } from 'react-i18next';
import { Button, fieldProps, NumberField, readNumber, Row } from '../../shared';

/** An indicator's periods and multipliers. `others` are the chart's other indicators, which it may not repeat. */
export function IndicatorForm({ indicator, values, others, onApply, onBack }) {
  const { t } = useTranslation('charts');
  const { settings } = indicator;
  const numbersIn = typed => settings.map(({ name }) => Number(readNumber(typed[name]).value));

  function validate(typed) {
    const numbers = numbersIn(typed);
    if (others.includes(writeSpec(indicator, numbers))) return { [settings[0].name]: t('indicators.repeated') };
    const problems = settingProblems(indicator, numbers);
    const named = settings.map(({ name }, index) => [name, readNumber(typed[name]).problem ?? problems[index]]);
    return Object.fromEntries(named.filter(([, problem]) => problem));
  }

  const form = useFormik({
    initialValues: Object.fromEntries(settings.map(({ name }, index) => [name, String(values[index])])),
    validate,
    onSubmit: typed => onApply(writeSpec(indicator, numbersIn(typed))),
  });

  return (
    <>
      {settings.map(({ name, isWhole }) => (
        <NumberField
          key={name}
          label={t(`settings.${name}`)}
          whole={isWhole}
          selectTextOnFocus
          onSubmit={form.submitForm}
          {...fieldProps(form, name)}
        />
      ))}
      <Row>
        <Button title={t('indicators.back')} variant="secondary" grow onPress={onBack} />
        <Button title={t('indicators.apply')} grow onPress={form.submitForm} />
      </Row>
    </>
  );
}
