import { addDays } from '#core/calendar/dates';
import { periodOf } from '#core/performance/period';
import { addDay, copyTally, emptyTally } from '#core/performance/tally';
import { inBatches } from '#platform/runtime';
import { readEndedDays } from './readDays.js';
import { endOfMonth, readStoredMonths, storeMonth } from './storedMonths.js';

const beginningOf = history => ({ last_day: addDays(history.first_day, -1), tally: emptyTally() });

/** Takes a tally on to the end of `last`, a day at a time so that no order waits long, and stores each month that is final. */
async function advance(ctx, history, { last_day: reached, tally, records = [] }, last) {
  while (reached < last) {
    const first = addDays(reached, 1);
    const monthEnd = endOfMonth(first);
    reached = monthEnd < last ? monthEnd : last;
    const days = await readEndedDays(ctx, history, tally, first, reached);
    for await (const [day] of inBatches(days, 1)) records.push(addDay(tally, day));
    if (reached === monthEnd && monthEnd <= history.closed_through) {
      const ofMonth = records.filter(({ date }) => date.startsWith(monthEnd.slice(0, 7)));
      await storeMonth(ctx, history, { last_day: monthEnd, tally, records: ofMonth });
    }
  }
  return { last_day: reached, tally, records };
}

async function readPeriod(ctx, history, from, last) {
  const eve = addDays(from, -1);
  const { byEve, byLast, records } = await readStoredMonths(ctx, history, eve, last);
  const opened = await advance(ctx, history, byEve ?? beginningOf(history), eve);
  const opening = copyTally(opened.tally);
  const closed = await advance(ctx, history, records.length > 0 ? { ...byLast, records } : opened, last);
  return periodOf({ from, opening, closing: closed.tally, records: closed.records.filter(({ date }) => date >= from) });
}

/** Stores the first month that is missing by `last`. Gives whether there was one. */
async function storeNextMonth(ctx, history, last) {
  const { byLast = beginningOf(history) } = await readStoredMonths(ctx, history, last, last);
  const monthEnd = endOfMonth(addDays(byLast.last_day, 1));
  if (monthEnd > last || monthEnd > history.closed_through) return false;
  await advance(ctx, history, byLast, monthEnd);
  return true;
}

/** Works out ended days from the books. Those who ask about one account take turns, so each finds the months that the last stored. */
export function createTallier(ctx) {
  const turns = new Map();
  const inTurn =
    work =>
    async (history, ...range) => {
      const { account_id: accountId } = history;
      const turn = Promise.allSettled([turns.get(accountId)]).then(() => work(ctx, history, ...range));
      turns.set(accountId, turn);
      try {
        return await turn;
      } finally {
        if (turns.get(accountId) === turn) turns.delete(accountId);
      }
    };
  return { readPeriod: inTurn(readPeriod), storeNextMonth: inTurn(storeNextMonth) };
}
