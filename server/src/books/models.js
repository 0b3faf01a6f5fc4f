import {
  BOOLEAN,
  DECIMAL,
  INSTANT,
  INTEGER,
  JSONB,
  key,
  serialKey,
  TEXT,
  UUID,
  uuidKey,
  withDefault,
} from '../db/columns.js';

const fromZero = () => withDefault(DECIMAL, '0');

export function defineBookModels(db) {
  db.define('User', 'users', { id: uuidKey(), email: TEXT, status: withDefault(TEXT, 'new'), created_at: INSTANT });

  db.define('Account', 'accounts', {
    id: uuidKey(),
    user_id: UUID,
    type: TEXT,
    entity_name: TEXT,
    entity_reg_no: TEXT,
    state: withDefault(TEXT, 'pending_review'),
    state_reason: TEXT,
    options_enabled: withDefault(BOOLEAN, false),
    crypto_enabled: withDefault(BOOLEAN, false),
    yield_enabled: withDefault(BOOLEAN, false),
    parcel_method: withDefault(TEXT, 'fifo'),
    created_at: INSTANT,
  });

  db.define('CashBalance', 'cash_balances', {
    account_id: key(UUID),
    currency: key(TEXT),
    available: fromZero(),
    held: fromZero(),
    accrued_yield: fromZero(),
    paid_yield: fromZero(),
    openings: withDefault(JSONB, {}),
  });

  db.define('LedgerEntry', 'ledger_entries', {
    id: serialKey(),
    account_id: UUID,
    contra: TEXT,
    asset: TEXT,
    is_cash: BOOLEAN,
    amount: DECIMAL,
    balance: DECIMAL,
    kind: TEXT,
    description: TEXT,
    ref_id: UUID,
    at: INSTANT,
    effective_at: INSTANT,
    settles_at: INSTANT,
  });

  db.define('Position', 'positions', {
    account_id: key(UUID),
    symbol: key(TEXT),
    qty: fromZero(),
    held_qty: fromZero(),
    cost: fromZero(),
    last_seq: withDefault(INTEGER, 0),
  });

  db.define('Movement', 'movements', {
    id: uuidKey(),
    account_id: UUID,
    symbol: TEXT,
    seq: INTEGER,
    kind: TEXT,
    cause: TEXT,
    qty: DECIMAL,
    amount: fromZero(),
    amount_aud: fromZero(),
    fx_rate: DECIMAL,
    lot: TEXT,
    method: TEXT,
    ratio: JSONB,
    ref_id: UUID,
    at: INSTANT,
  });

  db.define('Parcel', 'parcels', {
    id: key(UUID),
    account_id: UUID,
    symbol: TEXT,
    seq: INTEGER,
    lot: TEXT,
    acquired_at: INSTANT,
    qty: DECIMAL,
    cost_aud: DECIMAL,
  });

  db.define('Disposal', 'disposals', {
    movement_id: key(UUID),
    parcel_id: key(UUID),
    account_id: UUID,
    symbol: TEXT,
    acquired_at: INSTANT,
    disposed_at: INSTANT,
    qty: DECIMAL,
    cost_aud: DECIMAL,
    proceeds_aud: DECIMAL,
  });

  db.define('CommandKey', 'command_keys', { key: key(TEXT), digest: TEXT, at: INSTANT });
}
