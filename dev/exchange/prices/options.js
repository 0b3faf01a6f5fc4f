import { createCalendar } from '#core/calendar/calendar';
import { addDays, dateIn, DAY_MS, instantAt, NEW_YORK, weekdayOf } from '#core/calendar/dates';
import { nthWeekday } from '#core/calendar/holidays';
import { optionInstrument } from '#core/instruments/optionSymbol';

const calendar = createCalendar();
const FRIDAY = 5;
const WEEKLIES = 4;
const MONTHS_AHEAD = [0, 1, 2, 3, 4, 6, 12];
const STRIKES_EACH_SIDE = 10;
const STRIKE_STEPS = [0.5, 1, 2.5, 5, 10, 25, 50, 100];
const INTEREST_RATE = 0.04;

const tradingDayUpTo = date => (calendar.isTradingDay('US', date) ? date : tradingDayUpTo(addDays(date, -1)));

export const lastCloseOf = ({ expiry }) =>
  (calendar.regularSession('US', expiry)?.closesAt ?? instantAt(expiry, '16:00', NEW_YORK)).getTime();

function expiriesFrom(ms) {
  const today = dateIn(ms, NEW_YORK);
  const [year, month] = today.split('-').map(Number);
  const friday = addDays(today, (FRIDAY - weekdayOf(today) + 7) % 7);
  const weeklies = Array.from({ length: WEEKLIES }, (_, week) => addDays(friday, week * 7));
  const monthlies = MONTHS_AHEAD.map(ahead => nthWeekday(year, month + ahead, FRIDAY, 3));
  return [...new Set([...weeklies, ...monthlies].map(tradingDayUpTo))].filter(expiry => lastCloseOf({ expiry }) > ms);
}

/** Weekly and monthly calls and puts, with strikes around the underlying's price. */
export function listContracts(underlying, spot, ms) {
  const step = STRIKE_STEPS.find(size => size >= spot * 0.0125) ?? STRIKE_STEPS.at(-1);
  const lowest = Math.max(1, Math.round(spot / step) - STRIKES_EACH_SIDE);
  const strikes = Array.from({ length: 2 * STRIKES_EACH_SIDE + 1 }, (_, place) => (lowest + place) * step);
  return expiriesFrom(ms).flatMap(expiry =>
    strikes.flatMap(strike => ['call', 'put'].map(right => optionInstrument({ underlying, expiry, strike, right }))),
  );
}

// A logistic curve that is within 0.0002 of the normal distribution.
const normal = x => 1 / (1 + Math.exp(-1.5976 * x - 0.070566 * x ** 3));

/** Black-Scholes, with volatility that rises away from the money. */
export function optionValue(contract, { spot, volatility, ms }) {
  const strike = Number(contract.strike);
  const sign = contract.right === 'call' ? 1 : -1;
  const years = (lastCloseOf(contract) - ms) / (365 * DAY_MS);
  const intrinsic = Math.max(0, sign * (spot - strike));
  if (years <= 0) return intrinsic;
  const distance = Math.log(spot / strike);
  const deviation = (volatility + 0.07) * Math.min(3, 1 + 0.4 * distance + 2 * distance ** 2) * Math.sqrt(years);
  const d1 = (distance + INTEREST_RATE * years) / deviation + deviation / 2;
  const discounted = strike * Math.exp(-INTEREST_RATE * years);
  return Math.max(intrinsic, sign * (spot * normal(sign * d1) - discounted * normal(sign * (d1 - deviation))));
}
