import { expect, it } from 'vitest';
import { addDays } from '#core/calendar/dates';
import { accepted } from '../../support/sandbox.js';
import { comingWednesday, inSydney, legsOf, unitsOf } from './planner.js';
import { brolga, openSteadyMarket, reachRun, saver } from './steadyMarket.js';

openSteadyMarket();

const coinSaver = cash => saver(cash, { crypto: true });
const notesOf = run => run.legs.map(leg => leg.note);
const limitTo = async (investor, pct) =>
  accepted(await investor.put(`${investor.base}/crypto/strategy-limit`, { strategy_limit_pct: pct }));

it('refuses coins until the account has crypto on', async () => {
  const investor = await saver();
  const basket = { name: 'Coins', legs: legsOf({ 'BTC-USD': '100' }, 'weight') };
  expect((await investor.tryPlan({ 'BTC-USD': '100' })).body.code).toBe('disclosure_required');
  expect((await investor.post(`${investor.base}/baskets`, basket)).body.code).toBe('disclosure_required');
});

it('runs a plan of coins alone at 10:30 in Sydney on a Saturday, and saves up a leg under the minimum', async () => {
  const investor = await coinSaver();
  const saturday = addDays(comingWednesday(brolga), 3);
  const plan = await investor.plan({ 'BTC-USD': '98', 'ETH-USD': '2' }, { start_date: saturday });
  expect(plan.upcoming[0]).toMatchObject({ date: saturday, starts_at: inSydney(saturday, '10:30').toISOString() });
  for (const week of [0, 1]) await reachRun(plan, week);
  const runs = await investor.runs(plan);
  expect(runs.map(notesOf)).toEqual([
    [null, 'too_small'],
    [null, null],
  ]);
  expect(runs[1].legs.map(leg => leg.order.status)).toEqual(['filled', 'filled']);
  expect(runs[1].legs[1].carry_before).toBe('2.00');
});

it('stops only the coin legs while the risk warning is not accepted', async () => {
  const investor = await coinSaver();
  const plan = await investor.plan({ 'NDQ.AX': '50', 'BTC-USD': '50' });
  const { user_id } = await brolga.ctx.db.models.Account.findByPk(investor.account_id);
  await brolga.ctx.db.models.Disclosure.destroy({ where: { user_id, kind: 'crypto' } });
  expect((await investor.tryPlan({ 'BTC-USD': '100' })).body.code).toBe('disclosure_required');
  await reachRun(plan);
  expect((await investor.notices('plan_invested'))[0].body).toContain('risk warning has not been accepted');
  await brolga.ctx.disclosures.accept(user_id, 'crypto');
  await reachRun(plan, 1);
  const [stopped, resumed] = await investor.runs(plan);
  expect([unitsOf(stopped), stopped.returned]).toEqual(['1/0', '50.00']);
  expect(notesOf(resumed)).toEqual([null, null]);
});

it('leaves out the coin legs that would pass the strategy limit, counting earlier legs and plans', async () => {
  const investor = await coinSaver('1000');
  await limitTo(investor, '10');
  const mix = [{ 'BTC-USD': '30', 'ETH-USD': '45', 'NDQ.AX': '25' }, { amount: '200' }];
  expect(notesOf(await investor.preview(...mix))).toEqual([null, 'strategy_limit', null]);
  const [first, second] = [await investor.plan(...mix), await investor.plan({ 'BTC-USD': '100' }, { amount: '50' })];
  await reachRun(first);
  const [[one], [other]] = [await investor.runs(first), await investor.runs(second)];
  expect([notesOf(one), one.returned]).toEqual([[null, 'strategy_limit', null], '90.00']);
  expect([notesOf(other), other.returned]).toEqual([['strategy_limit'], '50.00']);
  for (const { body } of await investor.notices('plan_invested')) expect(body).toContain('strategy limit');
});

it('buys a basket of coins at any hour, within the strategy limit', async () => {
  const investor = await coinSaver('1000');
  await limitTo(investor, '10');
  await brolga.setClock(inSydney(addDays(comingWednesday(brolga), 4), '03:00'));
  const legs = legsOf({ 'BTC-USD': '100' }, 'weight');
  const basket = accepted(await investor.post(`${investor.base}/baskets`, { name: 'Coins', legs }));
  const invest = () =>
    investor.post(`/baskets/${basket.id}/runs`, { amount: '80', currency: 'AUD', approval: investor.approval });
  const together = await Promise.all([invest(), invest()]);
  expect(together.filter(reply => reply.status === 201)).toHaveLength(1);
  await brolga.settle();
  expect((await invest()).body.code).toBe('strategy_limit');
});
