import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { accepted, createApiClient, createInvestorClient } from '../../dev/apiClient.js';
import { freePort } from '../support/postgres.js';
import { eventually, startProcess } from '../support/processes.js';
import { US_OPEN } from '../support/sandbox.js';

const CHECKOUT = new URL('../..', import.meta.url);
const scratch = fs.mkdtempSync(path.join(os.tmpdir(), 'brolga-package-'));
const npm = (cwd, ...args) =>
  execFileSync('npm', args, { cwd, encoding: 'utf8', stdio: ['ignore', 'pipe', 'inherit'] }).trim();

async function installAndTrade(name, source) {
  const folder = path.join(scratch, name);
  fs.mkdirSync(folder);
  fs.writeFileSync(path.join(folder, 'package.json'), '{ "private": true }');
  npm(folder, 'install', source);
  assert.deepEqual(
    fs.readdirSync(path.join(folder, 'node_modules')).filter(installed => /react|metro|vite|jest/.test(installed)),
    [],
  );

  const env = {
    PORT: String(await freePort()),
    BROLGA_DATA_DIR: path.join(folder, 'data'),
    BROLGA_SANDBOX_NOW: US_OPEN,
    DATABASE_URL: '',
  };
  const program = path.join(folder, 'node_modules/.bin/brolga');
  // A first start makes the test logins' history, while CI's other suites share the cores.
  const server = await startProcess('sandbox', env, { program, patienceMs: 600_000 });
  try {
    const send = (route, init) => fetch(server.url + route, init);
    for (const page of ['/', '/console']) {
      const [, script] = (await (await send(page)).text()).match(/<script[^>]* src="([^"]+)"/);
      const { headers } = await send(script, { headers: { 'Accept-Encoding': 'br' } });
      assert.match(headers.get('Content-Type'), /javascript/);
      assert.equal(headers.get('Content-Encoding'), 'br');
    }
    const guide = await send('/help');
    assert.equal(guide.status, 200);
    for (const [, picture] of (await guide.text()).matchAll(/<img src="([^"]+)"/g))
      assert.equal((await send(picture)).status, 200);
    const investor = createInvestorClient(
      send,
      accepted(await createApiClient(send).post('/sandbox/investors', { cash: { USD: '5000' } })),
    );
    const { id } = await investor.order({ symbol: 'VOO', qty: '1' });
    await eventually(async () => accepted(await investor.get(`/orders/${id}`)).status === 'filled');
    await eventually(async () => accepted(await investor.get(`/orders/${id}/confirmations/1/pdf`)).includes('%PDF'));
    const { access_token } = accepted(await createApiClient(send).post('/sandbox/reviewers'));
    const form = new FormData();
    form.set('file', new File(['Date,Description,Amount\n2027-03-01,Direct credit,10.00\n'], 'statement.csv'));
    assert.equal(accepted(await createApiClient(send, access_token).post('/console/bank-statements', form)).queued, 1);
    console.log(`Installed from ${name}: it serves both apps, fills and confirms a trade, and reads an upload.`);
  } finally {
    await server.stop();
  }
}

try {
  const tarball = npm(fileURLToPath(CHECKOUT), 'pack', '--silent', '--pack-destination', scratch).split('\n').at(-1);
  await installAndTrade('tarball', path.join(scratch, tarball));
  await installAndTrade('git', `git+${CHECKOUT}`);
} finally {
  fs.rmSync(scratch, { recursive: true, force: true });
}
