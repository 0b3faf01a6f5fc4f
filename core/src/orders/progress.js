import { formatSydneyTime } from '../calendar/dates.js';
import { formatMoney, formatPrice, formatQty } from '../format.js';
import { workingLimit } from './prices.js';
import { isOpen } from './states.js';

export const VENUE_NAMES = {
  us_broker: 'the broker',
  asx_broker: 'the broker',
  crypto_provider: 'the crypto provider',
  paper: 'the paper market',
};

/** Such as "Buy 10 AAPL" or "Buy USD 100.00 of BTC-USD". */
export function describeOrder(order, instrument) {
  const size =
    order.notional && order.side === 'buy'
      ? `${formatMoney(order.notional, instrument.currency)} of`
      : formatQty(order.qty);
  return `${order.side === 'buy' ? 'Buy' : 'Sell'} ${size} ${instrumentLabel(instrument)}`;
}

export const instrumentLabel = instrument => (instrument.class === 'option' ? instrument.name : instrument.symbol);

/** For an order's timeline, which is read long after the hold has gone. */
export const describeHold = order =>
  order.side === 'buy'
    ? `${formatMoney(order.max_total, order.pay_currency)} was set aside, the most it could cost.`
    : `${formatQty(order.qty)} set aside to sell.`;

/** One sentence that says what is happening to an order now. */
export function describeProgress(order, now) {
  const venue = VENUE_NAMES[order.venue];
  if (order.status === 'draft') return 'Not placed. Nothing is held until you approve it.';
  if (!isOpen(order)) return order.end_reason;
  if (order.venue_ending) return `Ended at ${venue}. Waiting for the last of its fills to be reported.`;
  if (order.cancel_requested_at) return `Cancel requested. It can still fill until ${venue} confirms.`;
  if (order.awaits_original) return 'Waiting for the original order to be cancelled. The two are never live together.';
  if (new Date(order.release_at) > now)
    return `The market is closed. Queued until ${formatSydneyTime(order.release_at)}.`;
  if (!order.sent_at) return `Waiting for the connection to ${venue}. It is sent as soon as that is up.`;
  if (order.status === 'submitted') return `Sent. Waiting for ${venue} to answer.`;
  const wanted = `${order.side === 'buy' ? 'a seller at or below' : 'a buyer at or above'} ${formatPrice(workingLimit(order))}`;
  return order.type === 'market'
    ? `Waiting for ${wanted}. That is its protection price, which a market order never passes.`
    : `Waiting for ${wanted}.`;
}
