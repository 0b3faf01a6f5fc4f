import { afterAll, afterEach, beforeAll, beforeEach } from 'vitest';
import { addDays } from '#core/calendar/dates';
import { startTestSandbox } from '../../support/sandbox.js';
import { inSydney, planner } from './planner.js';

const PRICES = {
  AUDUSD: '0.65',
  'VAS.AX': '100',
  'VGS.AX': '140',
  'NDQ.AX': '50',
  'IVV.AX': '60',
  'BHP.AX': '40',
  VOO: '500',
  'BTC-USD': '60000',
  'ETH-USD': '3000',
};

export let brolga;

/** Gives a test file one sandbox, in which each test begins at the same prices. */
export function openSteadyMarket() {
  beforeAll(async () => {
    brolga = await startTestSandbox({ now: '2027-02-01T00:00:00Z' });
  });
  beforeEach(async () => {
    for (const [symbol, last] of Object.entries(PRICES))
      brolga.exchange.pins.set(symbol, { bid: last, ask: last, last });
    await brolga.settle();
  });
  // Plans of earlier tests would otherwise go on running, and take the units that a later test pins.
  afterEach(() => brolga.ctx.db.query('UPDATE plans SET check_at = NULL, warn_at = NULL, waiting_for = NULL'));
  afterAll(() => brolga.close());
}

export const saver = (AUD = '1000', more) => planner(brolga, { cash: { AUD }, ...more });
export const reachRun = (plan, week = 0) => brolga.setClock(inSydney(addDays(plan.start_date, week * 7)));
