import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import { accepted } from '../../dev/apiClient.js';
import { assertNothingLostOrDoubled, everyOrderOf, keepOrdering } from '../faults/orderLoad.js';
import { eventually, startProcess } from '../support/processes.js';
import { seededRandom } from '../support/seededRandom.js';
import { stageAgainst } from './stage.js';

const REQUESTS = { US_BROKER: { symbol: 'VOO', qty: '2' }, CRYPTO_PROVIDER: { symbol: 'BTC-USD', notional: '100' } };
const LOSSES = [null, 'orders', 'reports'];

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
  const options = 'status_requests=no&price_digits=8';
  const stage = await stageAgainst('executor', { versions, options, investors: 6 });
  const { env, relay, signIn, venue: executor } = stage;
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
    await stage.assertBooksInOrder();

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
    await stage.remove();
  }
}
