import { addDays, isWeekend, weekdayOf } from '#core/calendar/dates';
import { marketOf } from '#core/instruments/symbols';
import { inUnitsOf } from '#core/market/splitPrices';

const FRIDAY = 5;

const EVIDENCE = `
  SELECT wanted.symbol, name, multiplier, closing.price, closing.source AS price_source, closing.at AS price_at,
    published.close AS published_price, published.source AS published_source, published.date::text AS published_on,
    (SELECT jsonb_agg(ratio || jsonb_build_object('is_in_effect', effective_at < $5) ORDER BY effective_at) FROM price_splits
     WHERE symbol IN (wanted.symbol, current_symbol) AND date >= published.date) AS splits
  FROM unnest($1::text[], $2::text[], $3::date[]) wanted (symbol, current_symbol, date)
  LEFT JOIN daily_prices published ON published.symbol = current_symbol AND published.date = wanted.date
  LEFT JOIN instruments ON instruments.symbol = current_symbol
  LEFT JOIN valuing_prices closing ON closing.symbol = wanted.symbol AND closing.date = $4`;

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
  const rows = await job.query(EVIDENCE, [
    holdings.map(holding => holding.symbol),
    holdings.map(holding => holding.current_symbol),
    holdings.map(holding => publishedOn(holding.symbol, date)),
    date,
    until,
  ]);
  return new Map(rows.map(row => [row.symbol, inUnitsHeld(isFinal ? row : { ...row, ...job.live.get(row.symbol) })]));
}
