import { describe, expect, it } from 'vitest';
import { previewFiles } from '../../../server/src/trading/tradeHistory/previewWorker.js';
import { workbook } from '../../support/workbook.js';
import { COMMSEC_HEADER, SAMPLES } from './samples.js';

const REFERENCE = {
  today: '2027-03-03',
  asOf: '2027-03-03',
  method: 'fifo',
  listed: new Set(['AAPL', 'BHP', 'BHP.AX', 'IVV', 'IVV.AX', 'VAS.AX', 'BTC-USD', 'ETH-USD']),
  rates: new Map([['2021-08-23', '0.8']]),
  splits: [],
  renames: [],
  otherActions: [],
};

const preview = (texts, options = {}) =>
  previewFiles(
    [texts].flat().map((text, index) => ({ name: `${index}.csv`, bytes: Buffer.from(text), options })),
    REFERENCE,
  );
const parcelsIn = ({ items }) =>
  items.flatMap(({ symbol, parcels }) =>
    parcels.map(each => `${symbol} ${each.acquired_on} ${each.qty} ${each.cost_aud}`),
  );
const plain = (...rows) => ['Date,Ticker,Buy/Sell,Shares,Price,Commission', ...rows].join('\n');

describe("other firms' layouts", () => {
  it.each([
    ['CommSec', ['BHP.AX 2021-04-05 30 1271.97']],
    ['Stake', ['AAPL 2021-08-23 2 253.00', 'AAPL 2021-08-24 1 0.00', 'AAPL 2022-01-10 1 144.20']],
    ['Selfwealth', ['IVV.AX 2021-03-02 6 3005.70']],
    ['CMC', ['VAS.AX 2021-03-02 10 811.00']],
    ['Sharesight', ['IVV 2021-08-23 4 2010.00', 'VAS.AX 2019-07-01 15 525.00']],
    ['Interactive Brokers', ['AAPL 2021-08-23 6 750.75', 'BHP.AX 2021-08-24 1000 40006.00']],
    ['CoinSpot', ['BTC-USD 2021-11-09 0.15 12000.00', 'ETH-USD 2021-11-09 1 4000.00']],
    [
      'Swyftx',
      ['ETH-USD 2021-03-02 1.988 4000.00', 'ETH-USD 2021-03-03 0.994 2000.00', 'ETH-USD 2021-03-04 0.01 21.00'],
    ],
    ['Coinbase', ['BTC-USD 2025-01-18 0.05 8100.00', 'ETH-USD 2025-02-01 1.2 6000.00']],
  ])('reads %s, and counts a second copy for nothing', async (layout, parcels) => {
    const read = await preview([SAMPLES[layout], SAMPLES[layout]]);
    expect(read.skipped).toEqual([]);
    expect(parcelsIn(read)).toEqual(parcels);
    expect(read.files).toMatchObject([{ layout, repeats: 0 }, { repeats: read.files[0].trades }]);
  });

  it('finds the trades among the sheets of a workbook', async () => {
    const trades = SAMPLES.Stake.split('\n').map(line => line.split(','));
    const book = workbook([['Summary']], trades, [
      ['DATE (US)', 'SYMBOL', 'DIVIDEND'],
      ['2021-11-11', 'AAPL', '0.66'],
    ]);
    expect(await preview(book)).toEqual(await preview(SAMPLES.Stake));
  });

  it('reads any other by its headings, in the currency that they name', async () => {
    const read = await preview('Symbol,Bought,Quantity,Cost (AUD)\nAAPL,2020-01-15,3,450.00');
    expect(parcelsIn(read)).toEqual(['AAPL 2020-01-15 3 450.00']);
    expect(read.warnings).toEqual([]);
  });

  it('adds GST only where the brokerage leaves it out', async () => {
    const read = await preview(
      'Date,Code,Units,Price,Brokerage,GST\n2021-03-02,VAS,1,80,10,1\n2021-03-03,VAS,1,80,11,1',
    );
    expect(parcelsIn(read)).toEqual(['VAS.AX 2021-03-02 1 91.00', 'VAS.AX 2021-03-03 1 91.00']);
  });

  it('offers the columns of one that it cannot place, and reads them once matched', async () => {
    const rows = '2021-03-02,VAS,Buy,10,800\n2021-04-02,VAS,Sell,4,400';
    const [file] = (await preview(`When,What,Did,Many,Paid\n${rows}`)).files;
    expect(file.asks).toEqual(['columns']);
    expect(file.columns[1]).toEqual({ heading: 'What', example: 'VAS' });
    const columns = { date: 0, symbol: 1, side: 2, qty: 3, total: 4 };
    for (const text of [`When,What,Did,Many,Paid\n${rows}`, rows])
      expect(parcelsIn(await preview(text, { columns }))).toEqual(['VAS.AX 2021-03-02 6 480.00']);
  });

  it('says which columns it took by their headings', async () => {
    const [file] = (await preview('Note,Code,Qty,Date,Price,Fees\nFirst,VAS,10,2021-03-02,80,5')).files;
    expect(file.matched).toEqual({ symbol: 1, qty: 2, date: 3, price: 4, fee: 5 });
  });

  it('never takes sales for purchases because their column has a strange heading', async () => {
    const read = await preview('Date,Code,Way,Units,Price\n2021-03-02,VAS,Buy,10,80\n2021-04-02,VAS,Sell,4,90');
    expect(read).toMatchObject({ items: [], files: [{ asks: ['columns'] }] });
  });
});

describe('overlapping files', () => {
  const twin = '2021-03-02,VAS,Buy,10,80,5';

  it('count twins within a file twice, and across files once', async () => {
    expect((await preview([plain(twin), plain(twin, twin), plain(twin)])).items[0].qty).toBe('20');
  });

  it('tell like trades apart by their contract notes, and match one that has none', async () => {
    const noted = note => `${COMMSEC_HEADER}\nVAS,VANGUARD,02/03/2021,Buy,10,80,800,5,0.45,${note},805`;
    expect((await preview([noted(1), noted(2), plain(twin)])).items[0].qty).toBe('20');
  });
});

describe('what is doubtful', () => {
  it('names each row that is not used', async () => {
    const rows = [
      ['2021-03-02,VAS,Dividend,10,1,0', /"Dividend" is not a purchase/],
      ['2021-03-02,VAS,Buy cancelled,10,1,0', /not a completed trade/],
      ['2021-02-30,VAS,Buy,10,80,5', /not a date/],
      ['2021-03-02,VAS,Buy,ten,80,5', /not a number/],
      ['2021-03-02,VAS,Buy,1,000,80,5', /more values/],
      [',VAS,Buy,10,80,5', /Date is empty/],
      ['2021-03-02,ZZZ,Buy,10,80,5', /ZZZ is not listed/],
      ['2031-03-02,VAS,Buy,10,80,5', /future/],
      ['2021-03-02,VAS,Buy,10,8', /ends in the middle/],
    ];
    const read = await preview(plain(...rows.map(([row]) => row)));
    expect(read.items).toEqual([]);
    expect(read.skipped).toEqual(
      rows.map(([, reason], index) => ({ file: '0.csv', line: index + 2, reason: expect.stringMatching(reason) })),
    );
  });

  it('asks which way a date runs', async () => {
    const text = plain('02/03/2021,VAS,Buy,10,80,5');
    expect((await preview(text)).files).toMatchObject([
      { asks: ['date_order'], problem: expect.stringContaining('02/03/2021') },
    ]);
    expect(parcelsIn(await preview(text, { date_order: 'month-first' }))).toEqual(['VAS.AX 2021-02-03 10 805.00']);
  });

  it('asks which market a ticker is in, and says so when it goes by the other rows', async () => {
    const row = '2021-08-23,IVV,Buy,1,400,0';
    expect(await preview(plain(row))).toMatchObject({
      items: [],
      skipped: [{ line: 2 }],
      files: [{ asks: ['market'] }],
    });
    expect(parcelsIn(await preview(plain(row), { market: 'US' }))).toEqual(['IVV 2021-08-23 1 500.00']);
    expect((await preview(plain(row, '2021-08-23,VAS,Buy,1,80,0'))).warnings).toMatchObject([
      { symbol: 'IVV.AX', code: 'market' },
    ]);
  });
});
