import { titleOf } from '../instrument';

const isKnown = value => value !== null && value !== undefined;

/** Sorts as a Table's `sort` says: by name, or by the figure that `figureOf(row, key)` gives. Unknown figures go last. */
export function sortHoldings(rows, sort, figureOf) {
  const key = sort.replace('-', '');
  const direction = key === sort ? 1 : -1;
  if (key === 'name') return [...rows].sort((a, b) => direction * titleOf(a).localeCompare(titleOf(b)));
  return rows
    .map(row => ({ row, figure: figureOf(row, key) }))
    .sort((a, b) => isKnown(b.figure) - isKnown(a.figure) || direction * (Number(a.figure) - Number(b.figure)))
    .map(({ row }) => row);
}
