import { BOOLEAN, DECIMAL, INSTANT, INTEGER, key, TEXT, UUID, uuidKey, withDefault } from '../db/columns.js';

export function defineOptionModels(db) {
  db.define('OptionExercise', 'option_exercises', {
    id: uuidKey(),
    account_id: UUID,
    user_id: UUID,
    symbol: TEXT,
    underlying: TEXT,
    venue: TEXT,
    kind: TEXT,
    is_final: BOOLEAN,
    qty: DECIMAL,
    held_cash: withDefault(DECIMAL, '0'),
    held_shares: withDefault(DECIMAL, '0'),
    due_at: INSTANT,
    sent_at: INSTANT,
    task_id: UUID,
    exercised_qty: DECIMAL,
    settled_at: INSTANT,
  });

  db.define('OptionExpiry', 'option_expiries', {
    account_id: key(UUID),
    symbol: key(TEXT),
    user_id: UUID,
    declined_at: INSTANT,
    sale_id: UUID,
    sale_tries: withDefault(INTEGER, 0),
  });

  db.define('AdjustedOption', 'adjusted_options', { symbol: key(TEXT), volatility: DECIMAL });
}
