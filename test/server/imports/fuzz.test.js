import { stringify } from 'csv-stringify/sync';
import fc from 'fast-check';
import { unzipSync, zipSync } from 'fflate';
import { expect, test } from 'vitest';
import { Refusal } from '#core/refusal';
import { readHoldings } from '../../../server/src/office/reconciliations/worker/readHoldings.js';
import { readTrades } from '../../../server/src/office/reconciliations/worker/readTrades.js';
import { readReferenceFile } from '../../../server/src/office/imports/readReferenceFile.js';
import { FUZZ_TEST, fuzzOptions } from '../../support/fuzz.js';
import { workbook } from '../../support/workbook.js';

const TABLES = [
  'symbol,name,class,MER,as_of\nAAA,One,etf,0.2%,2026-01-31\nBBB.AX,Two,share,0.3%,2026-01-31',
  'Symbol,Security Name,Test Issue,ETF\nAAA,One - Common Stock,N,N\nFile Creation Time: 0501202614:01',
  'symbol,ER,Assets,sectors,inception,Leveraged,holdings_count\nAAA,0.2%,$1200,Energy:4.5,2020-02-29,2x,30',
  'Summary - May 2026\nASX Code,Type,Fund Name,MER,FUM ($m),1 Year\nCash\nAAA,ETF,One,0.2,40,0.05',
  'Holdings as of,2026-01-31\nTicker,Name,Weight (%),Market Value,Date\nAAA AU,One,60,600,2026-01-31\nBBB,Two,<0.01%,400,',
  'Name,Weight\nWorld ETF,100\nas of 2026-01-31\nName,Weight\nOne,70\nTwo,30',
  'symbol,holding_name,weight_pct,holding_symbol,ISIN\nAAA,One,5,BBB,AU1\nCCC,Two,4,DDD,AU2',
  'Date,Open,High,Low,Close,Volume\n2026-01-30,1,3,1,2,10\n2026-01-31,2,3,1,2.5,10',
  'Price,Close,Close\nTicker,AAA,BBB\nDate,,\n2026-01-30,1,2',
  'Series ID,FXRUSD\n30-Jan-2026,0.65',
  'Coin,Quantity\nBTC,1.5\nETH,20',
  'Date,Order ID,Symbol,Side,Quantity,Price\n2027-03-02,A1,AAPL,buy,2,200.5',
].map(text => text.split('\n').map(line => line.split(',')));

const AWKWARD = [
  ...'1e400 -1e99 1e-99 -0 0 . - % ? < (5) 1,234 1.234,5 NaN Infinity #DIV/0! =1+1 Total TRUE'.split(' '),
  ...'0000-01-01 2026-02-30 9999-12-31 01/02/03 79999 __proto__ constructor AUDUSD a:b|c " \0 \ud800'.split(' '),
  ...['', 'two\nlines', 'as of 31/31/2026', 'Summary - Smarch 0000', '9'.repeat(59), 'x'.repeat(400)],
];

const cell = fc.oneof(
  { arbitrary: fc.constantFrom(...AWKWARD), weight: 3 },
  fc.constantFrom(...TABLES.flat(2)),
  fc.string({ unit: 'binary' }),
);
const splices = item =>
  fc.array(fc.tuple(fc.nat(), fc.nat(2), fc.array(item, { maxLength: 2 })), { minLength: 1, maxLength: 4 });
const spliced = (items, [at, count, added]) => items.toSpliced(at % (items.length + 1), count, ...added);
const damaged = (bytes, changes) => Buffer.from(changes.reduce(spliced, [...bytes]));

const table = fc.constantFrom(...TABLES);
const save = fc.constantFrom(
  workbook,
  ...[',', ';', '\t'].map(delimiter => rows => Buffer.from(stringify(rows, { delimiter }))),
);
const byte = fc.oneof(fc.nat(255), fc.constantFrom(...Buffer.from('"<>/,;\n09AZ')));

const mistyped = fc
  .tuple(table, fc.array(fc.tuple(fc.nat(), fc.nat(), cell), { maxLength: 4 }), save)
  .map(([rows, edits, write]) => {
    const edited = structuredClone(rows);
    for (const [row, column, text] of edits) {
      const cells = edited[row % edited.length];
      cells[column % (cells.length + 1)] = text;
    }
    return write(edited);
  });
const rearranged = fc
  .tuple(table, splices(fc.constantFrom(...TABLES.flat())), save)
  .map(([rows, changes, write]) => write(changes.reduce(spliced, rows)));
const corrupted = fc.tuple(table, save, splices(byte)).map(([rows, write, changes]) => damaged(write(rows), changes));
const corruptedInside = fc.tuple(table, fc.nat(), splices(byte)).map(([rows, which, changes]) => {
  const parts = unzipSync(workbook(rows));
  const name = Object.keys(parts).at(which % Object.keys(parts).length);
  return zipSync({ ...parts, [name]: damaged(parts[name], changes) });
});

function acceptRefusal(error) {
  if (!(error instanceof Refusal)) throw error;
  expect(error.code).toBe('unreadable_file');
  return [];
}

/** PostgreSQL refuses a null character, half of a surrogate pair and a year such as 0000. */
function expectStorable(key, value) {
  if (typeof value === 'string') expect(value.isWellFormed() && !value.includes('\0')).toBe(true);
  if (typeof value === 'number') expect(Number.isFinite(value)).toBe(true);
  if (key === 'as_of' && value !== null) expect(value).toMatch(/^(?:19|2[01])\d\d-\d\d-\d\d$/);
  if (key === 'weight_pct' || key === 'close') expect(value).toMatch(/^-?\d{1,13}(?:\.\d+)?$/);
  return value;
}

async function readsOrRefuses(bytes) {
  const parts = await readReferenceFile({ name: 'AAA.csv', bytes, saved_at: 1 }, {}).catch(acceptRefusal);
  const coins = await readHoldings(bytes, { market: 'CRYPTO' }).catch(acceptRefusal);
  const { orders = [] } = await readTrades(bytes, { market: 'US', basis: 'trade', date: '2027-03-02' }).catch(
    acceptRefusal,
  );
  JSON.stringify(structuredClone([parts, [...coins], [...orders]]), expectStorable);
}

test.for(Object.entries({ mistyped, rearranged, corrupted, 'corrupted inside its archive': corruptedInside }))(
  'a file that is %s gives values that can be stored, or a refusal',
  FUZZ_TEST,
  ([, files]) => fc.assert(fc.asyncProperty(files, readsOrRefuses), fuzzOptions(200)),
);

test('every row between two good ones is loaded or reported', FUZZ_TEST, async () => {
  const middle = fc.array(
    fc.tuple(
      cell.filter(text => !/[\r\n]/.test(text)),
      fc.nat(30).map(String),
    ),
    { maxLength: 5 },
  );
  const header = fc.constantFrom(['symbol', 'yield_pct'], ['Name', 'Weight (%)']);
  async function accountsForEachRow(headings, rows) {
    const all = [['FIRST', '5'], ...rows, ['LAST', '5']];
    const bytes = Buffer.from(stringify([headings, ...all]));
    for (const { entries, skipped } of await readReferenceFile({ name: 'AAA.csv', bytes }, {}).catch(acceptRefusal)) {
      const lines = [...entries.flatMap(entry => entry.lines), ...skipped.map(({ line }) => line)];
      expect(lines.sort((a, b) => a - b)).toEqual(all.map((_, at) => at + 2));
    }
  }
  await fc.assert(fc.asyncProperty(header, middle, accountsForEachRow), fuzzOptions(200));
});
