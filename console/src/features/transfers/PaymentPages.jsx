import { formatDate } from '@brolga/core/calendar/dates';
import { formatMoney } from '@brolga/core/format';
import { PAYMENT_FAILURES, paymentFileName } from '@brolga/core/transfers/requests';
import { useTranslation } from 'react-i18next';
import { Badge, formatDay, formatFullMoment, momentColumn, Row, Stack, Text } from '../../kit';
import { ActionButton, actionColumn, ListPage, RowAction, runOperation, useData, useOpen } from '../../parts';
import { BankFileButton } from './BankFileButton';
import { AMOUNT_COLUMN, amountOf, numberOf, reasonField } from './parts';

const TONES = { pending: 'gold', done: 'gain', empty: 'neutral' };

function Status({ status }) {
  const { t } = useTranslation('transfers');
  return <Badge title={t(`status.${status}`)} tone={TONES[status] ?? 'loss'} />;
}

function statusOf(payment) {
  if (payment.status !== 'pending') return payment.status;
  if (payment.is_withheld) return 'withheld';
  if (payment.account_state !== 'active') return 'on_hold';
  if (payment.is_bank_unverified) return 'bank_unverified';
  return payment.awaits_reversal ? 'awaits_reversal' : 'pending';
}

function CardDeposits({ deposits }) {
  const { t } = useTranslation('transfers');
  return deposits.map(({ currency, count, total, latest_at: latestAt }) => (
    <Stack key={currency} gap={0}>
      <Text variant="label" weight="semibold" tone="loss">
        {formatMoney(total, currency)}
      </Text>
      <Text variant="small" tone="muted">
        {t('payments.cards', { count, day: formatDay(latestAt) })}
      </Text>
    </Stack>
  ));
}

function Marking({ payment, isBatched }) {
  const { t } = useTranslation('transfers');
  const { id, status } = payment;
  const facts = { amount: amountOf(payment), name: payment.account_holder };
  const complete = { message: t('payments.doneWhen', facts), run: () => runOperation('complete-payment', { id }) };
  const fail = {
    message: `${t('payments.failWhen', facts)} ${t('toldWhy')}`,
    destructive: true,
    fields: [reasonField(t, PAYMENT_FAILURES)],
    run: values => runOperation('fail-payment', { ...values, id }),
  };
  const requeue = { message: t('payments.requeueWhen', facts), run: () => runOperation('requeue-payment', { id }) };
  return (
    <Row>
      {payment.is_withheld && <RowAction title={t('payments.requeue')} {...requeue} />}
      {isBatched && status === 'pending' && <RowAction title={t('payments.done')} {...complete} />}
      {status !== 'failed' && <RowAction title={t('payments.fail')} variant="danger" {...fail} />}
    </Row>
  );
}

function PaymentList({ batchId, ...page }) {
  const { t } = useTranslation('transfers');
  const columns = [
    ...(batchId ? [] : [momentColumn('created_at')]),
    { key: 'reference', width: 110 },
    { key: 'holder_name', flex: 2, strong: true, render: row => row.bank_account?.holder_name },
    { key: 'number', flex: 2, render: row => numberOf(row.bank_account) },
    AMOUNT_COLUMN,
    {
      key: 'card_deposits',
      flex: 2,
      render: row => (row.card_deposits.length > 0 ? <CardDeposits deposits={row.card_deposits} /> : null),
    },
    { key: 'status', width: 130, render: row => <Status status={statusOf(row)} /> },
    actionColumn('mark', batchId ? 280 : 100, row => <Marking payment={row} isBatched={Boolean(batchId)} />),
  ];
  return (
    <ListPage
      path="/console/withdrawals"
      params={{ batch_id: batchId }}
      columns={columns}
      empty={{ icon: 'tray-arrow-up', title: t('payments.empty') }}
      {...page}
    />
  );
}

export function WithdrawalsPage() {
  const { t } = useTranslation('transfers');
  const open = useOpen();
  const batchOf = currency => ({
    message: t('payments.batchWhen', { currency }),
    done: t('payments.batched'),
    run: () => runOperation('batch-payments', { currency }),
    onDone: ({ subject }) => open(`/cash/batches/${subject}`),
  });
  const actions = ['USD', 'AUD'].map(currency => (
    <ActionButton
      key={currency}
      title={t('payments.batch', { currency })}
      variant={currency === 'AUD' ? 'primary' : 'secondary'}
      {...batchOf(currency)}
    />
  ));
  return <PaymentList subtitle={t('payments.about')} actions={actions} />;
}

function BatchActions({ batch }) {
  const { t } = useTranslation('transfers');
  const complete = {
    message: t('batches.doneWhen'),
    run: () => runOperation('complete-batch', { id: batch.id }),
  };
  return (
    <>
      <ActionButton title={t('batches.done')} variant="secondary" {...complete} />
      <BankFileButton
        currency={batch.currency}
        path={`/console/payment-batches/${batch.id}/file`}
        filename={paymentFileName(batch)}
      />
    </>
  );
}

function summarise(t, { count, total, currency, pay_date: payDate, downloaded_at: downloadedAt }) {
  const summary = t('batches.summary', { count, total: formatMoney(total, currency), date: formatDate(payDate) });
  return downloadedAt ? `${summary} · ${t('batches.downloaded', { time: formatFullMoment(downloadedAt) })}` : summary;
}

export function BatchPage({ params: { id } }) {
  const { t } = useTranslation('transfers');
  const open = useOpen();
  const batch = useData(`/console/payment-batches/${id}`).data;
  return (
    <PaymentList
      batchId={id}
      title={t('batches.named', { seq: batch?.seq ?? '' })}
      subtitle={batch && summarise(t, batch)}
      onBack={() => open('/cash/batches')}
      actions={batch?.pending_count > 0 && <BatchActions batch={batch} />}
    />
  );
}

export function BatchesPage() {
  const { t } = useTranslation('transfers');
  const columns = [
    { key: 'seq', width: 100, strong: true, render: row => t('batches.named', { seq: row.seq }) },
    momentColumn('created_at'),
    { key: 'created_by', flex: 2 },
    { key: 'count', width: 100, align: 'right' },
    { key: 'amount', width: 170, align: 'right', strong: true, render: row => formatMoney(row.total, row.currency) },
    { key: 'status', width: 120, render: row => <Status status={row.status} /> },
  ];
  return (
    <ListPage
      path="/console/payment-batches"
      subtitle={t('batches.about')}
      columns={columns}
      rowPath={row => `/cash/batches/${row.id}`}
      empty={{ icon: 'file-send-outline', title: t('batches.empty') }}
    />
  );
}
