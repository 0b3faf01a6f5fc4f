import { encodeFields } from './encode.js';
import { Type } from './tags.js';

const CHECK_EVERY_MS = 250;
const LOGON_WAIT_MS = 10_000;
const LOGOUT_WAIT_MS = 2000;
/** A heartbeat is late after this many intervals. */
const PATIENCE = 1.2;

/** Test requests whose answers prove that both sides have dealt with everything sent before them. */
export function createProbes(send) {
  let waiting = [];
  let lastId = 0;
  const ask = () => send(Type.TestRequest, encodeFields({ TestReqID: (lastId += 1) }));

  function finish(upToId, isAnswered) {
    for (const { id, resolve } of waiting) if (id <= upToId) resolve(isAnswered);
    waiting = waiting.filter(({ id }) => id > upToId);
  }

  return {
    /** Resolves with true once answered, or with false if the connection ends first. */
    start() {
      ask();
      return new Promise(resolve => waiting.push({ id: lastId, resolve }));
    },
    /** A resend in either direction can skip over a test request or its answer. */
    repeat: () => void (waiting.length > 0 && ask()),
    answer: id => finish(Number(id) || 0, true),
    abandon: () => finish(Infinity, false),
  };
}

/** Sends heartbeats, and ends a connection that has gone silent or stuck. Gives the function that stops it. */
export function startPulse({ status, sender, sequencer, send, isBusy, end }) {
  const openedAt = performance.now();
  let testedAt = 0;
  let isBeating = false;

  async function beat(intervalMs) {
    if (isBeating || sender.quietMs() < intervalMs) return;
    isBeating = true;
    await send(Type.Heartbeat);
    isBeating = false;
  }

  function check() {
    const now = performance.now();
    const intervalMs = status.heartbeatSeconds * 1000;
    if (status.leaving) return now - status.leaving.since > LOGOUT_WAIT_MS && end(status.leaving.reason);
    if (!status.isLoggedOn) return now - openedAt > LOGON_WAIT_MS && end('The logon was not answered');
    if (intervalMs === 0) return undefined;
    // While this side has a backlog, the other side's silence proves nothing.
    if (isBusy()) return beat(intervalMs);
    if (sequencer.stalledMs() > 2 * PATIENCE * intervalMs) return end('Missing messages were not sent again');
    if (testedAt > status.heardAt) return now - testedAt > PATIENCE * intervalMs && end('The other side went silent');
    if (now - status.heardAt > PATIENCE * intervalMs) {
      testedAt = now;
      return send(Type.TestRequest, encodeFields({ TestReqID: 'TEST' }));
    }
    return beat(intervalMs);
  }

  const timer = setInterval(check, CHECK_EVERY_MS);
  return () => clearInterval(timer);
}
