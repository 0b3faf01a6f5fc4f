import { formatSydneyTime } from '../calendar/dates.js';
import { formatPrice } from '../format.js';
import { dec, max, PRICE_PLACES, roundTo, sum, sumOf } from '../money.js';
import { ENDED, entry, exception, hold, notice, toReplacement } from './effects.js';
import { ASKED_BY_OWNER, cancelReason, describeTraded, end, endAsFilled, expiryCause } from './endings.js';
import { totalsOf, venueQtyOf } from './fills.js';
import { describeHold, VENUE_NAMES } from './progress.js';
import { isStopSale } from './states.js';

// The cells of the table in lifecycle.js. Each gives the fields that change and their `effects`, or nothing.

const RETRY_PRICING_MS = 2000;
const PLACED_BY = {
  manual: 'Approved.',
  autoinvest: 'Placed by your Auto-Invest plan.',
  diy: 'Approved with its basket.',
};

const sentence = text => text.replace(/\.?$/, '.');
const byVenue = (text, { venue }, reason) => sentence(`${text} by ${VENUE_NAMES[venue]}${reason ? `: ${reason}` : ''}`);

/** The cash or units that the rest of an open order could still use. */
const needOf = ({ side, max_total, pay_total, qty, filled_qty }) =>
  side === 'buy' ? dec(max_total).minus(pay_total) : max(dec(qty).minus(filled_qty), 0);

export function place(order, { at, original, placedBy = PLACED_BY[order.source] }) {
  const { release_at: dueAt } = order;
  const held = original ? 'It takes over the hold of the original order, once that is cancelled.' : describeHold(order);
  const effects = [
    hold(original ? max(needOf(order).minus(original.held), 0) : needOf(order)),
    entry('approved', `${placedBy} ${held}`),
    dueAt > at && entry('queued', `Queued until ${formatSydneyTime(dueAt)}, when the market opens.`),
  ];
  const turn = original ? { awaits_original: true } : { send_at: dueAt };
  return { status: 'submitted', submitted_at: at, ...turn, effects };
}

export function takeHold(order) {
  const message = `The original order has ended, so this one takes its place. ${describeHold(order)}`;
  const effects = [hold(needOf(order)), entry('released', message)];
  return { awaits_original: false, effects };
}

export const takeOver = order => ({ ...takeHold(order), send_at: order.release_at });
export const giveUp = (order, event) => end(order, event, 'cancelled', event.reason);

const dropReplacement = ({ replacementId }, reason) =>
  replacementId && { replaced_by_id: null, effects: [toReplacement(replacementId, 'change_failed', { reason })] };

const reschedule = (order, { opensAt, closesAt }, why) => ({
  release_at: opensAt,
  send_at: order.awaits_original ? null : opensAt,
  ...(order.tif === 'day' && { expires_at: closesAt }),
  effects: [entry('queued', `${why} ${formatSydneyTime(opensAt)}.`)],
});

export const postpone = (order, { session }) => reschedule(order, session, 'The market is closed. Queued until');
export const bringForward = (order, { session }) =>
  reschedule(order, session, 'The market opens sooner than we said. Brought forward to');
export const retrySoon = (order, { at }) => ({ send_at: new Date(at.getTime() + RETRY_PRICING_MS) });
export const refuse = (order, event) => end(order, event, 'rejected', `Not sent. ${sentence(event.reason)}`);

export function send({ venue }, { at, instrument }) {
  const effects = [entry('sent', `Sent to ${VENUE_NAMES[venue]}.`)];
  return { sent_at: at, sent_symbol: instrument.symbol, send_at: null, unanswered_since: at, effects };
}

export const markSent = (order, { at }) => ({
  // The earliest that it can have left, since it cannot have traded before it was sent.
  sent_at: new Date(Math.min(order.release_at, at)),
  send_at: null,
  is_deferred: false,
  unanswered_since: order.ended_at ? null : at,
  effects: [entry('sent', `We found that it had already been sent to ${VENUE_NAMES[order.venue]}.`)],
});

const cancelRequest = ({ at, cause }) => ({ cancel_requested_at: at, cancel_cause: cause });

export const cancelAtOnce = (order, event) =>
  end(order, event, 'cancelled', cancelReason(event.cause, event), cancelRequest(event));

export function queueCancel(order, event) {
  const { at, cause, replacementId = null } = event;
  // Whoever else wants it cancelled does not want it sent again.
  if (order.cancel_cause === 'stop_gap') return { cancel_cause: cause };
  if (order.cancel_requested_at) return dropReplacement(event, 'The order that it was to replace was cancelled.');
  const isOwn = ASKED_BY_OWNER.includes(cause);
  const message = isOwn ? 'You asked to cancel it.' : `Cancel requested. ${cancelReason(cause, event)}`;
  const effects = [entry('cancel_requested', message)];
  return { ...cancelRequest(event), send_at: at, replaced_by_id: replacementId, effects };
}

export const recall = (order, event) => queueCancel(order, { ...event, cause: 'change_failed' });
export const sendCancel = (order, { at }) => ({ send_at: null, unanswered_since: at });
export const awaitAnswer = (order, { at }) => ({ unanswered_since: at });

export function keepAsking(order, event) {
  if (!order.cancel_requested_at || order.is_cancel_refused) return null;
  const message = `${byVenue('The cancel was refused', order, event.reason)} We will keep asking.`;
  const { effects = [], ...dropped } = dropReplacement(event, 'The original order could not be cancelled.') ?? {};
  return { ...dropped, is_cancel_refused: true, effects: [entry('cancel_refused', message), ...effects] };
}

export function accept(order, { isPastProtection }) {
  if (order.status !== 'submitted') return null;
  const effects = [entry('accepted', byVenue('Accepted', order))];
  if (isPastProtection && !isStopSale(order)) {
    const message = `The market has moved past this order's protection price of ${formatPrice(order.protection_price)}. It waits there until the price returns, its day ends or you cancel it.`;
    effects.push(entry('resting', message), notice('order_resting', 'Waiting', message));
  }
  return { status: 'working', effects };
}

export function noteEnding(order, { status, report: { cum_qty, reason, is_expiry, is_from_statement } }) {
  const noted = order.venue_ending;
  return {
    ...(status === 'cancelled' && is_expiry && !order.cancel_cause && { cancel_cause: expiryCause(order) }),
    ...((is_from_statement || !noted || (cum_qty && !noted.cum_qty)) && { venue_ending: { status, cum_qty, reason } }),
  };
}

export const noteTrade = (order, event) => ({
  ...dropReplacement(event, 'The original order traded before it could be changed.'),
  ...(event.report.is_final && { venue_ending: { status: 'filled', cum_qty: event.report.cum_qty } }),
});

export const noteAmendment = (order, event) =>
  dropReplacement(event, 'A trade of the original order was corrected before it could be changed.');

/** `fills` are those that stand. */
export function addUp(order, { fills }) {
  const qty = sumOf(fills, 'qty');
  const value = sum(fills.map(fill => dec(fill.qty).times(fill.price)));
  const totals = { filled_qty: qty.toFixed(), ...totalsOf(fills) };
  const effects = [!order.ended_at && hold(needOf({ ...order, ...totals }))];
  return { avg_price: qty.gt(0) ? roundTo(value.div(qty), PRICE_PLACES) : null, ...totals, effects };
}

export function explain(order, { kind, headline, message, report, instrument }) {
  const body = `${message} Now: ${describeTraded(order, instrument)}`;
  const told = notice('order_corrected', headline, body);
  return { effects: [entry(kind, message), order.ended_at && ENDED, exception(kind, message, report), told] };
}

export function restate(order, event) {
  const { filled_qty: filled, qty, venue_amount: amount, venue } = order;
  const traded = sum(event.fills.map(venueQtyOf));
  const isLastOfAmount = Boolean(amount && event.report.is_final) && traded.gte(event.report.cum_qty ?? 0);
  const isComplete = dec(filled).gt(0) && (isLastOfAmount || max(traded, filled).gte(qty));
  const [status, reason] = isComplete
    ? ['filled', `Filled, as ${VENUE_NAMES[venue]} reported later.`]
    : ['cancelled', byVenue('Its trades were changed later', order)];
  const outcome = status !== order.status && { status, end_reason: reason, reject_reason: null };
  return { ...outcome, ...(isComplete && { qty: filled }), ...explain(order, event) };
}

function endAsReported(order, event) {
  const { filled_qty: filled, venue_amount: amount, cancel_cause: cause } = order;
  const { status, reason } = order.venue_ending;
  const hasTraded = dec(filled).gt(0);
  if (status === 'rejected' && !hasTraded) return end(order, event, 'rejected', byVenue('Rejected', order, reason));
  if (status === 'filled' && amount && hasTraded) return endAsFilled(order, event, { qty: filled });
  return end(order, event, 'cancelled', cause ? cancelReason(cause, event) : byVenue('Cancelled', order, reason));
}

/** Brings the status into line with the `fills`, busted ones too, and with what the venue has said of the order's end. */
export function settle(order, event) {
  const { filled_qty: filled, qty, venue_amount: amount, venue_ending: ending } = order;
  const { at, fills, reportedQty } = event;
  if (!amount && dec(filled).gte(qty)) return endAsFilled(order, event);

  // The hold stays until every fill that the venue counted has arrived.
  const heardOf = sum(fills.map(fill => max(venueQtyOf(fill), fill.first_qty)));
  const counted = ending?.cum_qty ?? (ending?.status === 'filled' && !amount ? qty : 0);
  const mayHaveTradedMore = !ending?.cum_qty && order.parked_reports?.some(({ kind }) => kind === 'fill');
  if (ending && heardOf.gte(counted) && !mayHaveTradedMore) return endAsReported(order, event);

  // Some venues fill without accepting first, and a bust of the only fill leaves the order working.
  const byFills = dec(filled).gt(0) ? 'partially_filled' : 'working';
  const status = fills.length > 0 ? byFills : order.status;
  const isOwed = Boolean(ending || order.cancel_requested_at) || heardOf.lt(reportedQty ?? 0) || status === 'submitted';
  return {
    ...(status !== order.status && { status }),
    ...(isOwed !== Boolean(order.unanswered_since) && { unanswered_since: isOwed ? at : null }),
  };
}
