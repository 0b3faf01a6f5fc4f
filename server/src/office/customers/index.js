import { Op } from 'sequelize';
import { found } from '#core/refusal';
import { id, listOf, pageQuery, readSeqPage, z } from '#platform/http';
import { userSchema } from '#identity/auth';
import { accountSchema, positionSchema } from '#money/accounts';
import { searchQuery, summarySchema } from '#money/onboarding';
import { orderSchema } from '#trading/orders';
import { findCustomers } from './sql.js';

const RECENT_ORDERS = 20;

const text = z.string().nullable();
const listed = { ...userSchema.shape, legal_name: text };
const customerSchema = z.object({
  ...listed,
  applications: z.array(summarySchema),
  accounts: z.array(
    z.object({
      ...accountSchema.shape,
      state_reason: text,
      positions: z.array(positionSchema),
      orders: z.array(orderSchema),
    }),
  ),
});
const restrictionSchema = z.object({ id, user_id: id, type: z.string(), holder: z.string(), state_reason: text });

function setup(ctx) {
  const { http, db } = ctx;
  const customerOf = async userOrAccountId =>
    found((await findCustomers(db, { q: userOrAccountId, limit: 1 })).items[0], 'Customer');

  async function describeAccount(account) {
    const { items: orders } = await readSeqPage(db.models.Order, { account_id: account.id }, { limit: RECENT_ORDERS });
    return { ...(await ctx.accounts.value(account)), orders: orders.map(order => ctx.orders.present(order)) };
  }

  http.route(
    {
      path: '/console/customers',
      summary: 'Customers, by name, e-mail, entity, ABN, ACN or id',
      query: searchQuery,
      response: listOf(z.object(listed)),
    },
    ({ query }) => findCustomers(db, query),
  );

  http.route(
    { path: '/console/customers/:id', summary: "A customer, by their id or an account's", response: customerSchema },
    async ({ params }) => {
      const customer = await customerOf(params.id);
      const where = { user_id: customer.id, queue: { [Op.ne]: null } };
      return {
        ...customer,
        applications: await db.models.Application.findAll({ where, order: ['created_at'], raw: true }),
        accounts: await Promise.all((await ctx.access.ofUser(customer.id)).map(describeAccount)),
      };
    },
  );

  http.route(
    { method: 'post', path: '/console/customers/:id/sign-out', summary: "Sign all of a customer's devices out" },
    async ({ params, actor }) => {
      const customer = await customerOf(params.id);
      await ctx.auth.endSessionsOf(customer.id);
      await ctx.operations.record({ actor, action: 'sign-customer-out', subject: customer.id });
    },
  );

  http.route(
    {
      path: '/console/restrictions',
      summary: 'Restricted accounts',
      query: pageQuery,
      response: listOf(restrictionSchema),
    },
    async ({ query }) => {
      const byId = { by: 'id', schema: id, oldestFirst: true };
      const page = await readSeqPage(db.models.Account, { state: 'restricted' }, query, byId);
      const names = await ctx.onboarding.holderNames(page.items);
      return { ...page, items: page.items.map(account => ({ ...account, holder: names.get(account.id) })) };
    },
  );
}

export const customersArea = {
  name: 'customers',
  needs: ['db', 'operations', 'http', 'auth', 'access', 'accounts', 'onboarding', 'orders'],
  setup,
};
