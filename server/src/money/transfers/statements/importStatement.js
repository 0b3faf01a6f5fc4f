import { sumOf } from '#core/money';
import { found } from '#core/refusal';
import { accountOf } from '#money/books';
import { addDeposit } from '../bookedTransfer.js';
import { storeNewLines } from './storeLines.js';

const READER = new URL('./readStatement.js', import.meta.url);
const CREDIT_BATCH = 200;
const OPEN_STATES = ['active', 'restricted'];

function credit(ctx, book, row) {
  if (row.status !== 'matched' || row.account_id !== book.accountId) return;
  if (!OPEN_STATES.includes(book.account.state)) {
    book.update('bank_credits', row, { status: 'unmatched', reason: 'account_not_open' });
    return;
  }
  book.update('bank_credits', row, { status: 'credited', reason: null });
  const { id, amount, currency } = row;
  addDeposit(ctx, book, { id, amount, currency, method: 'bank' });
}

/** Credits every matched line. As a job, it finishes an upload that a crash cut short. */
export async function creditMatched(ctx) {
  const matched = await ctx.db.models.BankCredit.findAll({
    where: { status: 'matched' },
    order: ['seq'],
    limit: CREDIT_BATCH,
    raw: true,
  });
  const commandFor = seen => ({
    account: accountOf(seen),
    load: [{ from: 'bank_credits', by: { id: seen.id } }],
    decide: book => credit(ctx, book, book.get('bank_credits', seen)),
  });
  await Promise.all(matched.map(seen => ctx.books.run(commandFor(seen))));
  return matched.length < CREDIT_BATCH ? matched.length : matched.length + (await creditMatched(ctx));
}

/** Credits a statement's new deposits that carry a reference, and queues the rest, and its reversals, for a decision. */
export async function importStatement(ctx, currency, lines) {
  const claimed = new Set((await ctx.hooks.claimStatementLines(currency, lines)).flat());
  const rest = lines.filter(line => !claimed.has(line));
  const houses = new Set((await ctx.hooks.houseCreditsAmong(currency, rest)).flat());
  const { ids, considered } = await storeNewLines(ctx, currency, lines, new Set([...claimed, ...houses]));
  await creditMatched(ctx);
  const stored = await ctx.db.models.BankCredit.findAll({ where: { id: ids }, raw: true });
  const credited = stored.filter(line => line.status === 'credited');
  return {
    currency,
    credited: credited.length,
    credited_total: sumOf(credited, 'amount'),
    queued: ids.length - credited.length,
    reversals: stored.filter(line => line.is_debit).length,
    already_seen: considered - ids.length,
    debits: rest.length - considered - houses.size,
    notes: [
      claimed.size > 0 && `Direct debits and their dishonours, which are booked as such: ${claimed.size}.`,
      houses.size > 0 && `Settlements and other credits that are no customer's: ${houses.size}.`,
    ].filter(Boolean),
  };
}

export const readStatementFile = (ctx, currency, bytes) =>
  ctx.uploads.read(READER, 'readStatement', bytes, { currency });

export async function importStatementFile(ctx, currency, bytes) {
  const { lines, notes } = await readStatementFile(ctx, currency, bytes);
  const result = await importStatement(ctx, currency, lines);
  return { ...result, notes: [...notes, ...result.notes] };
}

/** Takes a line out of the queue. Of two reviewers who decide it at once, the second is refused. */
export async function decideLine(ctx, which, decision) {
  const [count] = await ctx.db.models.BankCredit.update(decision, { where: { ...which, status: 'unmatched' } });
  found(count, which.is_debit ? 'Undecided reversal' : 'Undecided deposit');
}
