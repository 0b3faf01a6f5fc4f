import { BLOB, idOf, INSTANT, INTEGER, key, table, TEXT, uuidKey, withDefault } from '#platform/db';

export const models = {
  User: table('users', { id: uuidKey(), email: TEXT, status: withDefault(TEXT, 'new'), created_at: INSTANT }),
  Login: table('logins', { user_id: key(idOf('User')), password_hash: TEXT, reset_at: INSTANT }),
  OneTimeCode: table('one_time_codes', { holder: key(TEXT), digest: TEXT, tries: INTEGER, expires_at: INSTANT }),
  KnownDevice: table('known_devices', { user_id: key(idOf('User')), digest: key(TEXT), expires_at: INSTANT }),
  Authenticator: table('authenticators', {
    user_id: key(idOf('User')),
    sealed_key: BLOB,
    begun_in: TEXT,
    last_step: INTEGER,
    added_at: INSTANT,
  }),
  RecoveryCode: table('recovery_codes', { user_id: key(idOf('User')), digest: key(TEXT) }),
  Session: table('sessions', {
    id: uuidKey(),
    user_id: idOf('User'),
    name: TEXT,
    platform: TEXT,
    serial: INTEGER,
    previous_serial: INTEGER,
    retry_key: TEXT,
    device_digest: TEXT,
    created_at: INSTANT,
    last_seen_at: INSTANT,
    expires_at: INSTANT,
  }),
};
