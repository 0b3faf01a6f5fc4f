import { randomUUID } from 'node:crypto';
import { Op } from 'sequelize';
import { found, Refusal } from '#core/refusal';
import { SUPPORT_STATUSES } from '#core/support';
import { messageSchema } from '#core/supportMessage';
import { id, retryId, timestamp, z } from '#platform/http';

const MOST_MESSAGES = 200;

export const messageRequest = z.object({ id: retryId, ...messageSchema.shape });
export const messageReply = z.object({ id, from: z.enum(['customer', 'staff']), message: z.string(), at: timestamp });
export const caseSchema = z
  .object({
    id,
    reference: z.string(),
    account_id: id,
    about: z.enum(['order', 'transfer']),
    about_id: id,
    title: z.string(),
    status: z.enum(SUPPORT_STATUSES).describe('A message from the customer always makes it waiting'),
    created_at: timestamp,
    status_since: timestamp,
  })
  .openapi('SupportCase');

export const presentCase = row => ({ ...row, reference: `Q${row.seq.padStart(6, '0')}` });

export async function readCase({ db }, caseId) {
  const { SupportCase, SupportMessage } = db.models;
  const row = found(await SupportCase.findByPk(caseId, { raw: true }), 'Query');
  const messages = await SupportMessage.findAll({ where: { case_id: caseId }, order: ['seq'], raw: true });
  return {
    ...presentCase(row),
    messages: messages.map(message => ({ ...message, from: message.reviewer ? 'staff' : 'customer' })),
  };
}

/** Gives `change` the case with its messages, while nobody else can write to it, and then gives the case as it stands. */
export const changeCase = (ctx, caseId, change) =>
  ctx.db.transaction(async () => {
    await ctx.db.models.SupportCase.findByPk(caseId, { lock: true });
    await change(await readCase(ctx, caseId));
    return readCase(ctx, caseId);
  });

/** A customer who writes twice keeps their place in the queue. */
export const setStatus = ({ db, clock }, supportCase, status) =>
  db.models.SupportCase.update(
    { status, status_since: clock.now() },
    { where: { id: supportCase.id, status: { [Op.ne]: status } } },
  );

export const isRepeat = (supportCase, request) => supportCase.messages.some(message => message.id === request.id);

export async function addMessage(ctx, supportCase, { id: messageId = randomUUID(), message, reviewer = null }) {
  if (!reviewer && supportCase.messages.length >= MOST_MESSAGES)
    throw new Refusal('too_many', `This query is full. Contact us by e-mail, and quote ${supportCase.reference}.`);
  const row = { id: messageId, case_id: supportCase.id, reviewer, message, at: ctx.clock.now() };
  await ctx.db.models.SupportMessage.create(row);
  await setStatus(ctx, supportCase, reviewer ? 'answered' : 'waiting');
}
