import { dec } from '@brolga/core/money';
import { dollarsSchema } from '@brolga/core/reports/inputs';
import { COMPONENTS, eachComponent } from '@brolga/core/tax/components';
import { useTranslation } from 'react-i18next';
import { useGuardedClose } from '../../hooks';
import { Banner, Button, fieldProps, NumberField, Sheet, Text } from '../../shared';
import { useRequestForm } from '../auth';
import { optionalNumber } from './NumberSheet';
import { saveFundStatement } from './queries';

// A statement prints the change to cost as two amounts, neither of them negative.
const FIELDS = [...COMPONENTS.filter(name => name !== 'cost_base_change'), 'decrease', 'increase'];
const eachField = valueOf => Object.fromEntries(FIELDS.map(name => [name, valueOf(name)]));

function toFields(components) {
  const change = dec(components?.cost_base_change ?? 0);
  const amounts = { ...components, decrease: change.neg(), increase: change };
  return eachField(name => (amounts[name] > 0 ? dec(amounts[name]).toFixed(2) : ''));
}

function toComponents(fields) {
  if (FIELDS.every(name => fields[name] === null)) return null;
  const change = dec(fields.increase ?? 0).minus(fields.decrease ?? 0);
  return { ...eachComponent(name => fields[name] ?? '0'), cost_base_change: change.toFixed(2) };
}

export function FundStatementSheet({ account, fundYear: { symbol, year, components }, title, onClose }) {
  const { t } = useTranslation('reports');
  const form = useRequestForm({
    initialValues: toFields(components),
    rules: eachField(() => optionalNumber(dollarsSchema, 'AUD')),
    send: fields => saveFundStatement(account, { symbol, year, components: toComponents(fields) }).then(onClose),
  });
  const close = useGuardedClose(form.dirty, onClose);
  const footer = (
    <>
      {Boolean(form.status) && <Banner tone="error" message={form.status} />}
      <Button title={t('save')} loading={form.isSubmitting} onPress={form.submitForm} />
    </>
  );
  return (
    <Sheet tall title={title} onClose={close} footer={footer}>
      <Text tone="muted">{t('funds.how')}</Text>
      {FIELDS.map(name => (
        <NumberField key={name} label={t(`funds.fields.${name}`)} prefix="AUD" {...fieldProps(form, name)} />
      ))}
    </Sheet>
  );
}
