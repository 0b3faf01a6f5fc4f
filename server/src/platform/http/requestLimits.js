import { bodyLimit } from 'hono/body-limit';
import { Refusal } from '#core/refusal';

export const MAX_JSON_BYTES = 256 * 1024;
const MAX_NESTING = 16;
const UPLOADS_AT_ONCE = 24;
const UPLOADS_EACH = 3;

const sizeInWords = bytes =>
  bytes >= 1024 ** 2 ? `${Math.floor(bytes / 1024 ** 2)} MB` : `${Math.floor(bytes / 1024)} kB`;

export function limitBody(maxSize) {
  function refuse() {
    throw new Refusal('too_large', `That is too large. The limit is ${sizeInWords(maxSize)}.`);
  }
  const countAsItComes = bodyLimit({ maxSize, onError: refuse });
  return (c, next) => {
    const declared = c.req.header('Content-Length');
    // Hono's check opens the body's stream, which is slow, and once refused stalls the client's connection.
    if (declared === undefined) return countAsItComes(c, next);
    return Number(declared) > maxSize ? refuse() : next();
  };
}

/** An upload is held in memory whole, so only a few are read at once. */
export function limitUploadsInFlight() {
  const senders = [];
  return async (c, next) => {
    const sender = c.get('sender');
    if (senders.length >= UPLOADS_AT_ONCE || senders.filter(other => other === sender).length >= UPLOADS_EACH) {
      throw new Refusal('rate_limited', 'Too many files are being sent at once. Try again in a moment.', {
        retry_after: 5,
      });
    }
    senders.push(sender);
    await next().finally(() => senders.splice(senders.indexOf(sender), 1));
  };
}

/** Refuses deep nesting, and text that the database could not store as it was sent. */
export function checkStorable(value, depth = 0) {
  if (typeof value === 'string' && (value.includes('\0') || !value.isWellFormed())) {
    throw new Refusal('invalid_request', 'The request contains a character that is not text');
  }
  if (value === null || typeof value !== 'object') return;
  if (depth >= MAX_NESTING)
    throw new Refusal('invalid_request', `The request is nested more than ${MAX_NESTING} levels deep`);
  for (const key of Object.keys(value)) {
    checkStorable(key);
    checkStorable(value[key], depth + 1);
  }
}

export async function checkJsonBody(c, next) {
  const body = await c.req.json().catch(() => {
    throw new Refusal('invalid_request', 'The request body must be JSON');
  });
  checkStorable(body);
  await next();
}
