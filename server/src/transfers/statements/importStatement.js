import { createHash } from 'node:crypto';
import { dec, sumOf } from '#core/money';
import { found } from '#core/refusal';
import { newCredits } from '#core/transfers/newCredits';
import { referencesIn } from '#core/transfers/reference';
import { accountOf } from '../../orders/bookedOrder.js';
import { REFERENCED } from '../bankDeposits.js';
import { addTransfer, creditDeposit } from '../bookedTransfer.js';

const CREDIT_BATCH = 200;
const LONGEST_NARRATIVE = 500;
const OPEN_STATES = ['active', 'restricted'];

function groupByLikeness(credits) {
  const groups = new Map(credits.map(credit => [credit.likeness, []]));
  for (const credit of credits) groups.get(credit.likeness).push(credit);
  return groups;
}

/** Banks reword a payment between downloads, so its reference stands for its words where it has one. */
function describe(currency, line) {
  const narrative = line.narrative.replace(/[\s\p{C}]+/gu, ' ').trim();
  const references = referencesIn(narrative);
  const words = references.join() || narrative.normalize('NFKC').toUpperCase();
  const likeness = createHash('sha256').update(`${line.date} ${line.amount} ${words}`).digest('base64url');
  return { ...line, currency, references, likeness, narrative: narrative.slice(0, LONGEST_NARRATIVE).toWellFormed() };
}

function match({ references }, accounts, isDoubtful) {
  const account = references.length === 1 ? accounts.get(references[0]) : undefined;
  const owner = { account_id: account?.id, user_id: account?.user_id };
  if (isDoubtful) return { ...owner, status: 'unmatched', reason: 'possible_duplicate' };
  if (account) return { ...owner, status: 'matched' };
  return {
    status: 'unmatched',
    reason: ['no_reference', 'unknown_reference'][references.length] ?? 'several_references',
  };
}

/** Stores the credits that no earlier statement has shown, and gives their ids. */
const storeNewCredits = ({ db, clock }, credits, lines) =>
  db.transaction(async () => {
    await db.lock('bank statements');
    const known = groupByLikeness(
      await db.query('SELECT likeness, currency, balance FROM bank_credits WHERE likeness = ANY($1::text[])', [
        credits.map(credit => credit.likeness),
      ]),
    );
    const referenced = await db.query(REFERENCED, [credits.flatMap(credit => credit.references)]);
    const accounts = new Map(referenced.map(account => [account.reference, account]));
    const balances = new Set(lines.filter(line => line.balance !== null).map(line => dec(line.balance).toFixed()));
    const hasBalance = balance => balances.has(dec(balance).toFixed());

    const rows = [...groupByLikeness(credits)].flatMap(([likeness, alike]) => {
      const seen = known.get(likeness) ?? [];
      const inThisCurrency = seen.filter(credit => credit.currency === alike[0].currency);
      // Most likely the same statement, uploaded again after the wrong currency was chosen.
      const isInOtherCurrency = inThisCurrency.length < seen.length;
      const { fresh, doubtful } = newCredits(alike, inThisCurrency, hasBalance);
      return [...fresh, ...doubtful].map(credit => ({
        ...credit,
        ...match(credit, accounts, isInOtherCurrency || doubtful.includes(credit)),
        imported_at: clock.now(),
      }));
    });
    return (await db.insertRows('bank_credits', rows, 'RETURNING id')).map(row => row.id);
  });

function credit(ctx, book, row) {
  if (row.status !== 'matched' || row.account_id !== book.accountId) return;
  if (!OPEN_STATES.includes(book.account.state)) {
    book.update('bank_credits', row, { status: 'unmatched', reason: 'account_not_open' });
    return;
  }
  book.update('bank_credits', row, { status: 'credited', reason: null });
  const { id, amount, currency } = row;
  creditDeposit(
    ctx,
    book,
    addTransfer(ctx, book, { id, amount, currency, kind: 'deposit', method: 'bank', status: 'done' }),
  );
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

/** Credits a statement's new deposits that carry a reference, and queues the rest for a decision. */
export async function importStatement(ctx, currency, lines) {
  const credits = lines.filter(line => dec(line.amount).gt(0)).map(line => describe(currency, line));
  const ids = await storeNewCredits(ctx, credits, lines);
  await creditMatched(ctx);
  const credited = await ctx.db.query(
    "SELECT amount FROM bank_credits WHERE id = ANY($1::uuid[]) AND status = 'credited'",
    [ids],
  );
  return {
    currency,
    credited: credited.length,
    credited_total: sumOf(credited, 'amount'),
    queued: ids.length - credited.length,
    already_seen: credits.length - ids.length,
    debits: lines.length - credits.length,
  };
}

/** Takes a line out of the queue. Of two reviewers who decide it at once, the second is refused. */
export async function decideCredit(ctx, id, decision) {
  const [count] = await ctx.db.models.BankCredit.update(decision, { where: { id, status: 'unmatched' } });
  found(count, 'Undecided deposit');
}
