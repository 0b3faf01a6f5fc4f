import { dueAfter } from '#core/plans/schedule';
import { alarmsOf, overdueRuns } from '#core/plans/timetable';
import { found, Refusal } from '#core/refusal';
import { Type } from '#platform/fix';
import { accountOf } from '#money/books';
import { NOT_WAITING } from '#products/plans';

/** The messages by which a link could still send these orders: a staged one once it is up, a sent one if the venue asks. */
export const toBeSent = ids => ({ where: { order_id: ids, type: Type.NewOrderSingle, state: ['staged', 'sent'] } });

/** A deferred order is sized and priced as it leaves, so only the venue still knows its terms. */
function termsAsSent(row, { qty, amount, price }) {
  if (!row.is_deferred) return {};
  if (!price || Boolean(qty) === Boolean(amount)) {
    throw new Refusal(
      'invalid_request',
      "This order was priced as it left. Give the venue's limit (--price), and its size as either --qty or --amount.",
    );
  }
  return { qty: qty ?? row.qty, venue_amount: amount ?? null, protection_price: price };
}

/** The order is never sent again. Once its link is up it is asked about, and its reports are booked. Gives its row. */
export async function markOrderSent(ctx, { id, ...terms }) {
  const head = found(await ctx.db.models.Order.findByPk(id, { raw: true }), 'Order');
  if (head.venue === 'paper' || Number(head.seq) > Number(ctx.restoreHold.hold().last_order_seq)) {
    throw new Refusal('wrong_state', 'That order cannot have reached a venue');
  }
  function mark(order) {
    order.amend(termsAsSent(order.row, terms));
    order.apply('found_sent');
    return order.row;
  }
  const [order] = await ctx.books.runTogether([ctx.orders.command(head, mark)], () =>
    ctx.db.models.FixMessage.update({ state: 'answered' }, toBeSent([id])),
  );
  return order;
}

/** Moves a plan past its overdue runs, or those due by `lastDue`, without placing them. Gives how many. */
async function markPlanRun(ctx, id, lastDue) {
  const seen = found(await ctx.db.models.Plan.findByPk(id, { raw: true }), 'Plan');
  const calendar = ctx.controls.calendar();
  return ctx.books.run({
    account: accountOf(seen),
    load: [{ from: 'plans', by: { id } }],
    decide(book) {
      const plan = book.get('plans', seen);
      const { latest, lapsed } = overdueRuns(plan, book.now, calendar);
      const passed = [...lapsed, latest].filter(run => run && run.due <= (lastDue ?? run.due));
      const last = passed.at(-1);
      if (!plan.check_at || !last) throw new Refusal('wrong_state', 'That plan has no such run whose time has come');
      const progress = { next_due: dueAfter(plan, last.due), last_run_on: last.date };
      book.update('plans', plan, { ...progress, ...NOT_WAITING, ...alarmsOf({ ...plan, ...progress }, calendar) });
      ctx.accounts.announce(book);
      return passed.length;
    },
  });
}

/** `id` names a plan, or a payment that is waiting to be invested. */
export async function markRun(ctx, id, lastDue) {
  const where = { income_id: id, state: 'waiting' };
  const [marked] = await ctx.db.models.IncomeUse.update({ state: 'used', reason: null, check_at: null }, { where });
  return marked || (await ctx.plans.markRebalanced(id)) || markPlanRun(ctx, id, lastDue);
}

export async function markWithdrawalPaid(ctx, id, actor) {
  const seen = await ctx.transfers.findWithdrawal(id);
  if (!ctx.restoreHold.doubtAbout(seen)) {
    throw new Refusal('wrong_state', 'That withdrawal was requested after the restore, so it cannot have been paid');
  }
  await ctx.transfers.markPastPayment(seen, actor);
}

/** Books a withdrawal that was both requested and paid after the backup. `seq` is the number in its bank reference. */
export function recordLostPayment(ctx, { seq, ...payment }) {
  const hold = ctx.restoreHold.hold();
  if (seq <= Number(hold.last_transfer_seq)) {
    throw new Refusal('wrong_state', 'That reference is from before the backup. If it is still pending, mark it paid.');
  }
  return ctx.transfers.recordPastPayment({ ...payment, key: `lost payment ${hold.id} ${seq}` });
}
