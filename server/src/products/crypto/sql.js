// Coins that were moved in can have an unknown cost.
const known = total => `CASE WHEN count(*) = count(cost_aud) THEN coalesce(sum(${total}), 0) END`;

// One statement, so that a sale is never in both figures.
const RESULTS = `SELECT
  (SELECT ${known('cost_aud')} FROM parcels WHERE account_id = $1 AND symbol LIKE '%-USD') AS cost_aud,
  (SELECT ${known('proceeds_aud - cost_aud')} FROM disposals WHERE account_id = $1 AND symbol LIKE '%-USD') AS realised_aud`;
export const cryptoResults = (db, accountId) => db.one(RESULTS, [accountId]);

const LIMITED = `
  SELECT accounts.*, limit_pct, is_past FROM strategy_limits JOIN accounts ON accounts.id = account_id
  WHERE is_past OR EXISTS (SELECT FROM held_elsewhere WHERE account_id = accounts.id)
    OR EXISTS (SELECT FROM positions WHERE account_id = accounts.id AND symbol LIKE '%-USD' AND qty > 0)`;
export const limitedAccounts = db => db.query(LIMITED);

const DECLARED = "SELECT DISTINCT coin ->> 'symbol' AS symbol FROM held_elsewhere, jsonb_array_elements(coins) coin";
export const declaredCoins = db => db.query(DECLARED);
