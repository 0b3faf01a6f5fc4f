import { id, listOf, pageQuery, readCursor, toPage, z } from '#platform/http';
import { ORDER_LINKS } from '#platform/links';

const venueName = z.enum(ORDER_LINKS.map(link => link.name));
const venueAccountSchema = z
  .object({ account_id: id, type: z.string(), holder: z.string(), venue: venueName, number: z.string().nullable() })
  .openapi('VenueAccount');

const SOURCES = {
  missing: `accounts CROSS JOIN unnest($1::text[]) links (venue)
    LEFT JOIN (SELECT account_id AS id, venue, number FROM venue_accounts) stored USING (id, venue)
    WHERE number IS NULL AND type <> 'paper' AND state IN ('active', 'restricted')
      AND (venue <> 'crypto_provider' OR crypto_enabled)`,
  stored: 'accounts JOIN venue_accounts ON account_id = id WHERE venue = ANY($1::text[])',
};

export function addVenueAccountRoutes(ctx) {
  ctx.http.route(
    {
      method: 'get',
      path: '/console/venue-accounts',
      access: 'reviewer',
      summary: 'Accounts that lack a number at a venue that needs one, or the numbers that are stored',
      query: pageQuery.extend({
        state: z.enum(Object.keys(SOURCES)).default('missing'),
        q: z.string().trim().max(100).optional().describe("An account's id, or its number at a venue"),
      }),
      response: listOf(venueAccountSchema),
    },
    async ({ query: { state, q, limit, cursor } }) => {
      const venues = venueName.options.filter(name => state === 'stored' || ctx.links.venues[name]?.hasAccountNumbers);
      const [lastId = null, lastVenue = null] = readCursor(cursor, z.tuple([id, venueName])) ?? [];
      const accounts = await ctx.db.query(
        `SELECT accounts.*, venue, number FROM ${SOURCES[state]}
           AND ($2::text IS NULL OR lower($2) IN (id::text, lower(number)))
           AND ($3::uuid IS NULL OR (id, venue) > ($3, $4::text))
         ORDER BY id, venue LIMIT $5`,
        [venues, q || null, lastId, lastVenue, limit + 1],
      );
      const holders = await ctx.onboarding.holderNames(accounts);
      const rows = accounts.map(account => ({ ...account, account_id: account.id, holder: holders.get(account.id) }));
      return toPage(rows, limit, row => [row.id, row.venue]);
    },
  );
}
