import {
  CASH_PLACES,
  convert,
  dec,
  max,
  min,
  percentOf,
  roundDown,
  roundTo,
  roundUp,
  sum,
  sumOf,
  toCents,
  ZERO,
} from '../money.js';

// A `trade` is `{ instrument, side, payCurrency, rates }`: all that its fees depend on, apart from its size.

const CENT = dec('0.01');
const MOST_GUESSES = 8;
const EXACT_PLACES = 20;

function brokerageOn({ instrument, rates }, qty, cost) {
  if (instrument.class === 'option') return toCents(dec(qty).times(rates.option_per_contract));
  if (instrument.class !== 'share') return ZERO;
  return instrument.market === 'ASX'
    ? toCents(max(percentOf(cost, rates.asx_share_pct), rates.asx_share_min))
    : toCents(max(percentOf(cost, rates.us_share_pct), rates.us_share_min));
}

function regulatoryFeesOn({ instrument, side, rates }, qty, cost) {
  if (instrument.market !== 'US') return ZERO;
  const isOption = instrument.class === 'option';
  const each = rate => dec(qty).times(rate);
  const fees = isOption ? [each(rates.orf_per_contract), each(rates.occ_per_contract)] : [];
  if (side === 'sell') {
    fees.push(cost.times(rates.sec_per_million).times('0.000001'));
    fees.push(isOption ? each(rates.taf_per_contract) : min(each(rates.taf_per_share), rates.taf_max));
  }
  return sum(fees.map(fee => roundUp(fee, CASH_PLACES)));
}

// Rounding could give back all of a fee of a cent or less, and tiny buys would then convert for nothing.
const roundConverted = (amount, fxFee) => (fxFee.lte(CENT) ? roundUp(amount, CASH_PLACES) : toCents(amount));

function fxFeeOn(amount, rates) {
  const fee = percentOf(amount, rates.fx_pct);
  return roundConverted(fee, fee);
}

export const isConverted = trade => trade.payCurrency !== trade.instrument.currency;
export const valueAt = (instrument, qty, price) => dec(qty).times(price).times(instrument.multiplier);

/** Itemises `qty` units worth `value`, in the instrument's currency. `total` is what a buy costs or a sale brings. */
export function chargesFor(trade, qty, value) {
  // Against the customer, or many small trades and one large one would make money from rounding.
  const cost = (trade.side === 'buy' ? roundUp : roundDown)(value, CASH_PLACES);
  if (trade.side === 'sell') {
    const fees = min(regulatoryFeesOn(trade, qty, cost), cost);
    const brokerage = min(brokerageOn(trade, qty, cost), cost.minus(fees));
    return { cost, brokerage, fees, fx_fee: ZERO, total: cost.minus(brokerage).minus(fees) };
  }
  const brokerage = brokerageOn(trade, qty, cost);
  const fees = regulatoryFeesOn(trade, qty, cost);
  const beforeFx = cost.plus(brokerage).plus(fees);
  const fxFee = isConverted(trade) ? fxFeeOn(beforeFx, trade.rates) : ZERO;
  return { cost, brokerage, fees, fx_fee: fxFee, total: beforeFx.plus(fxFee) };
}

/** What an order's `parts` ({ total, fx_fee, fx_rate }) come to in the pay currency. */
export function payTotalOf({ instrument, payCurrency }, parts) {
  const total = sum(parts.map(part => convert(part.total, instrument.currency, payCurrency, part.fx_rate)));
  // Each division is cut short, and what that adds up to must not tip a whole cent.
  return roundConverted(roundTo(total, EXACT_PLACES), sumOf(parts, 'fx_fee'));
}

/** The largest cost that `budget` covers with its fees, both in the instrument's currency. Only options need `qty`. */
export function costWithin(trade, budget, qty = 0) {
  const limit = roundDown(budget, CASH_PLACES);
  const excessAt = cost => chargesFor(trade, qty, cost).total.minus(limit);
  let cost = limit;
  // Fees are a small part of the cost, so each guess is far closer than the last. Rounding is settled by the cent.
  for (let guess = 0; guess < MOST_GUESSES; guess += 1) {
    const excess = excessAt(cost);
    if (excess.eq(0)) return cost;
    cost = max(cost.minus(excess), 0);
    if (excess.abs().lte(CENT)) break;
  }
  while (excessAt(cost.plus(CENT)).lte(0)) cost = cost.plus(CENT);
  while (cost.gt(0) && excessAt(cost).gt(0)) cost = cost.minus(CENT);
  return cost;
}
