import { min, roundDown, roundTo } from '../money.js';
import { byWeight, groupSame, labelOf, totalWeight } from './holdings.js';

/**
 * How much of two funds is the same: the sum, over what both hold, of the smaller weight. Each side is
 * `{ holdings, is_partial }`, with holdings from `identifiable`. From partial lists it is a floor, so it rounds down.
 */
export function overlapOf(a, b) {
  if (a.holdings.length === 0 || b.holdings.length === 0) return { overlap_pct: null, is_partial: true, shared: [] };
  const sided = [a, b].flatMap(({ holdings }, side) => holdings.map(holding => ({ ...holding, side })));
  const shared = groupSame(sided)
    .map(group => {
      const weights_pct = [0, 1].map(side => totalWeight(group.filter(holding => holding.side === side)));
      return { ...labelOf(group), weights_pct, weight_pct: min(...weights_pct) };
    })
    .filter(({ weight_pct }) => weight_pct.gt(0))
    .sort(byWeight);
  const is_partial = a.is_partial || b.is_partial;
  return { overlap_pct: asShare(totalWeight(shared), is_partial), is_partial, shared };
}

export const asShare = (weight, isFloor) => (isFloor ? roundDown : roundTo)(min(weight, 100), 2);
