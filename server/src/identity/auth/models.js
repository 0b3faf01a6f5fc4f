import { idOf, INSTANT, INTEGER, key, table, TEXT, uuidKey, withDefault } from '#platform/db';

export const models = {
  User: table('users', { id: uuidKey(), email: TEXT, status: withDefault(TEXT, 'new'), created_at: INSTANT }),
  Login: table('logins', { user_id: key(idOf('User')), password_hash: TEXT, reset_at: INSTANT }),
  OneTimeCode: table('one_time_codes', { holder: key(TEXT), digest: TEXT, tries: INTEGER, expires_at: INSTANT }),
  Session: table('sessions', {
    id: uuidKey(),
    user_id: idOf('User'),
    name: TEXT,
    platform: TEXT,
    serial: INTEGER,
    previous_serial: INTEGER,
    retry_key: TEXT,
    created_at: INSTANT,
    last_seen_at: INSTANT,
    expires_at: INSTANT,
  }),
};
