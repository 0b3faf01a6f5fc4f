import { afterAll, afterEach, beforeAll, expect, it, vi } from 'vitest';
import { dec, max } from '#core/money';
import { acquire, acquisitionRows } from '#money/books';
import { readCheck } from '../../../server/src/office/restore/checks.js';
import { STOP_CHECKS } from '../../../server/src/office/system/auditChecks/stops.js';
import { runChecks } from '../../../server/src/office/system/sql.js';
import { cancelStop, createStop } from '../../../server/src/trading/stops/manageStops.js';
import { presentStops } from '../../../server/src/trading/stops/presentStops.js';
import { openBareServer } from '../../support/bareServer.js';
import { seededRandom } from '../../support/seededRandom.js';

const SYMBOLS = ['WALK', 'RUSH', 'RACE', 'FALL', 'HALT', 'KEEP', 'REST', 'SLOW', 'LOST'];
let server, ctx, host, investor;
const staged = [];

beforeAll(async () => {
  const link = {
    start: given => (host = given),
    stop() {},
    isUp: () => true,
    stage: instructions => staged.push(...instructions),
    flush() {},
  };
  const instruments = SYMBOLS.map(symbol => ({ symbol, class: 'share' }));
  server = await openBareServer({ instruments, venues: { us_broker: link } });
  ({ ctx } = server);
  ctx.approvals.verify = async () => {};
  ctx.prices.want(SYMBOLS);
  investor = await server.investor();
});
afterEach(async () => expect(await runChecks(ctx.db, STOP_CHECKS)).toEqual([]));
afterAll(() => server.close());

async function quote(symbol, ...prices) {
  for (const price of prices) {
    server.clock.advance(10);
    server.quote(symbol, price);
  }
  await ctx.bus.idle();
}

/** Sets a stop on ten new units. */
async function arm(symbol, terms) {
  const { account } = investor;
  const units = { symbol, qty: '10', amount: '1000', amountAud: '1500', contra: 'us_broker', description: 'Bought' };
  await ctx.books.run({ account, load: acquisitionRows(account.id, symbol), decide: book => acquire(book, units) });
  const id = await createStop(ctx, account, { symbol, qty: '10', ...terms }, investor);
  await ctx.bus.idle();
  return id;
}

const read = async where =>
  presentStops(ctx, investor.account, await ctx.db.models.Stop.findAll({ where, order: ['seq'], raw: true }));
const salesOf = id => ctx.db.models.Order.findAll({ where: { source_id: id }, order: ['seq'], raw: true });
const step = (...jobs) => jobs.reduce((before, job) => before.then(() => ctx.jobs.step(job)), Promise.resolve());

/** Plays a venue that accepts and cancels, but finds no buyer. */
async function exchangeMessages() {
  do {
    const kinds = { new: 'accepted', cancel: 'cancelled' };
    await host.onReports(staged.splice(0).map(({ kind, order_id }) => ({ kind: kinds[kind], order_id })));
    await step('tend_stop_sales', 'send_to_us_broker');
  } while (staged.length > 0);
}

it('fires each trail from its own high, however they come to share rows', async () => {
  const random = seededRandom(19);
  const expected = [];
  let price = dec(100);
  await quote('WALK', price);
  for (let round = 0; round < 40; round += 1) {
    const pct = random.pick([1, 3, 6, 20]);
    expected.push({ id: await arm('WALK', { trail_pct: String(pct) }), pct, high: price, state: 'armed' });
    // These arrive while the first of them is still being checked.
    const burst = Array.from({ length: 5 }, () => (price = price.plus(dec(random.between(-100, 108)).div(100))));
    for (const each of burst) {
      for (const stop of expected.filter(({ state }) => state === 'armed')) {
        stop.high = max(stop.high, each);
        if (each.times(100).lte(stop.high.times(100 - stop.pct))) stop.state = 'triggered';
      }
    }
    await quote('WALK', ...burst);
  }
  const stops = await read({ symbol: 'WALK' });
  expect(stops.map(stop => `${stop.state} ${stop.high_price}`)).toEqual(
    expected.map(stop => `${stop.state} ${stop.high}`),
  );
  expect(new Set(stops.map(stop => stop.state)).size).toBe(2);

  await quote('WALK', '200');
  expect(await ctx.db.models.TrailHigh.count({ where: { symbol: 'WALK' } })).toBe(1);
});

it('does not test a low against the high that came after it', async () => {
  await quote('RUSH', '100');
  await arm('RUSH', { trail_pct: '5' });
  await quote('RUSH', '101', '97', '110', '109');
  expect(await read({ symbol: 'RUSH' })).toMatchObject([{ state: 'armed', stop_price: '104.5' }]);
});

it('lets either a cancel or the firing win, never both', async () => {
  await quote('RACE', '100');
  const ids = [];
  while (ids.length < 6) ids.push(await arm('RACE', { stop_price: '95' }));
  // The first cancel is booked after the watcher has read its stop as armed.
  const cancelling = ids.reduce((before, id) => before.then(() => cancelStop(ctx, id)), cancelStop(ctx, ids[0]));
  await Promise.all([cancelling, quote('RACE', '94', '93')]);
  const outcomes = [];
  for (const { id, state } of await read({ symbol: 'RACE' })) outcomes.push(`${state} ${(await salesOf(id)).length}`);
  expect(new Set(outcomes)).toEqual(new Set(['cancelled 0', 'triggered 1']));
});

it('sends the rest again from each new bid, five times and no more', async () => {
  await quote('FALL', '100');
  const id = await arm('FALL', { stop_price: '95' });
  await quote('FALL', '90');
  await exchangeMessages();
  const [first] = await salesOf(id);
  await host.onReports([{ kind: 'fill', order_id: first.id, exec_id: 'E1', qty: '3', price: '90', cum_qty: '3' }]);
  for (const price of ['88.2', '80', '70', '60', '50', '40', '30', '20']) {
    await quote('FALL', price);
    await exchangeMessages();
  }
  expect((await salesOf(id)).map(sale => `${dec(sale.qty)} ${dec(sale.protection_price)} ${sale.status}`)).toEqual([
    ...['10 88.2', '7 78.4', '7 68.6', '7 58.8', '7 49'].map(sale => `${sale} cancelled`),
    '7 39.2 working',
  ]);
  const told = await ctx.db.query("SELECT kind FROM notifications WHERE title LIKE '%FALL%' ORDER BY seq");
  expect(told.map(({ kind }) => kind)).toEqual(['stop_fired', 'stop_failed']);
});

/** Fires a stop, and has the price run past its sale, whose cancel is then on its way. */
async function runPast(symbol) {
  await quote(symbol, '100');
  const id = await arm(symbol, { stop_price: '95' });
  await quote(symbol, '90');
  await exchangeMessages();
  await quote(symbol, '80');
  await step('tend_stop_sales');
  return id;
}

it('never frees the rest between the cancel and the next sale, and leaves out a late fill', async () => {
  const id = await runPast('REST');
  await step('send_to_us_broker');
  staged.length = 0;
  const [{ id: order_id }] = await salesOf(id);
  const position = () => ctx.db.query("SELECT trim_scale(held_qty)::text AS held FROM positions WHERE symbol = 'REST'");
  await host.onReports([{ kind: 'cancelled', order_id }]);
  expect(await position()).toEqual([{ held: '10' }]);
  await host.onReports([{ kind: 'fill', order_id, exec_id: 'E2', qty: '4', price: '90', cum_qty: '4' }]);
  await exchangeMessages();
  expect((await salesOf(id)).map(sale => `${dec(sale.qty)} ${sale.status}`)).toEqual(['10 cancelled', '6 working']);
});

it('keeps the rest set aside through a halt, and sends it afterwards', async () => {
  const id = await runPast('HALT');
  const halt = { scope: 'HALT', source: 'feed', reason: 'News' };
  await ctx.controls.setHalt(halt);
  await exchangeMessages();
  expect(await read({ id })).toMatchObject([{ state: 'triggered', held: '10.00000000', resends: 0 }]);
  await ctx.controls.clearHalt(halt);
  await exchangeMessages();
  expect((await salesOf(id)).map(sale => sale.status)).toEqual(['cancelled', 'working']);
});

it('sends nothing more once the holder has cancelled the sale too', async () => {
  const id = await runPast('KEEP');
  await ctx.orders.cancel(await salesOf(id), 'user');
  await exchangeMessages();
  expect(await salesOf(id)).toMatchObject([{ status: 'cancelled', end_reason: 'You cancelled it.' }]);
});

it('rescales a price once when a split waits for a cancel, even with no candles to go by', async () => {
  await runPast('SLOW');
  const id = await arm('SLOW', { trail_pct: '5' });
  await ctx.operations.run('split', { symbol: 'SLOW', from: 1, to: 2 }, { actor: 'test' });
  await quote('SLOW', '41');
  const heard = vi.spyOn(ctx.prices, 'heardHours').mockResolvedValue([]);
  await exchangeMessages();
  await step('corporate_actions', 'check_stops');
  heard.mockRestore();
  expect(ctx.prices.latest('SLOW').last).toBe('41');
  expect(await read({ id })).toMatchObject([{ state: 'armed', held: '20.00000000' }]);
});

it('waits after a restore, asks each holder once to check, and does not fire one that operations mark as fired', async () => {
  await quote('LOST', '100');
  const ids = [await arm('LOST', { stop_price: '95' }), await arm('LOST', { stop_price: '94' })];
  const operate = (name, input = {}) => ctx.operations.run(name, input, { actor: 'test' });
  await operate('hold-after-restore');
  await quote('LOST', '90');
  await step('ask_about_restored_stops', 'ask_about_restored_stops');
  const asked = await ctx.db.query("SELECT link FROM notifications WHERE kind = 'stop_restored' AND title ~ 'LOST'");
  expect(asked).toHaveLength(2);
  expect((await readCheck(ctx, 'stops', { limit: 200 })).items.map(({ id }) => id).slice(-2)).toEqual(ids);
  await operate('mark-fired', { id: ids[0] });
  await operate('release-hold', { confirm: true });
  await step('check_stops');
  expect((await read({ id: ids })).map(stop => stop.state)).toEqual(['cancelled', 'triggered']);
});

it('fails the audit if a stop holds too little, sold twice or has lost its trail', async () => {
  const damage = ctx.db.transaction(async () => {
    await ctx.db.query("UPDATE stops SET held = 9 WHERE symbol = 'RUSH'");
    await ctx.db.query("UPDATE stops SET resends = 0 WHERE symbol = 'HALT'");
    await ctx.db.query("DELETE FROM trail_highs WHERE symbol = 'RUSH'");
    throw new Error((await runChecks(ctx.db, STOP_CHECKS)).map(({ problem }) => problem).join());
  });
  await expect(damage).rejects.toThrow(/holds 9 of its 10.*placed 2 sales.*no high/);
});
