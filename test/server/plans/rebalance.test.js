import { randomUUID } from 'node:crypto';
import { afterEach, beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { addDays } from '#core/calendar/dates';
import { audit } from '../../../server/src/office/system/audit.js';
import { join, otherOfficer } from '../../support/members.js';
import { accepted } from '../../support/sandbox.js';
import { comingWednesday, inNewYork, inSydney, legsOf } from './planner.js';
import { brolga, openSteadyMarket, saver } from './steadyMarket.js';

const GOOD_FRIDAY = '2027-03-26';

openSteadyMarket();

let today;
beforeEach(async () => {
  today = comingWednesday(brolga);
  // Some tests trade until the Friday.
  if (addDays(today, 2) === GOOD_FRIDAY) today = addDays(today, 7);
  await brolga.setClock(inSydney(today));
});
afterEach(async () => expect((await audit(brolga.ctx)).problems).toEqual([]));

const tradesOf = trades => trades.map(({ qty, symbol }) => `${qty} ${symbol}`);
const operate = (name, input) => brolga.ctx.operations.run(name, input, { actor: 'test' });

/** Gives what resumes it. */
async function halt(symbol) {
  await operate('halt', { symbol, reason: 'News pending' });
  let resumed;
  const resume = () => (resumed ??= operate('resume', { symbol }));
  onTestFinished(resume);
  return resume;
}

function stepsFor(ann, path) {
  const preview = async (body = {}) => accepted(await ann.post(`${path}/rebalances/preview`, body));
  const send = ({ sales }, more, who = ann) =>
    who.post(`${path}/rebalances`, { sales, approval: who.approval, ...more });
  return {
    path,
    preview,
    send,
    units: async () => tradesOf((await ann.read(path)).positions),
    async rebalance(who) {
      const { id } = accepted(await send(await preview(), {}, who));
      await brolga.settle();
      return () => ann.read(`/rebalances/${id}`);
    },
  };
}

async function investedBasket(ann, weights, amount) {
  const { id } = accepted(await ann.post(`${ann.base}/baskets`, { name: 'Core', legs: legsOf(weights, 'weight') }));
  accepted(await ann.post(`/baskets/${id}/runs`, { amount, currency: 'AUD', approval: ann.approval }));
  await brolga.settle();
  return stepsFor(ann, `/baskets/${id}`);
}

/** 10 VAS and 20 NDQ, after which VAS goes from 100 to 250. */
async function driftedBasket(ann) {
  const basket = await investedBasket(ann, { 'VAS.AX': 50, 'NDQ.AX': 50 }, '2000');
  await brolga.pin('VAS.AX', '250');
  return basket;
}

it("sells a basket's own units, shows the gain of the parcels that the sale uses, and does it once", async () => {
  const ann = await saver('5000');
  await brolga.pin('VAS.AX', '80');
  const older = await investedBasket(ann, { 'VAS.AX': 100 }, '400');
  await brolga.pin('VAS.AX', '100');
  const basket = await driftedBasket(ann);

  const preview = await basket.preview();
  expect([tradesOf(preview.sales), tradesOf(preview.buys)]).toEqual([['3 VAS.AX'], ['15 NDQ.AX']]);
  expect(preview).toMatchObject({
    gain_aud: '510.00',
    legs: [
      { actual_pct: '71.43', after_pct: '50' },
      { actual_pct: '28.57', after_pct: '50' },
    ],
    without_selling: { amount: '2000.00', runs: 36, runs_keeping_to_targets: 1 },
  });

  const id = randomUUID();
  await Promise.all([1, 2].map(async () => accepted(await basket.send(preview, { id }))));
  await brolga.settle();
  expect(accepted(await basket.send(preview, { id }))).toMatchObject({ state: 'done', sums: preview.sums });
  expect((await basket.send(preview)).body.code).toBe('changed');

  expect([await basket.units(), await older.units()]).toEqual([['7 VAS.AX', '35 NDQ.AX'], ['5 VAS.AX']]);
  expect(await ann.read(basket.path)).toMatchObject({ money_in: '2000.00', value: '3500.00' });
  expect((await ann.read(`${ann.base}/parcels/VAS.AX`)).realised_aud).toBe('510.00');
  expect((await ann.cash('AUD')).available).toBe('2600.00');
  expect(await ann.notices('rebalance_finished')).toMatchObject([{ body: 'Sold 3 VAS.AX. Bought 15 NDQ.AX.' }]);
  expect((await ann.read(`${ann.base}/orders`)).items[0]).toMatchObject({ purpose: 'rebalance', source_name: 'Core' });
});

it('leaves units that a stop has set aside, and refuses to sell more than the basket is over by', async () => {
  const ann = await saver('2000');
  const basket = await driftedBasket(ann);
  const unhindered = await basket.preview();
  for (const sale of [
    { symbol: 'VAS.AX', qty: '5' },
    { symbol: 'NDQ.AX', qty: '1' },
    { symbol: 'NOPE', qty: '1' },
  ])
    expect((await basket.send({ sales: [sale] })).body.code).toBe('changed');

  const stop = { symbol: 'VAS.AX', qty: '9', stop_price: '5', approval: ann.approval };
  accepted(await ann.post(`${ann.base}/stops`, stop));
  expect((await basket.send(unhindered)).body.code).toBe('insufficient_position');
  const preview = await basket.preview();
  expect([tradesOf(preview.sales), preview.legs[0].note]).toEqual([['1 VAS.AX'], 'set_aside']);
});

it('sells nothing that is halted, nor for the sake of it', async () => {
  const ann = await saver('2000');
  const basket = await driftedBasket(ann);
  const approved = await basket.preview();
  for (const symbol of ['VAS.AX', 'NDQ.AX']) {
    const resume = await halt(symbol);
    expect((await basket.preview()).sales, symbol).toEqual([]);
    expect((await basket.send(approved)).body.code, symbol).toBe('changed');
    await resume();
  }
});

it('rebalances a paused plan, which stays paused', async () => {
  const ann = await saver('2000');
  const { id } = await ann.plan({ 'VAS.AX': 50, 'NDQ.AX': 50 });
  const plan = stepsFor(ann, `/plans/${id}`);
  accepted(await ann.post(`${plan.path}/runs`, { amount: '2000', approval: ann.approval }));
  await brolga.pin('VAS.AX', '100');
  accepted(await ann.patch(plan.path, { state: 'paused' }));
  await brolga.pin('VAS.AX', '250');
  expect((await (await plan.rebalance())()).state).toBe('done');
  expect(await plan.units()).toEqual(['7 VAS.AX', '35 NDQ.AX']);
  expect(await ann.read(plan.path)).toMatchObject({ state: 'paused', next_run: null });
});

it('sells what has left the mix only when asked', async () => {
  const ann = await saver('2000');
  const basket = await driftedBasket(ann);
  accepted(await ann.patch(basket.path, { legs: legsOf({ 'NDQ.AX': 100 }, 'weight') }));
  expect(await basket.preview()).toMatchObject({ sales: [], removed: ['VAS.AX'] });
  accepted(await basket.send(await basket.preview({ sells_removed: true })));
  await brolga.settle();
  expect(await basket.units()).toEqual(['70 NDQ.AX']);
});

it('sells nothing for a coin that the strategy limit bars, and converts for one that it allows', async () => {
  const ann = await saver('2000', { crypto: true });
  const limitTo = pct => ann.put(`${ann.base}/crypto/strategy-limit`, { strategy_limit_pct: pct });
  const basket = await investedBasket(ann, { 'VAS.AX': 50, 'BTC-USD': 50 }, '2000');
  await brolga.pin('VAS.AX', '250');
  await limitTo('30');
  expect(await basket.preview()).toMatchObject({ sales: [], legs: [{ note: null }, { note: 'strategy_limit' }] });
  await limitTo('60');
  expect(await (await basket.rebalance())()).toMatchObject({
    state: 'done',
    conversion: { amount: '750.00', currency: 'AUD', fee: '3.75', to_amount: '485.06' },
    buys: [{ symbol: 'BTC-USD', cost: '485.06' }],
  });
});

describe('while a sale waits for New York', () => {
  /** A plan that has sold VAS, has VOO queued, and is to buy NDQ. */
  async function halfSold(request, approverFor) {
    const ann = await saver('4000', request);
    const terms = { amount: '100', start_date: addDays(today, 400) };
    const { id } = await ann.plan({ 'VAS.AX': 25, VOO: 25, 'NDQ.AX': 50 }, terms);
    const plan = stepsFor(ann, `/plans/${id}`);
    accepted(await ann.post(`${plan.path}/runs`, { amount: '4000', approval: ann.approval }));
    expect((await ann.post(`${plan.path}/rebalances/preview`, {})).body.code).toBe('wrong_state');
    await brolga.settle();
    await brolga.setClock(inNewYork(today));
    today = addDays(today, 1);
    await brolga.setClock(inSydney(today, '10:10'));
    await brolga.pin('VAS.AX', '200');
    await brolga.pin('VOO', '1000');
    const read = await plan.rebalance(await approverFor?.(ann));
    expect(await read()).toMatchObject({ state: 'selling', sums: [{ held: '600.00' }, { sold: '0.00' }] });
    return { ann, plan, read };
  }

  it('holds the proceeds from a run that falls due, and buys with both currencies after a restart', async () => {
    const { ann, read } = await halfSold();
    const other = await ann.plan({ 'NDQ.AX': 100 }, { start_date: today });
    await brolga.setClock(inSydney(today));
    expect(await ann.runs(other)).toMatchObject([{ outcome: 'skipped' }]);

    await brolga.restart();
    await brolga.setClock(inNewYork(today));
    expect((await read()).state).toBe('buying');
    await brolga.setClock(inSydney(addDays(today, 1)));
    const done = await read();
    expect([done.state, tradesOf(done.buys), done.conversion.currency]).toEqual(['done', ['21 NDQ.AX'], 'USD']);
    for (const { currency, returned } of done.sums)
      expect(await ann.cash(currency)).toMatchObject({ available: returned, held: '0.00' });
  });

  it('buys only with what a corrected sale and a cancelled one really brought', async () => {
    const { ann, plan, read } = await halfSold();
    const [sold, queued] = (await read()).sales.map(sale => sale.order.id);
    const fills = await brolga.ctx.db.models.Fill.findAll({ where: { order_id: sold } });
    for (const [at, { reports }] of fills.entries()) {
      const [[execId]] = reports;
      const change = at === 0 ? { kind: 'correction', qty: '1', price: '200' } : { kind: 'bust' };
      const line = { ...change, order_id: sold, exec_id: `again ${execId}`, ref_exec_id: execId };
      await operate('settle-order', line);
    }
    expect((await ann.cash('AUD')).held).toBe('200.00');
    accepted(await ann.post(`/orders/${queued}/cancel`));
    await brolga.settle();
    expect(await read()).toMatchObject({ state: 'done', buys: [{ qty: '4' }] });
    expect((await plan.units())[0]).toBe('9 VAS.AX');
    expect((await ann.read(ann.base)).state).toBe('active');
  });

  const cancelQueued = async ({ ann, read }) => {
    accepted(await ann.post(`/orders/${(await read()).sales[1].order.id}/cancel`));
    await brolga.settle();
  };

  it('buys with what the other sale brought, when the waiting one meets a halt', async () => {
    const { ann, read } = await halfSold();
    await halt('VOO');
    await brolga.setClock(inNewYork(today));
    await brolga.setClock(inSydney(addDays(today, 1)));
    expect(await read()).toMatchObject({
      state: 'done',
      sales: [{ qty: '3' }, { qty: '0', order: { status: 'rejected' } }],
      buys: [{ symbol: 'NDQ.AX', qty: '12' }],
    });
    expect(await ann.notices('rebalance_finished')).toMatchObject([{ title: 'Your plan was not fully rebalanced' }]);
  });

  it.each([
    ['buys once it resumes', true, { buys: [{ qty: '12' }], sums: [{ returned: '0.00' }, {}] }],
    ['frees them after a day', false, { buys: [{ qty: '0', note: 'halted' }], sums: [{ returned: '600.00' }, {}] }],
  ])('holds the proceeds while what it is to buy is halted, and %s', async (title, resumes, outcome) => {
    const made = await halfSold();
    const resume = await halt('NDQ.AX');
    await cancelQueued(made);
    await brolga.setClock(inSydney(today, '15:00'));
    expect(await made.read()).toMatchObject({ state: 'selling', sums: [{ held: '600.00' }, {}] });

    if (resumes) await resume();
    await brolga.setClock(resumes ? inSydney(today, '15:02') : inSydney(addDays(today, 1)));
    expect(await made.read()).toMatchObject({ state: 'done', ...outcome });
    expect((await made.ann.cash('AUD')).held).toBe('0.00');
  });

  it('stands still after a restore, is on the checklist, and then buys only if it was not marked', async () => {
    const marked = await halfSold();
    const resume = await halt('NDQ.AX');
    await cancelQueued(marked);
    await resume();
    const bob = await saver('2000');
    await brolga.pin('VAS.AX', '100');
    const basket = await driftedBasket(bob);
    await brolga.ctx.jobs.stop();
    const unmarked = accepted(await basket.send(await basket.preview()));

    const { message } = await operate('hold-after-restore', {});
    brolga.ctx.jobs.start();
    const { id } = await marked.read();
    for (const listed of [id, unmarked.id]) expect(message).toContain(listed);
    await brolga.setClock(inSydney(today, '11:00'));
    expect(await marked.read()).toMatchObject({ state: 'selling', buys: [] });

    await operate('mark-run', { id });
    await operate('release-hold', { confirm: true });
    await brolga.setClock(inSydney(today, '11:05'));
    expect(await marked.read()).toMatchObject({ state: 'stopped', reason: 'restored', buys: [] });
    expect((await marked.ann.cash('AUD')).held).toBe('0.00');
    expect(await basket.units()).toEqual(['7 VAS.AX', '35 NDQ.AX']);
  });

  const STOPS = {
    plan_paused: ({ ann, plan }) => ann.patch(plan.path, { state: 'paused' }),
    by_request: ({ ann }, { id }) => ann.post(`/rebalances/${id}/cancel`),
    source_deleted: ({ ann, plan }) => ann.delete(plan.path),
    approver_left: ({ ann }, rebalance, approver) => ann.delete(`${ann.base}/members/${approver.user_id}`),
    restored: (unused, { id }) => brolga.ctx.plans.markRebalanced(id),
  };

  it.each(Object.keys(STOPS))('cancels it and frees the proceeds when stopped: %s', async reason => {
    let approver;
    const trader = async ann => (approver = await join(ann, await otherOfficer(brolga), 'trade'));
    const made = await (reason === 'approver_left' ? halfSold({ account_type: 'smsf' }, trader) : halfSold());
    await STOPS[reason](made, await made.read(), approver);
    await brolga.settle();
    expect(await made.read()).toMatchObject({
      state: 'stopped',
      reason,
      sales: [{ order: { status: 'filled' } }, { order: { status: 'cancelled' } }],
      buys: [],
      sums: [{ returned: '600.00' }, {}],
    });
    expect((await made.ann.cash('AUD')).held).toBe('0.00');
  });
});
