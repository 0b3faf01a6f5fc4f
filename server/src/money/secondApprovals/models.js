import { idOf, INSTANT, JSONB, serial, table, TEXT, UUID, uuidKey } from '#platform/db';

export const models = {
  SecondApproval: table('second_approvals', {
    id: uuidKey(),
    seq: serial(),
    account_id: idOf('Account'),
    kind: TEXT,
    summary: TEXT,
    member_id: UUID,
    terms: JSONB,
    status: TEXT,
    asked_by: UUID,
    decided_by: UUID,
    created_at: INSTANT,
    expires_at: INSTANT,
    ended_at: INSTANT,
  }),
};
