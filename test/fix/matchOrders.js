import assert from 'node:assert/strict';
import { dec, sum, sumOf } from '#core/money';
import { accepted } from '../../dev/apiClient.js';
import { everyOrderOf } from '../faults/orderLoad.js';
import { eventually, startProcess } from '../support/processes.js';
import { bookScenes } from './bookScenes.js';
import { startOtherTrader } from './otherTrader.js';
import { stageAgainst } from './stage.js';

const SYMBOL = 'VOO';
const PATIENCE_MS = 30_000;

async function holdingsOf(investor) {
  const itemsOf = async list => accepted(await investor.get(`/accounts/${investor.account_id}/${list}`)).items;
  const { available, held } = (await itemsOf('cash')).find(({ currency }) => currency === 'USD');
  const [{ qty = '0', held_qty = '0' } = {}] = await itemsOf('positions');
  return { available, held, qty, held_qty };
}

/** Cash and units are what the venue's own record of its fills makes them, and none are still set aside. */
async function assertAgreement(investor, venue, opening) {
  const sent = venue.sentBy('US_BROKER');
  assert.deepEqual(
    sent.filter(message => message[35] === '3'),
    [],
  );
  const fills = sent.filter(message => message[32]);
  const bought = fill => dec(fill[32]).times(fill[54] === '1' ? 1 : -1);
  const orders = await everyOrderOf([investor]);
  const charges = sumOf(orders, 'brokerage').plus(sumOf(orders, 'fees'));
  const cost = sum(fills.map(fill => bought(fill).times(fill[31]))).plus(charges);
  const qty = sum(fills.map(bought)).toFixed();
  const available = dec(opening.available).minus(cost).toFixed(2);
  assert.deepEqual(await holdingsOf(investor), { available, held: '0.00', qty, held_qty: '0' });
}

/** Plays each scene through `brolga serve` against QuickFIX's order matcher, and reports its name once it has held. */
export async function matchOrders(report) {
  const sessions = { versions: { US_BROKER: '4.2' }, otherSessions: { OTHER: '4.2' } };
  const stage = await stageAgainst('ordermatch', { ...sessions, investors: 1 });
  const { venue, relay } = stage;
  const other = startOtherTrader(venue.port, 'OTHER', SYMBOL);
  let server, investor;

  async function start() {
    server = await startProcess('serve', stage.env);
    investor = await stage.signIn(stage.logins[0]);
    return eventually(async () => accepted(await investor.get(`/quotes?symbols=${SYMBOL}`)).items[0]);
  }
  async function crash(meanwhile) {
    await server.stop('SIGKILL');
    assert.equal(server.log, '');
    await meanwhile?.();
    relay.loses = null;
    await start();
  }
  const becomes = ({ id }, expected) =>
    eventually(async () => {
      const order = accepted(await investor.get(`/orders/${id}`));
      assert.deepEqual(order, { ...order, ...expected });
      return order;
    }, PATIENCE_MS);
  async function place(terms, expected = { status: 'working' }) {
    const draft = await eventually(
      async () => accepted(await investor.draft({ symbol: SYMBOL, ...terms })),
      PATIENCE_MS,
    );
    return becomes(await eventually(async () => accepted(await investor.submit(draft)), PATIENCE_MS), expected);
  }
  const cancel = async ({ id }) => accepted(await investor.post(`/orders/${id}/cancel`));
  const venueHears = field => eventually(() => venue.log().includes(field), PATIENCE_MS);

  try {
    const { last } = await start();
    const at = cents => dec(last).round().plus(dec(cents).div(100)).toFixed();
    const opening = await holdingsOf(investor);
    const scenes = bookScenes({ other, relay, at, place, cancel, becomes, venueHears, crash });
    for (const [name, play] of Object.entries(scenes)) {
      await play();
      await assertAgreement(investor, venue, opening);
      report(name);
    }
    await stage.assertBooksInOrder();
    assert.equal(server.log, '');
  } finally {
    await server?.stop();
    await other.stop();
    await stage.remove();
  }
}
