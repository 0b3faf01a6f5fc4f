import { Op } from 'sequelize';
import { formatSydneyTime, sydneyDate } from '#core/calendar/dates';
import { kindInWords } from '#core/corporateActions/outcomes';
import { Refusal } from '#core/refusal';
import { announceIncome } from './announceIncome.js';
import { applyAction, haltWhenDue, nextDue } from './applyAction.js';
import { isIncome } from './payIncome.js';

export const nameOf = ({ kind, symbol, date, is_special: isSpecial }) =>
  `The ${isSpecial ? 'special ' : ''}${kindInWords(kind)} of ${symbol} on ${date}`;

async function idOfSameAction({ db }, { kind, symbol, date, is_special = false, terms: { into } }) {
  const where = { kind, symbol, date, is_special, reversed_at: null, ...(into && { terms: { into } }) };
  return (await db.models.CorporateAction.findOne({ where })).id;
}

function alreadyRecorded(planned, id) {
  const hint = isIncome(planned) && !planned.is_special ? ' Mark a second payment as special (--special).' : '';
  return new Refusal(
    'already_recorded',
    `${nameOf(planned)} is already recorded, so nothing was changed. Its id is ${id}.${hint}`,
  );
}

/** The history follows a change of symbol, which a paid action's own key does not. */
async function checkNotInHistory({ db }, planned) {
  const { symbol, date: ex_date, is_special } = planned;
  const where = { symbol, ex_date, is_special, action_id: { [Op.ne]: null } };
  const same = await db.models.Dividend.findOne({ where });
  if (same) throw alreadyRecorded(planned, same.action_id);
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
  const isNext = (await nextDue(ctx, now)).every(due => due.symbol !== action.symbol || due.id === action.id);
  if (!isNext) return { state: `applies after an earlier action in ${action.symbol}` };
  if (await applyAction(ctx, action)) return { state: 'is applied', isApplied: true };
  return { state: 'applies once the venue has cancelled its open orders. It is halted until then' };
}

/** Records a planned action, and applies it if it is due. `checkIsNew` runs while nobody else can record one in its symbol. */
export async function recordAction(ctx, planned, checkIsNew) {
  const action = await ctx.db.transaction(async () => {
    await ctx.db.lock(`corporate actions ${planned.symbol}`);
    if (isIncome(planned)) await checkNotInHistory(ctx, planned);
    await checkIsNew?.();
    const [added] = await ctx.db.insertRows('corporate_actions', [planned], 'ON CONFLICT DO NOTHING RETURNING *');
    if (!added) throw alreadyRecorded(planned, await idOfSameAction(ctx, planned));
    if (isIncome(added)) await addToHistory(ctx, added);
    if (!added.terms.entitled_before) await haltWhenDue(ctx, added);
    return added;
  });
  await ctx.controls.load();
  await announceIncome(ctx, ctx.clock.now());
  const { state, isApplied = false } = await applyIfDue(ctx, action);
  const { id, symbol } = action;
  return { id, subject: symbol, is_applied: isApplied, message: `${nameOf(action)} ${state}. Its id is ${id}.` };
}
