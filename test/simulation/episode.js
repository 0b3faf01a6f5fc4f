import assert from 'node:assert/strict';
import { HOUR_MS } from '#core/calendar/dates';
import { dec, sumOf } from '#core/money';
import { isPast, stepPrice, tickUp } from '#core/orders/prices';
import { venueFor } from '../../server/src/orders/placeOrder.js';
import { audit } from '../../server/src/system/audit.js';
import { openBareServer } from '../support/bareServer.js';
import { seededRandom } from '../support/seededRandom.js';
import { takeStep } from './investorSteps.js';
import { unrulyVenue, valueOf } from './unrulyVenue.js';

const LISTINGS = [
  ['AAPL', 'share', '200'],
  ['VOO', 'etf', '500'],
  ['BHP.AX', 'share', '1.95'],
  ['BTC-USD', 'crypto', '100000'],
  ['SHIB-USD', 'crypto', '0.0000084'],
];
const VENUES = ['us_broker', 'asx_broker', 'crypto_provider'];
const JOBS = ['expire_orders', 'corporate_actions', ...VENUES.flatMap(venue => [`send_to_${venue}`, `chase_${venue}`])];

async function createWorld(seed, investorCount) {
  const hosts = {};
  const investors = new Map();
  let staged = [];
  const linkTo = venue => ({
    takesAmounts: seed % 2 === 1 || venue === 'crypto_provider',
    takesStatusRequests: true,
    start: host => (hosts[venue] = host).onUp(),
    stop() {},
    isUp: () => true,
    stage: instructions => staged.push(...instructions),
    flush() {},
  });
  const server = await openBareServer({
    instruments: LISTINGS.map(([symbol, kind]) => ({ symbol, class: kind })),
    venues: Object.fromEntries(VENUES.map(venue => [venue, linkTo(venue)])),
  });

  for (let index = 0; index < investorCount; index += 1) {
    const random = seededRandom(`${seed} investor ${index}`);
    const investor = {
      ...(await server.investor()),
      random,
      venue: unrulyVenue(random, server.clock),
      placed: [],
      holdings: [],
    };
    investors.set(investor.account.id, investor);
  }
  await Promise.all(
    [...investors.values()].flatMap(({ account }) =>
      ['AUD', 'USD'].map(currency => server.deposit(account, currency, '6000')),
    ),
  );

  return {
    ...server,
    ctx: () => server.ctx,
    investors,
    symbols: LISTINGS.map(([symbol]) => symbol),
    quotes: new Map(LISTINGS.map(([symbol, , price]) => [symbol, { bid: price, ask: price }])),

    async deliver({ account, venue }, reports) {
      for (const name of VENUES) {
        const own = reports.filter(report => venueFor(account, venue.orders.get(report.order_id).instrument) === name);
        if (own.length > 0) await hosts[name].onReports(own);
      }
    },

    /** Runs what is due. Each account's venue hears its messages in the order placed, so that a seed replays exactly. */
    async runJobs() {
      for (const job of JOBS) while ((await server.ctx.jobs.step(job)) > 0);
      const placedAt = ({ account_id, order_id }) =>
        investors.get(account_id).placed.findIndex(order => order.id === order_id);
      for (const instruction of staged.sort((a, b) => placedAt(a) - placedAt(b)))
        investors.get(instruction.account_id).venue.receive(instruction);
      staged = [];
    },
  };
}

async function moveTheWorld(world, random, count) {
  if (random.chance(0.02)) {
    await world.restart();
    count('restart');
  }
  world.clock.advance(random.chance(0.15) ? random.between(1, 12) * HOUR_MS : 5000);
  world.quote('AUDUSD', dec(random.between(6350, 6650)).div(10_000));
  for (const [symbol, quote] of world.quotes) {
    const instrument = world.ctx().instruments.get(symbol);
    quote.bid = tickUp(instrument, dec(quote.bid).times(random.between(988, 1012)).div(1000));
    quote.ask = stepPrice(instrument, quote.bid, 1);
    world.quote(symbol, quote.bid, quote.ask);
  }
  if (random.chance(0.04)) {
    const [to, from] = random.pick([
      [2, 1],
      [3, 2],
      [1, 7],
    ]);
    await world
      .ctx()
      .operations.run('split', { symbol: random.pick(['AAPL', 'VOO', 'BHP.AX']), to, from }, { actor: 'simulation' })
      .then(
        () => count('split'),
        error => assert.equal(error.code, 'already_recorded', error),
      );
  }
}

/** The audit proves the ledger, holds and parcels. The rest is what the venue's own record lets us add. */
async function checkBooks({ ctx, investors }) {
  const { db } = ctx();
  assert.deepEqual((await audit(ctx())).problems, []);
  assert.deepEqual(
    await db.query("SELECT id FROM orders WHERE side = 'buy' AND pay_total > (estimate ->> 'max_total')::numeric"),
    [],
  );
  assert.deepEqual(
    await db.query(
      'SELECT new.id FROM orders new JOIN orders old ON old.id = new.replaces_id WHERE new.sent_at IS NOT NULL AND old.ended_at IS NULL',
    ),
    [],
  );

  const overdrawn = await db.query(
    'SELECT account_id FROM cash_balances WHERE available < 0 UNION SELECT account_id FROM positions WHERE qty < held_qty',
  );
  for (const { account_id: id } of overdrawn)
    assert(investors.get(id).venue.hasRewrittenHistory, `The own orders of ${id} took it below zero`);

  for (const investor of investors.values()) investor.holdings = [];
  for (const position of await db.query(
    'SELECT account_id, symbol, qty FROM positions WHERE qty > 0 ORDER BY symbol',
  )) {
    investors.get(position.account_id).holdings.push(position);
  }
}

/** Once every report has arrived, each order must stand here exactly as it does at the venue. */
async function checkAgainstVenue(world) {
  const investors = [...world.investors.values()];
  await Promise.all(investors.map(investor => world.deliver(investor, investor.venue.allReports())));
  await checkBooks(world);
  const orders = await world
    .ctx()
    .db.query(
      'SELECT *, (SELECT sum(qty * venue_price) FROM fills WHERE order_id = orders.id AND NOT is_busted) AS value FROM orders',
    );
  assert.deepEqual(
    orders.map(order => order.id).sort(),
    investors.flatMap(({ placed }) => placed.map(order => order.id)).sort(),
  );
  for (const order of orders) {
    const atVenue = world.investors.get(order.account_id).venue.orders.get(order.id);
    assert.equal(Boolean(order.sent_at), Boolean(atVenue));
    if (!atVenue) continue;
    const { side, limit_price: limit } = atVenue;
    const withinLimit = fill => (isPast(fill.price, side, limit) ? { ...fill, price: limit } : fill);
    assert.deepEqual(
      {
        filled: dec(order.filled_qty).toFixed(),
        hasEnded: Boolean(order.ended_at),
        value: dec(order.value ?? 0).toFixed(),
      },
      {
        filled: sumOf(atVenue.fills, 'qty').toFixed(),
        hasEnded: Boolean(atVenue.ending),
        value: valueOf(atVenue.fills.map(withinLimit)).toFixed(),
      },
      JSON.stringify({ order, atVenue }, null, 2),
    );
  }
}

/**
 * One seeded run on a fresh database. In each round every investor takes one step, all at once so that they
 * share transactions, and then every account is checked. Gives a tally of what happened.
 */
export async function runEpisode({ seed, investors, rounds }) {
  const world = await createWorld(seed, investors);
  const random = seededRandom(`${seed} world`);
  const tally = {};
  const count = (what, times = 1) => (tally[what] = (tally[what] ?? 0) + times);
  try {
    for (let round = 0; round < rounds; round += 1) {
      await moveTheWorld(world, random, count);
      for (const outcome of await Promise.all([...world.investors.values()].map(investor => takeStep(world, investor))))
        count(outcome);
      await world.runJobs();
      await checkBooks(world);
    }
    await checkAgainstVenue(world);
    for (const row of await world.ctx().db.query('SELECT kind, count(*)::int FROM order_events GROUP BY kind'))
      count(`event ${row.kind}`, row.count);
    return tally;
  } finally {
    await world.close();
  }
}
