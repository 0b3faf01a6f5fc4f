import { RateLimiterMemory, RateLimiterPostgres } from 'rate-limiter-flexible';
import { Refusal } from '#core/refusal';
import { batched } from '#platform/db';
import { addUses } from './sql.js';

export function rateLimited(msBeforeNext) {
  const seconds = Math.max(1, Math.ceil(msBeforeNext / 1000));
  const wait = seconds > 90 ? `${Math.ceil(seconds / 60)} minutes` : `${seconds} seconds`;
  return new Refusal('rate_limited', `Too many attempts. Try again in ${wait}.`, { retry_after: seconds });
}

function inThisProcess(options) {
  const limiter = new RateLimiterMemory(options);
  const spend = key => limiter.consume(key).catch(outcome => Promise.reject(rateLimited(outcome.msBeforeNext)));
  return { limiter, spend };
}

function acrossProcesses(db, options) {
  const store = { storeClient: db.sequelize, storeType: 'sequelize', tableName: 'rate_limits', tableCreated: true };
  const limiter = new RateLimiterPostgres({ ...options, ...store });
  // The limiter's own `consume` takes a statement and a commit for each use.
  const addUse = batched(keys => addUses(db, keys, options.duration * 1000));
  async function spend(key) {
    const { number, msLeft } = await addUse(limiter.getKey(key));
    if (number > options.points) throw rateLimited(msLeft);
  }
  return { limiter, spend };
}

/** Limits count in real time. On PostgreSQL they hold across processes, unless `perProcess`. */
function setup({ db }) {
  return {
    /** Gives the `limiter`, and `spend(key)`, which counts one use and refuses past the limit. */
    define({ name, points, seconds, perProcess = false }) {
      const options = { keyPrefix: name, points, duration: seconds };
      return db.embedded || perProcess ? inThisProcess(options) : acrossProcesses(db, options);
    },
  };
}

export const rateLimitsArea = { name: 'rateLimits', needs: ['db'], setup };
