import { formatAveragePrice, formatMoney, formatQty } from '../format.js';
import { dec } from '../money.js';
import { ENDED, entry, hold, notice, toReplacement } from './effects.js';

const CANCEL_CAUSES = {
  user: 'You cancelled it.',
  staff: 'Our staff cancelled it. Query the order if you did not expect this.',
  replaced: 'You changed it, so a new order took its place.',
  day_end: 'Its trading day ended.',
  gtc_end: 'It reached the end of the time that an order stays open.',
  split: 'The holding was split, which changes its price.',
  symbol_change: 'The symbol changed.',
  delisting: 'The instrument was delisted.',
  takeover: 'The company was taken over.',
  demerger: 'Part of the company was demerged, which changes its price.',
  worthless: 'The shares were declared worthless.',
  action_reversed: 'Units that you were given in error are being taken back.',
  option_expiry: 'The contract is about to expire.',
  paper_reset: 'The paper account was reset.',
  shortfall: 'A corrected trade left too few units to sell.',
  plan_paused: 'You paused its plan before it was sent.',
  source_deleted: 'You deleted its plan or basket before it was sent.',
  rebalance_stopped: 'Its rebalance was stopped.',
  change_failed: 'The change that it was part of did not go ahead.',
  stop_gap: 'The price ran past its protection price, so its stop sends the rest again.',
  over_budget: 'At the opening price, its budget was too small to buy any.',
};
export const ASKED_BY_OWNER = ['user', 'replaced', 'paper_reset', 'plan_paused', 'source_deleted', 'rebalance_stopped'];
const EXPIRIES = ['day_end', 'gtc_end'];

export const expiryCause = ({ tif }) => (tif === 'gtc' ? 'gtc_end' : 'day_end');

export function describeTraded(order, instrument) {
  if (dec(order.filled_qty).eq(0)) return 'Nothing traded, and nothing was charged.';
  const [verb, outcome] = order.side === 'buy' ? ['Bought', 'Paid'] : ['Sold', 'Received'];
  const price = `${instrument.currency} ${formatAveragePrice(order.avg_price)}`;
  return `${verb} ${formatQty(order.filled_qty)} at ${price}. ${outcome} ${formatMoney(order.pay_total, order.pay_currency)}.`;
}

export const tooLateTo = verb => `It was too late to ${verb}: the order had already filled.`;

export const cancelReason = (cause, { replacementId }) =>
  cause === 'replaced' && !replacementId
    ? 'It was cancelled for a change that did not go ahead.'
    : CANCEL_CAUSES[cause];

function noticeOfEnding(order, instrument) {
  const { status, source, cancel_cause: cause } = order;
  const traded = describeTraded(order, instrument);
  const body = `${order.end_reason} ${traded}`;
  // A plan reports its whole run in one notification, and the confirmation is a fill's e-mail.
  if (status === 'filled')
    return source !== 'autoinvest' && notice('order_filled', 'Filled', cause ? body : traded, { emailed: true });
  // It may be one of many tries, and the holder is told once that the contracts are unsold.
  if (order.is_expiry_sale && dec(order.filled_qty).eq(0)) return null;
  // Its stop tries again, and tells the holder if it gives up.
  if (cause === 'stop_gap') return null;
  if (status === 'rejected') return notice('order_rejected', 'Rejected', body);
  if (EXPIRIES.includes(cause)) return notice('order_expired', 'Expired', body);
  return !ASKED_BY_OWNER.includes(cause) && notice('order_cancelled', 'Cancelled', body);
}

/** Ends an open order for good, frees what it held, and lets its replacement go. */
export function end(order, { at, instrument, replacementId = null }, status, reason, alsoChanged) {
  const outcome = { ...alsoChanged, status, end_reason: reason, reject_reason: status === 'rejected' ? reason : null };
  const effects = [
    hold(0),
    entry(status, reason),
    noticeOfEnding({ ...order, ...outcome }, instrument),
    replacementId && toReplacement(replacementId, 'original_ended'),
    ENDED,
  ];
  const nothingOwed = { send_at: null, unanswered_since: null, venue_ending: null };
  return { ended_at: at, ...outcome, ...nothingOwed, replaced_by_id: replacementId, effects };
}

export function endAsFilled(order, event, alsoChanged) {
  const asked = { user: 'cancel', replaced: 'change' }[order.cancel_cause];
  return end(order, event, 'filled', asked ? tooLateTo(asked) : 'Filled in full.', alsoChanged);
}
