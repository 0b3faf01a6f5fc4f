import { formatDate } from '@brolga/core/calendar/dates';
import { formatMoney } from '@brolga/core/format';
import { PAYMENT_FAILURES, paymentFileName } from '@brolga/core/transfers/requests';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Badge, Button, formatFullMoment, Row, showToast } from '../../kit';
import { ActionButton, download, ListPage, runOperation, titled, useData, useOpen } from '../../parts';
import { AMOUNT_COLUMN, amountOf, numberOf, reasonField } from './parts';

const TONES = { pending: 'gold', done: 'gain', failed: 'loss', on_hold: 'loss' };

function Status({ status }) {
  const { t } = useTranslation('transfers');
  return <Badge title={t(`status.${status}`)} tone={TONES[status]} />;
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
  return (
    <Row>
      {isBatched && status === 'pending' && (
        <ActionButton title={t('payments.done')} size="small" variant="outline" action={complete} />
      )}
      {status !== 'failed' && <ActionButton title={t('payments.fail')} size="small" variant="danger" action={fail} />}
    </Row>
  );
}

function PaymentList({ batchId, ...page }) {
  const { t } = useTranslation('transfers');
  const statusOf = row => (batchId || row.account_state === 'active' ? row.status : 'on_hold');
  const columns = [
    { key: 'created_at', width: 140, render: row => formatFullMoment(row.created_at) },
    { key: 'reference', width: 110 },
    { key: 'holder_name', flex: 2, strong: true, render: row => row.bank_account?.holder_name },
    { key: 'number', flex: 2, render: row => numberOf(row.bank_account) },
    AMOUNT_COLUMN,
    { key: 'status', width: 130, render: row => <Status status={statusOf(row)} /> },
    {
      key: 'mark',
      width: batchId ? 200 : 100,
      action: true,
      render: row => <Marking payment={row} isBatched={Boolean(batchId)} />,
    },
  ];
  return (
    <ListPage
      path="/console/withdrawals"
      params={{ batch_id: batchId }}
      columns={titled(t, columns)}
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
      action={batchOf(currency)}
    />
  ));
  return <PaymentList subtitle={t('payments.about')} actions={actions} />;
}

function BatchActions({ batch }) {
  const { t } = useTranslation('transfers');
  const saving = useMutation({
    mutationFn: () => download(`/console/payment-batches/${batch.id}/file`, paymentFileName(batch)),
    onError: error => showToast(error.message),
  });
  const complete = {
    message: t('batches.doneWhen', { count: batch.pending_count }),
    run: () => runOperation('complete-batch', { id: batch.id }),
  };
  return (
    <>
      <ActionButton title={t('batches.done')} variant="secondary" action={complete} />
      <Button
        title={t(`batches.download.${batch.currency}`)}
        icon="tray-arrow-down"
        size="medium"
        loading={saving.isPending}
        onPress={() => saving.mutate()}
      />
    </>
  );
}

export function BatchPage({ params: { id } }) {
  const { t } = useTranslation('transfers');
  const open = useOpen();
  const batch = useData(`/console/payment-batches/${id}`).data;
  return (
    <PaymentList
      batchId={id}
      title={t('batches.named', { seq: batch?.seq ?? '' })}
      subtitle={
        batch &&
        t('batches.summary', {
          count: batch.count,
          total: formatMoney(batch.total, batch.currency),
          date: formatDate(batch.pay_date),
        })
      }
      onBack={() => open('/cash/batches')}
      actions={batch?.pending_count > 0 && <BatchActions batch={batch} />}
    />
  );
}

export function BatchesPage() {
  const { t } = useTranslation('transfers');
  const open = useOpen();
  const columns = [
    { key: 'seq', width: 100, strong: true, render: row => t('batches.named', { seq: row.seq }) },
    { key: 'created_at', width: 150, render: row => formatFullMoment(row.created_at) },
    { key: 'created_by', flex: 2 },
    { key: 'count', width: 100, align: 'right' },
    { key: 'amount', width: 170, align: 'right', strong: true, render: row => formatMoney(row.total, row.currency) },
    { key: 'status', width: 120, render: row => <Status status={row.pending_count > 0 ? 'pending' : 'done'} /> },
  ];
  return (
    <ListPage
      path="/console/payment-batches"
      subtitle={t('batches.about')}
      columns={titled(t, columns)}
      onRowPress={row => open(`/cash/batches/${row.id}`)}
      empty={{ icon: 'file-send-outline', title: t('batches.empty') }}
    />
  );
}
