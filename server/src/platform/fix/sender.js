import { createEncoder, encodeFields } from './encode.js';
import { Type } from './tags.js';
import { fixTime } from './values.js';

const RESEND_PAGE = 1000;
const MOST_UNREAD_BYTES = 32 * 1024 * 1024;

/**
 * A connection's outbound half. Nothing is written until the store has committed its sequence number, and nothing is
 * numbered or dated until the pacer has room for it.
 */
export function createSender({ socket, config, store, app, pacer, end }, firstSeq) {
  const encode = createEncoder(config);
  let nextOut = firstSeq;
  let wroteAt = performance.now();

  function write(frames) {
    if (!socket.writable) return;
    socket.write(Buffer.concat(frames));
    pacer.spend(frames.length);
    wroteAt = performance.now();
    if (socket.writableLength > MOST_UNREAD_BYTES) end('The other side stopped reading');
  }

  function writeNew(messages, sentAt) {
    nextOut = messages.at(-1).seq + 1;
    write(messages.map(message => encode(message, sentAt)));
  }

  /** Sends a message that is never stored or repeated. A logon is one, and `complete` signs its number and time. */
  async function send(type, body = '', complete) {
    await pacer.untilRoom();
    const seq = await store.takeNumber();
    const sentAt = fixTime();
    writeNew([{ type, seq, body: complete?.(body, { seq, sentAt }) ?? body }], sentAt);
  }

  /** Says whether more may be waiting. */
  async function sendStaged() {
    const room = pacer.room();
    if (room <= 0) return true;
    const sentAt = fixTime();
    const { messages, hasMore } = await store.takeStaged(sentAt, room);
    if (messages.length > 0) writeNew(messages, sentAt);
    return hasMore;
  }

  async function resendable(from, to) {
    const stored = await store.sentBetween(from, to);
    // What was written on this connection may be waiting in the other side's queue, so it can no longer be held back.
    const neverArrived = stored.filter(({ seq }) => seq < firstSeq);
    if (neverArrived.length === 0 || !app.beforeResend) return stored;
    await app.beforeResend(neverArrived);
    return store.sentBetween(from, to);
  }

  async function repeat(message) {
    if (socket.writable) await pacer.untilRoom();
    const now = fixTime();
    // Another process, with a clock a little ahead, may have been the first to send it.
    write([encode(message, now, message.sending_time < now ? message.sending_time : now)]);
  }

  /** Repeats stored messages under their own numbers, and fills the gaps between them. A `to` of 0 means all. */
  async function resend(from, to) {
    const last = Math.min(to || Infinity, nextOut - 1);
    const page = Math.min(RESEND_PAGE, pacer.perSecond);
    let next = from;
    const skipTo = seq =>
      seq > next &&
      repeat({ type: Type.SequenceReset, seq: next, body: encodeFields({ NewSeqNo: seq, GapFillFlag: 'Y' }) });
    for (let start = from; start <= last && socket.writable; start += page) {
      for (const message of await resendable(start, Math.min(last, start + page - 1))) {
        await skipTo(message.seq);
        await repeat(message);
        next = message.seq + 1;
      }
    }
    await skipTo(last + 1);
  }

  return {
    send,
    sendStaged,
    resend,
    restart: () => void (nextOut = firstSeq = 1),
    nextOut: () => nextOut,
    quietMs: () => performance.now() - wroteAt,
  };
}
