import { Op } from 'sequelize';
import { fillsOf } from './bookFills.js';
import { FEED_CATCH_UP_MS } from './misfits.js';
import { retryParked } from './parkedReports.js';
import { rowsToRestate } from './receiveReports.js';
import { lookUpFacts } from './reportFacts.js';

/** Books the fills after a real gap that were reported before the feed showed it. Gives the number of orders changed. */
export async function recheckParked(ctx, now) {
  const lastIsFresh = { '-1': { 'received_at::timestamptz': { [Op.gte]: new Date(now - FEED_CATCH_UP_MS) } } };
  const where = [{ parked_reports: { [Op.ne]: null } }, { parked_reports: lastIsFresh }];
  const heads = await ctx.db.models.Order.scope('reportHead').findAll({ where });
  await ctx.prices.quotes(heads.map(head => head.symbol));
  let changed = 0;
  for (const head of heads) {
    const factsOf = await lookUpFacts(ctx, head, head.parked_reports);
    function recheck(order) {
      const before = order.row;
      retryParked(ctx, order, { factsOf });
      if (order.row === before) return 0;
      order.apply('reported', { fills: fillsOf(order) });
      return 1;
    }
    changed += await ctx.books.run(
      ctx.orders.command(head, recheck, { load: rowsToRestate(ctx, head), mayOverdraw: true }),
    );
  }
  return changed;
}
