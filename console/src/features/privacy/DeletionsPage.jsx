import { useTranslation } from 'react-i18next';
import { Badge, formatDay, momentColumn, Row, Text } from '../../kit';
import { ActionButton, ListPage, runOperation, titled } from '../../parts';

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
  const action = {
    title: t('confirm.title', { email }),
    message: t('confirm.message'),
    confirmTitle: t('confirm.action'),
    destructive: true,
    run: () => runOperation('complete-deletion', { user_id }),
  };
  return (
    <ActionButton title={t('complete')} size="small" variant="danger" disabled={blockers.length > 0} action={action} />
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
      { key: 'complete', width: 100, action: true, render: row => <CompleteButton request={row} /> },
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
      filter={{
        name: 'state',
        label: t('state.label'),
        options: Object.keys(columns).map(value => ({ value, label: t(`state.${value}`) })),
      }}
      columns={state => titled(t, columns[state])}
      keyOf={row => row.user_id}
      empty={state => ({ icon: 'account-remove-outline', title: t(`empty.${state}`) })}
    />
  );
}
