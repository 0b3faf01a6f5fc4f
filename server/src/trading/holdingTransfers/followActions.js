import { dec, min, QTY_PLACES, roundDown } from '#core/money';
import { splitParcels } from '#core/moves/parcels';
import { isOfCoins, unitsOf } from '#core/moves/requests';
import { rescaleQty } from '#core/parcels/holding';
import { Refusal } from '#core/refusal';
import { failAndTell, notifyOf, pendingWith, transferRows } from './bookedMove.js';

const FOLLOWED = ['split', 'symbol_change'];

export const dueActionRows = symbol => [
  { from: 'corporate_actions', by: { symbol }, where: "applied_at IS NULL AND terms ->> 'entitled_before' IS NULL" },
];

/** While a split or the like is being applied, a number of units could mean the old ones or the new. */
export function checkNoActionDue(book, symbol) {
  if (book.find('corporate_actions', { symbol }).some(action => action.due_at <= book.now))
    throw new Refusal('halted', `A corporate action in ${symbol} is being applied. Try again shortly.`);
}

/** The units that a transfer stands for after a change. One that was asked for after a split's date is in new units already. */
function unitsAfter(transfer, { ratio, cut_off: cutOff }) {
  const isInOldUnits = ratio && !(cutOff && transfer.created_at >= cutOff);
  return isInOldUnits ? rescaleQty(transfer.qty, ratio) : dec(transfer.qty);
}

/** Makes a pending transfer follow a split or a new symbol, with `most` units at most. Any other change ends it. */
function follow(ctx, book, transfer, change, most) {
  const { kind, symbol } = change;
  const cause = `a ${kind.replaceAll('_', ' ')} of ${symbol}`;
  if (!FOLLOWED.includes(kind)) return failAndTell(ctx, book, transfer, `It was stopped by ${cause}.`);

  const isOut = transfer.direction === 'out';
  const newSymbol = change.new_symbol ?? symbol;
  const rescaled = unitsAfter(transfer, change);
  const qty = roundDown(min(rescaled, most ?? rescaled), isOfCoins(transfer) ? QTY_PLACES : 0);
  if (qty.lte(0)) return failAndTell(ctx, book, transfer, `No whole unit was left after ${cause}.`);
  if (qty.eq(transfer.qty) && newSymbol === symbol) return;

  if (isOut) {
    book.releaseUnits(symbol, transfer.qty);
    book.holdUnits(newSymbol, qty);
  }
  const parcels = isOut ? [] : splitParcels(transfer.parcels, rescaled, qty);
  const changed = book.update('holding_transfers', transfer, { symbol: newSymbol, qty: qty.toFixed(), parcels });
  ctx.accounts.announce(book);
  notifyOf(ctx, book, transfer.move_id, {
    kind: 'holding_transfer_changed',
    title: `Your transfer of ${unitsOf(transfer)} is now of ${unitsOf(changed)}`,
    body: `That follows ${cause}.`,
  });
}

/** Transfers out follow in the command that changes their holding. A late consolidation can leave less than they named. */
export function followLeaving(ctx, book, change) {
  let left = dec(book.position(change.new_symbol ?? change.symbol).qty);
  for (const transfer of pendingWith(book, { direction: 'out', symbol: change.symbol })) {
    follow(ctx, book, transfer, change, left);
    const { status, qty } = book.get('holding_transfers', transfer);
    if (status === 'pending') left = left.minus(qty);
  }
}

/** Ahead of a change, transfers that it stops are ended. Transfers in follow now, since their account may hold nothing yet. */
export async function prepareForChange(ctx, change) {
  const where = {
    symbol: change.symbol,
    status: 'pending',
    ...(FOLLOWED.includes(change.kind) && { direction: 'in' }),
  };
  const pending = await ctx.db.models.HoldingTransfer.findAll({ where, include: 'account', raw: true, nest: true });
  const commandFor = seen => ({
    account: seen.account,
    key: `action ${change.id} transfer ${seen.id}`,
    load: transferRows(seen),
    decide(book) {
      const transfer = book.get('holding_transfers', seen);
      if (transfer.status === 'pending') follow(ctx, book, transfer, change);
    },
  });
  await Promise.all(pending.map(seen => ctx.books.run(commandFor(seen))));
}
