import { addAbortListener, once } from 'node:events';
import net from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import tls from 'node:tls';
import { createPacer } from './pacer.js';
import { echoOf, Replaced, withoutSecrets } from './problems.js';
import { resetsAround } from './resetSchedule.js';
import { openSession } from './session.js';

const CONNECT_WAIT_MS = 10_000;
const FIRST_RETRY_MS = 250;
const LONGEST_RETRY_MS = 4000;
// Venues lock out a client that keeps repeating a refused logon.
const LONGEST_RETRY_AFTER_REFUSAL_MS = 60_000;
// Long enough for a process that has lost its leadership to find out and stop.
const RECLAIM_AFTER_MS = 8000;
const STEADY_AFTER_MS = 10_000;
// A venue whose clock is ahead logs out for its reset this much early.
const RESET_SKEW_MS = 5000;

async function connect({ host, port, tls: secure }, signal) {
  const socket = secure
    ? tls.connect({ host, port, servername: net.isIP(host) ? undefined : host, ...secure, rejectUnauthorized: true })
    : net.connect({ host, port });
  const timer = setTimeout(() => socket.destroy(new Error('timed out')), CONNECT_WAIT_MS);
  try {
    await once(socket, secure ? 'secureConnect' : 'connect', { signal });
    return { socket };
  } catch (error) {
    socket.destroy();
    return { reason: `Could not connect (${error.code ?? error.message})` };
  } finally {
    clearTimeout(timer);
  }
}

/**
 * Keeps one outbound FIX connection open, trying again with back-off. `app` is a session's, except that its
 * `onLogon(session)` resolves with whether the link is fit to use, and it may have `onUp()` and `onDown()`.
 */
export function createInitiator({ config, store, app, log }) {
  const { name } = config;
  const pacer = config.messagesPerSecond && createPacer(config.messagesPerSecond);
  let condition = { state: 'stopped', reason: null, since: new Date() };
  let session;
  let running;
  let interruption;
  let isWanted = false;
  let hasClaimed = false;
  let failures = 0;

  function enter(state, said) {
    const reason = echoOf(withoutSecrets(said, config)) ?? null;
    if (state === condition.state && reason === condition.reason) return;
    log[state === 'down' ? 'warn' : 'info']({ link: name, reason }, `link ${state}`);
    condition = { state, reason, since: state === condition.state ? condition.since : new Date() };
  }

  async function becomeReady(opened) {
    try {
      if (!(await app.onLogon(opened)) || !opened.isOpen()) return;
      enter('up');
      app.onUp?.();
    } catch (error) {
      opened.drop('Brolga could not resume the session', { error });
    }
  }

  async function loadNumbers(resets) {
    if (!hasClaimed) await store.claim();
    hasClaimed = true;
    const numbers = await store.load();
    if (!(numbers.resetAt < resets?.last)) return numbers;
    await app.onGap?.('scheduled_reset');
    // Not by ResetSeqNumFlag, which would discard reports that the venue has queued since its own reset.
    await store.reset();
    return store.load();
  }

  /** A session that was heard to its end at the reset time has no gap. */
  async function resetAt(time) {
    while (Date.now() < time) await sleep(time - Date.now());
    await store.reset();
  }

  async function holdConnection(signal) {
    const resets = config.resetSchedule && resetsAround(new Date(), config.resetSchedule);
    const numbers = await loadNumbers(resets);
    if (resets?.reopens > Date.now())
      return { reason: `Closed for its sequence reset until ${resets.reopens.toISOString()}` };
    const { socket, reason } = await connect(config, signal);
    if (!socket) return { reason };
    const opened = openSession({
      socket,
      config,
      store,
      numbers,
      pacer,
      app: { ...app, onLogon: () => void becomeReady(opened) },
    });
    session = opened;
    opened.logOn({ withReset: config.resetsOnLogon });
    addAbortListener(signal, () => opened.logOut('Reconnecting'));
    const timer = resets && setTimeout(() => opened.logOut("The venue's sequence reset"), resets.next - Date.now());
    const outcome = await opened.ended;
    clearTimeout(timer);
    app.onDown?.();
    const isResetTime = !signal.aborted && resets?.next - Date.now() < RESET_SKEW_MS;
    if (isResetTime && outcome.hasHeardAll) await resetAt(resets.next);
    return outcome;
  }

  function retryMs({ isRefusal, error }) {
    if (error instanceof Replaced) return RECLAIM_AFTER_MS;
    const longest = isRefusal ? LONGEST_RETRY_AFTER_REFUSAL_MS : LONGEST_RETRY_MS;
    return Math.min(longest, FIRST_RETRY_MS * 2 ** failures) * (0.75 + Math.random() / 4);
  }

  async function keepConnected() {
    while (isWanted) {
      interruption = new AbortController();
      const { signal } = interruption;
      const outcome = await holdConnection(signal).catch(error => ({
        reason: 'The session could not be opened',
        error,
      }));
      const isReplaced = outcome.error instanceof Replaced;
      if (isReplaced) hasClaimed = false;
      else if (outcome.error) log.error({ err: outcome.error, link: name }, 'link failed');
      if (condition.state === 'up' && Date.now() - condition.since > STEADY_AFTER_MS) failures = 0;
      if (signal.aborted) enter('connecting');
      else enter('down', isReplaced ? outcome.error.message : outcome.reason);
      await sleep(retryMs(outcome), undefined, { signal }).catch(() => {});
      failures += 1;
    }
    enter('stopped');
  }

  return {
    config,
    /** The latest session, which may have ended. */
    session: () => session,
    isUp: () => condition.state === 'up' && session.isOpen(),
    condition: () => condition,
    start() {
      isWanted = true;
      hasClaimed = false;
      failures = 0;
      enter('connecting');
      running = keepConnected();
    },
    /** Logs out if connected, and connects again without waiting. */
    reconnect() {
      failures = 0;
      interruption?.abort();
    },
    async stop() {
      isWanted = false;
      interruption?.abort();
      await running;
    },
  };
}
