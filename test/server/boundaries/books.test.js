import { afterAll, beforeAll, expect, test } from 'vitest';
import {
  acquire,
  acquisitionRows,
  dispose,
  heldBefore,
  historyRows,
  holdingRows,
  positionRows,
  restate,
} from '#money/books';
import { openBareServer } from '../../support/bareServer.js';

const TRADE = {
  symbol: 'BHP.AX',
  qty: '4',
  amount: '100',
  amountAud: '100',
  contra: 'asx_broker',
  description: 'Trade',
};
let server;

beforeAll(async () => {
  server = await openBareServer({
    instruments: [{ symbol: 'BHP.AX', market: 'ASX', class: 'share', currency: 'AUD' }],
  });
});
afterAll(() => server.close());

async function holder() {
  const { account } = await server.investor();
  const run = (rowsOf, decide) => server.ctx.books.run({ account, load: rowsOf(account.id, 'BHP.AX'), decide });
  await run(acquisitionRows, book => acquire(book, TRADE));
  const stored = model =>
    server.ctx.db.models[model].findAll({ where: { account_id: account.id }, order: ['acquired_at'], raw: true });
  return { run, stored };
}

test('a sale throws unless it loaded all its parcels, whatever its neighbours loaded', async () => {
  const { run, stored } = await holder();
  const sales = [() => [], positionRows, acquisitionRows].map(rowsOf => run(rowsOf, book => dispose(book, TRADE)));
  const neighbour = run(holdingRows, () => 'read');
  const outcomes = await Promise.allSettled([...sales, neighbour]);
  expect(outcomes.map(({ value, reason }) => value ?? reason.message)).toEqual([
    'The command did not load these rows of positions',
    'The command did not load these rows of parcels',
    'The command did not load these rows of parcels',
    'read',
  ]);
  expect((await stored('Parcel')).map(parcel => Number(parcel.qty))).toEqual([4]);
});

test('a command sees what an earlier one in its batch wrote', async () => {
  const { run, stored } = await holder();
  await Promise.all([
    run(acquisitionRows, book => acquire(book, TRADE)),
    run(holdingRows, book => dispose(book, { ...TRADE, qty: '7' })),
  ]);
  expect((await stored('Parcel')).map(parcel => Number(parcel.qty))).toEqual([1]);
});

test('money changes only through the verbs', async () => {
  const { run } = await holder();
  for (const decide of [
    book => book.update('cash_balances', book.cash('AUD'), { available: '5' }),
    book => book.insert('ledger_entries', { amount: '5' }),
    book => book.remove('positions', book.position('BHP.AX')),
  ]) {
    await expect(run(positionRows, decide)).rejects.toThrow("Only the books' own verbs");
  }
  await run(positionRows, book => book.annotateCash('AUD', { available: '5' }));
  expect(await run(positionRows, book => Number(book.cash('AUD').available))).toBe(0);
});

test('units keep a tax date from before they came into custody, also when restated', async () => {
  const { run, stored } = await holder();
  const acquiredAt = new Date('2019-05-01T00:00:00Z');
  const arrivedAt = new Date(server.clock.advance(1000));
  await run(acquisitionRows, book => acquire(book, { ...TRADE, qty: '10', acquiredAt }));
  await run(holdingRows, book => dispose(book, TRADE));
  await run(historyRows, book => restate(book, 'BHP.AX', {}));

  expect((await stored('Parcel'))[0]).toMatchObject({ acquired_at: acquiredAt, held_since: arrivedAt });
  expect(await stored('Disposal')).toMatchObject([{ acquired_at: acquiredAt }]);
  expect(await run(historyRows, book => heldBefore(book, 'BHP.AX', arrivedAt).toFixed())).toBe('4');
});

test("an account is not found under another's name", async () => {
  const [{ account }, { user }] = [await server.investor(), await server.investor()];
  const command = { account: { id: account.id, user_id: user.id }, decide() {} };
  await expect(server.ctx.books.run(command)).rejects.toMatchObject({ code: 'not_found' });
});

test('loads a row exactly as a query gives it, and leaves the columns that it does not change', async () => {
  const { run, stored } = await holder();
  await run(acquisitionRows, book => acquire(book, { ...TRADE, qty: '12345678901234567.12345678' }));
  const { account_id, symbol } = (await stored('Parcel'))[0];
  for (const table of ['positions', 'parcels', 'movements']) {
    const loaded = await run(historyRows, book => book.find(table, { account_id, symbol }));
    const queried = await server.ctx.db.query(`SELECT * FROM ${table} WHERE account_id = $1`, [account_id]);
    expect(new Set(loaded)).toEqual(new Set(queried));
  }

  const before = await run(positionRows, book => book.update('accounts', book.account, {}));
  await run(positionRows, book => book.update('accounts', book.account, { crypto_enabled: false }));
  expect(await run(positionRows, book => book.account)).toEqual({ ...before, crypto_enabled: false });
});
