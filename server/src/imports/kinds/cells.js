import { FX_SYMBOL } from '#core/instruments/symbols';
import { inBatches } from '../inBatches.js';
import { dateReadings } from '../table/dates.js';
import { RowProblem, unreadableFile } from '../table/index.js';

const SYMBOL = /^[A-Z0-9]{1,12}(?:\.[A-Z0-9]{1,4}|\$[A-Z]{0,2}){0,2}(?:-USD)?$/;
const LONGEST_TEXT = 300;
const DATE_IN_TITLE = /\d{4}-\d\d-\d\d|\d\d?[-/. ](?:\d\d?|[a-z]{3,9})[-/. ](?:\d{4}|\d\d)\b|[a-z]{3,9} \d\d?,? \d{4}/i;
const CLOCK_BEFORE_YEAR = / \d\d:\d\d:\d\d [A-Z]{3,4}(?= \d{4})/;

export const PROVENANCE_COLUMNS = {
  as_of: ['as_of', 'As of date', 'As at', 'Effective date', 'Date'],
  source: ['source'],
};

/** Brolga's symbol for a ticker as some file writes it, or undefined if it cannot be one. */
export function toSymbol(ticker, market) {
  const written = ticker
    .normalize('NFKC')
    .toUpperCase()
    .replace(/^ASX: ?(.+)/, '$1.AX')
    .replace(/[/-](?=[A-Z]$)/, '.');
  const symbol = market === 'ASX' && !written.endsWith('.AX') ? `${written}.AX` : written;
  return SYMBOL.test(symbol) ? symbol : undefined;
}

export function symbolIn(row, column, market) {
  if (row.text(column) === null) throw new RowProblem(row.line, 'no symbol');
  const symbol = toSymbol(row.text(column), /asx/i.test(row.heading(column)) ? 'ASX' : market);
  if (!symbol || symbol === FX_SYMBOL) throw row.problem(column, 'is not a symbol');
  return symbol;
}

export function shortText(row, column) {
  const text = row.text(column);
  if (text?.length > LONGEST_TEXT) throw row.problem(column, `is longer than ${LONGEST_TEXT} characters`);
  return text;
}

export function numberWithin(row, column, least, most) {
  const value = row.number(column);
  if (value !== null && (Number(value) < least || Number(value) > most)) {
    throw row.problem(column, `is not between ${least} and ${most.toLocaleString('en-AU')}`);
  }
  return value;
}

/** The instrument that a whole file is about: VTI.csv, "IVV.AX_holdings (1).xlsx", or "(VTI)" in a title. */
export function subjectOf(table, file) {
  const inName = file.stem.match(/^[A-Z0-9]{1,6}(?:\.[A-Z]{1,2}|-USD|-[A-Z]$)?(?=$|[_ -])/)?.[0];
  const wholeName = file.stem.match(/^[a-z0-9]{1,5}(?:\.ax|-usd)?$/i)?.[0];
  const inTitle = table.titles
    .join('\n')
    .match(/(?:(?:ETF|Fund|Shares) \(|(?:Ticker|Symbol|Code):? )([A-Z0-9.]{1,8})\b/)?.[1];
  const named = inName ?? wholeName;
  const ticker = file.symbol ?? (/\.ax$/i.test(named ?? '') ? named : (inTitle ?? named));
  const market = /ASX Code/i.test(table.titles.join()) ? 'ASX' : file.market;
  const symbol = ticker && toSymbol(ticker, market);
  if (symbol) return symbol;
  throw unreadableFile(
    'The file does not say which instrument it is for. Give its symbol, or name it like VAS.AX.csv.',
  );
}

/** The date in a title such as "Data as of 2025-09-28", or null. */
export function dateInTitles({ titles }, { date_order }) {
  const dated = titles.map(
    title => title.replace(CLOCK_BEFORE_YEAR, '').match(/(?:\bas (?:of|at)\b|^date\b)(.*)/i)?.[1],
  );
  const written = dated.map(text => text?.match(DATE_IN_TITLE)?.[0]).find(Boolean);
  if (!written) return null;
  const readings = dateReadings(written);
  const [date = null, other] = new Set(Object.values(readings).filter(Boolean));
  if (!other) return date;
  if (date_order) return readings[date_order];
  throw unreadableFile(`The title's date, ${written}, could have the day or the month first. Give the file's date.`);
}

/** Where and when a row's figures are from. The row knows best, then the operator, then the file's titles. */
export function provenanceReader(table, file, { source, as_of }) {
  const fileDate = file.as_of ?? as_of ?? dateInTitles(table, file);
  return row => ({
    as_of: row.date('as_of') ?? fileDate,
    source: shortText(row, 'source') ?? file.source ?? source ?? file.stem,
    saved_at: file.saved_at,
  });
}

const isRemark = filled => filled.length === 1 && /\s|^`/.test(filled[0]);

/** Calls `read` for each row of data, and gives the rows that could not be read as `{ line, reason }`. */
export async function eachRow({ rows }, read) {
  const skipped = [];
  for await (const batch of inBatches(rows)) {
    for (const row of batch) {
      const filled = row.cells.filter(Boolean);
      if (isRemark(filled)) continue;
      try {
        if (/^(?:grand |sub-?)?totals?:?$/i.test(filled[0])) throw new RowProblem(row.line, 'a total');
        if (row.surplus > 0) throw new RowProblem(row.line, 'more values than the header has columns');
        if (row.surplus < 0 && row === rows.at(-1))
          throw new RowProblem(row.line, 'the file ends in the middle of this row');
        read(row);
      } catch (error) {
        if (!(error instanceof RowProblem)) throw error;
        skipped.push({ line: error.line, reason: error.reason });
      }
    }
  }
  return skipped;
}
