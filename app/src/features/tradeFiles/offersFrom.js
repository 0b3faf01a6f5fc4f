import { formatQty } from '@brolga/core/format';
import { dec, roundDown } from '@brolga/core/money';
import { MOVABLE_CLASSES } from '@brolga/core/moves/requests';
import { fitParcels } from '@brolga/core/tradeHistory/fitParcels';

export const warningText = ({ message }, mask) => message.replace(/[\d,.]+(?= units?\b)/, units => mask(units));

/** A file saved after a transfer shows the units leaving, and then those are the parcels that came. */
function itemFor({ items, moved_out: movedOut }, { symbol, qty }) {
  const candidates = [...movedOut, ...items].filter(item => item.symbol === symbol);
  const distance = item => dec(item.qty).minus(qty).abs();
  return candidates.sort((a, b) => distance(a).cmp(distance(b))).slice(0, 1);
}

/**
 * A preview's holdings as a transfer takes them, each with its `doubts` in words, and `isBarred` if it cannot move.
 * Those that the holder has `stated` keep their units, and if `isFixed` there are no others.
 */
export function offersFrom(preview, { stated, isFixed, t, mask }) {
  const shown = qty => mask(formatQty(qty));
  const items = isFixed ? stated.flatMap(holding => itemFor(preview, holding)) : preview.items;
  return items.map(item => {
    const own = stated.find(({ symbol }) => symbol === item.symbol);
    const qty = dec(own?.qty ?? (item.class === 'crypto' ? item.qty : roundDown(item.qty, 0)));
    const left = dec(item.qty).minus(qty);
    const figures = { found: shown(item.qty), stated: shown(qty), left: shown(left) };
    const gap = !left.eq(0) && (own ? (left.gt(0) ? 'more' : 'fewer') : 'fraction');
    const bar = !own && (MOVABLE_CLASSES.includes(item.class) ? item.state === 'delisted' && 'delisted' : 'coin');
    const warnings = preview.warnings
      .filter(({ symbol }) => symbol === item.symbol)
      .map(warning => warningText(warning, mask));
    return {
      ...item,
      qty: qty.toFixed(),
      parcels: fitParcels(item.parcels, qty),
      isBarred: Boolean(bar) || qty.eq(0),
      doubts: bar ? [t(`found.${bar}`)] : [...(gap ? [t(`found.${gap}`, figures)] : []), ...warnings],
    };
  });
}
