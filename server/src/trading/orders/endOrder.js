import { formatAveragePrice, formatMoney, formatQty } from '#core/format';
import { dec } from '#core/money';
import { describeHold } from '#core/orders/progress';

const CANCEL_CAUSES = {
  user: 'You cancelled it.',
  replaced: 'You changed it, so a new order took its place.',
  day_end: 'Its trading day ended.',
  gtc_end: 'It reached the end of the time that an order stays open.',
  split: 'The holding was split, which changes its price.',
  symbol_change: 'The symbol changed.',
  delisting: 'The instrument was delisted.',
  option_expiry: 'The contract is about to expire.',
  paper_reset: 'The paper account was reset.',
  shortfall: 'A corrected trade left too few units to sell.',
  plan_paused: 'You paused its plan before it was sent.',
  source_deleted: 'You deleted its plan or basket before it was sent.',
  over_budget: 'At the opening price, its budget was too small to buy any.',
};
const ASKED_BY_OWNER = ['user', 'replaced', 'paper_reset', 'plan_paused', 'source_deleted'];
const EXPIRIES = ['day_end', 'gtc_end'];

export const expiryCause = ({ tif }) => (tif === 'gtc' ? 'gtc_end' : 'day_end');

export function describeTraded({ row, instrument }) {
  if (dec(row.filled_qty).eq(0)) return 'Nothing traded, and nothing was charged.';
  const [verb, outcome] = row.side === 'buy' ? ['Bought', 'Paid'] : ['Sold', 'Received'];
  const price = `${instrument.currency} ${formatAveragePrice(row.avg_price)}`;
  return `${verb} ${formatQty(row.filled_qty)} at ${price}. ${outcome} ${formatMoney(row.pay_total, row.pay_currency)}.`;
}

function notifyEnding(order) {
  const { status, source, cancel_cause: cause, end_reason: reason } = order.row;
  const body = `${reason} ${describeTraded(order)}`;
  if (status === 'filled') {
    // A plan reports its whole run in one notification, and the confirmation is a fill's e-mail.
    if (source !== 'autoinvest')
      order.notify('order_filled', 'Filled', cause ? body : describeTraded(order), { emailed: true });
    return;
  }
  // It may be one of many tries, and the holder is told once that the contracts are unsold.
  if (order.row.is_expiry_sale && dec(order.row.filled_qty).eq(0)) return;
  if (status === 'rejected') order.notify('order_rejected', 'Rejected', body);
  else if (EXPIRIES.includes(cause)) order.notify('order_expired', 'Expired', body);
  else if (!ASKED_BY_OWNER.includes(cause)) order.notify('order_cancelled', 'Cancelled', body);
}

/** Cancels the order that was waiting to take this one's place, if there is one. */
export function dropReplacement(order, reason) {
  const { replacement } = order;
  if (!replacement) return;
  endOrder(replacement, 'cancelled', reason);
  replacement.announce();
  order.change({ replaced_by_id: null });
}

function handOver(order) {
  const { replacement } = order;
  if (!replacement) return;
  replacement.change({ awaits_original: false, send_at: replacement.row.release_at });
  replacement.holdExactly(replacement.need);
  replacement.addEvent(
    'released',
    `The original order has ended, so this one takes its place. ${describeHold(replacement.row)}`,
  );
  replacement.announce();
}

/** Ends an open order for good and frees what it held. */
export function endOrder(order, status, reason) {
  order.change({
    status,
    end_reason: reason,
    reject_reason: status === 'rejected' ? reason : null,
    ended_at: order.book.now,
    send_at: null,
    unanswered_since: null,
    venue_ending: null,
    replaced_by_id: order.replacement?.id ?? null,
  });
  order.holdExactly(0);
  order.addEvent(status, reason);
  notifyEnding(order);
  handOver(order);
  order.ctx.hooks.onOrderEnded(order.book, order.row);
}

export const tooLateTo = verb => `It was too late to ${verb}: the order had already filled.`;

export function endAsFilled(order) {
  const asked = { user: 'cancel', replaced: 'change' }[order.row.cancel_cause];
  endOrder(order, 'filled', asked ? tooLateTo(asked) : 'Filled in full.');
}

export function cancelReason({ row, replacement }) {
  const wasDropped = row.cancel_cause === 'replaced' && !replacement;
  return wasDropped ? 'It was cancelled for a change that did not go ahead.' : CANCEL_CAUSES[row.cancel_cause];
}

/** An order that never left ends at once. One that was sent keeps its hold until the venue confirms. */
export function requestCancel(order, cause) {
  if (!order.isOpen) return;
  if (cause !== 'replaced') dropReplacement(order, 'The order that it was to replace was cancelled.');
  if (order.row.cancel_requested_at) return;
  order.change({ cancel_requested_at: order.book.now, cancel_cause: cause });
  if (!order.row.sent_at) return endOrder(order, 'cancelled', cancelReason(order));
  order.change({ send_at: order.book.now });
  order.addEvent(
    'cancel_requested',
    ASKED_BY_OWNER.includes(cause) ? 'You asked to cancel it.' : `Cancel requested. ${cancelReason(order)}`,
  );
}
