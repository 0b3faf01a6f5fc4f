import { useTranslation } from 'react-i18next';
import { momentColumn } from '../../kit';
import { actionColumn, filterBy, ListPage, OpenButton } from '../../parts';
import { ApproveButton, StopButton } from './actions';

function scopeOf({ is_taken_over: isTakenOver, removes_authenticator: removesAuthenticator }) {
  if (isTakenOver) return 'takenOver';
  return removesAuthenticator ? 'authenticator' : 'mailbox';
}

export function RecoveriesPage() {
  const { t } = useTranslation('recoveries');
  const about = [
    { key: 'name', flex: 2, strong: true },
    { key: 'email', flex: 3 },
    { key: 'scope', flex: 2, render: row => t(`scopes.${scopeOf(row)}`) },
    { key: 'status', flex: 2, render: row => t(`statuses.${row.status}`) },
  ];
  const toCustomer = actionColumn('customer', 100, row => (
    <OpenButton title={t('customer')} path={`/customers/${row.user_id}`} />
  ));
  const columns = {
    open: [
      ...about,
      momentColumn('ready_at'),
      toCustomer,
      actionColumn('approve', 90, row => <ApproveButton recovery={row} />),
      actionColumn('stop', 70, row => <StopButton recovery={row} />),
    ],
    ended: [
      ...about,
      { key: 'checks', flex: 4, render: row => row.checks.map(check => check.reviewer).join(', ') },
      momentColumn('ended_at'),
      toCustomer,
    ],
  };
  return (
    <ListPage
      subtitle={t('about')}
      path="/console/recoveries"
      filter={filterBy('state', t('title'), Object.keys(columns), state => t(`state.${state}`))}
      columns={state => columns[state]}
      empty={state => ({ icon: 'key-outline', title: t(`empty.${state}`) })}
    />
  );
}
