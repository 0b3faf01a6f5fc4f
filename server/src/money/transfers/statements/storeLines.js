import { createHash } from 'node:crypto';
import { Op } from 'sequelize';
import { addDays } from '#core/calendar/dates';
import { dec } from '#core/money';
import { soundsReversed } from '#core/statements/directions';
import { REDATING_DAYS, sortRepeats } from '#core/statements/repeats';
import { referencesIn } from '#core/transfers/reference';
import { accountsByReference } from '../bankDeposits.js';

const LONGEST_TEXT = 500;

const digest = text => createHash('sha256').update(text).digest('base64url');
const tidy = text => text.replace(/[\s\p{C}]+/gu, ' ').trim();
const storable = text => tidy(text).slice(0, LONGEST_TEXT).toWellFormed();

/** Banks reword a payment between downloads, so its reference stands for its words where it has one. */
const keyOf = (amount, narrative) =>
  `${amount} ${referencesIn(narrative).join() || narrative.normalize('NFKC').toUpperCase()}`;

function describe({ date, amount, narrative, balance, stamp, type = '', isUnclear }, statement) {
  const key = keyOf(amount, tidy(narrative));
  return {
    date,
    amount,
    balance,
    key,
    statement,
    isUnclear,
    likeness: digest(`${date} ${key}`),
    references: referencesIn(tidy(narrative)),
    narrative: storable(narrative),
    stamp: stamp ? storable(stamp) : null,
    is_debit: dec(amount).lt(0),
    soundsReversed: soundsReversed(`${type} ${narrative}`),
  };
}

/** One line without a balance could as well be a second deposit as the same statement again, so it has no digest. */
const digestOf = lines =>
  lines.length > 1 || lines[0].balance !== null
    ? digest(JSON.stringify(lines.map(line => [line.date, line.amount, line.narrative, line.balance, line.stamp])))
    : null;

async function readKnown({ BankCredit }, lines) {
  const dates = lines.map(line => line.date).sort();
  const date = { [Op.between]: [addDays(dates[0], -REDATING_DAYS), addDays(dates.at(-1), REDATING_DAYS)] };
  // An erased customer's lines have lost their words, and are known by their likeness alone.
  const keys = new Map(lines.map(line => [line.likeness, line.key]));
  return (await BankCredit.findAll({ where: { date }, order: ['seq'], raw: true })).map(row => {
    const amount = row.is_debit ? `-${row.amount}` : row.amount;
    const key = keys.get(row.likeness) ?? keyOf(amount, row.narrative ?? '');
    return { ...row, amount, key, isCopy: row.reason === 'duplicate' };
  });
}

function reasonToQueue(line, account, isDoubtful) {
  if (line.is_debit) return isDoubtful ? 'possible_duplicate_reversal' : 'reversal';
  if (isDoubtful) return 'possible_duplicate';
  if (line.isUnclear) return 'unclear_direction';
  return account ? null : (['no_reference', 'unknown_reference'][line.references.length] ?? 'several_references');
}

/** Stores the credits, and the debits that may take one back, that no earlier statement has shown and no other area has `claimed`. */
export async function storeNewLines({ db, clock }, currency, all, claimed) {
  const statement = all.length > 0 && digestOf(all);
  const lines = all
    .filter(line => !claimed.has(line))
    .map(line => describe(line, statement))
    .filter(line => !line.is_debit || line.references.length > 0 || line.soundsReversed);
  if (lines.length === 0) return { ids: [], considered: 0 };

  return db.transaction(async () => {
    await db.lock('bank statements');
    const known = await readKnown(db.models, lines);
    const references = lines.flatMap(line => line.references);
    const accounts = await accountsByReference(db.models, references);
    const sorted = sortRepeats(
      lines,
      known.filter(row => row.currency === currency),
      all,
    );
    const [fresh, doubtful] = [new Set(sorted.fresh), new Set(sorted.doubtful)];
    const wasInOtherCurrency = known.some(row => statement && row.statement === statement && row.currency !== currency);

    const rows = lines
      .filter(line => fresh.has(line) || doubtful.has(line))
      .map(line => {
        const account = line.references.length === 1 ? accounts.get(line.references[0]) : undefined;
        const reason = reasonToQueue(line, account, wasInOtherCurrency || doubtful.has(line));
        return {
          ...line,
          currency,
          reason,
          amount: dec(line.amount).abs().toFixed(2),
          status: reason ? 'unmatched' : 'matched',
          account_id: account?.id,
          user_id: account?.user_id,
          imported_at: clock.now(),
        };
      });
    const stored = await db.insertRows('bank_credits', rows, 'RETURNING id');
    return { ids: stored.map(row => row.id), considered: lines.length };
  });
}
