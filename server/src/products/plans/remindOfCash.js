import { cashNeeded, upcomingRuns } from '#core/plans/timetable';
import { debitsFor } from './presentPlan.js';
import { cashArrivedNotice, shortfallNotice } from './runs/notices.js';
import { claimCatchUps, claimWarnings } from './sql.js';

const BATCH = 200;

/** Three days before a run, says what to deposit if the account's plans together will be short, after their direct debits. */
export const warnOfShortfalls = (ctx, now) =>
  ctx.db.transaction(async () => {
    const due = await claimWarnings(ctx.db, now, BATCH);
    if (due.length === 0) return 0;
    const { Plan, CashBalance } = ctx.db.models;
    const ofAccounts = { account_id: due.map(plan => plan.account_id) };
    const plans = await Plan.scope('living').findAll({ where: ofAccounts, order: ['seq'], raw: true });
    const balances = await CashBalance.findAll({ where: ofAccounts, raw: true });
    const debits = await debitsFor(ctx, plans);
    const calendar = ctx.controls.calendar();

    function warningFor(plan) {
      const [run] = upcomingRuns(plan, now, calendar, 1);
      if (!run || run.skipped || run.startsAt <= now) return null;
      const sharesCash = other => other.account_id === plan.account_id && other.currency === plan.currency;
      const { available } = balances.find(sharesCash);
      const need = cashNeeded(plans.filter(sharesCash), { until: run.startsAt, available, debits, now, calendar });
      if (need.shortfall.eq(0)) return null;
      // Plans that are due together share one warning.
      const key = `plan_cash_short ${plan.account_id} ${plan.currency} ${run.date} ${need.needed}`;
      return { ...shortfallNotice(plan, { ...need, date: run.date }), key };
    }

    await ctx.notifications.sendAll(due.map(warningFor).filter(Boolean));
    return due.length;
  });

/** Offers "Invest now", once, when cash from any source covers a run that was skipped for want of it. */
export const offerCatchUps = ctx =>
  ctx.db.transaction(async () => {
    const funded = await claimCatchUps(ctx.db, BATCH);
    if (funded.length > 0) await ctx.notifications.sendAll(funded.map(cashArrivedNotice));
    return funded.length;
  });
