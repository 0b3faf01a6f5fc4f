import { CASH_PLACES, convert, dec, max, min, roundDown, sum, sumOf, toCents } from '../money.js';

export const otherCurrency = currency => (currency === 'AUD' ? 'USD' : 'AUD');

/** The whole cents of a balance's accrued yield. */
export const payableYield = balance => roundDown(balance.accrued_yield, CASH_PLACES);

/**
 * Divides the available cash in `currency` by the ledger `entries` that settle after `now`. Proceeds in the other
 * currency count too where they paid for a buy in this one, since a coin can be sold again and settle at once.
 */
export function settlementOf(currency, { balances, entries, fxRate, now }) {
  const other = otherCurrency(currency);
  const freeIn = asset => max(balances.find(balance => balance.currency === asset).available, 0);
  const waitingIn = asset => entries.filter(entry => entry.asset === asset && entry.settles_at > now);
  const [own, foreign] = [waitingIn(currency), waitingIn(other)];

  const isSpentSince = entry =>
    entry.asset === other && entry.kind === 'fx' && !entry.settles_at && foreign.some(sale => sale.at <= entry.at);
  const spent = sum(entries.filter(isSpentSince).map(entry => max(dec(entry.amount).neg(), 0)));
  const crossed = min(spent, sumOf(foreign, 'amount').minus(freeIn(other)));
  const [waiting, carriedOver] = crossed.gt(0)
    ? [[...own, ...foreign], toCents(convert(crossed, other, currency, fxRate))]
    : [own, 0];

  const unsettled = min(freeIn(currency), max(sumOf(own, 'amount').plus(carriedOver), 0));
  const latest = waiting.reduce((last, entry) => (entry.settles_at > last ? entry.settles_at : last), now);
  return { settled: freeIn(currency).minus(unsettled), unsettled, settles_at: unsettled.gt(0) ? latest : null };
}
