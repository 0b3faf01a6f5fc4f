import { BOOLEAN, DAY, DECIMAL, idOf, INSTANT, JSONB, key, table, TEXT } from '#platform/db';

export const models = {
  CryptoDeclaration: table('crypto_declarations', {
    account_id: key(idOf('Account')),
    date: key(DAY),
    declared_at: INSTANT,
    statements: JSONB,
    warning_version: TEXT,
  }),
  StrategyLimit: table('strategy_limits', { account_id: key(idOf('Account')), limit_pct: DECIMAL, is_past: BOOLEAN }),
};
