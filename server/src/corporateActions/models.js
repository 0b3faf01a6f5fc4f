import { BOOLEAN, DAY, DECIMAL, INSTANT, JSONB, serial, TEXT, UUID, uuidKey, withDefault } from '../db/columns.js';

export function defineCorporateActionModels(db) {
  db.define('CorporateAction', 'corporate_actions', {
    id: uuidKey(),
    seq: serial(),
    kind: TEXT,
    symbol: TEXT,
    date: DAY,
    terms: JSONB,
    due_at: INSTANT,
    applied_at: INSTANT,
    is_special: withDefault(BOOLEAN, false),
    reversal_reason: TEXT,
    reversed_at: INSTANT,
  });

  db.define('Income', 'income', {
    id: uuidKey(),
    account_id: UUID,
    action_id: UUID,
    kind: TEXT,
    symbol: TEXT,
    qty: DECIMAL,
    per_unit: DECIMAL,
    currency: TEXT,
    gross: DECIMAL,
    withheld: DECIMAL,
    fx_rate: DECIMAL,
    gross_aud: DECIMAL,
    withheld_aud: DECIMAL,
    franked_aud: DECIMAL,
    franking_credit_aud: DECIMAL,
    ex_date: DAY,
    paid_at: INSTANT,
    reversed_at: INSTANT,
  });

  db.define('ChangedTrade', 'changed_trades', { id: uuidKey(), account_id: UUID, symbol: TEXT, traded_at: INSTANT });
}
