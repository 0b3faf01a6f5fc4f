import { ACCOUNT_TYPE_NAMES } from '@brolga/core/accounts';
import { formatDate } from '@brolga/core/calendar/dates';
import { formatMoney } from '@brolga/core/format';
import { DISMISSALS } from '@brolga/core/transfers/requests';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Row, Stack, useConfirm } from '../../kit';
import { ActionButton, ActionDialog, api, FileButton, ListPage, runOperation, titled, upload } from '../../parts';
import { AMOUNT_COLUMN, amountOf, reasonField, statusFilter } from './parts';

function Decision({ credit, onFound }) {
  const { t } = useTranslation('transfers');
  const message = `${amountOf(credit)} · ${formatDate(credit.date)} · ${credit.narrative ?? ''}`;
  // The reviewer sees whose account it is before any money moves.
  const find = {
    title: t('deposits.findTitle'),
    message,
    confirmTitle: t('deposits.find'),
    fields: [{ name: 'q', label: t('deposits.account'), value: credit.account_id }],
    run: params => api.get('/console/deposit-account', { params }),
    onDone: account => onFound({ ...credit, ...account }),
  };
  const dismiss = {
    message,
    fields: [reasonField(t, DISMISSALS)],
    run: values => runOperation('dismiss-deposit', { ...values, id: credit.id }),
  };
  return (
    <Row>
      <ActionButton title={t('deposits.credit')} size="small" action={find} />
      <ActionButton title={t('deposits.dismiss')} size="small" variant="outline" action={dismiss} />
    </Row>
  );
}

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
          tone="success"
          title={t('deposits.credited', {
            name,
            count: data.credited,
            total: formatMoney(data.credited_total, data.currency),
          })}
          message={t('deposits.rest', data)}
        />
      )}
    </Stack>
  );
}

export function DepositsPage() {
  const { t } = useTranslation('transfers');
  const confirm = useConfirm();
  const [assigning, setAssigning] = useState(null);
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
    AMOUNT_COLUMN,
    { key: 'narrative', flex: 4 },
  ];
  const reason = {
    key: 'reason',
    flex: 2,
    render: row => DISMISSALS[row.reason] ?? t(`deposits.reasons.${row.reason}`),
  };
  const holder = { key: 'account_holder', flex: 2 };
  const columns = {
    unmatched: [
      ...line,
      reason,
      holder,
      { key: 'decide', width: 160, action: true, render: row => <Decision credit={row} onFound={setAssigning} /> },
    ],
    credited: [...line, holder],
    dismissed: [...line, reason],
  };

  return (
    <ListPage
      path="/console/bank-credits"
      subtitle={t('deposits.about')}
      filter={statusFilter(t, Object.keys(columns))}
      columns={status => titled(t, columns[status])}
      empty={status => ({ icon: 'tray-arrow-down', title: t(`deposits.empty.${status}`) })}
      actions={['USD', 'AUD'].map(currency => (
        <FileButton
          key={currency}
          title={t('deposits.upload', { currency })}
          accept=".csv,.txt,.tsv,.xlsx"
          variant={currency === 'AUD' ? 'primary' : 'secondary'}
          loading={uploading.isPending}
          onPick={([file]) => send(file, currency)}
        />
      ))}
    >
      <UploadResult uploading={uploading} />
      {assigning && (
        <ActionDialog
          title={t('deposits.creditAmount', { amount: amountOf(assigning) })}
          message={t('deposits.creditTo', {
            name: assigning.account_holder,
            type: ACCOUNT_TYPE_NAMES[assigning.account_type],
          })}
          run={() => runOperation('assign-deposit', { id: assigning.id, account: assigning.account_id })}
          onClose={() => setAssigning(null)}
        />
      )}
    </ListPage>
  );
}
