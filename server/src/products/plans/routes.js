import { listOf, pageQuery, slicePage, wholeListQuery } from '#platform/http';
import { presentPlans, readGrowth } from './presentPlan.js';
import { forgetPlan } from './reinvestment/saveChoice.js';
import { investNow } from './runs/investNow.js';
import { readRunPage, readRuns } from './runs/presentRun.js';
import { previewRun } from './runs/previewRun.js';
import { previewSchema, runSchema } from './runs/schemas.js';
import { changePlan, createPlan, previewPlan, STOPPED } from './savePlan.js';
import {
  extraRun,
  growthSchema,
  newPlan,
  planChanges,
  planPreviewRequest,
  planPreviewSchema,
  planSchema,
} from './schemas.js';

export const RUN_LIST = { path: '/runs', query: pageQuery, response: listOf(runSchema) };
export const RUN_PREVIEW = { method: 'post', path: '/runs/preview', action: 'trade', response: previewSchema };
export const NEW_RUN = { method: 'post', path: '/runs', action: 'trade', response: runSchema, status: 201 };

function addRunRoutes(ctx) {
  const { Plan, Run } = ctx.db.models;
  const { accountRoute, routesUnder } = ctx.access;

  routesUnder('/plans', Plan)({ ...RUN_LIST, summary: "A plan's runs, which outlive it" }, (plan, { query }) =>
    readRunPage(ctx, { account_id: plan.account_id, plan_id: plan.id }, query),
  );
  accountRoute({ ...RUN_LIST, summary: 'Every run of a plan or basket, deleted or not' }, (account, { query }) =>
    readRunPage(ctx, { account_id: account.id }, query),
  );
  routesUnder('/runs', Run)(
    { summary: 'One run', response: runSchema },
    async run => (await readRuns(ctx, { id: run.id }))[0],
  );
}

export function addPlanRoutes(ctx, store) {
  const { accountRoute } = ctx.access;
  const planRoute = store.route;
  const changeRoute = (route, handle) => planRoute({ ...route, action: 'trade', response: planSchema }, handle);
  const present = async plan => (await presentPlans(ctx, store, plan.account_id, [plan]))[0];
  addRunRoutes(ctx);

  accountRoute(
    { path: '/plans', summary: "An account's Auto-Invest plans", query: wholeListQuery, response: listOf(planSchema) },
    async (account, { query }) => {
      const page = slicePage(await store.ofAccount(account.id), query);
      return { ...page, items: await presentPlans(ctx, store, account.id, page.items) };
    },
  );

  accountRoute(
    {
      method: 'post',
      path: '/plans',
      action: 'trade',
      summary: 'Start a plan',
      body: newPlan,
      response: planSchema,
      status: 201,
    },
    async (account, request) => present(await createPlan(ctx, store, account, request.body, request)),
  );

  accountRoute(
    {
      method: 'post',
      path: '/plans/preview',
      action: 'trade',
      summary: "A plan's next run and dates, before it is saved",
      body: planPreviewRequest,
      response: planPreviewSchema,
    },
    (account, { body, user }) => previewPlan(ctx, store, account, body, user),
  );

  planRoute({ summary: 'One plan', response: planSchema }, present);

  changeRoute(
    { method: 'patch', summary: 'Edit, pause or resume a plan, or skip its next run', body: planChanges },
    async (plan, request) => present(await changePlan(ctx, store, plan, request.body, request)),
  );

  changeRoute({ method: 'delete', summary: 'Delete a plan, keeping its holdings and runs' }, async plan => {
    const deleted = await store.remove(plan, STOPPED);
    await forgetPlan(ctx, deleted);
    return present(deleted);
  });

  planRoute(
    { path: '/growth', summary: 'Money in against value, oldest first', response: listOf(growthSchema) },
    async plan => ({ items: await readGrowth(ctx, plan) }),
  );

  const extraRunOf = (plan, body) => ({ ...body, amount: body.amount ?? plan.amount, currency: plan.currency });

  planRoute(
    { ...RUN_PREVIEW, summary: 'What Invest now would buy', body: extraRun.pick({ amount: true }) },
    (plan, { body, user }) => previewRun(ctx, plan.account, plan, extraRunOf(plan, body), { user }),
  );

  planRoute(
    { ...NEW_RUN, summary: 'Invest now: an extra run, which leaves the schedule as it is', body: extraRun },
    (plan, request) => investNow(ctx, store, plan, extraRunOf(plan, request.body), request),
  );
}
