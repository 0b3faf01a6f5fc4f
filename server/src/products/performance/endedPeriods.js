import { LRUCache } from 'lru-cache';
import { addDays } from '#core/calendar/dates';
import { periodOf } from '#core/performance/period';
import { addDay, copyTally, emptyTally } from '#core/performance/tally';
import { readEndedDays } from './readDays.js';
import { earliestChange } from './sql.js';
import { basisOf, endOfMonth, readStoredMonths, storeMonth } from './storedMonths.js';

// Days, flows and holdings, each of about 200 bytes.
const ITEMS_IN_MEMORY = 250_000;

const itemsIn = ({ period: { days, flows, closing } }) =>
  days.length + Object.values(flows).flat().length + 2 * Object.keys(closing.holdings).length;

/** Takes a tally on to the end of `last`, a month at a time so that no order waits long, and stores each month that is final. */
async function advance(ctx, history, { last_day: reached, tally, records = [] }, last) {
  while (reached < last) {
    const first = addDays(reached, 1);
    const monthEnd = endOfMonth(first);
    reached = monthEnd < last ? monthEnd : last;
    for (const day of await readEndedDays(ctx, history, tally, first, reached)) records.push(addDay(tally, day));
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
  const beginning = { last_day: addDays(history.first_day, -1), tally: emptyTally() };
  const opened = await advance(ctx, history, byEve ?? beginning, eve);
  const opening = copyTally(opened.tally);
  const closed = await advance(ctx, history, records.length > 0 ? { ...byLast, records } : opened, last);
  return periodOf({ from, opening, closing: closed.tally, records: closed.records.filter(({ date }) => date >= from) });
}

/** Gives `(history, from, last) => period` for days that have ended. A period is remembered until the books change it. */
export function createEndedPeriods(ctx) {
  const periods = new LRUCache({
    maxSize: ITEMS_IN_MEMORY,
    sizeCalculation: itemsIn,
    ignoreFetchAbort: true,
    fetchMethod: async (key, former, { context: { history, from, last } }) => ({
      entryId: history.entry_id,
      period: await readPeriod(ctx, history, from, last),
    }),
  });

  return async function endedPeriod(history, from, last, forceRefresh = false) {
    const key = [history.account_id, from, last, history.closed_through, basisOf(history, last)].join(' ');
    const known = await periods.fetch(key, { context: { history, from, last }, forceRefresh });
    if (Number(known.entryId) >= Number(history.entry_id)) return known.period;
    if ((await earliestChange(ctx.db, history.account_id, known.entryId)) <= last)
      return endedPeriod(history, from, last, true);
    known.entryId = history.entry_id;
    return known.period;
  };
}
