import { BOOLEAN, DECIMAL, idOf, INSTANT, INTEGER, key, table, TEXT, UUID, uuidKey, withDefault } from '#platform/db';

const CLAIM_COLUMNS = {
  id: uuidKey(),
  account_id: idOf('Account'),
  user_id: UUID,
  symbol: TEXT,
  underlying: TEXT,
  venue: TEXT,
  kind: TEXT,
  is_final: BOOLEAN,
  qty: DECIMAL,
  held_cash: withDefault(DECIMAL, '0'),
  held_shares: withDefault(DECIMAL, '0'),
  due_at: INSTANT,
  sent_at: INSTANT,
  task_id: UUID,
  exercised_qty: DECIMAL,
  settled_at: INSTANT,
};

export const models = {
  OptionExercise: table('option_exercises', CLAIM_COLUMNS, { scopes: { open: { where: { settled_at: null } } } }),
  OptionExpiry: table('option_expiries', {
    account_id: key(idOf('Account')),
    symbol: key(TEXT),
    user_id: UUID,
    declined_at: INSTANT,
    sale_id: UUID,
    sale_tries: withDefault(INTEGER, 0),
  }),
};
