const REMAINS = `
  SELECT accounts.*,
    ARRAY(SELECT symbol FROM positions WHERE account_id = accounts.id AND qty <> 0 ORDER BY symbol) AS symbols,
    (SELECT count(*)::int FROM orders WHERE account_id = accounts.id AND ended_at IS NULL) AS open_orders,
    ARRAY(SELECT DISTINCT symbol FROM corporate_actions action
          WHERE applied_at IS NULL AND 0 < (
            SELECT sum(qty) FROM movements
            WHERE account_id = accounts.id AND symbol = action.symbol AND at < (action.terms ->> 'entitled_before')::timestamptz)) AS payers,
    (SELECT json_object_agg(currency, (available + held)::text ORDER BY currency) FROM cash_balances
     WHERE account_id = accounts.id AND (available <> 0 OR held <> 0)) AS cash
  FROM accounts WHERE id = ANY($1::uuid[]) AND type <> 'paper' ORDER BY created_at`;

/** One statement, so that money on its way from one place to another is seen in one of them. */
export const remainsOf = (db, accountIds) => db.query(REMAINS, [accountIds]);
