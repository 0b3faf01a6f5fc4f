import { withSummary } from './research.js';
import { fundRowSchema, listedFundSchema } from './schemas.js';

const OPENING = Buffer.from('{"items":[');
const UNMATCHED = 'null},';

/** Gives a fund's JSON with a comma after it. A snapshot's funds never change, so it is kept as long as they are. */
function keepingWritten(present) {
  const kept = new WeakMap();
  function write(fund) {
    const bytes = Buffer.from(`${JSON.stringify(present(fund)).slice(0, -1)},"matched_holding":${UNMATCHED}`);
    kept.set(fund, bytes);
    return bytes;
  }
  return fund => kept.get(fund) ?? write(fund);
}

const WRITERS = {
  full: keepingWritten(fund => listedFundSchema.parse(withSummary(fund))),
  row: keepingWritten(fund => fundRowSchema.parse(fund)),
};

/** Writes a fund's row before anyone waits for it. */
export const writeRowAhead = WRITERS.row;

/** A page of a search as the JSON of `fundListSchema`. Writing its funds afresh would take eight times as long as the search. */
export function writeFundList({ items, matchedHoldings, next_cursor, total, facetsJson }, detail) {
  const funds = items.map(WRITERS[detail]);
  const endings = matchedHoldings.map(holding => holding && `${JSON.stringify(holding)}},`);
  const closing = `],"next_cursor":${JSON.stringify(next_cursor)},"total":${total},"facets":${facetsJson}}`;
  let room = OPENING.length + Buffer.byteLength(closing);
  funds.forEach((bytes, at) => (room += bytes.length + (endings[at] ? Buffer.byteLength(endings[at]) : 0)));

  const page = Buffer.allocUnsafe(room);
  let size = OPENING.copy(page);
  funds.forEach((bytes, at) => {
    page.set(bytes, size);
    size += bytes.length;
    if (endings[at]) size += page.write(endings[at], size - UNMATCHED.length) - UNMATCHED.length;
  });
  // The closing goes over the last fund's comma.
  if (funds.length > 0) size -= 1;
  return page.subarray(0, size + page.write(closing, size));
}
