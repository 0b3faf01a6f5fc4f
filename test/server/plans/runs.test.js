import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { addDays } from '#core/calendar/dates';
import { accepted } from '../../support/sandbox.js';
import { comingWednesday, inNewYork, inSydney, planner, unitsOf } from './planner.js';
import { brolga, openSteadyMarket, reachRun, saver } from './steadyMarket.js';

openSteadyMarket();

const operate = async (name, input) => {
  const result = await brolga.ctx.operations.run(name, input, { actor: 'test' });
  await brolga.settle();
  return result;
};

describe('runs', () => {
  it('carry what is left, and ignore manual orders', async () => {
    const ann = await saver();
    const plan = await ann.plan({ 'VGS.AX': 50, 'VAS.AX': 30, 'NDQ.AX': 20 }, { amount: '200' });
    await reachRun(plan);
    await ann.order({ symbol: 'VAS.AX', qty: '1' });
    for (const week of [1, 2]) await reachRun(plan, week);
    expect((await ann.runs(plan)).map(unitsOf)).toEqual(['1/0/0', '0/1/1', '1/1/1']);
    expect(await ann.read(`/plans/${plan.id}`)).toMatchObject({
      carry: '20.00',
      invested: '580.00',
      next_run: addDays(plan.start_date, 21),
      positions: [{ actual_pct: '48.28' }, { qty: '2' }, { target_pct: '20' }],
    });
    await brolga.pin('VGS.AX', '150');
    expect((await ann.read(`/plans/${plan.id}/growth`)).items).toMatchObject([
      { money_in: '140.00', value: '140.00' },
      { money_in: '290.00', value: '290.00' },
      { money_in: '580.00', value: '600.00' },
    ]);
  });

  it('price a US leg when New York opens, within its budget, however the dollar has moved', async () => {
    const ann = await saver();
    const plan = await ann.plan({ 'VAS.AX': 50, VOO: 50 }, { amount: '200' });
    await reachRun(plan);
    await brolga.pin('AUDUSD', '0.60');
    await brolga.pin('VOO', '597');
    await brolga.setClock(inNewYork(plan.start_date));
    const [run] = await ann.runs(plan);
    expect([unitsOf(run), run.legs[1].spent, run.legs[1].fees]).toEqual(['1/0.1', '99.50', '0.50']);
  });

  it('go on saving up when an evening run can afford no unit at the open', async () => {
    const ann = await saver();
    const today = comingWednesday(brolga);
    await brolga.setClock(inSydney(today, '20:00'));
    const plan = await ann.plan({ 'VAS.AX': 100 });
    accepted(await ann.post(`/plans/${plan.id}/runs`, { approval: ann.approval }));
    await brolga.pin('VAS.AX', '100.30');
    await brolga.setClock(inSydney(addDays(today, 1)));
    expect(await ann.runs(plan)).toMatchObject([
      { carry_change: '100.00', legs: [{ order: { status: 'cancelled' } }] },
    ]);
  });

  it("count a USD plan's money in US dollars, less what has been sold", async () => {
    const ann = await planner(brolga, { cash: { USD: '1000' } });
    const plan = await ann.plan({ VOO: 100 }, { amount: '1000', currency: 'USD' });
    await brolga.setClock(inNewYork(plan.start_date));
    expect(await ann.read(`/plans/${plan.id}`)).toMatchObject({ money_in: '1000.00' });
    await ann.order({ symbol: 'VOO', side: 'sell', qty: '0.5' });
    expect(await ann.read(`/plans/${plan.id}`)).toMatchObject({ invested: '1000.00', money_in: '750.00' });
  });

  it('warn of a shortfall, go oldest first, skip what cash cannot cover, and offer to catch up', async () => {
    const ann = await saver('150');
    const [older, newer] = [await ann.plan({ 'VAS.AX': 100 }), await ann.plan({ 'NDQ.AX': 100 })];
    await brolga.setClock(inSydney(addDays(older.start_date, -3)));
    expect(await ann.notices('plan_cash_short')).toMatchObject([
      { body: expect.stringMatching(/2 plans need AUD 200.00 .* Deposit AUD 50.00/) },
    ]);

    await reachRun(older);
    expect(await ann.runs(older)).toMatchObject([{ outcome: 'placed' }]);
    expect(await ann.runs(newer)).toMatchObject([{ outcome: 'skipped', reason: 'insufficient_cash', legs: [] }]);
    expect(await ann.notices('plan_skipped')).toHaveLength(1);
    expect(await ann.notices('plan_cash_arrived')).toEqual([]);

    await ann.deposit('50');
    expect(await ann.notices('plan_cash_arrived')).toHaveLength(1);
    const extra = { id: randomUUID(), approval: ann.approval };
    await Promise.all([1, 2].map(async () => accepted(await ann.post(`/plans/${newer.id}/runs`, extra))));
    await brolga.settle();
    expect(await ann.runs(newer)).toMatchObject([{ outcome: 'skipped' }, { trigger: 'invest_now', spent: '100.00' }]);
    expect(await ann.read(`/plans/${newer.id}`)).toMatchObject({
      can_catch_up: false,
      next_run: addDays(newer.start_date, 7),
    });
  });

  it('do only the latest after downtime, in market hours', async () => {
    const ann = await saver();
    const plan = await ann.plan({ 'VAS.AX': 100 });
    await brolga.setClock(inSydney(addDays(plan.start_date, 14), '20:00'));
    expect((await ann.runs(plan)).map(run => run.outcome)).toEqual(['missed', 'missed']);
    await brolga.setClock(inSydney(addDays(plan.start_date, 15)));
    expect((await ann.runs(plan)).at(-1)).toMatchObject({ outcome: 'placed', date: addDays(plan.start_date, 14) });
    expect(await ann.notices('plan_missed')).toHaveLength(1);
    expect((await ann.cash('AUD')).available).toBe('900.00');
  });

  it('wait for the feed and the broker, and give up at the close', async () => {
    const ann = await saver();
    const plan = await ann.plan({ 'VAS.AX': 100 });
    await brolga.setFaults({ feed: 'down' });
    await reachRun(plan);
    expect(await ann.read(`/plans/${plan.id}`)).toMatchObject({ waiting_for: 'prices', next_run: plan.start_date });
    await brolga.setFaults({ broker: 'down' });
    await brolga.setFaults({ feed: null });
    await brolga.setClock(inSydney(plan.start_date, '14:00'));
    expect(await ann.runs(plan)).toEqual([]);
    await brolga.setFaults({ broker: null });
    expect(await ann.runs(plan)).toMatchObject([{ spent: '100.00' }]);

    await brolga.setFaults({ broker: 'down' });
    await reachRun(plan, 1);
    await brolga.setClock(inSydney(addDays(plan.start_date, 7), '16:01'));
    await brolga.setFaults({ broker: null });
    expect((await ann.runs(plan))[1]).toMatchObject({ outcome: 'missed', reason: 'outage' });
  });

  it('buy the other legs when one is halted, delisted or unfilled, and return its money', async () => {
    const ann = await saver();
    for (const symbol of ['A200.AX', 'ASIA.AX']) await brolga.pin(symbol, '50');
    const plan = await ann.plan({ 'VAS.AX': 25, 'A200.AX': 25, 'ASIA.AX': 25, 'NDQ.AX': 25 }, { amount: '400' });
    await operate('halt', { symbol: 'A200.AX', reason: 'Announcement' });
    await operate('delist', { symbol: 'ASIA.AX' });
    expect(await ann.notices('plan_leg_delisted')).toHaveLength(1);
    await brolga.pin('NDQ.AX', { last: '50', size: '1' });
    await reachRun(plan);
    await brolga.setClock(inSydney(plan.start_date, '16:01'));
    const [run] = await ann.runs(plan);
    expect(run).toMatchObject({ spent: '150.00', returned: '250.00', carry_change: '0.00' });
    expect(run.legs.map(leg => leg.note ?? leg.order.status)).toEqual([
      'filled',
      'halted',
      'not_tradable',
      'cancelled',
    ]);
    expect(await ann.cash('AUD')).toMatchObject({ available: '850.00', held: '0.00' });

    accepted(await brolga.anonymous.post(`/sandbox/exchange/orders/${run.legs[0].order.id}/bust`));
    expect(await ann.runs(plan)).toMatchObject([{ spent: '50.00', returned: '350.00' }]);
    expect((await ann.read(`/plans/${plan.id}`)).invested).toBe('50.00');
  });

  it('follow a split and a symbol change, and send new money to what is behind', async () => {
    const ann = await saver('2000');
    await brolga.pin('HACK.AX', '20');
    const plan = await ann.plan({ 'HACK.AX': 50, 'NDQ.AX': 50 }, { amount: '200', keep_to_targets: true });
    await reachRun(plan);
    await operate('split', { symbol: 'HACK.AX', from: '1', to: '2' });
    await operate('change-symbol', { symbol: 'HACK.AX', new_symbol: 'CYBR.AX' });
    await brolga.pin('CYBR.AX', '20');
    await reachRun(plan, 1);
    expect((await ann.runs(plan)).map(unitsOf)).toEqual(['5/2', '2/3']);
    expect((await ann.read(`/plans/${plan.id}`)).positions).toMatchObject([
      { symbol: 'CYBR.AX', qty: '12' },
      { qty: '5' },
    ]);
  });

  it('are skipped, with the reason, while the account is restricted', async () => {
    const ann = await saver();
    const plan = await ann.plan({ 'VAS.AX': 100 });
    await operate('restrict', { account_id: ann.account_id, reason: 'Review' });
    await reachRun(plan);
    expect(await ann.notices('plan_skipped')).toMatchObject([{ body: expect.stringContaining('restricted') }]);
  });
});
