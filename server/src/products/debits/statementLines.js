import { Op } from 'sequelize';
import { addDays } from '#core/calendar/dates';
import { debitReferenceIn, namesDebitBatch } from '#core/debits/narratives';
import { DISHONOURS } from '#core/debits/terms';
import { dec } from '#core/money';
import { Refusal } from '#core/refusal';
import { referencesIn } from '#core/transfers/reference';
import { markDishonoured } from './outcomes.js';
import { reviewAll } from './review.js';
import { withFigures } from './sql.js';

// Long enough for a dishonour over Easter.
const DAYS_TO_SHOW = 10;

const shortlyBefore = date => ({ [Op.between]: [addDays(date, -DAYS_TO_SHOW), addDays(date, 4)] });
const hasDepositReference = line => referencesIn(line.narrative ?? '').length > 0;

async function batchesLike({ db }, { date, amount }) {
  const where = { date: shortlyBefore(date), downloaded_at: { [Op.ne]: null } };
  const batches = await withFigures(db, await db.models.DebitBatch.findAll({ where, raw: true }));
  return batches.filter(({ total, withheld_total: withheld }) =>
    [0, withheld].some(left => dec(total).minus(left).eq(amount)),
  );
}

const reasonIn = narrative =>
  Object.keys(DISHONOURS).find(reason => narrative.toUpperCase().includes(DISHONOURS[reason].toUpperCase()));

async function claimLine(ctx, line) {
  const [reference, amount] = [debitReferenceIn(line.narrative), dec(line.amount)];
  if (!reference) return (await batchesLike(ctx, line)).length > 0;
  const where = { reference, amount: amount.abs().toFixed(), status: { [Op.ne]: 'due' } };
  const debit = await ctx.db.models.DirectDebit.findOne({ where, raw: true });
  if (!debit || (line.isUnclear && debit.status !== 'dishonoured')) return false;
  if (amount.lt(0)) {
    await markDishonoured(ctx, debit, reasonIn(line.narrative) ?? 'unstated').catch(error => {
      if (error.code !== 'already_decided') throw error;
    });
  }
  return true;
}

/** The lines of a statement that are direct debits or their dishonours. A dishonour that is news is booked. */
export async function claimStatementLines(ctx, currency, lines) {
  const named = lines.filter(({ narrative }) => debitReferenceIn(narrative) || namesDebitBatch(narrative));
  if (currency !== 'AUD' || named.length === 0) return [];
  await reviewAll(ctx);
  const claimed = [];
  for (const line of named) if (!hasDepositReference(line) && (await claimLine(ctx, line))) claimed.push(line);
  return claimed;
}

/** A bank may word a debit's line in its own way. Booked by hand, that would move the same money twice. */
export async function checkIsNoDebit(ctx, line, account) {
  if (line.currency !== 'AUD' || hasDepositReference(line)) return;
  const batches = line.is_debit ? [] : await batchesLike(ctx, line);
  const alike = [{ amount: line.amount, date: shortlyBefore(line.date) }, { batch_id: batches.map(({ id }) => id) }];
  const debit = await ctx.db.models.DirectDebit.findOne({
    where: { account_id: account.id, status: { [Op.ne]: 'due' }, [Op.or]: alike },
  });
  if (!debit) return;
  throw new Refusal(
    'wrong_state',
    `This line looks like the account's direct debit ${debit.reference}. See that the debit is marked ${line.is_debit ? 'dishonoured' : 'paid'}, and dismiss the line. If it is something else, run the command with --unrelated.`,
  );
}
