import { addDays, endOfSydneyDay, sydneyDate } from '#core/calendar/dates';
import { inAud } from '#core/valuation';
import { cash, date, listOf, slicePage, wholeListQuery, z } from '#platform/http';
import { closingValues } from './sql.js';

const DAYS = 30;

async function readDailyValues({ db, clock }, account) {
  const today = sydneyDate(clock.now());
  const days = Array.from({ length: DAYS }, (_, index) => addDays(today, index - DAYS));
  return (await closingValues(db, account.id, days, days.map(endOfSydneyDay)))
    .map(row => ({ date: row.date, total_value: inAud(row.usd, 'USD', row.fx_rate)?.plus(row.aud) }))
    .filter(day => day.total_value);
}

export function addHistoryRoute(ctx) {
  ctx.access.accountRoute(
    {
      path: '/daily-values',
      summary: `Value in AUD as each of the last ${DAYS} Sydney days ended, less days that were empty or lack a price`,
      query: wholeListQuery,
      response: listOf(z.object({ date, total_value: cash })),
    },
    async (account, { query }) => slicePage(await readDailyValues(ctx, account), query),
  );
}
