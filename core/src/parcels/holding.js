import {
  dec,
  max,
  min,
  PRICE_PLACES,
  QTY_PLACES,
  roundDown,
  roundTo,
  sumIfKnown,
  sumOf,
  toCents,
  ZERO,
} from '../money.js';
import { changedParcels, divideChanges } from './costChanges.js';
import { carveOut, exchange } from './exchanges.js';

export const PARCEL_METHODS = ['fifo', 'lifo', 'highest_cost'];
const EMPTY_HOLDING = { qty: '0', cost: '0', parcels: [] };

const oldestFirst = (a, b) => new Date(a.acquired_at) - new Date(b.acquired_at) || a.seq - b.seq;
const isUnknown = parcel => parcel.cost_aud === null;
const dearestFirst = (a, b) =>
  isUnknown(a) || isUnknown(b)
    ? isUnknown(a) - isUnknown(b)
    : dec(b.cost_aud).times(a.qty).cmp(dec(a.cost_aud).times(b.qty));
const ORDER_OF_USE = {
  fifo: oldestFirst,
  lifo: (a, b) => oldestFirst(b, a),
  highest_cost: (a, b) => dearestFirst(a, b) || oldestFirst(a, b),
};

// An unknown cost is null, and so is whatever is worked out from one.
const shareOf = (amount, part, whole) => (amount === null ? null : toCents(dec(amount).times(part).div(whole)));
const asText = amount => amount?.toFixed() ?? null;

/** The parcels that a sale of `qty` would use, each as `{ parcel, qty, cost_aud }`. */
export function pickParcels(parcels, qty, method) {
  const picks = [];
  let wanted = dec(qty);
  for (const parcel of parcels.filter(candidate => dec(candidate.qty).gt(0)).sort(ORDER_OF_USE[method])) {
    if (wanted.eq(0)) break;
    const used = min(wanted, parcel.qty);
    picks.push({ parcel, qty: used, cost_aud: shareOf(parcel.cost_aud, used, parcel.qty) });
    wanted = wanted.minus(used);
  }
  return picks;
}

const adjusted = (parcel, qty, costAud) => ({
  ...parcel,
  qty: dec(parcel.qty).plus(qty).toFixed(),
  cost_aud: asText(sumIfKnown([parcel.cost_aud, costAud])),
});

const originsOf = ({ origins }) => origins && { origins };

/** `acquired_at` is the tax date, and `held_since` is when the units came into custody. */
const newParcel = ({ id, seq, lot, at, acquired_at, cost_changes, origins }) => ({
  id,
  seq,
  lot: lot ?? id,
  acquired_at: acquired_at ?? at,
  held_since: at,
  qty: '0',
  cost_aud: '0',
  ...(cost_changes && { cost_changes }),
  ...originsOf({ origins }),
});

function acquire(holding, movement) {
  const parcels = [];
  const disposals = [];
  let qty = dec(movement.qty);
  let costAud = movement.amount_aud;

  for (const shortfall of holding.parcels.filter(parcel => dec(parcel.qty).lt(0)).sort(oldestFirst)) {
    if (qty.eq(0)) break;
    const covered = min(qty, dec(shortfall.qty).neg());
    const cost = shareOf(costAud, covered, qty);
    const proceeds = shareOf(shortfall.cost_aud, covered, shortfall.qty);
    parcels.push(adjusted(shortfall, covered, proceeds));
    disposals.push({
      movement_id: shortfall.id,
      parcel_id: movement.id,
      acquired_at: movement.acquired_at ?? movement.at,
      disposed_at: shortfall.acquired_at,
      qty: covered.toFixed(),
      cost_aud: asText(cost),
      proceeds_aud: proceeds.toFixed(),
    });
    qty = qty.minus(covered);
    costAud = cost && dec(costAud).minus(cost);
  }

  if (qty.gt(0)) {
    const sameLot = holding.parcels.find(parcel => parcel.lot === movement.lot);
    parcels.push(adjusted(sameLot ?? newParcel(movement), qty, costAud));
  }
  const added = qty.gt(0) ? shareOf(movement.amount, qty, movement.qty) : ZERO;
  return { cost: sumIfKnown([holding.cost, added]), parcels, disposals };
}

/** Acquires each of the movement's `parcels`, which are `{ id, acquired_at, qty, cost, cost_aud }`. */
function transferIn(holding, { parcels: arriving, seq, at }) {
  const changed = new Map();
  const disposals = [];
  const shortfalls = holding.parcels.filter(parcel => dec(parcel.qty).lt(0));
  let { cost } = holding;
  for (const parcel of arriving) {
    const effect = acquire(
      { cost, parcels: shortfalls.map(shortfall => changed.get(shortfall.id) ?? shortfall) },
      { ...parcel, seq, at, amount: parcel.cost, amount_aud: parcel.cost_aud },
    );
    for (const each of effect.parcels) changed.set(each.id, each);
    disposals.push(...effect.disposals);
    cost = effect.cost;
  }
  return { cost, parcels: [...changed.values()], disposals };
}

function dispose(holding, movement) {
  const parcels = [];
  const disposals = [];
  let qty = dec(movement.qty).neg();
  let proceedsAud = dec(movement.amount_aud);
  const kept = dec(holding.qty).minus(qty);
  const cost = kept.gt(0)
    ? holding.cost && roundTo(dec(holding.cost).times(kept).div(holding.qty), PRICE_PLACES)
    : ZERO;

  for (const pick of pickParcels(holding.parcels, qty, movement.method)) {
    const proceeds = shareOf(proceedsAud, pick.qty, qty);
    const { taken, left } = divideChanges(pick.parcel, pick.qty);
    parcels.push(adjusted({ ...pick.parcel, ...left }, pick.qty.neg(), pick.cost_aud && pick.cost_aud.neg()));
    disposals.push({
      movement_id: movement.id,
      parcel_id: pick.parcel.id,
      acquired_at: pick.parcel.acquired_at,
      disposed_at: movement.at,
      qty: pick.qty.toFixed(),
      cost_aud: asText(pick.cost_aud),
      ...taken,
      ...originsOf(pick.parcel),
      proceeds_aud: proceeds.toFixed(),
    });
    qty = qty.minus(pick.qty);
    proceedsAud = proceedsAud.minus(proceeds);
  }

  // Only a busted purchase leaves a sale uncovered. A negative parcel keeps its proceeds until a later buy covers it.
  if (qty.gt(0)) parcels.push(adjusted(newParcel(movement), qty.neg(), proceedsAud.neg()));
  return { cost, parcels, disposals };
}

/** Units that arrived with no purchase date are kept under the time of their arrival. */
const isUndated = parcel => isUnknown(parcel) && new Date(parcel.acquired_at) >= new Date(parcel.held_since);

/** Uses up parcels as a sale would, but they are `carried` away with their dates and costs. */
function transferOut(holding, movement) {
  const { disposals, ...effect } = dispose(holding, { ...movement, amount_aud: '0' });
  const undated = new Set(holding.parcels.filter(isUndated).map(parcel => parcel.id));
  const carried = disposals.map(({ movement_id, parcel_id: id, disposed_at, proceeds_aud, ...parcel }) =>
    undated.has(id) ? { ...parcel, acquired_at: null } : parcel,
  );
  return { ...effect, disposals: [], carried };
}

function split(holding, movement) {
  const parcels = [...holding.parcels]
    .sort(oldestFirst)
    .map(parcel => ({ ...parcel, qty: rescaleQty(parcel.qty, movement.ratio).toFixed() }));
  if (parcels.length === 0) return { cost: ZERO, parcels, disposals: [] };

  // The largest parcel takes what rounding left over, and the cost of any parcel that rounded to nothing.
  const largest = parcels.reduce((best, parcel) => (dec(parcel.qty).abs().gt(dec(best.qty).abs()) ? parcel : best));
  const vanished = parcels.filter(parcel => parcel !== largest && dec(parcel.qty).eq(0));
  const leftOver = rescaleQty(holding.qty, movement.ratio).minus(sumOf(parcels, 'qty'));
  Object.assign(largest, adjusted(largest, leftOver, sumIfKnown(vanished.map(parcel => parcel.cost_aud))));
  for (const parcel of vanished) parcel.cost_aud = '0';
  return { cost: holding.cost && dec(holding.cost), parcels, disposals: [] };
}

const changeCost = (holding, movement) => ({
  cost: holding.cost && max(dec(holding.cost).minus(movement.cost_change.returned ?? 0), 0),
  parcels: changedParcels(holding.parcels, movement),
  disposals: [],
});

/** Marks the day on which returned capital is paid. Its cost came off the parcels that were entitled to it. */
const payBack = holding => ({ cost: holding.cost && dec(holding.cost), parcels: [], disposals: [] });

/** `ratio` is `{ from, to }`: every `from` units become `to` units. */
export const rescaleQty = (qty, ratio) => roundDown(dec(qty).times(ratio.to).div(ratio.from), QTY_PLACES);

/** A split or an exchange is of whatever is `held` by then. */
export function unitsMoved({ kind, qty, ratio }, held) {
  if (kind === 'split') return rescaleQty(held, ratio).minus(held);
  return kind === 'exchange' ? max(held, 0).neg() : dec(qty);
}

const EFFECTS = {
  acquire,
  dispose,
  roll_over: dispose,
  split,
  transfer_in: transferIn,
  transfer_out: transferOut,
  change_cost: changeCost,
  pay_back: payBack,
  exchange,
  carve_out: carveOut,
  carry_in: transferIn,
};

/**
 * What one movement does to a holding of `{ qty, cost, parcels }`. A movement's `qty` is signed.
 * Gives the new `qty` and `cost`, only the `parcels` that changed (used-up ones have no quantity), and the `disposals`.
 */
export function applyMovement(holding, movement) {
  const { cost, disposals, ...effect } = EFFECTS[movement.kind](holding, movement);
  const qty = unitsMoved(movement, holding.qty).plus(holding.qty);
  return {
    ...effect,
    qty: qty.toFixed(),
    cost: asText(cost),
    // Rolling an option's premium into shares is not a taxable event.
    disposals: movement.kind === 'roll_over' ? [] : disposals,
  };
}

/** Rebuilds a holding and all its disposals from its history. `onEffect` sees what each movement did. */
export function replayMovements(movements, onEffect) {
  const parcels = new Map();
  const disposals = [];
  let holding = EMPTY_HOLDING;
  for (const movement of [...movements].sort((a, b) => a.seq - b.seq)) {
    const effect = applyMovement(holding, movement);
    onEffect?.(movement, effect);
    for (const parcel of effect.parcels) {
      if (dec(parcel.qty).eq(0)) parcels.delete(parcel.id);
      else parcels.set(parcel.id, parcel);
    }
    disposals.push(...effect.disposals);
    holding = { qty: effect.qty, cost: effect.cost, parcels: [...parcels.values()] };
  }
  return { ...holding, disposals };
}
