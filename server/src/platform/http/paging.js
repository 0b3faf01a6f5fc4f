import { givenInstant } from '#core/calendar/schemas';
import { Refusal } from '#core/refusal';
import { z } from './schemas.js';

export const pageQuery = z.object({
  limit: z.coerce.number().int().min(1).max(200).default(50),
  cursor: z.string().max(500).optional(),
});

export const listOf = (item, extra = {}) =>
  z.object({ items: z.array(item), next_cursor: z.string().nullable().default(null), ...extra });

export const writeCursor = position => Buffer.from(JSON.stringify(position)).toString('base64url');

const serialPosition = z.string().regex(/^\d{1,18}$/);

/** A position in a list that is ordered by time, then id. */
export const timeAndId = z.tuple([givenInstant, z.guid()]);

/** The position that `writeCursor` was given, checked against `schema`, or undefined on the first page. */
export function readCursor(cursor, schema = serialPosition) {
  if (!cursor) return undefined;
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new Refusal('invalid_request', 'cursor: use the next_cursor of the page before');
  }
}

/** Makes a list from a query that asked for `limit + 1` rows. */
export function toPage(rows, limit, positionOf) {
  const items = rows.slice(0, limit);
  return { items, next_cursor: rows.length > limit ? writeCursor(positionOf(items.at(-1))) : null };
}

/** For short lists that are built in memory: they come whole unless a `limit` is given. */
export const wholeListQuery = pageQuery.extend({ limit: pageQuery.shape.limit.unwrap().optional() });

export function slicePage(rows, { limit = rows.length, cursor }) {
  const start = readCursor(cursor, z.int().min(0)) ?? 0;
  return toPage(rows.slice(start), limit, () => start + limit);
}
