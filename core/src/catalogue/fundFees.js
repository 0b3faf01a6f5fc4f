import { dec, percentOf, roundTo, sum, sumOf, toCents } from '../money.js';

export const EXAMPLE_BALANCE = '10000';
export const EXAMPLE_YEARS = 10;

/** What a fund's fee takes from a balance over some years, if the market goes nowhere. */
export function feesOver(years, expenseRatioPct, balance = EXAMPLE_BALANCE) {
  const keptEachYear = dec(1).minus(percentOf(1, expenseRatioPct));
  return toCents(dec(1).minus(keptEachYear.pow(years)).times(balance));
}

/** What a fee takes from a holding in a year, at today's value. */
const yearlyFee = (value, expenseRatioPct) => toCents(percentOf(value, expenseRatioPct));

export const yearlySaving = (value, fund, cheaper) =>
  yearlyFee(value, fund.expense_ratio_pct).minus(yearlyFee(value, cheaper.expense_ratio_pct));

/** The fees of funds, each `{ value, expense_ratio_pct }`. A fund's ratio covers the funds inside it, so none is added. */
export function yearlyFees(held) {
  const funds = held.map(fund => ({
    ...fund,
    yearly_fee: fund.expense_ratio_pct === null ? null : yearlyFee(fund.value, fund.expense_ratio_pct),
  }));
  const known = funds.filter(fund => fund.yearly_fee).sort((a, b) => b.yearly_fee.cmp(a.yearly_fee));
  const weighted = sum(known.map(fund => dec(fund.value).times(fund.expense_ratio_pct)));
  return {
    yearly_fee: known.length > 0 ? sumOf(known, 'yearly_fee') : null,
    expense_ratio_pct: known.length > 0 ? roundTo(weighted.div(sumOf(known, 'value')), 3) : null,
    funds: [...known, ...funds.filter(fund => !fund.yearly_fee)],
  };
}
