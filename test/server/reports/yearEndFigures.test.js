import { afterAll, beforeAll, expect, it } from 'vitest';
import { sumOf } from '#core/money';
import { CASH_RECONCILIATION, UNIT_RECONCILIATION } from '../../../server/src/products/reports/write/tables.js';
import { openPack } from '../../support/documents.js';
import { accepted, startTestSandbox } from '../../support/sandbox.js';
import { seedTrades } from './seedTrades.js';

let brolga;
let ann;
const orders = {};

const report = async (investor, path) =>
  accepted(await investor.get(`/accounts/${investor.account_id}/reports/${path}`));
const linesOf = (rows, { columns }) =>
  rows.map(row => Object.fromEntries(columns.map(({ title, key }) => [key, row[title]])));
const valueOf = rows => ({ total_aud: sumOf(rows, 'Value (AUD)').toFixed(2) });

/** The screen starts from the sums that it kept last time, and the pack from every line. Gives the screen's figures. */
async function agreedFigures(investor, query) {
  const figures = await report(investor, `year-end?${query}&detail=totals`);
  expect(await report(investor, `year-end?${query}`)).toMatchObject(figures);
  const pack = openPack(await report(investor, `year-end.zip?${query}`));
  expect(figures).toMatchObject({
    opening: valueOf(pack['valuation-opening.csv']),
    closing: valueOf(pack['valuation-closing.csv']),
    transaction_count: pack['transactions.csv'].length,
    gains: { proceeds: sumOf(pack['capital-gains.csv'], 'Proceeds (AUD)').toFixed(2) },
    units: linesOf(pack['reconciliation-units.csv'], UNIT_RECONCILIATION),
    cash: linesOf(pack['reconciliation-cash.csv'], CASH_RECONCILIATION),
    is_reconciled: true,
  });
  return figures;
}

async function atVenue(order, action, body) {
  accepted(await brolga.anonymous.post(`/sandbox/exchange/orders/${order.id}/${action}`, body));
  await brolga.settle();
}

async function operate(name, input) {
  await brolga.ctx.operations.run(name, input, { actor: 'test' });
  await brolga.settle();
}

const unitsOf = (figures, asset) => figures.units.find(line => line.asset === asset);

beforeAll(async () => {
  brolga = await startTestSandbox({ now: '2027-06-30T02:00:00Z' });
  ann = await brolga.investor({ crypto: true, cash: { AUD: '100000', USD: '100000' } });
  for (const [symbol, price] of Object.entries({ AUDUSD: '0.5', 'BTC-USD': '10000', 'BHP.AX': '40', 'CBA.AX': '100' }))
    await brolga.pin(symbol, price);
  await ann.order({ symbol: 'BTC-USD', qty: '2' });
  await ann.order({ symbol: 'BHP.AX', qty: '100' });
  orders.corrected = await ann.order({ symbol: 'BHP.AX', side: 'sell', qty: '30' });
  orders.roundTrip = [
    await ann.order({ symbol: 'CBA.AX', side: 'buy', qty: '10' }),
    await ann.order({ symbol: 'CBA.AX', side: 'sell', qty: '10' }),
  ];
  await report(ann, 'year-end?year=2027');
  await brolga.setClock('2027-07-01T02:00:00Z');
  ann = await brolga.signInAgain(ann);
  await ann.order({ symbol: 'BHP.AX', qty: '20' });
});
afterAll(() => brolga.close());

it("gives the pack's figures for an ended year, the current one and crypto alone", async () => {
  expect(unitsOf(await agreedFigures(ann, 'year=2027'), 'BHP.AX')).toMatchObject({ opening: '0', closing: '70' });
  expect(unitsOf(await agreedFigures(ann, 'year=2028'), 'BHP.AX')).toMatchObject({ opening: '70', closing: '90' });
  expect((await agreedFigures(ann, 'year=2027&scope=crypto')).units).toMatchObject([{ asset: 'BTC-USD', bought: '2' }]);
});

it("follows a correction to an ended year's trade", async () => {
  await atVenue(orders.corrected, 'correct', { price: '41' });
  expect((await agreedFigures(ann, 'year=2027')).cash[0].trades).toBe('-2770.00');
});

it('follows busts that leave the position as it was', async () => {
  for (const order of orders.roundTrip.toReversed()) await atVenue(order, 'bust');
  const figures = await agreedFigures(ann, 'year=2027');
  expect([figures.transaction_count, unitsOf(figures, 'CBA.AX')]).toEqual([3, undefined]);
});

it('follows a split and a new symbol', async () => {
  await operate('split', { symbol: 'BHP.AX', to: 2, from: 1 });
  await operate('change-symbol', { symbol: 'BHP.AX', new_symbol: 'BHQ.AX' });
  await brolga.pin('BHQ.AX', '20');
  expect(unitsOf(await agreedFigures(ann, 'year=2027'), 'BHQ.AX')).toMatchObject({ bought: '100', closing: '70' });
  expect(unitsOf(await agreedFigures(ann, 'year=2028'), 'BHQ.AX')).toMatchObject({ other: '90', closing: '180' });
});

it('counts what is dated ahead of the clock only once its time has come', async () => {
  const { ctx } = brolga;
  const effectiveAt = new Date(ctx.clock.now().getTime() + 5 * 60_000);
  const deposit = {
    currency: 'AUD',
    amount: '5',
    contra: 'bank',
    kind: 'deposit',
    description: 'Deposit',
    effectiveAt,
  };
  await ctx.books.run({ account: { id: ann.account_id, user_id: ann.user_id }, decide: book => book.post(deposit) });
  expect((await agreedFigures(ann, 'year=2028')).cash[0].transfers).toBe('0.00');
  await brolga.setClock(effectiveAt);
  expect((await agreedFigures(ann, 'year=2028')).cash[0].transfers).toBe('5.00');
});

it('is the same for an account with so many sales that a worker assesses them', async () => {
  const trader = await brolga.investor({ crypto: true });
  await seedTrades(brolga.ctx, trader, { count: 600, year: 2027 });
  const { gains, transaction_count: count } = await report(trader, 'year-end?year=2027');
  expect([count, gains.disposal_count > 500]).toEqual([600, true]);
  const pack = openPack(await report(trader, 'year-end.zip?year=2027'));
  expect(gains.proceeds).toBe(sumOf(pack['capital-gains.csv'], 'Proceeds (AUD)').toFixed(2));
});
