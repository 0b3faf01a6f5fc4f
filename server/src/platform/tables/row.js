import { dateReadings } from './dates.js';
import { numberReadings } from './numbers.js';
import { quote, RowProblem, unreadableFile } from './problems.js';

const NO_TEXT = /^(?:#?n\/a|[-–—]*)$/i;
// NA, NAN and NULL are tickers, so they mean "unknown" only where a figure is expected.
const NO_FIGURE = /^(?:n\.?a\.?|nan|null|none|not available)$/i;
const YES = /^(?:y|yes|true|1)$/i;
const NO = /^(?:n|no|false|0)$/i;

const valuesOf = readings => [...new Set(Object.values(readings).filter(Boolean))];

/** The one convention, such as day-first, that the cells which can be read only one way all follow. */
function conventionOf(cells, readingsOf) {
  const seen = new Set();
  for (const cell of cells) {
    const possible = Object.entries(readingsOf(cell)).filter(([, value]) => value);
    if (possible.length === 1) seen.add(possible[0][0]);
  }
  return seen.size > 1 ? 'mixed' : [...seen][0];
}

/** Settles 1,234 and 01/02/2026 from the rest of their sheet. Each is worked out only if a cell needs it. */
export function createConventions(sheet, { dateOrder }) {
  const cellsLike = pattern => new Set(sheet.rows.flatMap(row => row.cells.filter(cell => pattern.test(cell))));
  let decimalMark;
  let order;
  return {
    decimalMark(cell) {
      if (![';', '\t'].includes(sheet.separator) && !cell.includes(',')) return 'point';
      decimalMark ??= conventionOf(cellsLike(/\d[.,]\d/), numberReadings) ?? 'mixed';
      if (decimalMark !== 'mixed') return decimalMark;
      if (sheet.separator !== ';') return 'point';
      return cell.includes(',') ? 'comma' : undefined;
    },
    dateOrder: () => (order ??= conventionOf(cellsLike(/^\d\d?[-/]\d\d?[-/]\d/), dateReadings) ?? dateOrder),
  };
}

/** One row of a table. Each reader takes a column's key and gives null for an empty cell or an absent column. */
export class Row {
  #header;
  #conventions;

  constructor({ line, cells }, header, conventions) {
    this.line = line;
    this.cells = cells;
    this.#header = header;
    this.#conventions = conventions;
  }

  /** The column's name as the file has it, or undefined if the file has no such column. */
  heading(column) {
    return this.#header.cells[this.#header.positions[column]];
  }

  /** Above zero if a stray separator has pushed values past the last heading, and below zero if the row stops early. */
  get surplus() {
    const { cells, positions } = this.#header;
    const missing = this.cells.length - 1 - Math.max(...Object.values(positions));
    return missing < 0 ? missing : Math.max(0, this.cells.findLastIndex(Boolean) + 1 - cells.length);
  }

  problem(column, complaint) {
    const cell = this.text(column) ?? '';
    return new RowProblem(this.line, `${this.heading(column)} ${quote(cell)} ${complaint}`, cell);
  }

  text(column) {
    const position = this.#header.positions[column];
    if (position === undefined) return null;
    this.#header.used.add(position);
    const cell = this.cells[position] ?? '';
    if (cell.includes('\ufffd')) {
      throw unreadableFile(
        `Line ${this.line}: ${quote(cell)} is not UTF-8 text. Save the file as "CSV UTF-8" or XLSX.`,
      );
    }
    return NO_TEXT.test(cell) ? null : cell;
  }

  /** A decimal string. A percentage keeps its face value: 0.09% gives "0.09". */
  number(column) {
    return this.#figure(column, numberReadings, cell => this.#conventions.decimalMark(cell), {
      unreadable: 'is not a number',
      ambiguous:
        'could be a decimal or thousands. In a file with semicolons, use a comma for decimals and no separator for thousands.',
    });
  }

  /** YYYY-MM-DD. */
  date(column) {
    return this.#figure(column, dateReadings, this.#conventions.dateOrder, {
      unreadable: 'is not a date',
      ambiguous: 'could have the day or the month first. Write dates as YYYY-MM-DD.',
    });
  }

  flag(column) {
    const cell = this.text(column);
    if (cell === null || NO_FIGURE.test(cell)) return null;
    if (!YES.test(cell) && !NO.test(cell)) throw this.problem(column, 'is not yes or no');
    return YES.test(cell);
  }

  #figure(column, readingsOf, conventionFor, { unreadable, ambiguous }) {
    const cell = this.text(column);
    if (cell === null || NO_FIGURE.test(cell)) return null;
    const readings = readingsOf(cell);
    const values = valuesOf(readings);
    if (values.length === 0) throw this.problem(column, unreadable);
    const value = values.length === 1 ? values[0] : readings[conventionFor(cell)];
    if (!value) throw unreadableFile(this.problem(column, ambiguous).message);
    return value;
  }
}
