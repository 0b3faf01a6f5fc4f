import { currencyOfMarket, marketOf } from '#core/instruments/symbols';
import { feesOf, sumsOfRebalance } from '#core/plans/rebalance/sums';

const tradeOf = order => ({
  symbol: order.symbol,
  currency: order.pay_currency,
  qty: order.filled_qty,
  price: order.avg_price,
  cost: order.cost,
  fees: feesOf(order),
  note: null,
  order,
});

const NOT_TRADED = { qty: 0, price: null, cost: 0, fees: 0, order: null };

/** Its sums are read from its orders, so a late fill or a correction shows at once. */
export function presentRebalance({ plan, basket, ...rebalance }, orders) {
  const source = rebalance.plan_id ? plan : basket;
  const tradesOn = side => orders.filter(order => order.side === side).map(tradeOf);
  const unbought = rebalance.notes.map(leg => ({
    ...NOT_TRADED,
    ...leg,
    currency: currencyOfMarket(marketOf(leg.symbol)),
  }));
  return {
    ...rebalance,
    name: source.name,
    is_source_deleted: Boolean(source.deleted_at),
    sales: tradesOn('sell'),
    buys: [...tradesOn('buy'), ...unbought],
    sums: sumsOfRebalance(orders, rebalance.conversion),
  };
}

/** `rebalances` are rows of the scope `withSource`. */
export async function presentRebalances(ctx, rebalances) {
  const where = { source_id: rebalances.map(({ id }) => id) };
  const orders = await ctx.db.models.Order.findAll({ where, order: ['seq'], raw: true });
  const ordersOf = ({ id }) => orders.filter(order => order.source_id === id);
  return rebalances.map(rebalance => presentRebalance(rebalance, ordersOf(rebalance)));
}
