import { Linter } from 'eslint';
import { expect, test } from 'vitest';
import { serverWalls } from '../../../scripts/lint/serverWalls.js';

const problemsIn = (file, code) =>
  new Linter().verify(code, serverWalls, `server/src/${file}`).map(({ message }) => message);

test.each([
  ['trading/orders/a.js', "import { a } from '../../money/books/book.js';", /public file/],
  ['products/plans/runs/a.js', "import { a } from '../../crypto/routes.js';", /public file/],
  ['money/accounts/a.js', "import { a } from '#trading/orders';", /only the areas that it needs/],
  ['platform/fix/a.js', "import { a } from '#platform/links';", /only the areas that it needs/],
  ['money/accounts/a.js', 'ctx.orders.cancel();', /needs of accounts/],
  ['money/accounts/a.js', 'const { prcies } = ctx;', /needs of accounts/],
  ['money/accounts/a.js', 'function a({ db, plans }) {}', /needs of accounts/],
  ['money/accounts/a.js', 'const { Plan } = ctx.db.models;', /model's area/],
  ['money/accounts/a.js', 'ctx.hooks.erazeUser();', /no such hook/],
  ['money/accounts/a.js', "book.announce('wake_jobs', 'mail');", /no such topic/],
  ['money/accounts/a.js', 'notify({ link: `/orders/${id}` });', /comes from pathTo/],
  ['money/accounts/a.js', 'mail(`See ${ctx.settings.BROLGA_PUBLIC_URL}/cash`);', /comes from pathTo/],
  ['money/accounts/a.js', 'notify({ link: pathTo.ordr(id) });', /no such path/],
  ['money/accounts/a.js', "const a = 'DELETE FROM accounts';", /sql\.js/],
  ['money/accounts/a.js', 'const a = `UPDATE ${table} SET a = 1`;', /sql\.js/],
  ['money/accounts/a.js', "literal('a + 1');", /sql\.js/],
  ['products/plans/runs/sql.js', 'ctx.db.query(A);', /sql\.js/],
  ['platform/fix/a.js', 'db.one(A);', /sql\.js/],
  ['money/accounts/sql.js', 'db.models.Plan;', /model's area/],
  ['money/yields/a.js', 'ctx.db.models.CashBalance.update({ available });', /books' verbs/],
  ['trading/venues/a.js', "book.update('orders', row, { sent_at: null });", /giving it an event/],
  ['trading/paper/a.js', "ctx.db.models.Order.scope('open').update({ status });", /giving it an event/],
  ['office/restore/sql.js', "db.query('UPDATE orders SET sent_at = now()');", /giving it an event/],
])('lint refuses in %s: %s', (file, code, message) => {
  expect(problemsIn(file, code)).toEqual([expect.stringMatching(message)]);
});

test('lint allows what an area declares', () => {
  const code = "import '#trading/orders'; import '../schemas.js'; ctx.orders.place(ctx.db.models.Order);";
  expect(problemsIn('products/plans/runs/a.js', code)).toEqual([]);
});

test.each([
  ['money/accounts/sql.js', "db.one('SELECT 1');"],
  ['platform/db/a.js', "db.one('SELECT 1');"],
  ['office/system/auditChecks/a.js', "const a = 'SELECT 1';"],
  ['money/accounts/a.js', "db.insertRows('a', [], 'ON CONFLICT (id) DO UPDATE SET a = 1'); z.literal('a');"],
])('lint allows in %s: %s', (file, code) => {
  expect(problemsIn(file, code)).toEqual([]);
});
