// One statement, so that a sale is never in both figures.
const RESULTS = `SELECT
  (SELECT coalesce(sum(cost_aud), 0) FROM parcels WHERE account_id = $1 AND symbol LIKE '%-USD') AS cost_aud,
  (SELECT coalesce(sum(proceeds_aud - cost_aud), 0) FROM disposals WHERE account_id = $1 AND symbol LIKE '%-USD') AS realised_aud`;
export const cryptoResults = (db, accountId) => db.one(RESULTS, [accountId]);

const LIMITED = `
  SELECT accounts.*, limit_pct, is_past FROM strategy_limits JOIN accounts ON accounts.id = account_id
  WHERE is_past OR EXISTS (SELECT FROM positions WHERE account_id = accounts.id AND symbol LIKE '%-USD' AND qty > 0)`;
export const limitedAccounts = db => db.query(LIMITED);
