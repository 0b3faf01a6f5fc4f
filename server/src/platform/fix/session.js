import { UNPACED } from './pacer.js';
import { createParser } from './parser.js';
import { createProtocol } from './protocol.js';
import { createProbes, startPulse } from './pulse.js';
import { createSender } from './sender.js';
import { createSequencer } from './sequencer.js';

const MOST_UNHANDLED_BYTES = 1024 * 1024;
const LAST_WORDS_MS = 1000;

/**
 * Speaks FIX on one connected socket, as either side. All of its work takes turns, and any failure ends
 * the connection: the next one starts again from what `store` committed, so nothing is lost or done twice.
 *
 *   config   { beginString, applicationVersion, sender, target, heartbeatSeconds, headerFields, completeLogon, validate }
 *   numbers  { nextIn, nextOut }, from `store.load()`
 *   app      takes: the application's message types
 *            receive(messages, save): handles them and calls `save()` in the same transaction. A message
 *              with a `problem` is being rejected, and must not be acted on.
 *            onGap(cause): is told before inbound numbers that may have been reports are given up
 *            onGap, onLogon(), beforeResend(messages) and batchSize() are optional
 */
export function openSession({ socket, config, store, numbers, app, pacer = UNPACED }) {
  const status = { isLoggedOn: false, heartbeatSeconds: config.heartbeatSeconds, heardAt: performance.now() };
  let inbox = [];
  let inboxBytes = 0;
  let lastTurn = Promise.resolve();
  let turnsWaiting = 0;
  let nextFlush;
  let outcome;
  let announceEnd;
  const ended = new Promise(resolve => (announceEnd = resolve));

  function end(reason, detail) {
    if (outcome) return;
    outcome = { reason, ...detail };
    stopPulse();
    probes.abandon();
    socket.destroySoon();
    setTimeout(() => socket.destroy(), LAST_WORDS_MS).unref();
    lastTurn.then(() => announceEnd(outcome));
  }

  function inTurn(work) {
    turnsWaiting += 1;
    lastTurn = lastTurn
      .then(() => outcome ?? work())
      .catch(error => end('Brolga could not store or book a message', { error }))
      .then(() => void (turnsWaiting -= 1));
    return lastTurn;
  }

  const send = (type, body) => inTurn(() => sender.send(type, body));
  const sender = createSender({ socket, config, store, app, pacer, end }, numbers.nextOut);
  const sequencer = createSequencer({ store, app }, numbers.nextIn);
  const probes = createProbes(send);
  const protocol = createProtocol({ config, store, app, sender, sequencer, probes, status, end });
  const stopPulse = startPulse({ status, sender, sequencer, send, end, isBusy: () => turnsWaiting > 0 });
  const isOpen = () => status.isLoggedOn && !status.leaving && !outcome && socket.writable;

  async function readInbox() {
    const arrivals = inbox;
    inbox = [];
    inboxBytes = 0;
    socket.resume();
    for (const { message, at } of arrivals) if (!outcome) await protocol.receive(message, at);
    await sequencer.commit();
  }

  const parser = createParser({
    onMessage(message) {
      status.heardAt = performance.now();
      if (inbox.push({ message, at: Date.now() }) === 1) inTurn(readInbox);
      inboxBytes += message.size;
      if (inboxBytes > MOST_UNHANDLED_BYTES) socket.pause();
    },
    onGarbled: () => status.isLoggedOn || inbox.length > 0 || end('The other side sent something that is not FIX'),
  });

  /** Numbers and sends whatever has been staged in the store. Resolves once that is done, or the connection is over. */
  function flush() {
    let hasMore = false;
    nextFlush ??= inTurn(async () => {
      nextFlush = undefined;
      hasMore = isOpen() && (await sender.sendStaged());
    }).then(async () => {
      if (!hasMore) return;
      // The wait is out of turn, so that reports are booked meanwhile.
      await pacer.untilRoom();
      await flush();
    });
    return nextFlush;
  }

  // What arrived before the line dropped is still dealt with.
  const endInTurn = reason => inTurn(() => end(status.leaving?.reason ?? reason));
  socket.setNoDelay();
  socket.on('data', chunk => outcome ?? parser.push(chunk));
  socket.on('error', error => endInTurn(`The connection failed (${error.code ?? error.message})`));
  socket.on('close', () => endInTurn('The other side closed the connection'));
  socket.resume();

  return {
    /** Resolves with `{ reason, isRefusal, hasHeardAll, error }` once the connection is over and its work has stopped. */
    ended,
    isOpen,
    flush,
    inTurn,
    drop: end,
    logOn: options => inTurn(() => protocol.logOn(options)),
    logOut(reason) {
      if (status.isLoggedOn) inTurn(() => protocol.logOut(reason));
      else end(reason);
      return ended;
    },
    probe: async () => isOpen() && probes.start(),
    idle: () => lastTurn,
    silentMs: () => performance.now() - status.heardAt,
    numbers: () => ({ nextIn: sequencer.committed(), nextOut: sender.nextOut() }),
  };
}
