import { cashNeeded, upcomingRuns } from '#core/plans/timetable';
import { cashArrivedNotice, shortfallNotice } from './runs/notices.js';

const BATCH = 200;

export const addressedTo = (plan, notice) => ({ ...notice, user_id: plan.user_id, account_id: plan.account_id });

/** Three days before a run, says what to deposit if the account's plans together will be short. */
export const warnOfShortfalls = (ctx, now) =>
  ctx.db.transaction(async () => {
    const due = await ctx.db.query(
      `UPDATE plans SET warn_at = NULL WHERE id = ANY(ARRAY(
         SELECT id FROM plans WHERE warn_at <= $1 ORDER BY warn_at LIMIT $2 FOR NO KEY UPDATE SKIP LOCKED))
       RETURNING *`,
      [now, BATCH],
    );
    if (due.length === 0) return 0;
    const { Plan, CashBalance } = ctx.db.models;
    const ofAccounts = { account_id: due.map(plan => plan.account_id) };
    const plans = await Plan.findAll({ where: { ...ofAccounts, deleted_at: null }, order: ['seq'], raw: true });
    const balances = await CashBalance.findAll({ where: ofAccounts, raw: true });
    const calendar = ctx.controls.calendar();

    function warningFor(plan) {
      const [run] = upcomingRuns(plan, now, calendar, 1);
      if (!run || run.skipped || run.startsAt <= now) return null;
      const sharesCash = other => other.account_id === plan.account_id && other.currency === plan.currency;
      const { available } = balances.find(sharesCash);
      const need = cashNeeded(plans.filter(sharesCash), { until: run.startsAt, available, now, calendar });
      if (need.shortfall.eq(0)) return null;
      // Plans that are due together share one warning.
      const key = `plan_cash_short ${plan.account_id} ${plan.currency} ${run.date} ${need.needed}`;
      return addressedTo(plan, { ...shortfallNotice(plan, { ...need, date: run.date }), key });
    }

    await ctx.notifications.sendAll(due.map(warningFor).filter(Boolean));
    return due.length;
  });

/** Offers "Invest now", once, when cash from any source covers a run that was skipped for want of it. */
export const offerCatchUps = ctx =>
  ctx.db.transaction(async () => {
    const funded = await ctx.db.query(
      `UPDATE plans SET catch_up = 'offered' WHERE id = ANY(ARRAY(
         SELECT id FROM plans JOIN cash_balances USING (account_id, currency)
         WHERE catch_up = 'awaiting_cash' AND available >= amount LIMIT $1 FOR NO KEY UPDATE OF plans SKIP LOCKED))
       RETURNING *`,
      [BATCH],
    );
    if (funded.length > 0)
      await ctx.notifications.sendAll(funded.map(plan => addressedTo(plan, cashArrivedNotice(plan))));
    return funded.length;
  });
