import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { addDays } from '#core/calendar/dates';
import { dec, sum, sumOf } from '#core/money';
import { accepted, startTestSandbox } from '../../support/sandbox.js';
import { seedTrades } from '../reports/seedTrades.js';

// The clock only goes forward, so the stories follow one another.
let brolga;
beforeAll(async () => {
  brolga = await startTestSandbox();
});
afterAll(() => brolga.close());

const read = async (investor, path) => accepted(await investor.get(`/accounts/${investor.account_id}${path}`));
async function pin(prices) {
  for (const [symbol, price] of Object.entries(prices)) await brolga.pin(symbol, price);
}
async function operate(name, input) {
  const result = await brolga.ctx.operations.run(name, input, { actor: 'test' });
  await brolga.settle();
  return result;
}

/** Every reading must add up, by part and by holding. */
async function performanceOf(investor, query = {}) {
  const whole = await read(investor, `/performance?${new URLSearchParams(query)}`);
  if (whole.gain === null) return whole;
  const rows = [...whole.holdings, whole.cash];
  for (const { gain, parts } of [whole, ...rows]) expect(sum(Object.values(parts)).toFixed(2)).toBe(gain);
  expect(sumOf(rows, 'gain').toFixed(2)).toBe(whole.gain);
  expect(dec(whole.end_value).minus(whole.start_value).minus(whole.net_deposits).toFixed(2)).toBe(whole.gain);
  if (whole.is_live) expect(whole.end_value).toBe((await read(investor, '')).total_value);
  return whole;
}
const partsOf = (price, currency, income, fees) => ({ price, currency, income, fees });
const valuesIn = ({ points }) => [...new Set(points.map(point => point.value))];

describe('a period', () => {
  let ann;

  it('splits the gain by price and currency, with today at live prices', async () => {
    await pin({ AUDUSD: '0.8', VOO: '500' });
    ann = await brolga.investor({ cash: { USD: '5000' } });
    await ann.order({ symbol: 'VOO', qty: '10' });
    await brolga.setClock('2027-03-03T15:00:00Z');
    await pin({ AUDUSD: '0.5', VOO: '550' });
    expect(await performanceOf(ann, { from: '2027-03-04', to: '2027-03-04' })).toMatchObject({
      net_deposits: '0.00',
      parts: partsOf('1000.00', '3750.00', '0.00', '0.00'),
      time_weighted_pct: '76.00',
      points: [
        { date: '2027-03-03', value: '6250.00', net_deposits: '6250.00' },
        { date: '2027-03-04', value: '11000.00', net_deposits: '6250.00' },
      ],
      holdings: [{ symbol: 'VOO', class: 'etf', qty: '10', gain: '4750.00' }],
    });
  });

  it("is cut to the account's life", async () => {
    const wide = await performanceOf(ann, { from: '1900-01-01', to: '2999-01-01' });
    expect(wide).toMatchObject({ from: '2027-03-03', to: '2027-03-04', days: 2, net_deposits: '6250.00' });
    expect(await performanceOf(ann)).toEqual(wide);
    const nothing = { gain: '0.00', money_weighted_pct: null, holdings: [] };
    expect(await performanceOf(ann, { to: '2020-01-01', benchmark: 'VOO' })).toMatchObject(nothing);
    expect(await performanceOf(await brolga.investor())).toMatchObject(nothing);
  });

  it('has gaps where no price was recorded, and no gain if it ends in one', async () => {
    await pin({ AUDUSD: '0.5', 'BTC-USD': '10000' });
    const old = await brolga.investor({ crypto: true });
    await seedTrades(brolga.ctx, old, { count: 1, year: 2027 });
    const gap = await performanceOf(old, { to: '2026-08-15' });
    expect(gap).toMatchObject({ end_value: null, gain: null, time_weighted_pct: null, missing: ['AUDUSD', 'BTC-USD'] });
    expect(valuesIn(gap)).toEqual(['0.00', null]);
    expect(await performanceOf(old)).toMatchObject({ gain: expect.any(String), missing: [] });
  });

  it.each([
    ['from=2027-03-04&to=2027-03-03', 400],
    ['from=2027-03-05', 400],
    ['max_points=1', 400],
    ['benchmark=AAPL', 400],
    ['benchmark=NOSUCH', 404],
  ])('refuses %s', async (query, status) => {
    await expect(read(ann, `/performance?${query}`)).rejects.toMatchObject({ status });
  });
});

it("counts brokerage, a coin's spread and a conversion's fee as fees, for sold holdings too", async () => {
  await pin({ AAPL: '200', 'BTC-USD': '10000' });
  const ann = await brolga.investor({ cash: { AUD: '10000' }, crypto: true });
  accepted(await ann.post(`/accounts/${ann.account_id}/conversions`, { currency: 'AUD', amount: '4000' }));
  await ann.order({ symbol: 'BTC-USD', qty: '0.1' });
  await ann.order({ symbol: 'AAPL', qty: '10', pay_currency: 'AUD' });
  await pin({ AAPL: '210' });
  await ann.order({ symbol: 'AAPL', qty: '10', side: 'sell' });
  expect(await performanceOf(ann)).toMatchObject({
    net_deposits: '10000.00',
    holdings: [
      // In USD: 1.00 of brokerage each way, 10.01 to convert and 0.06 to the regulators.
      { symbol: 'AAPL', qty: '0', parts: partsOf('200.00', '0.00', '0.00', '-24.14') },
      { symbol: 'BTC-USD', parts: partsOf('0.00', '0.00', '0.00', '-6.00') },
    ],
    cash: { parts: partsOf('0.00', '0.00', '0.00', '-20.00') },
  });
});

it('follows options through a split, an exercise and a lapse', async () => {
  const [CALL, PUT] = ['QQQ270319C00400000', 'QQQ270319P00300000'];
  await pin({ QQQ: '420', [CALL]: '20', [PUT]: '1' });
  const ann = await brolga.investor({ cash: { USD: '50000' }, options: true });
  for (const symbol of [CALL, PUT]) await ann.order({ symbol, qty: '1' });
  await brolga.setClock('2027-03-08T15:00:00Z');
  await operate('split', { symbol: 'QQQ', to: 2, from: 1 });
  await pin({ QQQ: '215', QQQ270319C00200000: '15', QQQ270319P00150000: '0.5' });
  for (const instant of ['2027-03-19T19:30:00Z', '2027-03-19T20:00:00Z', '2027-03-22T15:00:00Z'])
    await brolga.setClock(instant);

  const whole = await performanceOf(ann);
  expect(valuesIn(whole)).not.toContain(null);
  expect(whole).toMatchObject({
    parts: partsOf('1800.00', '0.00', '0.00', '-2.20'),
    holdings: [
      { symbol: 'QQQ', qty: '200', gain: '1998.90' },
      { symbol: 'QQQ270319C00200000', gain: '0.00' },
      { symbol: 'QQQ270319P00150000', gain: '-201.10', time_weighted_pct: '-100.00' },
    ],
  });
});

it('starts a paper account afresh when it is reset', async () => {
  const owner = await brolga.investor();
  const paper = { ...owner, account_id: accepted(await owner.post('/paper')).id };
  await owner.order({ account_id: paper.account_id, symbol: 'VOO', qty: '10' });
  await pin({ VOO: '560' });
  await brolga.setClock('2027-04-06T01:00:00Z');
  expect(await performanceOf(paper)).toMatchObject({ from: '2027-03-23', gain: '200.00' });
  accepted(await owner.post('/paper/reset'));
  expect(await performanceOf(paper)).toMatchObject({ from: '2027-04-06', gain: '0.00', holdings: [] });
});

it('takes a reversed deposit as a flow, and never as a loss', async () => {
  const ann = await brolga.investor({ cash: { AUD: '100' } });
  accepted(await brolga.anonymous.post('/sandbox/bank/deposits', { account_id: ann.account_id, amount: '900' }));
  await brolga.setClock('2027-04-07T01:00:00Z');
  await operate('reverse-deposit', { id: (await read(ann, '/transfers')).items[0].id, reason: 'Recalled' });
  const whole = await performanceOf(ann);
  expect(whole).toMatchObject({ net_deposits: '100.00', gain: '0.00', time_weighted_pct: '0.00' });
  expect(valuesIn(whole)).toEqual(['0.00', '1000.00', '100.00']);
});

describe('when the past is restated', () => {
  const APRIL = { from: '2027-04-01', to: '2027-04-30' };
  let ann, doomed;

  beforeAll(async () => {
    await pin({ 'BHP.AX': '40', 'CBA.AX': '100', 'WES.AX': '50' });
    ann = await brolga.investor({ cash: { AUD: '10000' } });
    await ann.order({ symbol: 'BHP.AX', qty: '10' });
    await ann.order({ symbol: 'WES.AX', qty: '10' });
    doomed = await ann.order({ symbol: 'CBA.AX', qty: '10' });
    await brolga.setClock('2027-04-29T01:00:00Z');
    await pin({ 'BHP.AX': '10', 'CBA.AX': '110' });
    await brolga.setClock('2027-05-04T01:00:00Z');
  });

  async function expectGain(gain) {
    for (const query of [APRIL, {}])
      expect(await performanceOf(ann, query)).toMatchObject({ gain, parts: { currency: '0.00' } });
  }

  it('follows a bust', async () => {
    await expectGain('-203.00');
    expect(await brolga.ctx.db.models.PerformanceMonth.count({ where: { account_id: ann.account_id } })).toBe(1);
    accepted(await brolga.anonymous.post(`/sandbox/exchange/orders/${doomed.id}/bust`));
    await brolga.settle();
    await expectGain('-302.00');
  });

  it('follows a late split', async () => {
    await operate('split', { symbol: 'BHP.AX', to: 4, from: 1, date: '2027-04-29' });
    await expectGain('-2.00');
    expect(valuesIn(await performanceOf(ann))).toEqual(['0.00', '9998.00']);
  });

  it('follows a late dividend, and its reversal', async () => {
    const dates = { ex_date: '2027-04-20', pay_date: '2027-04-27', franked_pct: '100' };
    await operate('dividend', { symbol: 'WES.AX', amount: '1', ...dates });
    const { id } = await operate('dividend', { symbol: 'WES.AX', amount: '2', special: true, ...dates });
    await expectGain('28.00');
    await operate('reverse-action', { id, reason: 'Entered in error' });
    await expectGain('8.00');
  });

  it('keeps one holding through a new symbol and a delisting', async () => {
    await operate('change-symbol', { symbol: 'WES.AX', new_symbol: 'WEZ.AX' });
    await pin({ 'WEZ.AX': '50' });
    await expectGain('8.00');
    await operate('delist', { symbol: 'WEZ.AX', price: '55' });
    expect((await performanceOf(ann)).holdings).toMatchObject([
      { symbol: 'WEZ.AX', qty: '0', parts: partsOf('50.00', '0.00', '10.00', '-1.00') },
      { symbol: 'BHP.AX', qty: '40' },
    ]);
  });
});

it('puts the same flows into a benchmark from either market, with its distributions', async () => {
  const firstDays = { 'VAS.AX': '2027-05-04', IVV: '2027-05-03' };
  const ann = await brolga.investor({ cash: { AUD: '1000' } });
  await brolga.setClock('2027-05-07T01:00:00Z');
  for (const [symbol, first] of Object.entries(firstDays)) {
    const published = ['100', '90', '90'].map((close, day) => ({
      symbol,
      date: addDays(first, day),
      close,
      source: 'Exchange',
    }));
    await brolga.ctx.db.insertRows('daily_prices', published);
    await pin({ [symbol]: '99' });
    await operate('dividend', { symbol, amount: '10', ex_date: published[1].date });
    const { benchmark, points } = await performanceOf(ann, { benchmark: symbol.toLowerCase() });
    expect(benchmark).toMatchObject({ symbol, gain: '100.00', time_weighted_pct: '10.00' });
    expect(points.map(point => point.benchmark)).toEqual(['0.00', '1000.00', '1000.00', '1000.00', '1100.00']);
  }
});

it('agrees with the year-end pack, from stored months as from the books', async () => {
  await brolga.setClock('2027-06-02T01:00:00Z');
  await pin({ AUDUSD: '0.6537', VTI: '281.37', 'CBA.AX': '111.11', 'BTC-USD': '98765.43' });
  const fund = await brolga.investor({ account_type: 'smsf', crypto: true, cash: { AUD: '50000' } });
  accepted(await fund.patch(`/accounts/${fund.account_id}`, { yield_enabled: true }));
  accepted(await fund.post(`/accounts/${fund.account_id}/conversions`, { currency: 'AUD', amount: '20000' }));
  for (const [symbol, qty] of Object.entries({ VTI: '7.123456', 'CBA.AX': '33', 'BTC-USD': '0.0321' }))
    await fund.order({ symbol, qty });
  await brolga.setClock('2027-08-03T01:00:00Z');
  await pin({ AUDUSD: '0.6891', VTI: '290.01', 'CBA.AX': '104.57', 'BTC-USD': '101234.56' });
  await operate('dividend', { symbol: 'VTI', amount: '0.937', ex_date: '2027-07-30' });
  await fund.order({ symbol: 'CBA.AX', qty: '10', side: 'sell' });

  const pack = await read(fund, '/reports/year-end?year=2028');
  const year = await performanceOf(fund, { from: '2027-07-01' });
  expect(year).toMatchObject({
    start_value: pack.opening.total_aud,
    end_value: pack.closing.total_aud,
    net_deposits: '0.00',
  });
  const { yield: onCash, foreign, foreign_tax_withheld: withheld } = pack.income;
  expect([onCash, withheld]).not.toContain('0.00');
  expect(year.parts.income).toBe(dec(onCash).plus(foreign).minus(withheld).toFixed(2));

  const fromStored = await performanceOf(fund, { from: '2027-06-15', to: '2027-08-01' });
  await brolga.ctx.db.models.PerformanceMonth.destroy({ where: {} });
  await brolga.setClock('2027-08-04T01:00:00Z');
  expect(await performanceOf(fund, { from: '2027-06-15', to: '2027-08-01' })).toEqual(fromStored);
});

describe('ended months', () => {
  const MONTH_ENDS = ['2027-08-31', '2027-09-30'];
  let ann, bob;

  const storedFor = ({ account_id }) =>
    brolga.ctx.db.models.PerformanceMonth.findAll({ where: { account_id }, order: ['last_day'] });
  function storeAhead() {
    const { jobs } = brolga.ctx;
    return jobs.trigger(jobs.all().find(({ name }) => name === 'store_performance_months'));
  }

  beforeAll(async () => {
    await brolga.setClock('2027-08-05T01:00:00Z');
    await pin({ 'CBA.AX': '100' });
    ann = await brolga.investor({ cash: { AUD: '1000' } });
    bob = await brolga.investor({ cash: { AUD: '1000' } });
    await bob.order({ symbol: 'CBA.AX', qty: '2' });
    await brolga.setClock('2027-10-02T01:00:00Z');
  });

  it('are worked out once, however many periods are asked for together', async () => {
    const store = vi.spyOn(brolga.ctx.db.models.PerformanceMonth, 'bulkCreate');
    await Promise.all(['2027-08-01', '2027-09-02', '2027-10-01'].map(from => performanceOf(ann, { from })));
    expect(store.mock.calls.map(([[month]]) => month.last_day)).toEqual(MONTH_ENDS);
    store.mockRestore();
  });

  it('are stored before anyone asks, but not for a closed account', async () => {
    const { Account, PerformanceMonth } = brolga.ctx.db.models;
    await Account.update({ state: 'closed' }, { where: { id: ann.account_id } });
    await PerformanceMonth.destroy({ where: { account_id: ann.account_id } });

    await storeAhead();
    expect((await storedFor(bob)).map(month => month.last_day)).toEqual(MONTH_ENDS);
    expect(await storedFor(ann)).toEqual([]);
    expect(await performanceOf(bob)).toMatchObject({
      net_deposits: '1000.00',
      parts: { price: '0.00', fees: '-1.00' },
    });
  });

  it('are stored afresh when a holding changes its symbol', async () => {
    await operate('change-symbol', { symbol: 'CBA.AX', new_symbol: 'CBZ.AX' });
    await storeAhead();
    expect((await storedFor(bob)).map(({ tally }) => Object.keys(tally.holdings))).toEqual([['CBZ.AX'], ['CBZ.AX']]);
  });
});
