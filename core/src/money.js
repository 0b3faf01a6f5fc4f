import Big from 'big.js';

const Decimal = Big();
Decimal.DP = 30;
// Venues and people both reject "1e-8", so no value is ever written with an exponent.
Decimal.NE = -100;
Decimal.PE = 100;

export const CURRENCIES = ['AUD', 'USD'];
export const CASH_PLACES = 2;
export const QTY_PLACES = 8;
export const PRICE_PLACES = 10;

const Cash = Big();
Cash.DP = CASH_PLACES;
const CashDown = Big();
CashDown.DP = CASH_PLACES;
CashDown.RM = Big.roundDown;
const Price = Big();
Price.DP = PRICE_PLACES;

export const dec = value => (value?.constructor === Decimal ? value : new Decimal(value));
export const ZERO = dec(0);
const HUNDREDTH = dec('0.01');

/** A JSON number's digits, unless reading it has rounded it or made it infinite. Anything else stays as it is. */
export const exactNumberAsText = value =>
  Number.isFinite(value) && Number(value.toPrecision(15)) === value ? dec(value).toFixed() : value;

export const sum = values =>
  values.length === 1 ? dec(values[0]) : values.reduce((total, value) => total.plus(value), ZERO);
export const sumOf = (rows, field) => sum(rows.map(row => row[field]));
/** Null if any of the values is. */
export const sumIfKnown = values => (values.includes(null) ? null : sum(values));
export const min = (a, b) => (dec(a).lte(b) ? dec(a) : dec(b));
export const max = (a, b) => (dec(a).gte(b) ? dec(a) : dec(b));

export const roundTo = (value, places) => dec(value).round(places, Decimal.roundHalfUp);
export const roundDown = (value, places) => dec(value).round(places, Decimal.roundDown);
export const roundUp = (value, places) => dec(value).round(places, Decimal.roundUp);
export const toCents = value => roundTo(value, CASH_PLACES);
/** The same as dividing and then `toCents`, without working out the digits that are dropped. */
export const divideToCents = (value, divisor) => dec(new Cash(value).div(divisor));
export const divideDownToCents = (value, divisor) => dec(new CashDown(value).div(divisor));
export const divideToPrice = (value, divisor) => dec(new Price(value).div(divisor));
export const percentOf = (value, pct) => dec(value).times(pct).times(HUNDREDTH);

/** The multiple of `step` at or under a positive `value`. */
export const stepDown = (value, step) => dec(value).minus(dec(value).mod(step));

export function stepUp(value, step) {
  const below = stepDown(value, step);
  return below.eq(value) ? below : below.plus(step);
}

/** Converts at `rate`, the USD that one AUD buys. The result is not rounded. */
export function convert(amount, from, to, rate) {
  if (from === to) return dec(amount);
  return to === 'USD' ? dec(amount).times(rate) : dec(amount).div(rate);
}

export const midOf = quote => dec(quote.bid).plus(quote.ask).times('0.5');
