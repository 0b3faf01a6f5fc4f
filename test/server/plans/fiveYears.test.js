import { DateTime } from 'luxon';
import { expect, it } from 'vitest';
import { DAY_MS, HOUR_MS } from '#core/calendar/dates';
import { dec, roundDown, sum, sumOf } from '#core/money';
import { isPast } from '#core/orders/prices';
import { startPlan } from '#core/plans/revise';
import { splitAmount } from '#core/plans/split';
import { marketsOf } from '#core/plans/terms';
import { totalCarry } from '#core/plans/timetable';
import { readRuns } from '../../../server/src/products/plans/runs/presentRun.js';
import { audit } from '../../../server/src/office/system/audit.js';
import { openBareServer } from '../../support/bareServer.js';
import { seededRandom } from '../../support/seededRandom.js';
import { expectSumHolds } from './planner.js';
import { DEBIT_SETTINGS, directDebiter } from './simulatedDebits.js';
import { checkIncome, chooseIncome, incomePayer, readReinvestments } from './simulatedIncome.js';
import { rebalancer } from './simulatedRebalances.js';

const SEED = process.env.BROLGA_TEST_SEED ?? '1';
const LAST_DAY = '2032-04-02';
const LISTINGS = [
  ['VAS.AX', 'etf', 100],
  ['BHP.AX', 'share', 42],
  ['IOO.AX', 'etf', 185],
  ['VOO', 'etf', 500],
  ['AAPL', 'share', 200],
  ['BTC-USD', 'crypto', 60_000],
  ['ETH-USD', 'crypto', 3000],
];
// Mondays and Fridays meet most holidays, and the ends of months meet February. A plan that starts further down the
// listings runs on New York's clock, or on any day.
const SCHEDULES = [
  ['weekly', '2027-03-08'],
  ['fortnightly', '2027-03-08'],
  ['fortnightly', '2027-03-26'],
  ['monthly', '2027-03-31'],
  ['monthly', '2027-03-29', 3],
  ['monthly', '2027-03-06', 5],
];
const random = seededRandom(`plans ${SEED}`);
const prices = new Map(LISTINGS.map(([symbol, , price]) => [symbol, dec(price)]));

/** Fills most orders, and rejects, cancels or half fills the rest. */
function unreliableBroker() {
  const inbox = [];
  let host;
  function reportsFor({ kind, order_id, instrument, side, qty, amount, limit_price: limit }, at) {
    const price = prices.get(instrument.symbol);
    const ending = { order_id, at, kind: 'cancelled' };
    if (kind !== 'new' || isPast(price, side, limit)) return [ending];
    const luck = seededRandom(`${SEED} ${at.toISOString()} ${instrument.symbol} ${qty ?? amount}`);
    if (luck.chance(0.04)) return [{ ...ending, kind: 'rejected', reason: 'Refused' }];
    const whole = dec(qty ?? roundDown(dec(amount).div(price), 6));
    const part = luck.chance(0.06) ? roundDown(whole.div(2), qty ? 0 : 6) : whole;
    const fill = { order_id, at, kind: 'fill', exec_id: order_id, qty: part.toFixed(), price: price.toFixed() };
    return part.eq(whole) ? [{ ...fill, is_final: true }] : [...(part.gt(0) ? [fill] : []), ending];
  }
  return {
    takesAmounts: true,
    start: given => (host = given),
    stop() {},
    isUp: () => true,
    stage: instructions => inbox.push(...instructions),
    flush() {},
    answer: at =>
      inbox.length > 0 && host.onReports(inbox.splice(0).flatMap(instruction => reportsFor(instruction, at))),
  };
}

function randomPlan([frequency, start_date, firstListing = 0], index) {
  const choices = LISTINGS.slice(firstListing).map(([symbol]) => symbol);
  const symbols = choices.filter((symbol, at) => at === 0 || random.chance(0.5));
  const pcts = splitAmount(
    100,
    symbols.map(() => random.pick([1, 20, 50, 90])),
  );
  return {
    frequency,
    start_date,
    end_date: LAST_DAY,
    legs: symbols.map((symbol, at) => ({ symbol, pct: pcts[at].toFixed() })),
    amount: dec(random.between(1000, 60_000)).div(100).toFixed(2),
    currency: index % 3 === 2 ? 'USD' : 'AUD',
    keep_to_targets: random.chance(0.4),
  };
}

/** Dies with the first due plan's transaction written, and either committed or not. The others never start. */
async function dieInMidRun(server, commits) {
  const { books, jobs } = server.ctx;
  await new Promise(dead => {
    books.run = command => {
      books.run = () => new Promise(() => {});
      books.runTogether([command], () => commits || Promise.reject(new Error('Killed'))).then(dead, dead);
      return books.run();
    };
    jobs.step('run_plans').then(dead);
  });
  await server.restart();
  await server.ctx.prices.quotes([...prices.keys()]);
}

/** Worked out with Luxon's date arithmetic, apart from the schedule under test. */
function expectedDues({ start_date, frequency }) {
  const step = count =>
    ({ weekly: { weeks: count }, fortnightly: { weeks: 2 * count }, monthly: { months: count } })[frequency];
  const dates = Array.from({ length: 300 }, (unused, count) =>
    DateTime.fromISO(start_date).plus(step(count)).toISODate(),
  );
  return dates.filter(date => date <= LAST_DAY);
}

/** For a plan, or a holding's reinvestment. */
function checkSource(plan, runs, calendar) {
  const isInNewYork = plan.markets.includes('US') && !plan.markets.includes('ASX');
  const hours = plan.markets.join() === 'CRYPTO' ? /^(10[3-5]|1[1-9]|2)/ : /^(10[3-5]|1[1-5])/;
  let carry = dec(0);
  for (const run of runs) {
    expectSumHolds(run);
    expect(run.spent.plus(run.fees).lte(carry.plus(run.amount))).toBe(true);
    carry = carry.plus(run.carry_change);
    expect([carry.gte(0), run.returned.gte(0), run.in_open_orders.eq(0)]).toEqual([true, true, true]);
    if (run.outcome !== 'placed') continue;
    const local = DateTime.fromJSDate(run.at, {
      zone: isInNewYork ? 'America/New_York' : 'Australia/Sydney',
    });
    expect(local.toFormat('HHmm')).toMatch(hours);
    expect(plan.markets.every(market => calendar.isTradingDay(market, local.toISODate()))).toBe(true);
  }
  expect(
    totalCarry(plan)
      .plus(plan.uncarried ?? 0)
      .toFixed(2),
  ).toBe(carry.toFixed(2));
  expect(sumOf(runs, 'spent').plus(sumOf(runs, 'fees')).toFixed(2)).toBe(plan.invested);
}

it(
  `gives each due date of five years exactly one run that adds up (seed ${SEED})`,
  { timeout: 900_000 },
  async ({ onTestFinished }) => {
    const venues = {
      asx_broker: unreliableBroker(),
      us_broker: unreliableBroker(),
      crypto_provider: unreliableBroker(),
    };
    const server = await openBareServer({
      instruments: LISTINGS.map(([symbol, kind]) => ({ symbol, class: kind })),
      venues,
      env: DEBIT_SETTINGS,
    });
    onTestFinished(server.close);
    const { clock } = server;
    const calendar = server.ctx.controls.calendar();
    const step = job => server.ctx.jobs.step(job);

    const accounts = [(await server.investor()).account, (await server.investor()).account];
    const terms = SCHEDULES.map(randomPlan).map((plan, index) => ({ ...plan, account: accounts[index < 2 ? 0 : 1] }));
    for (const { account, ...plan } of terms) {
      const owner = { account_id: account.id, user_id: account.user_id, created_at: clock.now() };
      await server.ctx.db.models.Plan.create({ ...startPlan(plan, clock.now(), calendar), ...owner });
    }

    await server.ctx.db.models.StrategyLimit.create({ account_id: accounts[1].id, limit_pct: '15', is_past: false });
    await chooseIncome(server.ctx, accounts);
    const payer = incomePayer(server, random, prices);

    const debited = await server.ctx.db.models.Plan.findAll({
      where: { currency: 'AUD', frequency: ['fortnightly', 'monthly'] },
      order: ['seq'],
    });
    const debiter = directDebiter(server, seededRandom(`debits ${SEED}`), debited);
    await debiter.start();
    const keeper = rebalancer(server, seededRandom(`rebalances ${SEED}`), [...prices.keys()]);

    const deaths = [];
    const NEXT_EVENT = `SELECT (SELECT min(check_at) FROM plans) AS run,
      least((SELECT min(send_at) FROM orders), (SELECT min(check_at) FROM income_uses),
        (SELECT min(check_at) FROM rebalances WHERE state = 'selling' AND gives_up_at IS NOT NULL)) AS other`;
    for (let turn = 0; ; turn += 1) {
      const { run, other } = await server.ctx.db.one(NEXT_EVENT);
      if (!run && !other) break;
      const downtime = random.chance(0.12) ? random.between(0, 45) * DAY_MS + random.between(0, 23) * HOUR_MS : 0;
      const nextAt = Math.min(run ?? Infinity, other ?? Infinity);
      await debiter.workUntil(nextAt);
      clock.advance(Math.max(nextAt - clock.now(), 0) + downtime);
      server.quote('AUDUSD', dec(random.between(6200, 6800)).div(10_000));
      for (const [symbol, price] of prices) {
        prices.set(symbol, roundDown(price.times(random.between(970, 1031)).div(1000), 2));
        server.quote(symbol, prices.get(symbol));
      }
      if (turn % 40 === 0) {
        for (const plan of terms)
          await server.deposit(plan.account, plan.currency, dec(plan.amount).times(random.between(3, 9)));
      }
      if (run && turn % 9 === 8) await payer.payOrCorrect();
      if (run && turn % 13 === 12) await keeper.rebalanceOne();

      if (run && run <= clock.now()) {
        if (deaths.length < 2 && turn > 100 * (deaths.length + 1) && !downtime)
          deaths.push(await dieInMidRun(server, deaths.length > 0));
        // Both schedulers read the same due plans before either has committed.
        await Promise.all([step('run_plans'), step('run_plans')]);
      }
      for (const job of ['route_income', 'reinvest_income'])
        while (sum(await Promise.all([step(job), step(job)])).gt(0));
      for (const [name, venue] of Object.entries(venues))
        await step(`send_to_${name}`).then(() => venue.answer(clock.now()));
      await step('settle_runs');
      await keeper.advance();
    }

    const { ctx } = server;
    const runs = await readRuns(ctx, {});
    for (const plan of await ctx.db.query('SELECT * FROM plans')) {
      const own = runs.filter(run => run.plan_id === plan.id);
      expect(own.map(run => run.due)).toEqual(expectedDues(plan));
      expect(own.filter(run => !dec(run.amount).minus(run.income).eq(plan.amount))).toEqual([]);
      checkSource(plan, own, calendar);
    }
    for (const holding of await readReinvestments(ctx)) {
      const own = runs.filter(run => run.reinvestment_id === holding.id);
      checkSource({ ...holding, markets: marketsOf(holding.legs) }, own, calendar);
    }
    await checkIncome(ctx, runs);
    await debiter.check(runs);
    const rebalanceSums = await keeper.check();

    // The ledger knows nothing of runs, yet must agree with them to the cent.
    for (const { asset, paid } of await ctx.db.query(
      "SELECT asset, -sum(amount) AS paid FROM ledger_entries WHERE is_cash AND kind <> 'deposit' AND ref_id NOT IN (SELECT id FROM income UNION SELECT id FROM transfers) GROUP BY asset",
    )) {
      const own = runs.filter(run => run.currency === asset);
      const traded = rebalanceSums
        .filter(sums => sums.currency === asset)
        .map(sums => sums.spent.plus(sums.fees).minus(sums.fx_fee).minus(sums.sold));
      expect(sum([...own.flatMap(run => [run.spent, run.fees]), ...traded]).toFixed(2)).toBe(dec(paid).toFixed(2));
    }
    expect((await audit(ctx)).problems).toEqual([]);
    const coinLegs = runs.flatMap(run => run.legs).filter(leg => leg.symbol.endsWith('-USD'));
    expect(coinLegs.filter(leg => leg.spent.gt(0)).length).toBeGreaterThan(20);
    expect(coinLegs.map(leg => leg.note)).toContain('strategy_limit');
    expect(deaths).toHaveLength(2);
    expect(new Set(runs.map(run => run.outcome))).toEqual(new Set(['placed', 'skipped', 'missed']));
    expect(runs.filter(run => run.outcome === 'placed').length).toBeGreaterThan(150);
  },
);
