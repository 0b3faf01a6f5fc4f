import { idOf, INSTANT, serial, table, TEXT, uuidKey } from '#platform/db';

export const models = {
  Notification: table('notifications', {
    id: uuidKey(),
    seq: serial(),
    user_id: idOf('User'),
    account_id: idOf('Account'),
    key: TEXT,
    kind: TEXT,
    title: TEXT,
    body: TEXT,
    link: TEXT,
    created_at: INSTANT,
    read_at: INSTANT,
    shown_at: INSTANT,
    mail_due_at: INSTANT,
  }),
};
