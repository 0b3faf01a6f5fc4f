import { bodyLimit } from 'hono/body-limit';
import { Refusal } from '#core/refusal';

export const MAX_JSON_BYTES = 256 * 1024;
const MAX_NESTING = 16;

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

/** Refuses deep nesting, and text that the database could not store as it was sent. */
export function checkStorable(value, depth = 0) {
  if (typeof value === 'string' && (value.includes('\0') || !value.isWellFormed())) {
    throw new Refusal('invalid_request', 'The request contains a character that is not text');
  }
  if (value === null || typeof value !== 'object') return;
  if (depth >= MAX_NESTING)
    throw new Refusal('invalid_request', `The request is nested more than ${MAX_NESTING} levels deep`);
  for (const part of Object.entries(value).flat()) checkStorable(part, depth + 1);
}

export async function checkJsonBody(c, next) {
  const body = await c.req.json().catch(() => {
    throw new Refusal('invalid_request', 'The request body must be JSON');
  });
  checkStorable(body);
  await next();
}
