import { randomUUID } from 'node:crypto';
import { marketOf } from '#core/instruments/symbols';
import { dec } from '#core/money';
import { isStillOver } from '#core/plans/rebalance/sales';
import { rebalanceApproval } from '#core/plans/rebalance/terms';
import { checkCanInvest } from '#core/plans/terms';
import { Refusal } from '#core/refusal';
import { requested } from '#money/books';
import { regularHours } from '../runs/allocateRun.js';
import { isAsSeen } from '../runs/placeRun.js';
import { SOURCE_KEYS } from '../sources.js';
import { rehearse } from './previewRebalance.js';
import { buyersAmong, checkAtRest, readStanding, sizeLegs } from './standing.js';

const changed = () => new Refusal('changed', 'Its holdings or prices have just changed. Review it and try again.');

/** Places one of a rebalance's orders. Like a run's, it waits for regular hours. */
export const placeFor = (ctx, book, rebalance, request, market) =>
  ctx.orders.place(
    book,
    {
      ...request,
      type: 'market',
      source: rebalance.plan_id ? 'autoinvest' : 'diy',
      source_id: rebalance.id,
      purpose: 'rebalance',
      approved_by: rebalance.approved_by,
      placed_by: 'Placed by your rebalance.',
      session: regularHours(ctx, marketOf(request.symbol), book.now),
    },
    market,
  );

function isPositionAsSeen(book, symbol, { positions }) {
  const [seen, current] = [positions.get(symbol), book.position(symbol)];
  return seen?.last_seq === current.last_seq && dec(seen.qty).eq(current.qty);
}

/** The legs with the `sales` that were approved in place of today's, if those still hold. */
function approvedLegs(ctx, book, source, sales, standing) {
  const selling = new Map(sales.map(sale => [sale.symbol, sale.qty]));
  const alsoSold = standing.removed.filter(symbol => selling.has(symbol));
  const legs = sizeLegs(ctx, source, standing, { alsoSold, now: book.now });
  for (const { symbol, qty } of sales) {
    const leg = legs.find(each => each.symbol === symbol);
    if (!isStillOver(leg, qty) || !isPositionAsSeen(book, symbol, standing)) throw changed();
  }
  return legs.map(leg => ({ ...leg, selling: dec(selling.get(leg.symbol) ?? 0) }));
}

/** Places exactly the `sales` that were previewed and approved, all or none, and gives the rebalance's id. */
export async function startRebalance(ctx, store, seen, { approval, acknowledged, ...request }, { user, session }) {
  const { id = randomUUID(), sales } = request;
  const { account } = seen;
  const own = { account_id: account.id };
  checkCanInvest(account);
  await ctx.approvals.verify({ user, session, approval, subject: rebalanceApproval(seen, request) });

  const standing = await readStanding(ctx, seen, user);
  const checkWarnings = await ctx.orders.warningGuard(user, acknowledged);
  const sold = sales.map(sale => sale.symbol);
  await ctx.books.run({
    account,
    ...requested('rebalances', id, { source_id: seen.id, sales }),
    load: [
      { from: store.table, by: { id: seen.id } },
      ...['runs', 'rebalances'].map(from => ({ from, by: own, where: 'finished_at IS NULL' })),
      ...ctx.orders.rowsFor(account, sold, 'sell'),
    ],
    decide(book) {
      const source = store.current(book, seen.id);
      ctx.access.check(user, book.account, 'trade');
      checkCanInvest(book.account);
      checkAtRest(source, { runs: book.find('runs', own), rebalances: book.find('rebalances', own) });
      if (!isAsSeen(seen, source)) throw changed();
      const legs = approvedLegs(ctx, book, source, sales, standing);

      const rebalance = book.insert('rebalances', {
        ...own,
        id,
        user_id: book.account.user_id,
        [SOURCE_KEYS[store.table]]: source.id,
        approved_by: user.id,
        state: 'selling',
        legs: buyersAmong(legs).map(({ symbol, pct }) => ({ symbol, pct })),
        check_at: book.now,
        at: book.now,
      });
      for (const sale of sales)
        placeFor(ctx, book, rebalance, { ...sale, side: 'sell', holds_proceeds: true }, standing.market);

      const { orders, warnings } = rehearse(ctx, book.account, legs, standing, book.now);
      if (orders.length === 0) throw changed();
      checkWarnings(warnings);
    },
  });
  return id;
}
