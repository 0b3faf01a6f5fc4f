import { Refusal } from '#core/refusal';
import { venueFor } from '#trading/orders';
import { addVenueAccountRoutes } from './consoleRoutes.js';
import { VENUE_ACCOUNT_OPERATIONS } from './operations.js';

/** The numbers by which venues know customers' accounts. */
function setup(ctx) {
  const { VenueAccount } = ctx.db.models;
  addVenueAccountRoutes(ctx);
  ctx.access.addPersonalRows(VenueAccount, { exported: true, retained: true, erased: true });

  /** Those of these accounts that need a number at the venue and have none. */
  async function unnumbered(venue, accountIds) {
    if (accountIds.length === 0 || !ctx.links.venues[venue]?.hasAccountNumbers) return [];
    const stored = await VenueAccount.findAll({ where: { account_id: accountIds, venue }, raw: true });
    return accountIds.filter(id => !stored.some(row => row.account_id === id));
  }

  ctx.hooks.on({
    async reviewOrder({ account, instrument }) {
      if ((await unnumbered(venueFor(account, instrument), [account.id])).length === 0) return [];
      throw new Refusal(
        'venue_account_pending',
        'This account is still being opened for this market. You can trade here once that is done.',
      );
    },
  });

  return { unnumbered };
}

export const venueAccountsArea = {
  name: 'venueAccounts',
  needs: ['db', 'http', 'links', 'access', 'onboarding', 'orders'],
  operations: VENUE_ACCOUNT_OPERATIONS,
  setup,
};
