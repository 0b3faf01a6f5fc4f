import { byColumn } from '#platform/byColumn';

/** The `columns` of a page from `jsonPages` as the bytes of its rows, one to a line. */
export function writeRows(columns) {
  const rows = byColumn({ plain: Object.keys(columns).join(' ') }).rowsOf(columns);
  return Buffer.from(rows.map(row => JSON.stringify(row)).join(',\n'));
}
