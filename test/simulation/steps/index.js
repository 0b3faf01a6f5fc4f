import assert from 'node:assert/strict';
import { CASH_STEPS } from './cash.js';
import { INVESTING_STEPS } from './investing.js';
import { MOVE_STEPS } from './moves.js';
import { STOP_STEPS } from './stops.js';
import { TRADING_STEPS } from './trading.js';

// Each step is `[weight, take]`. It gives a route's reply, its own words for what came of it, or nothing.
const WEIGHTED = Object.entries({
  ...TRADING_STEPS,
  ...STOP_STEPS,
  ...CASH_STEPS,
  ...INVESTING_STEPS,
  ...MOVE_STEPS,
}).flatMap(([name, [weight, take]]) => Array(Math.round(weight * 10)).fill([name, take]));

/** Takes one random step for an investor, and says what came of it. */
export async function takeStep(world, investor) {
  const [name, take] = investor.nextStep ?? investor.random.pick(WEIGHTED);
  investor.nextStep = null;
  const outcome = await take(world, investor);
  if (!outcome?.status) return outcome ?? name;
  assert(outcome.status < 500, `${investor.name} could not ${name}`);
  return `${name}: ${outcome.status < 300 ? 'done' : outcome.body.code}`;
}
