import { describe, expect, it } from 'vitest';
import { addDays } from '#core/calendar/dates';
import { audit } from '../../../server/src/office/system/audit.js';
import { accepted } from '../../support/sandbox.js';
import { comingWednesday, expectSumHolds, inNewYork, inSydney, unitsOf } from './planner.js';
import { brolga, openSteadyMarket, reachRun, saver } from './steadyMarket.js';

openSteadyMarket();

const operate = async (name, input) => {
  const result = await brolga.ctx.operations.run(name, input, { actor: 'test' });
  await brolga.settle();
  return result;
};

/** Someone with 100 units of `symbol`, and steps to pay them and to see what became of it. */
async function holder(symbol, { cash = { AUD: '20000' } } = {}) {
  const at = symbol.endsWith('.AX') ? inSydney : inNewYork;
  await brolga.setClock(at(comingWednesday(brolga)));
  const investor = await saver('0', { cash });
  const { base, read, approval } = investor;
  await investor.order({ symbol, qty: '100' });
  return {
    ...investor,
    choose: async (choice, path = `/${symbol}`) =>
      accepted(await investor.put(`${base}/reinvestment${path}`, { approval, ...choice })),
    /** Pays `amount` a unit on the coming Wednesday, and goes to `time` on that day. */
    async pay(amount, time) {
      const date = comingWednesday(brolga);
      const { id } = await operate('dividend', { symbol, amount, ex_date: date, pay_date: date });
      await brolga.setClock(at(date, time));
      return { id, date };
    },
    use: async () => (await read(`${base}/income`)).items[0].use,
    carry: async () => (await read(`${base}/reinvestment`)).holdings[0].carry,
    async allRuns() {
      const { items } = await read(`${base}/runs`);
      items.forEach(expectSumHolds);
      return items.reverse();
    },
  };
}

async function reinvestor(...args) {
  const investor = await holder(...args);
  await investor.choose({ mode: 'reinvest' });
  return investor;
}

describe('choosing', () => {
  it('needs approval only to spend, and a plan of the same account', async () => {
    const [ann, bob] = [await saver(), await saver()];
    const put = async (body, symbol = 'VAS.AX') => ann.put(`${ann.base}/reinvestment/${symbol}`, body);
    const { approval } = ann;
    expect((await put({ mode: 'reinvest' })).body.code).toBe('approval_failed');
    expect((await put({ mode: 'plan', approval })).body.code).toBe('invalid_request');
    expect((await put({ mode: 'reinvest', approval }, 'BTC-USD')).body.code).toBe('invalid_request');
    expect((await put({ mode: 'plan', plan_id: (await bob.plan({ VOO: 100 })).id, approval })).status).toBe(404);
    expect((await put({ mode: 'cash' })).body.holdings).toMatchObject([{ symbol: 'VAS.AX', mode: 'cash' }]);
  });

  it("lets a holding's own choice outrank the account's", async () => {
    const ann = await holder('IVV.AX');
    await ann.choose({ mode: 'reinvest' }, '');
    await ann.choose({ mode: 'cash' });
    await ann.pay('1');
    expect(await ann.use()).toBeNull();
    await ann.choose({ mode: 'default' });
    await ann.pay('1');
    expect((await ann.allRuns()).map(unitsOf)).toEqual(['1']);
  });
});

describe('reinvesting', () => {
  it('buys 1, 2 and 2 units at 60 with payments of 100, 101 and 103, each a parcel', async () => {
    const ann = await reinvestor('IVV.AX');
    const { date } = await ann.pay('1', '09:00');
    expect(await ann.use()).toMatchObject({ state: 'waiting', due_at: inSydney(date, '10:30').toISOString() });
    await brolga.setClock(inSydney(date));
    expect(await ann.carry()).toBe('40.00');
    await ann.pay('1');
    await ann.pay('1');
    const runs = await ann.allRuns();
    expect(runs.map(unitsOf)).toEqual(['1', '2', '2']);
    expect(runs[2]).toMatchObject({ id: (await ann.use()).run_id, trigger: 'reinvestment', name: 'IVV.AX income' });
    expect(await brolga.ctx.db.models.Parcel.count({ where: { account_id: ann.account_id } })).toBe(4);
    expect((await ann.notices('income_reinvested'))[0].title).toBe('Your IVV.AX income invested AUD 120.00');
    expect((await ann.read(`${ann.base}/orders`)).items[0].purpose).toBe('reinvestment');
  });

  it('says that a payment was carried, until one is enough for a unit', async () => {
    const ann = await reinvestor('IVV.AX');
    await ann.pay('0.4');
    expect(await ann.use()).toMatchObject({ state: 'used', is_carried: true });
    await ann.pay('0.4');
    expect(await ann.use()).toMatchObject({ state: 'used', is_carried: false });
  });

  it('buys a US fund by amount, net of tax withheld', async () => {
    const ann = await reinvestor('VOO', { cash: { USD: '60000' } });
    accepted(await brolga.anonymous.post('/sandbox/dividends', { symbol: 'voo', amount: '1' }));
    const [run] = await ann.allRuns();
    expect([run.amount, run.currency, unitsOf(run)]).toEqual(['85.00', 'USD', '0.17']);
  });

  it.each([
    ['insufficient_cash', ann => ann.post(`${ann.base}/conversions`, { currency: 'AUD', amount: '14000.01' })],
    ['by_request', ann => ann.choose({ mode: 'cash' })],
    ['not_held', ann => ann.order({ symbol: 'IVV.AX', side: 'sell', qty: '100' })],
  ])('leaves a waiting payment as cash: %s', async (reason, meanwhile) => {
    const ann = await reinvestor('IVV.AX');
    const { date } = await ann.pay('1', '10:15');
    await meanwhile(ann);
    await brolga.setClock(inSydney(date));
    expect(await ann.use()).toMatchObject({ state: 'kept', reason, amount: '100.00' });
    expect(await ann.allRuns()).toEqual([]);
    expect(await ann.notices('reinvestment_skipped')).toHaveLength(reason === 'by_request' ? 0 : 1);
  });

  it('buys nothing with a payment that is reversed in time', async () => {
    const ann = await reinvestor('IVV.AX');
    const { id, date } = await ann.pay('1', '09:00');
    await operate('reverse-action', { id, reason: 'Mistyped' });
    await brolga.setClock(inSydney(date));
    expect(await ann.allRuns()).toEqual([]);
  });

  it('reinvests only what a late, corrected payment adds to the one that it replaces', async () => {
    const ann = await reinvestor('IVV.AX');
    const { id, date } = await ann.pay('1');
    await operate('reverse-action', { id, reason: 'Mistyped' });
    expect(await ann.carry()).toBe('0.00');
    await brolga.setClock(inSydney(addDays(date, 7)));
    await operate('dividend', { symbol: 'IVV.AX', amount: '1.30', ex_date: date, pay_date: date });
    expect(await ann.use()).toMatchObject({ state: 'used', amount: '70.00', already_invested: '60.00' });
    expect((await ann.allRuns()).map(run => [run.date, unitsOf(run)])).toEqual([
      [date, '1'],
      [addDays(date, 7), '1'],
    ]);
    expect(await ann.carry()).toBe('10.00');
  });

  it('waits after a restore, and does not repeat one that is marked as run', async () => {
    const ann = await reinvestor('VGS.AX');
    await operate('hold-after-restore', {});
    await ann.pay('2');
    const { income_id: id } = await brolga.ctx.db.models.IncomeUse.findOne({ where: { account_id: ann.account_id } });
    await expect(operate('release-hold', {})).rejects.toThrow(`${id}  AUD 200.00 from VGS.AX, to be reinvested`);
    await operate('mark-run', { id });
    await operate('release-hold', { confirm: true });
    expect([(await ann.use()).state, await ann.allRuns()]).toEqual(['used', []]);
  });

  it('waits out a halt, for a week at most', async () => {
    const ann = await reinvestor('NDQ.AX');
    await operate('halt', { symbol: 'NDQ.AX' });
    await ann.pay('1');
    expect(await ann.use()).toMatchObject({ state: 'waiting', reason: 'halted' });
    const { date } = await ann.pay('2', '12:00');
    await operate('resume', { symbol: 'NDQ.AX' });
    await brolga.setClock(inSydney(date, '12:05'));
    expect((await ann.read(`${ann.base}/income`)).items.map(({ use }) => use.state)).toEqual(['used', 'kept']);
    expect((await ann.allRuns()).map(unitsOf)).toEqual(['4']);
  });

  it('follows a change of symbol with its carry, and stops at a delisting', async () => {
    await brolga.pin('A200.AX', '60');
    const ann = await reinvestor('A200.AX');
    await ann.pay('1');
    const { date } = await ann.pay('1', '09:00');
    await operate('change-symbol', { symbol: 'A200.AX', new_symbol: 'A201.AX' });
    await brolga.pin('A201.AX', '60');
    await brolga.setClock(inSydney(date));
    expect((await ann.allRuns()).map(unitsOf)).toEqual(['1', '2']);
    expect((await ann.read(`${ann.base}/reinvestment`)).holdings).toMatchObject([
      { symbol: 'A201.AX', mode: 'reinvest', carry: '21.00' },
    ]);

    const later = addDays(date, 7);
    await operate('dividend', { symbol: 'A201.AX', amount: '1', ex_date: later, pay_date: later });
    await brolga.setClock(inSydney(later, '09:00'));
    await operate('delist', { symbol: 'A201.AX' });
    await brolga.setClock(inSydney(later));
    expect(await ann.use()).toMatchObject({ state: 'kept', reason: 'not_tradable' });
  });
});

describe('adding to a plan', () => {
  async function feeder(...args) {
    const investor = await holder(...args);
    const plan = await investor.plan({ 'NDQ.AX': 100 }, { start_date: addDays(comingWednesday(brolga), 7) });
    await investor.choose({ mode: 'plan', plan_id: plan.id });
    return [investor, plan];
  }

  it('joins the next run only, even when downtime passes both', async () => {
    const [ann, plan] = await feeder('VAS.AX');
    const date = comingWednesday(brolga);
    await operate('dividend', { symbol: 'VAS.AX', amount: '0.6', ex_date: date, pay_date: date });
    for (const week of [0, 1]) await reachRun(plan, week);
    expect((await ann.runs(plan)).map(run => [run.amount, run.income, unitsOf(run)])).toEqual([
      ['160.00', '60.00', '3'],
      ['100.00', '0.00', '2'],
    ]);
  });

  it('converts a payment in the other currency at the run, and shows the fee', async () => {
    const [ann, plan] = await feeder('VOO', { cash: { AUD: '100', USD: '60000' } });
    const { available } = await ann.cash('USD');
    await ann.pay('1');
    expect((await ann.read(`/plans/${plan.id}`)).income_waiting).toEqual([{ amount: '85.00', currency: 'USD' }]);
    await reachRun(plan);
    expect((await ann.use()).conversion).toEqual({ amount: '130.10', currency: 'AUD', fee: '0.43', fx_rate: '0.65' });
    expect(await ann.runs(plan)).toMatchObject([{ amount: '230.10', spent: '200.00', carry_change: '30.10' }]);
    expect([(await ann.cash('USD')).available, (await ann.cash('AUD')).available]).toEqual([available, '30.10']);
  });

  it('stops, with the plan, when whoever approved them leaves the account', async () => {
    const [ann, plan] = await feeder('VAS.AX');
    await ann.pay('1');
    const { books, hooks } = brolga.ctx;
    const account = { id: ann.account_id, user_id: ann.user_id };
    await books.run({
      account,
      load: hooks.memberRows(account).flat(),
      decide: book => hooks.onMemberRemoved(book, ann.user_id),
    });
    expect((await ann.read(`/plans/${plan.id}`)).state).toBe('paused');
    expect((await ann.read(`${ann.base}/reinvestment`)).holdings).toMatchObject([{ mode: 'cash' }]);
    expect((await ann.use()).state).toBe('kept');
  });

  it('leaves payments as cash while the plan is paused, and forgets a deleted plan', async () => {
    const [ann, plan] = await feeder('VAS.AX');
    const kept = { state: 'kept', reason: 'plan_stopped' };
    await ann.pay('1');
    accepted(await ann.patch(`/plans/${plan.id}`, { state: 'paused' }));
    await brolga.settle();
    expect(await ann.use()).toMatchObject(kept);
    await ann.pay('1');
    expect(await ann.use()).toMatchObject(kept);

    accepted(await ann.patch(`/plans/${plan.id}`, { state: 'active' }));
    await ann.pay('1', '09:00');
    accepted(await ann.delete(`/plans/${plan.id}`));
    await brolga.settle();
    expect(await ann.use()).toMatchObject(kept);
    expect((await ann.read(`${ann.base}/reinvestment`)).holdings).toMatchObject([{ mode: 'cash', plan_id: null }]);
    expect(await ann.allRuns()).toEqual([]);
    expect((await audit(brolga.ctx)).problems).toEqual([]);
  });
});
