import { TEXT_SORTS } from '#core/catalogue/filters';
import { pageOfRanked } from '#market/instruments';
import { createFacetIndex } from './facetIndex.js';
import { createFundMatcher } from './fundMatcher.js';

const RANK_STEPS = 16;
const compareText = new Intl.Collator('en').compare;

/** Positions are in order of prominence already, so dealing them into piles by rank keeps that order within a tie. */
function byRank(positions, rankOf) {
  const piles = new Map();
  for (const position of positions) {
    const rank = Math.round(rankOf(position) * RANK_STEPS);
    const pile = piles.get(rank);
    if (pile) pile.push(position);
    else piles.set(rank, [position]);
  }
  return [].concat(...[...piles.keys()].sort((a, b) => b - a).map(rank => piles.get(rank)));
}

/** Searches, filters, counts and sorts funds that are given in order of prominence, which settles every tie. */
export function createFundSearch(funds, holdingsByFund) {
  const matcher = createFundMatcher(funds, holdingsByFund);
  const narrow = createFacetIndex(funds);
  const everything = funds.map((_, position) => position);
  const orders = new Map();

  function orderBy(sort) {
    const field = sort.replace(/^-/, '');
    const direction = field === sort ? 1 : -1;
    const isText = TEXT_SORTS.includes(field);
    const values = funds.map(fund => (isText || fund[field] === null ? fund[field] : Number(fund[field])));
    const compare = isText ? compareText : (a, b) => a - b;
    const known = everything
      .filter(at => values[at] !== null)
      .sort((a, b) => direction * compare(values[a], values[b]));
    const order = [...known, ...everything.filter(at => values[at] === null)];
    return Uint32Array.from(order.sort((a, b) => funds[a].sample - funds[b].sample));
  }

  function sorted(positions, sort) {
    if (!orders.has(sort)) orders.set(sort, orderBy(sort));
    const order = orders.get(sort);
    const isKept = new Uint8Array(funds.length);
    for (let at = 0; at < positions.length; at += 1) isKept[positions[at]] = 1;
    const result = new Uint32Array(positions.length);
    for (let at = 0, size = 0; size < result.length; at += 1) {
      result[size] = order[at];
      size += isKept[order[at]];
    }
    return result;
  }

  return query => {
    const match = query.q ? matcher.match(query.q) : undefined;
    const candidates = match?.positions ?? everything;
    const { positions, facets } = narrow(
      query.topic ? candidates.filter(matcher.about(query.topic)) : candidates,
      query,
    );
    const ranked = query.sort ? sorted(positions, query.sort) : match ? byRank(positions, match.rankOf) : positions;
    const page = pageOfRanked(ranked, query, at => funds[at].symbol);
    return {
      ...page,
      items: page.items.map(at => funds[at]),
      matchedHoldings: page.items.map(at => match?.holdingOf(at)),
      facets: query.cursor ? null : facets,
    };
  };
}
