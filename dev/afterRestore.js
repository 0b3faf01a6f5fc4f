import { ratesAt } from '#core/fees/rates';
import { dec } from '#core/money';
import { tradeOf } from '#core/orders/pricing';
import { setNumbers } from '../server/src/platform/links/sql.js';
import { instructionFor } from '../server/src/trading/orders/releaseOrder.js';

const LATEST_MOMENT = `
  SELECT greatest((SELECT max(at) FROM ledger_entries), (SELECT max(at) FROM order_events),
                  (SELECT max(at) FROM closing_prices)) AS at`;

async function restartSessionsThatDisagree({ db }, exchange) {
  const stored = await db.query('SELECT name, next_in, next_out FROM fix_sessions');
  let count = 0;
  for (const { store, config } of exchange.gateways) {
    const { next_in = 1, next_out = 1 } = stored.find(({ name }) => name === config.name) ?? {};
    const { nextIn, nextOut } = store.load();
    // However a process dies, neither side can have received more than the other remembers sending.
    if (nextIn <= next_out && next_in <= nextOut) continue;
    store.reset();
    await setNumbers(db, config.name, { nextIn: 1, nextOut: 1 });
    count += 1;
  }
  return count;
}

/** A backup holds only the database. After a restore, the clock and the exchange are brought into line with it. */
export async function catchUpAfterRestore({ ctx, env, clock, exchange }) {
  if ((await restartSessionsThatDisagree(ctx, exchange)) === 0) return;
  const { at } = await ctx.db.one(LATEST_MOMENT);
  if (at && (at > clock.now() || env.BROLGA_SANDBOX_NOW)) clock.set(at);
  const sent = await ctx.db.models.Order.scope('open', 'sent').findAll({ raw: true });
  for (const row of sent.filter(order => order.venue !== 'paper')) {
    const trade = tradeOf(row, ctx.instruments.get(row.symbol), ratesAt(ctx.controls.fees(), row.submitted_at));
    const { side, qty, amount, limit_price, tif, expires_at } = instructionFor('new', row, trade);
    const { id, venue, account_id: account, symbol } = row;
    const traded = { filled_qty: dec(row.filled_qty).toFixed(), filled_value: row.cost };
    exchange.orders.adopt({ id, venue, account, symbol, side, qty, amount, limit_price, tif, expires_at }, traded);
  }
}
