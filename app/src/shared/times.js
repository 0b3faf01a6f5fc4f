import { SYDNEY } from '@brolga/core/calendar/dates';
import { DateTime } from 'luxon';

// The US locale is the one that shortens every month to three letters.
const onDevice = instant => DateTime.fromJSDate(new Date(instant)).setLocale('en-US');

// A time of day alone, such as a market's opening, is the device's.
export const formatClock = instant => onDevice(instant).toFormat('HH:mm');
export const formatWeekdayClock = instant => onDevice(instant).toFormat('ccc HH:mm');

// A date is Sydney's, as in the reports, so a trade is in one financial year wherever it is read.
export const formatDay = instant => onDevice(instant).setZone(SYDNEY).toFormat('d LLL yyyy');

function zoneMark(local, sydney = local.setZone(SYDNEY)) {
  if (!local.isValid || local.offset === sydney.offset) return '';
  return sydney.isInDST ? ' AEDT' : ' AEST';
}

const momentFormatter = pattern => instant => {
  const local = onDevice(instant);
  const sydney = local.setZone(SYDNEY);
  return sydney.toFormat(pattern) + zoneMark(local, sydney);
};

export const formatMoment = momentFormatter('d LLL, HH:mm');
export const formatFullMoment = momentFormatter('d LLL yyyy, HH:mm');
export const formatExactMoment = momentFormatter('d LLL, HH:mm:ss');

// Brisbane keeps Sydney's time only in winter.
const SUMMER_AND_WINTER = ['2027-01-01', '2027-07-01'];

/** A table's column of full moments, wide enough to keep each on one line. */
export const momentColumn = (key, field = key) => ({
  key,
  width: SUMMER_AND_WINTER.some(day => zoneMark(onDevice(day))) ? 176 : 136,
  render: row => formatFullMoment(row[field]),
});
