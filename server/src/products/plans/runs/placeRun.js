import { randomUUID } from 'node:crypto';
import { marketOf } from '#core/instruments/symbols';
import { accountOf } from '#money/books';
import { carries, SOURCE_KEYS, symbolsOf } from '../sources.js';
import { allocateRun, regularHours } from './allocateRun.js';
import { boughtNotice } from './notices.js';
import { presentRun } from './presentRun.js';

/** Rows to load in order to `placeRun`. `table` is that of its source. */
export const runRows = (ctx, table, source) => [
  { from: table, by: { id: source.id } },
  ...ctx.orders.rowsFor(accountOf(source), symbolsOf(source)),
];

/** Whether the rows and quotes that were fetched for `seen` still serve for `current`. */
export const isAsSeen = (seen, current) => JSON.stringify(seen.legs) === JSON.stringify(current.legs);

/** Creates a run and all its orders. `run` has its `date`, `amount` and `currency`, and may have an `id`, a `due` or `income`. */
export function placeRun(ctx, book, table, source, { id = randomUUID(), ...run }, facts) {
  const { market, holdingsOf, coins, approvedBy = source.approved_by } = facts;
  const origin = {
    source: carries(source) ? 'autoinvest' : 'diy',
    source_id: id,
    approved_by: approvedBy ?? book.account.user_id,
    ...(table === 'reinvestments' && { purpose: 'reinvestment', placed_by: 'Placed to reinvest your income.' }),
  };
  // Every leg waits for regular hours, where spreads are narrowest, even in a fund that trades all day.
  const sessionOf = symbol => regularHours(ctx, marketOf(symbol), book.now);
  const { legs, before } = allocateRun(
    ctx,
    source,
    { ...run, cash: book.cash(run.currency).available },
    {
      now: book.now,
      market,
      holdingsOf,
      coins,
      placeOrder: request =>
        ctx.orders.place(book, { session: sessionOf(request.symbol), ...request, ...origin }, market),
    },
  );

  const carry = Object.fromEntries(legs.map(leg => [leg.symbol, leg.carry_after]));
  if (carries(source)) book.update(table, source, { carry, ...(source.catch_up && { catch_up: null }) });
  const hasOrders = legs.some(leg => leg.order);
  const row = book.insert('runs', {
    ...run,
    id,
    account_id: book.accountId,
    [SOURCE_KEYS[table]]: source.id,
    outcome: 'placed',
    legs: legs.map(({ order, ...leg }) => ({ order_id: order?.id ?? null, ...leg })),
    money_in_before: before.money_in,
    value_before: before.value,
    at: book.now,
    finished_at: hasOrders ? null : book.now,
  });
  if (carries(source) && !hasOrders) ctx.notifications.write(book, boughtNotice(source, presentRun(row, [])));
  return row;
}
