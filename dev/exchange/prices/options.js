import { addDays, dateIn, DAY_MS, NEW_YORK, weekdayOf } from '#core/calendar/dates';
import { nthWeekday } from '#core/calendar/holidays';
import { optionInstrument } from '#core/instruments/optionSymbol';
import { intrinsicValue, lastCloseOf } from '#core/options/contracts';
import { modelPrice } from '#core/options/volatility';
import { calendar } from './tradingTime.js';

const FRIDAY = 5;
const WEEKLIES = 4;
const MONTHS_AHEAD = [0, 1, 2, 3, 4, 6, 12];
const STRIKES_EACH_SIDE = 10;
const STRIKE_STEPS = [0.5, 1, 2.5, 5, 10, 25, 50, 100];
const INTEREST_RATE = 0.04;

function expiriesFrom(ms) {
  const today = dateIn(ms, NEW_YORK);
  const [year, month] = today.split('-').map(Number);
  const friday = addDays(today, (FRIDAY - weekdayOf(today) + 7) % 7);
  const weeklies = Array.from({ length: WEEKLIES }, (_, week) => addDays(friday, week * 7));
  const monthlies = MONTHS_AHEAD.map(ahead => nthWeekday(year, month + ahead, FRIDAY, 3));
  const closes = [...weeklies, ...monthlies].map(expiry => lastCloseOf({ expiry }, calendar));
  return [...new Set(closes.filter(close => close > ms).map(close => dateIn(close, NEW_YORK)))];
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

/** Black-Scholes, with volatility that rises away from the money. */
export function optionValue(contract, { spot, volatility, ms }) {
  const strike = Number(contract.strike);
  const years = (lastCloseOf(contract, calendar) - ms) / (365 * DAY_MS);
  const intrinsic = intrinsicValue(contract, spot).toNumber();
  if (years <= 0) return intrinsic;
  const distance = Math.log(spot / strike);
  const skewed = (volatility + 0.07) * Math.min(3, 1 + 0.4 * distance + 2 * distance ** 2);
  return Math.max(intrinsic, modelPrice({ right: contract.right, strike, spot, years, rate: INTEREST_RATE }, skewed));
}
