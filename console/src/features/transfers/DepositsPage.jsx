import { formatDate } from '@brolga/core/calendar/dates';
import { formatMoney } from '@brolga/core/format';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Stack, useConfirm } from '../../kit';
import { actionColumn, FileButton, ListPage, upload } from '../../parts';
import { BookingDialog, Decision, dismissalsFor } from './LineDecision';
import { AMOUNT_COLUMN, amountOf, statusFilter } from './parts';

function UploadResult({ uploading: { data, error, variables } }) {
  const { t } = useTranslation('transfers');
  if (!data && !error) return null;
  const name = variables.file.name;
  return (
    <Stack padded>
      {error ? (
        <Banner tone="error" title={t('deposits.refused', { name })} message={error.message} />
      ) : (
        <Banner
          tone={data.reversals > 0 || data.notes.length > 0 ? 'gold' : 'success'}
          title={t('deposits.credited', {
            name,
            count: data.credited,
            total: formatMoney(data.credited_total, data.currency),
          })}
          message={[t('deposits.rest', data), ...data.notes].join(' ')}
        />
      )}
    </Stack>
  );
}

export function DepositsPage() {
  const { t } = useTranslation('transfers');
  const confirm = useConfirm();
  const [booking, setBooking] = useState(null);
  const uploading = useMutation({ mutationFn: fields => upload('/console/bank-statements', fields) });

  async function send(file, currency) {
    const question = {
      title: t('deposits.ask', { currency }),
      message: t('deposits.askDetail', { name: file.name, currency }),
    };
    if (await confirm({ ...question, confirmTitle: t('deposits.confirm') })) uploading.mutate({ file, currency });
  }

  const line = [
    { key: 'date', width: 110, render: row => formatDate(row.date) },
    { ...AMOUNT_COLUMN, render: row => amountOf(row.is_debit ? { ...row, amount: `-${row.amount}` } : row) },
    { key: 'narrative', flex: 3 },
  ];
  const reason = {
    key: 'reason',
    flex: 2,
    render: row => dismissalsFor(t, row)[row.reason] ?? t(`deposits.reasons.${row.reason}`),
  };
  const holder = { key: 'account_holder', flex: 2 };
  const columns = {
    unmatched: [
      ...line,
      reason,
      holder,
      actionColumn('decide', 170, row => <Decision line={row} onFound={setBooking} />),
    ],
    credited: [...line, holder],
    reversed: [...line, holder],
    dismissed: [...line, reason],
  };

  return (
    <ListPage
      path="/console/bank-credits"
      subtitle={t('deposits.about')}
      filter={statusFilter(t, Object.keys(columns))}
      columns={status => columns[status]}
      empty={status => ({ icon: 'tray-arrow-down', title: t(`deposits.empty.${status}`) })}
      actions={['USD', 'AUD'].map(currency => (
        <FileButton
          key={currency}
          title={t('deposits.upload', { currency })}
          accept=".csv,.txt,.tsv,.xlsx,.ofx,.qfx"
          variant={currency === 'AUD' ? 'primary' : 'secondary'}
          loading={uploading.isPending}
          onPick={file => send(file, currency)}
        />
      ))}
    >
      <UploadResult uploading={uploading} />
      {booking && <BookingDialog line={booking} onClose={() => setBooking(null)} />}
    </ListPage>
  );
}
