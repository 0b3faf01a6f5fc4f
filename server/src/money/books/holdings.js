import { randomUUID } from 'node:crypto';
import { dec, max, sum, sumIfKnown, sumOf, toCents } from '#core/money';
import { applyMovement, pickParcels, replayMovements, rescaleQty, unitsMoved } from '#core/parcels/holding';
import { ROWS } from './book.js';

// Each change to a holding is a movement. Positions, parcels and disposals follow from the movements in order.

/** Rows to load in order to read or hold a position. */
export const positionRows = (accountId, symbol) => [{ from: 'positions', by: { account_id: accountId, symbol } }];

/** Rows to load in order to `acquire`. Acquisitions that name the same `lot` make one parcel. */
export const acquisitionRows = (accountId, symbol, lot) => [
  ...positionRows(accountId, symbol),
  { from: 'parcels', by: { account_id: accountId, symbol }, where: 'qty < 0' },
  ...(lot ? [{ from: 'parcels', by: { lot } }] : []),
];

/** Rows to load in order to `dispose`, `rollOver` or `split`. They serve for `acquire` too. */
export const holdingRows = (accountId, symbol) => [
  ...positionRows(accountId, symbol),
  { from: 'parcels', by: { account_id: accountId, symbol } },
];

/** Rows to load in order to `restate` or `rename`. */
export const historyRows = (accountId, symbol) => [
  ...holdingRows(accountId, symbol),
  { from: 'movements', by: { account_id: accountId, symbol } },
  { from: 'disposals', by: { account_id: accountId, symbol } },
];

const scopeOf = (book, symbol) => ({ account_id: book.accountId, symbol });

const allOf = (book, table, symbol, values) =>
  book[ROWS].find(table, { ...scopeOf(book, symbol), ...values }, { isWhole: true });

const movementsFrom = (book, symbol, at) =>
  allOf(book, 'movements', symbol)
    .filter(movement => new Date(movement.at) >= at)
    .sort((a, b) => a.seq - b.seq);

/** The units held just before `at`. Needs `historyRows`. */
export const heldBefore = (book, symbol, at) =>
  dec(book.position(symbol).qty).minus(sumOf(movementsFrom(book, symbol, at), 'qty'));

/** The holding as it stood just before `at`, with its parcels. Needs `historyRows`. */
export const holdingBefore = (book, symbol, at) =>
  replayMovements(allOf(book, 'movements', symbol).filter(movement => new Date(movement.at) < at));

const LEADING_KINDS = ['split', 'exchange', 'carry_in'];

/** Puts the newest movement ahead of those from its time on, its own action's aside, and gives the last number in the new order. */
function moveAhead(book, { symbol, at, seq, ref_id: refId }) {
  const later = movementsFrom(book, symbol, at).filter(
    movement => movement.seq < seq && !(LEADING_KINDS.includes(movement.kind) && movement.ref_id === refId),
  );
  later.forEach((movement, index) => book[ROWS].update('movements', movement, { seq: seq + 1 + index }));
  return seq + later.length;
}

/** A purchase touches only its own lot, and any shortfall that it covers. */
function parcelsFor(book, { kind, symbol, lot }) {
  if (kind !== 'acquire') return allOf(book, 'parcels', symbol);
  const shortfalls = book.find('parcels', scopeOf(book, symbol)).filter(parcel => dec(parcel.qty).lt(0));
  return [...shortfalls, ...(lot ? allOf(book, 'parcels', symbol, { lot }) : [])];
}

const knownCost = parcels => sum(parcels.map(parcel => parcel.cost_aud ?? 0)).toFixed();

/** A movement keeps the parcels that left with it, which a change to the past can alter. */
function noteCarried(book, movement, { carried }) {
  if (!carried) return;
  const cash = carried.length > 0 ? (movement.terms?.cash_aud ?? 0) : 0;
  correctMovement(book, movement, { parcels: carried, amount_aud: dec(cash).plus(knownCost(carried)).toFixed() });
}

function move(book, kind, signedQty, details) {
  const { id = randomUUID(), symbol, cause = 'trade', contra, description, refId = null, at = book.now } = details;
  const { amount = '0', amountAud = '0', fxRate = null, lot = null, ratio = null } = details;
  const scope = scopeOf(book, symbol);
  const position = book.position(symbol);
  const movement = book[ROWS].insert('movements', {
    id,
    ...scope,
    seq: position.last_seq + 1,
    kind,
    cause,
    qty: signedQty.toFixed(),
    amount,
    amount_aud: amountAud,
    fx_rate: fxRate,
    lot,
    method: book.account.parcel_method,
    ratio,
    parcels: details.parcels ?? null,
    ref_id: refId,
    at,
    acquired_at: details.acquiredAt ?? null,
  });
  const entry = { contra, kind: cause, description, refId, effectiveAt: at };
  const lastSeq = details.isBackdated ? moveAhead(book, movement) : movement.seq;
  if (lastSeq > movement.seq) return restate(book, symbol, entry, { last_seq: lastSeq });

  const effect = applyMovement({ parcels: parcelsFor(book, movement), ...position }, movement);
  const { qty, cost, parcels, disposals } = effect;
  noteCarried(book, movement, effect);
  for (const parcel of parcels) {
    const row = Object.assign({}, parcel, scope);
    book[ROWS].remove('parcels', row);
    if (!dec(parcel.qty).eq(0)) book[ROWS].insert('parcels', row);
  }
  for (const disposal of disposals) book[ROWS].insert('disposals', { ...disposal, ...scope });
  book.postUnits(symbol, { qty, cost, last_seq: lastSeq }, entry);
}

/**
 * Adds units. Takes `symbol`, `qty`, `amount` (their cost with fees, in the instrument's currency), `amountAud`,
 * `fxRate`, `contra` and `description`, and optionally `cause`, `refId`, `lot`, `at` and `id`. Cash is posted separately.
 * `at` is when they came into custody. Units that were owned before that also have `acquiredAt`, their tax date.
 * With `isBackdated`, which needs `historyRows`, whatever happened from `at` on is restated to follow it.
 */
export const acquire = (book, details) => move(book, 'acquire', dec(details.qty), details);

/** Removes units and records the gain. As `acquire`, with the amounts being proceeds net of fees. */
export const dispose = (book, details) => move(book, 'dispose', dec(details.qty).neg(), details);

/** Removes units without a taxable event, and gives their `{ amount, amountAud }` to carry into another holding. */
export function rollOver(book, details) {
  const position = book.position(details.symbol);
  const picks = pickParcels(allOf(book, 'parcels', details.symbol), details.qty, book.account.parcel_method);
  const cost = {
    amount: toCents(dec(position.cost).times(details.qty).div(max(position.qty, details.qty))),
    amountAud: sumOf(picks, 'cost_aud'),
  };
  move(book, 'roll_over', dec(details.qty).neg(), { ...details, ...cost });
  return cost;
}

const withIds = parcels => parcels.map(parcel => ({ ...parcel, id: randomUUID() }));

/**
 * Adds units that the owner held at another firm. As `acquire`, but with `parcels` of `{ acquired_at, qty, cost, cost_aud }`
 * in place of `qty` and `amountAud`. All but a parcel's `qty` may be null. A transfer's `amount` is the units' value.
 */
export const transferIn = (book, { parcels, ...details }) =>
  move(book, 'transfer_in', sumOf(parcels, 'qty'), {
    ...details,
    cause: 'transfer_in',
    parcels: withIds(parcels),
    amountAud: knownCost(parcels),
  });

/** Removes units with their parcels, and without a taxable event. */
export const transferOut = (book, details) =>
  move(book, 'transfer_out', dec(details.qty).neg(), { ...details, cause: 'transfer_out' });

/** Gives a transfer in other `parcels` for the same units, and restates all that followed. Needs `historyRows`. */
export function replaceParcels(book, movement, parcels) {
  if (!sumOf(parcels, 'qty').eq(movement.qty)) throw new Error('Parcels must add up to the units transferred');
  correctMovement(book, movement, { parcels: withIds(parcels), amount_aud: knownCost(parcels) });
  restate(book, movement.symbol);
}

/** Rescales a holding by `ratio`, keeping its cost and purchase dates. */
export function split(book, details) {
  const { qty } = book.position(details.symbol);
  move(book, 'split', rescaleQty(qty, details.ratio).minus(qty), { ...details, cause: 'split' });
}

/** Adds the past `splits` that found nothing held, so that a trade from before them follows them. Needs `historyRows`. */
export function joinSplits(book, splits, details) {
  for (const { action_id: refId, ratio, effective_at: at } of splits) {
    const isJoined = allOf(book, 'movements', details.symbol, { ref_id: refId }).length > 0;
    if (!isJoined) split(book, { ...details, refId, ratio, at, isBackdated: true });
  }
}

/** Each of these must be followed by `restate`. */
export const correctMovement = (book, movement, changes) => book[ROWS].update('movements', movement, changes);
export const removeMovement = (book, movement) => book[ROWS].remove('movements', movement);

/** Adds a movement, given as its row, ahead of those `from` an instant on. Needs `historyRows`. */
export function insertMovement(book, { symbol, parcels, ...row }, from = row.at) {
  const { qty, last_seq: lastSeq } = book.position(symbol);
  const movement = { ...scopeOf(book, symbol), ...row, parcels: parcels && withIds(parcels), seq: lastSeq + 1 };
  book[ROWS].insert('movements', { method: book.account.parcel_method, ...movement });
  book.postUnits(symbol, { qty, last_seq: moveAhead(book, { ...movement, at: from }) });
}

/**
 * Changes the tax cost of the parcels held at `at`, by a `cost_change` as core's `changedParcels` takes it. It has
 * a `symbol` and `cause`, and optionally a `ref_id`. Needs `historyRows`, and must be followed by `restate`.
 */
export function changeCost(book, { symbol, at, ...change }) {
  // A change for the time spent elsewhere follows the transfer that is made at its own instant.
  const from = change.cost_change.by === 'days_elsewhere' ? new Date(at.getTime() + 1) : at;
  insertMovement(book, { ...change, symbol, at, kind: 'change_cost', qty: '0' }, from);
}

/** Rebuilds a position, its parcels and its disposals after past movements were corrected or removed. */
export function restate(book, symbol, entry, changes) {
  const scope = scopeOf(book, symbol);
  const movements = allOf(book, 'movements', symbol).sort((a, b) => a.seq - b.seq);

  let running = dec(0);
  for (const movement of movements) {
    const moved = unitsMoved(movement, running);
    if (!moved.eq(movement.qty)) book[ROWS].update('movements', movement, { qty: moved.toFixed() });
    running = running.plus(moved);
  }

  const { qty, cost, ...rebuilt } = replayMovements(movements, (...step) => noteCarried(book, ...step));
  for (const [table, rows] of Object.entries(rebuilt)) {
    for (const row of allOf(book, table, symbol)) book[ROWS].remove(table, row);
    for (const row of rows) book[ROWS].insert(table, { ...row, ...scope });
  }
  book.postUnits(symbol, { ...changes, qty, cost }, entry);
}

/** Carries a holding over to a new symbol. It needs that symbol's `positionRows` too. */
export function rename(book, symbol, newSymbol, entry) {
  const [from, to] = [book.position(symbol), book.position(newSymbol)];
  for (const table of ['movements', 'parcels']) {
    for (const row of allOf(book, table, symbol))
      book[ROWS].update(table, row, { symbol: newSymbol, seq: to.last_seq + row.seq });
  }
  for (const row of allOf(book, 'disposals', symbol)) book[ROWS].update('disposals', row, { symbol: newSymbol });
  const joined = field => sumIfKnown([from[field], to[field]])?.toFixed() ?? null;
  book.postUnits(symbol, { qty: '0', cost: '0', last_seq: 0 }, entry);
  book.postUnits(newSymbol, { qty: joined('qty'), cost: joined('cost'), last_seq: from.last_seq + to.last_seq }, entry);
}
