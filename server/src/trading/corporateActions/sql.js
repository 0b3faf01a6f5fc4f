const SYMBOL_NOW = `
  WITH RECURSIVE names AS (
    SELECT action.symbol, action.applied_at, action.seq
    UNION ALL SELECT renamed.* FROM names, LATERAL (
      SELECT terms ->> 'new_symbol', applied_at, seq FROM corporate_actions
      WHERE kind = 'symbol_change' AND symbol = names.symbol AND (applied_at, seq) > (names.applied_at, names.seq)
      ORDER BY applied_at, seq LIMIT 1) renamed)
  SELECT symbol FROM names ORDER BY applied_at DESC, seq DESC LIMIT 1`;

/** Whether the applied `action` is in the instrument called `symbol`, through any symbol changes since. */
const actionConcerns = symbol => `${symbol} IN (action.symbol, (${SYMBOL_NOW}))`;

const SPLITS_SINCE = `
  SELECT price_splits.* FROM price_splits JOIN corporate_actions action ON action.id = action_id
  WHERE kind = 'split' AND effective_at > $2 AND ${actionConcerns('$1::text')} ORDER BY effective_at`;
/** The applied splits that took effect after a trade at `tradedAt`. */
export const splitsSince = (db, symbol, tradedAt) => db.query(SPLITS_SINCE, [symbol, tradedAt]);

// A payment that is under way may have counted its holders before the trade changed, so it finishes first.
const CHANGED_TRADES = `
  SELECT trade.*, to_json(accounts) AS account, (
    SELECT coalesce(json_agg(action), '[]') FROM corporate_actions action
    WHERE applied_at IS NOT NULL AND reversal_reason IS NULL
      AND (terms ->> 'entitled_before')::timestamptz > traded_at AND ${actionConcerns('trade.symbol')}) AS payments
  FROM changed_trades trade JOIN accounts ON accounts.id = account_id
  WHERE NOT EXISTS (
    SELECT FROM corporate_actions WHERE trade.symbol IN (symbol, terms ->> 'new_symbol') AND applied_at IS NULL AND due_at <= $1)
  LIMIT $2`;
export const changedTrades = (db, now, limit) => db.query(CHANGED_TRADES, [now, limit]);

const HOLDERS = `
  SELECT accounts.*, held.qty
  FROM positions JOIN accounts ON accounts.id = account_id,
    LATERAL (SELECT sum(qty) AS qty FROM movements WHERE account_id = accounts.id AND symbol = $1 AND at < $2) held
  WHERE symbol = $1 AND type <> 'paper' AND held.qty > 0`;
/** The real accounts that held units at `instant`, each with its `qty`. */
export const holdersAt = (db, symbol, instant = 'infinity') => db.query(HOLDERS, [symbol, instant]);

// An ex-date's cut-off is up to five days before its midnight in UTC, so this may give a few too many.
const IMPORTED_WHILE_HELD = `
  SELECT id, symbol FROM dividends WHERE action_id IS NULL AND EXISTS (
    SELECT FROM positions JOIN accounts ON accounts.id = account_id, LATERAL (
      SELECT min(at) AS first_at, max(at) AS last_at FROM movements
      WHERE account_id = accounts.id AND symbol = positions.symbol) moved
    WHERE positions.symbol = dividends.symbol AND type <> 'paper'
      AND first_at < ex_date + 1 AND (qty > 0 OR last_at > ex_date - 5))`;
export const importedWhileHeld = db => db.query(IMPORTED_WHILE_HELD);

const REVERSED_PAYMENTS = `
  SELECT action.*, (${SYMBOL_NOW}) AS symbol_now FROM corporate_actions action
  WHERE kind IN ('dividend', 'distribution') AND reversal_reason IS NOT NULL ORDER BY seq`;
export const reversedPayments = db => db.query(REVERSED_PAYMENTS);

// An order that filled nothing is renamed too, since its fill may yet be reported.
const TOUCHED = `
  SELECT accounts.id, user_id FROM positions JOIN accounts ON accounts.id = account_id
  WHERE symbol = $1 AND (qty <> 0 OR ($2 AND last_seq > 0)
    OR EXISTS (SELECT FROM movements WHERE account_id = accounts.id AND symbol = $1 AND at >= $3))
  UNION SELECT account_id, user_id FROM orders WHERE $2 AND symbol = $1 AND sent_at IS NOT NULL`;
export const touchedAccounts = (db, symbol, isRename, since) => db.query(TOUCHED, [symbol, isRename, since]);

const HELD_FOR_EXERCISE = `
  SELECT FROM option_exercises
  WHERE settled_at IS NULL AND (underlying = $1 AND held_shares > 0 OR symbol = $1 AND is_final) LIMIT 1`;
export const isHeldForExercise = (db, symbol) => db.one(HELD_FOR_EXERCISE, [symbol]).then(Boolean);

// Positions have an index by symbol, which movements lack.
const LAST_MOVED = `
  SELECT max(at) AS at FROM positions JOIN movements USING (account_id, symbol) WHERE symbol = $1 AND cause <> 'paper_reset'`;
export const lastMovedAt = async (db, symbol) => (await db.one(LAST_MOVED, [symbol])).at;

export const addMissingTerms = (db, id, terms) =>
  db.one('UPDATE corporate_actions SET terms = $2::jsonb || terms WHERE id = $1 RETURNING *', [id, terms]);

export const withdrawUnlessDue = (db, id, now) =>
  db.one('DELETE FROM corporate_actions WHERE id = $1 AND due_at > $2 RETURNING *', [id, now]);
