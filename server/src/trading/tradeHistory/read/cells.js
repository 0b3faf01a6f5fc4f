import { sydneyDate } from '#core/calendar/dates';
import { dec, QTY_PLACES, roundTo } from '#core/money';
import { dateReadings, numberReadings, RowProblem } from '#platform/tables';

const LARGEST = 1e12;
const CLOCK = /(\d\d?):(\d\d)(?::\d\d(?:\.\d+)?)? ?([ap]m)? ?(Z|UTC|GMT|[+-]\d\d:?\d\d)?$/i;
const KINDS = [
  ['buy', /^(?:b|bot)$|\b(?:buy|bought|purchased?|drp|reinvest\w*)\b/i],
  ['sell', /^(?:s|sld)$|\b(?:sell|sold|sale)\b/i],
  ['in', /^(?:(?:transfer[ _-]?)?in|received?|deposit)$/i],
  ['out', /^(?:(?:transfer[ _-]?)?out|sen[dt]|withdraw(?:al)?)$/i],
];
const NOT_DONE = /cancel|revers|reject|expire|pending|fail|unfilled/i;

export const missing = (row, column) => new RowProblem(row.line, `${row.heading(column)} is empty`);

/** The currency that a cell or heading names, such as "63.52 AUD" or "Price (US$)". */
export function currencyIn(text) {
  if (/\bAUD|AUD\b|\bAU?\$/i.test(text ?? '')) return 'AUD';
  return /\bUSD|USD\b|\bUS\$/i.test(text ?? '') ? 'USD' : undefined;
}

/** A figure without its sign, since brokers disagree on which way is negative. */
export function sizeIn(row, column) {
  const value = row.number(column);
  if (Math.abs(value) >= LARGEST) throw row.problem(column, 'is too large');
  return value && value.replace('-', '');
}

/** `{ amount, currency }`, or null for an empty cell. The currency is undefined where the file does not say. */
export function moneyIn(row, column) {
  const amount = sizeIn(row, column);
  if (amount === null) return null;
  const named = (row.text(`${column}_currency`) ?? row.text('currency'))?.toUpperCase();
  const currency = currencyIn(row.text(column)) ?? currencyIn(row.heading(column)) ?? currencyIn(named) ?? named;
  return { amount, currency };
}

export const asUnits = size => roundTo(size, QTY_PLACES).toFixed();

export function unitsIn(row, column = 'qty') {
  const size = sizeIn(row, column);
  if (size === null) throw missing(row, column);
  if (asUnits(size) === '0') throw row.problem(column, 'is no units');
  return asUnits(size);
}

/** The units in words such as "0.025 BTC", or undefined. */
export function coinsIn(text) {
  const [, figure, ticker] = text?.match(/^([\d.,e-]+) ?([A-Z0-9]+)?$/i) ?? [];
  const size = figure && numberReadings(figure).point;
  return size > 0 && size < LARGEST && dec(asUnits(size)).gt(0) ? { qty: asUnits(size), ticker } : undefined;
}

function dateIn(row) {
  try {
    return row.date('date');
  } catch (error) {
    const readings = Object.values(dateReadings(row.text('date')));
    if (readings.every(Boolean)) error.details.asks = 'date_order';
    throw error;
  }
}

/** A row's `date` and any `time`. One that names its zone becomes a Sydney date, and any other stays as written. */
export function momentIn(row) {
  const date = dateIn(row);
  if (!date) throw missing(row, 'date');
  const [, hour, minute, half, zone] = (row.text('time') ?? row.text('date')).match(CLOCK) ?? [];
  if (!hour) return { date };
  const hours = half ? (hour % 12) + (/p/i.test(half) ? 12 : 0) : hour;
  const time = `${String(hours).padStart(2, '0')}:${minute}`;
  if (!zone) return time === '00:00' ? { date } : { date, time };
  const instant = new Date(`${date}T${time}${/^[+-]/.test(zone) ? zone : 'Z'}`);
  if (Number.isNaN(instant.getTime())) throw row.problem('date', 'is not a time');
  return { date: sydneyDate(instant), time: instant.toISOString() };
}

export function kindIn(row) {
  for (const column of ['side', 'status'])
    if (NOT_DONE.test(row.text(column) ?? '')) throw row.problem(column, 'is not a completed trade');
  if (row.heading('side') === undefined) return row.number('qty') < 0 ? 'sell' : 'buy';
  if (row.text('side') === null) throw missing(row, 'side');
  const [kind] = KINDS.find(([, words]) => words.test(row.text('side').normalize('NFKC'))) ?? [];
  if (!kind) throw row.problem('side', 'is not a purchase, sale or transfer');
  return kind;
}
