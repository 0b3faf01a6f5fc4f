/** What the instrument that had the name `symbol` when `action` was applied is called today. */
const nameNow = symbol => `
  WITH RECURSIVE names AS (
    SELECT ${symbol} AS symbol, action.applied_at, action.seq
    UNION ALL SELECT renamed.* FROM names, LATERAL (
      SELECT terms ->> 'new_symbol', applied_at, seq FROM corporate_actions
      WHERE kind = 'symbol_change' AND symbol = names.symbol AND (applied_at, seq) > (names.applied_at, names.seq)
      ORDER BY applied_at, seq LIMIT 1) renamed)
  SELECT symbol FROM names ORDER BY applied_at DESC, seq DESC LIMIT 1`;
const SYMBOL_NOW = nameNow('action.symbol');
const WITH_NAMES_NOW = `
  SELECT action.*, (${SYMBOL_NOW}) AS symbol_now, (${nameNow("action.terms ->> 'into'")}) AS into_now FROM corporate_actions action`;
export const withNamesNow = (db, id) => db.one(`${WITH_NAMES_NOW} WHERE id = $1`, [id]);

/** Whether the applied `action` is in the instrument called `symbol`, through any symbol changes since. */
const actionConcerns = symbol => `${symbol} IN (action.symbol, (${SYMBOL_NOW}))`;

const SPLITS_SINCE = `
  SELECT price_splits.*, terms ->> 'price' AS fraction_price FROM price_splits JOIN corporate_actions action ON action.id = action_id
  WHERE kind = 'split' AND effective_at > $2 AND ${actionConcerns('$1::text')} ORDER BY effective_at`;
/** The applied splits that took effect after a trade at `tradedAt`. */
export const splitsSince = (db, symbol, tradedAt) => db.query(SPLITS_SINCE, [symbol, tradedAt]);

// Nothing from before a paper account's reset reaches it.
const isNotResetSince = instant => `(accounts.type <> 'paper' OR NOT EXISTS (
  SELECT FROM ledger_entries WHERE account_id = accounts.id AND kind IN ('paper_balance', 'paper_reset') AND at >= ${instant}))`;

const CUT_OFF = "coalesce(terms ->> 'entitled_before', terms ->> 'effective_at')::timestamptz";

// An action that is under way may have counted its holders before the trade changed, so it finishes first.
const CHANGED_TRADES = `
  SELECT trade.*, to_json(accounts) AS account, (
    SELECT coalesce(json_agg(action ORDER BY ${CUT_OFF}, seq), '[]') FROM (${WITH_NAMES_NOW}
      WHERE applied_at IS NOT NULL AND reversal_reason IS NULL
        AND (${CUT_OFF} > traded_at OR kind IN ('takeover', 'worthless')) OFFSET 0) action
    WHERE CASE WHEN kind IN ('dividend', 'distribution') THEN accounts.type <> 'paper' AND trade.symbol IN (symbol, symbol_now)
      ELSE trade.symbol = symbol_now AND ${isNotResetSince('traded_at')} END) AS actions
  FROM changed_trades trade JOIN accounts ON accounts.id = account_id
  WHERE account_id = coalesce($3, account_id) AND NOT EXISTS (
    SELECT FROM corporate_actions WHERE trade.symbol IN (symbol, terms ->> 'new_symbol') AND applied_at IS NULL AND due_at <= $1)
  LIMIT $2`;
export const changedTrades = (db, now, limit, accountId) => db.query(CHANGED_TRADES, [now, limit, accountId]);

const IN_ACTION = `
  SELECT accounts.id, user_id FROM positions JOIN accounts ON accounts.id = account_id, corporate_actions action
  WHERE positions.symbol = $2 AND action.id = $1 AND (qty > 0 AND action.kind IN ('takeover', 'worthless')
    OR ${isNotResetSince('$3')} AND (qty > 0 OR EXISTS (
      SELECT FROM movements WHERE account_id = accounts.id AND symbol = $2 AND at >= $3)))`;
/** The accounts, paper ones too, that may have held `symbol` at a capital action's cut-off. */
export const accountsInAction = (db, id, symbol, cutOff) => db.query(IN_ACTION, [id, symbol, cutOff]);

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

const REVERSED_PAYMENTS = `${WITH_NAMES_NOW}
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
