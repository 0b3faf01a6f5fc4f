import { LRUCache } from 'lru-cache';
import { earliestChange } from './sql.js';
import { basisOf } from './storedMonths.js';

// Days, flows and holdings, each of about 200 bytes.
const ITEMS_IN_MEMORY = 250_000;

const itemsIn = ({ period: { days, flows, closing } }) =>
  days.length + Object.values(flows).flat().length + 2 * Object.keys(closing.holdings).length;

/** Gives `(history, from, last) => period` for days that have ended. A period is remembered until the books change it. */
export function createEndedPeriods(ctx, tallier) {
  const periods = new LRUCache({
    maxSize: ITEMS_IN_MEMORY,
    sizeCalculation: itemsIn,
    ignoreFetchAbort: true,
    fetchMethod: async (key, former, { context: { history, from, last } }) => ({
      entryId: history.entry_id,
      period: await tallier.readPeriod(history, from, last),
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
