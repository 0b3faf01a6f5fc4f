import { pipeline, Readable } from 'node:stream';
import { createGzip, gzipSync } from 'node:zlib';
import { accepts } from 'hono/accepts';
import { COMPRESSIBLE_CONTENT_TYPE_REGEX } from 'hono/compress';

// Hono's middleware will not do: on Node 20 it reads a whole download into memory ahead of a slow client.

// What fits in one packet gains nothing.
const LEAST_BYTES = 1400;
const QUICKLY = { level: 2 };
// Setting up zlib's usual tables takes longer than compressing a short reply does. These hold one whole.
const SHORT_BYTES = 32_000;
const IN_LITTLE_MEMORY = { level: 1, windowBits: 14, memLevel: 6, chunkSize: 4000 };
// Each step waits its turn on this thread, so there are few.
const IN_LARGE_STEPS = { ...QUICKLY, chunkSize: 512 * 1024 };
const GZIP_OR_NOT = { header: 'Accept-Encoding', supports: ['gzip', 'identity'], default: 'identity' };

/**
 * Only reads are compressed. Tokens, keys and links are all given in answer to a POST, beside text that its sender
 * chose, and the size of such a reply would give them away (BREACH).
 */
const takesGzip = c => c.req.method === 'GET' && accepts(c, GZIP_OR_NOT) === 'gzip';

const JSON_TYPE = Object.freeze({ 'Content-Type': 'application/json' });
const UNZIPPED_JSON = Object.freeze({ ...JSON_TYPE, Vary: 'Accept-Encoding' });
const ZIPPED_JSON = Object.freeze({ ...UNZIPPED_JSON, 'Content-Encoding': 'gzip' });
const jsonReplies = new WeakSet();

function replyOf(c, written, status) {
  // Only a write sets cookies. Gathering headers through `c` would cost a read more than its search does.
  if (c.req.method !== 'GET') return c.body(written, status, JSON_TYPE);
  if (written.length < LEAST_BYTES) return new Response(written, { status, headers: JSON_TYPE });
  if (!takesGzip(c)) return new Response(written, { status, headers: UNZIPPED_JSON });
  // This takes less time than writing the JSON did, and the thread pool may be busy with passwords.
  const zipped = gzipSync(written, written.length < SHORT_BYTES ? IN_LITTLE_MEMORY : QUICKLY);
  return new Response(zipped, { status, headers: ZIPPED_JSON });
}

/** A reply of JSON that is already written, as text or bytes. That to a GET takes no headers from `c.header`. */
export function jsonReply(c, written, status = 200) {
  const reply = replyOf(c, written, status);
  jsonReplies.add(reply);
  return reply;
}

/** Whether `jsonReply` made it. Reading a reply's type would build its `Headers`, which is slow. */
export const isJsonReply = reply => jsonReplies.has(reply);

/** Middleware for pages and files. It takes from a stream only as fast as the client reads. */
export async function compressFiles(c, next) {
  await next();
  const { status, headers } = c.res;
  if (status !== 200 || !COMPRESSIBLE_CONTENT_TYPE_REGEX.test(headers.get('Content-Type'))) return;
  c.header('Vary', 'Accept-Encoding', { append: true });
  if (!takesGzip(c)) return;
  // A failure destroys the last stream, which breaks the reply off.
  const compressed = pipeline(Readable.fromWeb(c.res.body), createGzip(IN_LARGE_STEPS), () => {});
  c.res = new Response(Readable.toWeb(compressed), c.res);
  c.res.headers.delete('Content-Length');
  c.res.headers.set('Content-Encoding', 'gzip');
}
