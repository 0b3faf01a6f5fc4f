const CLOSED_BUT_NOT_EMPTY = `
  SELECT * FROM accounts WHERE closed_at IS NOT NULL AND (
    EXISTS (SELECT FROM cash_balances WHERE account_id = accounts.id AND available <> 0)
    OR EXISTS (SELECT FROM positions WHERE account_id = accounts.id AND qty <> 0))
  LIMIT 100`;

export const closedButNotEmpty = db => db.query(CLOSED_BUT_NOT_EMPTY);
