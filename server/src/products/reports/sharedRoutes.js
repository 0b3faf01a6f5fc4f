import { sydneyDate } from '#core/calendar/dates';
import { Refusal } from '#core/refusal';
import { z } from '#platform/http';
import { entityNames } from '#identity/disclosures';
import { describeFile, REPORT_FILES } from './kinds.js';
import { SHARED_PATH } from './links.js';
import { yearsOf } from './makeReport.js';
import { problemPage, sharedPage } from './sharedPage.js';

const TOKEN_PATH = `${SHARED_PATH}/:token`;
const EVERY_PATH = `/v1${SHARED_PATH}/*`;
const tokenParams = z.object({ token: z.string().max(100) });

/** A person in a browser gets a page for whatever went wrong, including what is refused before a route is reached. */
async function showProblemsAsPages(c, next) {
  await next();
  if (c.res.status < 400 || !c.req.header('Accept')?.includes('text/html')) return;
  const { message } = await c.res.clone().json();
  c.res = await c.html(problemPage(message), c.res.status);
}

/** What an accountant can reach with a link. The token is the only credential, and every use is recorded. */
export function addSharedRoutes(ctx, { links, maker }) {
  const { ReportLinkUse } = ctx.db.models;
  const limit = ctx.rateLimits.define({ name: 'report_links', points: 120, seconds: 600 });
  ctx.http.app.use(EVERY_PATH, showProblemsAsPages);

  const sharedRoute = ({ path = '', ...route }, describe, respond) =>
    ctx.http.route({ ...route, access: 'public', path: TOKEN_PATH + path, params: tokenParams }, async request => {
      const { c, params, query } = request;
      const link = await links.findActive(params.token);
      if (!link)
        throw new Refusal('not_found', 'This link has expired or been revoked. Ask the account holder for a new one.');
      await limit.spend(link.id);
      const response = await respond({ c, link, params, query, account: link.account });
      const address = ctx.http.edge.clientAddress(c.env.incoming);
      await ReportLinkUse.create({ link_id: link.id, at: ctx.clock.now(), description: describe(query), address });
      return response;
    });

  sharedRoute(
    { summary: "The accountant's page", produces: 'text/html' },
    () => 'Opened the page',
    async ({ c, link, params, account }) =>
      c.html(
        sharedPage({
          ...entityNames(ctx.settings),
          account,
          link,
          base: `/v1${SHARED_PATH}/${params.token}`,
          holder: await ctx.onboarding.holderName(account),
          years: yearsOf(account, ctx.clock.now()),
          today: sydneyDate(ctx.clock.now()),
        }),
      ),
  );

  for (const file of REPORT_FILES) {
    sharedRoute(
      { path: `/${file.file}`, summary: `${file.title}, by link`, query: file.query, produces: file.type },
      query => describeFile(file, query),
      ({ account, query }) => maker.file(account, file, query),
    );
  }

  ctx.http.app.get(EVERY_PATH, () => {
    throw new Refusal('not_found', 'There is no report at this address. Check that the whole link was copied.');
  });
}
