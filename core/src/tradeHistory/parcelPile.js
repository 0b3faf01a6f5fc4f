import { dec, divideToCents, min, sumOf, ZERO } from '../money.js';
import { rescaleQty } from '../parcels/holding.js';

const unitCost = parcel => (parcel.cost_aud === null ? -1 : Number(parcel.cost_aud) / Number(parcel.qty));

function placeByCost(parcels, parcel) {
  const cost = unitCost(parcel);
  let [low, high] = [0, parcels.length];
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (unitCost(parcels[middle]) < cost) low = middle + 1;
    else high = middle;
  }
  return low;
}

/**
 * A holding's parcels, added oldest first and kept in the order in which `method` uses them. The books sort them
 * for each sale, which a whole history of sales cannot afford.
 */
export function createParcelPile(method) {
  const parcels = [];
  let first = 0;
  let held = ZERO;

  return {
    held: () => held,
    parcels: () => parcels.slice(first),

    add(parcel) {
      const place = method === 'highest_cost' ? placeByCost(parcels, parcel) : parcels.length;
      parcels.splice(place, 0, { ...parcel, qty: dec(parcel.qty) });
      held = held.plus(parcel.qty);
    },

    /** Removes `qty` units, or all that there are, and gives them as parcels. */
    take(qty) {
      const taken = [];
      let wanted = min(qty, held);
      held = held.minus(wanted);
      while (wanted.gt(0)) {
        const parcel = method === 'fifo' ? parcels[first] : parcels.at(-1);
        if (parcel.qty.gt(wanted)) {
          const cost = parcel.cost_aud && divideToCents(wanted.times(parcel.cost_aud), parcel.qty);
          taken.push({ ...parcel, qty: wanted, cost_aud: cost });
          Object.assign(parcel, { qty: parcel.qty.minus(wanted), cost_aud: cost && dec(parcel.cost_aud).minus(cost) });
          break;
        }
        taken.push(parcel);
        wanted = wanted.minus(parcel.qty);
        if (method === 'fifo') first += 1;
        else parcels.pop();
      }
      return taken;
    },

    changeCosts(costAfter) {
      for (const parcel of parcels.slice(first)) parcel.cost_aud &&= costAfter(parcel);
    },

    split(ratio) {
      if (held.eq(0)) return;
      const open = parcels.slice(first);
      for (const parcel of open) parcel.qty = rescaleQty(parcel.qty, ratio);
      held = rescaleQty(held, ratio);
      open.at(-1).qty = open.at(-1).qty.plus(held.minus(sumOf(open, 'qty')));
    },
  };
}

export const asGivenParcel = ({ acquired_on, qty, cost_aud: cost }) => ({
  acquired_on,
  qty: dec(qty).toFixed(),
  cost_aud: cost && dec(cost).toFixed(2),
});
