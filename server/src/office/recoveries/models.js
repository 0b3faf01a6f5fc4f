import { BOOLEAN, idOf, INSTANT, JSONB, serial, table, TEXT, uuidKey } from '#platform/db';

export const models = {
  Recovery: table('recoveries', {
    id: uuidKey(),
    seq: serial(),
    user_id: idOf('User'),
    email: TEXT,
    removes_authenticator: BOOLEAN,
    is_taken_over: BOOLEAN,
    status: TEXT,
    checks: JSONB,
    created_at: INSTANT,
    ready_at: INSTANT,
    expires_at: INSTANT,
    ended_at: INSTANT,
  }),
};
