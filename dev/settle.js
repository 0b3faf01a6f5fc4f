import { storeMissedTicks } from './pastPrices.js';
import { watchWire } from './wire.js';

// Under steady load from other clients something is always happening, so the wait has an end.
const MOST_ROUNDS = 25;
const BUSY_ROUNDS = 4;
const LATEST_BATCHES = 12;

/** Counts the batches in which a job did something, and knows which jobs did the latest. */
function watchWork(jobs) {
  let batches = 0;
  const latest = [];
  for (const job of jobs) {
    const { run } = job;
    job.run = async now => {
      const count = await run(now);
      if (count > 0) latest[batches++ % LATEST_BATCHES] = job;
      return count;
    };
  }
  return { batches: () => batches, busyJobs: () => jobs.filter(job => latest.includes(job)) };
}

/** Gives `settle`, which resolves once everything set off so far has been booked, and `jumpTo`, which moves the clock. */
export function createSettler({ ctx, clock, exchange, stopsBefore }) {
  const wire = watchWire(ctx, exchange);
  // Nobody waits for upkeep.
  const awaitedJobs = () => ctx.jobs.all().filter(job => !job.isUpkeep);
  const work = watchWork(awaitedJobs());
  const activity = () => work.batches() + wire.traffic();
  let turn = Promise.resolve();

  // A jump stops the jobs, so it must not overlap a wait for them.
  const inTurn = task => {
    const result = turn.then(task);
    turn = result.catch(() => {});
    return result;
  };

  async function drain() {
    await wire.settled();
    for (const link of ctx.venues.links()) await link.settled();
    await ctx.prices.idle();
    await ctx.bus.idle();
    await ctx.books.idle();
    await ctx.bus.idle();
  }

  /** Says whether anything happened. */
  async function runRound(jobs) {
    const before = activity();
    for (const job of jobs) await ctx.jobs.trigger(job);
    await drain();
    return activity() !== before;
  }

  /** Ends on a round of every job in which nothing happens. Such rounds are slow, so the busy jobs finish first. */
  async function settle() {
    exchange.tick();
    await drain();
    await Promise.all(awaitedJobs().map(job => job.draining));
    for (let round = 0; round < MOST_ROUNDS; round += 1) {
      for (let rounds = 1; rounds <= BUSY_ROUNDS && (await runRound(work.busyJobs())); rounds += 1);
      if (!(await runRound(awaitedJobs()))) return;
    }
  }

  /** Like downtime: no job sees the new time until the feed's prices have caught up with it. */
  async function jumpTo(instant) {
    await ctx.jobs.stop();
    try {
      await drain();
      // The outside world is not down: resting orders get their chance in a session that the jump passes over,
      // and the bank does its day's work.
      const opens = exchange.orders.nextOpens().map(at => ({ at, run: () => exchange.orders.sweep() }));
      const stops = [...opens, ...(await stopsBefore(instant))].filter(({ at }) => at < instant);
      for (const { at, run } of stops.sort((a, b) => a.at - b.at)) {
        if (at > clock.now()) clock.set(at);
        await run();
      }
      if (instant > clock.now()) clock.set(instant);
      exchange.requote();
      await drain();
      await storeMissedTicks(ctx, exchange.market);
    } finally {
      ctx.jobs.start();
    }
  }

  return { settle: () => inTurn(settle), jumpTo: instant => inTurn(() => jumpTo(instant)) };
}
