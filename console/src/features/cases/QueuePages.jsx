import { formatIdentifier } from '@brolga/core/onboarding/identifiers';
import { useTranslation } from 'react-i18next';
import { momentColumn } from '../../kit';
import { caseKind, CaseStatus, filterBy, ListPage } from '../../parts';

const STATUSES = ['pending', 'more_needed', 'rejected', 'approved'];

function Queue({ queue, details = [] }) {
  const { t } = useTranslation('cases');
  const columns = [
    { key: 'name', flex: 2, strong: true },
    { key: 'email', flex: 2 },
    { key: 'kind', render: caseKind },
    ...details,
    { key: 'status', render: row => <CaseStatus {...row} /> },
    { ...momentColumn('submitted_at'), align: 'right' },
  ];
  return (
    <ListPage
      path="/console/cases"
      params={{ queue }}
      label={t(`queues.${queue}`)}
      search={t(`search.${queue}`)}
      filter={filterBy('status', t('columns.status'), STATUSES, status => t(`statuses.${status}`))}
      columns={columns}
      empty={status =>
        status === 'pending'
          ? { icon: 'check-all', ...t('nothingWaiting', { returnObjects: true }) }
          : { title: t('noCases') }
      }
      rowPath={row => `/cases/${row.id}`}
    />
  );
}

export const IdentityQueue = () => <Queue queue="identities" />;

export function EntityQueue() {
  const { t } = useTranslation('cases');
  const details = [
    { key: 'entity_reg_no', render: row => formatIdentifier(row.entity_reg_no ?? '') },
    { key: 'holder', render: row => t(row.holder_status === 'verified' ? 'verified' : 'unverified') },
  ];
  return <Queue queue="entities" details={details} />;
}
