import { formatMoney } from '#core/format';
import { describeOrder } from '#core/orders/progress';
import { found } from '#core/refusal';
import { listOf, pageQuery, readSeqPage, id, z } from '#platform/http';
import {
  addMessage,
  caseSchema,
  changeCase,
  isRepeat,
  messageReply,
  messageRequest,
  presentCase,
  readCase,
} from './cases.js';

const TRANSFER_NAMES = { deposit: 'Deposit', withdraw: 'Withdrawal', fx: 'Conversion' };
const transferTitle = ({ kind, amount, currency }) => `${TRANSFER_NAMES[kind]} of ${formatMoney(amount, currency)}`;

export const caseDetailSchema = caseSchema.extend({ messages: z.array(messageReply) }).openapi('SupportCaseDetail');

/** A case is between the person who asked and the operator. The account's other members do not see it. */
export function addSupportRoutes(ctx) {
  const { http, db } = ctx;
  const { SupportCase, Order, Transfer } = db.models;
  const writing = ctx.rateLimits.define({ name: 'support_messages', points: 60, seconds: 3600 });
  const ownCase = async (user, where) =>
    found(await SupportCase.findOne({ where: { ...where, asker_id: user.id }, raw: true }), 'Query');
  const write = (caseId, body) =>
    changeCase(ctx, caseId, supportCase => isRepeat(supportCase, body) || addMessage(ctx, supportCase, body));

  for (const [about, Model, titleOf] of [
    ['order', Order, order => describeOrder(order, ctx.instruments.get(order.symbol))],
    ['transfer', Transfer, transferTitle],
  ]) {
    ctx.access.routesUnder(`/${about}s`, Model)(
      {
        method: 'post',
        path: '/support-cases',
        action: 'view',
        summary: `Query this ${about}. If the user has done so before, the message joins that case.`,
        body: messageRequest,
        response: caseDetailSchema,
        status: 201,
      },
      async (row, { user, body }) => {
        await writing.spend(user.id);
        const now = ctx.clock.now();
        const subject = { account_id: row.account_id, about, about_id: row.id, title: titleOf(row) };
        const opened = { ...subject, asker_id: user.id, status: 'waiting', created_at: now, status_since: now };
        return db.transaction(async () => {
          if (!(await SupportCase.count({ where: { asker_id: user.id, about_id: row.id } })))
            await db.insertRows('support_cases', [opened], 'ON CONFLICT DO NOTHING');
          return write((await ownCase(user, { about_id: row.id })).id, body);
        });
      },
    );
  }

  http.route(
    {
      path: '/support-cases',
      summary: "The user's queries, newest first",
      query: pageQuery.extend({ about_id: id.optional().describe('Only the one about this order or transfer') }),
      response: listOf(caseSchema),
    },
    async ({ user, query: { limit, cursor, ...filter } }) => {
      const page = await readSeqPage(SupportCase, { ...filter, asker_id: user.id }, { limit, cursor });
      return { ...page, items: page.items.map(presentCase) };
    },
  );

  http.route(
    { path: '/support-cases/:id', summary: 'A query with its messages', response: caseDetailSchema },
    async ({ user, params }) => readCase(ctx, (await ownCase(user, params)).id),
  );

  http.route(
    {
      method: 'post',
      path: '/support-cases/:id/messages',
      summary: 'Follow a query up, which reopens it',
      body: messageRequest,
      response: caseDetailSchema,
    },
    async ({ user, params, body }) => {
      await ownCase(user, params);
      await writing.spend(user.id);
      return write(params.id, body);
    },
  );
}
