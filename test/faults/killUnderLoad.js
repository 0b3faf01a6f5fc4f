import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import { accepted, createApiClient, createInvestorClient } from '../../dev/apiClient.js';
import { startSandbox } from '../../dev/sandbox.js';
import { freshDatabase } from '../support/freshDatabase.js';
import { freePort } from '../support/postgres.js';
import { eventually, runCommand, startProcess } from '../support/processes.js';
import { US_OPEN } from '../support/sandbox.js';
import { seededRandom } from '../support/seededRandom.js';
import { assertNothingLostOrDoubled, everyOrderOf, keepOrdering } from './orderLoad.js';

const INVESTORS = 6;
const REQUESTS = [
  { symbol: 'VOO', qty: '1' },
  { symbol: 'BTC-USD', notional: '25', pay_currency: 'AUD' },
];

/** Kills a busy sandbox with SIGKILL again and again, then proves that no order was lost or doubled. */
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
    while (logins.length < INVESTORS)
      logins.push(accepted(await anonymous.post('/sandbox/investors', { cash: { AUD: '9000000', USD: '9000000' } })));
    // A long run outlasts an access token.
    const signIn = async login => {
      const tokens = accepted(await anonymous.post('/auth/sign-in', { email: login.email, password: login.password }));
      return createInvestorClient(send, { ...login, ...tokens });
    };

    const acknowledged = [];
    for (let kill = 1; kill <= kills; kill += 1) {
      const load = keepOrdering(await Promise.all(logins.map(signIn)), REQUESTS);
      try {
        await eventually(() => load.acknowledged.size >= INVESTORS);
        await sleep(random.between(0, 600));
        await server.stop('SIGKILL');
        server = await startProcess('sandbox', env);
        await sleep(100);
      } finally {
        await load.stop();
      }
      acknowledged.push(...load.acknowledged);
      onKill(kill, acknowledged.length);
    }

    accepted(await anonymous.put('/sandbox/faults', { broker: null }));
    const orders = await everyOrderOf(await Promise.all(logins.map(signIn)));
    assertNothingLostOrDoubled({
      acknowledged,
      orders,
      atExchange: accepted(await anonymous.get('/sandbox/exchange/orders')).items,
    });
    const audit = await runCommand(['audit'], env);
    assert.equal(audit.code, 0, audit.output);
    return { acknowledged: acknowledged.length, audit: audit.output };
  } finally {
    await server.stop();
    await database.remove();
  }
}
