import { pathTo } from '#core/paths';
import { Refusal } from '#core/refusal';
import { SUPPORT_STATUSES } from '#core/support';
import { id, listOf, pageQuery, readSeqPage, timestamp, z } from '#platform/http';
import {
  addMessage,
  caseSchema,
  changeCase,
  isRepeat,
  messageReply,
  messageRequest,
  presentCase,
  readCase,
  setStatus,
} from './cases.js';

const text = z.string().nullable();
const transferSchema = z.object({
  status: z.string(),
  method: text,
  failure_reason: text,
  created_at: timestamp,
  ended_at: timestamp.nullable(),
});
const listedSchema = z.object({ ...caseSchema.shape, asker_id: id, email: text });
const detailSchema = listedSchema.extend({
  messages: z.array(messageReply.extend({ reviewer: text })),
  transfer: transferSchema.nullable(),
});
const seen = z
  .int()
  .min(0)
  .optional()
  .describe('How many messages the reviewer has read. If there are more, it is refused.');

function checkNothingNew(supportCase, body) {
  if (body.seen < supportCase.messages.length)
    throw new Refusal('case_changed', 'A new message has arrived. Read it first.', { status: 409 });
}

export function addSupportConsoleRoutes(ctx) {
  const { http, db } = ctx;
  const record = (actor, action, supportCase) =>
    ctx.operations.record({ actor, action, subject: supportCase.asker_id, detail: { query: supportCase.reference } });

  async function withEmails(cases) {
    const users = await db.models.User.findAll({ where: { id: cases.map(each => each.asker_id) }, raw: true });
    return cases.map(each => ({ ...each, email: users.find(user => user.id === each.asker_id).email }));
  }

  http.route(
    {
      path: '/console/support-cases',
      summary: "Customers' queries: those that wait, oldest first, or others, newest first",
      query: pageQuery.extend({
        status: z.enum(SUPPORT_STATUSES).default('waiting'),
        asker_id: id.optional().describe("All of this customer's, whatever their status"),
      }),
      response: listOf(listedSchema),
    },
    async ({ query: { status, asker_id, ...paging } }) => {
      const where = asker_id ? { asker_id } : { status };
      const page = await readSeqPage(db.models.SupportCase, where, paging, { oldestFirst: where.status === 'waiting' });
      return { ...page, items: await withEmails(page.items.map(presentCase)) };
    },
  );

  http.route(
    { path: '/console/support-cases/:id', summary: 'A query with its messages', response: detailSchema },
    async ({ params }) => {
      const [supportCase] = await withEmails([await readCase(ctx, params.id)]);
      return { ...supportCase, transfer: await db.models.Transfer.findByPk(supportCase.about_id, { raw: true }) };
    },
  );

  http.route(
    {
      method: 'post',
      path: '/console/support-cases/:id/messages',
      summary: 'Answer a query, and tell the customer',
      body: messageRequest.extend({ seen }),
    },
    ({ params, body, actor }) =>
      changeCase(ctx, params.id, async supportCase => {
        if (isRepeat(supportCase, body)) return;
        checkNothingNew(supportCase, body);
        await addMessage(ctx, supportCase, { ...body, reviewer: actor });
        await record(actor, 'answer-query', supportCase);
        // The answer itself stays behind the sign-in, since a notification can be mailed or shown on a locked phone.
        await ctx.notifications.send({
          user_id: supportCase.asker_id,
          kind: 'support_answered',
          title: 'We have answered your query',
          body: `Read our answer to ${supportCase.reference}, about your ${supportCase.about}.`,
          link: pathTo.supportCase(supportCase.id),
        });
      }),
  );

  http.route(
    {
      method: 'post',
      path: '/console/support-cases/:id/close',
      summary: 'Close a query that needs no further answer',
      body: z.object({ seen }),
    },
    ({ params, body, actor }) =>
      changeCase(ctx, params.id, async supportCase => {
        if (supportCase.status === 'closed') return;
        checkNothingNew(supportCase, body);
        if (!supportCase.messages.some(message => message.reviewer))
          throw new Refusal('wrong_state', 'Answer this query before you close it');
        await setStatus(ctx, supportCase, 'closed');
        await record(actor, 'close-query', supportCase);
      }),
  );
}
