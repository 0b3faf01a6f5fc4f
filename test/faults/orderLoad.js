import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import { dec } from '#core/money';
import { accepted } from '../../dev/apiClient.js';
import { eventually, runCommand } from '../support/processes.js';

/** Keeps each investor placing orders, whatever happens to the server, and remembers which were acknowledged. */
export function keepOrdering(investors, requests) {
  const acknowledged = new Set();
  let isOrdering = true;

  async function order(investor) {
    let draft;
    for (let count = 0; isOrdering; count += 1) {
      try {
        draft ??= (await investor.draft(requests[count % requests.length])).body;
        const { status } = draft.id ? await investor.submit(draft) : { status: 400 };
        if (status === 200) acknowledged.add(draft.id);
        else await sleep(50);
        // As the app does, repeat a submit whose outcome is unknown.
        if (status < 500) draft = undefined;
      } catch {
        await sleep(50);
      }
    }
  }

  const loops = investors.map(order);
  return {
    acknowledged,
    async stop() {
      isOrdering = false;
      await Promise.all(loops);
    },
  };
}

export async function everyItemOf(investors, things) {
  const items = [];
  for (const investor of investors) {
    for (let cursor = ''; cursor !== null;) {
      const { body } = await investor.get(`/accounts/${investor.account_id}/${things}?limit=200&cursor=${cursor}`);
      items.push(...body.items);
      cursor = body.next_cursor;
    }
  }
  return items;
}

export const everyOrderOf = investors => everyItemOf(investors, 'orders');

/** Every acknowledged order is on the books, and books and exchange hold the same orders, each once and filled alike. */
export function assertNothingLostOrDoubled({ acknowledged, orders, atExchange }) {
  const booked = new Set(orders.map(order => order.id));
  assert.deepEqual(
    [...acknowledged].filter(id => !booked.has(id)),
    [],
  );
  assert.deepEqual(
    orders.filter(order => order.status !== 'filled'),
    [],
  );
  assert.deepEqual(
    atExchange.filter(order => order.times_received !== 1),
    [],
  );
  const fillsOf = list => list.map(order => `${order.id} ${dec(order.filled_qty)}`).sort();
  assert.deepEqual(fillsOf(orders), fillsOf(atExchange));
}

/** Places one order, as soon as that can be done, and waits for it to fill. */
export async function trade(investor, request) {
  const { id } = await eventually(() => investor.order(request));
  await eventually(async () => accepted(await investor.get(`/orders/${id}`)).status === 'filled');
}

/** Fails if `work` is still going after `ms`, even where a request of its own hangs. */
export const within = (ms, work) =>
  Promise.race([work, sleep(ms, null, { ref: false }).then(() => assert.fail(`Not done within ${ms} ms`))]);

/** Once every order has ended, the books agree with the stage's exchange and pass the audit. */
export async function assertBooksWhole(stage, investors, acknowledged) {
  await eventually(async () => (await everyOrderOf(investors)).every(order => order.ended_at), 30_000);
  const orders = await everyOrderOf(investors);
  assertNothingLostOrDoubled({ acknowledged, orders, atExchange: stage.exchange.orders.all() });
  const audit = await runCommand(['audit'], stage.env);
  assert.equal(audit.code, 0, audit.output);
}
