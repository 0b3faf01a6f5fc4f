import { setTimeout as sleep } from 'node:timers/promises';
import { Op } from 'sequelize';

const GIVE_WAY_MS = 1000;
// With this many waiting at once, orders are arriving faster than they leave.
const RUSH = 10;

/**
 * Timed work. A job asks the database what is due at the clock's time, does a bounded batch of it and
 * gives the number of things it did. It runs again at once until that is zero.
 */
function setup(ctx) {
  const { clock, bus, log } = ctx;
  const jobs = new Map();
  let isRunning = false;
  let rushEndsAt = 0;

  const runOnce = job => (job.waitsAfterRestore && ctx.restoreHold.isHeld() ? 0 : job.run(clock.now()));

  async function drain(job) {
    while (job.isWanted && isRunning) {
      job.isWanted = false;
      try {
        if ((await runOnce(job)) > 0) job.isWanted = true;
      } catch (error) {
        log.error({ err: error, job: job.name }, 'job failed');
      }
    }
    job.draining = undefined;
  }

  function trigger(job) {
    job.isWanted = true;
    return (job.draining ??= Promise.resolve(job).then(drain));
  }

  const add = job => void jobs.set(job.name, { ...job });
  bus.subscribe('wake_job', name => void (jobs.has(name) && trigger(jobs.get(name))));

  return {
    /**
     * Takes `{ name, everyMs, run }`. A job that `isUpkeep` owes nothing to the clock, and runs only at its interval.
     * One that could repeat what was done since a backup `waitsAfterRestore`, until an operator releases it.
     */
    add,
    /** Adds a job that deletes a model's rows once their `expires_at` has passed in real time. */
    sweepExpired(model) {
      const run = () => model.destroy({ where: { expires_at: { [Op.lt]: new Date() } }, limit: 5000 });
      add({ name: `sweep ${model.tableName}`, isUpkeep: true, everyMs: 10 * 60_000, run });
    },
    /** Runs a job now, in every process, instead of at its next interval. */
    wake: name => bus.publish('wake_job', name),
    /** Says how many orders, or reports of them, are waiting. Enough of them make a rush. */
    noteQueue(length) {
      if (length >= RUSH) rushEndsAt = performance.now() + GIVE_WAY_MS;
    },
    /** A job with a backlog that can wait calls this after each batch, and so does about one a second during a rush. */
    async giveWay() {
      if (isRunning && rushEndsAt > performance.now()) await sleep(rushEndsAt - performance.now());
    },
    /** One batch of one job, for a caller that drives time itself instead of starting the timers. */
    step: name => runOnce(jobs.get(name)),
    all: () => [...jobs.values()],
    /** Resolves once the job has nothing left to do. */
    trigger,
    start() {
      isRunning = true;
      for (const job of jobs.values()) {
        job.timer = setInterval(() => trigger(job), job.everyMs);
        if (!job.isUpkeep) trigger(job);
      }
    },
    async stop() {
      isRunning = false;
      for (const job of jobs.values()) clearInterval(job.timer);
      await Promise.all([...jobs.values()].map(job => job.draining));
    },
  };
}

export const jobsArea = { name: 'jobs', needs: ['bus', 'restoreHold'], setup };
