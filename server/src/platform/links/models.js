import { idOf, INSTANT, key, table, TEXT } from '#platform/db';

export const models = {
  VenueAccount: table('venue_accounts', {
    account_id: key(idOf('Account')),
    venue: key(TEXT),
    number: TEXT,
    set_at: INSTANT,
  }),
};
