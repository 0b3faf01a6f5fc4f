import { sydneyDate } from '#core/calendar/dates';
import { CURRENCIES, dec, sumOf } from '#core/money';
import { cashNeeded, totalCarry, upcomingRuns } from '#core/plans/timetable';
import { waitingIncome } from './reinvestment/addToPlan.js';
import { readRuns } from './runs/presentRun.js';
import { readValuation, valueSource } from './valuation.js';

const DATES_SHOWN = 6;

export const debitsFor = async (ctx, plans) => (await ctx.hooks.expectedDebits(plans)).flat();

/** A plan's next dates, and whether cash covers the first. `plans` are all the account's, newest first. */
export function outlookOf(ctx, plan, plans, { available, debits }) {
  const now = ctx.clock.now();
  const calendar = ctx.controls.calendar();
  const upcoming = upcomingRuns(plan, now, calendar, DATES_SHOWN).map(run => ({ ...run, starts_at: run.startsAt }));
  const next = upcoming.find(run => !run.skipped);
  const sharingCash = plans.filter(other => other.currency === plan.currency).reverse();
  return {
    upcoming,
    next_run: next?.date ?? null,
    funding: next
      ? { ...cashNeeded(sharingCash, { until: next.startsAt, available, debits, now, calendar }), available }
      : null,
  };
}

const totalsOf = uses =>
  CURRENCIES.map(currency => ({
    currency,
    amount: sumOf(
      uses.filter(use => use.currency === currency),
      'amount',
    ),
  })).filter(({ amount }) => amount.gt(0));

/** Some of one account's plans, ready for `planSchema`. */
export async function presentPlans(ctx, store, accountId, plans) {
  const all = await store.ofAccount(accountId);
  const balances = await ctx.db.models.CashBalance.findAll({ where: { account_id: accountId }, raw: true });
  const valuation = await readValuation(ctx, plans);
  const income = await waitingIncome(ctx, plans);
  const debits = await debitsFor(ctx, all);
  return plans.map(plan => {
    const { available } = balances.find(balance => balance.currency === plan.currency);
    const outlook = outlookOf(ctx, plan, all, { available, debits });
    return {
      ...valueSource(ctx, plan, plan.currency, valuation),
      ...outlook,
      carry: totalCarry(plan),
      income_waiting: totalsOf(income.filter(use => use.plan_id === plan.id)),
      has_ended: plan.state === 'active' && outlook.upcoming.length === 0,
      skip_next: Boolean(outlook.upcoming[0]?.skipped),
      waiting_for: plan.waiting_for?.split(' ')[1] ?? null,
      can_catch_up: Boolean(plan.catch_up) && dec(available).gte(plan.amount),
    };
  });
}

/** Money in against value: just after each run that took prices, and now. */
export async function readGrowth(ctx, plan) {
  const runs = await readRuns(ctx, { account_id: plan.account_id, plan_id: plan.id });
  const points = runs
    .filter(run => run.value_before !== null)
    .map(run => ({
      date: sydneyDate(run.at),
      money_in: run.spent.plus(run.fees).plus(run.money_in_before),
      value: run.spent.plus(run.value_before),
    }));
  const today = valueSource(ctx, plan, plan.currency, await readValuation(ctx, [plan]));
  const lastOfEachDay = new Map([...points, { ...today, date: sydneyDate(ctx.clock.now()) }].map(at => [at.date, at]));
  return [...lastOfEachDay.values()];
}
