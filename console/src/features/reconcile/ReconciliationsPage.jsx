import { formatDate } from '@brolga/core/calendar/dates';
import { useTranslation } from 'react-i18next';
import { Badge, momentColumn } from '../../kit';
import { ListPage, useOpen } from '../../parts';
import { nameOfReconciliation, ReconcileButton } from '../../parts/ReconcileButton';

const pathOf = ({ id }) => `/reconciliations/${id}`;

export function ReconciliationsPage() {
  const { t } = useTranslation('reconcile');
  const open = useOpen();

  const outcomeOf = ({ difference_count: count }) => (
    <Badge title={count > 0 ? t('differs', { count }) : t('agrees')} tone={count > 0 ? 'loss' : 'gain'} />
  );
  const columns = [
    { key: 'date', width: 110, render: row => formatDate(row.date) },
    { key: 'name', flex: 2.5, strong: true, render: row => nameOfReconciliation(t, row) },
    { key: 'result', flex: 1.5, render: outcomeOf },
    { key: 'filename', flex: 3 },
    { key: 'actor', flex: 2.5 },
    momentColumn('created_at'),
  ];

  return (
    <ListPage
      subtitle={t('about')}
      path="/console/reconciliations"
      columns={columns}
      rowPath={pathOf}
      empty={{ icon: 'scale-balance', title: t('empty'), message: t('emptyHint') }}
      actions={<ReconcileButton title={t('upload')} onDone={result => open(pathOf(result))} />}
    />
  );
}
