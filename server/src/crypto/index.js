import { MINUTE_MS } from '#core/calendar/dates';
import { isCoin } from '#core/crypto/strategyLimit';
import { inAccountsOf } from '../privacy/inAccountsOf.js';
import { addReconciliationRoutes } from './consoleRoutes.js';
import { enableCrypto } from './enableCrypto.js';
import { defineCryptoModels } from './models.js';
import { cryptoOperations } from './operations.js';
import { addCryptoRoutes } from './routes.js';
import { limitWarnings, watchLimits } from './strategyLimit.js';

function setup(ctx) {
  defineCryptoModels(ctx.db);
  const { CryptoDeclaration, StrategyLimit } = ctx.db.models;
  addCryptoRoutes(ctx);
  addReconciliationRoutes(ctx);
  ctx.jobs.add({ name: 'watch_strategy_limits', everyMs: 5 * MINUTE_MS, run: () => watchLimits(ctx) });

  return {
    enable: (account, declared) => enableCrypto(ctx, account, declared),

    /** An account's declarations, oldest first, and its strategy limit. */
    permissionsOf: async accountId => ({
      declarations: await CryptoDeclaration.findAll({ where: { account_id: accountId }, order: ['date'], raw: true }),
      limit: (await StrategyLimit.findByPk(accountId))?.limit_pct ?? null,
    }),

    /** A new version of the risk warning stops buys until it is read, and never a sale. */
    async reviewOrder(review) {
      const { user, account, instrument, order } = review;
      if (!isCoin(instrument) || order.side !== 'buy' || account.type === 'paper') return [];
      await ctx.disclosures.require(user.id, 'crypto');
      return limitWarnings(ctx, review);
    },

    async exportUser(user) {
      const where = await inAccountsOf(ctx, user);
      return {
        crypto_declarations: await CryptoDeclaration.findAll({ where, raw: true }),
        strategy_limits: await StrategyLimit.findAll({ where, raw: true }),
      };
    },
    eraseUser: async user => StrategyLimit.destroy({ where: await inAccountsOf(ctx, user) }),
  };
}

export const cryptoArea = { name: 'crypto', operations: cryptoOperations, setup };
