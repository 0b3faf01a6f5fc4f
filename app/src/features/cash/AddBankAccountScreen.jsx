import { bankAccountApproval, bankAccountSchema, checkCanTransfer } from '@brolga/core/transfers/requests';
import { useTranslation } from 'react-i18next';
import { useLeaveGuard, useMe } from '../../hooks';
import { goBack } from '../../navigation';
import { refreshAccount } from '../../services/cache/queryClient';
import { Banner, fieldProps, Screen, showToast, TextField } from '../../shared';
import { useApproval } from '../approval';
import { CurrencyChoice } from './AmountField';
import { WithRealAccount } from './gates';
import { describeBankAccount } from './labels';
import { addBankAccount, useBankAccounts } from './queries';
import { SubmitFooter } from './SubmitFooter';
import { useMoneyForm } from './useMoneyForm';

export function AddBankAccountScreen() {
  const { t } = useTranslation('cash');
  return (
    <WithRealAccount title={t('bank.add')} action="move" check={checkCanTransfer}>
      {account => <AddBankAccount account={account} />}
    </WithRealAccount>
  );
}

function outcomeOf(saved, listed) {
  if (listed.some(({ id }) => id === saved.id)) return 'unchanged';
  if (saved.awaits_approval) return 'asked';
  return listed.some(each => describeBankAccount(each) === describeBankAccount(saved)) ? 'replaced' : 'added';
}

function AddBankAccount({ account }) {
  const { t } = useTranslation('cash');
  const approve = useApproval();
  const listed = useBankAccounts(account.id).data?.items ?? [];
  const legalName = useMe().data?.legal_name;
  const form = useMoneyForm({
    initialValues: { currency: 'AUD', holder_name: account.entity_name ?? legalName ?? '', bank_code: '', number: '' },
    schema: bankAccountSchema,
    numbers: () => [],
    async send(details) {
      const added = await approve({
        subject: bankAccountApproval(account.id, details),
        title: t('bank.approve'),
        message: describeBankAccount(details),
        send: approval => addBankAccount(account, { ...details, approval }),
      });
      if (!added) return;
      refreshAccount(account.id);
      showToast(t(`bank.outcomes.${outcomeOf(added, listed)}`));
      allowLeaving();
      goBack();
    },
  });
  const allowLeaving = useLeaveGuard(form.dirty);

  const { currency } = form.values;
  const keypad = {
    inputMode: currency === 'AUD' ? 'numeric' : 'text',
    autoCapitalize: 'characters',
    autoCorrect: false,
    autoComplete: 'off',
  };
  return (
    <Screen
      title={t('bank.add')}
      subtitle={account.name}
      width="narrow"
      footer={<SubmitFooter form={form} title={t('bank.submit')} icon="fingerprint" />}
    >
      <Banner message={t(account.entity_name ? 'bank.mustBeEntitys' : 'bank.mustBeYours', { name: account.name })} />
      <CurrencyChoice {...fieldProps(form, 'currency')} />
      <TextField label={t('bank.accountName')} autoCapitalize="words" {...fieldProps(form, 'holder_name')} />
      <TextField label={t(`bank.code.${currency}`)} {...keypad} {...fieldProps(form, 'bank_code')} />
      <TextField
        label={t(currency === 'AUD' ? 'bank.number' : 'bank.numberOrIban')}
        {...keypad}
        {...fieldProps(form, 'number')}
        onSubmit={form.submitForm}
      />
    </Screen>
  );
}
