import { dec } from '#core/money';

const TIMESTAMP = /^(\d{4})(\d\d)(\d\d)-(\d\d:\d\d:\d\d)(\.\d{1,3})?\d{0,9}$/;
const DECIMAL = /^-?(\d{1,30}\.?\d{0,30}|\.\d{1,30})$/;

/** 2027-03-02 as 20270302. */
export const fixDate = date => date.replaceAll('-', '');

const twoDigits = number => (number < 10 ? `0${number}` : number);

/** An instant as 20270302-15:00:00.000. Every message needs one, and `toISOString` is several times slower. */
export function fixTime(instant = Date.now()) {
  const at = new Date(instant);
  const date = at.getUTCFullYear() * 10_000 + (at.getUTCMonth() + 1) * 100 + at.getUTCDate();
  const time = `${twoDigits(at.getUTCHours())}:${twoDigits(at.getUTCMinutes())}:${twoDigits(at.getUTCSeconds())}`;
  return `${date}-${time}.${String(at.getUTCMilliseconds()).padStart(3, '0')}`;
}

/** A FIX timestamp as a Date, or undefined if it is not one. */
export function readTime(text = '') {
  const [, year, month, day, time, fraction = ''] = TIMESTAMP.exec(text) ?? [];
  const ms = year && Date.parse(`${year}-${month}-${day}T${time}${fraction}Z`);
  return ms ? new Date(ms) : undefined;
}

/** A FIX number, which may be written 002000.00 or .5, as a plain decimal string. Undefined if it is not one. */
export const readDecimal = (text = '') => (DECIMAL.test(text) ? dec(text).toFixed() : undefined);

/** A sequence number or a count. Undefined if it is not one. */
export const readCount = (text = '') => (/^0*\d{1,9}$/.test(text) ? Number(text) : undefined);
