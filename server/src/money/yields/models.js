import { DAY, DECIMAL, idOf, key, table, TEXT, UUID } from '#platform/db';

export const models = {
  YieldAccount: table('yield_accounts', {
    account_id: key(idOf('Account')),
    user_id: UUID,
    accrued_until: DAY,
  }),
  YieldDay: table('yield_days', {
    account_id: key(UUID),
    date: key(DAY),
    currency: key(TEXT),
    balance: DECIMAL,
    rate_pct: DECIMAL,
    amount: DECIMAL,
  }),
};
