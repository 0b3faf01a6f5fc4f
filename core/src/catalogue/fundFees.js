import { dec, percentOf, toCents } from '../money.js';

export const EXAMPLE_BALANCE = '10000';
export const EXAMPLE_YEARS = 10;

/** What a fund's fee takes from a balance over some years, if the market goes nowhere. */
export function feesOver(years, expenseRatioPct, balance = EXAMPLE_BALANCE) {
  const keptEachYear = dec(1).minus(percentOf(1, expenseRatioPct));
  return toCents(dec(1).minus(keptEachYear.pow(years)).times(balance));
}
