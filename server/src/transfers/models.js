import { BOOLEAN, DECIMAL, INSTANT, key, serial, TEXT, UUID, uuidKey, withDefault } from '../db/columns.js';

export function defineTransferModels(db) {
  const owned = () => ({ id: uuidKey(), seq: serial(), account_id: UUID, user_id: UUID, currency: TEXT, status: TEXT });

  db.define('DepositReference', 'deposit_references', { account_id: key(UUID), reference: TEXT });

  db.define('BankAccount', 'bank_accounts', {
    ...owned(),
    holder_name: TEXT,
    bank_code: TEXT,
    number: TEXT,
    rejection: TEXT,
    created_at: INSTANT,
  });

  db.define('Transfer', 'transfers', {
    ...owned(),
    kind: TEXT,
    method: TEXT,
    amount: DECIMAL,
    failure_reason: TEXT,
    to_amount: DECIMAL,
    to_currency: TEXT,
    fee: DECIMAL,
    fx_rate: DECIMAL,
    bank_account_id: UUID,
    batch_id: UUID,
    created_at: INSTANT,
    ended_at: INSTANT,
    paid_at: INSTANT,
    is_void: withDefault(BOOLEAN, false),
  });
}
