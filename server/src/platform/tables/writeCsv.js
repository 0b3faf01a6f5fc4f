import { stringify } from 'csv-stringify/sync';

const NEEDS_QUOTES = /[",\r\n]/;
const NUMBER = /^-?\d+(\.\d+)?$/;
const FORMULA_START = /^[=+\-@\t\r＝＋－＠]/;

// A leading apostrophe keeps a spreadsheet from running users' text. Negative amounts stay numbers.
const asText = cell => (FORMULA_START.test(cell) && !NUMBER.test(cell) ? `'${cell}` : cell);

const OPTIONS = {
  record_delimiter: 'windows',
  quoted_match: /[\r\n]/,
  cast: { string: asText, date: at => at.toISOString() },
};

const isPlain = cell => (typeof cell === 'string' ? !NEEDS_QUOTES.test(cell) && asText(cell) === cell : cell === null);

// Most lines have nothing to escape, and joining them is ten times faster than the library.
const csvLine = cells => (cells.every(isPlain) ? `${cells.join(',')}\r\n` : stringify([cells], OPTIONS));

/** CSV lines from arrays of cells. */
export const csvLines = rows => rows.map(csvLine).join('');

/** The first line of a CSV file, with the mark that tells Excel it is UTF-8. */
export const csvHeading = titles => `\uFEFF${csvLines([titles])}`;
