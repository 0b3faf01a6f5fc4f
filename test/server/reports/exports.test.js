import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { tickerOf } from '#core/instruments/symbols';
import { dec, sum } from '#core/money';
import { MOVE_IN, WALLET } from '../../support/belongings.js';
import { csvRows, openPack } from '../../support/documents.js';
import { accepted, ASX_OPEN, startTestSandbox } from '../../support/sandbox.js';
import { importingInto } from '../imports/importing.js';

const SHARES = ['SPL.AX', 'TGT.AX', 'BID.AX', 'KID.AX'];
let brolga, fund;

const operate = (name, input) => brolga.ctx.operations.run(name, input, { actor: 'test' });
const ask = path => fund.get(`/accounts/${fund.account_id}${path}`);
const own = async path => accepted(await ask(path));
const send = async (path, body) =>
  accepted(await fund.post(`/accounts/${fund.account_id}${path}`, { ...body, approval: fund.approval }));
const filesFor = async (program, from = '2026-07-01', to = '2027-06-30') =>
  openPack(await own(`/reports/export.zip?program=${program}&from=${from}&to=${to}`));
const cells = (rows, ...columns) => rows.map(row => columns.map(column => row[column]).join('|'));

async function moveIn(symbol, parcels) {
  const qty = sum(parcels.map(parcel => parcel.qty)).toFixed();
  const { id } = await send('/holding-transfers', { ...MOVE_IN, symbol, qty, parcels });
  await operate('complete-holding-transfer', { id });
}

beforeAll(async () => {
  brolga = await startTestSandbox({ now: ASX_OPEN });
  await brolga.ctx.instruments.upsert(SHARES.map(symbol => ({ symbol, name: `=${symbol}`, class: 'share' })));
  fund = await brolga.investor({ account_type: 'smsf', crypto: true, cash: { AUD: '20000', USD: '5000' } });
  for (const symbol of [...SHARES, 'CBA.AX']) await brolga.pin(symbol, '10');
  await brolga.pin('AUDUSD', '0.5');
  await brolga.pin('BTC-USD', '100000');
  await brolga.pin('AAPL', '200');

  for (const symbol of ['SPL.AX', 'TGT.AX']) await fund.order({ symbol, qty: '100' });
  const busted = await fund.order({ symbol: 'SPL.AX', qty: '7' });
  accepted(await brolga.anonymous.post(`/sandbox/exchange/orders/${busted.id}/bust`));
  await fund.order({ symbol: 'BTC-USD', qty: '0.01', pay_currency: 'AUD' });
  await moveIn('VGS.AX', [{ acquired_on: '2024-03-01', qty: '30', cost_aud: '3000' }, { qty: '5' }]);
  await moveIn('CBA.AX', [{ qty: '10' }]);
  await fund.order({ symbol: 'CBA.AX', side: 'sell', qty: '10' });
  await operate('split', { symbol: 'SPL.AX', to: 3, from: 1 });
  await operate('takeover', { symbol: 'TGT.AX', new_symbol: 'BID.AX', to: 1, from: 2 });
  await operate('demerge', { symbol: 'BID.AX', new_symbol: 'KID.AX', to: 1, from: 5, cost_pct: '10' });

  await brolga.setClock('2027-03-03T15:00:00Z');
  await fund.order({ symbol: 'AAPL', qty: '2', pay_currency: 'AUD' });
  await fund.order({ symbol: 'BTC-USD', side: 'sell', qty: '0.004' });
});
afterAll(() => brolga.close());

it('gives BGL the trades that stand, in AUD, with what a converted buy took from the account', async () => {
  const files = await filesFor('bgl');
  expect(
    cells(
      files['bgl-trades.csv'],
      'Trade Date',
      'Settlement Date',
      'Buy/Sell',
      'Security Code',
      'Units',
      'Brokerage',
      'Net Amount',
    ),
  ).toMatchInlineSnapshot(`
    [
      "03/03/2027|05/03/2027|Buy|SPL|100|1.00|1001.00",
      "03/03/2027|05/03/2027|Buy|TGT|100|1.00|1001.00",
      "03/03/2027|03/03/2027|Buy|BTC|0.01|10.04|2016.04",
      "03/03/2027|05/03/2027|Sell|CBA|10|1.00|99.00",
      "04/03/2027|04/03/2027|Buy|AAPL|2|6.02|806.02",
      "04/03/2027|04/03/2027|Sell|BTC|0.004|0.00|797.60",
    ]
  `);
  const bought = files['bgl-trades.csv'].find(row => row['Security Code'] === 'AAPL');
  expect(files['bgl-cash-aud.csv'].at(-1).Credit).toBe(bought['Net Amount']);
});

it.each([
  ['bgl', 'Debit', 'Credit', ['Date', 'Description', 'Debit', 'Credit']],
  ['class', 'Cash In', 'Cash Out', ['Date', 'Description', 'Cash Out', 'Cash In']],
])("adds %s's cash files up to each balance", async (program, received, paid, headings) => {
  const files = await filesFor(program);
  for (const { asset, closing } of (await own('/reports/year-end?year=2027')).cash) {
    const rows = files[`${program}-cash-${asset.toLowerCase()}.csv`];
    expect(Object.keys(rows[0])).toEqual(headings);
    expect(sum(rows.map(row => dec(row[received] || 0).minus(row[paid] || 0))).toFixed(2)).toBe(closing);
  }
});

it('lists every other change to a holding, with its dates and costs', async () => {
  const files = await filesFor('bgl');
  expect(
    cells(
      files['enter-by-hand.csv'],
      'Type',
      'Symbol',
      'Change in units',
      'Bought',
      'Cost (AUD)',
      'Change to cost (AUD)',
    ).sort(),
  ).toMatchInlineSnapshot(`
    [
      "Demerger|BID.AX|0|||-50.00",
      "Demerger|KID.AX|10|2027-03-03|50.00|",
      "Split, 3 for 1|SPL.AX|200|||",
      "Takeover|BID.AX|50|2027-03-03|500.00|",
      "Takeover|TGT.AX|-100|||",
      "Transfer in|CBA.AX|10|Unknown|Unknown|",
      "Transfer in|VGS.AX|30|2024-03-01|3000.00|",
      "Transfer in|VGS.AX|5|Unknown|Unknown|",
    ]
  `);
  expect(Buffer.from(files['read-me.txt']).toString()).toContain('enter-by-hand.csv');
  expect(await own('/reports/export?program=bgl&from=2026-07-01&to=2027-06-30')).toMatchObject({
    files: [{ name: 'bgl-trades.csv', lines: 6 }, {}, {}],
    left_out_count: 8,
  });
});

it("dates Sharesight's trades by their own market, and names the coins that it leaves out", async () => {
  const files = await filesFor('sharesight', '2027-03-04', '2027-03-04');
  expect(files['sharesight-trades.csv']).toMatchInlineSnapshot(`
    [
      {
        "Brokerage": "3.01",
        "Brokerage Currency": "USD",
        "Comments": "C0000006-F1",
        "Exchange Rate": "0.5",
        "Instrument Code": "AAPL",
        "Market Code": "",
        "Price": "200",
        "Quantity": "2",
        "Trade Date": "03/03/2027",
        "Transaction Type": "BUY",
      },
    ]
  `);
  expect(cells(files['enter-by-hand.csv'], 'Type', 'Symbol')).toEqual(['Sell|BTC-USD']);
});

it('gives Koinly each side of a trade in the currency that moved', async () => {
  const { 'koinly-universal.csv': rows, 'enter-by-hand.csv': leftOut } = await filesFor('koinly');
  expect(cells(rows, 'Sent Amount', 'Sent Currency', 'Received Amount', 'Received Currency', 'Net Worth Amount'))
    .toMatchInlineSnapshot(`
    [
      "2016.04|AUD|0.01|BTC|2016.04",
      "0.004|BTC|398.80|USD|797.60",
    ]
  `);
  expect([rows[1].Date, leftOut]).toEqual([expect.stringMatching(/^2027-03-03 15:0\d:\d\d$/), undefined]);
});

it('refuses dates that run backwards, and a program that it does not know', async () => {
  for (const query of ['program=bgl&from=2027-03-02&to=2027-03-01', 'program=abacus&from=2027-03-01&to=2027-03-02'])
    expect((await ask(`/reports/export.zip?${query}`)).body.code).toBe('invalid_request');
});

it("gives an accountant's link the same files, and records it", async () => {
  const link = await send('/report-links', { label: 'Accountant', days: 7 });
  expect(await (await fetch(link.url)).text()).toContain('name="program" value="koinly"');
  const reply = await fetch(`${link.url}/export.zip?program=class&from=2026-07-01&to=2027-06-30`);
  expect(openPack(new Uint8Array(await reply.arrayBuffer()))).toEqual(await filesFor('class'));
  const { items } = accepted(await fund.get(`/report-links/${link.id}/uses`));
  expect(items[0].description).toBe('Export for Class, 1 Jul 2026 to 30 Jun 2027 (ZIP)');
});

it("puts the statement and the year's confirmations in the pack", async () => {
  await brolga.settle();
  const packOf = async query => openPack(await own(`/reports/year-end.zip?${query}`));
  const pack = await packOf('year=2027');
  expect(cells(pack['tax-statement.csv'], 'Label', 'Amount (AUD)')).toContain('11A|Unknown');
  expect(cells(pack['confirmations.csv'], 'Number', 'Status', 'Name', 'Quantity', 'Total', 'Paid in'))
    .toMatchInlineSnapshot(`
    [
      "C0000001-1|Stands|'=SPL.AX|100|1001.00|AUD",
      "C0000002-1|Stands|'=TGT.AX|100|1001.00|AUD",
      "C0000003-1|Replaced|'=SPL.AX|7|71.00|AUD",
      "C0000003-2|Reversed|'=SPL.AX|0|0.00|AUD",
      "C0000004-1|Stands|Bitcoin|0.01|2016.04|AUD",
      "C0000005-1|Stands|Commonwealth Bank of Australia|10|99.00|AUD",
      "C0000006-1|Stands|Apple Inc.|2|806.02|AUD",
      "C0000007-1|Stands|Bitcoin|0.004|398.80|USD",
    ]
  `);

  const ofCoins = await packOf('year=2027&scope=crypto');
  expect([ofCoins['tax-statement.csv'], ofCoins['confirmations.csv'].length]).toEqual([undefined, 2]);
  expect((await packOf('year=2026'))['confirmations.csv']).toEqual([]);
});

it('gives no purchase date or subtotal that it does not know', async () => {
  expect(await own('/reports/capital-gains?year=2027')).toMatchObject({
    is_known: false,
    disposals: [{ symbol: 'CBA.AX', acquired_on: null }, { acquired_on: '2027-03-03' }, { acquired_on: '2027-03-03' }],
  });
  const rows = csvRows(await own('/reports/capital-gains.csv?year=2027'));
  expect(rows[0].Bought).toBe('Unknown');
  expect(cells(rows, 'Symbol', 'Quantity')).toEqual(
    expect.arrayContaining(['Gains that can be discounted|Unknown', 'Other gains|Unknown', 'Losses this year|Unknown']),
  );
});

describe('once coins have moved, and holdings have been sold after a split', () => {
  beforeAll(async () => {
    const { id: wallet_id } = await send('/wallets', WALLET);
    async function moveCoins(request, reported) {
      const { id } = await send('/holding-transfers', { ...request, wallet_id, symbol: 'BTC-USD' });
      await operate('complete-holding-transfer', { id, tx: id, ...reported });
    }
    await moveCoins({ direction: 'in', qty: '0.5' }, { qty: '0.5' });
    await brolga.setClock('2027-03-04T16:00:00Z');
    await moveCoins({ direction: 'out', qty: '0.106' }, { fee: '0.001' });
    for (const symbol of ['ETH-USD', 'SOL-USD']) await brolga.pin(symbol, '100');
    await operate('airdrop', { symbol: 'BTC-USD', new_symbol: 'ETH-USD', to: 5, from: 1, price: '100' });
    await operate('chain-split', { symbol: 'BTC-USD', new_symbol: 'SOL-USD', to: 1, from: 1 });

    await operate('split', { symbol: 'AAPL', to: 4, from: 1 });
    await brolga.pin('AAPL', '50');
    await fund.order({ symbol: 'AAPL', side: 'sell', qty: '3' });
    for (const symbol of ['VOO', 'JPM', 'MSFT']) await fund.order({ symbol, qty: '0.5' });
    await importingInto(brolga).load({
      'nasdaqlisted.txt': 'Symbol|Security Name|Market Category|Test Issue|ETF\nAAPL|Apple Inc.|Q|N|N\n',
      'otherlisted.txt':
        'ACT Symbol|Security Name|Exchange|ETF|Test Issue\nVOO|Vanguard S&P 500 ETF|P|Y|N\nJPM|JPMorgan Chase|N|N|N\n',
    });
  });

  const signed = (units, isSale) => dec(units).times(isSale ? -1 : 1);
  const inAud = row => [[row['Security Code'], signed(row.Units, row['Buy/Sell'] === 'Sell')]];
  const UNITS = {
    bgl: ['bgl-trades.csv', inAud],
    class: ['trades.csv', inAud],
    sharesight: [
      'sharesight-trades.csv',
      row => [[row['Instrument Code'], signed(row.Quantity, row['Transaction Type'] === 'SELL')]],
    ],
    koinly: [
      'koinly-universal.csv',
      row =>
        ['Sent', 'Received'].map(side => [
          row[`${side} Currency`],
          signed(row[`${side} Amount`] || 0, side === 'Sent'),
        ]),
    ],
  };

  it.each(Object.keys(UNITS))("%s's file and the lines to enter by hand add up to what is held", async program => {
    const [name, unitsIn] = UNITS[program];
    const files = await filesFor(program);
    const byHand = (files['enter-by-hand.csv'] ?? []).map(row => [tickerOf(row.Symbol), row['Change in units']]);
    const totals = {};
    for (const [code, units] of [...files[name].flatMap(unitsIn), ...byHand])
      totals[code] = dec(units).plus(totals[code] ?? 0);

    const held = (await own('/positions')).items.filter(item => program !== 'koinly' || item.class === 'crypto');
    const left = Object.entries(totals).filter(([code, units]) => !['AUD', 'USD'].includes(code) && !units.eq(0));
    expect(left.map(([code, units]) => `${units} ${code}`).sort()).toEqual(
      held.map(({ symbol, qty }) => `${qty} ${tickerOf(symbol)}`).sort(),
    );
  });

  it("gives Sharesight each listing's exchange where a directory has named it, and each day's own units", async () => {
    const { 'sharesight-trades.csv': rows } = await filesFor('sharesight', '2027-03-04');
    expect(cells(rows, 'Instrument Code', 'Market Code', 'Quantity')).toEqual([
      'AAPL|NASDAQ|2',
      'AAPL|NASDAQ|3',
      'VOO|NYSE|0.5',
      'JPM|NYSE|0.5',
      'MSFT||0.5',
    ]);
  });

  it('gives Koinly transfers, their fee and new coins with one side each', async () => {
    const { 'koinly-universal.csv': rows, 'enter-by-hand.csv': leftOut = [] } = await filesFor('koinly', '2027-03-04');
    const columns = ['Sent Amount', 'Sent Currency', 'Received Amount', 'Received Currency', 'Net Worth Amount', 'Tag'];
    expect([...cells(rows, ...columns), ...leftOut.map(row => Object.values(row).join('|'))]).toMatchInlineSnapshot(`
      [
        "0.004|BTC|398.80|USD|797.60|",
        "||0.5|BTC|100000.00|",
        "0.105|BTC|||21000.00|",
        "0.001|BTC|||200.00|cost",
        "||2|ETH|400.00|airdrop",
        "2027-03-05|Chain split|SOL-USD|0.4|||2027-03-05|0.00|",
      ]
    `);
  });

  it("gives BGL each moved parcel's cost, or says that it is unknown", async () => {
    const { 'enter-by-hand.csv': rows } = await filesFor('bgl', '2027-03-04');
    expect(rows.map(row => Object.values(row).join('|'))).toMatchInlineSnapshot(`
      [
        "2027-03-04|Transfer in|BTC-USD|0.5|||Unknown|Unknown|",
        "2027-03-05|Transfer out|BTC-USD|-0.006|||2027-03-03|1209.62|",
        "2027-03-05|Transfer out|BTC-USD|-0.099|||Unknown|Unknown|",
        "2027-03-05|Network fee|BTC-USD|-0.001|200.00||||",
        "2027-03-05|Airdrop|ETH-USD|2|||2027-03-05|400.00|",
        "2027-03-05|Chain split|SOL-USD|0.4|||2027-03-05|0.00|",
        "2027-03-05|Split, 4 for 1|AAPL|6|0.00||||",
      ]
    `);
  });
});
