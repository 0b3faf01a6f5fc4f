import { dec, min } from '../money.js';
import { isPast } from '../orders/prices.js';
import { sizeDown } from '../orders/sizes.js';

/**
 * What a resting limit order trades against a quote: `{ qty, price, is_final }`, or null for nothing.
 * An order is `{ instrument, side, limit_price, filled_qty }` with `qty`, or with `amount` and `filled_value`.
 * `size` is the most units on offer. A final match of no units means that the amount left cannot buy any.
 */
export function matchOrder(order, quote, size) {
  const { instrument, side, limit_price, amount, qty, filled_qty = 0, filled_value = 0 } = order;
  const price = dec(side === 'buy' ? quote.ask : quote.bid);
  if (price.lte(0) || isPast(price, side, limit_price)) return null;

  const wanted = amount ? sizeDown(instrument, dec(amount).minus(filled_value).div(price)) : dec(qty).minus(filled_qty);
  const traded = size === undefined ? wanted : min(wanted, sizeDown(instrument, size));
  if (traded.eq(0) && wanted.gt(0)) return null;
  return { qty: traded.toFixed(), price: price.toFixed(), is_final: traded.eq(wanted) };
}

const keenness = ({ side, limit_price }, quote) =>
  side === 'buy' ? dec(limit_price).minus(quote.ask) : dec(quote.bid).minus(limit_price);

/** Shares `size` among one instrument's orders (given oldest first) by price, then time. Each match names its `order`. */
export function matchOrders(orders, quote, size) {
  const matches = [];
  let left = size;
  for (const order of [...orders].sort((a, b) => keenness(b, quote).cmp(keenness(a, quote)))) {
    const match = matchOrder(order, quote, left);
    if (!match) continue;
    matches.push({ order, ...match });
    if (left !== undefined) left = dec(left).minus(match.qty);
  }
  return matches;
}
