import { addDays, isWeekend, weekdayOf } from '#core/calendar/dates';
import { marketOf } from '#core/instruments/symbols';
import { inUnitsOf } from '#core/market/splitPrices';
import { priceEvidence } from '../sql.js';

const FRIDAY = 5;

/** Only crypto has a close of its own on a weekend. For the rest, Friday's stands. */
const publishedOn = (symbol, date) =>
  isWeekend(date) && marketOf(symbol) !== 'CRYPTO' ? addDays(date, FRIDAY - weekdayOf(date)) : date;

/** Publishers adjust past closes for later splits, while a valuation counts the units of its own day. */
function inUnitsHeld({ splits, ...evidence }) {
  if (!splits) return evidence;
  const { price, published_price: published, published_source: source } = evidence;
  if (!price) return { ...evidence, published_source: `${source}, perhaps adjusted for a later split` };
  const ratios = splits.map(split => (split.is_in_effect ? split : { from: split.to, to: split.from }));
  const restated = inUnitsOf(price, published, ratios);
  if (restated === published) return evidence;
  return { ...evidence, published_price: restated, published_source: `${source}, restated for a split` };
}

/** The price of each of `holdings` at the end of a day, and the published close beside it, by that day's symbol. */
export async function readEvidence(job, holdings, { date, until, isFinal }) {
  const [symbols, currentSymbols] = ['symbol', 'current_symbol'].map(field => holdings.map(holding => holding[field]));
  const published = symbols.map(symbol => publishedOn(symbol, date));
  const rows = await priceEvidence(job, symbols, currentSymbols, published, { date, until });
  return new Map(rows.map(row => [row.symbol, inUnitsHeld(isFinal ? row : { ...row, ...job.live.get(row.symbol) })]));
}
