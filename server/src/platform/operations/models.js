import { INSTANT, JSONB, serialKey, table, TEXT } from '#platform/db';

export const models = {
  OperationsLogEntry: table('operations_log', {
    id: serialKey(),
    at: INSTANT,
    actor: TEXT,
    action: TEXT,
    subject: TEXT,
    detail: JSONB,
  }),
};
