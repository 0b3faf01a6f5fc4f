import { Op } from 'sequelize';
import { readCase } from './cases.js';
import { addSupportConsoleRoutes } from './consoleRoutes.js';
import { addGoodwillRoutes } from './goodwill.js';
import { models } from './models.js';
import { addSupportRoutes, caseDetailSchema } from './routes.js';

function setup(ctx) {
  const { SupportCase, GoodwillCredit } = ctx.db.models;
  addSupportRoutes(ctx);
  addSupportConsoleRoutes(ctx);
  addGoodwillRoutes(ctx);

  ctx.access.addPersonalRows(GoodwillCredit, { blanked: { reason: null } });
  ctx.hooks.on({
    async exportUser(user) {
      const cases = await SupportCase.findAll({ where: { asker_id: user.id }, order: ['seq'], raw: true });
      const details = [];
      for (const { id } of cases) details.push(caseDetailSchema.parse(await readCase(ctx, id)));
      return { support_cases: details };
    },
    eraseUser: async user =>
      SupportCase.destroy({ where: { [Op.or]: { asker_id: user.id, ...(await ctx.access.inAccountsOf(user)) } } }),
  });
}

/** Customers' queries about their orders and transfers, and the credits that put things right. */
export const supportArea = {
  name: 'support',
  needs: [
    'db',
    'rateLimits',
    'operations',
    'http',
    'auth',
    'access',
    'notifications',
    'instruments',
    'books',
    'accounts',
    'onboarding',
    'transfers',
    'orders',
  ],
  models,
  setup,
};
