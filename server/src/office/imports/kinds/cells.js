import { FX_SYMBOL, toSymbol } from '#core/instruments/symbols';
import { dec, PRICE_PLACES, roundTo } from '#core/money';
import { RowProblem, unreadableFile } from '#platform/tables';
import { dateInTitles } from './titles.js';

const LONGEST_TEXT = 300;
const MOST_PER_UNIT = 1_000_000;
const IN_CENTS = /(?<!per ?)cents|\bcp[su]\b|\(c\)|¢/i;
const TOTAL = /^(?:grand |sub-?)?totals?:?$/i;

export const SAYS_PERCENT = /%|pct|percent/i;

export const PROVENANCE_COLUMNS = {
  as_of: ['as_of', 'As of date', 'As at', 'Effective date', 'Date'],
  source: ['source'],
};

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

/** Dollars for each unit, though the heading may say that they are cents. */
export function perUnit(row, column, { isSigned = false } = {}) {
  const value = numberWithin(row, column, isSigned ? -MOST_PER_UNIT : 0, MOST_PER_UNIT);
  if (value === null) return null;
  if (row.text(column).includes('%')) throw row.problem(column, 'is a percentage, not an amount for each unit');
  return roundTo(dec(value).div(IN_CENTS.test(row.heading(column)) ? 100 : 1), PRICE_PLACES).toFixed();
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

/** Where and when a row's figures are from. The row knows best, then the operator, then the file's titles. */
export function provenanceReader({ titles }, file, { source, as_of, hasRowDates = true }) {
  const fileDate = file.as_of ?? as_of ?? dateInTitles(titles, file);
  return row => ({
    as_of: (hasRowDates && row.date('as_of')) || fileDate,
    source: shortText(row, 'source') ?? file.source ?? source ?? file.stem,
    saved_at: file.saved_at,
  });
}

function isRemark({ cells }) {
  const filled = cells.filter(Boolean);
  return filled.length === 1 && /\s|^`/.test(filled[0]);
}

/** Calls `read` for each row above a section's footnotes, and gives the rows that could not be read as `{ line, reason }`. */
export function eachRow({ sections }, read) {
  const skipped = [];
  const lastRow = sections.at(-1).rows.at(-1);
  for (const section of sections) {
    const end = section.rows.findLastIndex(row => !isRemark(row)) + 1;
    for (const row of section.rows.slice(0, end)) {
      try {
        if (isRemark(row)) throw new RowProblem(row.line, 'a heading or note');
        if (TOTAL.test(row.cells.find(Boolean))) throw new RowProblem(row.line, 'a total');
        if (row.surplus > 0) throw new RowProblem(row.line, 'more values than the header has columns');
        if (row === lastRow && row.surplus < 0)
          throw new RowProblem(row.line, 'the file ends in the middle of this row');
        read(row, section);
      } catch (error) {
        if (!(error instanceof RowProblem)) throw error;
        skipped.push({ line: error.line, reason: error.reason });
      }
    }
  }
  return skipped;
}
