import { debitRequestApproval, debitRequestWords } from '@brolga/core/debits/terms';
import { formatMoney } from '@brolga/core/format';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { goBack, openPath, pathTo } from '../../navigation';
import { EmptyState, RadioGroup, Screen, showToast } from '../../shared';
import { useApproval } from '../approval';
import { describeBankAccount, SubmitFooter, useBankAccounts, WhenLoaded } from '../cash';
import { approveRequest } from './queries';
import { RequestBanner } from './RequestBanner';
import { DebitHistory, RequestWords } from './RequestParts';

export function Unavailable({ why, path }) {
  const { t } = useTranslation('debits');
  const { action, ...words } = t(`cannot.${why}`, { returnObjects: true });
  return (
    <Screen title={t('title')} width="narrow">
      <EmptyState icon="bank-outline" {...words} action={path && { title: action, onPress: () => openPath(path) }} />
    </Screen>
  );
}

export function RequestForm({ plan, debit }) {
  const { t } = useTranslation('debits');
  function form({ items }) {
    const inAud = status => items.filter(bank => bank.currency === 'AUD' && bank.status === status);
    if (inAud('verified').length > 0) return <Form plan={plan} banks={inAud('verified')} {...debit} />;
    return inAud('pending').length > 0 ? (
      <Unavailable why="verifying" path={pathTo.bankAccounts()} />
    ) : (
      <Unavailable why="noBank" path={pathTo.addBankAccount()} />
    );
  }
  return (
    <WhenLoaded title={t('title')} query={useBankAccounts(plan.account_id)}>
      {form}
    </WhenLoaded>
  );
}

function Form({ plan, banks, creditor, request, debits }) {
  const { t } = useTranslation('debits');
  const approve = useApproval();
  const [chosen, choose] = useState(request?.bank_account_id);
  const bank = banks.find(({ id }) => id === chosen) ?? banks[0];
  const terms = { bank_account_id: bank.id, amount: plan.amount, frequency: plan.frequency, end_date: plan.end_date };

  const saving = useMutation({
    async mutationFn() {
      const saved = await approve({
        subject: debitRequestApproval(plan.id, terms),
        title: t('form.approving', {
          amount: formatMoney(plan.amount, 'AUD'),
          every: t(`plans:every.${plan.frequency}`),
        }),
        message: describeBankAccount(bank),
        send: approval => approveRequest(plan, { ...terms, approval }),
      });
      if (!saved) return;
      showToast(t('form.done'));
      goBack();
    },
  });

  const form = { status: saving.error?.message, isSubmitting: saving.isPending, submitForm: () => saving.mutate() };
  const options = banks.map(each => ({
    value: each.id,
    icon: 'bank-outline',
    label: each.holder_name,
    hint: describeBankAccount(each),
  }));
  return (
    <Screen
      title={t('title')}
      width="narrow"
      footer={<SubmitFooter form={form} title={t('form.approve')} icon="fingerprint" />}
    >
      <RequestBanner request={request} />
      <RadioGroup label={t('form.from')} options={options} value={bank.id} onChange={choose} />
      <RequestWords paragraphs={debitRequestWords(creditor, bank, terms)} />
      <DebitHistory debits={debits} />
    </Screen>
  );
}
