import fs from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { openDatabase } from '../../../server/src/platform/db/database.js';
import { postgresOptions } from '../../../server/src/platform/db/postgresOptions.js';
import { serveCommands } from '../../../server/src/platform/operations/commandSocket.js';
import { openBareServer } from '../../support/bareServer.js';
import { freshDatabase } from '../../support/freshDatabase.js';
import { runCommand } from '../../support/processes.js';

const GZIP_MAGIC = [0x1f, 0x8b];

let server;
beforeAll(async () => {
  server = await openBareServer({ instruments: [], isOnDisk: true });
});
afterAll(() => server.close());

const availableIn = async account =>
  (
    await server.ctx.db.one("SELECT available FROM cash_balances WHERE account_id = $1 AND currency = 'AUD'", [
      account.id,
    ])
  ).available;

describe('the books', () => {
  it("let a command's neighbours through when it is refused or fails", async () => {
    const { account } = await server.investor();
    const post = (amount, description = 'Deposit') =>
      server.ctx.books.run({
        account,
        decide: book => book.post({ currency: 'AUD', amount, contra: 'bank', kind: 'deposit', description }),
      });
    const outcomes = await Promise.allSettled([post('10'), post('-20'), post('1', null), post('0.001'), post('5')]);
    expect(outcomes.map(outcome => outcome.status)).toEqual([
      'fulfilled',
      'rejected',
      'rejected',
      'rejected',
      'fulfilled',
    ]);
    expect(await availableIn(account)).toBe('15.00');
  });

  it('run a keyed command once', async () => {
    const { account } = await server.investor();
    const decide = book =>
      book.post({ currency: 'AUD', amount: '7', contra: 'bank', kind: 'deposit', description: 'Deposit' });
    const run = () => server.ctx.books.run({ account, key: `once ${account.id}`, decide });
    await Promise.all([run(), run()]).then(run);
    expect(await availableIn(account)).toBe('7.00');
  });

  it('keep a ledger that cannot be rewritten', async () => {
    await expect(server.ctx.db.query('UPDATE ledger_entries SET amount = 1')).rejects.toThrow('append-only');
  });
});

it('reaches a remote PostgreSQL only over verified TLS', () => {
  expect(postgresOptions({ DATABASE_URL: 'postgres://u:p%40@db.example.com/brolga?sslmode=disable' })).toMatchObject({
    password: 'p@',
    ssl: { rejectUnauthorized: true },
  });
  expect(postgresOptions({ DATABASE_URL: 'postgres://u@127.0.0.1:5433/brolga' })).toMatchObject({
    port: 5433,
    ssl: false,
  });
});

describe.skipIf(process.env.BROLGA_TEST_POSTGRES_URL)('the embedded database', () => {
  it('syncs to disk before a commit is acknowledged', async () => {
    const { account } = await server.investor();
    const fsync = vi.spyOn(fs, 'fsyncSync');
    await server.deposit(account, 'AUD', '1');
    expect(fsync).toHaveBeenCalled();
    fsync.mockRestore();
  });

  it("leaves a server's thread free while it works, and answers as it does without a thread of its own", async () => {
    const { env, remove } = await freshDatabase();
    const db = await openDatabase(env, undefined, {}, { onThread: true });
    const slow = db.one('SELECT count(*)::int FROM generate_series(1, 2000000)');
    const first = await Promise.race([slow, sleep(30, 'timer')]);
    expect([first, await slow]).toEqual(['timer', { count: 2_000_000 }]);
    await expect(db.query('SELECT 1 / 0')).rejects.toThrow('division by zero');
    expect([...(await db.embedded.dump()).subarray(0, 2)]).toEqual(GZIP_MAGIC);
    await db.close();
    await remove();
  });

  it('cannot be opened twice', async () => {
    await expect(openDatabase(server.ctx.settings)).rejects.toThrow('Another Brolga process');
  });

  it('is backed up while in use, and restored whole into a new folder only', async () => {
    const live = { BROLGA_DATA_DIR: server.ctx.settings.BROLGA_DATA_DIR };
    const restored = { BROLGA_DATA_DIR: path.join(live.BROLGA_DATA_DIR, 'restored') };
    const file = path.join(live.BROLGA_DATA_DIR, 'backup.tar.gz');
    const stopCommands = await serveCommands(server.ctx);
    const { message: before } = await server.ctx.operations.run('audit', {}, { actor: 'test' });
    expect(await runCommand(['backup', file], live)).toMatchObject({ code: 0 });
    stopCommands();

    expect(await runCommand(['restore', file], restored)).toMatchObject({ code: 0 });
    expect(await runCommand(['audit'], restored)).toEqual({ code: 0, output: `${before}\n` });
    expect(await runCommand(['restore', file], restored)).toMatchObject({
      code: 1,
      output: expect.stringContaining('never replaces'),
    });
  });
});
