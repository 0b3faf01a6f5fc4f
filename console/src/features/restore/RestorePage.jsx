import { formatSydneyTime } from '@brolga/core/calendar/dates';
import { formatMoney } from '@brolga/core/format';
import { CURRENCIES } from '@brolga/core/money';
import { useTranslation } from 'react-i18next';
import { useSearchParams } from 'wouter';
import { Banner, EmptyState, PageSkeleton, QueryView, Row, Stack } from '../../kit';
import { ActionButton, actionColumn, ListPage, OpenButton, Page, runOperation, useData, useOpen } from '../../parts';
import { labelled, optionsOf } from '../../parts/fields';

const MARKS = {
  withdrawals: 'mark-paid',
  orders: 'mark-sent',
  plans: 'mark-run',
  reinvestments: 'mark-run',
  rebalances: 'mark-run',
  stops: 'mark-fired',
};
const SENT_TERMS = [
  { name: 'price', type: 'number', unit: () => '$' },
  { name: 'qty', type: 'number', optional: true },
  { name: 'amount', type: 'number', unit: () => '$', optional: true },
];

function DoubtActions({ kind, doubt }) {
  const { t } = useTranslation('restore');
  const { id, due } = doubt;
  const fields = doubt.needs_terms ? labelled(t, SENT_TERMS, 'sentTerms') : [];
  return (
    <Row>
      <OpenButton title={t('customer')} path={`/customers/${doubt.user_id}`} />
      {doubt.can_mark && (
        <ActionButton
          title={t(`marks.${kind}.title`)}
          size="small"
          message={`${doubt.description}. ${t(`marks.${kind}.when`)}`}
          fields={fields}
          run={terms => runOperation(MARKS[kind], { ...terms, id, due })}
        />
      )}
    </Row>
  );
}

function HoldActions({ checks }) {
  const { t } = useTranslation('restore');
  const record = {
    message: t('record.message'),
    fields: [
      { name: 'account' },
      { name: 'amount', type: 'number', unit: ({ currency }) => currency || '$' },
      { name: 'currency', type: 'radio', options: optionsOf(CURRENCIES) },
      { name: 'reference', hint: t('record.referenceHint') },
    ].map(field => ({ ...field, label: t(`record.${field.name}`) })),
    readBack: ({ account, amount, currency }) =>
      t('record.readBack', { account, amount: formatMoney(amount, currency) }),
    run: payment => runOperation('record-payment', payment),
  };
  const release = {
    message: t('release.message'),
    fields: checks.map(({ kind, title }) => ({ name: kind, type: 'checkbox', label: title })),
    run(ticks) {
      const unchecked = checks.filter(({ kind }) => !ticks[kind]).map(({ title }) => title);
      if (unchecked.length > 0) throw new Error(t('release.unchecked', { list: unchecked.join(', ') }));
      return runOperation('release-hold', { confirm: true });
    },
  };
  return (
    <>
      <ActionButton title={t('record.title')} variant="secondary" {...record} />
      <ActionButton title={t('release.title')} {...release} />
    </>
  );
}

function Checklist({ hold: { restored_to: restoredTo, checks } }) {
  const { t } = useTranslation('restore');
  const open = useOpen();
  const [inUrl] = useSearchParams();
  const { kind, advice } = checks.find(check => check.kind === inUrl.get('kind')) ?? checks[0];
  const columns = [
    { key: 'description', flex: 3 },
    { key: 'id', width: 310 },
    actionColumn('mark', 210, row => <DoubtActions kind={kind} doubt={row} />),
  ];
  return (
    <ListPage
      path="/console/restore-doubts"
      subtitle={restoredTo ? t('since', { time: formatSydneyTime(restoredTo) }) : t('sinceStart')}
      filter={{
        name: 'kind',
        label: t('check'),
        options: checks.map(check => ({ value: check.kind, label: check.title })),
      }}
      columns={columns}
      empty={{ icon: 'backup-restore', title: t('empty') }}
      actions={<HoldActions checks={checks} />}
    >
      <Stack padded>
        <Banner
          message={advice}
          action={kind === 'erasures' && { title: t('deletions'), onPress: () => open('/deletions') }}
        />
      </Stack>
    </ListPage>
  );
}

export function RestorePage() {
  const { t } = useTranslation('restore');
  const query = useData('/console/restore-holds');
  const hold = query.data?.items[0];
  if (hold) return <Checklist hold={hold} />;
  const none = <EmptyState icon="backup-restore" title={t('none.title')} message={t('none.message')} />;
  return (
    <Page>
      <QueryView query={query} skeleton={<PageSkeleton />} empty={none} />
    </Page>
  );
}
