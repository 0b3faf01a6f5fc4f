import { dec } from '#core/money';
import { rescaleQty } from '#core/parcels/holding';

const MARKETS = ['US', 'ASX', 'CRYPTO'];

const HELD_SINCE = `
  SELECT * FROM positions WHERE account_id = $1
    AND (qty <> 0 OR symbol IN (SELECT symbol FROM movements WHERE account_id = $1 AND at >= $2))
  ORDER BY symbol`;

// A row for each split, and one for all the trades after it. A paper account starts afresh when it is reset.
const MOVED_TODAY = `
  SELECT symbol, ratio, sum(qty) AS qty, sum(sign(qty) * amount) AS cost FROM (
    SELECT day.symbol, ratio, qty, amount, count(ratio) OVER (PARTITION BY day.symbol ORDER BY seq) AS splits
    FROM unnest($2::text[], $3::timestamptz[]) day (symbol, began_at)
    JOIN movements ON movements.symbol = day.symbol AND at >= day.began_at
    WHERE account_id = $1 AND cause <> 'paper_reset' AND at >= (
      SELECT coalesce(max(effective_at), $4) FROM ledger_entries
      WHERE $5 AND account_id = $1 AND is_cash AND effective_at >= $4 AND kind = 'paper_balance')
  ) moved GROUP BY symbol, splits, ratio ORDER BY splits, ratio IS NULL`;

/** An account's positions, with those closed today, and what today's trades added to each, in today's units. */
export async function readPositions({ db, controls, clock, instruments }, account) {
  const dayStart = instrument => controls.calendar().latestDayStart(instrument, clock.now());
  const earliest = new Date(Math.min(...MARKETS.map(market => dayStart({ market }))));
  const rows = await db.query(HELD_SINCE, [account.id, earliest]);
  if (rows.length === 0) return [];
  const positions = rows.map(row => ({ ...instruments.get(row.symbol), ...row, day_qty: dec(0), day_cost: dec(0) }));
  const bySymbol = new Map(positions.map(position => [position.symbol, position]));
  const bind = [account.id, [...bySymbol.keys()], positions.map(dayStart), earliest, account.type === 'paper'];
  for (const { symbol, ratio, qty, cost } of await db.query(MOVED_TODAY, bind)) {
    const position = bySymbol.get(symbol);
    position.day_qty = ratio ? rescaleQty(position.day_qty, ratio) : position.day_qty.plus(qty);
    position.day_cost = position.day_cost.plus(cost);
  }
  return positions;
}
