import { DateTime, IANAZone } from 'luxon';

const WEEKDAYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'];
const TIME = String.raw`(?:[01]\d|2[0-3]):[0-5]\d`;
const SCHEDULE = new RegExp(`^(?:(${WEEKDAYS.join('|')})[a-z]*[, -])?(${TIME})(?:-(${TIME}))?@(.+)$`, 'i');

const timeOf = text => ({ hour: Number(text.slice(0, 2)), minute: Number(text.slice(3)) });

/** Reads 17:00@America/New_York, or Mon,16:00-16:30@America/New_York. Undefined if the text is neither. */
export function readResetSchedule(text) {
  const [, day, from, to, zone] = SCHEDULE.exec(text) ?? [];
  if (!IANAZone.isValidZone(zone)) return undefined;
  return { ...timeOf(from), zone, weekday: day && WEEKDAYS.indexOf(day.toLowerCase()) + 1, reopens: to && timeOf(to) };
}

/** The last and the next time that a venue restarts its sequence numbers, and when it `reopens` after the last. */
export function resetsAround(now, { hour, minute, zone, weekday, reopens }) {
  const today = DateTime.fromJSDate(now, { zone }).startOf('day');
  const days = Array.from({ length: 15 }, (_, place) => today.plus({ days: place - 7 }));
  const times = days
    .filter(day => !weekday || day.weekday === weekday)
    .map(day => day.set({ hour, minute }).toJSDate());
  const last = times.findLast(time => time <= now);
  return {
    last,
    next: times.find(time => time > now),
    reopens: reopens && days.map(day => day.set(reopens).toJSDate()).find(time => time >= last),
  };
}
