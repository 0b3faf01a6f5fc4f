import { createConventions, Row } from './row.js';

const MAX_TITLE_ROWS = 100;
const FIGURE = /^[-+$]?\d[\d.,%/-]*$/;

/** "Weight (%)", "weight_pct" and " WEIGHT " are the same heading. */
const headingKey = text =>
  text
    .toLowerCase()
    .replace(/^%/, 'pct')
    .replace(/[^a-z0-9]/g, '')
    .replace(/(?<=.)pct$/, '');

function positionsIn(cells, columns) {
  const keys = cells.map(headingKey);
  const positions = {};
  for (const [column, names] of Object.entries(columns)) {
    const position = names.map(name => keys.indexOf(name)).find(at => at >= 0);
    if (position !== undefined) positions[column] = position;
  }
  return positions;
}

const keyed = columns =>
  Object.fromEntries(Object.entries(columns).map(([column, names]) => [column, names.map(headingKey)]));
const unmet = (required, positions) =>
  required.map(need => [need].flat()).filter(any => !any.some(column => column in positions));

/** The needs of a layout that its likeliest header row leaves unmet, each a list of alternative columns. */
export function missingColumns(sheets, { columns, required = Object.keys(columns) }) {
  const names = keyed(columns);
  return sheets
    .flatMap(sheet => sheet.rows.slice(0, MAX_TITLE_ROWS))
    .map(row => unmet(required, positionsIn(row.cells, names)))
    .sort((a, b) => a.length - b.length)[0];
}

const titleOf = ({ cells }) => cells.filter(Boolean).join(' ');
const isDateLine = row => row.cells.filter(Boolean).length <= 2 && /\bas (?:of|at)\b/i.test(titleOf(row));

/**
 * Finds a layout's table in every sheet that has it, or gives undefined. A header may come again further down, with
 * other columns, and starts another of the table's `sections`, each `{ sheet, titles, header, rows }`.
 */
export function findTable(sheets, { columns, required = Object.keys(columns), headerless, dateOrder, firstSheetOnly }) {
  const names = keyed(columns);
  const sections = [];
  const titles = [];

  function asHeader({ cells }) {
    const positions = positionsIn(cells, names);
    return unmet(required, positions).length === 0 ? { cells, positions, used: new Set() } : undefined;
  }

  function collect(sheet, from, firstHeader, firstTitles) {
    const conventions = createConventions(sheet, { dateOrder });
    titles.push(...firstTitles);
    sections.push({ sheet, titles: firstTitles, header: firstHeader, rows: [] });
    for (const row of sheet.rows.slice(from)) {
      const { header, rows } = sections.at(-1);
      const next = !row.cells.some(cell => FIGURE.test(cell)) && asHeader(row);
      if (!next) {
        rows.push(new Row(row, header, conventions));
        continue;
      }
      const ownTitles = rows.length > 0 && isDateLine(rows.at(-1)) ? [titleOf(rows.pop())] : [];
      sections.push({ sheet, titles: ownTitles, header: next, rows: [] });
    }
  }

  for (const sheet of sheets) {
    const at = sheet.rows.slice(0, MAX_TITLE_ROWS).findIndex(asHeader);
    if (at < 0) continue;
    collect(sheet, at + 1, asHeader(sheet.rows[at]), sheet.rows.slice(0, at).map(titleOf));
    if (firstSheetOnly) break;
  }
  if (sections.length === 0 && headerless) {
    const positions = Object.fromEntries(headerless.map((column, at) => [column, at]));
    collect(sheets[0], 0, { cells: headerless, positions, used: new Set() }, []);
  }
  if (sections.length === 0) return undefined;
  const present = new Set(sections.flatMap(({ header }) => Object.keys(header.positions)));
  return { titles, sections, rows: sections.flatMap(({ rows }) => rows), has: column => present.has(column) };
}

/** The headings of the columns that no reader of these tables looked at. */
export function unusedHeadings(tables) {
  const sections = tables.flatMap(table => table.sections);
  const used = new Set(sections.flatMap(({ header }) => [...header.used].map(at => header.cells[at])));
  const unused = sections.flatMap(({ header }) => header.cells.filter(heading => heading && !used.has(heading)));
  return [...new Set(unused)];
}
