import { idOf, INSTANT, key, table, TEXT, uuidKey } from '#platform/db';

export const models = {
  Reviewer: table('reviewers', {
    id: uuidKey(),
    email: TEXT,
    password_hash: TEXT,
    created_at: INSTANT,
  }),
  ReviewerSession: table('reviewer_sessions', {
    digest: key(TEXT),
    reviewer_id: idOf('Reviewer'),
    expires_at: INSTANT,
  }),
};
