import { convert, dec, toCents } from '#core/money';
import { carriedBack } from '#core/plans/runSums';
import { accountOf } from '#money/books';
import { REBALANCE_JOB } from '../rebalance/stopRebalance.js';
import { carries, SOURCE_KEYS, sourceOf } from '../sources.js';
import { boughtNotice } from './notices.js';
import { presentRun } from './presentRun.js';

export const SETTLE_JOB = 'settle_runs';
// Each run has several orders, so this is about as much work as a batch of confirmations.
const BATCH = 25;
const BACKLOG = 10;
const NOTHING_YET = { cost: 0, carried: 0 };

/** An order's own command has not loaded its run, so it leaves a note for `settleRuns`. */
export function noteEndedOrder(book, order) {
  if (order.source === 'manual' || !order.source_id) return;
  if (order.purpose === 'rebalance') return book.announce('wake_job', REBALANCE_JOB);
  const note = { run_id: order.source_id, user_id: order.user_id };
  if (book.findAdded('unsettled_runs', note).length > 0) return;
  book.insert('unsettled_runs', note);
  book.announce('wake_job', SETTLE_JOB);
}

/** A plan counts in its own currency. A basket can be paid for in either, and counts in AUD. */
const costOf = (run, order) =>
  run.basket_id ? toCents(convert(order.pay_total, run.currency, 'AUD', order.estimate.fx_rate)) : dec(order.pay_total);

/** Counts the difference from last time, since a late fill or a correction ends an order again. */
function countOrder(source, leg, settled) {
  const change = figure => dec(settled[figure]).minus((leg.settled ?? NOTHING_YET)[figure]);
  const counted = { ...source, invested: change('cost').plus(source.invested) };
  if (change('carried').eq(0)) return counted;
  return {
    ...counted,
    carry: { ...source.carry, [leg.symbol]: change('carried').plus(source.carry[leg.symbol] ?? 0) },
  };
}

function settle(ctx, book, head) {
  const { table, id } = sourceOf(head);
  for (const note of book.find('unsettled_runs', { run_id: head.id })) book.remove('unsettled_runs', note);
  const run = book.get('runs', head);
  const orders = book.find('orders', { source_id: run.id });
  let source = book.get(table, { id });

  const legs = run.legs.map(leg => {
    const order = orders.find(each => each.id === leg.order_id);
    if (!order?.ended_at) return leg;
    const stillCarries = carries(source) && source.legs.some(each => each.symbol === leg.symbol);
    const carried = stillCarries ? carriedBack(leg, order) : (leg.settled?.carried ?? 0);
    const settled = { cost: costOf(run, order), carried };
    source = countOrder(source, leg, settled);
    return { ...leg, settled };
  });

  const finishesNow = !run.finished_at && legs.every(leg => leg.settled || !leg.order_id);
  const row = book.update('runs', run, { legs, ...(finishesNow && { finished_at: book.now }) });
  book.update(table, source, source);
  if (finishesNow && carries(source)) ctx.notifications.write(book, boughtNotice(source, presentRun(row, orders)));
  ctx.accounts.announce(book);
}

function commandFor(ctx, head) {
  const { table, id } = sourceOf(head);
  return {
    account: accountOf(head),
    load: [
      { from: 'runs', by: { id: head.id } },
      { from: table, by: { id } },
      { from: 'orders', by: { source_id: head.id } },
      { from: 'unsettled_runs', by: { run_id: head.id } },
    ],
    decide: book => settle(ctx, book, head),
  };
}

/** Adds what ended orders paid to their source's `invested`, and what they left to its carry. */
export async function settleRuns(ctx) {
  const include = {
    association: 'run',
    attributes: ['id', 'account_id', ...Object.values(SOURCE_KEYS)],
    required: true,
  };
  const { UnsettledRun } = ctx.db.models;
  const notes = await UnsettledRun.findAll({ include, order: ['id'], limit: BATCH, raw: true, nest: true });
  const heads = new Map(notes.map(({ run, user_id }) => [run.id, { ...run, user_id }]));
  await Promise.all([...heads.values()].map(head => ctx.books.run(commandFor(ctx, head))));
  if (heads.size >= BACKLOG) await ctx.jobs.giveWay();
  return heads.size;
}
