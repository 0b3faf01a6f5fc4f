import { AS_CASH, choiceFor } from '#core/plans/reinvestment';
import { found } from '#core/refusal';
import { choiceRows, followChoice, REINVEST_JOB, reinvestmentOf } from './uses.js';

/** Rows to load in order to `saveChoice`. */
export const savingRows = accountId => [
  ...choiceRows(accountId),
  { from: 'income_uses', by: { account_id: accountId, state: 'waiting' } },
];

/** Payments that are still waiting follow the new choice, and a holding that stops reinvesting forgets its carry. */
export function saveChoice(ctx, book, symbol, choice) {
  const own = { account_id: book.accountId };
  if (choice.plan_id) found(book.find('plans', { ...own, id: choice.plan_id, deleted_at: null })[0], 'Plan');
  book.update('reinvestments', reinvestmentOf(book, symbol), choice);
  const rows = book.find('reinvestments', own);
  for (const row of rows)
    if (choiceFor(rows, row.symbol).mode !== 'reinvest') book.update('reinvestments', row, { carry: {} });
  for (const use of book.find('income_uses', { ...own, state: 'waiting' })) followChoice(ctx, book, use);
  book.announce('wake_job', REINVEST_JOB);
  ctx.accounts.announce(book);
}

/** Income that went to a deleted plan is taken as cash from then on. */
export async function forgetPlan(ctx, plan) {
  await ctx.db.models.Reinvestment.update(AS_CASH, { where: { plan_id: plan.id } });
  ctx.jobs.wake(REINVEST_JOB);
}
