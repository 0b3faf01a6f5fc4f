import { formatSydneyTime, sydneyDate } from '#core/calendar/dates';
import { Refusal } from '#core/refusal';
import { announceIncome } from './announceIncome.js';
import { applyAction, haltWhenDue, nextDue } from './applyAction.js';
import { isIncome } from './payIncome.js';

export const nameOf = ({ kind, symbol, date, is_special: isSpecial }) =>
  `The ${isSpecial ? 'special ' : ''}${kind.replace('_', ' ')} of ${symbol} on ${date}`;

async function alreadyRecorded({ db }, planned) {
  const { kind, symbol, date, is_special = false } = planned;
  const { id } = await db.models.CorporateAction.findOne({
    where: { kind, symbol, date, is_special, reversed_at: null, only_account: null },
  });
  const hint = isIncome(planned) && !is_special ? ' Mark a second payment as special (--special).' : '';
  return new Refusal(
    'already_recorded',
    `${nameOf(planned)} is already recorded, so nothing was changed. Its id is ${id}.${hint}`,
  );
}

function addToHistory({ dividends }, { id, symbol, date, is_special, due_at, terms }) {
  const { amount, franked_pct, franking_credit, source, file_saved_at: saved_at } = terms;
  return dividends.addConfirmed({
    ...{ action_id: id, symbol, is_special, amount, franked_pct, franking_credit, source, saved_at },
    ex_date: date,
    pay_date: sydneyDate(due_at),
  });
}

async function applyIfDue(ctx, action) {
  const now = ctx.clock.now();
  if (action.due_at > now) return { state: `applies at ${formatSydneyTime(action.due_at)}` };
  const isNext = (await nextDue(ctx, now)).every(
    due => due.symbol !== action.symbol || due.id === action.id || due.only_account,
  );
  if (!isNext) return { state: `applies after an earlier action in ${action.symbol}` };
  if (await applyAction(ctx, action)) return { state: 'is applied', isApplied: true };
  return { state: 'applies once the venue has cancelled its open orders. It is halted until then' };
}

/** Records a planned action, and applies it if it is due. */
export async function recordAction(ctx, planned) {
  const action = await ctx.db.transaction(async () => {
    const [added] = await ctx.db.insertRows('corporate_actions', [planned], 'ON CONFLICT DO NOTHING RETURNING *');
    if (!added) throw await alreadyRecorded(ctx, planned);
    await (isIncome(added) ? addToHistory : haltWhenDue)(ctx, added);
    return added;
  });
  await ctx.controls.load();
  await announceIncome(ctx, ctx.clock.now());
  const { state, isApplied = false } = await applyIfDue(ctx, action);
  const { id, symbol } = action;
  return { id, subject: symbol, is_applied: isApplied, message: `${nameOf(action)} ${state}. Its id is ${id}.` };
}
