import { DateTime } from 'luxon';
import { SYDNEY } from '#core/calendar/dates';
import { exact, inCents } from '#core/decimalText';
import { formatAmount, formatDecimal, formatPrice, formatQty } from '#core/format';
import { csvHeading, csvLines } from '#platform/tables';

const MOST_ROWS_SHOWN = 5000;
/** Stands in a cell whose figure should be there and is not. */
export const MISSING = 'Missing';
/** Stands for a cost that the holder has not given, and for whatever follows from one. */
export const UNKNOWN = 'Unknown';

export const dayFirst = date => `${date.slice(8)}/${date.slice(5, 7)}/${date.slice(0, 4)}`;
const EVENTS = { sale: 'Sale', excess: 'Cost below zero', paid_after_sale: 'Capital paid after sale' };
const nameOfEvent = event => EVENTS[event];
const yesOrNo = value => (value ? 'Yes' : 'No');
const FORMATS = {
  text: { csv: String, pdf: String },
  flag: { csv: yesOrNo, pdf: yesOrNo },
  date: { csv: String, pdf: dayFirst },
  bought: { csv: String, pdf: dayFirst, ifNull: UNKNOWN },
  time: {
    csv: at => new Date(at).toISOString(),
    pdf: at => DateTime.fromJSDate(new Date(at), { zone: SYDNEY }).toFormat('dd/LL/yyyy HH:mm'),
  },
  money: { csv: inCents, pdf: formatAmount, align: 'right' },
  cost: { csv: inCents, pdf: formatAmount, align: 'right', ifNull: UNKNOWN },
  event: { csv: nameOfEvent, pdf: nameOfEvent },
  price: { csv: exact, pdf: formatPrice, align: 'right' },
  qty: { csv: exact, pdf: formatQty, align: 'right' },
};

/** Gives the function that writes a row's cells for the `medium`, csv or pdf. */
function cellsFor(columns, medium) {
  const writers = columns.map(({ key, format }) => {
    const { [medium]: write, ifNull = '' } = FORMATS[format];
    return row => {
      const value = row[key] ?? ifNull;
      return value === '' || value === MISSING || value === UNKNOWN ? value : write(value);
    };
  });
  return row => writers.map(write => write(row));
}

const totalCells = (total, columns) =>
  columns.flatMap(column => (column.key in total ? cellsFor([column], 'pdf')(total) : ''));

/** Takes a table's rows a page at a time. All go into its CSV, and only as many as a screen or PDF shows stay in memory. */
export function createListing({ title, columns }, { withCsv }) {
  const rows = [];
  const chunks = [Buffer.from(csvHeading(columns.map(column => column.title)))];
  const printed = columns.filter(column => column.width);

  return {
    count: 0,
    width: columns.length,
    add(page) {
      this.count += page.length;
      rows.push(...page.slice(0, MOST_ROWS_SHOWN - rows.length));
      if (withCsv) chunks.push(Buffer.from(csvLines(page.map(cellsFor(columns, 'csv')))));
      return this;
    },
    toJSON: () => rows,
    toCsv: () => Buffer.concat(chunks),

    /** `total` is a row for the foot of the table. */
    toBlock({ empty, total }) {
      if (this.count === 0) return { kind: 'text', text: empty };
      if (this.count > MOST_ROWS_SHOWN) {
        const text = `There are ${formatDecimal(this.count, 0)} lines, so the PDF gives their totals and the CSV file lists each one.`;
        return { kind: 'text', text };
      }
      return {
        kind: 'table',
        title,
        columns: printed.map(column => ({ ...column, align: FORMATS[column.format].align })),
        rows: rows.map(cellsFor(printed, 'pdf')),
        total: total && ['Total', ...totalCells(total, printed.slice(1))],
      };
    },
  };
}

export const listingOf = (table, rows) => createListing(table, { withCsv: true }).add(rows);
