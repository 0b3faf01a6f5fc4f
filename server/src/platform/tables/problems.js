import { Refusal } from '#core/refusal';

const LONGEST_QUOTE = 60;

export const unreadableFile = message => new Refusal('unreadable_file', message);

export const quote = text =>
  `"${text.length > LONGEST_QUOTE ? `${text.slice(0, LONGEST_QUOTE).toWellFormed()}…` : text}"`;

/** Something wrong with one row. A reader may catch it and skip the row; otherwise it refuses the file. */
export class RowProblem extends Refusal {
  constructor(line, reason, cell) {
    super('unreadable_file', `Line ${line}: ${reason}`);
    this.line = line;
    this.reason = reason;
    this.cell = cell;
  }
}
