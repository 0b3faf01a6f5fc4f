import { MINUTE_MS } from '#core/calendar/dates';
import { isCoin } from '#core/crypto/strategyLimit';
import { addElsewhereRoutes } from './elsewhereRoutes.js';
import { enableCrypto } from './enableCrypto.js';
import { elsewhereOn, symbolsElsewhere } from './heldElsewhere.js';
import { models } from './models.js';
import { addCryptoRoutes } from './routes.js';
import { limitWarnings, roomForCoins, watchLimits } from './strategyLimit.js';

function setup(ctx) {
  const { CryptoDeclaration, HeldElsewhere, StrategyLimit } = ctx.db.models;
  addCryptoRoutes(ctx);
  addElsewhereRoutes(ctx);
  ctx.jobs.add({ name: 'watch_strategy_limits', everyMs: 5 * MINUTE_MS, run: () => watchLimits(ctx) });

  ctx.hooks.on({
    neededSymbols: () => symbolsElsewhere(ctx),
    heldSymbols: () => symbolsElsewhere(ctx),

    /** A new version of the risk warning stops buys until it is read, and never a sale. */
    async reviewOrder(review) {
      const { user, account, instrument, order } = review;
      if (!isCoin(instrument) || order.side !== 'buy' || account.type === 'paper') return [];
      await ctx.disclosures.require(user.id, 'crypto');
      return limitWarnings(ctx, review);
    },
  });
  ctx.access.addPersonalRows(CryptoDeclaration, { exported: true, blanked: { declarant: null } });
  ctx.access.addPersonalRows(StrategyLimit, { exported: true, erased: true });
  ctx.access.addPersonalRows(HeldElsewhere, { exported: true, erased: true });

  return {
    elsewhereOn: (...asked) => elsewhereOn(ctx, ...asked),
    enable: (account, declared) => enableCrypto(ctx, account, declared),
    roomForCoins: (account, addedAud) => roomForCoins(ctx, account, addedAud),

    /** An account's declarations, oldest first, and its strategy limit. */
    permissionsOf: async accountId => ({
      declarations: await CryptoDeclaration.findAll({ where: { account_id: accountId }, order: ['date'], raw: true }),
      limit: (await StrategyLimit.findByPk(accountId))?.limit_pct ?? null,
    }),
  };
}

export const cryptoArea = {
  name: 'crypto',
  needs: [
    'db',
    'jobs',
    'http',
    'access',
    'notifications',
    'disclosures',
    'instruments',
    'prices',
    'books',
    'accounts',
    'onboarding',
    'orders',
    'corporateActions',
  ],
  models,
  setup,
};
