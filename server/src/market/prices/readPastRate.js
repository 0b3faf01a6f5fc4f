import { MINUTE_MS, SYDNEY, sydneyDate } from '#core/calendar/dates';
import { FX_SYMBOL } from '#core/instruments/symbols';

const LONGEST_CLOSURE_DAYS = 4;

const lastHeard = (span, rank) => `(
  SELECT close, (ts AT TIME ZONE '${SYDNEY}')::date, ${rank} FROM tick_candles
  WHERE symbol = $1 AND span = '${span}' AND ts <= $2 ORDER BY ts DESC LIMIT 1)`;

const NEAREST_RATE = `
  SELECT rate FROM (
    ${lastHeard('1m', 1)} UNION ALL ${lastHeard('1h', 2)}
    UNION ALL SELECT price, date, 3 FROM closing_prices WHERE symbol = $1
    UNION ALL SELECT close, date, 4 FROM daily_prices WHERE symbol = $1
    UNION ALL SELECT $4::numeric, $5::date, 5
  ) known (rate, date, rank) WHERE rate IS NOT NULL
  ORDER BY $3::date - date NOT BETWEEN 0 AND ${LONGEST_CLOSURE_DAYS}, abs($3::date - date), rank LIMIT 1`;

/**
 * The exchange rate as of `instant`: the last one heard by then, else that Sydney day's closing or published rate, else
 * the nearest day's. Null only if no rate has ever been known.
 */
export async function readPastRate({ clock, db, prices }, recorder, instant) {
  const now = clock.now();
  const live = prices.fxRate();
  if (live && now - instant < MINUTE_MS) return live;
  const atHand = recorder.unsavedMinute(FX_SYMBOL, instant)?.close;
  if (atHand) return atHand;
  return (await db.one(NEAREST_RATE, [FX_SYMBOL, instant, sydneyDate(instant), live, sydneyDate(now)]))?.rate ?? null;
}
