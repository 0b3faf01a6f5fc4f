import { rateLimited } from '#platform/rateLimits';
import { sign } from '#platform/runtime';

const QUARTER_HOUR = 15 * 60;
const DAY = 24 * 3600;

async function checkRoom({ limiter }, key) {
  const used = await limiter.get(key);
  if (used?.remainingPoints === 0 && used.msBeforeNext > 0) throw rateLimited(used.msBeforeNext);
}

/** Limits wrong guesses at a secret. Right ones are never counted, however many arrive at once. */
export function createGuessLimits({ rateLimits, settings }) {
  const perTarget = [
    rateLimits.define({ name: 'guesses', points: 10, seconds: QUARTER_HOUR }),
    rateLimits.define({ name: 'daily_guesses', points: 40, seconds: DAY }),
  ];
  // A whole office or mobile network can share one address.
  const perAddress = rateLimits.define({ name: 'address_guesses', points: 300, seconds: QUARTER_HOUR });
  const turns = new Map();

  // A burst at one target waits in line, so it costs no more hashing than the limit allows.
  function inTurn(key, work) {
    const turn = (turns.get(key) ?? Promise.resolve()).then(work, work);
    turns.set(key, turn);
    return turn.finally(() => turns.get(key) === turn && turns.delete(key));
  }

  /** Gives the answer of `check`, which is falsy for a wrong guess. `target` names the secret being guessed. */
  function guess({ target, address }, check) {
    const key = sign(settings, 'limits', target);
    const counters = perTarget.map(limit => [limit, key]);
    if (address) counters.push([perAddress, sign(settings, 'limits', address)]);
    const checkCounters = () => Promise.all(counters.map(counter => checkRoom(...counter)));

    return inTurn(key, async () => {
      await checkCounters();
      const answer = await check();
      // Other processes may have reached the limit meanwhile. Past it, right and wrong are refused alike.
      if (answer) await checkCounters();
      else await Promise.all(counters.map(([limit, counted]) => limit.spend(counted)));
      return answer;
    });
  }

  const forgive = target =>
    Promise.all(perTarget.map(({ limiter }) => limiter.delete(sign(settings, 'limits', target))));

  return { guess, forgive };
}
