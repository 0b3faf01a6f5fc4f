import { dec } from '#core/money';
import { found, Refusal } from '#core/refusal';
import { id, z } from '#platform/http';
import { bookOutcome, claimCommand, rateOfOutcome } from './bookOutcome.js';
import { countContracts } from './holders.js';

const invalidQty = problem => new Refusal('invalid_request', `qty: ${problem}`, { field: 'qty' });

/** Closing a task with a note would leave its contracts, cash and shares held for good. */
export async function refuseUnbookedTask({ db }, taskId) {
  const claim = await db.models.OptionExercise.scope('open').findOne({ where: { task_id: taskId } });
  if (claim)
    throw new Refusal('wrong_state', `This task ends when its outcome is booked, with settle-option ${claim.id}`);
}

export const settleOptionOperation = {
  name: 'settle-option',
  summary: "Book the broker's word that expired options were exercised or lapsed",
  positional: ['id', 'outcome'],
  input: z.object({
    id: id.describe('The id named in the task'),
    outcome: z.enum(['exercise', 'lapse']).describe('exercise or lapse'),
    qty: z.coerce.number().int().positive().optional().describe('Contracts exercised, if not all; the rest lapse'),
  }),
  async run(ctx, input, { actor }) {
    const head = found(await ctx.db.models.OptionExercise.findByPk(input.id, { raw: true }), 'Option task');
    if (!head.is_final) throw new Refusal('wrong_state', 'That contract is still trading');
    if (input.qty && input.outcome === 'lapse') throw invalidQty('goes only with exercise');
    const exercisedQty = input.outcome === 'exercise' ? (input.qty ?? head.qty) : 0;
    if (dec(exercisedQty).gt(head.qty)) throw invalidQty(`is too high, as the task is for ${countContracts(head.qty)}`);

    const fxRate = await rateOfOutcome(ctx, head);
    const message = await ctx.books.run(
      claimCommand(ctx, head, (book, row) => bookOutcome(ctx, book, row, { exercisedQty, fxRate, reportedBy: actor })),
    );
    if (!message) throw new Refusal('wrong_state', 'That has already been booked');
    return { subject: head.id, message };
  },
};
