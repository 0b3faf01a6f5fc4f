import { DataTypes } from 'sequelize';
import { BIGINT, idOf, INSTANT, INTEGER, key, serialKey, STAMP, table, TEXT, UUID, withDefault } from '#platform/db';

export const models = {
  FixSession: table('fix_sessions', {
    name: key(TEXT),
    holder: UUID,
    run: INTEGER,
    next_in: INTEGER,
    next_out: INTEGER,
    reset_at: INSTANT,
    heard_at: INSTANT,
    gap_causes: { type: DataTypes.ARRAY(TEXT) },
    gap_since: INSTANT,
  }),
  FixMessage: table('fix_messages', {
    id: serialKey(),
    session: TEXT,
    type: TEXT,
    body: TEXT,
    order_id: TEXT,
    client_number: BIGINT,
    venue_order_id: TEXT,
    state: withDefault(TEXT, 'staged'),
    run: INTEGER,
    seq: INTEGER,
    sending_time: TEXT,
    staged_at: STAMP,
  }),
  VenueAccount: table('venue_accounts', {
    account_id: key(idOf('Account')),
    venue: key(TEXT),
    number: TEXT,
    set_at: INSTANT,
  }),
};
