import { addDays, makeDate } from '#core/calendar/dates';

const MONTHS = 'january february march april may june july august september october november december'.split(' ');
const TIME = /(?:T|,? )\d{1,2}:\d\d.*$/;
const WEEKDAY = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*,? /i;
const SERIAL_EPOCH = '1899-12-30';
const FIRST_YEAR = 1900;
const LAST_YEAR = 2199;
const CENTURY_PIVOT = 50;

const monthNamed = name => MONTHS.findIndex(month => month.startsWith(name.toLowerCase())) + 1;

function realDate(yearText, month, day) {
  const century = yearText.length > 2 ? 0 : Number(yearText) < CENTURY_PIVOT ? 2000 : 1900;
  const year = century + Number(yearText);
  if (year < FIRST_YEAR || year > LAST_YEAR) return undefined;
  const date = makeDate(year, Number(month), Number(day));
  return Number(date.slice(5, 7)) === Number(month) && Number(date.slice(8)) === Number(day) ? date : undefined;
}

const PLAIN_FORMS = [
  [/^(\d{4})[-/.](\d\d?)[-/.](\d\d?)$/, realDate],
  [/^(\d{4})(\d\d)(\d\d)$/, realDate],
  [/^(\d\d?)\.(\d\d?)\.(\d{4}|\d\d)$/, (day, month, year) => realDate(year, month, day)],
  [
    /^(\d\d?)(?:st|nd|rd|th)?[-/ ]?([a-z]{3,9})[-/ ,.]*(\d{4}|\d\d)$/i,
    (day, month, year) => realDate(year, monthNamed(month), day),
  ],
  [
    /^([a-z]{3,9})[-/ .]+(\d\d?)(?:st|nd|rd|th)?[-/ ,]+(\d{4})$/i,
    (month, day, year) => realDate(year, monthNamed(month), day),
  ],
  [/^([1-7]\d{4})(?:[.,]\d+)?$/, serial => addDays(SERIAL_EPOCH, Number(serial))],
];

/** The date that a cell names under each order: `{ 'day-first', 'month-first' }`. Any time of day is dropped. */
export function dateReadings(cell) {
  const text = cell.normalize('NFKC').replace(WEEKDAY, '').replace(TIME, '');
  const [, first, second, year] = text.match(/^(\d\d?)[-/](\d\d?)[-/](\d{4}|\d\d)$/) ?? [];
  if (year) return { 'day-first': realDate(year, second, first), 'month-first': realDate(year, first, second) };
  const [pattern, read] = PLAIN_FORMS.find(([form]) => form.test(text)) ?? [];
  const date = pattern && read(...text.match(pattern).slice(1));
  return { 'day-first': date, 'month-first': date };
}
