import { dec } from '@brolga/core/money';
import { overlapText, sourceText } from './wording';

/** A source that may be another fund's, which always says so. */
export const usedSourceText = (t, source) =>
  source.stand_in
    ? t('etfs:overlap.standIn', { standIn: source.stand_in, source: sourceText(t, source) })
    : sourceText(t, source);

export const listText = (t, list) => t('source.of', { figures: list.symbol, source: usedSourceText(t, list) });

/** A pair's overlap in a few words, or null. Finding nothing in common among partial holdings says nothing. */
export function pairText(t, { overlap_pct, is_partial, relation }) {
  if (is_partial && relation) return t(`etfs:overlap.${relation === 'same_index' ? 'nearlyAll' : 'nearlyNone'}`);
  return overlap_pct === null || (is_partial && dec(overlap_pct).eq(0))
    ? null
    : overlapText(t, overlap_pct, is_partial);
}

/** How much of a fund an account holds through some positions. One on the same index holds nearly all, whatever is known. */
export const heldShareText = (t, share, isPartial, positions) =>
  isPartial && positions.some(position => position.is_same_index)
    ? t('etfs:overlap.nearlyAll')
    : overlapText(t, share, isPartial);

/** Which funds among some lists have another's holdings in place of their own. */
export const standInsText = (t, lists) =>
  [...new Set(lists.filter(list => list.stand_in).map(list => t('etfs:overlap.standsInFor', list)))].join(' ');
