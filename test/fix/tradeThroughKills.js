import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import { createCalendar } from '#core/calendar/calendar';
import { HOUR_MS } from '#core/calendar/dates';
import { accepted, createApiClient, createInvestorClient } from '../../dev/apiClient.js';
import { assertNothingLostOrDoubled, everyOrderOf, keepOrdering } from '../faults/orderLoad.js';
import { eventually, runCommand, startProcess } from '../support/processes.js';
import { prepareProduction } from '../support/productionStage.js';
import { seededRandom } from '../support/seededRandom.js';
import { startExecutor } from './executor.js';
import { startRelay } from './relay.js';

const REQUESTS = { US_BROKER: { symbol: 'VOO', qty: '2' }, CRYPTO_PROVIDER: { symbol: 'BTC-USD', notional: '100' } };
const LOSSES = [null, 'orders', 'reports'];

/** Zero, unless US funds are closed now or their day ends within the hour. */
function msUntilOpen() {
  const { opensAt } = createCalendar().sessionFor({ market: 'US', class: 'etf' }, new Date(Date.now() + HOUR_MS));
  return Math.max(0, opensAt - Date.now());
}

async function placeOneOfEach(investor, executor) {
  for (const [session, request] of Object.entries(REQUESTS)) {
    const { id } = await eventually(() => investor.order(request));
    await eventually(async () => accepted(await investor.get(`/orders/${id}`)).status === 'filled');
    const [report, ...others] = executor.sentBy(session).filter(message => message[35] === '8');
    const positions = accepted(await investor.get(`/accounts/${investor.account_id}/positions`)).items;
    assert.deepEqual([report[11], others], [id, []]);
    assert.equal(positions.find(({ symbol }) => symbol === request.symbol).qty, report[32]);
  }
}

function assertAgreement({ acknowledged, orders, executor }) {
  const sent = Object.keys(REQUESTS).flatMap(executor.sentBy);
  assert.deepEqual(
    sent.filter(message => ['3', 'j'].includes(message[35])),
    [],
  );
  // The executor fills whatever it is sent, so a doubled order would be listed twice.
  const atExchange = sent
    .filter(message => message[35] === '8')
    .map(report => ({ id: report[11], filled_qty: report[32], times_received: 1 }));
  assertNothingLostOrDoubled({ acknowledged, orders, atExchange });
}

/** Trades through `brolga serve` against the executor, killing the server again and again with messages in flight. */
export async function tradeThroughKills(versions, kills) {
  const shift = msUntilOpen();
  const stage = await prepareProduction({ investors: 6, clock: { now: () => new Date(Date.now() + shift) } });
  const executor = await startExecutor(versions);
  const relay = await startRelay(executor.port, shift);
  const env = { ...stage.env, MS_UNTIL_OPEN: String(shift) };
  if (shift > 0) env.NODE_OPTIONS = `--import=${new URL('openMarket.js', import.meta.url)}`;
  for (const [name, version] of Object.entries(versions)) {
    env[`BROLGA_${name}_URL`] =
      `fix://127.0.0.1:${relay.port}?sender=BROLGA&target=${name}&version=${version}&status_requests=no&price_digits=8`;
  }
  const send = (path, init) => fetch(env.BROLGA_PUBLIC_URL + path, init);
  const signIn = async ({ email, password, account_id }) =>
    createInvestorClient(send, {
      password,
      account_id,
      ...accepted(await createApiClient(send).post('/auth/sign-in', { email, password })),
    });
  const everyone = () => Promise.all(stage.logins.map(signIn));
  const random = seededRandom(kills);
  let server;

  try {
    server = await startProcess('serve', env);
    await placeOneOfEach(await signIn(stage.logins[0]), executor);
    const acknowledged = [];
    for (let kill = 0; kill < kills; kill += 1) {
      const load = keepOrdering(await everyone(), Object.values(REQUESTS));
      try {
        await eventually(() => load.acknowledged.size >= 6);
        relay.loses = LOSSES[kill % LOSSES.length];
        const target = load.acknowledged.size + 8;
        await eventually(() => load.acknowledged.size >= target);
        await sleep(random.between(0, 200));
        await server.stop('SIGKILL');
        assert.equal(server.log, '');
        relay.loses = null;
        server = await startProcess('serve', env);
      } finally {
        await load.stop();
      }
      acknowledged.push(...load.acknowledged);
    }

    const investors = await everyone();
    await eventually(
      async () => (await everyOrderOf(investors)).every(order => order.status === 'filled'),
      30_000,
    ).catch(() => {});
    const orders = await everyOrderOf(investors);
    assertAgreement({ acknowledged, orders, executor });
    assert.equal((await runCommand(['exceptions'], env)).output.trim(), 'No open exceptions.');
    const audit = await runCommand(['audit'], env);
    assert.equal(audit.code, 0, audit.output);

    const repeats = type =>
      executor
        .log()
        .split('\n')
        .filter(line => line.includes(`\x0135=${type}\x01`) && line.includes('\x0143=Y')).length;
    const outcome = { orders: orders.length, ordersResent: repeats('D'), reportsResent: repeats('8') };
    assert.ok(outcome.ordersResent > 0 && outcome.reportsResent > 0, 'No kill left a message in flight');
    return outcome;
  } finally {
    await server?.stop();
    relay.close();
    await executor.stop();
    await stage.remove();
  }
}
