import { sectorOf } from '#core/catalogue/sectors';
import { marketOf } from '#core/instruments/symbols';
import { dateReadings, RowProblem } from '#platform/tables';
import { shortText } from './cells.js';
import { readSymbolRows, SYMBOL_COLUMNS } from './symbolRows.js';

const CLASS_NAMES = new Map(
  Object.entries({ etf: 'etf', fund: 'etf', share: 'share', stock: 'share', crypto: 'crypto' }),
);
const EXCHANGE_LETTERS = new Map(Object.entries({ N: 'NYSE', P: 'NYSE Arca', A: 'NYSE American', Z: 'Cboe BZX' }));
const PLAIN_SHARE_SUFFIX = /(?: -)? (?:Common Stock|Common Shares|Ordinary Shares?)$/i;
// In these the last words finish a phrase: "each representing two common shares".
const DESCRIBES_SHARES = /represent|deposit[ao]ry|\bADSs?[ ,]|\bpurchase\b|\b(?:of|into|for) (?:Common|Ordinary) \w+$/i;
// Units are what a partnership or a trust has in place of shares.
const ISSUES_UNITS = /\bL\.?P\b|partner|\bLLC\b|beneficial interest|american depositary/i;

function isWarrantRightOrUnit(symbol, name) {
  if (/\.(?:WS?|RT?|U)$/.test(symbol) || /\bwarrants?\b|\brights?\b(?! to receive)/i.test(name)) return true;
  // Nasdaq marks them with a fifth letter.
  if (/^[A-Z]{4}[WRU]$/.test(symbol)) return /\b(?:units?|rights?|ADW)\b/i.test(name);
  return /\bunits?\b/i.test(name) && !ISSUES_UNITS.test(name);
}

function classIn(row, symbol) {
  const isCoin = marketOf(symbol) === 'CRYPTO';
  if (row.heading('class')) {
    const stated = CLASS_NAMES.get(row.text('class')?.toLowerCase());
    if (!stated) throw row.problem('class', 'is not share, etf or crypto');
    if ((stated === 'crypto') !== isCoin)
      throw row.problem('symbol', 'does not fit its class: only a coin ends in -USD');
    return stated;
  }
  if (row.heading('fund_screener')) return 'etf';
  if (!row.heading('is_etf')) return isCoin ? 'crypto' : null;
  if (row.flag('is_etf') === null) throw row.problem('is_etf', 'is not yes or no');
  return row.flag('is_etf') ? 'etf' : 'share';
}

export function nameIn(row) {
  const name = shortText(row, 'name');
  if (!name) throw new RowProblem(row.line, 'no name');
  return name;
}

const withoutShareSuffix = name => (DESCRIBES_SHARES.test(name) ? name : name.replace(PLAIN_SHARE_SUFFIX, ''));

/** Nasdaq Trader gives Nasdaq's own listings a tier, and the others their exchange's letter. */
function exchangeIn(row) {
  if (!row.heading('is_test')) return null;
  return row.text('nasdaq_tier') ? 'Nasdaq' : (EXCHANGE_LETTERS.get(row.text('market')) ?? null);
}

function listingIn(row, { symbol }) {
  if (row.flag('is_test')) throw new RowProblem(row.line, 'a test issue');
  const name = nameIn(row);
  const kind = classIn(row, symbol);
  if (!row.heading('class') && kind !== 'etf' && marketOf(symbol) === 'US' && isWarrantRightOrUnit(symbol, name)) {
    throw new RowProblem(row.line, 'a warrant, right or unit');
  }
  return {
    name: withoutShareSuffix(name),
    class: kind,
    sector: sectorOf(row.text('sector')),
    exchange: exchangeIn(row),
  };
}

/** Nasdaq Trader dates a file in its last line: "File Creation Time: 0501202614:01". */
function trailerDate({ rows }) {
  const ending = rows
    .slice(-3)
    .flatMap(row => row.cells)
    .join();
  const [, month, day, year] = ending.match(/File Creation Time: (\d\d)(\d\d)(\d{4})/) ?? [];
  return year && dateReadings(`${year}-${month}-${day}`)['day-first'];
}

function publisherOf(table) {
  if (table.has('is_test')) return { source: 'Nasdaq Trader', is_us: true };
  if (table.has('share_screener') || table.has('fund_screener')) return { source: 'Nasdaq screener', is_us: true };
  return table.has('asx_code') ? { source: 'ASX' } : {};
}

/** Says what can be traded, so it must say what kind of thing each row is. */
export const listings = {
  name: 'listings',
  columns: {
    ...SYMBOL_COLUMNS,
    name: ['name', 'Security name', 'Company name', 'Company', 'Fund name'],
    class: ['class'],
    is_etf: ['ETF'],
    is_test: ['Test issue'],
    nasdaq_tier: ['Market category'],
    sector: ['sector', 'GICS sector', 'GICS industry group', 'Industry group', 'Industry'],
    asx_code: ['ASX code'],
    company: ['Company name', 'Company', 'Security name'],
  },
  required: ['symbol', 'name', ['class', 'is_etf', 'is_test']],
  read: (table, file) => readSymbolRows(table, file, { ...publisherOf(table), as_of: trailerDate(table) }, listingIn),
};

/** An exchange's list of companies, which gives no class. */
export const companyListings = { ...listings, required: ['symbol', 'name', ['company', 'asx_code', 'market']] };

/** The downloads of Nasdaq's share and ETF screeners, which are told apart by their other columns. */
export const screenerListings = {
  ...listings,
  columns: {
    ...listings.columns,
    last: ['Last Sale', 'Last Price'],
    change: ['Net Change'],
    share_screener: ['IPO Year'],
    fund_screener: ['1 yr % Change'],
  },
  required: ['symbol', 'name', 'last', 'change', ['share_screener', 'fund_screener']],
};
