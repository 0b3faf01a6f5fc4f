import { marketOf } from '#core/instruments/symbols';
import { COIN_TERMS, isUsableTerm, US_FLAGS } from '#core/instruments/tradingTerms';
import { dec } from '#core/money';
import { numberWithin } from './cells.js';
import { readSymbolRows, SYMBOL_COLUMNS } from './symbolRows.js';

const LARGEST_TERM = 1e12;

const TERM_COLUMNS = {
  price_step: ['price_step', 'Tick size', 'Price increment'],
  qty_step: ['qty_step', 'Size step', 'Size increment', 'Qty increment'],
  min_qty: ['min_qty', 'Minimum quantity', 'Min order size'],
  min_amount: ['min_amount', 'Minimum cost'],
  fractional: ['fractional', 'Fractionable'],
  overnight: ['overnight', 'Overnight tradable'],
};

export const TERM_NAMES = Object.keys(TERM_COLUMNS);

function coinTermIn(row, name) {
  const value = numberWithin(row, name, 0, LARGEST_TERM);
  if (value === null) return null;
  if (!isUsableTerm(name, value)) throw row.problem(name, `is zero or has more than ${COIN_TERMS[name]} decimals`);
  return dec(value).toFixed();
}

function termIn(row, name, symbol) {
  const isFlag = US_FLAGS.includes(name);
  const value = isFlag ? row.flag(name) : coinTermIn(row, name);
  if (value === null || marketOf(symbol) === (isFlag ? 'US' : 'CRYPTO')) return value;
  throw row.problem(name, isFlag ? 'is only for US shares and ETFs' : 'is only for coins, whose symbols end in -USD');
}

/** What a venue asks of orders: a coin's steps and minimums, and whether a US symbol trades in fractions and overnight. */
export const tradingTerms = {
  name: 'trading terms',
  columns: { ...SYMBOL_COLUMNS, ...TERM_COLUMNS },
  required: ['symbol', TERM_NAMES],
  read: (table, file) =>
    readSymbolRows(table, file, { is_us: true }, (row, { symbol }) =>
      Object.fromEntries(TERM_NAMES.map(name => [name, termIn(row, name, symbol)])),
    ),
};
