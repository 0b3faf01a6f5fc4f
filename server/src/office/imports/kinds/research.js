import Big from 'big.js';
import { ASSET_CLASSES, assetClassIn, regionIn, REGIONS } from '#core/catalogue/classify';
import { sectorWeights, totalWeight } from '#core/catalogue/holdings';
import { sectorOf } from '#core/catalogue/sectors';
import { dec, roundTo } from '#core/money';
import { numberReadings, RowProblem, unreadableFile } from '#platform/tables';
import { numberWithin, SAYS_PERCENT, shortText } from './cells.js';
import { readSymbolRows, SYMBOL_COLUMNS } from './symbolRows.js';

const MOST_SECTOR_TOTAL = 102;
const MOST_SECTORS = 40;
const FEWEST_TO_JUDGE = 5;
const LOWEST_FEE_PCT = 0.01;
// A list of real funds does not stay under these, in percent.
const FRACTIONS_BELOW = {
  expense_ratio_pct: 0.02,
  yield_pct: 0.2,
  return_1y_pct: 1,
  return_3y_pct: 1,
  return_5y_pct: 1,
};

export const PERFORMANCE_FIELDS = ['yield_pct', 'return_1y_pct', 'return_3y_pct', 'return_5y_pct'];

const within = (least, most, places) => (row, column) => {
  const value = numberWithin(row, column, least, most);
  return value && roundTo(value, places).toFixed();
};

const performance = (least, most) => (row, column, toPercent) => {
  const value = numberWithin(row, column, least, most);
  return value && roundTo(toPercent?.(row, column, value) ?? value, 4).toFixed();
};
const percentReturn = performance(-100, 100_000);

export const withoutPercentSign = (row, column) => !row.text(column)?.includes('%');

function feeIn(row, column) {
  const fee = Number(row.number(column));
  if (fee > 0 && fee < LOWEST_FEE_PCT && withoutPercentSign(row, column)) {
    throw row.problem(column, 'looks like a fraction. Write it as a percentage');
  }
  return within(0, 25, 4)(row, column);
}

// No fund has nothing in it, so a zero here is a publisher's way of saying "unknown".
const zeroAsUnknown = value => (Number(value) === 0 ? null : value);

function countIn(row, column) {
  const count = Number(numberWithin(row, column, 0, 1e6));
  if (!Number.isInteger(count)) throw row.problem(column, 'is not a whole number');
  return zeroAsUnknown(count);
}

function netAssetsIn(row) {
  const millions = numberWithin(row, 'net_assets_m', 0, 1e8);
  return zeroAsUnknown(
    within(0, 1e14, 0)(row, 'net_assets') ?? (millions && dec(`${millions}e6`).round(0, Big.roundHalfEven).toFixed()),
  );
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
    feeIn,
    'ER',
    'Net expense ratio',
    'MER',
    'MER (% p.a)',
    'Management fee',
    'Management fee (% p.a.)',
    'Management fees',
    'Management fees and costs',
    'Mgmt fee',
    'Mgmt fee (% p.a.)',
    'Mgmt cost',
    'Management cost',
    'Management costs',
    'Total expense ratio',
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
    performance(0, 1000),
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

/** A row's figures. A word where a figure should be, such as "?", costs the row only that figure. */
export const figuresIn = (row, { leaveOut, toPercent }) =>
  mapFields((field, [read]) => {
    try {
      return read(row, field, toPercent);
    } catch (error) {
      // A wrong number may mean that the whole row is out of place.
      if (!(error instanceof RowProblem) || /\d/.test(error.cell)) throw error;
      leaveOut(error);
      return null;
    }
  });

/** A spreadsheet that has lost its percent formats holds 0.0009 for 0.09%. */
export function isWrittenAsFractions({ rows }, fields, fewest = 1) {
  const areTiny = fields.flatMap(field =>
    rows
      .filter(row => row.text(field) && withoutPercentSign(row, field))
      .map(row => numberReadings(row.text(field)))
      .map(({ point, comma }) => Math.abs(point ?? comma))
      .filter(Boolean)
      .map(size => size < FRACTIONS_BELOW[field]),
  );
  return areTiny.length >= fewest && areTiny.filter(Boolean).length > areTiny.length * 0.9;
}

function checkArePercentages(table) {
  const { rows } = table;
  const hasNoSigns = field => rows.every(row => withoutPercentSign(row, field));
  const hasNoUnit = field => hasNoSigns(field) && !SAYS_PERCENT.test(rows[0]?.heading(field));
  const fee = 'expense_ratio_pct';
  if (hasNoSigns(fee) && isWrittenAsFractions(table, [fee], hasNoUnit(fee) ? 1 : FEWEST_TO_JUDGE)) {
    throw unreadableFile('The expense ratios look like fractions. Format them, and any returns, as percentages.');
  }
  if (isWrittenAsFractions(table, PERFORMANCE_FIELDS.filter(hasNoUnit))) {
    throw unreadableFile('The yields or returns look like fractions. Format them as percentages.');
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
  read(table, file) {
    const origin = { source: table.has('etf_database') ? 'ETF Database' : undefined };
    checkArePercentages(table);
    return readSymbolRows(table, file, origin, figuresIn);
  },
};

/** Research on the rows of another kind of file, where "Asset class" or "Issuer" may describe something else. */
export const researchAlongside = {
  ...research,
  required: ['symbol', ['expense_ratio_pct', 'net_assets', 'return_1y_pct', 'holdings_count', 'sectors', 'benchmark']],
};
