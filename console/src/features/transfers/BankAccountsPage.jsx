import { ACCOUNT_TYPE_NAMES } from '@brolga/core/accounts';
import { BANK_ACCOUNT_REJECTIONS } from '@brolga/core/transfers/requests';
import { useTranslation } from 'react-i18next';
import { formatDay, Row } from '../../kit';
import { ActionButton, actionColumn, ListPage, RowAction, runOperation } from '../../parts';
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
      <ActionButton title={t('bankAccounts.verify')} size="small" {...verify} />
      <RowAction title={t('bankAccounts.reject')} variant="danger" {...reject} />
    </Row>
  );
}

export function BankAccountsPage() {
  const { t } = useTranslation('transfers');
  const details = [
    { key: 'created_at', width: 110, render: row => formatDay(row.created_at) },
    { key: 'account_type', width: 100, render: row => ACCOUNT_TYPE_NAMES[row.account_type] },
    { key: 'account_holder', flex: 2, strong: true },
    { key: 'holder_name', flex: 2, strong: true },
    { key: 'currency', width: 80 },
    { key: 'number', flex: 2, render: numberOf },
  ];
  const columns = {
    pending: [...details, actionColumn('decide', 150, row => <Decision bankAccount={row} />)],
    verified: details,
    rejected: [...details, { key: 'reason', flex: 3, render: row => row.rejection }],
  };
  return (
    <ListPage
      path="/console/bank-accounts"
      subtitle={t('bankAccounts.about')}
      filter={statusFilter(t, Object.keys(columns))}
      columns={status => columns[status]}
      rowPath={row => `/customers/${row.account_id}`}
      empty={status => ({ icon: 'bank-outline', title: t(`bankAccounts.empty.${status}`) })}
    />
  );
}
