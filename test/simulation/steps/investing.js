import { addDays, sydneyDate } from '#core/calendar/dates';
import { CURRENCIES } from '#core/money';
import { ask } from './cash.js';
import { ALL_WARNINGS } from './trading.js';

const MIXES = [{ VOO: '100' }, { 'BHP.AX': '100' }, { AAPL: '33.33', VOO: '33.33', 'BHP.AX': '33.34' }];

const legsOf = (random, share) => Object.entries(random.pick(MIXES)).map(([symbol, pct]) => ({ symbol, [share]: pct }));

const investment = ({ random, approval }) => ({
  amount: String(random.between(10, 900)),
  currency: random.pick(CURRENCIES),
  acknowledged: ALL_WARNINGS,
  approval,
});

/** Starts the investor's plan or, once there is one, pauses or resumes it. */
async function keepPlan(world, investor) {
  const { random, api, plan } = investor;
  const reply = plan
    ? await api.patch(`/plans/${plan.id}`, { state: plan.state === 'active' ? 'paused' : 'active' })
    : await ask(investor, `${investor.path}/plans`, {
        ...investment(investor),
        legs: legsOf(random, 'pct'),
        frequency: 'weekly',
        start_date: addDays(sydneyDate(world.clock.now()), random.between(0, 1)),
      });
  if (reply.status < 300) investor.plan = reply.body;
  return reply;
}

async function investInBasket(world, investor) {
  const basket = await investor.api.post(`${investor.path}/baskets`, {
    name: 'Mix',
    legs: legsOf(investor.random, 'weight'),
  });
  return basket.status < 300 ? ask(investor, `/baskets/${basket.body.id}/runs`, investment(investor)) : basket;
}

export const INVESTING_STEPS = { 'keep a plan': [1.5, keepPlan], 'invest in a basket': [0.7, investInBasket] };
