import { createEncoder, encodeFields } from './encode.js';
import { Type } from './tags.js';
import { fixTime } from './values.js';

const RESEND_PAGE = 1000;
const MOST_UNREAD_BYTES = 32 * 1024 * 1024;

/** A connection's outbound half. Nothing is written until the store has committed its sequence number. */
export function createSender({ socket, config, store, app, end }, firstSeq) {
  const encode = createEncoder(config);
  let nextOut = firstSeq;
  let wroteAt = performance.now();

  function write(frames) {
    if (!socket.writable) return;
    socket.write(Buffer.concat(frames));
    wroteAt = performance.now();
    if (socket.writableLength > MOST_UNREAD_BYTES) end('The other side stopped reading');
  }

  function writeNew(messages, sentAt) {
    nextOut = messages.at(-1).seq + 1;
    write(messages.map(message => encode(message, sentAt)));
  }

  /** Sends a message that is never stored or repeated. A logon, with its password, is one. */
  const send = async (type, body = '') => writeNew([{ type, body, seq: await store.takeNumber() }], fixTime());

  async function sendStaged() {
    const sentAt = fixTime();
    const { messages, hasMore } = await store.takeStaged(sentAt);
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

  /** Repeats stored messages under their own numbers, and fills the gaps between them. A `to` of 0 means all. */
  async function resend(from, to) {
    const last = Math.min(to || Infinity, nextOut - 1);
    let next = from;
    function skipTo(seq, now) {
      const body = encodeFields({ NewSeqNo: seq, GapFillFlag: 'Y' });
      return seq > next ? [encode({ type: Type.SequenceReset, seq: next, body }, now, now)] : [];
    }
    for (let start = from; start <= last && socket.writable; start += RESEND_PAGE) {
      const messages = await resendable(start, Math.min(last, start + RESEND_PAGE - 1));
      const now = fixTime();
      for (const message of messages) {
        // Another process, with a clock a little ahead, may have been the first to send it.
        write([
          ...skipTo(message.seq, now),
          encode(message, now, message.sending_time < now ? message.sending_time : now),
        ]);
        next = message.seq + 1;
      }
    }
    write(skipTo(last + 1, fixTime()));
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
