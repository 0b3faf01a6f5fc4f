import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import https from 'node:https';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { startSandbox } from '../../../dev/sandbox.js';
import { createEdge } from '../../../server/src/platform/http/edge.js';
import { listen } from '../../../server/src/platform/http/listen.js';
import { openBareServer } from '../../support/bareServer.js';
import { runCommand, startProcess } from '../../support/processes.js';
import { prepareProduction } from '../../support/productionStage.js';

// Makes any import from dev/ fail, in the process that it is given to.
const WITHOUT_DEV = `--import=${new URL('./withoutDev.js', import.meta.url)}`;

let stage;
beforeAll(async () => {
  stage = await prepareProduction({ investors: 0 });
});
afterAll(() => stage.remove());

it('names every setting that is missing', async () => {
  const { code, output } = await runCommand(['serve'], { PORT: 'eighty' });
  expect(code).toBe(1);
  expect(output).toContain('PORT is not valid');
  for (const name of ['SECRET', 'PUBLIC_URL', 'SMTP_URL', 'US_BROKER_URL', 'CRYPTO_PROVIDER_NAME'])
    expect(output).toContain(`BROLGA_${name} is missing`);
});

it('serves HTTPS with security headers and guarded metrics, without dev/, and stops cleanly', async () => {
  const [key, cert] = ['key.pem', 'cert.pem'].map(name => path.join(stage.env.BROLGA_DATA_DIR, name));
  const subject = ['-subj', '/CN=localhost', '-addext', 'subjectAltName=DNS:localhost'];
  execFileSync('openssl', ['req', '-x509', '-newkey', 'rsa:2048', '-nodes', '-keyout', key, '-out', cert, ...subject], {
    stdio: 'ignore',
  });
  const token = 'metrics-token-of-some-length';
  async function get(route, headers) {
    const [reply] = await once(
      https.get(`https://localhost:${stage.env.PORT}${route}`, { ca: fs.readFileSync(cert), headers }),
      'response',
    );
    return { status: reply.statusCode, headers: reply.headers, body: await text(reply) };
  }

  const env = {
    ...stage.env,
    BROLGA_TLS_KEY_FILE: key,
    BROLGA_TLS_CERT_FILE: cert,
    BROLGA_METRICS_TOKEN: token,
    NODE_OPTIONS: WITHOUT_DEV,
  };
  const server = await startProcess('serve', env, { isReady: async () => (await get('/healthz')).status === 200 });
  try {
    expect((await get('/v1/about')).headers).toMatchObject({
      'strict-transport-security': expect.stringContaining('max-age'),
      'content-security-policy': expect.stringContaining("default-src 'none'"),
      'cache-control': 'no-store',
    });
    expect((await get('/sandbox/mail')).status).toBe(404);
    expect((await get('/metrics')).status).toBe(401);
    expect((await get('/metrics', { Authorization: `Bearer ${token}` })).body).toContain(
      'brolga_request_seconds_count{method="GET",route="/about",status="200"} 1',
    );
  } finally {
    expect(await server.stop()).toBe(0);
  }
});

it('keeps sandbox and production databases apart', async () => {
  const { BROLGA_DATA_DIR, DATABASE_URL } = stage.env;
  await expect(startSandbox({ BROLGA_DATA_DIR, DATABASE_URL, PORT: '0' })).rejects.toThrow(
    'This is a production database',
  );
  const other = await openBareServer({ instruments: [] });
  other.ctx.settings.BROLGA_SECRET = stage.env.BROLGA_SECRET;
  await other.ctx.system.claimDatabase('sandbox');
  await expect(other.ctx.system.claimDatabase('production').finally(other.close)).rejects.toThrow(
    'made by the sandbox',
  );
});

it('refuses to start with another secret', async () => {
  expect(await runCommand(['serve'], { ...stage.env, BROLGA_SECRET: 'another'.repeat(5) })).toMatchObject({
    code: 1,
    output: expect.stringContaining('BROLGA_SECRET is not the one'),
  });
});

it('serves plain HTTP only on loopback or behind a declared proxy', async () => {
  await expect(listen({ BROLGA_HOST: '0.0.0.0', PORT: 0 })).rejects.toThrow('plain HTTP only on loopback');

  const edge = createEdge({ BROLGA_TRUSTED_PROXIES: '192.0.2.0/24' });
  const from = (remoteAddress, proto) => ({
    socket: { remoteAddress },
    headers: { 'x-forwarded-for': '203.0.113.9, 198.51.100.7', 'x-forwarded-proto': proto },
  });
  expect(
    [from('192.0.2.1', 'https'), from('192.0.2.1', 'http'), from('198.51.100.1', 'https')].map(edge.isPrivate),
  ).toEqual([true, false, false]);
  expect([from('::ffff:192.0.2.1'), from('198.51.100.1')].map(edge.clientAddress)).toEqual([
    '198.51.100.7',
    '198.51.100.1',
  ]);
});

it.each([
  ['', '192.0.2.1', '192.0.2.1'],
  ['192.0.2.1, 198.51.100.0/24', '192.0.2.1', '203.0.113.9'],
  ['2001:db8::/32', '2001:db8::1', '198.51.100.7'],
  ['0.0.0.0/0', '::ffff:192.0.2.1', '203.0.113.9'],
  ['0.0.0.0/0', '2001:db8::1', '2001:db8::1'],
  ['::/0', '2001:db8::1', '203.0.113.9'],
  ['192.0.2.0/24', undefined, ''],
])('with the proxies "%s", takes a request through %s to be from "%s"', (proxies, remoteAddress, client) => {
  const request = { socket: { remoteAddress }, headers: { 'x-forwarded-for': '203.0.113.9, 198.51.100.7' } };
  expect(createEdge({ BROLGA_TRUSTED_PROXIES: proxies }).clientAddress(request)).toBe(client);
});

it.each(['proxy.example', 'loopback', '10'])('refuses "%s" as a proxy', range => {
  expect(() => createEdge({ BROLGA_TRUSTED_PROXIES: range })).toThrow(`"${range}" is not an address or range`);
});
