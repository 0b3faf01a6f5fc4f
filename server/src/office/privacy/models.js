import { BLOB, idOf, INSTANT, key, serial, table, TEXT } from '#platform/db';

export const models = {
  DeletionRequest: table('deletion_requests', {
    user_id: key(idOf('User')),
    seq: serial(),
    earlier_status: TEXT,
    requested_at: INSTANT,
    completed_at: INSTANT,
    completed_by: TEXT,
  }),
  RetainedRecord: table('retained_records', {
    user_id: key(idOf('User')),
    email_digest: TEXT,
    sealed: BLOB,
    purge_at: INSTANT,
  }),
};
