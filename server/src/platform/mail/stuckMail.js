import { json, Op } from 'sequelize';
import { found } from '#core/refusal';
import { listOf, pageQuery, readSeqPage, timestamp, z } from '#platform/http';
import { MAIL_HELD_UNTIL } from '#platform/restoreHold';

const LISTED_BY_COMMAND = 200;
const OLDEST_FIRST = { by: 'id', oldestFirst: true };
const NOT_HELD = { due_at: { [Op.or]: [null, { [Op.lt]: MAIL_HELD_UNTIL }] } };

const mailId = z.string().regex(/^\d{1,18}$/, 'must be a number from "brolga stuck-mail"');

const stuckMailSchema = z
  .object({
    id: z.string(),
    to: z.string(),
    subject: z.string(),
    state: z.enum(['retrying', 'stopped', 'held']).describe('Stopped after seven days, or held after a restore'),
    attempts: z.int(),
    failing_since: timestamp,
    failure: z.string().describe("The mail server's last reply, or why it was not reached"),
  })
  .openapi('StuckMail');

const stateOf = ({ due_at: dueAt }) => (!dueAt ? 'stopped' : dueAt < MAIL_HELD_UNTIL ? 'retrying' : 'held');

/** Leaves out the text, which may hold a sign-in code. */
async function listStuck({ db }, query) {
  const headers = ['to', 'subject'].map(name => [json(`message.${name}`), name]);
  const attributes = ['id', ...headers, 'attempts', 'due_at', 'failing_since', 'failure'];
  const page = await readSeqPage(db.models.OutboxMail.scope('stuck', { attributes }), {}, query, OLDEST_FIRST);
  return { ...page, items: page.items.map(row => ({ ...row, state: stateOf(row) })) };
}

export const addStuckMailRoute = ctx =>
  ctx.http.route(
    {
      path: '/console/stuck-mail',
      summary: 'Mail that the mail server has not taken, oldest first',
      query: pageQuery,
      response: listOf(stuckMailSchema),
    },
    ({ query }) => listStuck(ctx, query),
  );

export const mailOperations = [
  {
    name: 'stuck-mail',
    summary: 'List the oldest mail that the mail server has not taken, and why',
    readOnly: true,
    needsExistingData: true,
    input: z.object({}),
    async run(ctx) {
      const { items } = await listStuck(ctx, { limit: LISTED_BY_COMMAND });
      const lines = items.map(mail => [mail.id, mail.state, mail.to, JSON.stringify(mail.subject), mail.failure]);
      return { message: lines.map(line => line.join('  ')).join('\n') || 'No mail is stuck.' };
    },
  },
  {
    name: 'retry-mail',
    summary: 'Try stuck mail again now',
    positional: ['id'],
    needsExistingData: true,
    input: z.object({ id: mailId.optional().describe("One message's number; without it, all") }),
    async run({ db, jobs, restoreHold }, { id }) {
      const StuckMail = db.models.OutboxMail.scope('stuck');
      if (id) found(await StuckMail.count({ where: { id } }), 'Stuck mail');
      const [count] = await StuckMail.update({ due_at: new Date() }, { where: { ...(id && { id }), ...NOT_HELD } });
      jobs.wake('mail');
      const held = restoreHold.isHeld() ? ' Mail from the backup waits until the hold is released.' : '';
      return { subject: id, message: `Messages being tried again: ${count}.${held}` };
    },
  },
  {
    name: 'discard-mail',
    summary: 'Delete a stuck message that can never be delivered',
    positional: ['id'],
    needsExistingData: true,
    input: z.object({ id: mailId.describe("The message's number") }),
    async run({ db }, { id }) {
      found(await db.models.OutboxMail.scope('stuck').destroy({ where: { id } }), 'Stuck mail');
      return { subject: id, message: 'Discarded.' };
    },
  },
];
