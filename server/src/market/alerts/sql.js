import { PRICE_PLACES } from '#core/money';

const reached = (direction, comparison, price) => `
  SELECT id FROM alerts
  WHERE symbol = $1 AND state = 'armed' AND direction = '${direction}' AND level ${comparison} ${price}::numeric
    AND armed_at <= $4 AND outdated_price IS DISTINCT FROM ${price}::numeric`;

// Checking the state again on the locked row is what makes each alert fire once, whoever else is trying.
const FIRE = `
  UPDATE alerts SET state = 'fired', fired_at = $5, fired_price = CASE direction WHEN 'above' THEN $2 ELSE $3 END
  WHERE state = 'armed' AND id = ANY(ARRAY(
    ${reached('above', '<=', '$2')} UNION ALL ${reached('below', '>=', '$3')} LIMIT $6))
  RETURNING *`;
export const fireReached = (db, symbol, { high, low, seenAt }, now, limit) =>
  db.query(FIRE, [symbol, high, low, seenAt, now, limit]);

const nearest = (pick, direction) => `
  (SELECT ${pick}(level)::float8 FROM alerts WHERE symbol = given.symbol AND state = 'armed' AND direction = '${direction}')`;

const levelsOf = symbols =>
  `SELECT symbol, ${nearest('min', 'above')} AS above, ${nearest('max', 'below')} AS below FROM (${symbols}) given`;
const OF_ONE = levelsOf('SELECT $1::text AS symbol');
const OF_ALL = levelsOf(`SELECT DISTINCT symbol FROM alerts WHERE state = 'armed'`);
export const nearestLevels = (db, symbol) => (symbol ? db.query(OF_ONE, [symbol]) : db.query(OF_ALL));

// A level that was chosen after the price had moved is already in new units.
const RESCALE = `
  UPDATE alerts SET level = greatest(round(level * $2 / $3, ${PRICE_PLACES}), 1e-${PRICE_PLACES}), outdated_price = $4
  WHERE symbol = $1 AND created_at <= $5`;
export const rescaleLevels = (db, { symbol, ratio, repriced_at }, outdatedPrice = null) =>
  db.query(RESCALE, [symbol, ratio.from, ratio.to, outdatedPrice, repriced_at ?? 'infinity']);
