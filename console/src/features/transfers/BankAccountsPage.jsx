import { ACCOUNT_TYPE_NAMES } from '@brolga/core/accounts';
import { BANK_ACCOUNT_REJECTIONS } from '@brolga/core/transfers/requests';
import { useTranslation } from 'react-i18next';
import { formatDay, Row } from '../../kit';
import { ActionButton, ListPage, runOperation, titled, useOpen } from '../../parts';
import { numberOf, reasonField, statusFilter } from './parts';

function Decision({ bankAccount }) {
  const { t } = useTranslation('transfers');
  const { id } = bankAccount;
  const facts = { ...bankAccount, details: numberOf(bankAccount) };
  const verify = {
    message: t('bankAccounts.verifyWhen', facts),
    run: () => runOperation('verify-bank-account', { id }),
  };
  const reject = {
    message: t('toldWhy'),
    destructive: true,
    fields: [reasonField(t, BANK_ACCOUNT_REJECTIONS)],
    run: values => runOperation('reject-bank-account', { ...values, id }),
  };
  return (
    <Row>
      <ActionButton title={t('bankAccounts.verify')} size="small" action={verify} />
      <ActionButton title={t('bankAccounts.reject')} size="small" variant="danger" action={reject} />
    </Row>
  );
}

export function BankAccountsPage() {
  const { t } = useTranslation('transfers');
  const open = useOpen();
  const details = [
    { key: 'created_at', width: 110, render: row => formatDay(row.created_at) },
    { key: 'account_type', width: 100, render: row => ACCOUNT_TYPE_NAMES[row.account_type] },
    { key: 'account_holder', flex: 2, strong: true },
    { key: 'holder_name', flex: 2, strong: true },
    { key: 'currency', width: 80 },
    { key: 'number', flex: 2, render: numberOf },
  ];
  const columns = {
    pending: [...details, { key: 'decide', width: 150, action: true, render: row => <Decision bankAccount={row} /> }],
    verified: details,
    rejected: [...details, { key: 'reason', flex: 3, render: row => row.rejection }],
  };
  return (
    <ListPage
      path="/console/bank-accounts"
      subtitle={t('bankAccounts.about')}
      filter={statusFilter(t, Object.keys(columns))}
      columns={status => titled(t, columns[status])}
      onRowPress={row => open(`/customers/${row.account_id}`)}
      empty={status => ({ icon: 'bank-outline', title: t(`bankAccounts.empty.${status}`) })}
    />
  );
}
