import { Refusal } from '#core/refusal';
import { INSTANT, key, TEXT, UUID } from '../../db/columns.js';
import { venueFor } from '../../orders/placeOrder.js';
import { inAccountsOf } from '../../privacy/inAccountsOf.js';
import { addVenueAccountRoutes } from './consoleRoutes.js';
import { VENUE_ACCOUNT_OPERATIONS } from './operations.js';

/** The numbers by which venues know customers' accounts. */
function setup(ctx) {
  const VenueAccount = ctx.db.define('VenueAccount', 'venue_accounts', {
    account_id: key(UUID),
    venue: key(TEXT),
    number: TEXT,
    set_at: INSTANT,
  });
  addVenueAccountRoutes(ctx);
  const ofUser = async user => ({
    venue_accounts: await VenueAccount.findAll({ where: await inAccountsOf(ctx, user), raw: true }),
  });

  /** Those of these accounts that need a number at the venue and have none. */
  async function unnumbered(venue, accountIds) {
    if (accountIds.length === 0 || !ctx.venues.link(venue)?.hasAccountNumbers) return [];
    const stored = await VenueAccount.findAll({ where: { account_id: accountIds, venue }, raw: true });
    return accountIds.filter(id => !stored.some(row => row.account_id === id));
  }

  return {
    unnumbered,
    async reviewOrder({ account, instrument }) {
      if ((await unnumbered(venueFor(account, instrument), [account.id])).length === 0) return [];
      throw new Refusal(
        'venue_account_pending',
        'This account is still being opened for this market. You can trade here once that is done.',
      );
    },
    exportUser: ofUser,
    retainUser: ofUser,
    eraseUser: async user => VenueAccount.destroy({ where: await inAccountsOf(ctx, user) }),
  };
}

export const venueAccountsArea = { name: 'venueAccounts', operations: VENUE_ACCOUNT_OPERATIONS, setup };
