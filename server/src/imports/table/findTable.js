import { createConventions, Row } from './row.js';

const MAX_TITLE_ROWS = 100;
const FIGURE = /^[-+$]?\d[\d.,%/-]*$/;

/** "Weight (%)", "weight_pct" and " WEIGHT " are the same heading. */
export const headingKey = text =>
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

/**
 * Finds a layout's table in every sheet that has it, or gives undefined. A header may come again further down, with
 * other columns, as in a file of several sections.
 */
export function findTable(sheets, { columns, required = Object.keys(columns), headerless, dateOrder }) {
  const names = keyed(columns);
  const headers = [];
  const titles = [];
  const rows = [];

  function asHeader({ cells }) {
    const positions = positionsIn(cells, names);
    return unmet(required, positions).length === 0 ? { cells, positions } : undefined;
  }

  function collect(sheet, from, firstHeader) {
    const conventions = createConventions(sheet, { dateOrder });
    headers.push(firstHeader);
    for (const row of sheet.rows.slice(from)) {
      const header = !row.cells.some(cell => FIGURE.test(cell)) && asHeader(row);
      if (header) headers.push(header);
      else rows.push(new Row(row, headers.at(-1), conventions));
    }
  }

  for (const sheet of sheets) {
    const at = sheet.rows.slice(0, MAX_TITLE_ROWS).findIndex(asHeader);
    if (at < 0) continue;
    titles.push(...sheet.rows.slice(0, at).map(row => row.cells.filter(Boolean).join(' ')));
    collect(sheet, at + 1, asHeader(sheet.rows[at]));
  }
  if (headers.length === 0 && headerless) {
    collect(sheets[0], 0, {
      cells: headerless,
      positions: Object.fromEntries(headerless.map((column, at) => [column, at])),
    });
  }
  if (headers.length === 0) return undefined;
  return { titles, rows, has: column => headers.some(header => column in header.positions) };
}
