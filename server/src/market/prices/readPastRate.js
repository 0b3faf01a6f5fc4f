import { MINUTE_MS } from '#core/calendar/dates';
import { FX_SYMBOL } from '#core/instruments/symbols';
import { nearestRate } from './sql.js';

/**
 * The exchange rate as of `instant`: the last one heard by then, else that Sydney day's closing or published rate, else
 * the nearest day's. Null only if no rate has ever been known.
 */
export async function readPastRate({ clock, db, prices }, recorder, instant) {
  const now = clock.now();
  const live = prices.fxRate();
  if (live && now - instant < MINUTE_MS) return live;
  return recorder.unsavedMinute(FX_SYMBOL, instant)?.close ?? nearestRate(db, instant, live, now);
}
