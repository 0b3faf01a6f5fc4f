import { idOf, INSTANT, key, table, TEXT } from '#platform/db';

export const models = {
  Disclosure: table('disclosures', {
    user_id: key(idOf('User')),
    kind: key(TEXT),
    version: key(TEXT),
    accepted_at: INSTANT,
  }),
};
