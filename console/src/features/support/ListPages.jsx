import { formatMoney } from '@brolga/core/format';
import { SUPPORT_STATUSES } from '@brolga/core/support';
import { useTranslation } from 'react-i18next';
import { momentColumn, Text } from '../../kit';
import { actionColumn, api, filterBy, ListPage, RowAction, useReviewer } from '../../parts';

const byStatus = (t, statuses) => filterBy('status', t('columns.status'), statuses, status => t(`statuses.${status}`));
const amountOf = credit => formatMoney(credit.amount, credit.currency);

export function QueriesPage() {
  const { t } = useTranslation('support');
  const columns = [
    { key: 'reference', width: 90, strong: true },
    { key: 'email', flex: 2 },
    { key: 'title', flex: 2 },
    momentColumn('status_since'),
  ];
  return (
    <ListPage
      path="/console/support-cases"
      label={t('queries')}
      filter={byStatus(t, SUPPORT_STATUSES)}
      columns={columns}
      empty={status => ({ icon: 'message-text-outline', title: t(`empty.${status}`) })}
      rowPath={({ id }) => `/queries/${id}`}
    />
  );
}

function Decision({ verb, credit }) {
  const { t } = useTranslation('support');
  const isOwn = useReviewer().data?.email === credit.proposed_by;
  if (verb === 'approve' && isOwn)
    return (
      <Text variant="caption" tone="muted">
        {t('needsAnother')}
      </Text>
    );
  return (
    <RowAction
      title={t(`${verb}.title`)}
      message={t(`${verb}.message`, { holder: credit.holder, amount: amountOf(credit) })}
      done={t(`${verb}.done`)}
      run={() => api.post(`/console/goodwill-credits/${credit.id}/${verb}`)}
    />
  );
}

export function CreditsPage() {
  const { t } = useTranslation('support');
  const decisions = ['approve', 'decline'].map(verb =>
    actionColumn(verb, 78, credit => <Decision verb={verb} credit={credit} />),
  );
  const columns = status => [
    momentColumn('proposed_at'),
    { key: 'holder', flex: 2, strong: true },
    { key: 'amount', width: 110, render: amountOf },
    { key: 'reason', flex: 3, lines: 20 },
    { key: 'proposed_by', flex: 2 },
    ...(status === 'pending' ? decisions : [{ key: 'decided_by', flex: 2 }]),
  ];
  return (
    <ListPage
      path="/console/goodwill-credits"
      label={t('credits')}
      filter={byStatus(t, ['pending', 'paid', 'declined'])}
      columns={columns}
      empty={status => ({ icon: 'gift-outline', title: t(`empty.${status}`), message: t('howToPropose') })}
      rowPath={credit => `/customers/${credit.account_id}`}
    />
  );
}
