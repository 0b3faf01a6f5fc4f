import { DAY_MS } from '../calendar/dates.js';
import { max, midOf, roundTo } from '../money.js';
import { intrinsicValue, lastCloseOf } from './contracts.js';

// Volatility is a statistic and nothing is paid by it, so this file works in floats.
const YEAR_MS = 365 * DAY_MS;
const LOWEST = 0.005;
const HIGHEST = 10;
const HALVINGS = 26;
const ESTIMATE_PLACES = 6;

// Abramowitz and Stegun 26.2.17, which is within 0.0000001.
const TAIL_TERMS = [1.330274429, -1.821255978, 1.781477937, -0.356563782, 0.31938153];

function normalBelow(x) {
  const t = 1 / (1 + 0.2316419 * Math.abs(x));
  const tail =
    (Math.exp((-x * x) / 2) / Math.sqrt(2 * Math.PI)) * TAIL_TERMS.reduce((sum, term) => (sum + term) * t, 0);
  return x < 0 ? tail : 1 - tail;
}

/** The Black-Scholes price of a European option on a share that pays no dividend. */
export function modelPrice({ right, strike, spot, years, rate }, volatility) {
  const sign = right === 'call' ? 1 : -1;
  const deviation = volatility * Math.sqrt(years);
  const d1 = (Math.log(spot / strike) + rate * years) / deviation + deviation / 2;
  return (
    sign * (spot * normalBelow(sign * d1) - strike * Math.exp(-rate * years) * normalBelow(sign * (d1 - deviation)))
  );
}

/** The volatility at which the model gives `price`, or null where none does. */
export function volatilityAt(terms, price) {
  if (!(terms.years > 0 && price > modelPrice(terms, LOWEST) && price < modelPrice(terms, HIGHEST))) return null;
  let [low, high] = [LOWEST, HIGHEST];
  for (let step = 0; step < HALVINGS; step += 1) {
    const middle = (low + high) / 2;
    if (modelPrice(terms, middle) < price) low = middle;
    else high = middle;
  }
  return (low + high) / 2;
}

export const modelTerms = (contract, { spot, now, calendar, rates }) => ({
  right: contract.right,
  strike: Number(contract.strike),
  spot: Number(spot),
  years: (lastCloseOf(contract, calendar) - now) / YEAR_MS,
  rate: Number(rates.yield_usd_pct) / 100,
});

/** A contract's yearly implied volatility at its mid price, as a fraction such as "0.2841", or null. */
export function impliedVolatility(contract, { quote, ...facts }) {
  if (!quote || !facts.spot) return null;
  return volatilityAt(modelTerms(contract, facts), midOf(quote).toNumber())?.toFixed(4) ?? null;
}

/** A price for a contract that has no quote: the model's, where a volatility is known, and never less than exercising gives. */
export function estimatePrice(contract, facts, volatility) {
  const terms = modelTerms(contract, facts);
  const modelled = volatility && terms.years > 0 ? modelPrice(terms, Number(volatility)) : 0;
  return roundTo(
    max(modelled.toFixed(ESTIMATE_PLACES), intrinsicValue(contract, facts.spot)),
    ESTIMATE_PLACES,
  ).toFixed();
}
