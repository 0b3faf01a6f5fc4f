import { pipeline, Readable } from 'node:stream';
import { createGzip, gzipSync } from 'node:zlib';
import { accepts } from 'hono/accepts';
import { COMPRESSIBLE_CONTENT_TYPE_REGEX } from 'hono/compress';

// Hono's middleware will not do: on Node 20 it reads a whole download into memory ahead of a slow client.

// What fits in one packet gains nothing.
const LEAST_BYTES = 1400;
const QUICKLY = { level: 2 };
// Setting up zlib's usual tables takes longer than compressing a short reply does.
const SHORT_BYTES = 24_000;
const IN_LITTLE_MEMORY = { level: 1, windowBits: 12, memLevel: 5, chunkSize: 4000 };
// Each step waits its turn on this thread, so there are few.
const IN_LARGE_STEPS = { ...QUICKLY, chunkSize: 512 * 1024 };
const GZIP_OR_NOT = { header: 'Accept-Encoding', supports: ['gzip', 'identity'], default: 'identity' };

/**
 * Only reads are compressed. Tokens, keys and links are all given in answer to a POST, beside text that its sender
 * chose, and the size of such a reply would give them away (BREACH).
 */
const takesGzip = c => c.req.method === 'GET' && accepts(c, GZIP_OR_NOT) === 'gzip';

/** A reply of JSON that is already written, as text or bytes. */
export function jsonReply(c, written, status = 200) {
  if (written.length < LEAST_BYTES) return c.body(written, status, { 'Content-Type': 'application/json' });
  const headers = { 'Content-Type': 'application/json', Vary: 'Accept-Encoding' };
  if (!takesGzip(c)) return c.body(written, status, headers);
  // This takes less time than writing the JSON did, and the thread pool may be busy with passwords.
  const zipped = gzipSync(written, written.length < SHORT_BYTES ? IN_LITTLE_MEMORY : QUICKLY);
  return c.body(zipped, status, { 'Content-Encoding': 'gzip', ...headers });
}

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
