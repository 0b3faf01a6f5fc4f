import { FREQUENCIES, startAfterPayday } from '@brolga/core/plans/schedule';
import { MAX_NAME_LENGTH, MIN_AMOUNT } from '@brolga/core/plans/terms';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  Button,
  Columns,
  DateField,
  fieldProps,
  Panel,
  Section,
  Segmented,
  Switch,
  Text,
  TextField,
  TextLink,
} from '../../shared';
import { space } from '../../theme';
import { AmountField, CurrencyChoice } from '../cash';
import { ExampleMixes } from './choosing/ExampleMixes';
import { formatRunDay } from './labels';
import { LegsEditor } from './LegsEditor';

function PaydayHelper({ form, today, calendar }) {
  const { t } = useTranslation('plans');
  const [payday, setPayday] = useState('');
  const isUsable = z.iso.date().safeParse(payday).success && payday >= today;
  const suggested = isUsable && startAfterPayday(payday, calendar);
  return (
    <Panel title={t('payday.title')}>
      <Text variant="small" tone="muted">
        {t('payday.why')}
      </Text>
      <DateField label={t('payday.label')} min={today} value={payday} onChange={setPayday} />
      {suggested && (
        <Button
          title={t(suggested === form.values.start_date ? 'payday.chosen' : 'payday.use', {
            date: formatRunDay(suggested),
          })}
          icon={suggested === form.values.start_date ? 'check' : undefined}
          variant="outline"
          size="medium"
          onPress={() => form.setFieldValue('start_date', suggested)}
        />
      )}
    </Panel>
  );
}

export function PlanFields({ account, form, isNew, today, calendar }) {
  const { t } = useTranslation('plans');
  const { currency, end_date: endDate } = form.values;
  const frequencies = FREQUENCIES.map(value => ({ value, label: t(`frequency.${value}`) }));
  return (
    <Columns>
      <>
        <LegsEditor account={account} form={form} field="pct" />
        {isNew && form.values.legs.length === 0 && <ExampleMixes onChoose={legs => form.setFieldValue('legs', legs)} />}
        <Switch
          label={t('form.keepToTargets')}
          hint={t('form.keepToTargetsHint')}
          {...fieldProps(form, 'keep_to_targets')}
        />
        <Section title={t('form.howMuch')} gap={space.lg}>
          <AmountField
            form={form}
            currency={currency}
            label={t('form.amount')}
            hint={t('form.amountHint', { currency, least: MIN_AMOUNT })}
          />
          {isNew && <CurrencyChoice label={t('form.payIn')} {...fieldProps(form, 'currency')} />}
        </Section>
      </>
      <Section title={t('form.when')} gap={space.lg}>
        <Segmented label={t('form.frequency')} options={frequencies} {...fieldProps(form, 'frequency')} />
        <DateField
          label={t('form.start')}
          hint={t('form.startHint')}
          min={isNew ? today : undefined}
          {...fieldProps(form, 'start_date')}
        />
        <PaydayHelper form={form} today={today} calendar={calendar} />
        <DateField label={t('form.end')} hint={t('form.endHint')} min={today} {...fieldProps(form, 'end_date')} />
        {Boolean(endDate) && <TextLink title={t('form.clearEnd')} onPress={() => form.setFieldValue('end_date', '')} />}
        <TextField
          label={t('form.name')}
          placeholder={t('form.nameExample')}
          maxLength={MAX_NAME_LENGTH}
          {...fieldProps(form, 'name')}
        />
      </Section>
    </Columns>
  );
}
