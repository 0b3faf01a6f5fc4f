import { addHoldingRoutes } from './holdingRoutes.js';
import { addLinkRoutes } from './linkRoutes.js';
import { createLinks } from './links.js';
import { createReportMaker } from './makeReport.js';
import { models } from './models.js';
import { addReportRoutes } from './routes.js';
import { linkSchema } from './schemas.js';
import { addSharedRoutes } from './sharedRoutes.js';

export { year } from './schemas.js';

function setup(ctx) {
  const { EarlierLoss, ReportLink, ReportLinkUse } = ctx.db.models;
  const maker = createReportMaker(ctx);
  const links = createLinks(ctx);
  addReportRoutes(ctx, maker);
  addHoldingRoutes(ctx);
  addLinkRoutes(ctx, links);
  addSharedRoutes(ctx, { links, maker });

  ctx.access.addPersonalRows(EarlierLoss, { exported: true, erased: true });
  ctx.access.addPersonalRows(ReportLink, { erased: true });
  ctx.hooks.on({
    onPasswordReset: user => links.revoke({ user_id: user.id }),
    async exportUser(user) {
      const made = await links.list(user.id);
      return {
        report_links: made.map(link => linkSchema.parse(link)),
        report_link_uses: await ReportLinkUse.findAll({ where: { link_id: made.map(link => link.id) }, raw: true }),
      };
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
