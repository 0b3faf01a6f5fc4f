import { DECIMAL, idOf, INSTANT, serial, table, TEXT, uuidKey } from '#platform/db';

export const models = {
  Alert: table('alerts', {
    id: uuidKey(),
    seq: serial(),
    user_id: idOf('User'),
    symbol: TEXT,
    direction: TEXT,
    level: DECIMAL,
    state: TEXT,
    created_at: INSTANT,
    armed_at: INSTANT,
    outdated_price: DECIMAL,
    fired_at: INSTANT,
    fired_price: DECIMAL,
  }),
};
