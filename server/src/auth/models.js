import { INSTANT, INTEGER, key, TEXT, UUID, uuidKey } from '../db/columns.js';

export function defineAuthModels(db) {
  db.define('Login', 'logins', { user_id: key(UUID), password_hash: TEXT, reset_at: INSTANT });

  db.define('OneTimeCode', 'one_time_codes', { holder: key(TEXT), digest: TEXT, tries: INTEGER, expires_at: INSTANT });

  db.define('Session', 'sessions', {
    id: uuidKey(),
    user_id: UUID,
    name: TEXT,
    platform: TEXT,
    serial: INTEGER,
    previous_serial: INTEGER,
    retry_key: TEXT,
    created_at: INSTANT,
    last_seen_at: INSTANT,
    expires_at: INSTANT,
  });
}
