export const HELD_FOR_TRANSFERS = `
  SELECT account_id, symbol AS asset, false AS is_cash, qty AS amount FROM holding_transfers
  WHERE direction = 'out' AND status = 'pending'`;
