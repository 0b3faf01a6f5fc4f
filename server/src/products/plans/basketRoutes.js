import { randomUUID } from 'node:crypto';
import { basketTermsSchema, checkCanInvest, investmentSchema } from '#core/plans/terms';
import { decimal, listOf, retryId, slicePage, wholeListQuery, z } from '#platform/http';
import { NEW_RUN, RUN_LIST, RUN_PREVIEW } from './routes.js';
import { investNow } from './runs/investNow.js';
import { readRunPage } from './runs/presentRun.js';
import { previewRun } from './runs/previewRun.js';
import { sourceFields } from './runs/schemas.js';
import { consent } from './schemas.js';
import { checkLegs } from './sources.js';
import { readValuation, valueSource } from './valuation.js';

const basketSchema = z
  .object({ ...sourceFields, legs: z.array(z.object({ symbol: z.string(), weight: decimal })) })
  .openapi('DiyBasket', { description: 'Its amounts are in AUD' });

/** A basket is a plan without a schedule or a carry, and shares its runs. */
export function addBasketRoutes(ctx, store) {
  const { accountRoute } = ctx.access;
  const basketRoute = store.route;
  const changeRoute = (route, handle) => basketRoute({ ...route, action: 'trade', response: basketSchema }, handle);

  async function presentAll(baskets) {
    const valuation = await readValuation(ctx, baskets);
    return baskets.map(basket => valueSource(ctx, basket, 'AUD', valuation));
  }
  const present = async basket => (await presentAll([basket]))[0];

  accountRoute(
    { path: '/baskets', summary: "An account's baskets", query: wholeListQuery, response: listOf(basketSchema) },
    async (account, { query }) => slicePage(await presentAll(await store.ofAccount(account.id)), query),
  );

  accountRoute(
    {
      method: 'post',
      path: '/baskets',
      action: 'trade',
      summary: 'Make a basket',
      body: basketTermsSchema.extend({ id: retryId }),
      response: basketSchema,
      status: 201,
    },
    async (account, { user, body: { id = randomUUID(), ...terms } }) => {
      checkCanInvest(account);
      checkLegs(ctx, account, terms.legs);
      return present(await store.create(user, account, id, terms));
    },
  );

  basketRoute({ summary: 'One basket', response: basketSchema }, present);

  changeRoute(
    { method: 'patch', summary: 'Edit a basket', body: basketTermsSchema.partial() },
    async (basket, { body }) => {
      if (body.legs) checkLegs(ctx, basket.account, body.legs);
      return present(await store.change(basket, () => body));
    },
  );

  changeRoute({ method: 'delete', summary: 'Delete a basket, keeping its holdings and runs' }, async basket =>
    present(await store.remove(basket)),
  );

  basketRoute({ ...RUN_LIST, summary: 'Each time a basket was invested in' }, (basket, { query }) =>
    readRunPage(ctx, { account_id: basket.account_id, basket_id: basket.id }, query),
  );

  basketRoute(
    { ...RUN_PREVIEW, summary: 'The orders that an amount would make, and what is left over', body: investmentSchema },
    (basket, { body, user }) => previewRun(ctx, basket.account, basket, body, { user }),
  );

  basketRoute(
    { ...NEW_RUN, summary: 'Invest in a basket', body: investmentSchema.extend({ id: retryId, ...consent }) },
    (basket, request) => investNow(ctx, store, basket, request.body, request),
  );
}
