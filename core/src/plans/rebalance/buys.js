import { isCoin } from '../../crypto/strategyLimit.js';
import { CASH_PLACES, convert, CURRENCIES, dec, min, roundDown, roundUp, sum, sumOf, ZERO } from '../../money.js';
import { refusalOf } from '../../refusal.js';
import { priceConversion } from '../../transfers/conversion.js';
import { allocate } from '../allocate.js';
import { splitTowardsTargets } from '../split.js';

/** What amounts of `{ AUD, USD }` come to at the mid rate. */
export const worthInAud = ({ AUD, USD }, fxRate) =>
  roundDown(dec(USD).eq(0) ? AUD : convert(USD, 'USD', 'AUD', fxRate).plus(AUD), CASH_PLACES);

/** What a conversion adds to one currency's cash, or takes from it. */
export function convertedInto(currency, conversion) {
  if (!conversion) return ZERO;
  return conversion.currency === currency ? dec(conversion.amount).neg() : dec(conversion.to_amount);
}

/** Each leg's `part` of the proceeds, in AUD. That of a leg which cannot be bought stays in cash. */
function shareProceeds({ proceeds, legs, coinRoomAud }, fxRate) {
  const parts = splitTowardsTargets(worthInAud(proceeds, fxRate), legs);
  let room = coinRoomAud;
  const withinLimit = leg => {
    if (!room || leg.obstacle || !isCoin(leg.instrument)) return leg;
    if (leg.part.gt(room)) return { ...leg, obstacle: 'strategy_limit' };
    room = room.minus(leg.part);
    return leg;
  };
  return legs
    .map((leg, index) => ({ ...leg, part: parts[index] }))
    .filter(leg => leg.part.gt(0))
    .map(withinLimit);
}

/**
 * Spends a rebalance's `proceeds`, `{ AUD, USD }`, and nothing else, on the `legs` that are furthest under their targets.
 * Legs are as the allocator takes them, valued in AUD. Each is bought in its own currency, so at most one conversion
 * is made, of what one currency's sales owe to the other's buys.
 *
 *   tryOrder        prices a request as `placeOrder` would, without placing it
 *   makeConversion  converts `{ amount, currency }` and gives its price. Without it, nothing is converted.
 */
export function spendProceeds(terms, { rates, fxRate, tryOrder, placeOrder, makeConversion }) {
  const { proceeds } = terms;
  const legs = shareProceeds(terms, fxRate);
  const buyersIn = currency => legs.filter(leg => !leg.obstacle && leg.instrument.currency === currency);

  function dueTo(currency) {
    const parts = sumOf(buyersIn(currency), 'part');
    return parts.eq(0) ? ZERO : roundUp(convert(parts, 'AUD', currency, fxRate), CASH_PLACES);
  }

  function buy(currency, amount, place) {
    const buyers = buyersIn(currency).map(leg => ({ ...leg, pct: leg.part, carry: 0 }));
    if (buyers.length === 0) return [];
    return allocate({ amount, currency, cash: amount, legs: buyers }, { rates, fxRate, placeOrder: place });
  }

  /** No fee is paid on cash that the other currency's orders could not use. */
  function wantedConversion() {
    const spareIn = currency => dec(proceeds[currency]).minus(dueTo(currency));
    const [from, to] = spareIn('AUD').gt(0) ? ['AUD', 'USD'] : ['USD', 'AUD'];
    const all = { amount: spareIn(from), currency: from };
    if (all.amount.lte(0) || refusalOf(() => priceConversion(all, fxRate, rates))) return null;
    const { to_amount: received } = priceConversion(all, fxRate, rates);
    const orders = buy(to, min(dueTo(to), received.plus(proceeds[to])), tryOrder).flatMap(leg => leg.order ?? []);
    const lacking = figure => sum(orders.map(order => order.estimate[figure])).minus(proceeds[to]);
    if (lacking('pay_total').lte(0)) return null;
    // Two cents more make up for the rounding of the fee and of what is received.
    const enough = roundUp(all.amount.times(lacking('max_total').plus('0.02')).div(received), CASH_PLACES);
    return { ...all, amount: min(all.amount, enough) };
  }

  const wanted = makeConversion && fxRate && wantedConversion();
  const conversion = wanted ? { ...wanted, ...makeConversion(wanted) } : null;
  const cashIn = currency => convertedInto(currency, conversion).plus(proceeds[currency]);
  const bought = CURRENCIES.flatMap(currency => buy(currency, min(dueTo(currency), cashIn(currency)), placeOrder));
  const outcomeOf = ({ symbol, obstacle }) => {
    const { order = null, note = obstacle } = bought.find(leg => leg.symbol === symbol) ?? {};
    return { symbol, order, note };
  };
  return { conversion, buys: legs.map(outcomeOf) };
}
