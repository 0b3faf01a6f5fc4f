import { makeDate } from './calendar/dates.js';
import { dividendFor } from './dividends.js';
import { lastYearOf, yearAfter } from './market/dividendHistory.js';
import { dec, sumOf } from './money.js';
import { firstDayOf, yearOfDate, yearsBetween } from './tax/years.js';
import { inAud } from './valuation.js';

const monthOf = date => date.slice(0, 7);

function monthsFrom(date, length) {
  const [year, month] = date.split('-').map(Number);
  return Array.from({ length }, (_, ahead) => monthOf(makeDate(year, month + ahead, 1)));
}

/** Null if any of them has no exchange rate. */
const grossAudOf = payments =>
  payments.some(payment => payment.gross_aud === null) ? null : sumOf(payments, 'gross_aud');
const isPaid = payment => payment.state === 'paid';
const expectedOf = payments => grossAudOf(payments.filter(payment => !isPaid(payment)));
const inMonth = (payments, month) => payments.filter(payment => monthOf(payment.pay_date) === month);

function totalsOf(year, payments) {
  const paid = payments.filter(isPaid);
  const months = new Set([...monthsFrom(firstDayOf(year), 12), ...payments.map(payment => monthOf(payment.pay_date))]);
  return {
    year,
    gross_aud: grossAudOf(paid),
    franking_credit: sumOf(paid, 'franking_credit'),
    tax_withheld_aud: sumOf(paid, 'tax_withheld_aud'),
    net_aud: sumOf(paid, 'net_aud'),
    foreign_aud: grossAudOf(paid.filter(payment => payment.is_foreign)),
    expected_aud: expectedOf(payments),
    months: [...months].sort().map(month => ({
      month,
      paid_aud: grossAudOf(inMonth(paid, month)),
      expected_aud: expectedOf(inMonth(payments, month)),
    })),
  };
}

/** An account's payments added up by the year in which they are taxed, newest first, and by the month of payment. */
export function incomeByYear(payments, today) {
  const years = [...new Set([yearOfDate(today), ...payments.map(payment => payment.year)])];
  const taxedIn = year => payments.filter(payment => payment.year === year);
  return yearsBetween(Math.min(...years), Math.max(...years)).map(year => totalsOf(year, taxedIn(year)));
}

function repeatLastYear({ qty, currency, history }, today, fxRate) {
  const payDateOf = payment => payment.pay_date ?? payment.ex_date;
  const units = dec(qty);
  return lastYearOf(history, today, payDateOf).map(payment => {
    const { gross, franking_credit } = dividendFor(payment, units);
    const due = yearAfter(payDateOf(payment));
    const gross_aud = inAud(gross, currency, fxRate);
    return { pay_date: due > today ? due : today, amount: payment.amount, gross_aud, franking_credit };
  });
}

/** What `holdings`, each `{ symbol, qty, currency, history }`, would earn if last year's ordinary payments came again. */
export function forecastIncome(holdings, today, fxRate) {
  const repeated = holdings.map(holding => ({ payments: repeatLastYear(holding, today, fxRate), ...holding }));
  const earners = repeated.filter(({ payments }) => payments.length > 0);
  const all = earners.flatMap(({ payments }) => payments);
  const months = new Map(monthsFrom(today, 13).map(month => [month, []]));
  for (const payment of all) months.get(monthOf(payment.pay_date)).push(payment);
  const totals = earners.map(({ symbol, qty, currency, payments }) => ({
    symbol,
    qty,
    currency,
    per_unit: sumOf(payments, 'amount'),
    gross_aud: grossAudOf(payments),
  }));
  return {
    gross_aud: grossAudOf(totals),
    franking_credit: sumOf(all, 'franking_credit'),
    months: [...months].map(([month, payments]) => ({ month, gross_aud: grossAudOf(payments) })),
    holdings: totals.sort((a, b) => dec(b.gross_aud ?? 0).cmp(a.gross_aud ?? 0)),
    without_history: repeated.filter(({ payments }) => payments.length === 0).map(({ symbol }) => symbol),
  };
}
