import { BOOLEAN, DAY, DECIMAL, INSTANT, JSONB, key, serial, TEXT, UUID, uuidKey } from '../db/columns.js';

export function defineCryptoModels(db) {
  db.define('CryptoDeclaration', 'crypto_declarations', {
    account_id: key(UUID),
    date: key(DAY),
    declared_at: INSTANT,
    statements: JSONB,
    warning_version: TEXT,
  });

  db.define('StrategyLimit', 'strategy_limits', { account_id: key(UUID), limit_pct: DECIMAL, is_past: BOOLEAN });

  db.define('ProviderReconciliation', 'provider_reconciliations', {
    id: uuidKey(),
    seq: serial(),
    as_at: INSTANT,
    filename: TEXT,
    lines: JSONB,
    actor: TEXT,
    created_at: INSTANT,
  });
}
