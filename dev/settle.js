import { storeMissedTicks } from './pastPrices.js';
import { watchWire } from './wire.js';

// Under steady load from other clients something is always happening, so the wait has an end.
const MOST_ROUNDS = 25;

/** Gives a count that grows whenever a job does something. Nobody waits for upkeep. */
function countWork(jobs) {
  let batches = 0;
  for (const job of jobs.all().filter(({ isUpkeep }) => !isUpkeep)) {
    const { run } = job;
    job.run = async now => {
      const count = await run(now);
      if (count > 0) batches += 1;
      return count;
    };
  }
  return () => batches;
}

/** Gives `settle`, which resolves once everything set off so far has been booked, and `jumpTo`, which moves the clock. */
export function createSettler({ ctx, clock, exchange, stopsBefore }) {
  const wire = watchWire(ctx, exchange);
  const workDone = countWork(ctx.jobs);
  const activity = () => workDone() + wire.traffic();
  let turn = Promise.resolve();

  // A jump stops the jobs, so it must not overlap a wait for them.
  const inTurn = work => {
    const result = turn.then(work);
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

  async function settle() {
    exchange.tick();
    await drain();
    for (let round = 0, before; round < MOST_ROUNDS && before !== activity(); round += 1) {
      before = activity();
      for (const job of ctx.jobs.all()) if (!job.isUpkeep) await ctx.jobs.trigger(job);
      await drain();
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
