import { z } from '#platform/http';
import { withSummary } from './research.js';
import { fundRowSchema, listedFundSchema } from './schemas.js';

const OPENING = Buffer.from('{"items":[');
const UNMATCHED = 'null},';
const MOST_BYTES_A_LETTER = 3;

const [rowSchema, fullSchema] = [fundRowSchema, listedFundSchema].map(schema => z.compile(schema));

/** A fund's JSON with a comma after it. */
const asItem = shown => Buffer.from(`${JSON.stringify(shown).slice(0, -1)},"matched_holding":${UNMATCHED}`);

export const writeRow = fund => asItem(rowSchema.parse(fund));
const writeWhole = fund => asItem(fullSchema.parse(withSummary(fund)));

/**
 * Gives a function that writes a page of a search as the JSON of `fundListSchema`. Writing its funds afresh would take
 * eight times as long as the search, so each is written once: `rows` ahead by `writeRow`, and whole funds when first asked for.
 */
export function createFundListWriter(funds, rows) {
  const wholes = funds.map(() => undefined);
  const writers = { row: at => rows[at], full: at => (wholes[at] ??= writeWhole(funds[at])) };

  return ({ positions, matchedHoldings, next_cursor, total, facetsJson }, detail) => {
    const items = positions.map(writers[detail]);
    const endings = matchedHoldings.map(holding => holding && `${JSON.stringify(holding)}},`);
    const closing = `],"next_cursor":${JSON.stringify(next_cursor)},"total":${total},"facets":${facetsJson}}`;
    let room = OPENING.length + closing.length * MOST_BYTES_A_LETTER;
    for (let at = 0; at < items.length; at += 1)
      room += items[at].length + (endings[at]?.length ?? 0) * MOST_BYTES_A_LETTER;

    const page = Buffer.allocUnsafe(room);
    let size = OPENING.copy(page);
    for (let at = 0; at < items.length; at += 1) {
      page.set(items[at], size);
      size += items[at].length;
      if (endings[at]) size += page.write(endings[at], size - UNMATCHED.length) - UNMATCHED.length;
    }
    // The closing goes over the last fund's comma.
    if (items.length > 0) size -= 1;
    return page.subarray(0, size + page.write(closing, size));
  };
}
