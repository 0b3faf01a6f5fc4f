import { BIGINT, DAY, idOf, JSONB, key, table, TEXT } from '#platform/db';

export const models = {
  PerformanceMonth: table('performance_months', {
    account_id: key(idOf('Account')),
    last_day: key(DAY),
    entry_id: BIGINT,
    basis: TEXT,
    tally: JSONB,
    records: JSONB,
  }),
};
