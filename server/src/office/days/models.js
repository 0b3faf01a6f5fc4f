import { BOOLEAN, DAY, INSTANT, INTEGER, JSONB, key, serialKey, table, TEXT } from '#platform/db';

export const models = {
  FirstDay: table('first_day', { only_row: key(BOOLEAN), date: DAY }),
  Audit: table('audits', { id: serialKey(), problem_count: INTEGER, message: TEXT, created_at: INSTANT }),
  SignOff: table('sign_offs', {
    id: serialKey(),
    date: DAY,
    starts_at: INSTANT,
    midnight_at: INSTANT,
    ends_at: INSTANT,
    late_entries: INTEGER,
    checks: JSONB,
    note: TEXT,
    actor: TEXT,
    signed_at: INSTANT,
  }),
};
