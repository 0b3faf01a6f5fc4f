import { startOfSydneyDay, sydneyDate } from '#core/calendar/dates';
import { marketOf } from '#core/instruments/symbols';
import { confirmationNumber } from '#core/orders/confirmationNumber';
import { describeCash } from '#core/transfers/cashWording';
import { csvLines } from '#platform/tables';
import { cutOff } from '../read/period.js';
import { readingAhead } from '../read/readingAhead.js';
import { exportedCashPages, exportedMovementPages } from '../sql.js';
import { presentTransaction } from '../transactions.js';
import { createListing } from '../write/listing.js';
import { LEFT_OUT } from '../write/tables.js';
import { LAYOUTS } from './layouts.js';
import { linesToEnter } from './leftOut.js';

const AS_IT_STANDS =
  "Trades are as they now stand, under today's symbols: a busted one is gone, and a corrected one has its new figures. Units are those of each trade's day, before any later split.";

const presentMovement = row =>
  Object.assign(presentTransaction(row), {
    market: marketOf(row.symbol),
    contract: row.order_number && confirmationNumber(row.order_number, `F${row.fill_number}`),
  });

/** Programs read these files, so they have no byte order mark to spoil the first heading. */
function createFile({ name, of, takes, columns }, { withCsv }) {
  const cells = Object.values(columns);
  const chunks = [Buffer.from(csvLines([Object.keys(columns)]))];
  return {
    name,
    of,
    takes,
    lines: 0,
    add(page) {
      const rows = page.filter(takes);
      this.lines += rows.length;
      if (withCsv) chunks.push(Buffer.from(csvLines(rows.map(row => cells.map(cell => cell(row))))));
    },
    toCsv: () => Buffer.concat(chunks),
  };
}

/** A program's files for some Sydney days, and every change to a holding that they have no place for. */
export async function readExport(request, { program, from, to }) {
  const layout = LAYOUTS[program];
  const job = { ...request, scope: layout.scope };
  const period = { from: startOfSydneyDay(from), until: cutOff(job, to) };
  const files = layout.files.map(file => createFile(file, job));
  const [ofMovements, ofCash] = ['movements', 'cash'].map(source => files.filter(file => file.of === source));
  const leftOut = createListing(LEFT_OUT, job);

  for await (const rows of readingAhead(exportedMovementPages(job, period))) {
    const page = rows.filter(row => row.is_listed).map(presentMovement);
    for (const file of ofMovements) file.add(page);
    leftOut.add(page.filter(row => !ofMovements.some(file => file.takes(row))).flatMap(linesToEnter));
  }
  for await (const rows of ofCash.length > 0 ? readingAhead(exportedCashPages(job, period)) : []) {
    const page = rows.map(row => Object.assign(row, { date: sydneyDate(row.at), description: describeCash(row) }));
    for (const file of ofCash) file.add(page);
  }
  const notes = [...layout.notes, AS_IT_STANDS];
  return { program, from, to, files, left_out: leftOut, left_out_count: leftOut.count, notes };
}
