// An association cannot join on two columns.
const EXPIRING = `
  SELECT accounts.id, accounts.user_id, type, entity_name, symbol, qty, declined_at
  FROM positions JOIN instruments USING (symbol) LEFT JOIN option_expiries USING (account_id, symbol)
  JOIN accounts ON accounts.id = account_id
  WHERE qty > 0 AND expiry <= $1 AND ($2::uuid IS NULL OR account_id = $2) ORDER BY expiry, symbol`;
export const expiringPositions = (db, latestExpiry, accountId = null) => db.query(EXPIRING, [latestExpiry, accountId]);

// Closed positions move too: a held contract may be about to take the symbol that their history is under.
// A contract that was bought only after a split's date is already a new one.
const HOLDERS = `
  SELECT account_id AS id, user_id, array_agg(symbol) AS symbols FROM positions JOIN accounts ON accounts.id = account_id
  WHERE symbol = ANY($1::text[]) AND last_seq > 0 AND NOT EXISTS (SELECT FROM command_keys WHERE key = $2 || account_id)
    AND (qty = 0 OR 0 <> (
      SELECT sum(qty) FROM movements WHERE account_id = accounts.id AND symbol = positions.symbol AND at < $3))
  GROUP BY account_id, user_id HAVING bool_or(qty <> 0)`;
/** The accounts with no command under `keyStart` yet, each with those of the `symbols` that it must move. */
export const unadjustedHolders = (db, symbols, keyStart, cutOff) => db.query(HOLDERS, [symbols, keyStart, cutOff]);

// Cover counts even when its contracts have been sold, since it must be released.
const UNDECIDED = `
  SELECT accounts.id, accounts.user_id, type, array_agg(symbol ORDER BY symbol) AS symbols
  FROM positions JOIN instruments USING (symbol) JOIN accounts ON accounts.id = account_id, LATERAL (
    SELECT coalesce(sum(qty) FILTER (WHERE is_final), 0) AS claimed, bool_or(NOT is_final) AS has_cover
    FROM option_exercises WHERE account_id = accounts.id AND symbol = positions.symbol AND settled_at IS NULL) claims
  WHERE expiry <= $1 AND (qty > claimed OR has_cover)
    AND (qty > 0 OR symbol IN (SELECT symbol FROM option_exercises WHERE settled_at IS NULL))
  GROUP BY accounts.id`;
export const undecidedHolders = (db, latestExpiry) => db.query(UNDECIDED, [latestExpiry]);

const ENDED = `
  DELETE FROM option_expiries expiry WHERE NOT EXISTS (
    SELECT FROM positions WHERE account_id = expiry.account_id AND symbol = expiry.symbol AND qty > 0)`;
/** A choice is about one holding, and must not bind a later purchase of the same contract. */
export const forgetEndedExpiries = db => db.query(ENDED);

// Its key is given up, so that the same trouble can be raised again. One whose contracts lapsed is left for a person.
const RESOLVE_UNSOLD = `
  UPDATE exceptions SET resolved_at = $1, resolved_by = 'Brolga', key = NULL,
    resolution = 'The contracts were sold, or covered for exercise.'
  FROM positions, LATERAL (
    SELECT coalesce(sum(qty) FILTER (WHERE settled_at IS NULL), 0) AS qty, bool_or(kind = 'lapse') AS has_lapsed
    FROM option_exercises WHERE account_id = positions.account_id AND symbol = positions.symbol) claims
  WHERE resolved_at IS NULL AND kind = 'option_unsold' AND positions.account_id = exceptions.account_id
    AND key = concat_ws(' ', $2::text, positions.account_id, symbol)
    AND positions.qty <= claims.qty AND has_lapsed IS NOT TRUE`;
export const resolveUnsold = (db, keyStart, now) => db.query(RESOLVE_UNSOLD, [now, keyStart]);

export const HELD_FOR_EXERCISE = `
  SELECT account_id, held.asset, held.is_cash, held.amount
  FROM option_exercises, LATERAL (VALUES
    (symbol, false, CASE WHEN is_final THEN qty END), (underlying, false, held_shares), ('USD', true, held_cash))
    AS held (asset, is_cash, amount)
  WHERE settled_at IS NULL AND held.amount > 0`;
