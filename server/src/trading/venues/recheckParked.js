import { settleStatus } from './applyReport.js';
import { FEED_CATCH_UP_MS } from './misfits.js';
import { retryParked } from './parkedReports.js';
import { REPORTED_HEAD, rowsToRestate } from './receiveReports.js';
import { lookUpFacts } from './reportFacts.js';

const FRESHLY_PARKED = `
  SELECT ${REPORTED_HEAD} FROM orders
  WHERE parked_reports IS NOT NULL AND (parked_reports -> -1 ->> 'received_at')::timestamptz >= $1`;

/** Books the fills after a real gap that were reported before the feed showed it. Gives the number of orders changed. */
export async function recheckParked(ctx, now) {
  const heads = await ctx.db.query(FRESHLY_PARKED, [new Date(now - FEED_CATCH_UP_MS)]);
  await ctx.prices.quotes(heads.map(head => head.symbol));
  let changed = 0;
  for (const head of heads) {
    const factsOf = await lookUpFacts(ctx, head, head.parked_reports);
    function recheck(order) {
      const before = order.row;
      retryParked(order, { factsOf });
      if (order.row === before) return 0;
      if (order.isOpen) settleStatus(order);
      return 1;
    }
    changed += await ctx.books.run(ctx.orders.command(head, recheck, { load: rowsToRestate(head), mayOverdraw: true }));
  }
  return changed;
}
