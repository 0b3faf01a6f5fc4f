import { afterAll, afterEach, beforeAll, describe, expect, test } from 'vitest';
import { receiveReports } from '../../../server/src/trading/venues/receiveReports.js';
import { accepted, startTestSandbox } from '../../support/sandbox.js';

let brolga;
beforeAll(async () => {
  brolga = await startTestSandbox();
  await brolga.pin('AUDUSD', '0.5');
});
afterAll(() => brolga.close());
afterEach(async () => expect(await operate('audit')).toMatchObject({ ok: true }));

const operate = (name, input = {}) => brolga.ctx.operations.run(name, input, { actor: 'test' });
const read = async (investor, part) => accepted(await investor.get(`/accounts/${investor.account_id}/${part}`)).items;
const usdOf = async investor => (await read(investor, 'cash')).find(cash => cash.currency === 'USD');
const noticesOf = async (investor, kind) =>
  accepted(await investor.get('/notifications')).items.filter(notice => notice.kind === kind);
const tasksOf = async investor =>
  (await brolga.ctx.exceptions.list({ state: 'open', limit: 50 })).items.filter(
    task => task.account_id === investor.account_id,
  );

async function holderOf(symbol, qty, usd) {
  const investor = await brolga.investor({ cash: { USD: usd }, options: true });
  expect(await investor.order({ symbol, qty })).toMatchObject({ status: 'filled' });
  return investor;
}

describe('the chain and the two gates', () => {
  const CALL = 'AAPL270319C00200000';

  test('the disclosure comes before any chain, and live options are then switched on per account', async () => {
    await brolga.pin(CALL, '2');
    const ann = await brolga.investor({ cash: { USD: '1000' } });
    const switchTo = enabled => ann.put(`/accounts/${ann.account_id}/options`, { enabled });
    expect((await ann.get('/options/AAPL/chain')).body.code).toBe('disclosure_required');
    expect((await switchTo(true)).body.code).toBe('disclosure_required');

    await brolga.ctx.disclosures.accept(ann.user_id, 'options');
    expect((await ann.get('/options/AAPL/chain')).status).toBe(200);
    expect((await ann.draft({ symbol: CALL, qty: '3' })).body.code).toBe('disclosure_required');

    expect(accepted(await switchTo(true)).options_enabled).toBe(true);
    expect((await ann.draft({ symbol: CALL, qty: '1.5' })).body.code).toBe('invalid_request');
    expect(await ann.order({ symbol: CALL, qty: '3' })).toMatchObject({ brokerage: '1.50', total: '601.63' });
    expect(await read(ann, 'positions')).toMatchObject([{ name: 'AAPL 19 Mar 2027 200 Call', qty: '3' }]);
    expect((await switchTo(false)).body.code).toBe('holdings_remain');
    await ann.order({ symbol: CALL, qty: '3', side: 'sell' });
    expect(accepted(await switchTo(false)).options_enabled).toBe(false);
  });

  test('an account with options on still needs the current disclosure', async () => {
    const ann = await brolga.investor({ cash: { USD: '1000' } });
    await brolga.ctx.db.models.Account.update({ options_enabled: true }, { where: { id: ann.account_id } });
    expect((await ann.draft({ symbol: CALL, qty: '1' })).body.code).toBe('disclosure_required');
  });

  test('a chain gives one expiry by strike, with its figures', async () => {
    await brolga.pin('AAPL', '200');
    await brolga.pin(CALL, { bid: '4.95', ask: '5.05', last: '5' });
    const ann = await brolga.investor({ options: true });
    expect(accepted(await ann.get('/options/aapl/chain')).expiry).toBe('2027-03-05');

    const { expiries, items } = accepted(await ann.get('/options/AAPL/chain?expiry=2027-03-19'));
    const strikes = items.map(item => Number(item.strike));
    expect(expiries).toEqual(expiries.toSorted());
    expect(strikes).toEqual(strikes.toSorted((a, b) => a - b));
    expect(items.every(item => item.expiry === '2027-03-19' && item.bid && item.open_interest !== null)).toBe(true);
    const call = items.find(item => item.symbol === CALL);
    expect(call).toMatchObject({ right: 'call', multiplier: 100, bid: '4.95', ask: '5.05' });
    expect(Number(call.implied_volatility)).toBeCloseTo(0.281, 2);
  });

  test('a feed outage is not taken for an empty chain, and a stored chain still serves', async () => {
    const ann = await brolga.investor({ options: true });
    await brolga.setFaults({ feed: 'down' });
    const [unseen, stored] = [await ann.get('/options/IVV/chain'), await ann.get('/options/AAPL/chain')];
    await brolga.setFaults({ feed: null });
    expect([unseen.body.code, stored.body.expiry]).toEqual(['quote_stale', '2027-03-05']);
    expect(accepted(await ann.get('/options/IVV/chain')).expiry).toBe('2027-03-05');
  });

  test.each([
    ['/options/BHP.AX/chain', 400],
    ['/options/BTC-USD/chain', 400],
    ['/options/NOSUCH/chain', 404],
    ['/options/AAPL/chain?expiry=2027-03-18', 400],
    ['/options/AAPL/chain?expiry=soon', 400],
    ['/options/AAPL/chain?expiry=0000-01-01', 400],
  ])('%s is refused', async (path, status) => {
    expect((await (await brolga.investor({ options: true })).get(path)).status).toBe(status);
  });
});

describe('expiry', () => {
  test('in the money: covered contracts are exercised, and the rest are offered for sale', async () => {
    const CALL = 'AAPL270305C00200000';
    await brolga.pin('AAPL', '210');
    await brolga.pin(CALL, '10');
    const ann = await holderOf(CALL, '3', '25000');
    const resting = await ann.order({ symbol: CALL, side: 'sell', qty: '3', limit_price: '50', tif: 'gtc' });
    expect(await noticesOf(ann, 'option_expiring')).toHaveLength(1);

    await brolga.setClock('2027-03-05T20:29:00Z');
    expect(await noticesOf(ann, 'option_expiring')).toHaveLength(2);
    expect((await usdOf(ann)).held).toBe('0.00');

    await brolga.setClock('2027-03-05T20:30:00Z');
    expect(accepted(await ann.get(`/orders/${resting.id}`)).status).toBe('cancelled');
    expect((await read(ann, 'orders'))[0]).toMatchObject({
      side: 'sell',
      qty: '2',
      status: 'filled',
      total: '1998.86',
    });
    expect(await usdOf(ann)).toMatchObject({ held: '20000.00', available: '3997.23' });
    expect((await ann.draft({ symbol: CALL, qty: '1' })).body.code).toBe('not_tradable');
    expect(await operate('audit')).toMatchObject({ ok: true });

    await brolga.restart();
    await brolga.setClock('2027-03-05T21:00:00Z');
    expect(await read(ann, 'positions')).toMatchObject([{ symbol: 'AAPL', qty: '100', cost: '21000.54' }]);
    expect(await usdOf(ann)).toMatchObject({ held: '0.00', available: '3997.23' });
    expect(await noticesOf(ann, 'option_exercised')).toHaveLength(1);
    const parcels = await brolga.ctx.db.query('SELECT cost_aud FROM parcels WHERE account_id = $1', [ann.account_id]);
    expect(parcels).toEqual([{ cost_aud: '42001.09' }]);
  });

  test('at the close: 0.01 in the money is exercised, and at the money lapses and frees its cash', async () => {
    await brolga.setClock('2027-03-08T15:00:00Z');
    const [CALL, PUT] = ['AAPL270312C00200000', 'MSFT270312P00400000'];
    for (const [symbol, price] of Object.entries({ AAPL: '205', MSFT: '400', [CALL]: '5', [PUT]: '3' }))
      await brolga.pin(symbol, price);
    const caller = await holderOf(CALL, '1', '21000');
    const putter = await holderOf(PUT, '1', '41000');
    await putter.order({ symbol: 'MSFT', qty: '100' });

    await brolga.setClock('2027-03-12T20:40:00Z');
    expect((await usdOf(caller)).held).toBe('20000.00');
    await brolga.pin('AAPL', '200');
    await brolga.pin('MSFT', '399.99');
    expect((await putter.draft({ symbol: 'MSFT', side: 'sell', qty: '1' })).body.code).toBe('insufficient_position');

    await brolga.setClock('2027-03-12T21:00:00Z');
    expect(await read(caller, 'positions')).toEqual([]);
    expect(await usdOf(caller)).toMatchObject({ held: '0.00', available: '20499.45' });
    expect(await read(putter, 'positions')).toEqual([]);
    expect((await usdOf(putter)).available).toBe('40689.45');
    const disposalsOf = ({ account_id }) =>
      brolga.ctx.db.query('SELECT symbol, cost_aud, proceeds_aud FROM disposals WHERE account_id = $1', [account_id]);
    expect(await disposalsOf(caller)).toEqual([{ symbol: CALL, cost_aud: '1001.10', proceeds_aud: '0.00' }]);
    expect(await disposalsOf(putter)).toEqual([{ symbol: 'MSFT', cost_aud: '80020.00', proceeds_aud: '79398.90' }]);
  });

  test('after downtime across the close, a covered call is exercised and an uncovered one lapses', async () => {
    const CALL = 'AAPL270319C00190000';
    await brolga.setClock('2027-03-15T15:00:00Z');
    await brolga.pin(CALL, '10');
    const [rich, short] = [await holderOf(CALL, '1', '21000'), await holderOf(CALL, '1', '2000')];
    await brolga.setClock('2027-03-22T15:00:00Z');
    expect(await read(rich, 'positions')).toMatchObject([{ symbol: 'AAPL', qty: '100' }]);
    expect(await read(short, 'positions')).toEqual([]);
    expect((await usdOf(short)).available).toBe('999.45');

    // A repeated report changes nothing, and one that contradicts the books goes to operations.
    const { id } = await brolga.ctx.db.one('SELECT id FROM option_exercises WHERE account_id = $1', [rich.account_id]);
    const reports = ['exercise', 'lapse'].map(kind => ({ kind, order_id: id, exec_id: kind, qty: '1' }));
    await receiveReports(brolga.ctx, 'us_broker', reports);
    expect(await read(rich, 'positions')).toMatchObject([{ symbol: 'AAPL', qty: '100' }]);
    expect((await brolga.ctx.exceptions.list({ state: 'open', limit: 9 })).items).toMatchObject([
      { kind: 'option_unsold', account_id: short.account_id },
      { kind: 'unmatched_report', detail: { kind: 'lapse' } },
    ]);
  });

  test('a broker that takes no exercises over its link makes a console task, which is booked once', async () => {
    const CALL = 'AAPL270326C00190000';
    await brolga.pin(CALL, '10');
    const ann = await holderOf(CALL, '2', '41000');
    brolga.ctx.venues.link('us_broker').takesExercises = false;
    await brolga.setClock('2027-03-29T15:00:00Z');

    const [task, ...others] = await tasksOf(ann);
    expect([task.kind, others]).toEqual(['option_task', []]);
    expect(await read(ann, 'positions')).toMatchObject([{ symbol: CALL, held_qty: '2' }]);

    await expect(operate('resolve-exception', { id: task.id, note: 'Rang them' })).rejects.toThrow('settle-option');
    const settle = qty => operate('settle-option', { id: task.detail.exercise_id, outcome: 'exercise', qty });
    await expect(settle(3)).rejects.toThrow('the task is for 2 contracts');
    await brolga.pin('AUDUSD', '0.8');
    expect((await settle(1)).message).toBe('Booked: 1 exercised, 1 lapsed.');
    await brolga.pin('AUDUSD', '0.5');
    const parcels = await brolga.ctx.db.models.Parcel.findAll({ where: { account_id: ann.account_id } });
    expect(parcels).toMatchObject([{ cost_aud: '40001.08' }]);
    await expect(settle(1)).rejects.toThrow('already been booked');
    expect(await read(ann, 'positions')).toMatchObject([{ symbol: 'AAPL', qty: '100' }]);
    expect(await usdOf(ann)).toMatchObject({ held: '0.00', available: '19998.92' });
    expect(await tasksOf(ann)).toEqual([]);
  });
});

describe('splits', () => {
  async function split(symbol, to, from) {
    await operate('split', { symbol, to, from });
    await brolga.settle();
  }

  test('two for one doubles contracts and halves strikes, also where one takes another’s symbol', async () => {
    const [HIGH, LOW] = ['QQQ270618C00400000', 'QQQ270618C00200000'];
    await brolga.pin(HIGH, '2');
    await brolga.pin(LOW, '20');
    const ann = await holderOf(HIGH, '3', '5000');
    await ann.order({ symbol: LOW, qty: '1' });
    const resting = await ann.order({ symbol: HIGH, side: 'sell', qty: '1', limit_price: '9' });
    const { account_id, approval } = ann;
    accepted(await ann.put(`/accounts/${account_id}/exercise-choice`, { symbol: HIGH, exercise: false, approval }));
    accepted(await ann.put(`/accounts/${account_id}/exercise-choice`, { symbol: LOW, exercise: true, approval }));

    await split('QQQ', 2, 1);
    expect(await brolga.ctx.db.models.OptionExpiry.findAll({ where: { account_id }, order: ['symbol'] })).toMatchObject(
      [
        { symbol: 'QQQ270618C00100000', declined_at: null },
        { symbol: LOW, declined_at: expect.any(Date) },
      ],
    );
    expect(accepted(await ann.get(`/orders/${resting.id}`)).status).toBe('cancelled');
    expect(await read(ann, 'positions')).toMatchObject([
      { name: 'QQQ 18 Jun 2027 100 Call', qty: '2', cost: '2000.55' },
      { name: 'QQQ 18 Jun 2027 200 Call', qty: '6', cost: '601.63' },
    ]);
    expect(await ann.order({ symbol: LOW, side: 'sell', qty: '6' })).toMatchObject({ status: 'filled' });
  });

  test('after three for two a contract keeps its value, follows its shares, and is promised no sale', async () => {
    await brolga.pin('AMZN', '210');
    await brolga.pin('AMZN270416C00200000', '12');
    const ann = await holderOf('AMZN270416C00200000', '1', '2000');
    const account = async () => accepted(await ann.get(`/accounts/${ann.account_id}`));
    const { total_value } = await account();
    await split('AMZN', 3, 2);
    expect(await account()).toMatchObject({ total_value, is_partial: false });

    await brolga.pin('AMZN', '180');
    const [{ market_value: value }] = await read(ann, 'positions');
    // Exercising gives 150 x 180 - 20,000, and the interest on the 20,000 is worth a little more.
    expect(Number(value)).toBeCloseTo(7025, -2);

    await brolga.setClock('2027-04-16T19:30:00Z');
    expect((await read(ann, 'daily-values')).at(-1).date).toBe('2027-04-16');
    const [{ body }] = await noticesOf(ann, 'option_expiring');
    expect(body).toMatch(/cannot be traded in the app.*cannot cover lapses/);
    expect(body).not.toContain('sale');
    expect(await tasksOf(ann)).toMatchObject([{ kind: 'option_adjusted' }, { kind: 'option_unsold' }]);
  });

  test('a reverse split changes what a contract delivers, and operations are told', async () => {
    await brolga.pin('VTI270618P00050000', '1');
    const ann = await holderOf('VTI270618P00050000', '2', '500');
    await split('VTI', 1, 10);
    expect(await read(ann, 'positions')).toMatchObject([
      {
        symbol: 'VTI1270618P00050000',
        name: 'VTI 18 Jun 2027 500 Put, adjusted to 10 shares',
        qty: '2',
        cost: '201.08',
      },
    ]);
    expect(await tasksOf(ann)).toMatchObject([{ kind: 'option_adjusted' }]);
  });
});
