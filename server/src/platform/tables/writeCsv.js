import { stringify } from 'csv-stringify/sync';

const NUMBER = /^-?\d+(\.\d+)?$/;
const FORMULA_START = /^[=+\-@\t\r＝＋－＠]/;

// A leading apostrophe keeps a spreadsheet from running users' text. Negative amounts stay numbers.
const asText = cell => (FORMULA_START.test(cell) && !NUMBER.test(cell) ? `'${cell}` : cell);

/** CSV lines from arrays of cells. */
export const csvLines = rows =>
  stringify(rows, {
    record_delimiter: 'windows',
    quoted_match: /[\r\n]/,
    cast: { string: asText, date: at => at.toISOString() },
  });

/** The first line of a CSV file, with the mark that tells Excel it is UTF-8. */
export const csvHeading = titles => `\uFEFF${csvLines([titles])}`;
