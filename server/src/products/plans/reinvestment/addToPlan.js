import { dec, sum, ZERO } from '#core/money';
import { Refusal } from '#core/refusal';
import { routeIncome } from './routeIncome.js';
import { choiceRows, keepAsCash, stillWaiting, useRows } from './uses.js';

/** The payments that wait for the next runs of `plans`, oldest first. */
export const waitingIncome = ({ db }, plans) =>
  db.models.IncomeUse.findAll({
    where: { plan_id: plans.map(plan => plan.id), state: 'waiting' },
    order: ['seq'],
    raw: true,
  });

/** The same for plans that are due. After downtime, a payment that fell due before them is made first. */
export async function incomeForRuns(ctx, plans, now) {
  if ((await ctx.db.models.Reinvestment.count({ where: { plan_id: plans.map(plan => plan.id) } })) === 0) return [];
  await ctx.corporateActions.finishDue(now);
  while ((await routeIncome(ctx)) > 0);
  return waitingIncome(ctx, plans);
}

/** Rows to load in order to `takeIncome`. */
export const incomeRows = (ctx, plan, uses) => [
  ...uses.flatMap(useRows),
  ...(uses.length > 0 ? choiceRows(plan.account_id) : []),
  ...(uses.some(use => use.currency !== plan.currency) ? ctx.transfers.conversionRows(plan.account_id) : []),
];

/** Gives what a payment became in the other currency. Without a live rate it waits for the run after. */
function convertPayment(ctx, book, use) {
  let offer;
  try {
    offer = ctx.transfers.offerConversion(book, { amount: dec(use.amount), currency: use.currency });
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    if (error.code === 'below_minimum') keepAsCash(ctx, book, use, 'too_small');
    return ZERO;
  }
  const { to_amount: amount, to_currency: currency, fee, fx_rate } = offer.make();
  book.update('income_uses', use, { conversion: { amount, currency, fee, fx_rate } });
  return amount;
}

/** The `uses` that join a plan's run, and their `total` in its currency. The plan's own amount has first call on cash. */
export function takeIncome(ctx, book, plan, seen) {
  const taken = { uses: [], total: ZERO };
  for (const use of seen.map(each => stillWaiting(book, each)).filter(each => each?.plan_id === plan.id)) {
    const isSameCurrency = use.currency === plan.currency;
    const needed = isSameCurrency ? sum([plan.amount, taken.total, use.amount]) : use.amount;
    if (dec(book.cash(use.currency).available).lt(needed)) {
      keepAsCash(ctx, book, use, 'insufficient_cash');
      continue;
    }
    const amount = isSameCurrency ? dec(use.amount) : convertPayment(ctx, book, use);
    if (amount.gt(0)) taken.uses.push(use);
    taken.total = taken.total.plus(amount);
  }
  return taken;
}
