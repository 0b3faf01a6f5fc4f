import { formatSydneyTime } from '#core/calendar/dates';
import { formatQty } from '#core/format';
import { dec } from '#core/money';
import { checkNoSelfTrade, checkStillOnStep, checkTradable, checkVenueMinimum } from '#core/orders/checks';
import { venueLimit, workingLimit } from '#core/orders/prices';
import { priceOrder, spendingPower } from '#core/orders/pricing';
import { sizeDown, takesFractions, venueQty } from '#core/orders/sizes';
import { unitsAtOpen } from '#core/plans/wholeUnits';
import { Refusal } from '#core/refusal';
import { endOrder, expiryCause, requestCancel } from './endOrder.js';
import { ownLiveOrders } from './placeOrder.js';

const RETRY_PRICING_MS = 2000;

// A deferred order waits for regular hours, even in a fund that trades all day.
const sessionAt = (order, instant) =>
  order.ctx.controls
    .calendar()
    .sessionFor(order.row.is_deferred ? { market: order.instrument.market } : order.instrument, instant);

function reschedule(order, releaseAt, session) {
  const { tif, awaits_original: isWaiting } = order.row;
  order.change({
    release_at: releaseAt,
    send_at: isWaiting ? null : releaseAt,
    ...(tif === 'day' && { expires_at: session.closesAt }),
  });
}

function queueFor(order, session) {
  reschedule(order, session.opensAt, session);
  order.addEvent('queued', `The market is closed. Queued until ${formatSydneyTime(session.opensAt)}.`);
}

/** Moves an unsent order whose trading day has since been declared closed. Says whether it did. */
export function requeueIfClosed(order) {
  if (!order.isOpen || order.row.sent_at) return false;
  const session = sessionAt(order, order.row.release_at);
  if (!session.isOpen) queueFor(order, session);
  return !session.isOpen;
}

/** Brings forward an unsent order that a closure, since removed, had put off. Says whether it did. */
export function requeueIfReopened(order) {
  if (!order.isOpen || order.row.sent_at) return false;
  const session = sessionAt(order, order.book.now);
  const releaseAt = session.isOpen ? order.book.now : session.opensAt;
  if (releaseAt >= order.row.release_at) return false;
  reschedule(order, releaseAt, session);
  order.addEvent('queued', `The market opens sooner than we said. Brought forward to ${formatSydneyTime(releaseAt)}.`);
  return true;
}

export function expireIfDue(order) {
  requeueIfClosed(order);
  if (order.row.expires_at <= order.book.now) requestCancel(order, expiryCause(order.row));
}

export function instructionFor(kind, row, trade) {
  return {
    kind,
    order_id: row.id,
    account_id: row.account_id,
    instrument: trade.instrument,
    side: row.side,
    qty: row.venue_amount ? null : venueQty(trade.instrument, row.qty).toFixed(),
    amount: row.venue_amount ? dec(row.venue_amount).toFixed() : null,
    limit_price: venueLimit(trade, workingLimit(row)).toFixed(),
    tif: row.tif,
    expires_at: row.expires_at,
  };
}

function sizeAtOpen({ row, trade }, facts) {
  if (row.notional && takesFractions(trade.instrument))
    return { qty: null, notional: spendingPower(trade, row.max_total, facts.fxRate) };
  return {
    notional: null,
    qty: unitsAtOpen(trade, { target: row.target_total ?? row.max_total, most: row.max_total }, facts),
  };
}

function priceDeferred(order) {
  const { row, book, ctx, trade } = order;
  const facts = { quote: ctx.prices.latest(row.symbol), fxRate: ctx.prices.fxRate(), cash: row.max_total };
  const size = sizeAtOpen(order, facts);
  if (size.qty === 0) return requestCancel(order, 'over_budget');
  if (size.qty && !dec(size.qty).eq(row.qty)) {
    order.addEvent('released', `At the opening price, its budget buys ${formatQty(size.qty)}.`);
  }
  const { qty, protection_price, venue_amount, estimate } = priceOrder({ ...row, ...size }, trade, facts);
  order.change({
    ...size,
    qty,
    protection_price,
    venue_amount,
    estimate: { ...estimate, max_total: row.max_total },
    is_deferred: false,
  });
  checkNoSelfTrade(order.row, ownLiveOrders(book, row.symbol));
}

function sizeByQuantity(order) {
  const { row, trade } = order;
  const qty = sizeDown(trade.instrument, dec(row.venue_amount).div(venueLimit(trade, workingLimit(row))));
  checkVenueMinimum(trade, { ...row, qty, venue_amount: null });
  order.change({ qty, venue_amount: null });
}

/** Takes an order out of the queue if it may still go. Says whether it is to be sent now. */
function release(order, { takesAmounts, knowsAccount }) {
  const { ctx, book, instrument } = order;
  expireIfDue(order);
  if (!order.isOpen || order.row.release_at > book.now) return false;
  const session = sessionAt(order, book.now);
  if (!session.isOpen) {
    queueFor(order, session);
    return false;
  }
  if (order.row.is_deferred && !ctx.prices.isLive(instrument.symbol)) {
    order.change({ send_at: new Date(book.now.getTime() + RETRY_PRICING_MS) });
    return false;
  }

  try {
    checkTradable({ account: book.account, instrument, halt: ctx.controls.haltOf(instrument) });
    if (!knowsAccount)
      throw new Refusal('venue_account_pending', `This account is not open with ${order.venueName} yet`);
    if (order.row.is_deferred) priceDeferred(order);
    if (!order.isOpen) return false;
    checkStillOnStep(order.trade, order.row);
    if (order.row.venue_amount && !takesAmounts) sizeByQuantity(order);
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    endOrder(order, 'rejected', `Not sent. ${error.message.replace(/\.?$/, '.')}`);
    return false;
  }
  order.change({ sent_at: book.now, sent_symbol: instrument.symbol });
  order.addEvent('sent', `Sent to ${order.venueName}.`);
  return true;
}

/** The message that the venue is owed about this order, if any. It must be stored in the same transaction. */
export function takeInstruction(order, venueTerms) {
  const { send_at: dueAt, sent_at: sentAt } = order.row;
  if (!dueAt || dueAt > order.book.now) return null;
  if (!sentAt && !release(order, venueTerms)) return null;
  order.change({ send_at: null, unanswered_since: order.book.now });
  return instructionFor(sentAt ? 'cancel' : 'new', order.row, order.trade);
}
