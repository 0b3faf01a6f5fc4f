import { formatDate } from '../calendar/dates.js';
import { formatAveragePrice, formatDecimal, formatPrice } from '../format.js';
import { CASH_PLACES, dec, roundTo, sum, sumOf } from '../money.js';

// A statement's `lines` and the books' `fills` are both `{ qty, price }`, as the venue traded them.

const HALF_A_CENT = '0.005';

const valueOf = trades => sum(trades.map(({ qty, price }) => dec(qty).times(price)));
const averageOf = trades => valueOf(trades).div(sumOf(trades, 'qty'));
const isOnePrice = trades => trades.every(({ price }) => dec(price).eq(trades[0].price));
const isSameTrade = (a, b) => dec(a.qty).eq(b.qty) && dec(a.price).eq(b.price);
const isFor = (order, lines) => lines.every(({ symbol, side }) => symbol === order.symbol && side === order.side);

/** A statement may give an order's fills one by one, or as one line at their rounded average price. */
export function tradesAgree(order, fills, lines) {
  if (!isFor(order, lines) || !sumOf(fills, 'qty').eq(sumOf(lines, 'qty'))) return false;
  if (valueOf(fills).minus(valueOf(lines)).abs().lt(HALF_A_CENT)) return true;
  if (lines.length !== 1 || isOnePrice(fills)) return false;
  const [{ price }] = lines;
  return roundTo(averageOf(fills), Math.max(CASH_PLACES, price.split('.')[1]?.length ?? 0)).eq(price);
}

function describe(trades, { side, symbol } = trades[0] ?? {}) {
  const qty = sumOf(trades, 'qty');
  if (qty.eq(0)) return 'nothing';
  const price = isOnePrice(trades)
    ? formatPrice(trades[0].price)
    : `an average of ${formatAveragePrice(averageOf(trades))}`;
  return `a ${side === 'buy' ? 'buy' : 'sale'} of ${formatDecimal(qty, 0, 18)} ${symbol} at ${price}`;
}

/** The lines and fills that have no twin on the other side. */
function unpaired(fills, lines) {
  const spare = [...fills];
  const takes = isTwin => line => {
    const at = spare.findIndex(fill => isSameTrade(fill, line) && isTwin(fill, line));
    return at < 0 || !spare.splice(at, 1);
  };
  const byId = takes((fill, line) => fill.exec_id === line.exec_id);
  return { lines: lines.filter(byId).filter(takes(() => true)), fills: spare };
}

/** The next step for an order, with the `settle-order` input that takes it. */
function remedyFor(order, lines) {
  if (!order) return { advice: 'Brolga sent this venue no such order. Ask the venue whose it is.' };
  if (!isFor(order, lines)) return { advice: 'Ask the venue to correct its symbol or side.' };
  const left = unpaired(order.fills, lines);
  const [[line], [fill]] = [left.lines, left.fills];
  const elsewhere = line && order.otherFills.find(other => isSameTrade(other, line));
  if (elsewhere) {
    return { advice: `It is booked with the trade date ${formatDate(elsewhere.date)}. Check the statement's date.` };
  }
  const terms = line && { qty: line.qty, price: line.price };
  if (!fill) {
    return { advice: 'Book the missing fill.', settle: { kind: 'fill', ...terms, exec_id: line.exec_id, at: line.at } };
  }
  const kind = line ? 'correction' : 'bust';
  const ownId = line?.exec_id !== fill.exec_id && line?.exec_id;
  const settle = { kind, ...terms, exec_id: ownId || `${fill.exec_id}-${kind}`, ref_exec_id: fill.exec_id };
  return { advice: `If the venue confirms its statement, book a ${settle.kind} of execution ${fill.exec_id}.`, settle };
}

/** How a statement's `lines` differ from an `order`: `{ symbol, side, fills, otherFills }`, if Brolga knows it. */
export function describeTradeDifference(id, order, lines) {
  const { advice, settle } = remedyFor(order, lines);
  const odd = order && lines.find(line => !isFor(order, [line]));
  const [theirs, ours] = [describe(lines, odd), describe(order?.fills ?? [], order)];
  const place = lines.length > 0 ? ` (line ${lines[0].line})` : '';
  return {
    identity: `${id} ${theirs} ${ours}`,
    message: `Order ${id}: the statement has ${theirs}${place}, and the books have ${ours}. ${advice}`,
    detail: { settle, moves_units: !sumOf(lines, 'qty').eq(sumOf(order?.fills ?? [], 'qty')) },
  };
}
