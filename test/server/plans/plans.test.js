import { randomUUID } from 'node:crypto';
import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, it, vi } from 'vitest';
import { addDays } from '#core/calendar/dates';
import { accepted, startTestSandbox } from '../../support/sandbox.js';
import { comingWednesday, inNewYork, inSydney, legsOf, planner, unitsOf } from './planner.js';

const PRICES = {
  AUDUSD: '0.65',
  'VAS.AX': '100',
  'VGS.AX': '140',
  'NDQ.AX': '50',
  'IVV.AX': '60',
  'BHP.AX': '40',
  VOO: '500',
};

let brolga;
const saver = (AUD = '1000', more) => planner(brolga, { cash: { AUD }, ...more });
const operate = async (name, input) => {
  const result = await brolga.ctx.operations.run(name, input, { actor: 'test' });
  await brolga.settle();
  return result;
};
const reachRun = (plan, week = 0) => brolga.setClock(inSydney(addDays(plan.start_date, week * 7)));

beforeAll(async () => {
  brolga = await startTestSandbox({ now: '2027-02-01T00:00:00Z' });
});
beforeEach(async () => {
  for (const [symbol, last] of Object.entries(PRICES)) brolga.exchange.pins.set(symbol, { bid: last, ask: last, last });
  await brolga.settle();
});
// Plans of earlier tests would otherwise go on running, and take the units that a later test pins.
afterEach(() => brolga.ctx.db.query('UPDATE plans SET check_at = NULL, warn_at = NULL, waiting_for = NULL'));
afterAll(() => brolga.close());

describe('saving a plan', () => {
  it('refuses bad terms with a reason, and saves nothing', async () => {
    const ann = await saver();
    const refusal = async (...terms) => (await ann.tryPlan(...terms)).body.code;
    const one = { 'VAS.AX': 100 };
    expect(await refusal({ 'VAS.AX': 60, 'VGS.AX': 30 })).toBe('weights_not_100');
    expect(await refusal(one, { amount: '9.99' })).toBe('below_minimum');
    expect(await refusal(one, { approval: { method: 'password', password: 'not my password' } })).toBe(
      'approval_failed',
    );
    for (const terms of [
      [{ 'VAS.AX': 100, 'VGS.AX': 0 }],
      [{ 'VAS.AX': '33.333', 'VGS.AX': '66.667' }],
      [{ 'VAS.AX': 50, ' vas.ax': 50 }],
      [{ 'BTC-USD': 100 }],
      [{ NOSUCH: 100 }],
      [{}],
      [one, { start_date: '2027-01-04' }],
      [one, { start_date: '2027-02-30' }],
      [one, { start_date: '9999-12-31' }],
    ]) {
      expect(await refusal(...terms)).toBe('invalid_request');
    }
    expect((await ann.read(`${ann.base}/plans`)).items).toEqual([]);
    const waiting = await saver('0', { account_type: 'smsf', state: 'pending_review' });
    expect((await waiting.tryPlan({ 'VAS.AX': 60 })).body).toMatchObject({ code: 'pending_review' });
  });

  it('is safe to send again, and is private to its owner', async () => {
    const [ann, bob] = [await saver(), await saver()];
    const id = randomUUID();
    await Promise.all([1, 2].map(() => ann.plan({ 'VAS.AX': 100 }, { id })));
    expect((await ann.read(`${ann.base}/plans`)).items).toHaveLength(1);
    const attempts = [
      bob.get(`/plans/${id}`),
      bob.get(`/plans/${id}/runs`),
      bob.delete(`/plans/${id}`),
      bob.tryPlan({ VOO: 100 }, { id }),
    ];
    expect((await Promise.all(attempts)).map(reply => reply.status)).toEqual([404, 404, 404, 404]);
  });

  it('makes an edit once, and never after it was called off', async () => {
    const ann = await saver();
    const { id } = await ann.plan({ 'VAS.AX': 100 });
    const [first, second, late] = [randomUUID(), randomUUID(), randomUUID()];
    const edit = async (editId, amount) =>
      (await ann.patch(`/plans/${id}`, { edit_id: editId, amount, approval: ann.approval })).body;
    expect(await edit(first, '1000')).toMatchObject({ edit_id: first, amount: '1000.00' });
    expect((await edit(first, '200')).code).toBe('id_in_use');
    await edit(second, '200');
    expect(await edit(first, '1000')).toMatchObject({ edit_id: second, amount: '200.00' });

    await ann.post(`${ann.base}/cancelled-requests`, { makes: 'plan_edits', request_id: late });
    expect((await edit(late, '5000')).code).toBe('id_in_use');
    expect((await ann.patch(`/plans/${id}`, { state: 'paused' })).body).toMatchObject({
      edit_id: second,
      amount: '200.00',
    });
  });

  it('refuses an id that is repeated with other terms', async () => {
    const ann = await saver();
    const { id } = await ann.plan({ 'VAS.AX': 100 }, { id: randomUUID(), amount: '1000' });
    expect((await ann.tryPlan({ 'VAS.AX': 100 }, { id, amount: '100' })).body.code).toBe('id_in_use');
    expect((await ann.tryPlan({ 'NDQ.AX': 100 }, { id, amount: '1000' })).body.code).toBe('id_in_use');
    expect((await ann.read(`${ann.base}/plans`)).items).toMatchObject([{ id, amount: '1000.00' }]);
  });

  it('needs a leveraged fund acknowledged when it is approved, and then runs unasked', async () => {
    const ann = await saver();
    await brolga.pin('GEAR.AX', '25');
    const warnings = [{ code: 'leveraged_fund', symbol: 'GEAR.AX' }];
    const refusal = { code: 'warning_unacknowledged', warnings };
    expect((await ann.preview({ 'GEAR.AX': 100 })).warnings).toMatchObject(warnings);
    expect((await ann.tryPlan({ 'GEAR.AX': 100 })).body).toMatchObject(refusal);

    const plan = await ann.plan({ 'VAS.AX': 100 });
    const edit = { legs: legsOf({ 'GEAR.AX': 100 }), approval: ann.approval };
    expect((await ann.patch(`/plans/${plan.id}`, edit)).body).toMatchObject(refusal);
    accepted(await ann.patch(`/plans/${plan.id}`, { ...edit, acknowledged: ['leveraged_fund'] }));
    await reachRun(plan);
    expect((await ann.runs(plan)).map(unitsOf)).toEqual(['4']);
    expect((await ann.post(`/plans/${plan.id}/runs`, { approval: ann.approval })).body).toMatchObject(refusal);
    accepted(await ann.patch(`/plans/${plan.id}`, { state: 'paused' }));
  });

  it('previews exactly what the run then does', async () => {
    const ann = await saver();
    const terms = [{ 'VAS.AX': 50, 'BHP.AX': 20, VOO: 30 }, { amount: '300' }];
    const preview = await ann.preview(...terms);
    expect(preview).toMatchObject({ spent: '229.55', fees: '1.45', carry_change: '69.00', returned: '0.00' });
    expect(preview.upcoming).toHaveLength(6);
    expect(preview.warnings).toMatchObject([{ symbol: 'BHP.AX', message: expect.stringContaining('1.67%') }]);

    const plan = await ann.plan(...terms);
    await reachRun(plan);
    expect(await ann.runs(plan)).toMatchObject([{ in_open_orders: '90.00', finished_at: null }]);
    await brolga.setClock(inNewYork(plan.start_date, '09:29'));
    expect((await ann.runs(plan))[0].legs[2].order.status).toBe('submitted');
    await brolga.setClock(inNewYork(plan.start_date, '09:31'));
    const [run] = await ann.runs(plan);
    expect(run).toMatchObject({ spent: preview.spent, fees: preview.fees, carry_change: preview.carry_change });
    expect(unitsOf(run)).toBe(preview.legs.map(leg => leg.qty).join('/'));
    expect(await ann.notices('plan_invested')).toMatchObject([
      {
        body: 'Bought 1 VAS.AX, 1 BHP.AX, 0.11642 VOO for AUD 229.55, plus AUD 1.45 in fees. AUD 69.00 is carried to the next run.',
      },
    ]);
  });
});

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

describe('stopping a plan on its run day', () => {
  const STOPS = [
    ['pausing', (ann, plan) => ann.patch(`/plans/${plan.id}`, { state: 'paused' })],
    ['deleting', (ann, plan) => ann.delete(`/plans/${plan.id}`)],
  ];
  const mixedPlan = ann => ann.plan({ 'VAS.AX': 50, VOO: 50 }, { amount: '200' });
  const statusesOf = async (ann, plan) => (await ann.runs(plan)).flatMap(run => run.legs.map(leg => leg.order.status));

  it.each(STOPS)("by %s cancels its unsent order, and no other plan's", async (name, stop) => {
    const ann = await saver();
    const [stopped, other] = [await mixedPlan(ann), await mixedPlan(ann)];
    await reachRun(stopped);
    accepted(await stop(ann, stopped));
    expect(await ann.cash('AUD')).toMatchObject({ available: '700.00', held: '100.00' });
    await brolga.setClock(inNewYork(stopped.start_date));
    expect(await statusesOf(ann, stopped)).toEqual(['filled', 'cancelled']);
    expect(await ann.runs(stopped)).toMatchObject([{ spent: '100.00', returned: '100.00', carry_change: '0.00' }]);
    expect(await statusesOf(ann, other)).toEqual(['filled', 'filled']);
  });

  /** Lets `interrupt` commit after a job has chosen its work, and just before that work reaches the books. */
  function interruptBooks(method, isTheWork, interrupt) {
    const { books } = brolga.ctx;
    const original = books[method];
    const spy = vi.spyOn(books, method).mockImplementation(async (...given) => {
      if (isTheWork(...given)) {
        spy.mockRestore();
        accepted(await interrupt());
      }
      return original(...given);
    });
  }
  const loads = (command, id) => command.load?.some(({ by }) => by.id === id);

  it.each(STOPS)('by %s wins over a scheduler or a sender that has already read it', async (name, stop) => {
    const ann = await saver();
    const [early, late] = [await mixedPlan(ann), await mixedPlan(ann)];
    interruptBooks(
      'run',
      command => loads(command, early.id),
      () => stop(ann, early),
    );
    await reachRun(early);
    expect(await ann.runs(early)).toEqual([]);

    const { order } = (await ann.runs(late))[0].legs[1];
    interruptBooks(
      'runTogether',
      commands => commands.some(command => loads(command, order.id)),
      () => stop(ann, late),
    );
    await brolga.setClock(inNewYork(late.start_date));
    expect(await statusesOf(ann, late)).toEqual(['filled', 'cancelled']);
    expect(await ann.cash('AUD')).toMatchObject({ available: '900.00', held: '0.00' });
  });

  it('leaves an order that has been sent working', async () => {
    const ann = await saver();
    const plan = await ann.plan({ 'NDQ.AX': 100 });
    await brolga.pin('NDQ.AX', { last: '50', size: '1' });
    await reachRun(plan);
    accepted(await ann.patch(`/plans/${plan.id}`, { state: 'paused' }));
    await brolga.pin('NDQ.AX', '50');
    expect((await ann.runs(plan)).map(unitsOf)).toEqual(['2']);
  });
});

it('skips, pauses, edits, ends and deletes a plan, keeping holdings and history', async () => {
  const ann = await saver('1000', { account_type: 'trust' });
  const plan = await ann.plan({ 'VAS.AX': 100 });
  const week = count => addDays(plan.start_date, count * 7);
  const change = async changes => (await ann.patch(`/plans/${plan.id}`, changes)).body;

  expect(await change({ skip_next: true })).toMatchObject({ skip_next: true, next_run: week(1) });
  await reachRun(plan);
  expect(await change({ state: 'paused' })).toMatchObject({ skip_next: false, next_run: null });
  await reachRun(plan, 1);
  expect((await change({ state: 'active' })).next_run).toBe(week(2));
  expect((await change({ amount: '200' })).code).toBe('approval_failed');
  await change({ amount: '200', end_date: week(2), approval: ann.approval });
  await reachRun(plan, 2);
  expect(await ann.read(`/plans/${plan.id}`)).toMatchObject({ has_ended: true, next_run: null });
  await reachRun(plan, 3);
  expect((await change({ end_date: null, approval: ann.approval })).next_run).toBe(week(4));

  accepted(await ann.delete(`/plans/${plan.id}`));
  await reachRun(plan, 4);
  expect((await ann.get(`/plans/${plan.id}`)).status).toBe(404);
  expect(await ann.runs(plan)).toMatchObject([{ reason: 'by_request' }, { date: week(2), spent: '200.00' }]);
  expect((await ann.read(`${ann.base}/positions`)).items).toMatchObject([{ symbol: 'VAS.AX', qty: '2' }]);
});
