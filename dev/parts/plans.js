import { sydneyDate } from '#core/calendar/dates';
import { occurrencesFrom } from '#core/plans/schedule';
import { accepted } from '../apiClient.js';
import { payByBank } from './transfers.js';

const PLAN = {
  name: 'Core portfolio',
  amount: '500',
  currency: 'AUD',
  frequency: 'fortnightly',
  legs: [
    { symbol: 'BGBL.AX', pct: '40' },
    { symbol: 'A200.AX', pct: '30' },
    { symbol: 'QUAL.AX', pct: '20' },
    { symbol: 'VAF.AX', pct: '10' },
  ],
};

const BASKET = {
  name: 'US dividends',
  legs: [
    { symbol: 'SCHD', weight: '50' },
    { symbol: 'VIG', weight: '30' },
    { symbol: 'VYM', weight: '20' },
  ],
};

/** The main login's plan, with a year of runs by the real scheduler, and a basket. */
export function story({ ctx, past, deposit, bank }, { main }) {
  const startedAt = past.session('ASX', 368);
  const schedule = { ...PLAN, markets: ['ASX'], start_date: sydneyDate(startedAt), end_date: sydneyDate(past.end) };
  const runs = [...occurrencesFrom(schedule, schedule.start_date, ctx.controls.calendar())];
  const post = async (path, body) => accepted(await main.post(path, { ...body, approval: main.approval }));

  async function startPlan() {
    await payByBank({ ctx, bank }, { account_id: main.account_id, amount: '13500.00', currency: 'AUD' });
    await post(`/accounts/${main.account_id}/plans`, { ...PLAN, start_date: schedule.start_date });
  }

  async function buyBasket() {
    await deposit(main.account, { USD: '1500' });
    const basket = await post(`/accounts/${main.account_id}/baskets`, BASKET);
    await post(`/baskets/${basket.id}/runs`, { amount: '1500', currency: 'USD' });
  }

  return [
    { at: startedAt, run: startPlan },
    ...runs.slice(1).map(run => ({ at: run.startsAt })),
    { at: past.session('US', 110), run: buyBasket },
  ];
}
