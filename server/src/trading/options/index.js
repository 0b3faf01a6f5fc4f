import { MINUTE_MS } from '#core/calendar/dates';
import { windUpTimeOf } from '#core/options/contracts';
import { Refusal } from '#core/refusal';
import { adjustHoldings } from './adjustHoldings.js';
import { endClaim } from './claims.js';
import { addExpiryRoutes } from './expiryRoutes.js';
import { commandForReport, instructBroker } from './instructBroker.js';
import { createListings } from './listings.js';
import { models } from './models.js';
import { remindHolders } from './remindHolders.js';
import { addOptionRoutes } from './routes.js';
import { refuseUnbookedTask, settleOptionOperation } from './settleOption.js';
import { HELD_FOR_EXERCISE } from './sql.js';
import { windUpContracts } from './windUp.js';

function setup(ctx) {
  const { db, jobs } = ctx;
  const listings = createListings(ctx);
  addOptionRoutes(ctx, listings);
  addExpiryRoutes(ctx);

  jobs.add({ name: 'remind_option_holders', everyMs: 10 * MINUTE_MS, run: now => remindHolders(ctx, now) });
  jobs.add({ name: 'wind_up_options', everyMs: 5000, run: now => windUpContracts(ctx, now) });
  jobs.add({ name: 'instruct_exercises', everyMs: 5000, run: now => instructBroker(ctx, now) });

  ctx.hooks.on({
    beforeResolvingException: id => refuseUnbookedTask(ctx, id),
    beforeCorporateAction: action => adjustHoldings(ctx, listings, action),
    commandForReport: (venue, report) => commandForReport(ctx, venue, report),

    async reviewOrder({ user, instrument, order }) {
      if (instrument.class !== 'option') return;
      await ctx.disclosures.require(user.id, 'options');
      if (order.side === 'buy' && ctx.clock.now() >= windUpTimeOf(instrument, ctx.controls.calendar())) {
        throw new Refusal(
          'not_tradable',
          'This contract is in its last 30 minutes, when it can be sold but not bought',
        );
      }
    },

    neededSymbols: async () =>
      (await ctx.accounts.heldSymbols()).flatMap(held => ctx.instruments.get(held)?.underlying ?? []),
    heldAmountsSql: () => HELD_FOR_EXERCISE,
  });
  ctx.access.addPersonalRows(db.models.OptionExercise, { exported: true });
  ctx.access.addPersonalRows(db.models.OptionExpiry, { exported: true, erased: true });

  return { endClaim: (book, row, exercisedQty) => endClaim(ctx, book, row, exercisedQty) };
}

export const optionsArea = {
  name: 'options',
  needs: [
    'db',
    'bus',
    'restoreHold',
    'jobs',
    'http',
    'exceptions',
    'links',
    'access',
    'approvals',
    'notifications',
    'disclosures',
    'instruments',
    'controls',
    'prices',
    'books',
    'accounts',
    'orders',
    'corporateActions',
    'venues',
  ],
  models,
  operations: [settleOptionOperation],
  setup,
};
