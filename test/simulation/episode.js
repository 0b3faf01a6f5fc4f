import assert from 'node:assert/strict';
import { addDays, dateIn, HOUR_MS, instantAt, MINUTE_MS, NEW_YORK, SYDNEY } from '#core/calendar/dates';
import { CURRENCIES, dec } from '#core/money';
import { stepPrice, tickUp } from '#core/orders/prices';
import { importStatements, payWithdrawals } from './backOffice.js';
import { checkBooks } from './checks/books.js';
import { checkNoGain } from './checks/noGain.js';
import { checkAgainstOutside } from './checks/outside.js';
import { checkStops } from './checks/stops.js';
import { clearBacklog, enterMistakes, payDividend, splitSomething } from './issuers.js';
import { callBack } from './outside/cardScheme.js';
import { loseAndRestore } from './restore.js';
import { takeStep } from './steps/index.js';
import { settleMoves } from './steps/moves.js';
import { createWorld } from './world.js';

const MOMENT_MS = 1000;
const MOST_TRIES = 50;
// Each market with its plans due, and the hours that belong to New York's next trading day.
const BUSY_TIMES = [
  ['11:00', SYDNEY],
  ['11:00', NEW_YORK],
  ['21:30', NEW_YORK],
];
const HAPPENINGS = `
  SELECT 'event ' || kind AS what, count(*)::int FROM order_events GROUP BY kind
  UNION ALL SELECT 'stop ' || kind, count(*)::int FROM stop_events GROUP BY kind
  UNION ALL SELECT 'plan run ' || outcome, count(*)::int FROM runs WHERE due IS NOT NULL GROUP BY outcome`;

function passTime({ clock, random }, mustBeBusy) {
  if (!mustBeBusy && random.chance(0.7))
    return clock.advance(random.pick([5 * MOMENT_MS, 5 * MOMENT_MS, 2 * MINUTE_MS]));
  if (!mustBeBusy && random.chance(0.2)) return clock.advance(random.between(1, 12) * HOUR_MS);
  const [time, zone] = random.pick(BUSY_TIMES);
  const day = addDays(dateIn(clock.now(), zone), random.pick([1, 1, 1, 3]));
  return clock.advance(instantAt(day, time, zone) - clock.now());
}

function movePrices(world) {
  const { random, fxRates, clock } = world;
  const pips = random.between(-15, 15) * random.pick([1, 10]);
  fxRates.push({ at: clock.now(), rate: dec(6500 + pips).div(10_000) });
  for (const [symbol, quote] of world.quotes) {
    const instrument = world.instrument(symbol);
    quote.bid = tickUp(instrument, dec(quote.bid).times(random.between(988, 1012)).div(1000));
    // Without a spread, nothing hides what rounding gives.
    quote.ask = random.chance(0.5) ? quote.bid : stepPrice(instrument, quote.bid, 1);
  }
  return world.publishPrices();
}

async function moveTheWorld(world, { mustBeBusy, mustRestart }) {
  const { random, clock } = world;
  const lastRoundAt = clock.now();
  if (random.chance(0.02) || mustRestart) await world.restart().then(() => world.count('restart'));
  passTime(world, mustBeBusy);
  if (random.chance(0.08)) await splitSomething(world, lastRoundAt);
  else if (random.chance(0.3)) await clearBacklog(world);
  await movePrices(world);
  if (random.chance(0.08)) await payDividend(world);
  if (random.chance(0.2)) await importStatements(world);
  if (random.chance(0.15)) await payWithdrawals(world);
}

async function takeSteps(world) {
  const held = await world
    .ctx()
    .db.query('SELECT account_id, symbol, qty FROM positions WHERE qty > 0 ORDER BY symbol');
  for (const investor of world.investors)
    investor.holdings = held.filter(row => row.account_id === investor.account.id);
  for (const outcome of await Promise.all(world.investors.map(investor => takeStep(world, investor))))
    world.count(outcome);
}

function serveSkimmers(world) {
  const skimmers = world.investors.filter(investor => investor.isSkimmer);
  for (const { venue } of skimmers) {
    for (const order of venue.openOrders())
      while (!order.ending && venue.trade(order, world.quotes.get(order.instrument.symbol)));
  }
  return world.hearAll(skimmers);
}

/** Lets every report, callback, statement and forgotten action arrive. */
async function catchUp(world) {
  await world.hearAll(world.investors);
  await clearBacklog(world);
  const countUnapplied = () => world.ctx().db.models.CorporateAction.count({ where: { applied_at: null } });
  for (let tries = 1; (await countUnapplied()) > 0; tries += 1) {
    assert(tries < MOST_TRIES, 'An action never applied');
    // A cancel that the venue refused is sent again a minute later.
    world.clock.advance(MINUTE_MS);
    await world.runJobs();
    await world.hearAll(world.investors);
  }
  while ((await world.runJobs()).length > 0) await world.hearAll(world.investors);
  for (const investor of world.investors) {
    for (const charge of investor.card.charges.filter(each => !each.isReported)) await callBack(investor, charge);
  }
  await importStatements(world);
}

async function makeAndUndoMistakes(world) {
  const reverse = await enterMistakes(world);
  await catchUp(world);
  await checkBooks(world);
  await reverse();
  await catchUp(world);
  await checkAgainstOutside(world);
  await checkBooks(world);
}

/**
 * One seeded run on a fresh database. In each round prices stand still while every investor takes one step, all at once
 * so that they share transactions, and then every account is checked. Gives a tally of what happened.
 */
export async function runEpisode({ seed, investors, rounds }) {
  const world = await createWorld(seed, investors);
  const { random, clock } = world;
  const restoreRound = random.between(Math.ceil(rounds / 3), rounds);
  try {
    for (const investor of world.investors)
      for (const currency of CURRENCIES) world.banks[currency].receive(investor, 6000);
    await importStatements(world);

    for (let round = 1; round <= rounds; round += 1) {
      await moveTheWorld(world, { mustBeBusy: round === restoreRound, mustRestart: round === Math.ceil(rounds / 4) });
      clock.advance(MOMENT_MS);
      const stillSince = clock.now();
      await takeSteps(world);
      await settleMoves(world);
      clock.advance(MOMENT_MS);
      await (round === restoreRound ? loseAndRestore(world) : world.runJobs());
      clock.advance(MOMENT_MS);
      await serveSkimmers(world);
      await checkNoGain(world, stillSince);
      if (round === rounds || random.chance(0.04)) await catchUp(world).then(() => checkAgainstOutside(world));
      await checkStops(world);
      await checkBooks(world);
    }
    await makeAndUndoMistakes(world);
    for (const row of await world.ctx().db.query(HAPPENINGS)) world.count(row.what, row.count);
    return world.tally;
  } finally {
    await world.close();
  }
}
