import { Op } from 'sequelize';
import { describeOrder } from '#core/orders/progress';
import { found } from '#core/refusal';
import { id, listOf, pageQuery, readSeqPage, timestamp, z } from '#platform/http';
import { userSchema } from '#identity/auth';
import { accountSchema, positionSchema } from '#money/accounts';
import { memberSchema } from '#money/members';
import { searchQuery, summarySchema } from '#money/onboarding';
import { orderSchema } from '#trading/orders';
import { addLedgerRoute } from './ledger.js';
import { addOrderEvidenceRoute, cancelOrderOperation } from './orders.js';
import { findCustomers, findOrderNamed } from './sql.js';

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
      members: z.array(memberSchema),
      positions: z.array(positionSchema),
      orders: z.array(z.object({ ...orderSchema.shape, sent_at: timestamp.nullable() })),
    }),
  ),
});
const restrictionSchema = z.object({ id, user_id: id, type: z.string(), holder: z.string(), state_reason: text });

function setup(ctx) {
  const { http, db } = ctx;
  addOrderEvidenceRoute(ctx);
  addLedgerRoute(ctx);

  const customerOf = async userOrAccountId =>
    found((await findCustomers(db, { q: userOrAccountId, limit: 1 })).items[0], 'Customer');

  async function describeAccount(account) {
    const { items: orders } = await readSeqPage(db.models.Order, { account_id: account.id }, { limit: RECENT_ORDERS });
    return {
      ...(await ctx.accounts.value(account)),
      members: await ctx.members.list(account),
      orders: orders.map(order => ctx.orders.present(order)),
    };
  }

  async function search(query) {
    const order = await findOrderNamed(db, query.q);
    if (!order) return findCustomers(db, query);
    const { items } = await findCustomers(db, { q: order.user_id, limit: 1 });
    const title = describeOrder(order, ctx.instruments.get(order.symbol));
    return { items: items.map(customer => ({ ...customer, order: { id: order.id, title } })) };
  }

  http.route(
    {
      path: '/console/customers',
      summary:
        "Customers, by name, part of an e-mail, entity, ABN, ACN or id, or by an order's id or confirmation number",
      query: searchQuery,
      response: listOf(z.object({ ...listed, order: z.object({ id, title: z.string() }).optional() })),
    },
    ({ query }) => search(query),
  );

  http.route(
    { path: '/console/customers/:id', summary: "A customer, by their id or an account's", response: customerSchema },
    async ({ params }) => {
      const customer = await customerOf(params.id);
      const where = { user_id: customer.id, queue: { [Op.ne]: null } };
      return {
        ...customer,
        applications: await db.models.Application.findAll({ where, order: ['created_at'], raw: true }),
        accounts: await Promise.all((await ctx.access.reachedBy(customer.id)).map(describeAccount)),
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
  needs: [
    'db',
    'operations',
    'http',
    'links',
    'auth',
    'access',
    'instruments',
    'accounts',
    'onboarding',
    'members',
    'orders',
    'venues',
    'confirmations',
  ],
  operations: [cancelOrderOperation],
  setup,
};
