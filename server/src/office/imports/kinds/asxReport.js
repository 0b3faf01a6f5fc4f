import { dec, roundTo } from '#core/money';
import { RowProblem } from '#platform/tables';
import { nameIn } from './listings.js';
import { figuresIn, isWrittenAsFractions, PERFORMANCE_FIELDS, research, withoutPercentSign } from './research.js';
import { readSymbolRows } from './symbolRows.js';
import { dateInTitles, monthEndInTitles } from './titles.js';

const PUBLISHED_PLACES = 2;

// The ASX's monthly Investment Products report. Its later sheets hold listed companies and trusts, not funds.
const LAYOUT = {
  columns: { ...research.columns, symbol: ['ASX code'], type: ['Type'], name: ['Fund name'] },
  required: ['symbol', 'type', 'name', 'expense_ratio_pct', 'net_assets_m'],
  firstSheetOnly: true,
};

/** The sections without the subheadings, such as "Equity - Australia", and the one that each fund stands under. */
function splitByCategory({ sections }) {
  const categories = new Map();
  let category = null;
  function isFund(row) {
    const isSubheading = ['type', 'name', 'net_assets_m'].every(column => row.text(column) === null);
    if (isSubheading) category = row.text('symbol');
    else categories.set(row, category);
    return !isSubheading;
  }
  return { sections: sections.map(section => ({ ...section, rows: section.rows.filter(isFund) })), categories };
}

function readFunds(table, file, valuesIn) {
  const { sections, categories } = splitByCategory(table);
  const as_of = dateInTitles(table.titles, { date_order: 'day-first' }) ?? monthEndInTitles(table.titles);
  return readSymbolRows(
    { ...table, sections },
    file,
    { source: 'ASX Investment Products report', as_of },
    (row, about) => {
      if (/^index$/i.test(row.text('type'))) throw new RowProblem(row.line, 'an index');
      return valuesIn(row, { ...about, category: categories.get(row) });
    },
  );
}

export const asxReportFunds = {
  name: 'listings',
  ...LAYOUT,
  read: (table, file) => readFunds(table, file, row => ({ name: nameIn(row), class: 'etf' })),
};

/** The report stores its fees at face value, but its yields and returns as fractions that only a format turns into percentages. */
export const asxReportFigures = {
  name: 'research',
  ...LAYOUT,
  read(table, file) {
    const hasLostFormats = isWrittenAsFractions(table, PERFORMANCE_FIELDS);
    const toPercent = (row, column, value) =>
      roundTo(dec(value).times(hasLostFormats && withoutPercentSign(row, column) ? 100 : 1), PUBLISHED_PLACES);
    const part = readFunds(table, file, (row, { leaveOut, category }) => ({
      ...figuresIn(row, { leaveOut, toPercent }),
      category,
    }));
    const note = 'Yields and returns have no % sign and were read as fractions, as the ASX stores them: 0.1 is 10%.';
    return { ...part, notes: hasLostFormats ? [note] : [] };
  },
};
