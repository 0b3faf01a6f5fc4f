import { CASH_PLACES, convert, dec, max, percentOf, roundDown, sumOf, toCents } from '../money.js';

export const otherCurrency = currency => (currency === 'AUD' ? 'USD' : 'AUD');

/** What `amount` of `currency` becomes at the mid `rate`. The fee comes out of the amount. */
export function priceConversion({ amount, currency }, rate, rates) {
  const fee = toCents(percentOf(amount, rates.fx_pct));
  const to = otherCurrency(currency);
  return {
    fee,
    fx_rate: rate,
    to_currency: to,
    to_amount: toCents(convert(dec(amount).minus(fee), currency, to, rate)),
  };
}

/** The whole cents of a balance's accrued yield. */
export const payableYield = balance => roundDown(balance.accrued_yield, CASH_PLACES);

/** Divides a balance's available cash by the ledger `entries` of its currency that settle after `now`. */
export function settlementOf(balance, entries, now) {
  const waiting = entries.filter(entry => entry.asset === balance.currency && entry.settles_at > now);
  const free = max(balance.available, 0);
  const settled = max(free.minus(max(sumOf(waiting, 'amount'), 0)), 0);
  const unsettled = free.minus(settled);
  const latest = waiting.reduce((last, entry) => (entry.settles_at > last ? entry.settles_at : last), now);
  return { settled, unsettled, settles_at: unsettled.gt(0) ? latest : null };
}
