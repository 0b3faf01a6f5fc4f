import { JSONB, key, serialKey, STAMP, table, UUID } from '#platform/db';

export const models = {
  VenueReport: table('venue_reports', { id: serialKey(), order_id: key(UUID), report: JSONB, received_at: STAMP }),
};
