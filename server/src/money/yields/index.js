import { Op } from 'sequelize';
import { formatMoney } from '#core/format';
import { payableYield } from '#core/transfers/cash';
import { cash, currency, date, decimal, listOf, pageQuery, readCursor, toPage, z } from '#platform/http';
import { accrueDue, noteOpening, payOut, switchYield } from './accrueYield.js';
import { models } from './models.js';

export { yieldRows } from './accrueYield.js';

const yieldDaySchema = z
  .object({ date, currency, balance: cash, rate_pct: decimal, amount: decimal })
  .openapi('YieldDay');

function setup(ctx) {
  const { db } = ctx;
  const { YieldAccount, YieldDay } = db.models;
  ctx.jobs.add({ name: 'accrue_yield', everyMs: 10_000, run: now => accrueDue(ctx, now) });

  ctx.access.accountRoute(
    { path: '/yield-days', summary: 'What each day has earned', query: pageQuery, response: listOf(yieldDaySchema) },
    async (account, { query: { limit, cursor } }) => {
      const [day, code] = readCursor(cursor, z.tuple([date, currency])) ?? [];
      const before = day && { [Op.or]: [{ date: { [Op.lt]: day } }, { date: day, currency: { [Op.lt]: code } }] };
      const order = ['date', 'currency'].map(column => [column, 'DESC']);
      const where = { account_id: account.id, ...before };
      const rows = await YieldDay.findAll({ where, order, limit: limit + 1, raw: true });
      return toPage(rows, limit, row => [row.date, row.currency]);
    },
  );

  ctx.hooks.on({
    beforeCashChange: noteOpening,
    beforeAccountChange: (account, { yield_enabled: isOn }) => isOn !== undefined && switchYield(ctx, account, isOn),
    async closingBlockers(where) {
      const balances = await db.models.CashBalance.findAll({ where, raw: true });
      return balances
        .filter(balance => payableYield(balance).gt(0))
        .map(
          balance =>
            `${formatMoney(payableYield(balance), balance.currency)} of yield is owed to you. Withdraw or convert everything to have it paid.`,
        );
    },
  });
  ctx.access.addPersonalRows(YieldDay, { exported: true, order: ['date'] });
  ctx.access.addPersonalRows(YieldAccount, { erased: true });

  return { payOut: (book, currency) => payOut(ctx, book, currency) };
}

export const yieldsArea = {
  name: 'yields',
  needs: ['db', 'jobs', 'http', 'access', 'controls', 'books', 'accounts', 'onboarding'],
  models,
  setup,
};
