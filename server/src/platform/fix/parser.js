import { Message } from './message.js';
import { TAGS } from './tags.js';

export const MAX_MESSAGE_BYTES = 2 * 1024 * 1024;

const [SOH, EQUALS, MINUS, ZERO] = Buffer.from('\x01=-0');
const START = Buffer.from('8=FIX');
const TRAILER = Buffer.from('\x0110=');
const TRAILER_BYTES = '10=000|'.length;
const LONGEST_OPENING = 32;
// eslint-disable-next-line no-control-regex -- SOH ends each field
const OPENING = /^8=FIX[\w.]{1,8}\x019=(\d{1,10})\x01/;
const CHECKSUM = /^\d{3}$/;
const FRAMING_TAGS = [TAGS.BeginString, TAGS.BodyLength, TAGS.MsgType];

/** Fields that may hold any byte, each with the field just before it that gives its length. */
const LENGTH_TAGS = new Map([
  [89, 93],
  ...[91, 96, 213, 349, 351, 353, 355, 357, 359, 361, 363, 365, 446, 619, 622, 1185].map(tag => [tag, tag - 1]),
]);

/** The message in `bytes` from `start` to `end`, or undefined if it is garbled. */
function readMessage(bytes, start, end) {
  const text = bytes.toString('latin1', start, end);
  const tags = [];
  const values = [];
  for (let at = start; at < end; at += 1) {
    const sign = bytes[at] === MINUS ? -1 : 1;
    if (sign < 0) at += 1;
    const tagAt = at;
    let tag = 0;
    for (let digit; (digit = bytes[at] - ZERO) >= 0 && digit <= 9; at += 1) tag = tag * 10 + digit;
    if (bytes[at] !== EQUALS || at === tagAt || at - tagAt > 9) return undefined;
    const valueAt = (at += 1);
    if (tag >= 89 && LENGTH_TAGS.get(tag) === tags[tags.length - 1]) at += values[values.length - 1] >>> 0;
    else while (at < end && bytes[at] !== SOH) at += 1;
    if (at >= end || bytes[at] !== SOH) return undefined;
    tags.push(sign * tag);
    values.push(text.slice(valueAt - start, at - start));
  }

  let sum = 0;
  for (let at = end - TRAILER_BYTES - 1; at >= start; at -= 1) sum += bytes[at];
  const checksum = values[values.length - 1];
  const isWhole =
    CHECKSUM.test(checksum) &&
    Number(checksum) === sum % 256 &&
    tags.indexOf(TAGS.CheckSum) === tags.length - 1 &&
    // Halves of two messages can join with a lucky checksum, but not without repeating these.
    FRAMING_TAGS.every((tag, place) => tags.lastIndexOf(tag) === place);
  return isWhole ? new Message(tags, values, end - start) : undefined;
}

/** Turns a stream of bytes, split anywhere, into messages. Garbled ones are skipped, as FIX asks, and found missing later. */
export function createParser({ onMessage, onGarbled = () => {} }) {
  let held = [];
  let heldBytes = 0;
  let neededBytes = 0;

  /** Reads what it can, and gives the place of the first byte that must be kept. */
  function consume(bytes) {
    for (let from = 0; ;) {
      const start = bytes.indexOf(START, from);
      if (start < 0) return Math.max(from, bytes.length - START.length + 1);
      const opening = OPENING.exec(bytes.toString('latin1', start, start + LONGEST_OPENING));
      if (!opening && bytes.length - start < LONGEST_OPENING) return start;
      const size = opening && opening[0].length + Number(opening[1]) + TRAILER_BYTES;
      if (!opening || size > MAX_MESSAGE_BYTES) {
        onGarbled();
        from = start + 1;
        continue;
      }
      if (start + size > bytes.length) {
        neededBytes = size;
        return start;
      }
      const bodyEnd = start + size - TRAILER_BYTES - 1;
      const endsRight = TRAILER.every((byte, place) => bytes[bodyEnd + place] === byte);
      const message = endsRight && readMessage(bytes, start, start + size);
      if (message) onMessage(message);
      else onGarbled();
      from = message ? start + size : bodyEnd;
    }
  }

  return {
    heldBytes: () => heldBytes,
    push(chunk) {
      held.push(chunk);
      heldBytes += chunk.length;
      if (heldBytes < neededBytes) return;
      const bytes = held.length === 1 ? chunk : Buffer.concat(held);
      neededBytes = 0;
      const rest = bytes.subarray(consume(bytes));
      held = rest.length > 0 ? [rest] : [];
      heldBytes = rest.length;
    },
  };
}
