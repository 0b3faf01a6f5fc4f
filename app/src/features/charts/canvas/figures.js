import { clamp } from '@brolga/core/charts/viewport';
import { formatCompact, formatDecimal } from '@brolga/core/format';
import { isIntraday } from '@brolga/core/market/candles';
import { PRICE_PLACES } from '@brolga/core/money';
import { DateTime } from 'luxon';

/** Two decimals, or enough for four significant digits of a small figure. */
export const placesFor = size => (size > 0 ? clamp(3 - Math.floor(Math.log10(size)), 2, PRICE_PLACES) : 2);

export const formatReading = value =>
  Math.abs(value) >= 100_000 ? formatCompact(value) : formatDecimal(value, 0, placesFor(Math.abs(value) * 10));

// A daily candle is named by midnight UTC of its date, and shorter ones show in the device's zone.
const timeOf = (ts, interval) =>
  DateTime.fromMillis(ts, { zone: isIntraday(interval) ? 'local' : 'utc', locale: 'en-US' });

export function formatCandleTime(ts, interval) {
  const dayPattern = interval === '1M' ? 'LLL yyyy' : 'ccc d LLL yyyy';
  return timeOf(ts, interval).toFormat(isIntraday(interval) ? 'ccc d LLL, HH:mm' : dayPattern);
}

/** A label of the time axis, which says only what has changed since the one at `tsBefore`, if there is one. */
function formatTimeTick(ts, tsBefore, interval) {
  const moment = timeOf(ts, interval);
  const before = tsBefore === undefined ? undefined : timeOf(tsBefore, interval);
  if (isIntraday(interval)) return moment.toFormat(moment.day === before?.day ? 'HH:mm' : 'd LLL');
  return moment.toFormat(interval === '1D' && moment.year === before?.year ? 'd LLL' : 'LLL yyyy');
}

/** `formatTimeTick` for one chart. A pan asks for the same labels at every step, so they are remembered. */
export function timeTickFormatter(interval) {
  const known = new Map();
  return (ts, tsBefore) => {
    const key = `${ts} ${tsBefore}`;
    if (!known.has(key)) known.set(key, formatTimeTick(ts, tsBefore, interval));
    return known.get(key);
  };
}
