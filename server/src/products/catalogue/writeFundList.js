import { withSummary } from './research.js';
import { fundRowSchema, listedFundSchema } from './schemas.js';

const endingWith = holding => Buffer.from(`,"matched_holding":${JSON.stringify(holding)}}`);
const [OPENING, COMMA, PLAIN_ENDING] = [Buffer.from('{"items":['), Buffer.from(','), endingWith(null)];

/** Gives a fund's JSON without its closing brace. A snapshot's funds never change, so it is kept as long as they are. */
function keepingWritten(present) {
  const written = new WeakMap();
  return fund => {
    if (!written.has(fund)) written.set(fund, Buffer.from(JSON.stringify(present(fund)).slice(0, -1)));
    return written.get(fund);
  };
}

const WRITERS = {
  full: keepingWritten(fund => listedFundSchema.parse(withSummary(fund))),
  row: keepingWritten(fund => fundRowSchema.parse(fund)),
};

/** A page of a search as the JSON of `fundListSchema`. Writing its funds afresh would take eight times as long as the search. */
export function writeFundList({ items, matchedHoldings, next_cursor, total, facets }, detail) {
  const pieces = [OPENING];
  items.forEach((fund, at) => {
    if (at > 0) pieces.push(COMMA);
    pieces.push(WRITERS[detail](fund), matchedHoldings[at] ? endingWith(matchedHoldings[at]) : PLAIN_ENDING);
  });
  pieces.push(Buffer.from(`],${JSON.stringify({ next_cursor, total, facets }).slice(1)}`));
  return Buffer.concat(pieces);
}
