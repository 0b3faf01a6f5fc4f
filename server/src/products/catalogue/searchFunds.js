import { TEXT_SORTS } from '#core/catalogue/filters';
import { pageOfRanked } from '#market/instruments';
import { createFacetIndex } from './facetIndex.js';
import { createFundMatcher } from './fundMatcher.js';

const RANK_STEPS = 16;
const compareText = new Intl.Collator('en').compare;

/**
 * The first `wanted` by rank. Positions are in order of prominence already, so dealing them into piles by rank keeps
 * that order within a tie, and once a pile is large enough nothing of its rank or lower can get in.
 */
function byRank(positions, rankOf, wanted) {
  const piles = new Map();
  let tooLow = -Infinity;
  for (let at = 0; at < positions.length; at += 1) {
    const rank = Math.round(rankOf(positions[at]) * RANK_STEPS);
    if (rank <= tooLow) continue;
    const pile = piles.get(rank);
    if (!pile) piles.set(rank, [positions[at]]);
    else if (pile.push(positions[at]) >= wanted) tooLow = rank;
  }
  const best = [];
  for (const rank of [...piles.keys()].sort((a, b) => b - a)) {
    for (const position of piles.get(rank)) if (best.push(position) === wanted) return best;
  }
  return best;
}

/** Searches, filters, counts and sorts funds that are given in order of prominence, which settles every tie. */
export function createFundSearch(funds, holdingsByFund) {
  const matcher = createFundMatcher(funds, holdingsByFund);
  const narrow = createFacetIndex(funds);
  const everything = Uint32Array.from(funds.keys());
  const orders = new Map();
  const isKept = new Uint8Array(funds.length);

  function orderBy(sort) {
    const field = sort.replace(/^-/, '');
    const direction = field === sort ? 1 : -1;
    const isText = TEXT_SORTS.includes(field);
    const values = funds.map(fund => (isText || fund[field] === null ? fund[field] : Number(fund[field])));
    const compare = isText ? compareText : (a, b) => a - b;
    const known = [...everything]
      .filter(at => values[at] !== null)
      .sort((a, b) => direction * compare(values[a], values[b]));
    const order = [...known, ...everything.filter(at => values[at] === null)];
    return Uint32Array.from(order.sort((a, b) => funds[a].sample - funds[b].sample));
  }

  function sorted(positions, sort, wanted) {
    if (!orders.has(sort)) orders.set(sort, orderBy(sort));
    const order = orders.get(sort);
    isKept.fill(0);
    for (let at = 0; at < positions.length; at += 1) isKept[positions[at]] = 1;
    const first = [];
    for (let at = 0; first.length < wanted; at += 1) if (isKept[order[at]] === 1) first.push(order[at]);
    return first;
  }

  /** A first page needs only its own funds in order, and one more to tell that another page follows. */
  function rank(positions, match, { sort, cursor, limit }) {
    const wanted = cursor ? positions.length : Math.min(positions.length, limit + 1);
    if (sort) return sorted(positions, sort, wanted);
    return match ? byRank(positions, match.rankOf, wanted) : Array.from(positions.subarray(0, wanted));
  }

  return query => {
    const isOnTopic = query.topic && matcher.about(query.topic);
    const match = query.q ? matcher.match(query.q) : undefined;
    const candidates = match?.positions ?? everything;
    const isCounted = !query.cursor && query.detail !== 'row';
    const { positions, facetsJson } = narrow(isOnTopic ? candidates.filter(isOnTopic) : candidates, query, isCounted);
    const page = pageOfRanked(rank(positions, match, query), query, at => funds[at].symbol);
    return {
      next_cursor: page.next_cursor,
      total: positions.length,
      positions: page.items,
      items: page.items.map(at => funds[at]),
      matchedHoldings: page.items.map(at => match?.holdingOf(at)),
      facetsJson,
    };
  };
}
