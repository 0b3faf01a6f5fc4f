import { addDays } from '../calendar/dates.js';
import { ratesOn } from '../fees/rates.js';
import { dec, max, percentOf, roundTo, ZERO } from '../money.js';
import { payableYield } from '../transfers/cash.js';

const ACCRUAL_PLACES = 4;

const yieldRate = (rates, currency) => (currency === 'AUD' ? rates.yield_aud_pct : rates.yield_usd_pct);

/**
 * Accrues each Sydney day from `from` up to, but not including, `today`, and pays at each month's end.
 * `balance.openings` has what was available before the first change of each day that had one, so a day is accrued on
 * its own closing balance however late this runs. Gives the `days`, the `payments` and what is left `accrued`.
 */
export function accrue(balance, { from, today, isEarning, feeTable }) {
  const changedOn = Object.keys(balance.openings).sort();
  const days = [];
  const payments = [];
  let accrued = dec(balance.accrued_yield);
  let paid = ZERO;

  for (let date = from; date < today; date = addDays(date, 1)) {
    const closing = balance.openings[changedOn.find(day => day > date)] ?? balance.available;
    // What should have been paid during downtime earns from the day it was due.
    const earning = max(paid.plus(closing), 0);
    if (isEarning && earning.gt(0)) {
      const rate = yieldRate(ratesOn(feeTable, date), balance.currency);
      const amount = roundTo(percentOf(earning, rate).div(365), ACCRUAL_PLACES);
      days.push({ date, balance: earning, rate_pct: rate, amount });
      accrued = accrued.plus(amount);
    }
    const payday = addDays(date, 1);
    const due = payableYield({ accrued_yield: accrued });
    if (payday.endsWith('-01') && due.gt(0)) {
      payments.push({ date: payday, amount: due });
      accrued = accrued.minus(due);
      paid = paid.plus(due);
    }
  }
  return { days, payments, accrued };
}
