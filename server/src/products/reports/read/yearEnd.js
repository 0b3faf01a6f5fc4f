import { addDays } from '#core/calendar/dates';
import { marketOf } from '#core/instruments/symbols';
import { cashFlowPages, unitFlowPages } from '../sql.js';
import { readConfirmations } from './confirmations.js';
import { readElsewhere } from './elsewhere.js';
import { readCashFlows, readUnitFlows } from './flows.js';
import { periodOf } from './period.js';
import { readingAhead } from './readingAhead.js';
import { readStatement } from './statement.js';
import { readValuation } from './valuation.js';
import { readYearSums } from './yearSums.js';

/** The pages of a year's flows. The pack lists each line, and its valuations add up the history for themselves. */
const listedYear = (job, period) => ({
  units: readingAhead(unitFlowPages(job, period)),
  cash: readingAhead(cashFlowPages(job, period)),
});

/** The screen takes its flows and balances from each year's sums. A year that has not ended closes with what the books hold. */
function summedYear({ scope, now }, { from, until }, sums) {
  const isInScope = ({ symbol }) => scope !== 'crypto' || marketOf(symbol) === 'CRYPTO';
  const pagesOf = ({ units, cash }, isWanted = () => true) => {
    const page = rows => rows.filter(isWanted).map(row => ({ ...row }));
    return { units: [page(units.filter(isInScope))], cash: [page(cash)] };
  };
  const between = (start, end) => pagesOf(sums, ({ at }) => at >= start && at < end);
  const heldNow = sums.isWhole ? pagesOf(sums.held) : undefined;
  return { ...between(from, until), opening: between(0, from), closing: until < now ? between(0, until) : heldNow };
}

async function readOnce(job, year, sums) {
  const period = periodOf(job, year);
  const pages = job.withCsv ? listedYear(job, period) : summedYear(job, period, sums ?? (await readYearSums(job)));
  const [opening, closing, { gains, income, ...statement }] = await Promise.all([
    readValuation(job, addDays(period.first_day, -1), pages.opening),
    readValuation(job, period.last_day, pages.closing),
    readStatement(job, year),
  ]);
  const valuations = { opening, closing };
  const units = await readUnitFlows(job, pages.units, valuations);
  const cash = await readCashFlows(job, pages.cash, valuations);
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
  const first = await readOnce(job, year, job.sums);
  return first.is_reconciled ? first : readOnce(job, year);
}
