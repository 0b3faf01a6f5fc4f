import { addDays } from '#core/calendar/dates';
import { readElsewhere } from './elsewhere.js';
import { readCashFlows, readUnitFlows } from './flows.js';
import { readGains } from './gains.js';
import { readIncome } from './income.js';
import { periodOf } from './period.js';
import { readValuation } from './valuation.js';

async function readOnce(job, year) {
  const period = periodOf(job, year);
  const valuations = {
    opening: await readValuation(job, addDays(period.first_day, -1)),
    closing: await readValuation(job, period.last_day),
  };
  const gains = await readGains(job, year);
  const units = await readUnitFlows(job, period, valuations);
  const cash = await readCashFlows(job, period, valuations);
  return {
    ...period,
    ...valuations,
    elsewhere: await readElsewhere(job, valuations.closing),
    gains,
    income: await readIncome(job, period),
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
