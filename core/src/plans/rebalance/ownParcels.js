import { dec, min, sumOf } from '../../money.js';
import { applyMovement } from '../../parcels/holding.js';

/** The id of the fill that first opened a parcel, whatever it has become since. */
export const firstIdOf = ({ id, origins }) => origins?.[0].parcel_id ?? id;

/**
 * A holding's parcels as plans and baskets count them. For tax, a rebalance's sale uses parcels by the account's
 * method, whoever bought them. Here it uses its own source's, so that nobody else's count changes.
 * `movements` are in order, and one that a plan or basket traded has its `source_id`. Parcels that a takeover or
 * demerger brought were bought under another symbol, so its movement has their `buyers`, by first parcel.
 */
export function parcelsAsCounted(movements) {
  const buyers = new Map(movements.flatMap(each => [[each.id, each.source_id], ...Object.entries(each.buyers ?? {})]));
  const buyerOf = parcel => buyers.get(firstIdOf(parcel));
  const parcels = new Map();
  let qty = '0';

  function apply(movement, among = [...parcels.values()]) {
    const effect = applyMovement({ qty, cost: '0', parcels: among }, movement);
    for (const parcel of effect.parcels) parcels.set(parcel.id, parcel);
    for (const { id } of effect.parcels.filter(parcel => dec(parcel.qty).eq(0))) parcels.delete(id);
    qty = effect.qty;
  }

  function sellOwn(sale) {
    const own = [...parcels.values()].filter(parcel => buyerOf(parcel) === sale.source_id && dec(parcel.qty).gt(0));
    const covered = min(sumOf(own, 'qty'), dec(sale.qty).neg());
    apply({ ...sale, qty: covered.neg() }, own);
    // A purchase that was busted afterwards can leave the source short.
    if (covered.plus(sale.qty).lt(0)) apply({ ...sale, qty: covered.plus(sale.qty) });
  }

  for (const movement of movements) (movement.kind === 'dispose' && movement.source_id ? sellOwn : apply)(movement);
  return [...parcels.values()];
}
