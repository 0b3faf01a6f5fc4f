import { DateTime } from 'luxon';

// A "date" is a YYYY-MM-DD string and an "instant" is a Date.
export const SYDNEY = 'Australia/Sydney';
export const NEW_YORK = 'America/New_York';
export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Writing a date is slow, and thousands of orders name the same few dates and minutes. */
function keepingRecent(format) {
  const texts = new Map();
  return key => {
    if (texts.size > 100) texts.clear();
    if (!texts.has(key)) texts.set(key, format(key));
    return texts.get(key);
  };
}

const dateOfUtc = keepingRecent(ms => new Date(ms).toISOString().slice(0, 10));

/** Days and months past their end roll over, so day 0 is the last of the month before. */
export const makeDate = (year, month, day) => dateOfUtc(Date.UTC(year, month - 1, day));
export const addDays = (date, days) => dateOfUtc(Date.parse(date) + days * DAY_MS);
/** 1 is Monday and 7 is Sunday. */
export const weekdayOf = date => new Date(date).getUTCDay() || 7;
export const isWeekend = date => weekdayOf(date) > 5;
export const instantAt = (date, time, zone) => DateTime.fromISO(`${date}T${time}`, { zone }).toJSDate();

// Zone lookups are slow and every order needs several. Both zones change date only on the hour.
const datesByHour = { [SYDNEY]: new Map(), [NEW_YORK]: new Map() };

export function dateIn(instant, zone) {
  const hour = Math.floor(new Date(instant).getTime() / HOUR_MS);
  const dates = datesByHour[zone];
  if (!dates.has(hour)) dates.set(hour, DateTime.fromMillis(hour * HOUR_MS, { zone }).toISODate());
  return dates.get(hour);
}

export const sydneyDate = instant => dateIn(instant, SYDNEY);
export const startOfSydneyDay = date => instantAt(date, '00:00', SYDNEY);
export const endOfSydneyDay = date => startOfSydneyDay(addDays(date, 1));

export const formatDate = keepingRecent(date => DateTime.fromISO(date, { locale: 'en-US' }).toFormat('d LLL yyyy'));

const formatMinute = keepingRecent(minute =>
  DateTime.fromMillis(minute * MINUTE_MS, { zone: SYDNEY, locale: 'en-US' }).toFormat(
    "ccc d LLL yyyy, HH:mm 'Sydney time'",
  ),
);

export const formatSydneyTime = instant => formatMinute(Math.floor(new Date(instant).getTime() / MINUTE_MS));
