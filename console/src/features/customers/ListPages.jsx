import { ACCOUNT_TYPE_NAMES } from '@brolga/core/accounts';
import { useTranslation } from 'react-i18next';
import { formatDay, NO_FIGURE } from '../../kit';
import { actionColumn, ListPage } from '../../parts';
import { CustomerStatus, RestrictionButton } from './parts';

export function CustomersPage() {
  const { t } = useTranslation('customers');
  const columns = [
    {
      key: 'legal_name',
      flex: 2,
      strong: true,
      render: ({ legal_name: name, order }) => [name ?? NO_FIGURE, order?.title].filter(Boolean).join(' · '),
    },
    { key: 'email', flex: 2 },
    { key: 'status', render: customer => <CustomerStatus status={customer.status} /> },
    { key: 'created_at', align: 'right', render: customer => formatDay(customer.created_at) },
  ];
  return (
    <ListPage
      path="/console/customers"
      label={t('all')}
      search={t('search')}
      columns={columns}
      empty={{ title: t('none') }}
      rowPath={({ id, order }) => (order ? `/orders/${order.id}` : `/customers/${id}`)}
    />
  );
}

export function RestrictionsPage() {
  const { t } = useTranslation('customers');
  const columns = [
    { key: 'holder', flex: 2, strong: true },
    { key: 'type', render: account => ACCOUNT_TYPE_NAMES[account.type] },
    { key: 'state_reason', flex: 4 },
    actionColumn('lift', 120, ({ id }) => <RestrictionButton accountId={id} state="restricted" />),
  ];
  return (
    <ListPage
      path="/console/restrictions"
      label={t('restricted')}
      columns={columns}
      empty={{ icon: 'lock-open-outline', ...t('noneRestricted', { returnObjects: true }) }}
      rowPath={account => `/customers/${account.id}`}
    />
  );
}
