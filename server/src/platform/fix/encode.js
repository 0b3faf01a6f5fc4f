import { SOH, TAGS } from './tags.js';

const PRINTABLE = /^[ -~]+$/;
const OPENINGS = new Map(Object.entries(TAGS).map(([name, tag]) => [name, `${tag}=`]));

/**
 * Fields by name or number, as text for a message's body. Null and undefined values are left out, and an array is a repeating group.
 * A value can never smuggle in a field of its own, since only printable ASCII is let through.
 */
export function encodeFields(fields) {
  let text = '';
  for (const name in fields) {
    const value = fields[name];
    if (value === undefined || value === null) continue;
    const opening = OPENINGS.get(name) ?? (name > 0 && `${name}=`);
    if (!opening) throw new Error(`Unknown FIX field ${name}`);
    if (Array.isArray(value)) text += opening + value.length + SOH + value.map(encodeFields).join('');
    else if (PRINTABLE.test(value)) text += opening + value + SOH;
    else throw new Error(`FIX field ${name} must be printable ASCII`);
  }
  return text;
}

/** The bytes of a message: `content` (its fields from MsgType on) between its length and its checksum. */
function frame(beginString, content) {
  const bytes = Buffer.from(`8=${beginString}${SOH}9=${content.length}${SOH}${content}10=000${SOH}`, 'latin1');
  const trailerAt = bytes.length - 7;
  let sum = 0;
  for (let place = 0; place < trailerAt; place += 1) sum += bytes[place];
  for (let digit = 5, rest = sum % 256; rest > 0; digit -= 1, rest = Math.floor(rest / 10)) {
    bytes[trailerAt + digit] += rest % 10;
  }
  return bytes;
}

/** Gives the function that puts one session's header on a body. `firstSentAt` marks a message that is being sent again. */
export function createEncoder({ beginString, sender, target, headerFields = '' }) {
  const parties = encodeFields({ SenderCompID: sender, TargetCompID: target }) + headerFields;
  return ({ type, seq, body }, sentAt, firstSentAt) => {
    const again = firstSentAt ? `43=Y${SOH}122=${firstSentAt}${SOH}` : '';
    return frame(beginString, `35=${type}${SOH}34=${seq}${SOH}${parties}52=${sentAt}${SOH}${again}${body}`);
  };
}
