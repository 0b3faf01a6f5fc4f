import { dec } from '#core/money';
import { rescaleQty } from '#core/parcels/holding';
import { movedToday, positionsHeldSince } from './sql.js';

const MARKETS = ['US', 'ASX', 'CRYPTO'];

/** An account's positions, with those closed today, and what today's trades added to each, in today's units. */
export async function readPositions({ db, controls, clock, instruments }, account) {
  const dayStart = instrument => controls.calendar().latestDayStart(instrument, clock.now());
  const earliest = new Date(Math.min(...MARKETS.map(market => dayStart({ market }))));
  const rows = await positionsHeldSince(db, account.id, earliest);
  if (rows.length === 0) return [];
  const positions = rows.map(row =>
    Object.assign({}, instruments.get(row.symbol), row, { day_qty: dec(0), day_cost: dec(0) }),
  );
  const bySymbol = new Map(positions.map(position => [position.symbol, position]));
  const moves = await movedToday(db, account, [...bySymbol.keys()], positions.map(dayStart), earliest);
  for (const { symbol, ratio, qty, cost } of moves) {
    const position = bySymbol.get(symbol);
    position.day_qty = ratio ? rescaleQty(position.day_qty, ratio) : position.day_qty.plus(qty);
    position.day_cost = position.day_cost.plus(cost);
  }
  return positions;
}
