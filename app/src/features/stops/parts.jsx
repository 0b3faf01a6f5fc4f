import { formatPrice, formatQty } from '@brolga/core/format';
import { max } from '@brolga/core/money';
import { atHigh } from '@brolga/core/stops/trigger';
import { formatStopPrice } from '@brolga/core/stops/words';
import { useTranslation } from 'react-i18next';
import { useIsOffline, useQuote } from '../../hooks';
import { openPath, pathTo } from '../../navigation';
import { Badge, Button, formatDay, ListRow, showFailure, showToast, useConfirmDestructive } from '../../shared';
import { can, useAccountOf, useMask } from '../accounts';
import { useCancelStop } from './queries';

export const STOP_ICON = 'shield-outline';
const TONES = { armed: 'gold', triggered: 'gain' };

export const openStop = stop => openPath(pathTo.stop(stop.id));

/** A trail rises with the live price, ahead of the next time that it is read. */
export function useLiveStop(stop) {
  const isTrailing = stop.state === 'armed' && stop.trail_pct;
  const high = useQuote(stop.symbol, quote => isTrailing && max(stop.high_price, quote.last).toFixed());
  return atHigh(stop, high);
}

/** Such as "Trails 5% · Target 190.00". */
export const summaryOf = (t, { trail_pct: pct, limit_price: limit, target_price: target }) =>
  [
    pct ? t('summary.trailing', { pct }) : t('summary.fixed'),
    limit && t('summary.limit', { price: formatPrice(limit) }),
    target && t('summary.target', { price: formatPrice(target) }),
  ]
    .filter(Boolean)
    .join(' · ');

export function StopBadge({ stop }) {
  const { t } = useTranslation('stops');
  if (stop.events.at(-1).kind === 'failed') return <Badge title={t('events.failed')} tone="loss" />;
  return <Badge title={t(`states.${stop.state}`)} tone={TONES[stop.state]} />;
}

export function StopRow({ stop: read, ...row }) {
  const { t } = useTranslation('stops');
  const mask = useMask();
  const stop = useLiveStop(read);
  return (
    <ListRow
      chevron
      title={t('named', { qty: mask(formatQty(stop.qty)), symbol: stop.symbol })}
      subtitle={summaryOf(t, stop)}
      value={formatStopPrice(stop.stop_price, stop)}
      valueHint={t(`dates.${stop.state}`, { day: formatDay(stop.ended_at ?? stop.expires_at) })}
      onPress={() => openStop(stop)}
      {...row}
    />
  );
}

export function CancelStopButton({ stop, size = 'small', grow }) {
  const { t } = useTranslation('stops', { keyPrefix: 'cancel' });
  const confirm = useConfirmDestructive();
  const isOffline = useIsOffline();
  const cancel = useCancelStop(stop);
  const account = useAccountOf(stop);
  if (Number(stop.held_qty) === 0 || !can(account, 'trade')) return null;
  const named = { symbol: stop.symbol };

  async function askAndCancel() {
    if (!(await confirm(t('title'), t('message', named), t('action'), t('keep')))) return;
    const tell = ({ events }) => showToast(t(events.at(-1).kind === 'cancelled' ? 'done' : 'tooLate'));
    await cancel.mutateAsync().then(tell, showFailure);
  }

  return (
    <Button
      {...(size === 'small' ? { title: t('short'), label: t('named', named) } : { title: t('action') })}
      {...{ size, grow }}
      variant="danger"
      loading={cancel.isPending}
      disabled={isOffline}
      onPress={askAndCancel}
    />
  );
}
