import { CURRENCIES, dec, sum, sumOf, ZERO } from '../../money.js';
import { convertedInto } from './buys.js';

export const REBALANCE_FIGURES = ['sold', 'converted', 'spent', 'fees', 'held', 'returned'];

export const feesOf = order => sum([order.brokerage, order.fees]);

/** What `orders` have brought in, after fees, as `{ AUD, USD }`. */
export function proceedsOf(orders) {
  const salesIn = currency => orders.filter(order => order.side === 'sell' && order.pay_currency === currency);
  return Object.fromEntries(CURRENCIES.map(currency => [currency, sumOf(salesIn(currency), 'pay_total')]));
}

function heldBy(order) {
  if (order.side === 'buy') return order.held ?? 0;
  return order.holds_proceeds ? order.pay_total : 0;
}

/** Where every cent went, in each currency that was used: sold + converted = spent + fees + held + returned. */
export function sumsOfRebalance(orders, conversion) {
  return CURRENCIES.flatMap(currency => {
    const own = orders.filter(order => order.pay_currency === currency);
    if (own.length === 0 && !conversion) return [];
    const total = (side, figure) => sum(own.filter(order => order.side === side).map(order => order[figure]));
    const fxFee = conversion?.currency === currency ? dec(conversion.fee) : ZERO;
    const moved = convertedInto(currency, conversion);
    const held = sum(own.map(heldBy));
    return {
      currency,
      sold: total('sell', 'cost'),
      converted: moved.plus(fxFee),
      spent: total('buy', 'cost'),
      fees: sum(own.map(feesOf)).plus(fxFee),
      fx_fee: fxFee,
      held,
      returned: total('sell', 'pay_total').plus(moved).minus(total('buy', 'pay_total')).minus(held),
    };
  });
}
