import { randomBytes } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { Hono } from 'hono';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { compressFiles, download, jsonReply, streamOf } from '#platform/http';
import { startTestSandbox } from '../../support/sandbox.js';

const taking = encodings => ({ 'Accept-Encoding': encodings });

describe('the server', () => {
  let brolga, ann;
  beforeAll(async () => {
    brolga = await startTestSandbox();
    ann = await brolga.investor({ cash: { USD: '900' } });
  });
  afterAll(() => brolga.close());
  const fetchWith = (path, encodings) => fetch(brolga.url + path, { headers: taking(encodings) });

  test.each(['/etfs', '/instruments', '/openapi.json', '/accounts/:id/activity.csv'])(
    'gzips %s only for a client that takes it',
    async route => {
      const read = encodings => ann.get(route.replace(':id', ann.account_id), undefined, taking(encodings));
      const [zipped, ...plain] = await Promise.all(['gzip, br', 'identity', 'gzip;q=0'].map(read));
      expect(zipped.status).toBe(200);
      expect(zipped.headers.get('Content-Encoding')).toBe('gzip');
      for (const { headers, body } of plain) {
        expect(headers.get('Content-Encoding')).toBeNull();
        expect(body).toEqual(zipped.body);
      }
      for (const { headers } of [zipped, ...plain]) {
        expect(headers.get('Vary')).toBe('Accept-Encoding');
        expect(headers.get('Cache-Control')).toBe('no-store');
      }
    },
  );

  test.each([
    ['/v1/me', 'no-store'],
    ['/help/funds', 'no-store'],
    ['/', 'no-cache'],
  ])("gives %s a page's security headers, and says how it may be kept", async (path, caching) => {
    expect(Object.fromEntries((await fetchWith(path, 'gzip')).headers)).toMatchObject({
      'content-security-policy': expect.stringContaining("default-src 'self'"),
      'x-content-type-options': 'nosniff',
      'x-frame-options': 'SAMEORIGIN',
      'referrer-policy': 'no-referrer',
      'cross-origin-opener-policy': 'same-origin',
      'cache-control': caching,
    });
  });

  test('lets no JSON be framed, run, sniffed, kept or loaded by another site', async () => {
    for (const reply of [await ann.get('/me'), await ann.get('/etfs'), await ann.draft({ symbol: 'VOO', qty: '1' })]) {
      expect(reply.status).toBeLessThan(300);
      expect(Object.fromEntries(reply.headers)).toMatchObject({
        'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
        'strict-transport-security': expect.stringContaining('max-age'),
        'cross-origin-resource-policy': 'same-origin',
        'x-content-type-options': 'nosniff',
        'x-frame-options': 'DENY',
        'cache-control': 'no-store',
      });
    }
  });

  test('leaves small replies and archives as they are', async () => {
    for (const path of ['/me', `/accounts/${ann.account_id}/reports/year-end.zip?year=2027`]) {
      const { status, headers } = await ann.get(path, undefined, taking('gzip'));
      expect([status, headers.get('Content-Encoding')]).toEqual([200, null]);
    }
  });

  test.each(['/', '/console/customers'])('sends the built files of %s in the best encoding taken', async page => {
    const html = await fetchWith(page, 'gzip');
    expect(html.headers.get('Cache-Control')).toBe('no-cache');
    const [, script] = (await html.text()).match(/<script[^>]* src="([^"]+)"/);
    const text = await (await fetchWith(script, 'identity')).text();
    for (const [taken, sent] of Object.entries({ 'gzip, br': 'br', gzip: 'gzip', identity: null })) {
      const reply = await fetchWith(script, taken);
      expect(reply.headers.get('Content-Encoding')).toBe(sent);
      expect(reply.headers.get('Content-Type')).toContain('javascript');
      expect(reply.headers.get('Vary')).toBe('Accept-Encoding');
      expect(reply.headers.get('Cache-Control')).toContain('immutable');
      expect(await reply.text()).toBe(text);
    }
  });
});

test('the answer to a POST, which may hold a secret, is never compressed', async () => {
  const app = new Hono().all('/', c => jsonReply(c, JSON.stringify('token '.repeat(1000))));
  const encodingFor = async method =>
    (await app.request('/', { method, headers: taking('gzip') })).headers.get('Content-Encoding');
  expect([await encodingFor('GET'), await encodingFor('POST')]).toEqual(['gzip', null]);
});

describe('a compressed download', () => {
  const downloading = pieces =>
    new Hono()
      .get('/', compressFiles, () => download(streamOf(pieces), { type: 'text/csv', filename: 'lines.csv' }))
      .request('/', { headers: taking('gzip') });

  test('is made only as fast as it is read, and stops when its reader does', async () => {
    const seen = { pages: 0, hasEnded: false };
    async function* pages() {
      try {
        for (; seen.pages < 1000; seen.pages += 1) yield randomBytes(20_000).toString('hex');
      } finally {
        seen.hasEnded = true;
      }
    }
    const reader = (await downloading(pages())).body.getReader();
    await reader.read();
    await sleep(200);
    await reader.cancel();
    await expect.poll(() => seen.hasEnded).toBe(true);
    expect(seen.pages).toBeLessThan(20);
  });

  test('that fails midway is broken off, so that it cannot pass for whole', async () => {
    async function* pages() {
      yield 'one line\n';
      throw new Error('The database has gone');
    }
    await expect((await downloading(pages())).arrayBuffer()).rejects.toThrow();
  });
});
