import { describeHoldings, moveSchema } from '@brolga/core/moves/requests';
import { checkCanDeposit, checkCanTransfer } from '@brolga/core/transfers/requests';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLeaveGuard, useMe } from '../../hooks';
import { Button, Checkbox, fieldProps, Panel, ProgressBar, Screen, Stack, TextField, ValueRow } from '../../shared';
import { space } from '../../theme';
import { SubmitFooter, useMoneyForm, WithRealAccount } from '../cash';
import { StepHeading } from '../onboarding';
import { showSaved } from '../requests';
import { HoldingsStep } from './HoldingsStep';
import { HoldingRow, moveTitle } from './labels';
import { sendMove } from './queries';

function FirmStep({ form, onNext }) {
  const { t } = useTranslation('moves', { keyPrefix: 'firm' });
  return (
    <>
      <TextField label={t('name')} autoCapitalize="words" {...fieldProps(form, 'counterparty.name')} />
      <TextField
        label={t('reference')}
        hint={t('referenceHint')}
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
        {...fieldProps(form, 'counterparty.reference')}
        onSubmit={onNext}
      />
    </>
  );
}

function ReviewStep({ account, form }) {
  const { t } = useTranslation('moves');
  const { counterparty, holdings } = form.values;
  const legalName = useMe().data?.legal_name;
  const name = account.entity_name ?? legalName;
  return (
    <>
      <Panel title={moveTitle(t, form.values)} gap={space.md}>
        <ValueRow label={t('review.holder')} value={name} />
        <ValueRow label={t('firm.reference')} value={counterparty.reference} />
      </Panel>
      <Stack gap={0}>
        {holdings.map(holding => (
          <HoldingRow key={holding.symbol} holding={holding} />
        ))}
      </Stack>
      <Checkbox
        label={t(account.entity_name ? 'review.entitys' : 'review.own', { firm: counterparty.name, name })}
        {...fieldProps(form, 'is_own')}
      />
    </>
  );
}

// A step cannot be left while its `field` has an error.
const STEPS = [
  { name: 'firm', Fields: FirmStep, field: 'counterparty', touched: { name: true, reference: true } },
  { name: 'holdings', Fields: HoldingsStep, field: 'holdings', touched: true },
  { name: 'review', Fields: ReviewStep },
];

function MoveForm({ account, direction }) {
  const { t } = useTranslation('moves');
  const [index, setIndex] = useState(0);
  const title = t(`${direction}.title`);
  const form = useMoneyForm({
    initialValues: { direction, counterparty: { name: '', reference: '' }, holdings: [], is_own: false },
    schema: moveSchema,
    numbers: () => ({}),
    async send(request, id) {
      const message = `${describeHoldings(request.holdings)} · ${moveTitle(t, request)}, ${request.counterparty.reference}`;
      const move = await sendMove(account, { ...request, id }, { title, message });
      if (!move) return;
      allowLeaving();
      showSaved('moves', move);
    },
  });
  const allowLeaving = useLeaveGuard(form.dirty);

  const { name, Fields, field, touched } = STEPS[index];
  async function next() {
    if ((await form.validateForm())[field]) form.setFieldTouched(field, touched);
    else setIndex(index + 1);
  }
  const progress = t('step', { number: index + 1, count: STEPS.length });
  const blocked = !form.values.is_own && t('review.undeclared');
  return (
    <Screen
      title={title}
      subtitle={`${account.name} · ${progress}`}
      width="narrow"
      step={name}
      onBack={index > 0 ? () => setIndex(index - 1) : undefined}
      footer={
        field ? (
          <Button title={t('next')} onPress={next} />
        ) : (
          <SubmitFooter form={form} title={t('review.submit')} icon="fingerprint" blocked={blocked} />
        )
      }
    >
      <ProgressBar label={progress} value={index + 1} total={STEPS.length} />
      <StepHeading title={t(`${direction}.${name}.title`)} about={t(`${direction}.${name}.about`)} />
      <Fields account={account} form={form} onNext={next} />
    </Screen>
  );
}

function MoveFormScreen({ direction, check }) {
  const { t } = useTranslation('moves');
  return (
    <WithRealAccount title={t(`${direction}.title`)} check={check} action="move">
      {account => <MoveForm account={account} direction={direction} />}
    </WithRealAccount>
  );
}

export const MoveInScreen = () => <MoveFormScreen direction="in" check={checkCanDeposit} />;
export const MoveOutScreen = () => <MoveFormScreen direction="out" check={checkCanTransfer} />;
