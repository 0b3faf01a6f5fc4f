import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import { accepted, createApiClient, createInvestorClient } from '../../dev/apiClient.js';
import { startSandbox } from '../../dev/sandbox.js';
import { freshDatabase } from '../support/freshDatabase.js';
import { freePort } from '../support/postgres.js';
import { eventually, runCommand, startProcess } from '../support/processes.js';
import { US_OPEN } from '../support/sandbox.js';
import { seededRandom } from '../support/seededRandom.js';
import { assertNothingLostOrDoubled, everyItemOf, everyOrderOf, keepOrdering } from './orderLoad.js';
import { armStops, assertFiredOnce, STOP_PRICES, STOPPED_COIN } from './stopLoad.js';

const INVESTORS = 6;
const FUNDED = { cash: { AUD: '9000000', USD: '9000000' }, crypto: true };
const STOPS_PER_KILL = 8;
const REQUESTS = [
  { symbol: 'VOO', qty: '1' },
  { symbol: 'BTC-USD', notional: '25', pay_currency: 'AUD' },
];

/** Kills a busy sandbox with SIGKILL again and again, then proves that no order or stop was lost or doubled. */
export async function killUnderLoad(kills, onKill = () => {}) {
  const database = await freshDatabase();
  const env = {
    ...database.env,
    PORT: String(await freePort()),
    BROLGA_SANDBOX_NOW: US_OPEN,
    BROLGA_LOG_LEVEL: 'error',
  };
  const send = (path, init) => fetch(`http://localhost:${env.PORT}${path}`, init);
  const anonymous = createApiClient(send);
  const random = seededRandom(kills);
  await (await startSandbox(env, { story: false })).close();
  let server = await startProcess('sandbox', env);

  try {
    for (const [symbol, last] of [
      ['VOO', '500'],
      ['BTC-USD', '100000'],
      ['AUDUSD', '0.65'],
    ])
      await anonymous.put(`/sandbox/quotes/${symbol}`, { last });
    const logins = [];
    while (logins.length < INVESTORS) logins.push(accepted(await anonymous.post('/sandbox/investors', FUNDED)));
    // A long run outlasts an access token.
    const signIn = async login => {
      const tokens = accepted(await anonymous.post('/auth/sign-in', { email: login.email, password: login.password }));
      return createInvestorClient(send, { ...login, ...tokens });
    };

    const acknowledged = [];
    const cancelled = [];
    const moveCoin = last => anonymous.put(`/sandbox/quotes/${STOPPED_COIN}`, { last });
    async function raceCancel(investor, { id }) {
      await sleep(random.between(0, 100));
      if (accepted(await investor.post(`/stops/${id}/cancel`)).state === 'cancelled') cancelled.push(id);
    }

    for (let kill = 1; kill <= kills; kill += 1) {
      const investors = await Promise.all(logins.map(signIn));
      accepted(await moveCoin(STOP_PRICES.start));
      const stops = await armStops(investors[0], STOPS_PER_KILL);
      accepted(await moveCoin(STOP_PRICES.high));

      const load = keepOrdering(investors, REQUESTS);
      try {
        await eventually(() => load.acknowledged.size >= INVESTORS);
        const cancels = stops.slice(0, STOPS_PER_KILL / 2).map(stop => raceCancel(investors[0], stop));
        const fall = sleep(random.between(0, 200)).then(() => moveCoin(STOP_PRICES.low));
        const cutShort = Promise.allSettled([fall, ...cancels]);
        await sleep(random.between(0, 600));
        await server.stop('SIGKILL');
        await cutShort;
        server = await startProcess('sandbox', env);
        await sleep(100);
      } finally {
        await load.stop();
      }
      accepted(await moveCoin(STOP_PRICES.low));
      acknowledged.push(...load.acknowledged);
      onKill(kill, acknowledged.length);
    }

    accepted(await anonymous.put('/sandbox/faults', { broker: null }));
    const investors = await Promise.all(logins.map(signIn));
    const orders = await everyOrderOf(investors);
    const stops = await everyItemOf(investors, 'stops');
    assert.equal(stops.length, kills * STOPS_PER_KILL);
    assertFiredOnce({ stops, orders, cancelled });
    assertNothingLostOrDoubled({
      acknowledged,
      orders,
      atExchange: accepted(await anonymous.get('/sandbox/exchange/orders')).items,
    });
    const audit = await runCommand(['audit'], env);
    assert.equal(audit.code, 0, audit.output);
    const fired = stops.filter(stop => stop.state === 'triggered').length;
    return { acknowledged: acknowledged.length, fired, cancelled: stops.length - fired, audit: audit.output };
  } finally {
    await server.stop();
    await database.remove();
  }
}
