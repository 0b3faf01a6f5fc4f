import { CASH_PLACES, dec, PRICE_PLACES, QTY_PLACES, roundTo, ZERO } from './money.js';

const MINUS = '−';

/** Groups thousands and keeps between `fewest` and `most` decimals, without passing through a float. */
export function formatDecimal(value, fewest, most = fewest) {
  const rounded = roundTo(value, most);
  const [whole, fraction = ''] = rounded.abs().toFixed().split('.');
  const decimals = fraction.padEnd(fewest, '0');
  const grouped = whole.length > 3 ? whole.replace(/\B(?=(\d{3})+$)/g, ',') : whole;
  return `${rounded.lt(ZERO) ? MINUS : ''}${grouped}${decimals && `.${decimals}`}`;
}

export const formatAmount = value => formatDecimal(value, CASH_PLACES);
export const formatMoney = (value, currency) => `${currency} ${formatAmount(value)}`;
export const formatPrice = value => formatDecimal(value, CASH_PLACES, PRICE_PLACES);
export const formatQty = value => formatDecimal(value, 0, QTY_PLACES);
export const formatPercent = value => `${formatAmount(value)}%`;

/** For a price that came out of a division, such as an average: four decimals, or more for a cheap coin. */
export const formatAveragePrice = value =>
  formatDecimal(value, CASH_PLACES, dec(value).abs().gte(1) ? 4 : PRICE_PLACES);

export function formatSigned(value, format = formatAmount) {
  const text = format(value);
  return dec(value).gt(0) && /[1-9]/.test(text) ? `+${text}` : text;
}

const MAGNITUDES = [
  ['T', 1e12],
  ['B', 1e9],
  ['M', 1e6],
  ['K', 1e3],
];

export function formatCompact(value) {
  const [suffix, size] = MAGNITUDES.find(([, least]) => dec(value).abs().gte(least)) ?? ['', 1];
  return formatDecimal(dec(value).div(size), 0, 2) + suffix;
}
