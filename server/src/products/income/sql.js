const COMING = `
  SELECT action.*, held.qty FROM corporate_actions action, LATERAL (
    SELECT sum(qty) AS qty FROM movements
    WHERE account_id = $1 AND symbol = action.symbol AND at < (action.terms ->> 'entitled_before')::timestamptz) held
  WHERE kind IN ('dividend', 'distribution') AND applied_at IS NULL AND held.qty > 0`;
/** The payments still to be made on an account's units, each with the `qty` that earns it so far. */
export const comingPayments = (db, accountId) => db.query(COMING, [accountId]);

const PAID = `
  SELECT income.*, coalesce(dividends.symbol, income.symbol) AS symbol_now, action.is_special, terms ->> 'label' AS label
  FROM income JOIN corporate_actions action ON action.id = action_id LEFT JOIN dividends USING (action_id)
  WHERE account_id = $1 AND income.reversed_at IS NULL`;
export const paidIncome = (db, accountId) => db.query(PAID, [accountId]);
