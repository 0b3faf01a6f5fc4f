import { DECIMAL, INSTANT, TEXT, UUID, uuidKey, withDefault } from '../db/columns.js';

export function defineOptionModels(db) {
  db.define('OptionExercise', 'option_exercises', {
    id: uuidKey(),
    account_id: UUID,
    user_id: UUID,
    symbol: TEXT,
    underlying: TEXT,
    venue: TEXT,
    kind: TEXT,
    qty: DECIMAL,
    held_cash: withDefault(DECIMAL, '0'),
    held_shares: withDefault(DECIMAL, '0'),
    due_at: INSTANT,
    sent_at: INSTANT,
    task_id: UUID,
    exercised_qty: DECIMAL,
    settled_at: INSTANT,
  });
}
