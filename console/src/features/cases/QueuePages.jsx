import { STATUS_TONES } from '@brolga/core/onboarding/words';
import { formatIdentifier } from '@brolga/core/onboarding/identifiers';
import { useTranslation } from 'react-i18next';
import { Badge, momentColumn } from '../../kit';
import { ListPage, titled, useOpen } from '../../parts';

const STATUSES = ['pending', 'more_needed', 'rejected', 'approved'];

export function CaseStatus({ status, revision }) {
  const { t } = useTranslation('cases');
  return (
    <Badge
      title={t(status === 'pending' && revision > 1 ? 'resubmitted' : `statuses.${status}`)}
      tone={STATUS_TONES[status]}
    />
  );
}

function Queue({ queue, details = [] }) {
  const { t } = useTranslation('cases');
  const open = useOpen();
  const columns = titled(t, [
    { key: 'name', flex: 2, strong: true },
    { key: 'email', flex: 2 },
    ...details,
    { key: 'status', render: row => <CaseStatus {...row} /> },
    { ...momentColumn('submitted_at'), align: 'right' },
  ]);
  return (
    <ListPage
      path="/console/cases"
      params={{ queue }}
      label={t(`queues.${queue}`)}
      search={t(`search.${queue}`)}
      filter={{
        name: 'status',
        label: t('columns.status'),
        options: STATUSES.map(value => ({ value, label: t(`statuses.${value}`) })),
      }}
      columns={columns}
      empty={status =>
        status === 'pending'
          ? { icon: 'check-all', ...t('nothingWaiting', { returnObjects: true }) }
          : { title: t('noCases') }
      }
      onRowPress={row => open(`/cases/${row.id}`)}
    />
  );
}

export const IdentityQueue = () => <Queue queue="identities" />;

export function EntityQueue() {
  const { t } = useTranslation('cases');
  const details = [
    { key: 'kind', render: row => t(`kinds.${row.kind}`) },
    { key: 'entity_reg_no', render: row => formatIdentifier(row.entity_reg_no ?? '') },
    { key: 'holder', render: row => t(row.holder_status === 'verified' ? 'verified' : 'unverified') },
  ];
  return <Queue queue="entities" details={details} />;
}
