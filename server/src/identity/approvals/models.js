import { BIGINT, BLOB, idOf, INSTANT, JSONB, key, table, TEXT, uuidKey, withDefault } from '#platform/db';

export const models = {
  ApprovalKey: table('approval_keys', {
    id: uuidKey(),
    user_id: idOf('User'),
    method: TEXT,
    name: TEXT,
    public_key: BLOB,
    session_id: idOf('Session'),
    credential_id: TEXT,
    transports: JSONB,
    counter: withDefault(BIGINT, 0),
    created_at: INSTANT,
  }),
  SpentChallenge: table('spent_challenges', { challenge: key(TEXT), expires_at: INSTANT }),
};
