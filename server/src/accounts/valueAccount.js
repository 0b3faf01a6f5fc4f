import { accountName } from '#core/accounts';
import { ratesAt } from '#core/fees/rates';
import { valueAccount, valuePosition } from '#core/valuation';

const TRADED_TODAY = `
  SELECT day.symbol, sum(qty) AS day_qty, sum(sign(qty) * amount) AS day_cost
  FROM unnest($2::text[], $3::timestamptz[]) day (symbol, began_at)
  JOIN movements ON movements.symbol = day.symbol AND at >= day.began_at
  WHERE account_id = $1 AND at >= $4 AND kind <> 'split'
  GROUP BY day.symbol`;

export async function readCash({ db, controls, clock }, accountId) {
  const rates = ratesAt(controls.fees(), clock.now());
  const rows = await db.models.CashBalance.findAll({
    where: { account_id: accountId },
    order: ['currency'],
    raw: true,
  });
  return rows.map(row => ({
    ...row,
    yield_rate_pct: row.currency === 'AUD' ? rates.yield_aud_pct : rates.yield_usd_pct,
  }));
}

async function readPositions({ db, controls, clock, instruments }, accountId) {
  const rows = await db.query('SELECT * FROM positions WHERE account_id = $1 AND qty <> 0 ORDER BY symbol', [
    accountId,
  ]);
  if (rows.length === 0) return [];
  const positions = rows.map(row => ({ ...instruments.get(row.symbol), ...row, day_qty: '0', day_cost: '0' }));
  const starts = positions.map(position => controls.calendar().latestDayStart(position, clock.now()));
  const traded = await db.query(TRADED_TODAY, [
    accountId,
    rows.map(row => row.symbol),
    starts,
    new Date(Math.min(...starts)),
  ]);
  const tradedBySymbol = new Map(traded.map(row => [row.symbol, row]));
  return positions.map(position => ({ ...position, ...tradedBySymbol.get(position.symbol) }));
}

/** The account with its cash, positions and totals at the latest prices. */
export async function readValuedAccount(ctx, account) {
  // One snapshot, or a fill between the two reads would be counted twice or not at all.
  const [cash, held] = await ctx.db.snapshot(async () => [
    await readCash(ctx, account.id),
    await readPositions(ctx, account.id),
  ]);
  const quotes = await ctx.market.quotes(held.map(position => position.symbol));
  const fxRate = ctx.market.fxRate();
  const positions = held.map(position => valuePosition(position, quotes.get(position.symbol), fxRate));
  return { ...account, name: accountName(account), fx_rate: fxRate, ...valueAccount({ cash, positions, fxRate }) };
}
