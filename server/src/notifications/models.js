import { INSTANT, serial, TEXT, UUID, uuidKey } from '../db/columns.js';

export const defineNotification = db =>
  db.define('Notification', 'notifications', {
    id: uuidKey(),
    seq: serial(),
    user_id: UUID,
    account_id: UUID,
    key: TEXT,
    kind: TEXT,
    title: TEXT,
    body: TEXT,
    link: TEXT,
    created_at: INSTANT,
    read_at: INSTANT,
    shown_at: INSTANT,
    mail_due_at: INSTANT,
  });
