import { createCalendar } from '#core/calendar/calendar';
import { addDays, sydneyDate } from '#core/calendar/dates';
import { HOUSE_ACCOUNTS } from '#core/houseAccounts';
import { dec, max, ZERO } from '#core/money';
import { usualPurposes } from '#core/reconciling/bankLines';
import { VENUES } from '#core/reconciling/checks';
import { explainBank } from '#core/reconciling/explainBank';
import { referencesIn } from '#core/transfers/reference';
import { rowsOf } from './askBooks.js';
import { limitDifferences } from './limitDifferences.js';

async function readAll(...question) {
  const all = [];
  for await (const rows of rowsOf(...question)) all.push(...rows);
  return all;
}

const unbooked = fields => ({ booked: ZERO, later: ZERO, lines: [], ...fields });
const byId = groups => new Map(groups.map(group => [group.id, unbooked(group)]));
const findOrAdd = (groups, group) => groups.get(group.id) ?? groups.set(group.id, unbooked(group)).get(group.id);

/** A booked reversal is the second line of its deposit, or else a batch of its own. */
function depositsAmong(credits) {
  const reversed = new Set(credits.map(credit => credit.reverses_id));
  return credits
    .filter(({ status, reason }) => status !== 'reversed' && (status !== 'dismissed' || reason === 'returned'))
    .map(({ id, date, amount, narrative, reason, is_debit: isDebit }) => ({
      id,
      date,
      amount: isDebit ? `-${amount}` : amount,
      references: [referencesIn(narrative ?? '')[0] ?? null],
      isReturned: reason === 'returned' || reversed.has(id),
    }));
}

/** Sorts every cash entry of the ledger by its house account, so that what is left over is nothing. */
async function readBooks(ask, { currency, date }, calendar) {
  const deposits = byId(depositsAmong(await readAll(ask, 'credits', currency)));
  const batches = byId(
    (await readAll(ask, 'batches', currency)).map(batch => ({
      ...batch,
      date: sydneyDate(new Date(batch.created_at)),
      isDownloaded: Boolean(batch.downloaded_at),
    })),
  );
  const settlements = new Map();
  const accounts = {};
  let cash = ZERO;

  const GROUPS = {
    lines({ source: { batch_id: batchId, reference, ...source }, amount, day }) {
      if (batches.has(batchId)) return Object.assign(batches.get(batchId), { isPaid: true });
      const deposit = findOrAdd(deposits, { id: source.id, date: day, amount, references: [null] });
      const isReturned = deposit.isReturned || deposit.isBooked;
      return Object.assign(deposit, source, {
        isBooked: true,
        isReturned,
        references: [...deposit.references, reference ?? []].flat(),
      });
    },
    settlement({ contra: venue, hour, amount, count }) {
      const due = calendar.settlement(VENUES[venue].market, new Date(hour)).date;
      const settlement = findOrAdd(settlements, { id: `${venue} ${due}`, venue, date: due, sold: ZERO, count: 0 });
      return Object.assign(settlement, { sold: settlement.sold.plus(max(amount, 0)), count: settlement.count + count });
    },
  };
  for (const [name, { atBank }] of Object.entries(HOUSE_ACCOUNTS)) if (!GROUPS[atBank]) accounts[name] = [];

  for await (const rows of rowsOf(ask, 'cash', currency)) {
    for (const row of rows) {
      const [day, amount] = [sydneyDate(new Date(row.hour)), dec(row.amount)];
      const when = day <= date ? 'booked' : 'later';
      if (day <= date) cash = cash.plus(amount);
      const group = GROUPS[HOUSE_ACCOUNTS[row.contra].atBank]?.({ ...row, day });
      if (group) group[when] = group[when].plus(amount);
      else accounts[row.contra].push({ date: day, amount });
    }
  }
  const inOrder = groups => [...groups.values()].sort((a, b) => a.date.localeCompare(b.date));
  return { cash, accounts, deposits: inOrder(deposits), batches: inOrder(batches), settlements: inOrder(settlements) };
}

export async function compareBank({ closures, ...asked }, ask) {
  const calendar = createCalendar(closures);
  const stored = await readAll(ask, 'bankLines', asked.currency);
  const purposeOf = usualPurposes(stored);
  const lines = stored
    .filter(line => line.date >= asked.since && line.date <= asked.date)
    .sort((a, b) => a.date.localeCompare(b.date))
    .map(line => Object.assign(line, { usualPurpose: purposeOf(line) }));

  const books = await readBooks(ask, asked, calendar);
  // What is paid on one banking day may show on the next, and New York's day ends on Sydney's next.
  const isOverdue = due => calendar.tradingDayFrom(['ASX', 'US'], addDays(due, 1)) <= asked.date;
  const { parts, differences, customersLines } = explainBank({ ...asked, lines }, books, isOverdue);
  return {
    compared: lines.length,
    customer_cash: books.cash.toFixed(2),
    parts,
    differences: limitDifferences(differences),
    namedLineIds: customersLines.filter(line => line.narrative).map(line => line.id),
  };
}
