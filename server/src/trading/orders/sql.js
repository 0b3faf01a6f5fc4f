/** Each draft's `draft_id` and `terms` beside its account's columns. The join runs through the JSON, and every submit waits for it. */
export const unplacedDrafts = (db, ids) =>
  db.prepared(
    `SELECT draft_id, found.* FROM unnest($1::uuid[]) draft_id, LATERAL (
       SELECT draft.terms, ${db.table('accounts').all} FROM order_drafts draft JOIN accounts ON accounts.id = (draft.terms ->> 'account_id')::uuid
       WHERE draft.id = draft_id AND NOT EXISTS (SELECT FROM orders WHERE orders.id = draft_id) OFFSET 0) found`,
    [ids],
  );

export const HELD_PROCEEDS = `
  SELECT account_id, pay_currency AS asset, true AS is_cash, pay_total AS amount FROM orders WHERE holds_proceeds`;
