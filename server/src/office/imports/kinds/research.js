import Big from 'big.js';
import { ASSET_CLASSES, assetClassIn, regionIn, REGIONS } from '#core/catalogue/classify';
import { dec, roundTo } from '#core/money';
import { numberReadings, RowProblem, unreadableFile } from '#platform/tables';
import { numberWithin, SAYS_PERCENT, shortText } from './cells.js';
import { countriesIn, domicileIn, linkIn, sectorsIn } from './researchCells.js';
import { readSymbolRows, SYMBOL_COLUMNS } from './symbolRows.js';

const FEWEST_TO_JUDGE = 5;
const LOWEST_FEE_PCT = 0.01;
// A list of real funds does not stay under these, in percent.
const FRACTIONS_BELOW = {
  expense_ratio_pct: 0.02,
  yield_pct: 0.2,
  franked_pct: 1.01,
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

// Nothing that is listed is worth nothing, so a zero here is a publisher's way of saying "unknown".
const zeroAsUnknown = value => (Number(value) === 0 ? null : value);

function countIn(row, column) {
  const count = Number(numberWithin(row, column, 0, 1e6));
  if (!Number.isInteger(count)) throw row.problem(column, 'is not a whole number');
  return zeroAsUnknown(count);
}

function sizeIn(row, column) {
  const millions = numberWithin(row, `${column}_m`, 0, 1e8);
  return zeroAsUnknown(
    within(0, 1e14, 0)(row, column) ?? (millions && dec(`${millions}e6`).round(0, Big.roundHalfEven).toFixed()),
  );
}

/** A company that makes a loss has no P/E, though some publishers give it a zero or a negative one. */
function priceToEarningsIn(row, column) {
  const ratio = within(-1e6, 1e6, 2)(row, column);
  return Number(ratio) > 0 ? ratio : null;
}

const oneOf = (values, classify) => (row, column) => {
  const label = row.text(column)?.toLowerCase();
  return values.includes(label) ? label : classify(label);
};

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
  net_assets: [sizeIn, 'Assets', 'Total assets', 'Net assets (USD)', 'Net assets (AUD)', 'AUM', 'FUM', 'Fund size'],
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
  countries: [countriesIn, 'Top countries'],
  pds_url: [linkIn, 'PDS', 'PDS link', 'Product disclosure statement'],
  tmd_url: [linkIn, 'TMD', 'TMD link', 'Target market determination'],
  domicile: [domicileIn, 'Fund domicile', 'Country of domicile'],
  franked_pct: [within(0, 100, 2), 'franking_pct', 'Franking', 'Franked', 'Franking level'],
  market_cap: [sizeIn, 'Market capitalisation', 'Market capitalization', 'Market value'],
  pe_ratio: [priceToEarningsIn, 'P/E', 'Price to earnings'],
};
// Lists of companies and files of prices have these too, so they do not make a file research.
const COMMON_COLUMNS = ['domicile', 'market_cap', 'market_cap_m', 'pe_ratio'];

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
  if (isWrittenAsFractions(table, ['franked_pct'].filter(hasNoUnit))) {
    throw unreadableFile('The franking levels look like fractions. Format them as percentages.');
  }
}

export const research = {
  name: 'research',
  columns: {
    ...SYMBOL_COLUMNS,
    ...mapFields((field, [, ...headings]) => [field, ...headings]),
    net_assets_m: ['FUM ($m)', 'AUM ($m)', 'Net assets ($m)', 'Total assets ($MM)'],
    market_cap_m: ['Market cap ($m)', 'Mkt cap ($m)'],
    inverse: ['inverse'],
    etf_database: ['ETF Database Category'],
  },
  required: ['symbol', [...Object.keys(FIELDS), 'net_assets_m', 'market_cap_m', 'inverse']],
  read(table, file) {
    const origin = { source: table.has('etf_database') ? 'ETF Database' : undefined };
    checkArePercentages(table);
    return readSymbolRows(table, file, origin, figuresIn);
  },
};

/** Research that no other kind of file could be taken for. */
export const plainResearch = {
  ...research,
  required: ['symbol', research.required[1].filter(column => !COMMON_COLUMNS.includes(column))],
};

/** Research on the rows of another kind of file, where "Asset class" or "Issuer" may describe something else. */
export const researchAlongside = {
  ...research,
  columns: Object.fromEntries(Object.entries(research.columns).filter(([column]) => !COMMON_COLUMNS.includes(column))),
  required: ['symbol', ['expense_ratio_pct', 'net_assets', 'return_1y_pct', 'holdings_count', 'sectors', 'benchmark']],
};
