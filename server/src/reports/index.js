import { inAccountsOf } from '../privacy/inAccountsOf.js';
import { addLinkRoutes } from './linkRoutes.js';
import { createLinks } from './links.js';
import { createReportMaker } from './makeReport.js';
import { defineReportModels } from './models.js';
import { addReportRoutes } from './routes.js';
import { linkSchema } from './schemas.js';
import { addSharedRoutes } from './sharedRoutes.js';

function setup(ctx) {
  defineReportModels(ctx.db);
  const { EarlierLoss, ReportLink, ReportLinkUse } = ctx.db.models;
  const maker = createReportMaker(ctx);
  const links = createLinks(ctx);
  addReportRoutes(ctx, maker);
  addLinkRoutes(ctx, links);
  addSharedRoutes(ctx, { links, maker });

  return {
    onPasswordReset: user => links.revoke({ user_id: user.id }),
    async exportUser(user) {
      const made = await links.list(user.id);
      return {
        earlier_losses: await EarlierLoss.findAll({ where: await inAccountsOf(ctx, user), raw: true }),
        report_links: made.map(link => linkSchema.parse(link)),
        report_link_uses: await ReportLinkUse.findAll({ where: { link_id: made.map(link => link.id) }, raw: true }),
      };
    },
    async eraseUser(user) {
      await EarlierLoss.destroy({ where: await inAccountsOf(ctx, user) });
      await ReportLink.destroy({ where: { user_id: user.id } });
    },
    stop: maker.stop,
  };
}

export const reportsArea = { name: 'reports', setup };
