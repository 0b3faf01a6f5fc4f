import { formatDate } from '#core/calendar/dates';
import { entitiesStatement } from '#core/reports/entitiesStatement';
import { PROGRAM_NAMES } from '#core/reports/programs';
import { zipFiles } from '../write/zipFiles.js';

const LEFT_OUT_FILE = 'enter-by-hand.csv';

/** A ZIP of the program's files, what they leave out, and the notes on both. */
export function writeExport({ subject }, { program, from, to, files, left_out: leftOut, notes }) {
  const paragraphs = [
    `${subject.holder}: files for ${PROGRAM_NAMES[program]}, ${formatDate(from)} to ${formatDate(to)}`,
    leftOut.count > 0 &&
      `These files have no place for the changes to holdings in ${LEFT_OUT_FILE}. Enter those by hand, or units and costs will not agree with Brolga's.`,
    ...notes,
    entitiesStatement(subject),
  ];
  return zipFiles({
    'read-me.txt': Buffer.from(`${paragraphs.filter(Boolean).join('\r\n\r\n')}\r\n`),
    ...Object.fromEntries(files.map(file => [file.name, file.toCsv()])),
    ...(leftOut.count > 0 && { [LEFT_OUT_FILE]: leftOut.toCsv() }),
  });
}
