import { HOUR_MS } from '#core/calendar/dates';
import { announceStatements, ANNOUNCING } from './announceStatements.js';
import { askForResetPrices, checkResetPriceGiven } from './askForResetPrices.js';
import { addAwaitedComponentsRoute } from './funds/awaitedComponents.js';
import { bookFundCosts } from './funds/costChanges.js';
import { addFundStatementRoutes } from './funds/routes.js';
import { addHoldingRoutes } from './holdingRoutes.js';
import { addLinkRoutes } from './linkRoutes.js';
import { createLinks } from './links.js';
import { createReportMaker } from './makeReport.js';
import { models } from './models.js';
import { creditOf, readDividends, withDeniedCredits } from './read/dividends.js';
import { createReferenceStores, followSymbolChange } from './referenceStores.js';
import { addReportRoutes } from './routes.js';
import { linkSchema } from './schemas.js';
import { addSharedRoutes } from './sharedRoutes.js';
import { workerQueries } from './sql.js';
import { taxpayerOf } from './taxpayer.js';

export { year } from './schemas.js';

function setup(ctx) {
  const { EarlierLoss, FinalStatement, FundStatement, ReportLink, ReportLinkUse, StatementCheck } = ctx.db.models;
  const maker = createReportMaker(ctx);
  const links = createLinks(ctx);
  addReportRoutes(ctx, maker);
  addFundStatementRoutes(ctx);
  addAwaitedComponentsRoute(ctx);
  addHoldingRoutes(ctx);
  addLinkRoutes(ctx, links);
  addSharedRoutes(ctx, { links, maker });
  ctx.jobs.add({
    name: ANNOUNCING,
    everyMs: 60_000,
    waitsAfterRestore: true,
    run: now => announceStatements(ctx, maker, now),
  });
  ctx.jobs.add({ name: 'ask_for_reset_prices', everyMs: HOUR_MS, run: now => askForResetPrices(ctx, now) });

  for (const Model of [EarlierLoss, FundStatement, FinalStatement])
    ctx.access.addPersonalRows(Model, { exported: true, erased: true });
  for (const Model of [ReportLink, StatementCheck]) ctx.access.addPersonalRows(Model, { erased: true });
  ctx.hooks.on({
    beforeReadingCosts: async id => bookFundCosts(ctx, await ctx.db.models.Account.findByPk(id, { raw: true })),
    beforeResolvingException: id => checkResetPriceGiven(ctx, id),
    onCorporateAction: action => followSymbolChange(ctx, action),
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

  return {
    stores: createReferenceStores(ctx),
    /** A Map from each payment's action to its franking `credit`, as attributed, and the part of it that is `denied`. */
    async frankingCredits(account) {
      const job = { query: workerQueries(ctx.db), subject: { account, taxpayer: await taxpayerOf(ctx, account) } };
      const payments = await withDeniedCredits(job, await readDividends(job));
      return new Map(payments.map(paid => [paid.action_id, { credit: creditOf(paid), denied: paid.denied_credit }]));
    },
  };
}

export const reportsArea = {
  name: 'reports',
  needs: [
    'db',
    'jobs',
    'rateLimits',
    'http',
    'exceptions',
    'links',
    'mail',
    'auth',
    'access',
    'approvals',
    'notifications',
    'disclosures',
    'instruments',
    'prices',
    'books',
    'accounts',
    'onboarding',
    'corporateActions',
    'crypto',
  ],
  models,
  setup,
};
