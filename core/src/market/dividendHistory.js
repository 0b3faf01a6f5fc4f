import { addDays, DAY_MS } from '../calendar/dates.js';
import { exact } from '../decimalText.js';
import { dec } from '../money.js';
import { rescalePrice } from './splitPrices.js';

// Sources disagree about an ex-date by a day or a weekend. A fund that pays weekly leaves six days or more.
const NEAR_DAYS = 4;
const MOST_DRIFT_DAYS = 21;

const daysFrom = (from, to) => (Date.parse(to) - Date.parse(from)) / DAY_MS;
const isConfirmed = payment => Boolean(payment.action_id);

/** The field of a symbol's facts that holds an imported payment. */
export const fieldOfDividend = ({ ex_date, is_special }) => (is_special ? `${ex_date} special` : ex_date);

/** Whether two records of one instrument describe the same payment, though their details may differ. */
export function isSamePayment(a, b) {
  const isNear = Math.abs(daysFrom(a.ex_date, b.ex_date)) <= NEAR_DAYS;
  if (a.is_special !== b.is_special) return isNear && dec(a.amount).eq(b.amount);
  return isNear || (Boolean(a.pay_date) && a.pay_date === b.pay_date);
}

/** Tests for other records of `payment`. A file that lists a special payment beside an equal ordinary one means both. */
export function recordOf(payment, records) {
  const isBeside = other =>
    !isConfirmed(other) && other.ex_date === payment.ex_date && other.saved_at === payment.saved_at;
  const isPaired = records.some(other => other.is_special !== payment.is_special && isBeside(other));
  return other => (!isPaired || other.is_special === payment.is_special) && isSamePayment(other, payment);
}

const outranks = (a, b) => !isConfirmed(b) && (isConfirmed(a) || Number(a.saved_at) > Number(b.saved_at));

/** One record of each payment: what an operator confirmed, or else what the latest file said. */
export const withoutSuperseded = records =>
  records.filter(record => {
    const isOutranking = other => outranks(other, record);
    return !records.some(isOutranking) || !records.filter(isOutranking).some(recordOf(record, records));
  });

/** An instrument's payments, oldest first, for each of today's units. One that goes ex on a split's date is on the old units. */
export function historyOf(records, splits) {
  return withoutSuperseded(records)
    .sort((a, b) => (a.ex_date === b.ex_date ? a.is_special - b.is_special : a.ex_date < b.ex_date ? -1 : 1))
    .map(record => {
      const { ex_date, pay_date, amount, franked_pct, franking_credit, is_special, source } = record;
      const ratios = splits.filter(split => split.date >= ex_date).map(split => split.ratio);
      const rescaled = value => value && ratios.reduce(rescalePrice, exact(value));
      return {
        ex_date,
        pay_date,
        franked_pct,
        is_special,
        source,
        amount: rescaled(amount),
        declared_amount: amount,
        franking_credit: rescaled(franking_credit),
        is_confirmed: isConfirmed(record),
      };
    });
}

// 52 weeks, so that a payment falls on the same weekday.
const YEAR_DAYS = 364;
export const yearAfter = date => addDays(date, YEAR_DAYS);

/** A year's ordinary payments up to `today`. Dates drift, so each counts until its successor has come or is overdue. */
export function lastYearOf(history, today, dateOf = payment => payment.ex_date) {
  const past = history.filter(payment => !payment.is_special && dateOf(payment) <= today);
  const [latest, previous] = [past.at(-1), past.at(-2)];
  if (!latest) return [];
  const drift = Math.min(MOST_DRIFT_DAYS, previous ? daysFrom(previous.ex_date, latest.ex_date) / 2 : Infinity);
  const succeededBy = addDays(latest.ex_date, Math.floor(drift) - YEAR_DAYS);
  const overdueBefore = addDays(today, -Math.floor(drift) - YEAR_DAYS);
  return past.filter(payment => payment.ex_date > succeededBy && dateOf(payment) >= overdueBefore);
}
