import { HOUR_MS, MINUTE_MS } from '#core/calendar/dates';
import { formatPrice } from '#core/format';
import { dec, PRICE_PLACES, roundDown, sum, sumOf } from '#core/money';
import { venueQtyOf } from '#core/orders/fills';
import { qtyPlaces, workingLimit } from '#core/orders/prices';
import { fillsOf } from './bookFills.js';

// Each check gives the reason why a report cannot be booked, or nothing.

/** How long the feed has to bear out a price. Later, the market could reach a wrong one by chance. */
export const FEED_CATCH_UP_MS = 15 * MINUTE_MS;

const CLOCK_TOLERANCE_MS = HOUR_MS;
const PLAIN_NUMBER = /^\d{1,18}(\.\d+)?$/;
const LARGEST_VALUE = '1e13';
// Venues round what an amount buys in their own ways.
const AMOUNT_TOLERANCE = '0.01';

function otherSubject({ row, instrument }, { symbol, side, account_id: accountId }) {
  // A venue may name an option by its root, and knows a renamed instrument as it was sent.
  if (symbol && ![row.symbol, row.sent_symbol, instrument.underlying].includes(symbol))
    return `it names ${symbol}, and the order is for ${row.symbol}`;
  if (side && side !== row.side) return `its side is ${side}, and the order's is ${row.side}`;
  return accountId && accountId !== row.account_id && `it names another account, ${accountId}`;
}

function impossibleDate({ row }, { at, received_at: receivedAt }) {
  const dated = new Date(at);
  if (row.created_at - dated > CLOCK_TOLERANCE_MS)
    return `it is dated ${dated.toISOString()}, before the order was placed`;
  return dated - new Date(receivedAt) > CLOCK_TOLERANCE_MS && `it is dated ${dated.toISOString()}, in the future`;
}

function unusableNumbers({ instrument }, { qty, price }) {
  const isUsable =
    [qty, price].every(text => PLAIN_NUMBER.test(text)) &&
    dec(qty).gt(0) &&
    roundDown(price, PRICE_PLACES).gt(0) &&
    dec(qty).times(price).lt(LARGEST_VALUE) &&
    (qtyPlaces(instrument) > 0 || dec(qty).mod(1).eq(0));
  return !isUsable && 'its quantity or price is not usable';
}

function absurdPrice(ctx, order, { price, received_at: receivedAt, is_price_confirmed: isConfirmed }) {
  const { book, row } = order;
  const quote = book.now - new Date(receivedAt) <= FEED_CATCH_UP_MS ? ctx.prices.latest(row.symbol) : null;
  const known = [workingLimit(row), quote?.bid, quote?.ask, quote?.last, ...fillsOf(order).map(fill => fill.price)];
  const isNear = other => other && dec(price).times(2).gte(other) && dec(other).times(2).gte(price);
  if (isConfirmed || known.some(isNear)) return null;
  return `its price is far from both the market and the order's limit of ${formatPrice(workingLimit(row))}`;
}

/** A statement may give a trade another id or date than its report does. A higher running count proves it new. */
function repeatOfStatement(order, { kind, exec_id: execId, qty, price, cum_qty: counted, is_from_statement: isLine }) {
  const fills = fillsOf(order);
  const isAlike = fill =>
    fill.is_from_statement &&
    (fill.reports[0][0] === execId || (dec(fill.first_qty).eq(qty) && dec(fill.venue_price).eq(price)));
  if (kind !== 'fill' || isLine || !fills.some(isAlike) || sumOf(fills, 'first_qty').lt(counted ?? 0)) return null;
  return "it may repeat a line that was booked from the venue's statement";
}

/** What is wrong with a fill, bust or correction in itself. */
export const doubtAbout = (ctx, order, report) =>
  otherSubject(order, report) ||
  impossibleDate(order, report) ||
  (report.kind !== 'bust' &&
    (unusableNumbers(order, report) || absurdPrice(ctx, order, report) || repeatOfStatement(order, report)));

export function excessOf({ row }, { qty, price }, otherFills) {
  const fills = [...otherFills, { qty, residue: 0, venue_price: price }];
  const isOver = row.venue_amount
    ? sum(fills.map(fill => venueQtyOf(fill).times(fill.venue_price))).gt(dec(row.venue_amount).plus(AMOUNT_TOLERANCE))
    : sum(fills.map(venueQtyOf)).gt(row.qty);
  return isOver && 'it is for more than was ordered';
}
