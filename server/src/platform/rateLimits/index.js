import { RateLimiterMemory, RateLimiterPostgres } from 'rate-limiter-flexible';
import { Refusal } from '#core/refusal';

export function rateLimited(msBeforeNext) {
  const seconds = Math.max(1, Math.ceil(msBeforeNext / 1000));
  const wait = seconds > 90 ? `${Math.ceil(seconds / 60)} minutes` : `${seconds} seconds`;
  return new Refusal('rate_limited', `Too many attempts. Try again in ${wait}.`, { retry_after: seconds });
}

/** Limits count in real time. On PostgreSQL they hold across processes, unless `perProcess`. */
function setup({ db }) {
  return {
    define({ name, points, seconds, perProcess = false }) {
      const options = { keyPrefix: name, points, duration: seconds };
      const limiter =
        db.embedded || perProcess
          ? new RateLimiterMemory(options)
          : new RateLimiterPostgres({
              ...options,
              storeClient: db.sequelize,
              storeType: 'sequelize',
              tableName: 'rate_limits',
              tableCreated: true,
            });
      return {
        limiter,
        /** Counts one use by `key`, and refuses past the limit. */
        async spend(key) {
          try {
            await limiter.consume(key);
          } catch (outcome) {
            throw outcome instanceof Error ? outcome : rateLimited(outcome.msBeforeNext);
          }
        },
      };
    },
  };
}

export const rateLimitsArea = { name: 'rateLimits', needs: ['db'], setup };
