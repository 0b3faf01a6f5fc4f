import { formatMoney } from '#core/format';
import { payableYield } from '#core/transfers/cash';
import { DAY, DECIMAL, key, TEXT, UUID } from '../db/columns.js';
import { listOf, pageQuery, readCursor, toPage } from '../http/paging.js';
import { accountRoutes } from '../http/routesUnder.js';
import { cash, currency, date, decimal, z } from '../http/schemas.js';
import { inAccountsOf } from '../privacy/inAccountsOf.js';
import { accrueDue, switchYield } from './accrueYield.js';

const yieldDaySchema = z
  .object({ date, currency, balance: cash, rate_pct: decimal, amount: decimal })
  .openapi('YieldDay');

function setup(ctx) {
  const { db } = ctx;
  const YieldAccount = db.define('YieldAccount', 'yield_accounts', {
    account_id: key(UUID),
    user_id: UUID,
    accrued_until: DAY,
  });
  const YieldDay = db.define('YieldDay', 'yield_days', {
    account_id: key(UUID),
    date: key(DAY),
    currency: key(TEXT),
    balance: DECIMAL,
    rate_pct: DECIMAL,
    amount: DECIMAL,
  });
  ctx.jobs.add({ name: 'accrue_yield', everyMs: 10_000, run: now => accrueDue(ctx, now) });

  accountRoutes(ctx)(
    { path: '/yield-days', summary: 'What each day has earned', query: pageQuery, response: listOf(yieldDaySchema) },
    async (account, { query: { limit, cursor } }) => {
      const before = readCursor(cursor, z.tuple([date, currency])) ?? ['infinity', ''];
      const rows = await db.query(
        `SELECT * FROM yield_days WHERE account_id = $1 AND (date, currency) < ($2::date, $3::text)
         ORDER BY date DESC, currency DESC LIMIT $4`,
        [account.id, ...before, limit + 1],
      );
      return toPage(rows, limit, row => [row.date, row.currency]);
    },
  );

  return {
    beforeAccountChange: (account, { yield_enabled: isOn }) => isOn !== undefined && switchYield(ctx, account, isOn),
    async deletionBlockers(user) {
      const balances = await db.models.CashBalance.findAll({ where: await inAccountsOf(ctx, user), raw: true });
      return balances
        .filter(balance => payableYield(balance).gt(0))
        .map(
          balance =>
            `${formatMoney(payableYield(balance), balance.currency)} of yield is owed to you. Withdraw or convert everything to have it paid.`,
        );
    },
    exportUser: async user => ({
      yield_days: await YieldDay.findAll({ where: await inAccountsOf(ctx, user), order: ['date'], raw: true }),
    }),
    eraseUser: async user => YieldAccount.destroy({ where: await inAccountsOf(ctx, user) }),
  };
}

export const yieldsArea = { name: 'yields', setup };
