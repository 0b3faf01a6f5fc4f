import { DAY_MS } from '#core/calendar/dates';
import { ratesAt } from '#core/fees/rates';
import { formatPrice, formatQty } from '#core/format';
import { dec, max, min, sum, sumOf } from '#core/money';
import { ASKED_BY_OWNER, describeTraded } from '#core/orders/endings';
import { quotedPrice, workingLimit } from '#core/orders/prices';
import { isOpen } from '#core/orders/states';
import { Refusal } from '#core/refusal';
import { canSellOn, fallenTo, levelReached, MOST_RESENDS, saleAt, stopSession } from '#core/stops/trigger';
import { describeSalePrice, formatStopPrice } from '#core/stops/words';
import { accountOf } from '#money/books';
import { actOnEach, BookedStop } from './bookedStop.js';
import { headsReached, headsToTend } from './sql.js';

const BATCH = 250;

export const conditionsOf = (ctx, instrument, now) => ({
  instrument,
  session: stopSession(ctx.controls.calendar(), instrument, now),
  halt: ctx.controls.haltOf(instrument),
  isFeedSilent: !ctx.prices.isLive(instrument.symbol),
});

/** After a restore, a stop that looks armed may have sold since the backup. */
export function maySellOn(ctx, quote, now) {
  const instrument = quote && ctx.instruments.get(quote.symbol);
  if (!instrument || ctx.restoreHold.isHeld() || (instrument.currency === 'USD' && !ctx.prices.fxRate())) return false;
  return canSellOn(quote, conditionsOf(ctx, instrument, now));
}

const maySellNow = (ctx, symbol, now) => maySellOn(ctx, ctx.prices.latest(symbol), now);
const saleRows = (ctx, head) => ctx.orders.rowsFor(accountOf(head), [head.symbol], 'sell');

/** The buy fills as the price falls to it, so waiting costs little, while ending would leave the units with no stop. */
function waitForOwnBuy(stop, message) {
  const { row, book } = stop;
  if (row.blocked_at && book.now - row.blocked_at < DAY_MS) return;
  stop.write({ blocked_at: book.now });
  stop.record('waiting', message);
  stop.notify('stop_waiting', 'Stop is waiting', message);
}

/** Passes the stop's units to a sale, priced from the latest bid. `why` opens its line on the timeline. */
function placeSale(ctx, stop, sale, why) {
  const { book, row } = stop;
  const market = { quotes: new Map([[row.symbol, ctx.prices.latest(row.symbol)]]), fxRate: ctx.prices.fxRate() };
  const origin = { source_id: stop.id, approved_by: row.approved_by, placed_by: 'Placed by your stop.' };
  stop.write({ held: '0' });
  try {
    const order = ctx.orders.place(book, { ...sale, ...origin }, market);
    stop.write({ state: 'triggered', order_id: order.id, is_selling: true, ended_at: row.ended_at ?? book.now });
    return `${why} A sale of ${formatQty(order.qty)} ${row.symbol} was placed ${describeSalePrice(order.limit_price)}.`;
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    if (error.code === 'self_trade') {
      stop.write({ held: row.held });
      waitForOwnBuy(stop, `${why} It cannot sell until an open buy has filled or ended. ${error.message}`);
    } else {
      stop.fail(`${why} Its sale was refused, and these units have no stop. ${error.message}`);
    }
    return null;
  }
}

function fire(ctx, stop, quote, seenAt) {
  const { row, book, instrument } = stop;
  const isDue = stop.isArmed && row.armed_at <= seenAt && row.expires_at > book.now;
  const level = isDue && maySellNow(ctx, row.symbol, book.now) && levelReached(row, quote);
  if (!level) return false;
  const why =
    level === 'stop'
      ? `The price fell to ${formatPrice(quote.last)}, with the stop at ${formatStopPrice(row.stop_price, instrument)}.`
      : `The bid rose to ${formatPrice(quote.bid)}, with the target at ${formatPrice(row.target_price)}.`;
  const placed = placeSale(ctx, stop, saleAt(level, row, instrument), why);
  if (placed) {
    stop.record('triggered', placed);
    stop.notify('stop_fired', level === 'stop' ? 'Stop fired' : 'Target reached', placed);
  }
  return !stop.isArmed;
}

/** Fires every stop that was armed by `seenAt` and that `quote` has reached. */
export async function fireReached(ctx, quote, seenAt, tried = []) {
  const reach = { symbol: quote.symbol, fallenTo: fallenTo(quote).toFixed(), bid: quote.bid, seenAt, tried };
  const heads = await headsReached(ctx.db, reach, BATCH);
  const fired = await actOnEach(
    ctx,
    heads,
    stop => fire(ctx, stop, quote, seenAt),
    head => saleRows(ctx, head),
  );
  if (heads.length < BATCH || !maySellNow(ctx, quote.symbol, ctx.clock.now())) return;
  // Those that stay armed must not fill every batch.
  await fireReached(ctx, quote, seenAt, fired === heads.length ? tried : [...tried, ...heads.map(head => head.id)]);
}

function callBack(ctx, stop, sale) {
  const protection = formatPrice(workingLimit(sale));
  if (stop.row.resends < MOST_RESENDS) return ctx.orders.cancelIn(stop.book, sale, 'stop_gap');
  stop.fail(
    `The price ran past its sale ${MOST_RESENDS + 1} times, so it is not sent again. The rest waits at ${protection} until the price returns, its day ends or you cancel it.`,
  );
}

const restOf = sale => dec(sale.qty).minus(sale.filled_qty);
const ranPast = sale => `The price ran past ${formatPrice(workingLimit(sale))} before the sale had filled.`;

/** Takes back the rest of a sale in the command that ends it, so that its units are never free before they are sent again. */
export function keepRest(ctx, book, sale) {
  const { account_id, symbol } = sale;
  const [row] = book.find('stops', { account_id, symbol, order_id: sale.id, is_selling: true });
  // A late fill or a correction ends a sale again.
  if (!row || dec(row.held).gt(0) || sale.status !== 'cancelled') return;
  const stop = new BookedStop(ctx, book, row);
  stop.write({ held: max(min(restOf(sale), book.freeUnits(symbol)), 0).toFixed() });
  if (!maySellNow(ctx, symbol, book.now))
    stop.record('waiting', `${ranPast(sale)} The rest is sent again as soon as it can trade.`);
}

/** Says whether the stop has moved on. */
function resend(ctx, stop, sale) {
  const { row, book, instrument } = stop;
  // A fill can be reported after the cancel. Since a split, though, the sale's figures are in other units.
  const qty = row.armed_at >= sale.ended_at ? dec(row.held) : min(row.held, restOf(sale));
  if (qty.lte(0)) {
    stop.finish('ended', `${ranPast(sale)} No units were left to send again.`);
    return true;
  }
  if (!maySellNow(ctx, row.symbol, book.now)) return false;
  const placed = placeSale(ctx, stop, saleAt('stop', { ...row, qty: qty.toFixed() }, instrument), ranPast(sale));
  if (!placed) return !stop.row.is_selling;
  stop.write({ resends: row.resends + 1 });
  stop.record('resent', placed);
  return true;
}

/** All of a stop's sales as one. */
function describeSold({ id, book, instrument }) {
  const sales = book.find('orders', { source_id: id });
  const qty = sumOf(sales, 'filled_qty');
  const value = sum(sales.map(sale => dec(sale.filled_qty).times(sale.avg_price ?? 0)));
  const totals = { filled_qty: qty, avg_price: qty.gt(0) && value.div(qty), pay_total: sumOf(sales, 'pay_total') };
  return describeTraded({ ...sales[0], ...totals }, instrument);
}

function conclude(stop, sale) {
  const traded = describeSold(stop);
  if (sale.status === 'filled') return stop.finish('sold', traded);
  const outcome = `Its sale ended before it had filled. ${sale.end_reason} ${traded}`;
  if (ASKED_BY_OWNER.includes(sale.cancel_cause)) stop.finish('ended', outcome);
  else stop.fail(`${outcome} What is left has no stop.`);
}

function tend(ctx, stop, head) {
  if (!stop.row.is_selling || stop.row.order_id !== head.order_id) return false;
  const sale = stop.book.get('orders', { id: head.order_id });
  if (isOpen(sale) && sale.cancel_requested_at) return false;
  if (sale.status === 'cancelled' && sale.cancel_cause === 'stop_gap') return resend(ctx, stop, sale);
  if (isOpen(sale)) callBack(ctx, stop, sale);
  else conclude(stop, sale);
  return true;
}

/**
 * Follows a batch of the sales that stops have placed. One that the price has run past is cancelled, and its rest is
 * sent again only once the venue confirms, so the two are never live together.
 */
export async function tendSales(ctx, now) {
  const selling = await ctx.db.models.Stop.count({ where: { is_selling: true }, group: ['symbol'] });
  if (selling.length === 0) return 0;
  const rates = ratesAt(ctx.controls.fees(), now);
  const priceOf = symbol =>
    quotedPrice({ instrument: ctx.instruments.get(symbol), side: 'sell', rates }, ctx.prices.latest(symbol));
  const sellable = selling.map(({ symbol }) => symbol).filter(symbol => maySellNow(ctx, symbol, now));
  const heads = await headsToTend(ctx.db, Object.fromEntries(sellable.map(symbol => [symbol, priceOf(symbol)])), BATCH);
  return actOnEach(
    ctx,
    heads,
    (stop, head) => tend(ctx, stop, head),
    head => [{ from: 'orders', by: { source_id: head.id } }, ...saleRows(ctx, head)],
  );
}
