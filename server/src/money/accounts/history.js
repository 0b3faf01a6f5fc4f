import { addDays, endOfSydneyDay, sydneyDate } from '#core/calendar/dates';
import { FX_SYMBOL } from '#core/instruments/symbols';
import { inAud } from '#core/valuation';
import { cash, date, listOf, slicePage, wholeListQuery, z } from '#platform/http';

const DAYS = 30;

// Starts from what is held now and undoes what came after each day, so that old trades are never added up.
// `width_bucket` counts the days that had ended by an instant.
const CLOSING_VALUES = `
  WITH parts (asset, is_cash, amount, days_ended) AS (
    SELECT symbol, false, qty, ${DAYS} FROM positions WHERE account_id = $1 AND qty <> 0
    UNION ALL SELECT currency, true, available + held, ${DAYS} FROM cash_balances WHERE account_id = $1
    UNION ALL SELECT symbol, false, -sum(qty), width_bucket(at, $3::timestamptz[])
      FROM movements WHERE account_id = $1 AND at >= $4 GROUP BY 1, 4
    UNION ALL SELECT asset, true, -sum(amount), width_bucket(effective_at, $3::timestamptz[])
      FROM ledger_entries WHERE account_id = $1 AND is_cash AND effective_at >= $4 GROUP BY 1, 4
  ), held AS (
    SELECT date, asset, is_cash, sum(amount) AS amount
    FROM unnest($2::date[]) WITH ORDINALITY day (date, number) JOIN parts ON days_ended >= number
    GROUP BY 1, 2, 3 HAVING sum(amount) <> 0
  ), valued AS (
    SELECT date, asset AS currency, amount AS value FROM held WHERE is_cash
    UNION ALL SELECT held.date, currency, round(amount * multiplier * price, 2)
      FROM held LEFT JOIN instruments ON instruments.symbol = asset
      LEFT JOIN valuing_prices closing ON closing.symbol = asset AND closing.date = held.date
      WHERE NOT is_cash
  )
  SELECT date::text,
    coalesce(sum(value) FILTER (WHERE currency = 'AUD'), 0) AS aud,
    coalesce(sum(value) FILTER (WHERE currency = 'USD'), 0) AS usd,
    (SELECT price FROM closing_prices WHERE symbol = $5 AND date = valued.date) AS fx_rate
  FROM valued GROUP BY valued.date HAVING count(value) = count(*) ORDER BY valued.date`;

async function readDailyValues({ db, clock }, account) {
  const today = sydneyDate(clock.now());
  const days = Array.from({ length: DAYS }, (_, index) => addDays(today, index - DAYS));
  const ends = days.map(endOfSydneyDay);
  const rows = await db.query(CLOSING_VALUES, [account.id, days, ends, ends[0], FX_SYMBOL]);
  return rows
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
