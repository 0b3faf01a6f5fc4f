import { conditionReadBy, DIRECTIONS, isMetBy, levelAway, percentAway } from '@brolga/core/alerts/alert';
import { formatDecimal, formatPercent, formatSigned } from '@brolga/core/format';
import { useFormik } from 'formik';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOffline, useQuote } from '../../hooks';
import {
  Banner,
  Button,
  Chip,
  fieldProps,
  NumberField,
  readNumber,
  Row,
  Segmented,
  showToast,
  Stack,
  validateWith,
  ValueRow,
} from '../../shared';
import { shown } from '../instrument';
import { askToNotify } from '../notifications';
import { useCreateAlert } from './queries';

const QUICK_PERCENTS = [-10, -5, 5, 10];

export function AlertForm({ instrument: { symbol, currency }, onCreated }) {
  const { t } = useTranslation('alerts');
  const last = useQuote(symbol, quote => quote.last);
  const isOffline = useIsOffline();
  const create = useCreateAlert();
  const conditionSchema = useMemo(() => conditionReadBy(text => readNumber(text, currency)), [currency]);

  const form = useFormik({
    initialValues: { direction: 'above', level: '' },
    validate: validateWith(conditionSchema),
    onSubmit(values, { resetForm }) {
      askToNotify();
      const onSuccess = () => {
        showToast(t('created'));
        resetForm();
        onCreated?.();
      };
      create.mutate({ symbol, ...conditionSchema.parse(values) }, { onSuccess });
    },
  });

  function hint() {
    const condition = conditionSchema.safeParse(form.values).data;
    if (!condition || !last) return undefined;
    if (isMetBy(condition, last)) return t('alreadyMet', { direction: t(condition.direction).toLowerCase() });
    return t('distance', { percent: formatSigned(percentAway(condition.level, last), formatPercent) });
  }

  return (
    <Stack>
      <ValueRow label={t('lastPrice')} value={`${currency} ${shown(last)}`} />
      <Segmented
        label={t('direction')}
        options={DIRECTIONS.map(value => ({ value, label: t(value) }))}
        {...fieldProps(form, 'direction')}
      />
      <NumberField
        label={t('level')}
        prefix={currency}
        hint={hint()}
        onSubmit={form.submitForm}
        {...fieldProps(form, 'level')}
      />
      {Boolean(last) && (
        <Row wrap>
          {QUICK_PERCENTS.map(percent => (
            <Chip
              key={percent}
              outlined
              title={`${formatSigned(percent, value => formatDecimal(value, 0))}%`}
              onPress={() =>
                form.setValues({ direction: percent > 0 ? 'above' : 'below', level: levelAway(last, percent) })
              }
            />
          ))}
        </Row>
      )}
      {create.isError && <Banner tone="error" message={create.error.message} />}
      <Button title={t('submit')} loading={create.isPending} disabled={isOffline} onPress={form.submitForm} />
    </Stack>
  );
}
