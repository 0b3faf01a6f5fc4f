import { PRICE_PLACES } from '#core/money';

const HEAD = 'stops.id, stops.account_id, stops.user_id, stops.symbol, trail_number';
const FIXED = "state = 'armed' AND trail_pct IS NULL";
const TIGHTEST_LEVEL = '(high * (100 - tightest_pct) * 0.01)';
const FOLLOWS_TRAIL = `
  stops.symbol = trail.symbol AND state = 'armed' AND trail_number BETWEEN trail.first_number AND trail.last_number`;
const ofOwnTrail = column => `(
  SELECT ${column} FROM trail_highs WHERE symbol = stops.symbol AND first_number <= trail_number AND state = 'armed'
  ORDER BY first_number DESC LIMIT 1)`;
const HEAD_AND_HIGH = `${HEAD}, ${ofOwnTrail('high')} AS high`;

export const HELD_FOR_STOPS =
  'SELECT account_id, symbol AS asset, false AS is_cash, held AS amount FROM stops WHERE held <> 0';

/** What it takes to run a command on each stop, with the `high` of those that are trailing. */
export const headsOf = (db, ids) => db.query(`SELECT ${HEAD_AND_HIGH} FROM stops WHERE id = ANY($1::uuid[])`, [ids]);

const HOLDING = `
  SELECT ${HEAD_AND_HIGH} FROM positions JOIN stops USING (account_id, symbol)
  WHERE symbol = $1 AND held_qty > 0 AND held > 0`;
export const headsHolding = (db, symbol) => db.query(HOLDING, [symbol]);

const AGEING = `
  SELECT ${HEAD_AND_HIGH} FROM stops WHERE state = 'armed' AND coalesce(remind_at, expires_at) <= $1
  ORDER BY coalesce(remind_at, expires_at) LIMIT $2`;
export const headsAgeing = (db, now, limit) => db.query(AGEING, [now, limit]);

const RESTORED = `
  SELECT ${HEAD_AND_HIGH} FROM stops WHERE state = 'armed' AND restore_number IS DISTINCT FROM $1 LIMIT $2`;
export const headsRestored = (db, restoreNumber, limit) => db.query(RESTORED, [restoreNumber, limit]);

const UNTRIED = 'armed_at <= $4 AND stops.id <> ALL($6::uuid[])';
// OFFSET 0 keeps the planner on one index range for each trail that has been reached.
const REACHED = `
  (SELECT ${HEAD}, NULL::numeric AS high FROM stops
   WHERE symbol = $1 AND ${FIXED} AND stop_price >= $2::numeric AND ${UNTRIED} ORDER BY stop_price DESC LIMIT $5)
  UNION ALL (
    SELECT reached.*, high FROM trail_highs trail, LATERAL (
      SELECT ${HEAD} FROM stops
      WHERE ${FOLLOWS_TRAIL} AND trail_pct <= 100 - 100 * $2::numeric / high AND ${UNTRIED} OFFSET 0) reached
    WHERE trail.symbol = $1 AND ${TIGHTEST_LEVEL} >= $2::numeric LIMIT $5)
  UNION ALL (
    SELECT ${HEAD_AND_HIGH} FROM stops
    WHERE symbol = $1 AND state = 'armed' AND target_price <= $3::numeric AND ${UNTRIED}
    ORDER BY target_price LIMIT $5)`;
export const headsReached = (db, { symbol, fallenTo, bid, seenAt, tried }, limit) =>
  db.query(REACHED, [symbol, fallenTo, bid, seenAt, limit, tried]);

// A sale has ended, or is resting above the price that `$1` gives for its symbol. Without one, the rest of it waits.
const SALES_TO_TEND = `
  SELECT ${HEAD}, order_id FROM stops JOIN orders ON orders.id = order_id,
    LATERAL (SELECT ($1::jsonb ->> stops.symbol)::numeric AS price) market
  WHERE is_selling AND CASE
    WHEN orders.ended_at IS NOT NULL THEN stops.held = 0 OR price IS NOT NULL
    ELSE status <> 'submitted' AND cancel_requested_at IS NULL AND protection_price > price END
  ORDER BY blocked_at NULLS FIRST, stops.seq LIMIT $2`;
export const headsToTend = (db, prices, limit) => db.query(SALES_TO_TEND, [JSON.stringify(prices), limit]);

const levelsOf = symbols => `
  SELECT symbol,
    greatest(
      (SELECT max(stop_price) FROM stops WHERE symbol = given.symbol AND ${FIXED}),
      (SELECT max(${TIGHTEST_LEVEL}) FROM trail_highs WHERE symbol = given.symbol))::float8 AS stop,
    (SELECT min(target_price) FROM stops
     WHERE symbol = given.symbol AND state = 'armed' AND target_price IS NOT NULL)::float8 AS target,
    (SELECT min(high) FROM trail_highs WHERE symbol = given.symbol)::float8 AS high
  FROM (${symbols}) given WHERE symbol IS NOT NULL`;
// DISTINCT would read every stop. This steps through the index a symbol at a time.
const symbolsIn = (table, where) => `(
  WITH RECURSIVE found AS (
    SELECT min(symbol) AS symbol FROM ${table} WHERE ${where}
    UNION ALL SELECT (SELECT min(symbol) FROM ${table} WHERE ${where} AND symbol > found.symbol)
    FROM found WHERE symbol IS NOT NULL)
  SELECT symbol FROM found)`;
const OF_SOME = levelsOf('SELECT unnest($1::text[]) AS symbol');
const OF_ALL = levelsOf(`${symbolsIn('stops', FIXED)} UNION ${symbolsIn('trail_highs', 'true')}`);
/** For each of `symbols`, or each that has stops: its highest `stop`, its lowest `target` and its trails' lowest `high`. */
export const nearestLevels = (db, symbols) => (symbols ? db.query(OF_SOME, [symbols]) : db.query(OF_ALL));

/** Trails change one transaction at a time, so their numbers commit in order and none is joined as it is dropped. */
const changeTrails = (db, statements, values) =>
  db.transaction(async () => {
    await db.lock('trails');
    for (const statement of statements) await db.query(statement, values);
  });

const START_TRAIL = `
  WITH numbered AS (
    UPDATE stops SET trail_number = nextval('trail_numbers')
    WHERE id = $1 AND state = 'armed' AND trail_pct IS NOT NULL AND trail_number IS NULL RETURNING *)
  INSERT INTO trail_highs (symbol, first_number, last_number, high, tightest_pct, since)
  SELECT symbol, trail_number, trail_number, high_price, trail_pct, armed_at FROM numbered`;
const TIGHTEN_TRAIL = `
  UPDATE trail_highs trail SET tightest_pct = trail_pct FROM stops
  WHERE id = $1 AND trail_pct < tightest_pct AND trail.symbol = stops.symbol
    AND trail.first_number = ${ofOwnTrail('first_number')}`;
/** Has a trailing stop followed, in the transaction that sets or changes it. */
export const joinTrail = (db, id) => changeTrails(db, [START_TRAIL, TIGHTEN_TRAIL], [id]);

// Each unbroken run of the rows that reach the new high becomes its first row.
const RAISE_TRAILS = `
  WITH reached AS (
    SELECT first_number, last_number, tightest_pct, (
      SELECT high <= $2::numeric AND since <= $3 FROM trail_highs
      WHERE symbol = $1 AND first_number < trail.first_number ORDER BY first_number DESC LIMIT 1) IS TRUE AS continues
    FROM trail_highs trail WHERE symbol = $1 AND high <= $2::numeric AND since <= $3),
  runs AS (
    SELECT first, max(last_number) AS last, min(tightest_pct) AS tightest
    FROM (SELECT *, max(first_number) FILTER (WHERE NOT continues) OVER (ORDER BY first_number) AS first FROM reached) led
    GROUP BY first),
  dropped AS (
    DELETE FROM trail_highs
    WHERE symbol = $1 AND first_number = ANY(ARRAY(SELECT first_number FROM reached WHERE continues)))
  INSERT INTO trail_highs (symbol, first_number, last_number, high, tightest_pct, since)
  SELECT $1, first, last, $2::numeric, tightest, $3 FROM runs
  ON CONFLICT (symbol, first_number) DO UPDATE
    SET last_number = excluded.last_number, high = excluded.high, tightest_pct = excluded.tightest_pct`;
/** Raises the trails that were set by `seenAt` to the price `last`. */
export const raiseTrails = (db, { symbol, last }, seenAt) => changeTrails(db, [RAISE_TRAILS], [symbol, last, seenAt]);

const WAS_REACHED = `symbol = $1 AND ${TIGHTEST_LEVEL} >= $2::numeric`;
const TIGHTEST = `(SELECT min(trail_pct) FROM stops WHERE ${FOLLOWS_TRAIL})`;
const LOOSEN_TRAILS = [
  `DELETE FROM trail_highs trail WHERE ${WAS_REACHED} AND NOT EXISTS (SELECT FROM stops WHERE ${FOLLOWS_TRAIL} OFFSET 0)`,
  `UPDATE trail_highs trail SET tightest_pct = coalesce(${TIGHTEST}, tightest_pct) WHERE ${WAS_REACHED}`,
];
/** Has the trails that a price has reached forget their stops that have ended. */
export const loosenTrails = (db, { symbol, fallenTo }) => changeTrails(db, LOOSEN_TRAILS, [symbol, fallenTo]);

// If a consolidation is entered late, its new prices have already raised the highs that they reached.
const RESCALE_TRAILS = `
  UPDATE trail_highs SET high = round(high * $2::numeric / $3::numeric, ${PRICE_PLACES}), since = $4
  WHERE symbol = $1 AND ($5::timestamptz IS NULL OR since <= $5 AND ($2::numeric < $3::numeric OR high < $6::numeric))`;
export const rescaleTrails = (db, { symbol, ratio, repriced_at }, { now, last }) =>
  changeTrails(db, [RESCALE_TRAILS], [symbol, ratio.from, ratio.to, now, repriced_at, last]);
