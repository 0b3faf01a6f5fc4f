import { randomUUID } from 'node:crypto';
import { afterAll, afterEach, beforeAll, describe, expect, it, vi } from 'vitest';
import { batched, batchedById } from '#platform/db';
import { openBareServer } from '../../support/bareServer.js';

let server, db, books;
beforeAll(async () => {
  server = await openBareServer({ instruments: [{ symbol: 'VOO', class: 'etf' }] });
  ({ db, books } = server.ctx);
});
afterEach(() => vi.restoreAllMocks());
afterAll(() => server.close());

const outcomesOf = async calls =>
  (await Promise.allSettled(calls)).map(each => each.value ?? each.reason?.code ?? each.status);
const availableIn = async ({ id }) =>
  (await db.models.CashBalance.findOne({ where: { account_id: id, currency: 'AUD' } })).available;
const posting = (account, amount, description = 'Deposit') => ({
  account,
  decide(book) {
    book.post({ currency: 'AUD', amount, contra: 'bank', kind: 'deposit', description });
    return book.cash('AUD').available;
  },
});

describe('calls that share a statement', () => {
  it('never join one that began before them', async () => {
    const batches = [];
    let late;
    const double = batched(async numbers => {
      batches.push(numbers);
      late ??= double(3);
      return numbers.map(number => number * 2);
    });
    expect([...(await Promise.all([double(1), double(2)])), await late]).toEqual([2, 4, 6]);
    expect(batches).toEqual([[1, 2], [3]]);
  });

  it('outlast a neighbour that the database refuses', async () => {
    const read = batched(async texts => (await db.query('SELECT unnest($1::int[]) AS n', [texts])).map(row => row.n));
    expect(await outcomesOf(['1', 'two', '3'].map(read))).toEqual([1, 'rejected', 3]);
  });

  it("see their own transaction's writes, and no other's", async () => {
    const { account } = await server.investor();
    const { Account } = db.models;
    const find = batchedById(ids => Account.findAll({ where: { id: ids }, raw: true }));
    let inside;
    const undone = db.transaction(async () => {
      await Account.update({ state: 'restricted' }, { where: { id: account.id } });
      inside = await find(account.id);
      throw new Error('Undone');
    });
    const outside = Promise.all([account.id, account.id.toUpperCase(), randomUUID()].map(find));
    await expect(undone).rejects.toThrow('Undone');
    expect([inside, ...(await outside)].map(row => row?.state)).toEqual(['restricted', 'active', 'active', undefined]);
  });
});

it('counts each use of a limit that arrives at once, and starts again in the next window', async () => {
  const { spend } = server.ctx.rateLimits.define({ name: 'at once', points: 2, seconds: 60 });
  const spendAll = keys => outcomesOf(keys.map(key => spend(key).then(() => 'spent')));
  expect(await spendAll(['a', 'b', 'a', 'a'])).toEqual(['spent', 'spent', 'spent', 'rate_limited']);
  expect(await spendAll(['b', 'b', 'a'])).toEqual(['spent', 'rate_limited', 'rate_limited']);
  vi.spyOn(Date, 'now').mockReturnValue(Date.now() + 60_001);
  expect(await spendAll(['a', 'a', 'a'])).toEqual(['spent', 'spent', 'rate_limited']);
});

it('plans a prepared statement again once its plan is old', async () => {
  const count = () => db.prepared('SELECT count(*)::int FROM users WHERE status = $1', ['nobody']);
  const prepared = `SELECT FROM pg_prepared_statements WHERE statement LIKE '%FROM users WHERE status%'`;
  await db.transaction(async () => {
    for (let run = 0; run < 10; run += 1) await count();
    expect(await db.query(prepared)).toHaveLength(1);
    const asking = vi.spyOn((await import('pg')).default.Client.prototype, 'query');
    vi.spyOn(performance, 'now').mockReturnValue(performance.now() + 5001);
    expect([await count(), await count()]).toEqual([[{ count: 0 }], [{ count: 0 }]]);
    expect(asking.mock.calls.filter(([sql]) => sql === 'DISCARD PLANS')).toHaveLength(1);
  });
});

describe('the books', () => {
  it('keep nothing of a preview, and show it to no other', async () => {
    const { account } = await server.investor();
    const previews = ['5', '-1', '7'].map(amount => books.preview(posting(account, amount)));
    expect(await outcomesOf(previews)).toEqual(['5', 'insufficient_cash', '7']);
    expect(await availableIn(account)).toBe('0.00');
  });

  it('tell only how each record stands at the commit', async () => {
    const { account } = await server.investor();
    const heard = [];
    const stop = server.ctx.bus.subscribe('user_event', ({ payload }) => heard.push(payload));
    const telling = (payload, latestOf) => ({ account, decide: book => book.emit('test', payload, { latestOf }) });
    const refused = { account, decide: book => [telling('a3', 'a'), posting(account, '-1')].map(c => c.decide(book)) };
    const commands = [telling('a1', 'a'), telling('b1', 'b'), telling('x'), telling('x'), telling('a2', 'a'), refused];
    await Promise.allSettled(commands.map(books.run));
    stop();
    expect(heard).toEqual(['b1', 'x', 'x', 'a2']);
  });

  it("book a long run of commands in each account's order, all or none", async () => {
    const accounts = [];
    while (accounts.length < 3) accounts.push((await server.investor()).account);
    const commandsOf = account => Array.from({ length: 110 }, () => posting(account, '1'));
    const commands = () => [...accounts.flatMap(commandsOf), posting(accounts[0], '-110')];
    const balances = () => Promise.all(accounts.map(availableIn));

    await expect(books.runTogether([...commands(), posting(accounts[2], '-111')])).rejects.toThrow('Not enough AUD');
    await expect(books.runTogether([posting(accounts[0], '1', null), ...commands()])).rejects.toThrow();
    expect(await balances()).toEqual(['0.00', '0.00', '0.00']);

    const results = await books.runTogether(commands());
    expect([results[0], results[110], results[329], results[330]]).toEqual(['1', '1', '110', '0']);
    expect(await balances()).toEqual(['0.00', '110.00', '110.00']);
  });
});
