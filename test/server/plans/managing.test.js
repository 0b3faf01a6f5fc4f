import { randomUUID } from 'node:crypto';
import { describe, expect, it, vi } from 'vitest';
import { addDays } from '#core/calendar/dates';
import { accepted } from '../../support/sandbox.js';
import { inNewYork, legsOf, unitsOf } from './planner.js';
import { brolga, openSteadyMarket, reachRun, saver } from './steadyMarket.js';

openSteadyMarket();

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

it("offers example mixes, and grows a mix's payments as Compare grows a fund", async () => {
  const ann = await saver();
  const past = async (legs, currency = 'AUD') => {
    const terms = { legs, currency, amount: '100', frequency: 'monthly', years: 1 };
    return accepted(await ann.post(`${ann.base}/plans/past-growth`, terms)).growth;
  };
  const { items: mixes } = await ann.read('/example-mixes');
  expect(mixes.map(mix => mix.key)).toEqual(['cautious', 'balanced', 'growth', 'all_shares']);
  expect((await past(mixes[0].legs)).fees).toBe('0.00');
  const inUsd = await past(mixes[0].legs, 'USD');
  expect(inUsd.fees / inUsd.money_in).toBeCloseTo(0.005, 3);

  const growth = await past(legsOf({ VOO: 100 }));
  const [{ history }] = await brolga.ctx.catalogue.returns([brolga.ctx.instruments.get('VOO')], { years: 1 });
  const valueOn = date => history.find(step => step.date === date).value;
  const grown = growth.points.slice(0, growth.payments).map(({ date }) => valueOn(growth.to) / valueOn(date));
  // USD 65.00, of which 0.32 is the FX fee.
  expect(Number(growth.value)).toBeCloseTo(grown.reduce((a, b) => a + b) * (64.68 / 0.65), 1);
});
