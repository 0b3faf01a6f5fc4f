import { literal, Op } from 'sequelize';
import { found } from '#core/refusal';
import { listOf, pageQuery, readCursor, timestamp, toPage, z } from '#platform/http';
import { MAIL_HELD_UNTIL } from '#platform/restoreHold';

const LISTED_BY_COMMAND = 200;
const STUCK = { failing_since: { [Op.ne]: null } };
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
async function listStuck({ db }, { limit, cursor }) {
  const headers = ['to', 'subject'].map(name => [literal(`message->>'${name}'`), name]);
  const rows = await db.models.OutboxMail.findAll({
    attributes: ['id', ...headers, 'attempts', 'due_at', 'failing_since', 'failure'],
    where: { ...STUCK, ...(cursor && { id: { [Op.gt]: readCursor(cursor) } }) },
    order: ['id'],
    limit: limit + 1,
    raw: true,
  });
  const mails = rows.map(row => ({ ...row, state: stateOf(row) }));
  return toPage(mails, limit, mail => mail.id);
}

export const addStuckMailRoute = ctx =>
  ctx.http.route(
    {
      method: 'get',
      path: '/console/stuck-mail',
      access: 'reviewer',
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
      const { OutboxMail } = db.models;
      const where = { ...STUCK, ...(id && { id }) };
      if (id) found(await OutboxMail.count({ where }), 'Stuck mail');
      const [count] = await OutboxMail.update({ due_at: new Date() }, { where: { ...where, ...NOT_HELD } });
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
      found(await db.models.OutboxMail.destroy({ where: { ...STUCK, id } }), 'Stuck mail');
      return { subject: id, message: 'Discarded.' };
    },
  },
];
