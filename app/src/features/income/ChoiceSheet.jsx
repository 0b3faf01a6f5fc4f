import { currencyOfMarket, marketOf, tickerOf } from '@brolga/core/instruments/symbols';
import { INCOME_MODES, spendsIncome } from '@brolga/core/plans/reinvestment';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../hooks';
import { Banner, Button, RadioGroup, SelectField, Sheet, showToast, Stack, Text } from '../../shared';
import { space } from '../../theme';
import { planName } from '../plans';
import { useChooseIncome } from './queries';

export function describeChoice(t, { mode, plan_id: planId }, plans) {
  const plan = plans.find(({ id }) => id === planId);
  return plan ? t('income:choice.toPlan', { plan: planName(t, plan) }) : t(`income:choice.modes.${mode}`);
}

function ChoiceForm({ account, current, fallback, plans, onClose }) {
  const { t } = useTranslation('income');
  const { symbol } = current;
  const isOffline = useIsOffline();
  const saving = useChooseIncome(account, symbol);
  const [mode, setMode] = useState(current.follows_default ? 'default' : current.mode);
  const [planId, setPlanId] = useState(current.plan_id ?? plans[0]?.id);
  const plan = mode === 'plan' ? plans.find(({ id }) => id === planId) : undefined;
  const choice = { mode, plan_id: plan?.id };
  const market = symbol && marketOf(symbol);

  const options = INCOME_MODES.map(value => {
    const disabled = value === 'plan' && plans.length === 0;
    const hint = t(`choice.hints.${disabled ? 'noPlan' : value}`, { context: market });
    return { value, label: t(`choice.modes.${value}`), hint, disabled };
  });
  if (symbol)
    options.unshift({ value: 'default', label: t('choice.default'), hint: describeChoice(t, fallback, plans) });
  const planNotes = plan && [
    !plan.next_run && t('choice.planStopped'),
    (!symbol || currencyOfMarket(market) !== plan.currency) && t('choice.converted', plan),
  ];

  function onSuccess(isSaved) {
    if (!isSaved) return;
    showToast(t('choice.saved'));
    onClose();
  }
  const save = () =>
    saving.mutate(
      { choice, title: describeChoice(t, choice, plans), message: t('choice.approveDetail') },
      { onSuccess },
    );

  return (
    <Stack gap={space.md}>
      <RadioGroup label={t('choice.title')} hideLabel options={options} value={mode} onChange={setMode} />
      {plan && (
        <SelectField
          label={t('choice.plan')}
          options={plans.map(each => ({ value: each.id, label: planName(t, each) }))}
          value={planId}
          hint={planNotes.filter(Boolean).join(' ')}
          onChange={setPlanId}
        />
      )}
      {spendsIncome(choice) && (
        <Text variant="small" tone="muted">
          {t('choice.stillTaxed')}
        </Text>
      )}
      {saving.error && <Banner tone="error" message={saving.error.message} />}
      <Button
        title={t('choice.save')}
        icon={spendsIncome(choice) ? 'fingerprint' : undefined}
        disabled={isOffline}
        loading={saving.isPending}
        onPress={save}
      />
    </Stack>
  );
}

/** Changes the `current` choice: a holding's, which has a `symbol`, or the account's. */
export function ChoiceSheet({ visible, ...form }) {
  const { t } = useTranslation('income');
  const { symbol } = form.current;
  return (
    <Sheet
      visible={visible}
      title={symbol ? t('choice.of', { ticker: tickerOf(symbol) }) : t('choice.default')}
      onClose={form.onClose}
    >
      <ChoiceForm key={symbol} {...form} />
    </Sheet>
  );
}
