import { BOOLEAN, idOf, INSTANT, JSONB, table, TEXT, uuidKey, withDefault } from '#platform/db';

export const models = {
  Account: table('accounts', {
    id: uuidKey(),
    user_id: idOf('User'),
    members: withDefault(JSONB, {}),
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
    closed_at: INSTANT,
  }),
};
