import { DAY_MS } from '../calendar/dates.js';

const YEAR_DAYS = 365;
// Growth is searched for as its logarithm. Beyond these, all was lost or the flows have no rate.
const BOUNDS = [0.05, 0.25, 0.5, 1, 2, 4, 8, 16, 32, 64, 128, 256, 512];
const PRECISION = 1e-12;
const MOST_STEPS = 200;

export const dayNumber = date => Date.parse(date) / DAY_MS;
export const daysBetween = (from, to) => dayNumber(to) - dayNumber(from);

/** One day's growth, with money in counted from its start and money out at its end. With nothing at stake there is none. */
export const growthOfDay = ({ opening, inflow, outflow, closing }) =>
  opening + inflow > 0 ? Math.max((closing + outflow) / (opening + inflow), 0) : 1;

/**
 * The time-weighted return over `days` of `{ value, inflow, outflow }`, as a fraction. The first only gives the opening value.
 * Days without a value count as one with the next that has one.
 */
export function timeWeighted(days) {
  let growth = 1;
  let [opening, inflow, outflow] = [days[0].value, 0, 0];
  for (const day of days.slice(1)) {
    inflow += day.inflow;
    outflow += day.outflow;
    if (day.value === null) continue;
    growth *= growthOfDay({ opening, inflow, outflow, closing: day.value });
    [opening, inflow, outflow] = [day.value, 0, 0];
  }
  return growth - 1;
}

/** Newton's method, kept between two points at which `measure` has opposite signs. */
function findRoot(measure, negativeAt, positiveAt) {
  let guess = (negativeAt + positiveAt) / 2;
  for (let step = 0; step < MOST_STEPS; step += 1) {
    const { worth, slope } = measure(guess);
    const next = guess - worth / slope;
    if (Math.abs(next - guess) < PRECISION) return next;
    if (worth < 0) negativeAt = guess;
    else positiveAt = guess;
    guess = (next - negativeAt) * (next - positiveAt) < 0 ? next : (negativeAt + positiveAt) / 2;
  }
  return guess;
}

/** The logarithm of the growth over `span` days that makes the flows worth nothing. Of several, one with the gain's sign is taken. */
function logGrowth(flows, span) {
  function measure(growth) {
    let [worth, slope] = [0, 0];
    for (const flow of flows) {
      const share = (flow[0] - flows[0][0]) / span;
      const discounted = flow[1] * Math.exp(-growth * share);
      worth += discounted;
      slope -= discounted * share;
    }
    return { worth, slope };
  }
  const sign = Math.sign(measure(0).worth);
  if (sign === 0) return 0;
  const crossed = BOUNDS.findIndex(bound => measure(sign * bound).worth * sign <= 0);
  if (crossed < 0) return sign * Infinity;
  const [near, far] = [sign * (BOUNDS[crossed - 1] ?? 0), sign * BOUNDS[crossed]];
  return sign > 0 ? findRoot(measure, far, near) : findRoot(measure, near, far);
}

const finite = rate => (Number.isFinite(rate) ? rate : null);
const total = flows => flows.reduce((sum, [, amount]) => sum + amount, 0);

/**
 * The money-weighted return (XIRR) of `[day number, amount]` flows, oldest first, where money put in is negative. Gives it
 * as fractions: `yearly`, and over the `period` from the first flow to the last. Flows of one day have no yearly rate.
 */
export function moneyWeighted(given) {
  const flows = given.filter(flow => flow[1] !== 0);
  const paidIn = flows.filter(flow => flow[1] < 0);
  if (paidIn.length === 0) return { yearly: null, period: null };
  if (paidIn.length === flows.length) return { yearly: -1, period: -1 };
  const span = flows.at(-1)[0] - flows[0][0];
  if (span === 0) return { yearly: null, period: -total(flows) / total(paidIn) };
  const growth = logGrowth(flows, span);
  return { yearly: finite(Math.expm1((growth * YEAR_DAYS) / span)), period: finite(Math.expm1(growth)) };
}

const inBasisPoints = rate => (rate === null ? null : finite(Math.round(rate * 10_000)));

/** Both rates in hundredths of a percent, from the time-weighted return over `days` and the flows. Without these, each is unknown. */
export function ratesOfReturn({ overTime = null, days = 0, flows = [] } = {}) {
  const { yearly, period } = moneyWeighted(flows);
  return {
    time_weighted_pct: inBasisPoints(overTime),
    time_weighted_yearly_pct: days > 0 ? inBasisPoints((1 + overTime) ** (YEAR_DAYS / days) - 1) : null,
    money_weighted_pct: inBasisPoints(yearly),
    money_weighted_period_pct: inBasisPoints(period),
  };
}
