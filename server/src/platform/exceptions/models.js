import { INSTANT, JSONB, serial, table, TEXT, UUID, uuidKey } from '#platform/db';

export const models = {
  Exception: table('exceptions', {
    id: uuidKey(),
    seq: serial(),
    key: TEXT,
    kind: TEXT,
    message: TEXT,
    account_id: UUID,
    order_id: UUID,
    detail: JSONB,
    raised_at: INSTANT,
    resolved_at: INSTANT,
    resolved_by: TEXT,
    resolution: TEXT,
  }),
};
