import { idOf, JSONB, key, table } from '#platform/db';

export const models = {
  Watchlist: table('watchlists', { user_id: key(idOf('User')), symbols: JSONB }),
};
