import { ASSET_CLASSES, assetClassIn, regionIn, REGIONS } from '#core/catalogue/classify';
import { sectorWeights, totalWeight } from '#core/catalogue/holdings';
import { sectorOf } from '#core/catalogue/sectors';
import { roundTo } from '#core/money';
import { unreadableFile } from '../table/index.js';
import { numberReadings } from '../table/numbers.js';
import { numberWithin, shortText } from './cells.js';
import { readSymbolRows, SYMBOL_COLUMNS } from './symbolRows.js';

const MOST_SECTOR_TOTAL = 102;
const MOST_SECTORS = 40;
const TINY_FEE_PCT = 0.02;
const FEWEST_TO_JUDGE = 5;

const within = (least, most, places) => (row, column) => {
  const value = numberWithin(row, column, least, most);
  return value && roundTo(value, places).toFixed();
};
const percentReturn = within(-100, 100_000, 4);

// No fund has nothing in it, so a zero here is a publisher's way of saying "unknown".
const zeroAsUnknown = value => (Number(value) === 0 ? null : value);

function countIn(row, column) {
  const count = Number(numberWithin(row, column, 0, 1e6));
  if (!Number.isInteger(count)) throw row.problem(column, 'is not a whole number');
  return zeroAsUnknown(count);
}

function netAssetsIn(row) {
  const millions = numberWithin(row, 'net_assets_m', 0, 1e8);
  return zeroAsUnknown(within(0, 1e14, 0)(row, 'net_assets') ?? (millions && roundTo(`${millions}e6`, 0).toFixed()));
}

const oneOf = (values, classify) => (row, column) => {
  const label = row.text(column)?.toLowerCase();
  return values.includes(label) ? label : classify(label);
};

function sectorsIn(row, column) {
  const parts = row.text(column)?.split('|').filter(Boolean);
  if (!parts?.length) return null;
  const sectors = parts.map(part => {
    const [, label, weight = ''] = part.match(/^([^:]{1,60}):(.+)$/) ?? [];
    const { point, comma } = numberReadings(weight);
    const weight_pct = weight.includes(',') ? comma : point;
    if (!weight_pct || parts.length > MOST_SECTORS)
      throw row.problem(column, 'should read like Financials:18.2|Energy:4.5');
    return { sector: sectorOf(label) ?? label.trim(), weight_pct };
  });
  if (totalWeight(sectors).gt(MOST_SECTOR_TOTAL)) throw row.problem(column, 'adds up to more than 100%');
  return sectorWeights(sectors);
}

function gearingIn(row) {
  const multiple = row.text('gearing');
  const isPlain = /^(?:false|no?|none|0|1x)$/i.test(multiple);
  // ETF Database gives every inverse fund a multiple, so such a row contradicts itself.
  if (row.flag('inverse') && isPlain && row.heading('etf_database')) return null;
  if (row.flag('inverse') || /^(?:-\d|inverse)/i.test(multiple)) return 'inverse';
  return multiple && (isPlain ? 'none' : 'leveraged');
}

/** Each field's reader, then the headings that it goes by besides its own name. */
const FIELDS = {
  expense_ratio_pct: [
    within(0, 25, 4),
    'ER',
    'Net expense ratio',
    'MER',
    'MER (% p.a)',
    'Management fee',
    'Management fee (% p.a.)',
    'Management cost',
    'TER',
    'Fee',
  ],
  net_assets: [
    netAssetsIn,
    'Assets',
    'Total assets',
    'Net assets (USD)',
    'Net assets (AUD)',
    'AUM',
    'FUM',
    'Fund size',
  ],
  yield_pct: [
    within(0, 1000, 4),
    'Annual dividend yield',
    'Dividend yield',
    'Distribution yield',
    'Historical distribution yield',
    '12m trailing yield',
  ],
  return_1y_pct: [percentReturn, '1 year return', '1 year returns', '1 year total return', '1y return', '1 year'],
  return_3y_pct: [
    percentReturn,
    '3 year return',
    '3 year returns',
    '3 year total return (ann.)',
    '3y return',
    '3 year',
  ],
  return_5y_pct: [
    percentReturn,
    '5 year return',
    '5 year returns',
    '5 year total return (ann.)',
    '5y return',
    '5 year',
  ],
  holdings_count: [countIn, '# of holdings', 'Number of holdings', 'No. of holdings'],
  sectors: [sectorsIn, 'top_sectors'],
  benchmark: [shortText, 'Index', 'Underlying index', 'Index tracked'],
  issuer: [shortText, 'Fund manager', 'Provider', 'Sponsor'],
  inception: [(row, column) => row.date(column), 'Inception date'],
  distributions: [shortText, 'Dividend frequency', 'Distribution frequency'],
  hedged: [(row, column) => row.flag(column), 'Currency hedged'],
  gearing: [gearingIn, 'Leveraged', 'Leverage'],
  asset_class: [oneOf(ASSET_CLASSES, assetClassIn)],
  region: [oneOf(REGIONS, regionIn)],
  category: [shortText, 'ETF Database Category'],
};

const mapFields = change =>
  Object.fromEntries(Object.entries(FIELDS).map(([field, rule]) => [field, change(field, rule)]));

/** A spreadsheet that has lost its percent formats holds 0.0009 for 0.09%. No real list of funds is so cheap. */
function checkArePercentages({ rows }, { entries }) {
  const fees = entries.map(({ facts }) => Number(facts.expense_ratio_pct?.value)).filter(Boolean);
  const areAllTiny =
    fees.length >= FEWEST_TO_JUDGE && fees.filter(fee => fee < TINY_FEE_PCT).length > fees.length * 0.9;
  if (areAllTiny && !rows.some(row => row.text('expense_ratio_pct')?.includes('%'))) {
    throw unreadableFile('The expense ratios look like fractions. Format them, and any returns, as percentages.');
  }
}

export const research = {
  name: 'research',
  columns: {
    ...SYMBOL_COLUMNS,
    ...mapFields((field, [, ...headings]) => [field, ...headings]),
    net_assets_m: ['FUM ($m)', 'AUM ($m)', 'Net assets ($m)', 'Total assets ($MM)'],
    inverse: ['inverse'],
    etf_database: ['ETF Database Category'],
  },
  required: ['symbol', [...Object.keys(FIELDS), 'net_assets_m', 'inverse']],
  async read(table, file) {
    const origin = { source: table.has('etf_database') ? 'ETF Database' : undefined };
    const part = await readSymbolRows(table, file, origin, row => mapFields((field, [read]) => read(row, field)));
    checkArePercentages(table, part);
    return part;
  },
};

/** Research on the rows of another kind of file, where "Asset class" or "Issuer" may describe something else. */
export const researchAlongside = {
  ...research,
  required: ['symbol', ['expense_ratio_pct', 'net_assets', 'return_1y_pct', 'holdings_count', 'sectors', 'benchmark']],
};
