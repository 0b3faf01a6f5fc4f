import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { dec, sum } from '#core/money';
import { presentRebalances } from '../../../server/src/products/plans/rebalance/presentRebalance.js';
import { previewRebalance } from '../../../server/src/products/plans/rebalance/previewRebalance.js';
import { startRebalance } from '../../../server/src/products/plans/rebalance/startRebalance.js';
import { createSourceStore } from '../../../server/src/products/plans/sources.js';
import { readHoldings } from '../../../server/src/products/plans/valuation.js';

const UNITS_TRADED = `
  SELECT coalesce(runs.plan_id, rebalances.plan_id) AS source_id, symbol,
    sum(CASE side WHEN 'buy' THEN filled_qty ELSE -filled_qty END) AS qty
  FROM orders LEFT JOIN runs ON runs.id = source_id LEFT JOIN rebalances ON rebalances.id = source_id GROUP BY 1, 2`;

const counts = rows =>
  rows
    .filter(row => row.source_id && !dec(row.qty).eq(0))
    .map(row => `${row.source_id} ${dec(row.qty)} ${row.symbol}`)
    .sort();

/** A reversed payment can leave a debt, and its account would otherwise stay restricted for the rest of the five years. */
async function settleDebts({ ctx, deposit }) {
  const { Account, CashBalance } = ctx.db.models;
  for (const account of await Account.findAll({ where: { state: 'restricted' }, raw: true })) {
    const balances = await CashBalance.findAll({ where: { account_id: account.id }, raw: true });
    for (const { currency, available } of balances.filter(balance => dec(balance.available).lt(0)))
      await deposit(account, currency, dec(available).neg());
    await ctx.books.run({
      account,
      decide: book => ctx.accounts.change(book, { state: 'active', state_reason: null }),
    });
  }
}

/** Plays owners who rebalance plans that hold the same funds as one another, and send each request twice. */
export function rebalancer(server, random, symbols) {
  let isUnderWay = false;
  let hasRestarted = false;
  return {
    async rebalanceOne() {
      await settleDebts(server);
      const { ctx } = server;
      const { Plan } = ctx.db.models;
      const plan = random.pick(await Plan.findAll({ include: 'account', order: ['seq'], raw: true, nest: true }));
      const user = { id: plan.user_id };
      const { sales = [] } = await previewRebalance(ctx, plan, {}, user).catch(error =>
        error.code === 'wrong_state' ? {} : Promise.reject(error),
      );
      if (sales.length === 0) return;
      ctx.approvals.verify = async () => {};
      const request = { id: randomUUID(), sales: sales.map(({ symbol, qty }) => ({ symbol, qty: qty.toFixed() })) };
      const store = createSourceStore(ctx, Plan);
      await Promise.all([1, 2].map(() => startRebalance(ctx, store, plan, request, { user })));
      isUnderWay = true;
    },

    /** Two processes race for each step, and once the server stops between the sales and the buys. */
    async advance() {
      if (!isUnderWay) return;
      const holding = { where: { holds_proceeds: true, status: 'filled' } };
      if (!hasRestarted && (await server.ctx.db.models.Order.count(holding)) > 0) {
        hasRestarted = true;
        await server.restart();
        await server.ctx.prices.quotes(symbols);
      }
      await Promise.all([1, 2].map(() => server.ctx.jobs.step('advance_rebalances')));
      isUnderWay = (await server.ctx.db.models.Rebalance.count({ where: { finished_at: null } })) > 0;
    },

    /** Each ended without taking other cash, and each plan counts exactly what it traded. Gives all their sums. */
    async check() {
      const { ctx } = server;
      const { Plan, Rebalance } = ctx.db.models;
      const rebalances = await presentRebalances(ctx, await Rebalance.scope('withSource').findAll());
      const sums = rebalances.flatMap(rebalance => rebalance.sums);
      expect(rebalances.filter(({ state, reason }) => state !== 'done' && reason !== 'account_restricted')).toEqual([]);
      for (const { sold, converted, spent, fees, held, returned } of sums) {
        expect(sum([spent, fees, returned]).toFixed(2)).toBe(sold.plus(converted).toFixed(2));
        expect([held.eq(0), returned.gte(0)]).toEqual([true, true]);
      }
      const holdings = await readHoldings(ctx, await Plan.findAll({ raw: true }));
      expect(counts(holdings)).toEqual(counts(await ctx.db.query(UNITS_TRADED)));
      expect(rebalances.length).toBeGreaterThan(15);
      expect(new Set(rebalances.map(({ conversion }) => conversion?.currency))).toEqual(
        new Set(['AUD', 'USD', undefined]),
      );
      expect(hasRestarted).toBe(true);
      return sums;
    },
  };
}
