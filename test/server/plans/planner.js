import { expect } from 'vitest';
import { addDays, instantAt, NEW_YORK, SYDNEY, sydneyDate, weekdayOf } from '#core/calendar/dates';
import { sum } from '#core/money';
import { RUN_FIGURES } from '#core/plans/runSums';
import { accepted } from '../../support/sandbox.js';

export const inSydney = (date, time = '10:31') => instantAt(date, time, SYDNEY);
export const inNewYork = (date, time = '10:31') => instantAt(date, time, NEW_YORK);
export const legsOf = (percentages, field = 'pct') =>
  Object.entries(percentages).map(([symbol, pct]) => ({ symbol, [field]: pct }));

/** A Wednesday at least five days off. No market is closed on a Wednesday from February 2027 to January 2028. */
export function comingWednesday(brolga) {
  const soonest = addDays(sydneyDate(brolga.ctx.clock.now()), 5);
  return addDays(soonest, (10 - weekdayOf(soonest)) % 7);
}

export const expectSumHolds = run => expect(sum(RUN_FIGURES.map(figure => run[figure])).toFixed(2)).toBe(run.amount);

/** An investor with the steps that tests of plans share. Every run that it reads is checked to add up. */
export async function planner(brolga, request) {
  const investor = await brolga.investor(request);
  const base = `/accounts/${investor.account_id}`;
  const read = async path => accepted(await investor.get(path));
  const termsOf = (percentages, terms) => ({
    legs: legsOf(percentages),
    amount: '100',
    currency: 'AUD',
    frequency: 'weekly',
    start_date: comingWednesday(brolga),
    ...terms,
  });
  const tryPlan = (...terms) => investor.post(`${base}/plans`, { approval: investor.approval, ...termsOf(...terms) });
  return {
    ...investor,
    base,
    read,
    tryPlan,
    plan: async (...terms) => accepted(await tryPlan(...terms)),
    preview: async (...terms) => accepted(await investor.post(`${base}/plans/preview`, termsOf(...terms))),
    /** Oldest first. */
    async runs(plan) {
      const { items } = await read(`/plans/${plan.id}/runs?limit=200`);
      items.forEach(expectSumHolds);
      return items.reverse();
    },
    cash: async currency => (await read(`${base}/cash`)).items.find(balance => balance.currency === currency),
    notices: async kind => (await read('/notifications')).items.filter(notice => notice.kind === kind),
    deposit: amount => brolga.anonymous.post('/sandbox/bank/deposits', { account_id: investor.account_id, amount }),
  };
}

export const unitsOf = run => run.legs.map(leg => leg.order?.filled_qty ?? '0').join('/');
