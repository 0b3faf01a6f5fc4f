import { formatDate } from '@brolga/core/calendar/dates';
import { debitFileName, DISHONOURS } from '@brolga/core/debits/terms';
import { formatMoney } from '@brolga/core/format';
import { useTranslation } from 'react-i18next';
import { Badge, formatFullMoment, momentColumn, Row, Stack, Text } from '../../kit';
import { ActionButton, actionColumn, ListPage, RowAction, runOperation, useData, useOpen } from '../../parts';
import { BankFileButton } from './BankFileButton';
import { AMOUNT_COLUMN, numberOf, reasonField, statusFilter } from './parts';

const TONES = { paid: 'gain', done: 'gain', dishonoured: 'loss', withheld: 'loss', on_hold: 'loss', empty: 'neutral' };
const inAud = amount => formatMoney(amount, 'AUD');

const TwoLines = ({ children, note }) => (
  <Stack gap={2} align="flex-start">
    {children}
    {Boolean(note) && (
      <Text variant="small" tone="muted">
        {note}
      </Text>
    )}
  </Stack>
);

function Status({ status, note }) {
  const { t } = useTranslation('transfers');
  return (
    <TwoLines note={note}>
      <Badge title={t(`status.${status}`)} tone={TONES[status] ?? 'gold'} />
    </TwoLines>
  );
}

const withNote = (text, note) => (
  <TwoLines note={note}>
    <Text variant="label" weight="semibold">
      {text}
    </Text>
  </TwoLines>
);

function statusOf({ status, batch_id: batchId, account_state: accountState }) {
  if (status !== 'due') return status;
  if (accountState !== 'active') return 'on_hold';
  return batchId ? 'to_download' : 'due';
}

function Marking({ debit }) {
  const { t } = useTranslation('transfers');
  const { id, status, request } = debit;
  const facts = { amount: inAud(debit.amount), name: debit.account_holder };
  const action = (name, operation) => ({
    title: t(`debits.${name}`),
    message: t(`debits.${name}When`, facts),
    run: values => runOperation(operation, { ...values, id }),
  });
  const isOpen = ['sent', 'withheld'].includes(status);
  return (
    <Row>
      {request && !request.ended_at && !isOpen && (
        <RowAction
          title={t('debits.cancelRequest')}
          message={t('debits.cancelRequestWhen', { time: formatFullMoment(request.created_at), words: request.words })}
          destructive
          run={() => runOperation('cancel-debit-request', { id: debit.plan_id })}
        />
      )}
      {status === 'withheld' && <RowAction {...action('requeue', 'requeue-debit')} />}
      {isOpen && <RowAction {...action('paid', 'complete-debit')} />}
      {(isOpen || status === 'paid') && (
        <RowAction
          {...action('dishonour', 'dishonour-debit')}
          variant="danger"
          destructive
          fields={[reasonField(t, DISHONOURS)]}
        />
      )}
    </Row>
  );
}

function DebitList(page) {
  const { t } = useTranslation('transfers');
  const forRun = row => row.run_date && t('debits.forRun', { date: formatDate(row.run_date) });
  const columns = [
    { key: 'reference', width: 180, render: row => withNote(row.reference, forRun(row)) },
    { key: 'account_holder', flex: 2, render: row => withNote(row.account_holder, numberOf(row.bank_account)) },
    { ...AMOUNT_COLUMN, width: 130, render: row => inAud(row.amount) },
    { key: 'status', width: 140, render: row => <Status status={statusOf(row)} note={DISHONOURS[row.reason]} /> },
    actionColumn('mark', 280, row => <Marking debit={row} />),
  ];
  return (
    <ListPage
      path="/console/debits"
      columns={columns}
      empty={{ icon: 'tray-arrow-down', title: t('debits.empty') }}
      {...page}
    />
  );
}

export function DebitsPage() {
  const { t } = useTranslation('transfers');
  const open = useOpen();
  const batch = {
    message: t('debits.batchWhen'),
    done: t('payments.batched'),
    run: () => runOperation('batch-debits', {}),
    onDone: ({ subject }) => open(`/cash/debit-batches/${subject}`),
  };
  return (
    <DebitList
      subtitle={t('debits.about')}
      filter={statusFilter(t, ['open', 'paid', 'dishonoured'])}
      actions={<ActionButton title={t('debits.batch')} {...batch} />}
    />
  );
}

export function DebitBatchPage({ params: { id } }) {
  const { t } = useTranslation('transfers');
  const open = useOpen();
  const batch = useData(`/console/debit-batches/${id}`).data;
  const complete = { message: t('debits.allPaidWhen'), run: () => runOperation('complete-debit-batch', { id }) };
  const actions = batch?.pending_count > 0 && (
    <>
      {batch.downloaded_at && <ActionButton title={t('debits.allPaid')} variant="secondary" {...complete} />}
      <BankFileButton currency="AUD" path={`/console/debit-batches/${id}/file`} filename={debitFileName(batch)} />
    </>
  );
  return (
    <DebitList
      params={{ batch_id: id }}
      title={t('debits.named', { seq: batch?.seq ?? '' })}
      subtitle={
        batch && t('debits.summary', { count: batch.count, total: inAud(batch.total), date: formatDate(batch.date) })
      }
      onBack={() => open('/cash/debit-batches')}
      actions={actions}
    />
  );
}

function batchStatus({ count, pending_count: pending, downloaded_at: downloadedAt }) {
  if (count === 0) return 'empty';
  if (!downloadedAt) return 'to_download';
  return pending > 0 ? 'sent' : 'done';
}

export function DebitBatchesPage() {
  const { t } = useTranslation('transfers');
  const dishonours = ({ dishonoured_count: count }) => count > 0 && t('debits.dishonours', { count });
  const columns = [
    { key: 'seq', width: 130, strong: true, render: row => t('debits.named', { seq: row.seq }) },
    momentColumn('created_at'),
    { key: 'created_by', flex: 2 },
    { key: 'debits', width: 80, align: 'right', render: row => String(row.count) },
    { ...AMOUNT_COLUMN, render: row => inAud(row.total) },
    { key: 'status', width: 140, render: row => <Status status={batchStatus(row)} note={dishonours(row)} /> },
  ];
  return (
    <ListPage
      path="/console/debit-batches"
      subtitle={t('debits.batchesAbout')}
      columns={columns}
      rowPath={row => `/cash/debit-batches/${row.id}`}
      empty={{ icon: 'file-send-outline', title: t('batches.empty') }}
    />
  );
}
