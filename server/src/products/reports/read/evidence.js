import { addDays, isWeekend, weekdayOf } from '#core/calendar/dates';
import { marketOf } from '#core/instruments/symbols';
import { inUnitsOf } from '#core/market/splitPrices';
import { closingPrices, priceEvidence } from '../sql.js';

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

const symbolsOf = holdings => ['symbol', 'current_symbol'].map(field => holdings.map(holding => holding[field]));
const bySymbol = (job, rows, isFinal, present = row => row) =>
  new Map(rows.map(row => [row.symbol, present(isFinal ? row : Object.assign(row, job.live.get(row.symbol)))]));

/** The price of each of `holdings` at the end of a day, by that day's symbol. */
export const readPrices = async (job, holdings, { date, isFinal }) =>
  bySymbol(job, await closingPrices(job, ...symbolsOf(holdings), date), isFinal);

/** The same with its source, and the published close beside it. */
export async function readEvidence(job, holdings, { date, until, isFinal }) {
  const published = holdings.map(({ symbol }) => publishedOn(symbol, date));
  const rows = await priceEvidence(job, ...symbolsOf(holdings), published, { date, until });
  return bySymbol(job, rows, isFinal, inUnitsHeld);
}
