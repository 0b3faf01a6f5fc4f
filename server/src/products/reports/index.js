import { addLinkRoutes } from './linkRoutes.js';
import { createLinks } from './links.js';
import { createReportMaker } from './makeReport.js';
import { models } from './models.js';
import { addReportRoutes } from './routes.js';
import { linkSchema } from './schemas.js';
import { addSharedRoutes } from './sharedRoutes.js';

function setup(ctx) {
  const { EarlierLoss, ReportLink, ReportLinkUse } = ctx.db.models;
  const maker = createReportMaker(ctx);
  const links = createLinks(ctx);
  addReportRoutes(ctx, maker);
  addLinkRoutes(ctx, links);
  addSharedRoutes(ctx, { links, maker });

  ctx.hooks.on({
    onPasswordReset: user => links.revoke({ user_id: user.id }),
    async exportUser(user) {
      const made = await links.list(user.id);
      return {
        earlier_losses: await EarlierLoss.findAll({ where: await ctx.access.inAccountsOf(user), raw: true }),
        report_links: made.map(link => linkSchema.parse(link)),
        report_link_uses: await ReportLinkUse.findAll({ where: { link_id: made.map(link => link.id) }, raw: true }),
      };
    },
    async eraseUser(user) {
      await EarlierLoss.destroy({ where: await ctx.access.inAccountsOf(user) });
      await ReportLink.destroy({ where: { user_id: user.id } });
    },
    stop: maker.stop,
  });
}

export const reportsArea = {
  name: 'reports',
  needs: [
    'db',
    'rateLimits',
    'http',
    'links',
    'mail',
    'auth',
    'access',
    'approvals',
    'disclosures',
    'prices',
    'books',
    'onboarding',
    'crypto',
  ],
  models,
  setup,
};
