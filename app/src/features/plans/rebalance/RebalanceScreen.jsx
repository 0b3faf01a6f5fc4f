import { formatDate, sydneyDate } from '@brolga/core/calendar/dates';
import { formatQty } from '@brolga/core/format';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../../hooks';
import { useFollowAccount } from '../../../navigation';
import { Badge, Banner, Button, QueryView, Screen, Stack, Text, useConfirmDestructive } from '../../../shared';
import { space } from '../../../theme';
import { can, useAccountOf, useMask } from '../../accounts';
import { describeOrder, SourceLink } from '../RunScreen';
import { noteText, rebalanceStatus } from './labels';
import { useRebalance, useStopRebalance } from '../queries';
import { RebalanceSums, Trades } from './Trades';

export function RebalanceScreen({ route }) {
  const { t } = useTranslation('plans');
  const query = useRebalance(route.params.id);
  useFollowAccount(query.data?.account_id);
  return (
    <Screen title={t('rebalance.title')} onRefresh={query.refetch}>
      <QueryView query={query}>{rebalance => <Rebalance rebalance={rebalance} />}</QueryView>
    </Screen>
  );
}

function StopButton({ rebalance }) {
  const { t } = useTranslation('plans', { keyPrefix: 'rebalance.stop' });
  const confirm = useConfirmDestructive();
  const stop = useStopRebalance(rebalance);
  return (
    <Button
      variant="outline"
      size="medium"
      title={t('action')}
      disabled={useIsOffline()}
      loading={stop.isPending}
      onPress={async () => (await confirm(t('ask'), t('message'), t('action'), t('keep'))) && stop.mutate()}
    />
  );
}

function Rebalance({ rebalance }) {
  const { t } = useTranslation('plans');
  const mask = useMask();
  const account = useAccountOf(rebalance);
  const { reason, legs } = rebalance;
  function describe(trade) {
    if (!trade.order) return noteText(t, trade.note);
    const isUnsold = rebalance.sales.includes(trade) && Number(trade.qty) === 0;
    const progress = describeOrder(t, rebalance, trade, mask);
    return isUnsold ? t('rebalance.toSell', { qty: mask(formatQty(trade.order.qty)), progress }) : progress;
  }
  return (
    <>
      <Stack align="center" gap={space.xs}>
        <Text variant="heading" heading align="center">
          {rebalance.name ?? t('title')}
        </Text>
        <Text tone="muted" align="center">
          {[account.name, formatDate(sydneyDate(rebalance.at))].filter(Boolean).join(' · ')}
        </Text>
        <Badge {...rebalanceStatus(t, rebalance)} />
      </Stack>
      {reason && (
        <Banner tone="neutral" title={t(`rebalance.reasons.${reason}`)} message={t('rebalance.stoppedMessage')} />
      )}
      <Trades rebalance={rebalance} mask={mask} describe={describe} />
      {rebalance.state === 'selling' && (
        <Banner
          tone="neutral"
          icon="clock-outline"
          message={t('rebalance.awaitsSales', { symbols: legs.map(leg => leg.symbol).join(', ') })}
        />
      )}
      <RebalanceSums rebalance={rebalance} mask={mask} />
      {!rebalance.finished_at && can(account, 'trade') && <StopButton rebalance={rebalance} />}
      <SourceLink run={rebalance} />
    </>
  );
}
