import { BOOLEAN, DAY, DECIMAL, idOf, INSTANT, JSONB, key, table, TEXT, UUID } from '#platform/db';

export const models = {
  CryptoDeclaration: table('crypto_declarations', {
    account_id: key(idOf('Account')),
    date: key(DAY),
    declared_at: INSTANT,
    declarant: TEXT,
    statements: JSONB,
    warning_version: TEXT,
  }),
  HeldElsewhere: table('held_elsewhere', {
    account_id: key(idOf('Account')),
    as_at: key(DAY),
    coins: JSONB,
    other_assets_aud: DECIMAL,
    evidence: JSONB,
    approved_by: UUID,
    declarant: TEXT,
    declared_at: INSTANT,
  }),
  StrategyLimit: table('strategy_limits', { account_id: key(idOf('Account')), limit_pct: DECIMAL, is_past: BOOLEAN }),
};
