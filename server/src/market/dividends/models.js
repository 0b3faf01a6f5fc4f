import { BIGINT, BOOLEAN, DAY, DECIMAL, idOf, JSONB, table, TEXT, uuidKey } from '#platform/db';

export const models = {
  Dividend: table('dividends', {
    id: uuidKey(),
    action_id: idOf('CorporateAction'),
    symbol: TEXT,
    ex_date: DAY,
    is_special: BOOLEAN,
    pay_date: DAY,
    amount: DECIMAL,
    franked_pct: DECIMAL,
    franking_credit: DECIMAL,
    source: TEXT,
    saved_at: BIGINT,
  }),
  UnitChange: table('unit_changes', { id: uuidKey(), symbol: TEXT, date: DAY, ratio: JSONB }),
};
