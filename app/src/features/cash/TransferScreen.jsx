import { formatAmount, formatMoney } from '@brolga/core/format';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { openPath, pathTo, Slot, useFollowAccount } from '../../navigation';
import {
  Badge,
  Banner,
  BigFigure,
  Button,
  formatFullMoment,
  Panel,
  QueryView,
  Screen,
  Stack,
  Text,
  useConfirmDestructive,
  ValueRow,
} from '../../shared';
import { space } from '../../theme';
import { can, useAccountOf, useMask } from '../accounts';
import { describeBankAccount, rateText, STATUS_TONES, transferTitle } from './labels';
import { useCancelTransfer, useTransfer } from './queries';

export function TransferScreen({ route }) {
  const { t } = useTranslation('cash');
  const query = useTransfer(route.params.id);
  useFollowAccount(query.data?.account_id);
  return (
    <Screen
      title={t('transfer.title')}
      width="narrow"
      onRefresh={query.refetch}
      footer={query.data && <NextSteps transfer={query.data} />}
    >
      <QueryView query={query}>{transfer => <Receipt transfer={transfer} />}</QueryView>
    </Screen>
  );
}

function Progress({ transfer }) {
  const { t } = useTranslation('cash');
  const { status, kind, can_cancel: canCancel } = transfer;
  if (status === 'failed')
    return <Banner tone="neutral" title={transfer.failure_reason} message={t(`transfer.failed.${kind}`)} />;
  if (status === 'done') return <Banner tone="success" message={t(`transfer.done.${kind}`)} />;
  if (transfer.awaits_approval) {
    const action = { title: t('transfer.seeApprovals'), onPress: () => openPath(pathTo.approvals()) };
    return <Banner icon="check-decagram-outline" message={t('transfer.pending.asked')} action={action} />;
  }
  const stage = kind === 'deposit' ? 'unpaid' : canCancel ? 'held' : 'withBank';
  return <Banner icon="clock-outline" message={t(`transfer.pending.${stage}`)} />;
}

function Receipt({ transfer }) {
  const { t } = useTranslation('cash');
  const mask = useMask();
  const account = useAccountOf(transfer);
  const { bank_account: bankAccount, status } = transfer;
  return (
    <>
      <Stack align="center" gap={space.xs}>
        <Text tone="muted">{transferTitle(t, transfer)}</Text>
        <BigFigure value={mask(formatAmount(transfer.amount))} unit={transfer.currency} />
        <Badge title={t(`transfer.status.${status}`)} tone={STATUS_TONES[status]} />
      </Stack>
      <Progress transfer={transfer} />
      <Panel gap={space.md}>
        <ValueRow label={t('transfer.account')} value={account.name} />
        {bankAccount && (
          <ValueRow
            label={t(transfer.kind === 'deposit' ? 'transfer.from' : 'withdraw.to')}
            value={bankAccount.holder_name}
            valueHint={describeBankAccount(bankAccount)}
          />
        )}
        {transfer.kind === 'fx' && (
          <>
            <ValueRow label={t('convert.rate')} value={rateText(t, transfer.fx_rate)} />
            <ValueRow label={t('convert.fee')} value={mask(formatMoney(transfer.fee, transfer.currency))} />
            <ValueRow
              label={t('convert.received')}
              value={mask(formatMoney(transfer.to_amount, transfer.to_currency))}
            />
          </>
        )}
        {transfer.ended_at !== transfer.created_at && (
          <ValueRow label={t('transfer.started')} value={formatFullMoment(transfer.created_at)} />
        )}
        {transfer.ended_at && (
          <ValueRow label={t(`transfer.ended.${status}`)} value={formatFullMoment(transfer.ended_at)} />
        )}
      </Panel>
      <Slot name="transfer.sections" transfer={transfer} />
      <Text variant="caption" tone="muted" align="center" selectable>
        {t('transfer.id', { id: transfer.id })}
      </Text>
    </>
  );
}

function NextSteps({ transfer }) {
  const { t } = useTranslation('cash');
  const confirm = useConfirmDestructive();
  const cancelling = useCancelTransfer(transfer);
  const canMove = can(useAccountOf(transfer), 'move');

  async function cancel() {
    if (await confirm(t('transfer.askCancel'), null, t('transfer.cancel'), t('transfer.keep'))) cancelling.mutate();
  }

  if (!transfer.can_cancel || !canMove) {
    return (
      <Button
        title={t('transfer.viewCash')}
        variant="secondary"
        onPress={() => openPath(pathTo.cash(), { replace: true })}
      />
    );
  }
  return (
    <Stack gap={space.sm}>
      {transfer.payment_url && (
        <Button title={t('transfer.pay')} icon="open-in-new" onPress={() => Linking.openURL(transfer.payment_url)} />
      )}
      <Button title={t('transfer.cancel')} variant="secondary" loading={cancelling.isPending} onPress={cancel} />
    </Stack>
  );
}
