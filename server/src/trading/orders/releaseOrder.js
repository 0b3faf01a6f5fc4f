import { formatQty } from '#core/format';
import { dec } from '#core/money';
import { checkNoSelfTrade, checkStillOnStep, checkTradable, checkVenueMinimum } from '#core/orders/checks';
import { expiryCause } from '#core/orders/endings';
import { venueLimit, workingLimit } from '#core/orders/prices';
import { priceOrder, spendingPower } from '#core/orders/pricing';
import { sizeDown, takesFractions, venueQty } from '#core/orders/sizes';
import { unitsAtOpen } from '#core/plans/wholeUnits';
import { Refusal, refusalOf } from '#core/refusal';
import { accountOf } from '#money/books';
import { orderCommand } from './bookedOrder.js';
import { ownLiveOrders, placementRows } from './placeOrder.js';

// A deferred order waits for regular hours, even in a fund that trades all day.
const sessionAt = (ctx, { row, instrument }, instant) =>
  ctx.controls.calendar().sessionFor(row.is_deferred ? { market: instrument.market } : instrument, instant);

/** Queues an unsent order for the next session, if its market is closed at `instant`. Says whether it did. */
export function requeueIfClosed(ctx, order, instant = order.row.release_at) {
  const session = sessionAt(ctx, order, instant);
  return !session.isOpen && order.apply('market_closed', { session });
}

/** Brings forward an unsent order that a closure, since removed, had put off. Says whether it did. */
export function requeueIfReopened(ctx, order) {
  const session = sessionAt(ctx, order, order.book.now);
  const opensAt = session.isOpen ? order.book.now : session.opensAt;
  return opensAt < order.row.release_at && order.apply('market_reopened', { session: { ...session, opensAt } });
}

export function expireIfDue(ctx, order) {
  requeueIfClosed(ctx, order);
  if (order.row.expires_at <= order.book.now) order.apply('cancel_asked', { cause: expiryCause(order.row) });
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
  if (row.side === 'sell') return { qty: row.qty };
  if (row.notional && takesFractions(trade.instrument))
    return { qty: null, notional: spendingPower(trade, row.max_total, facts.fxRate) };
  return {
    notional: null,
    qty: unitsAtOpen(trade, { target: row.target_total ?? row.max_total, most: row.max_total }, facts),
  };
}

function priceDeferred(ctx, order) {
  const { row, book, trade } = order;
  const facts = { quote: ctx.prices.latest(row.symbol), fxRate: ctx.prices.fxRate(), cash: row.max_total };
  const size = sizeAtOpen(order, facts);
  if (size.qty === 0) return order.apply('cancel_asked', { cause: 'over_budget' });
  if (size.qty && !dec(size.qty).eq(row.qty)) {
    order.addEvent('released', `At the opening price, its budget buys ${formatQty(size.qty)}.`);
  }
  const { needed, estimate, ...priced } = priceOrder({ ...row, ...size }, trade, facts);
  order.amend({ ...size, ...priced, estimate: { ...estimate, max_total: row.max_total }, is_deferred: false });
  checkNoSelfTrade(order.row, ownLiveOrders(book, row));
}

function sizeByQuantity(order) {
  const { row, trade } = order;
  const qty = sizeDown(trade.instrument, dec(row.venue_amount).div(venueLimit(trade, workingLimit(row))));
  checkVenueMinimum(trade, { ...row, qty, venue_amount: null });
  order.amend({ qty, venue_amount: null });
}

/** Takes an order out of the queue if it may still go. Says whether it did. */
function release(ctx, order, { takesAmounts, knowsAccount }) {
  const { book, instrument } = order;
  expireIfDue(ctx, order);
  if (!order.isOpen || order.row.release_at > book.now || requeueIfClosed(ctx, order, book.now)) return false;
  if (order.row.is_deferred && !ctx.prices.isLive(instrument.symbol)) {
    order.apply('price_missing');
    return false;
  }

  const refusal = refusalOf(() => {
    checkTradable({ account: book.account, instrument, halt: ctx.controls.haltOf(instrument) });
    if (!knowsAccount)
      throw new Refusal('venue_account_pending', `This account is not open with ${order.venueName} yet`);
    if (order.row.is_deferred) priceDeferred(ctx, order);
    if (!order.isOpen) return;
    checkStillOnStep(order.trade, order.row);
    if (order.row.venue_amount && !takesAmounts) sizeByQuantity(order);
  });
  if (refusal) order.apply('check_failed', { reason: refusal.message });
  return order.isOpen && order.apply('sent');
}

/** Gives the message that the venue is owed about an order, if any. It must be stored in the same transaction. */
export function sendCommand(ctx, head, venueTerms) {
  function takeInstruction(order) {
    const { send_at: dueAt, sent_at: sentAt } = order.row;
    if (!dueAt || dueAt > order.book.now) return null;
    const isToGo = sentAt ? order.apply('cancel_sent') : release(ctx, order, venueTerms);
    return isToGo && instructionFor(sentAt ? 'cancel' : 'new', order.row, order.trade);
  }
  const load = head.is_deferred ? placementRows(accountOf(head), head) : [];
  return orderCommand(ctx, head, takeInstruction, { load });
}
