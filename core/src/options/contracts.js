import { addDays, MINUTE_MS } from '../calendar/dates.js';
import { dec, max, min, roundDown, toCents } from '../money.js';

const EXERCISE_FROM = '0.01';
const WIND_UP_MS = 30 * MINUTE_MS;

/** When a contract stops trading: the close of its expiry date, or of the trading day before if that one is closed. */
export function lastCloseOf({ expiry }, calendar) {
  return calendar.regularSession('US', expiry)?.closesAt ?? lastCloseOf({ expiry: addDays(expiry, -1) }, calendar);
}

/** When its open orders are cancelled and its holders are readied for exercise. */
export const windUpTimeOf = (contract, calendar) => new Date(lastCloseOf(contract, calendar) - WIND_UP_MS);

/** What exercising is worth, for each share, with the underlying at `price`. */
export const intrinsicValue = ({ right, strike }, price) =>
  max(right === 'call' ? dec(price).minus(strike) : dec(strike).minus(price), 0);

export const isInTheMoney = (contract, price) => intrinsicValue(contract, price).gte(EXERCISE_FROM);

/** The shares and the cash that change hands when `qty` contracts are exercised. */
export const exerciseTerms = ({ strike, multiplier }, qty) => ({
  shares: dec(qty).times(multiplier),
  cash: toCents(dec(strike).times(multiplier)).times(qty),
});

/** How many of `qty` contracts an account can exercise: calls with its `cash`, puts with its `shares`. */
export function contractsCovered(contract, qty, means) {
  const needed = contract.right === 'call' ? 'cash' : 'shares';
  return min(qty, roundDown(max(means[needed], 0).div(exerciseTerms(contract, 1)[needed]), 0));
}
