import { useTranslation } from 'react-i18next';
import { Badge, formatDay, momentColumn, Row, Text } from '../../kit';
import { actionColumn, filterBy, ListPage, RowAction, runOperation } from '../../parts';

function Readiness({ blockers }) {
  const { t } = useTranslation('privacy');
  if (blockers.length === 0) return <Badge title={t('ready')} tone="gain" />;
  return (
    <Row grow>
      <Badge title={t('blocked')} tone="gold" />
      <Text variant="small" tone="muted" grow>
        {blockers.join(' ')}
      </Text>
    </Row>
  );
}

function CompleteButton({ request: { user_id, email, blockers } }) {
  const { t } = useTranslation('privacy');
  return (
    <RowAction
      title={t('complete')}
      variant="danger"
      disabled={blockers.length > 0}
      heading={t('confirm.title', { email })}
      message={t('confirm.message')}
      confirmTitle={t('confirm.action')}
      destructive
      run={() => runOperation('complete-deletion', { user_id })}
    />
  );
}

export function DeletionsPage() {
  const { t } = useTranslation('privacy');
  const columns = {
    open: [
      momentColumn('requested_at'),
      { key: 'name', flex: 2, strong: true },
      { key: 'email', flex: 3 },
      { key: 'blockers', flex: 4, render: row => <Readiness blockers={row.blockers} /> },
      actionColumn('complete', 100, row => <CompleteButton request={row} />),
    ],
    completed: [
      momentColumn('completed_at'),
      { key: 'user_id', flex: 3 },
      momentColumn('requested_at'),
      { key: 'completed_by', flex: 3 },
      { key: 'purge_at', width: 135, render: row => (row.purge_at ? formatDay(row.purge_at) : t('purged')) },
    ],
  };
  return (
    <ListPage
      subtitle={t('about')}
      path="/console/deletion-requests"
      filter={filterBy('state', t('state.label'), Object.keys(columns), state => t(`state.${state}`))}
      columns={state => columns[state]}
      keyOf={row => row.user_id}
      empty={state => ({ icon: 'account-remove-outline', title: t(`empty.${state}`) })}
    />
  );
}
