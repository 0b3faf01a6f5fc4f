/** This area's part of the audit's query of what is held. */
export const HELD_FOR_WITHDRAWALS = `
  SELECT account_id, currency AS asset, true AS is_cash, amount
  FROM transfers WHERE kind = 'withdraw' AND status = 'pending'`;
