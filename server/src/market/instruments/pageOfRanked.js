import { readCursor, writeCursor, z } from '#platform/http';

const position = z.tuple([z.int().min(1), z.string()]);

/**
 * One page of a list that is ranked in memory. The cursor names the last symbol given, so that an import
 * between two pages does not shift the next one.
 */
export function pageOfRanked(ranked, { cursor, limit }, symbolOf = item => item.symbol) {
  const [given, lastSymbol] = readCursor(cursor, position) ?? [0];
  const hasMoved = given > 0 && (given > ranked.length || symbolOf(ranked[given - 1]) !== lastSymbol);
  const start = (hasMoved && ranked.findIndex(item => symbolOf(item) === lastSymbol) + 1) || given;
  const items = [...ranked.slice(start, start + limit)];
  const end = start + items.length;
  return {
    items,
    next_cursor: end < ranked.length ? writeCursor([end, symbolOf(items.at(-1))]) : null,
    total: ranked.length,
  };
}
