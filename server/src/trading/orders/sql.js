/** A draft's `terms` beside its account's columns. The join runs through the JSON, and every submit waits for it. */
export const unplacedDraft = (db, id) =>
  db.one(
    `SELECT draft.terms, accounts.* FROM order_drafts draft JOIN accounts ON accounts.id = (draft.terms ->> 'account_id')::uuid
     WHERE draft.id = $1 AND NOT EXISTS (SELECT FROM orders WHERE orders.id = $1)`,
    [id],
  );

export const HELD_PROCEEDS = `
  SELECT account_id, pay_currency AS asset, true AS is_cash, pay_total AS amount FROM orders WHERE holds_proceeds`;
