import { isDeepStrictEqual } from 'node:util';
import { MINUTE_MS } from '#core/calendar/dates';
import { instrumentLabel } from '#core/orders/progress';
import { entityNames } from '#identity/disclosures';
import { describeConfirmation } from './describeConfirmation.js';
import { confirmationMail } from './formats.js';

const BATCH = 50;
const QUIET_MS = 15 * MINUTE_MS;

const LATEST = 'SELECT version, trade FROM confirmations WHERE order_id = orders.id ORDER BY version DESC LIMIT 1';
// Decimals go into JSON as text, which keeps them exact.
const FILLS = `
  SELECT coalesce(jsonb_agg(jsonb_build_object('qty', qty::text, 'price', price::text, 'fx_rate', fx_rate::text,
    'ts', floor(extract(epoch FROM ts) * 1000), 'settles_on', settles_on, 'is_busted', is_busted) ORDER BY number), '[]') AS fills,
    max(ts) AS last_fill_at
  FROM fills WHERE order_id = orders.id AND qty > 0`;

// One statement, so that an order's totals and its fills are of the same moment.
const CLAIM_DUE = `
  WITH claimed AS (
    DELETE FROM confirmations_due WHERE id = ANY (ARRAY(SELECT id FROM confirmations_due ORDER BY id LIMIT $1)) RETURNING order_id)
  SELECT orders.id, seq, account_id, symbol, side, ended_at, filled_qty, avg_price, cost, spread, brokerage, fees, fx_fee,
    total, pay_total, covered, pay_currency, traded.fills, latest.version, latest.trade AS confirmed,
    (SELECT email FROM users WHERE id = orders.user_id), (SELECT to_jsonb(accounts) FROM accounts WHERE id = account_id) AS account
  FROM orders CROSS JOIN LATERAL (${FILLS}) traded LEFT JOIN LATERAL (${LATEST}) latest ON true
  WHERE orders.id = ANY (ARRAY(SELECT order_id FROM claimed)) ORDER BY seq`;

function tradeOf(ctx, order) {
  const { symbol, side, fills, avg_price, cost, spread, brokerage, fees, fx_fee, total, pay_total, pay_currency } =
    order;
  const instrument = ctx.instruments.get(symbol);
  const { name, market, currency, multiplier } = instrument;
  const tradeDateOf = fill => ctx.controls.calendar().tradeDate(market, new Date(fill.ts));
  return {
    ...entityNames(ctx.settings),
    trade_dates: fills.filter(fill => !fill.is_busted).map(tradeDateOf),
    ...{ symbol, name, market, currency, multiplier, label: instrumentLabel(instrument) },
    ...{ order_number: order.seq, side, qty: order.filled_qty, is_open: !order.ended_at, fills },
    ...{ avg_price, cost, spread, brokerage, fees, fx_fee, total, pay_total, pay_currency },
  };
}

const isConfirmed = ({ confirmed, fills, ended_at }) =>
  isDeepStrictEqual(confirmed?.fills, fills) && confirmed.is_open === !ended_at;

/** Issues and mails a batch of confirmations, and gives the number of orders it looked at. */
export async function issueDue(ctx, now) {
  const { db } = ctx;
  if (!(await db.one('SELECT 1 FROM confirmations_due LIMIT 1'))) return 0;
  return db.transaction(async () => {
    await db.lock('confirmations');
    const claimed = await db.query(CLAIM_DUE, [BATCH]);
    const orders = claimed.filter(order => !isConfirmed(order));
    const holders = await ctx.onboarding.holderNames(orders.map(order => order.account));
    const issued = orders.map(order => {
      const row = {
        order_id: order.id,
        version: (order.version ?? 0) + 1,
        issued_at: now,
        covered: order.covered,
        trade: tradeOf(ctx, order),
      };
      const wording = describeConfirmation(row, { account: order.account, holder: holders.get(order.account_id) });
      return {
        row,
        mail: { to: order.email, ...confirmationMail(wording, `${ctx.settings.BROLGA_PUBLIC_URL}/orders/${order.id}`) },
      };
    });
    await db.insertRows(
      'confirmations',
      issued.map(each => each.row),
    );
    await ctx.mail.sendAll(issued.map(each => each.mail).filter(mail => mail.to));
    return claimed.length;
  });
}

/** An order can stay partly filled for months, so what has traded is confirmed once it has been quiet for a while. */
export async function queuePartlyFilled({ db }, now) {
  const queued = await db.query(
    `INSERT INTO confirmations_due (order_id)
     SELECT orders.id FROM orders CROSS JOIN LATERAL (${FILLS}) traded LEFT JOIN LATERAL (${LATEST}) latest ON true
     WHERE ended_at IS NULL AND status <> 'submitted' AND venue <> 'paper' AND traded.last_fill_at <= $1
       AND traded.fills IS DISTINCT FROM latest.trade -> 'fills' AND orders.id NOT IN (SELECT order_id FROM confirmations_due)
     RETURNING id`,
    [new Date(now - QUIET_MS)],
  );
  return queued.length;
}
