import { formatDate } from '#core/calendar/dates';
import { RESET_DAY } from '#core/tax/discount';

const WORDING = {
  components: ({ symbol, date }) =>
    `${symbol}'s tax components for its distribution with the ex-date ${formatDate(date)}`,
  payment: ({ symbol, date }) => `${symbol}'s distribution with the ex-date ${formatDate(date)}, which is not yet paid`,
  cost: ({ symbol }) => `What the ${symbol} units that were transferred in and sold cost you`,
  reset: ({ symbol }) =>
    `The closing price of ${symbol} on ${formatDate(RESET_DAY)}. We will add it from published prices, so you need do nothing`,
  cpi: ({ date }) => `The CPI for the quarter to ${formatDate(date)}. Until then the latest stands in`,
  rate: ({ date }) => `The exchange rate for the yield paid on ${formatDate(date)}`,
};

/** Says what a report is waiting for, from `needs` of `{ reason, symbol, date }`, each reason being one of the above. */
export const describeWaiting = needs => ({
  needs,
  is_provisional: needs.length > 0,
  waiting_for: [...new Set(needs.flatMap(need => need.symbol ?? []))].sort(),
  waiting_notes: [...new Set(needs.map(need => WORDING[need.reason](need)))],
});
