import { id, listOf, pageQuery, readCursor, toPage, z } from '#platform/http';
import { ORDER_LINKS } from '#platform/links';
import { accountsAtVenues } from './sql.js';

const venueName = z.enum(ORDER_LINKS.map(link => link.name));
const venueAccountSchema = z
  .object({ account_id: id, type: z.string(), holder: z.string(), venue: venueName, number: z.string().nullable() })
  .openapi('VenueAccount');

export function addVenueAccountRoutes(ctx) {
  ctx.http.route(
    {
      path: '/console/venue-accounts',
      summary: 'Accounts that lack a number at a venue that needs one, or the numbers that are stored',
      query: pageQuery.extend({
        state: z.enum(['missing', 'stored']).default('missing'),
        q: z.string().trim().max(100).optional().describe("An account's id, or its number at a venue"),
      }),
      response: listOf(venueAccountSchema),
    },
    async ({ query: { state, q, limit, cursor } }) => {
      const venues = venueName.options.filter(name => state === 'stored' || ctx.links.venues[name]?.hasAccountNumbers);
      const after = readCursor(cursor, z.tuple([id, venueName]));
      const accounts = await accountsAtVenues(ctx.db, venues, { state, q, limit }, after);
      const holders = await ctx.onboarding.holderNames(accounts);
      const rows = accounts.map(account => ({ ...account, account_id: account.id, holder: holders.get(account.id) }));
      return toPage(rows, limit, row => [row.id, row.venue]);
    },
  );
}
