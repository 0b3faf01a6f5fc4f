import { afterAll, afterEach, beforeAll, expect, it } from 'vitest';
import { COMPONENTS } from '#core/tax/components';
import { audit } from '../../../server/src/office/system/audit.js';
import { accepted, ASX_OPEN, startTestSandbox } from '../../support/sandbox.js';
import { importingInto } from '../imports/importing.js';
import { openDesk } from '../reconciliations/desk.js';

const SHARES = ['RET', 'TGT', 'BID', 'PAR', 'BUST', 'MOV', 'MOW', 'OLD', 'NEW'].map(code => `${code}.AX`);
let brolga;

const operate = (name, input) => brolga.ctx.operations.run(name, input, { actor: 'test' });
const reverse = ({ id }) => operate('reverse-action', { id, reason: 'Wrong terms' });
const own = async (investor, path, id = investor.account_id) => accepted(await investor.get(`/accounts/${id}${path}`));
const send = async (investor, path, body) =>
  accepted(await investor.post(`/accounts/${investor.account_id}${path}`, { ...body, approval: investor.approval }));
const held = async (investor, id) =>
  (await own(investor, '/positions', id)).items.map(({ symbol, qty }) => `${qty} ${symbol}`);
const cashOf = async investor =>
  (await own(investor, '/cash')).items.find(({ currency }) => currency === 'AUD').available;
const parcelsOf = async (investor, symbol) => (await own(investor, `/parcels/${symbol}`)).items;
const gainsOf = (investor, year = 2027) => own(investor, `/reports/capital-gains?year=${year}`);
const titlesOf = async investor => accepted(await investor.get('/notifications')).items.map(notice => notice.title);
const partsOf = async (investor, to) => (await own(investor, `/performance?from=2027-03-01&to=${to}`)).parts;

/** Brokerage is 1.00. */
async function holderOf(symbol, qty, price, request) {
  const investor = await brolga.investor({ cash: { AUD: '10000', USD: '10000' }, ...request });
  await brolga.pin(symbol, price);
  await investor.order({ symbol, qty });
  return investor;
}

beforeAll(async () => {
  brolga = await startTestSandbox({ now: ASX_OPEN });
  await brolga.ctx.instruments.upsert(SHARES.map(symbol => ({ symbol, name: symbol, class: 'share' })));
  await brolga.pin('AUDUSD', '0.5');
});
afterEach(async () => expect((await audit(brolga.ctx)).problems).toEqual([]));
afterAll(() => brolga.close());

it('a takeover exchanges real and paper holdings once, ends what stood on the old ones, and can be reversed', async () => {
  const ann = await holderOf('TGT.AX', '100', '8.99');
  const { id: paperId } = accepted(await ann.post('/paper'));
  const draft = accepted(
    await ann.post(`/accounts/${paperId}/orders`, {
      symbol: 'TGT.AX',
      side: 'buy',
      type: 'market',
      qty: '3',
      pay_currency: 'USD',
    }),
  );
  accepted(await ann.post(`/orders/${draft.id}/submit`, { approval: ann.approval }));
  const stop = await send(ann, '/stops', { symbol: 'TGT.AX', qty: '10', stop_price: '5' });
  const counterparty = { name: 'Other Broker', reference: 'X0001234567' };
  await send(ann, '/holding-transfers', { direction: 'out', symbol: 'TGT.AX', qty: '10', counterparty });
  await send(ann, '/plans', {
    legs: [{ symbol: 'TGT.AX', pct: '100' }],
    amount: '50',
    currency: 'AUD',
    frequency: 'monthly',
    start_date: '2027-12-01',
  });
  await brolga.pin('BID.AX', '20');

  const offer = { symbol: 'TGT.AX', new_symbol: 'BID.AX', to: 1, from: 1, cash: '10' };
  expect((await operate('takeover', { ...offer, dry_run: true })).message).toBe(
    'Dry run: 1 holder of 100 units would receive 100 BID.AX and AUD 1,000.00.',
  );
  await reverse(await operate('takeover', { ...offer, to: 3, from: 7, no_rollover: true }));
  expect([await held(ann), await cashOf(ann), (await gainsOf(ann)).disposals]).toEqual([['100 TGT.AX'], '9100.00', []]);

  await operate('takeover', offer);
  await expect(operate('takeover', offer)).rejects.toMatchObject({ code: 'already_recorded' });
  expect([await held(ann), await held(ann, paperId), await cashOf(ann)]).toEqual([
    ['100 BID.AX'],
    ['3 BID.AX'],
    '10100.00',
  ]);
  expect(await parcelsOf(ann, 'BID.AX')).toMatchObject([{ cost_aud: '600.00' }]);
  expect((await own(ann, '/reports/tax?year=2027')).labels).toMatchObject({ '18A': '700.00', '11S': '0.00' });
  expect(await partsOf(ann, '2027-03-03')).toEqual({
    price: '2101.00',
    currency: '0.00',
    income: '0.00',
    fees: '-1.00',
  });
  expect((await own(ann, '/activity')).items[0]).toMatchObject({
    description: 'TGT.AX was taken over by BID.AX',
    amount: '1000.00',
  });
  expect(accepted(await ann.get(`/stops/${stop.id}`)).state).toBe('cancelled');
  expect((await own(ann, '/holding-transfers')).items).toMatchObject([{ status: 'failed' }]);
  expect(await titlesOf(ann)).toEqual(
    expect.arrayContaining([
      'TGT.AX was taken over by BID.AX',
      'TGT.AX takeover reversed',
      expect.stringContaining('can no longer buy TGT.AX'),
    ]),
  );
});

it('costs that are given later follow units through a demerger, a takeover and a sale', async () => {
  const ann = await brolga.investor({ cash: { AUD: '100' } });
  for (const symbol of ['MOV.AX', 'MOW.AX']) await brolga.pin(symbol, '10');
  const counterparty = { name: 'Old Broker', reference: 'X0001234567' };
  const { id } = await send(ann, '/holding-transfers', { direction: 'in', symbol: 'MOV.AX', qty: '100', counterparty });
  await operate('complete-holding-transfer', { id });
  await operate('demerge', { symbol: 'MOV.AX', new_symbol: 'CUB.AX', to: 1, from: 1, cost_pct: '25' });
  await operate('takeover', { symbol: 'CUB.AX', new_symbol: 'MOW.AX', to: 1, from: 2 });
  await ann.order({ symbol: 'MOW.AX', side: 'sell', qty: '50' });
  expect((await gainsOf(ann)).net_gain).toBeNull();

  const parcels = [{ acquired_on: '2020-01-02', qty: '100', cost_aud: '396' }];
  accepted(await ann.put(`/holding-transfers/${id}/parcels`, { parcels, approval: ann.approval }));
  expect(await gainsOf(ann)).toMatchObject({ gains: '400.00', net_gain: '200.00' });
  expect(await parcelsOf(ann, 'MOV.AX')).toMatchObject([{ cost_aud: '297.00' }]);
});

it('coins take a new symbol, split their chain and are airdropped, and none of it is income', async () => {
  const ann = await holderOf('ETH-USD', '2', '1000', { crypto: true });
  await operate('chain-split', { symbol: 'ETH-USD', new_symbol: 'ETW-USD', to: 1, from: 1 });
  await operate('airdrop', { symbol: 'ETH-USD', new_symbol: 'DRP-USD', to: 5000, from: 1, price: '0.025' });
  const second = { symbol: 'ETH-USD', new_symbol: 'TWO-USD', to: 3, from: 1, initial: true };
  const { id } = await operate('airdrop', second);
  await expect(operate('airdrop', second)).rejects.toThrow(`already recorded, so nothing was changed. Its id is ${id}`);
  await operate('change-symbol', { symbol: 'DRP-USD', new_symbol: 'DRQ-USD' });
  expect(await held(ann)).toEqual(expect.arrayContaining(['10000 DRQ-USD', '2 ETH-USD', '2 ETW-USD', '6 TWO-USD']));
  expect(await parcelsOf(ann, 'ETW-USD')).toMatchObject([{ cost_aud: '0.00' }]);
  expect(await parcelsOf(ann, 'DRQ-USD')).toMatchObject([{ cost_aud: '500.00' }]);
  expect([(await own(ann, '/income?year=2027')).items, (await gainsOf(ann)).disposals]).toEqual([[], []]);
  await expect(operate('takeover', { symbol: 'ETH-USD', new_symbol: 'BTC-USD', to: 1, from: 1 })).rejects.toThrow(
    'shares and ETFs',
  );
});

it('actions that are entered late are booked as of their own dates', async () => {
  const [ann, bob, cat] = [
    await holderOf('RET.AX', '100', '4.99'),
    await holderOf('PAR.AX', '100', '9.99'),
    await holderOf('BUST.AX', '100', '1.69'),
  ];
  await brolga.setClock('2027-03-08T00:00Z');
  await ann.order({ symbol: 'RET.AX', qty: '50' });
  await bob.order({ symbol: 'PAR.AX', side: 'sell', qty: '100' });

  const returned = { symbol: 'RET.AX', ex_date: '2027-03-04', pay_date: '2027-03-05' };
  await expect(operate('capital-return', { ...returned, amount: '50' })).rejects.toThrow('--confirm');
  await reverse(await operate('capital-return', { ...returned, amount: '0.9' }));
  await operate('capital-return', { ...returned, amount: '0.5' });
  expect(await parcelsOf(ann, 'RET.AX')).toMatchObject([{ cost_aud: '450.00' }, { cost_aud: '250.50' }]);
  expect([await cashOf(ann), (await own(ann, '/income?year=2027')).items]).toEqual(['9299.50', []]);
  expect(await partsOf(ann, '2027-03-04')).toMatchObject({ price: '0.00', currency: '0.00' });
  expect(await partsOf(ann, '2027-03-05')).toMatchObject({ price: '50.00', currency: '0.00', income: '0.00' });

  await operate('demerge', {
    symbol: 'PAR.AX',
    new_symbol: 'KID.AX',
    to: 1,
    from: 5,
    cost_pct: '20',
    date: '2027-03-05',
  });
  expect((await gainsOf(bob)).disposals).toMatchObject([{ cost_aud: '800.00' }]);
  expect(await parcelsOf(bob, 'KID.AX')).toMatchObject([{ qty: '20', cost_aud: '200.00' }]);
  expect((await own(bob, '/reports/valuation?date=2027-03-04')).holdings).toHaveLength(1);
  expect((await own(bob, '/reports/valuation?date=2027-03-05')).holdings).toHaveLength(2);

  await operate('declare-worthless', { symbol: 'BUST.AX', date: '2027-03-05' });
  await expect(operate('declare-worthless', { symbol: 'BUST.AX' })).rejects.toMatchObject({ code: 'already_recorded' });
  expect(await gainsOf(cat)).toMatchObject({ losses: '170.00', disposals: [{ disposed_on: '2027-03-05' }] });
  expect((await own(cat, '/activity')).items[0].description).toBe('BUST.AX was declared worthless');
  for (const investor of [ann, bob, cat])
    expect((await own(investor, '/reports/year-end?year=2027')).is_reconciled).toBe(true);
});

it('held options are adjusted by a demerger, and referred to operations by a takeover', async () => {
  await brolga.setClock('2027-03-08T15:00Z');
  const ann = await brolga.investor({ cash: { USD: '90000' }, options: true });
  for (const underlying of ['AAPL', 'MSFT']) {
    const { items } = accepted(await ann.get(`/options/${underlying}/chain`));
    await ann.order({ symbol: items[items.length >> 1].symbol, qty: '1' });
  }
  await operate('demerge', { symbol: 'AAPL', new_symbol: 'PIP', to: 1, from: 4, cost_pct: '5' });
  await operate('takeover', { symbol: 'MSFT', new_symbol: 'BHP', to: 2, from: 1 });
  expect((await held(ann)).sort()).toEqual([
    expect.stringMatching(/^1 AAPL1\d{6}[CP]/),
    expect.stringMatching(/^1 MSFT\d{6}[CP]/),
  ]);
  expect(await brolga.ctx.db.models.Exception.count({ where: { kind: 'option_adjusted' } })).toBe(2);
});

it("the day's close agrees with the venues and the bank after all of them", async () => {
  await brolga.setClock('2027-03-10T00:00Z');
  const desk = await openDesk(brolga);
  expect(await desk.balances()).toEqual([]);
});

it("a plan keeps its own units through a fund's takeover, and later components change both sides of it", async () => {
  await brolga.pin('VGS.AX', '30');
  const ann = await holderOf('VAS.AX', '50', '10');
  const terms = { amount: '1000', currency: 'AUD', frequency: 'monthly', start_date: '2027-03-11' };
  const { id } = await send(ann, '/plans', { legs: [{ symbol: 'VAS.AX', pct: '100' }], ...terms });
  await brolga.setClock('2027-03-11T00:00Z');
  await operate('dividend', { symbol: 'VAS.AX', amount: '1', ex_date: '2027-03-12', pay_date: '2027-03-12' });
  await brolga.setClock('2027-03-12T00:00Z');
  await operate('takeover', { symbol: 'VAS.AX', new_symbol: 'VGS.AX', to: 1, from: 2, cash: '5' });
  expect(accepted(await ann.get(`/plans/${id}`))).toMatchObject({ value: '1500.00' });

  await importingInto(brolga).load({ 'file.csv': `symbol,ex_date,${COMPONENTS}\nVAS.AX,2027-03-12,0.4,,,,,,,-0.6\n` });
  // Of 1,500 less 90, a quarter is sold for the cash of 750.
  expect(await parcelsOf(ann, 'VGS.AX')).toMatchObject([{ cost_aud: '352.50' }, { cost_aud: '705.00' }]);
  expect((await gainsOf(ann)).gains).toBe('397.50');
});

it('the value at 30 June 2027 is divided and carried as the cost is', async () => {
  const ann = await holderOf('OLD.AX', '100', '9.99');
  await brolga.pin('OLD.AX', '30');
  await brolga.setClock('2027-07-06T01:00Z');
  await brolga.pin('NEW.AX', '15');
  await operate('demerge', { symbol: 'OLD.AX', new_symbol: 'OFF.AX', to: 1, from: 2, cost_pct: '20' });
  await operate('takeover', { symbol: 'OLD.AX', new_symbol: 'NEW.AX', to: 2, from: 1, cash: '10' });
  await operate('split', { symbol: 'NEW.AX', to: 3, from: 1 });

  // Of 3,000, a fifth is demerged and a quarter of the rest is sold for the cash.
  expect(await parcelsOf(ann, 'OFF.AX')).toMatchObject([{ qty: '50', cost_aud: '200.00', reset_price: '12' }]);
  expect(await parcelsOf(ann, 'NEW.AX')).toMatchObject([{ qty: '600', cost_aud: '600.00', reset_price: '3' }]);
  expect((await gainsOf(ann, 2028)).disposals).toMatchObject([
    { cost_aud: '200.00', reset_aud: '600.00', deferred_aud: '400.00', later_aud: '400.00' },
  ]);
});
