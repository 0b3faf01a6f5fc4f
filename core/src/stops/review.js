import { DAY_MS } from '../calendar/dates.js';
import { formatPrice } from '../format.js';
import { dec, max, roundDown } from '../money.js';
import { checkTradable } from '../orders/checks.js';
import { reviewOrder } from '../orders/review.js';
import { Refusal, refusalOf } from '../refusal.js';
import { canHaveStop, STOP_DAYS, termsOf, TRAIL_PLACES } from './terms.js';
import { atHigh, levelReached, saleAt } from './trigger.js';

const invalid = (field, message) => new Refusal('invalid_request', message, { field });

function checkShape({ qty, stop_price: price, trail_pct: pct }, { instrument, quote }) {
  if (!canHaveStop(instrument)) throw invalid('symbol', 'Stops are for shares, ETFs and coins');
  if (!dec(qty ?? 0).gt(0)) throw invalid('qty', 'Enter a quantity');
  if (price && pct) throw invalid('stop_price', 'Give a stop price or a percentage to trail by, not both');
  if (pct && !(dec(pct).gt(0) && dec(pct).lt(100))) throw invalid('trail_pct', 'Enter a percentage between 0 and 100');
  if (pct && !roundDown(pct, TRAIL_PLACES).eq(pct)) throw invalid('trail_pct', `Use at most ${TRAIL_PLACES} decimals`);
  if (!pct && !dec(price ?? 0).gt(0)) throw invalid('stop_price', 'Enter a stop price, or a percentage to trail by');
  if (!quote)
    throw new Refusal('quote_stale', `There is no price for ${instrument.symbol} right now. Try again shortly.`);
}

function checkLevels(stop, { quote, session, isFeedSilent }) {
  if (session.isOpen && isFeedSilent)
    throw new Refusal('quote_stale', 'Prices are delayed, so a stop could fire at once. Try again shortly.');
  const level = levelReached(stop, quote);
  if (level) {
    const advice =
      level === 'stop'
        ? `Set the stop below the current price of ${formatPrice(quote.last)}`
        : `Set the target above the current bid of ${formatPrice(quote.bid)}`;
    const field = level === 'stop' && stop.trail_pct ? 'trail_pct' : `${level}_price`;
    throw new Refusal('would_trigger', `This would sell at once. ${advice}.`, { field });
  }
  if (stop.limit_price && dec(stop.limit_price).gt(stop.stop_price))
    throw invalid('limit_price', 'Set the limit at or below the stop price, or it could not sell when the stop fires');
  if (stop.target_price && dec(stop.target_price).lte(stop.stop_price))
    throw invalid('target_price', 'Set the target above the stop price');
}

/** The sale as it would be reviewed with the market exactly at that level. */
function reviewSale(level, stop, facts) {
  const price = stop[`${level}_price`];
  const then = { ...facts, quote: { bid: price, ask: price, last: price }, isFeedSilent: false, cash: 0 };
  const sale = saleAt(level, stop, facts.instrument);
  const { refusal } = reviewOrder(sale, then);
  const likely = level === 'stop' ? saleAt(level, { ...stop, limit_price: null }, facts.instrument) : sale;
  const isAboutTarget = level === 'target' && refusal?.details.field === 'limit_price';
  return {
    refusal: isAboutTarget ? invalid('target_price', refusal.message) : refusal,
    estimate: reviewOrder(likely, then).estimate,
  };
}

/**
 * Judges a stop, for its form and the server alike. `facts` are those of `reviewOrder`, with the `high` that a
 * trail has already reached. Gives `refusal` (or null) and, whenever it can be priced, the `stop` as it would stand,
 * `warnings` about its market, and the estimates of its sale `atStop` and `atTarget`.
 */
export function reviewStop(request, facts) {
  const terms = termsOf(request);
  const untradable = refusalOf(() => checkTradable(facts));
  const misshapen = refusalOf(() => checkShape(terms, facts));
  if (misshapen) return { refusal: untradable ?? misshapen };

  const { instrument, quote, now, high } = facts;
  const expiresAt = new Date(now.getTime() + STOP_DAYS * DAY_MS);
  const stop = atHigh(
    { ...terms, symbol: instrument.symbol, high_price: null, expires_at: expiresAt },
    max(high ?? 0, quote.last).toFixed(),
  );
  const atStop = reviewSale('stop', stop, facts);
  const atTarget = stop.target_price ? reviewSale('target', stop, facts) : { refusal: null };
  return {
    refusal: untradable ?? refusalOf(() => checkLevels(stop, facts)) ?? atStop.refusal ?? atTarget.refusal,
    stop,
    warnings: reviewOrder(saleAt('stop', { ...stop, limit_price: null }, instrument), facts).warnings.filter(
      ({ code }) => code === 'wide_spread',
    ),
    atStop: atStop.estimate,
    atTarget: atTarget.estimate,
  };
}
