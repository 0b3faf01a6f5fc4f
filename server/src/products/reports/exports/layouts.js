import { createCalendar } from '#core/calendar/calendar';
import { exact, inCents } from '#core/decimalText';
import { tickerOf } from '#core/instruments/symbols';
import { CURRENCIES, dec, PRICE_PLACES, roundTo } from '#core/money';
import { inAud } from '#core/valuation';
import { dayFirst } from '../write/listing.js';

// A file is `{ name, of, takes, columns }`. It has a line for each of the `movements` or `cash` entries that it takes,
// and each column is a heading and the function that gives its cell.

const calendar = createCalendar();

const isTrade = ({ cause, is_option }) => cause === 'trade' && !is_option;
// Figures are the database's text here, so their signs can be read without arithmetic.
const isAboveZero = figure => /^[\d.]*[1-9]/.test(figure);
const unsigned = figure => figure.replace('-', '');
const isIncoming = ({ qty }) => isAboveZero(qty);
const unitsOf = ({ qty }) => exact(unsigned(qty));
const codeOf = ({ symbol }) => tickerOf(symbol);
const dateOf = ({ date }) => dayFirst(date);

const tradesInAud = name => ({
  name,
  of: 'movements',
  takes: isTrade,
  columns: {
    'Trade Date': dateOf,
    'Settlement Date': trade => dayFirst(trade.settles_on),
    'Buy/Sell': trade => trade.type,
    'Security Code': codeOf,
    Market: trade => trade.market,
    Units: unitsOf,
    Brokerage: trade => inCents(inAud(trade.fees, trade.currency, trade.fx_rate)),
    'Net Amount': trade => inCents(trade.amount_aud),
    'Contract Number': trade => trade.contract,
  },
});

const moneyIn = ({ amount }) => (isAboveZero(amount) ? inCents(amount) : '');
const moneyOut = ({ amount }) => (amount.startsWith('-') ? inCents(unsigned(amount)) : '');

const cashFiles = (program, amountColumns) =>
  CURRENCIES.map(currency => ({
    name: `${program}-cash-${currency.toLowerCase()}.csv`,
    of: 'cash',
    takes: entry => entry.currency === currency,
    columns: { Date: dateOf, Description: entry => entry.description, ...amountColumns },
  }));

const SHARESIGHT_MARKETS = { Nasdaq: 'NASDAQ', NYSE: 'NYSE', 'NYSE Arca': 'NYSE' };

const SHARESIGHT_TRADES = {
  name: 'sharesight-trades.csv',
  of: 'movements',
  takes: movement => isTrade(movement) && movement.market !== 'CRYPTO',
  columns: {
    'Trade Date': trade => dayFirst(calendar.tradeDate(trade.market, trade.at)),
    'Instrument Code': codeOf,
    'Market Code': trade => (trade.market === 'ASX' ? 'ASX' : SHARESIGHT_MARKETS[trade.exchange]),
    Quantity: unitsOf,
    // A fill's value is rounded to the cent, so this is the price that gives back what was charged.
    Price: trade => exact(roundTo(dec(trade.cost).div(unitsOf(trade)), PRICE_PLACES)),
    'Transaction Type': trade => trade.type.toUpperCase(),
    'Exchange Rate': trade => trade.fx_rate && exact(trade.fx_rate),
    Brokerage: trade => inCents(trade.fees),
    'Brokerage Currency': trade => trade.currency,
    Comments: trade => trade.contract,
  },
};

// An untagged line with one side is a transfer, which Koinly matches with the other wallet's.
const KOINLY_TAGS = { trade: '', transfer_in: '', transfer_out: '', network_fee: 'cost', airdrop: 'airdrop' };

function koinlySide(name, hasCoins) {
  return {
    [`${name} Amount`]: moved => (hasCoins(moved) ? unitsOf(moved) : moved.pay_total),
    [`${name} Currency`]: moved => (hasCoins(moved) ? codeOf(moved) : moved.pay_currency),
  };
}

const KOINLY_UNIVERSAL = {
  name: 'koinly-universal.csv',
  of: 'movements',
  takes: ({ cause }) => cause in KOINLY_TAGS,
  columns: {
    Date: ({ at }) => new Date(at).toISOString().slice(0, 19).replace('T', ' '),
    ...koinlySide('Sent', moved => !isIncoming(moved)),
    ...koinlySide('Received', isIncoming),
    'Net Worth Amount': moved => inCents(moved.amount_aud),
    'Net Worth Currency': () => 'AUD',
    Tag: ({ cause }) => KOINLY_TAGS[cause],
    Description: moved => [moved.type, moved.contract].filter(Boolean).join(' '),
  },
};

const IN_AUD =
  "Trades are in AUD at each one's own rate, on Sydney's dates. Net Amount is after all fees, which are together under Brokerage. Options are left out.";
const CASH =
  'Each cash file is in its own currency. Fees, conversions and reversals are lines of their own, so a buy paid in the other currency is in both files.';
const INCOME =
  "A reinvested payment is an ordinary buy. Franking credits, and funds' tax components and cost adjustments, are in the year-end pack.";

/** What each program is given: its `files`, the `scope` of assets that they cover, and `notes` for whoever imports them. */
export const LAYOUTS = {
  bgl: {
    scope: 'all',
    files: [tradesInAud('bgl-trades.csv'), ...cashFiles('bgl', { Debit: moneyIn, Credit: moneyOut })],
    notes: [
      "Use BGL's CSV Broker Import and Bank CSV Import, and match each column by its heading. Money received is a debit.",
      ...[IN_AUD, CASH, INCOME],
    ],
  },
  class: {
    scope: 'all',
    files: [...cashFiles('class', { 'Cash Out': moneyOut, 'Cash In': moneyIn }), tradesInAud('trades.csv')],
    notes: [
      "The cash files' columns are in the order that Class takes pasted bank transactions. We could find no published layout for its trades, so copy trades.csv into its Excel Transaction Loader.",
      ...[IN_AUD, CASH, INCOME],
    ],
  },
  sharesight: {
    scope: 'all',
    files: [SHARESIGHT_TRADES],
    notes: [
      'Market Code is ASX, NASDAQ or NYSE, which includes NYSE Arca. It is empty where the exchange is another, or unknown. Fill those in before you import.',
      "Dates are day first, and are each market's own trading day. A US trade can be a day later in Brolga's tax reports. Exchange Rate is USD per AUD.",
      'Coins, options, cash and dividends are left out. Check whether Sharesight has applied a split or other corporate action before you enter it.',
      INCOME,
    ],
  },
  koinly: {
    scope: 'crypto',
    files: [KOINLY_UNIVERSAL],
    notes: [
      'This covers coins only, without cash deposits and withdrawals. Times are UTC.',
      'A trade is in the currency that was paid or received, with its spread and fees included.',
      "Import the other wallet too, so that Koinly can match a transfer and keep the coins' cost.",
    ],
  },
};
