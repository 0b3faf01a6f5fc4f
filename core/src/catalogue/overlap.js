import { min, roundDown, roundTo } from '../money.js';
import { holdsCompanies } from './classify.js';
import { byWeight, groupSame, labelOf, TOP_HOLDINGS, totalWeight } from './holdings.js';
import { followSameIndex } from './trackedIndex.js';

const LEFT_OUT = { australia: /\bex[ -]+australia/i, us: /\bex[ -]+u\.?s\b/i, japan: /\bex[ -]+japan/i };
const ONE_MARKET = ['australia', 'us', 'japan', 'europe', 'china', 'india'];
const NOT_EMERGING = ['australia', 'us', 'japan'];
const HOLDS_NO_COMPANIES = ['bonds', 'cash'];

/**
 * How much of two funds is the same: the sum, over what both hold, of the smaller weight. Each side is a fund's
 * contents. From partial lists it is a floor, so it rounds down.
 */
export function overlapOf(a, b) {
  const sided = [a, b].flatMap(({ holdings, rests }, side) => [...holdings, ...rests].map(part => ({ ...part, side })));
  const shared = groupSame(sided)
    .filter(group => group.some(part => part.side !== group[0].side))
    .map(group => {
      const weights_pct = [0, 1].map(side => totalWeight(group.filter(part => part.side === side)));
      return { ...labelOf(group), is_rest: Boolean(group[0].is_rest), weights_pct, weight_pct: min(...weights_pct) };
    })
    .sort(byWeight);
  if (shared.length === 0 && (a.holdings.length === 0 || b.holdings.length === 0))
    return { overlap_pct: null, is_partial: true, shared };
  const is_partial = a.is_partial || b.is_partial;
  return { overlap_pct: asShare(totalWeight(shared), is_partial), is_partial, shared };
}

export const asShare = (weight, isFloor) => (isFloor ? roundDown : roundTo)(min(weight, 100), 2);

const keepsOutOf = (fund, region) =>
  LEFT_OUT[region]?.test(`${fund.name} ${fund.benchmark}`) ||
  (fund.region === 'emerging' && NOT_EMERGING.includes(region)) ||
  (fund.region !== region && [fund.region, region].every(each => ONE_MARKET.includes(each)));

const holdOtherKinds = (a, b) =>
  a.asset_class !== null && holdsCompanies(a.asset_class) && HOLDS_NO_COMPANIES.includes(b.asset_class);

/** What two funds set out to hold says what partial lists cannot: that nearly all is shared, or nearly nothing. */
export function relationOf(a, b) {
  if (a.leveraged || b.leveraged) return null;
  if (followSameIndex(a, b)) return 'same_index';
  if (holdOtherKinds(a, b) || holdOtherKinds(b, a)) return 'different_assets';
  return keepsOutOf(a, b.region) || keepsOutOf(b, a.region) ? 'different_markets' : null;
}

export const withTopShared = overlap => ({
  ...overlap,
  shared_count: overlap.shared.length,
  shared: overlap.shared.slice(0, TOP_HOLDINGS),
});

/** The overlap of each pair among funds, each `{ fund, contents }`. */
export const overlapsAmong = entries =>
  entries
    .flatMap((first, at) => entries.slice(at + 1).map(second => [first, second]))
    .map(pair => {
      const [funds, sides] = [pair.map(entry => entry.fund), pair.map(entry => entry.contents)];
      const overlap = overlapOf(...sides);
      const relation = relationOf(...funds);
      return {
        ...withTopShared(overlap),
        symbols: funds.map(fund => fund.symbol),
        sources: sides.map(side => side.sources.holdings),
        lists: listsBehind(sides),
        known_pcts: sides.map(side => asShare(totalWeight(side.holdings), true)),
        // Holdings found in common outweigh what the funds set out to do.
        relation: relation === 'same_index' || overlap.shared.length === 0 ? relation : null,
      };
    });

/** Each list of holdings that some contents were read from, once. */
export const listsBehind = sides => [
  ...new Map(sides.flatMap(side => side.lists).map(list => [list.symbol, list])).values(),
];
