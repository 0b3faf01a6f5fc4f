import { addDays } from '#core/calendar/dates';
import { readConfirmations } from './confirmations.js';
import { readElsewhere } from './elsewhere.js';
import { readCashFlows, readUnitFlows } from './flows.js';
import { periodOf } from './period.js';
import { readStatement } from './statement.js';
import { readValuation } from './valuation.js';

async function readOnce(job, year) {
  const period = periodOf(job, year);
  const valuations = {
    opening: await readValuation(job, addDays(period.first_day, -1)),
    closing: await readValuation(job, period.last_day),
  };
  const { gains, income, ...statement } = await readStatement(job, year);
  const units = await readUnitFlows(job, period, valuations);
  const cash = await readCashFlows(job, period, valuations);
  return {
    ...period,
    ...valuations,
    elsewhere: await readElsewhere(job, valuations.closing),
    gains,
    income,
    statement,
    status: statement.status,
    confirmations: job.withCsv && (await readConfirmations(job, period)),
    transactions: units.listing,
    traded: units.totals,
    transaction_count: units.count,
    cash_statement: cash.listing,
    units: units.lines,
    cash: cash.lines,
    is_reconciled: [...units.lines, ...cash.lines].every(line => line.difference.eq(0)),
  };
}

/** Everything in the year-end pack. A trade that is booked or corrected midway shows as a difference, so that earns a second reading. */
export async function readYearEnd(job, year) {
  const first = await readOnce(job, year);
  return first.is_reconciled ? first : readOnce(job, year);
}
