import { BLOB, INSTANT, key, serial, TEXT, UUID } from '../db/columns.js';

export function definePrivacyModels(db) {
  db.define('DeletionRequest', 'deletion_requests', {
    user_id: key(UUID),
    seq: serial(),
    earlier_status: TEXT,
    requested_at: INSTANT,
    completed_at: INSTANT,
    completed_by: TEXT,
  });

  db.define('RetainedRecord', 'retained_records', {
    user_id: key(UUID),
    email_digest: TEXT,
    sealed: BLOB,
    purge_at: INSTANT,
  });
}
