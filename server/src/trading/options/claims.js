import { dec } from '#core/money';
import { exerciseTerms, lastCloseOf } from '#core/options/contracts';
import { venueFor } from '#trading/orders';

/**
 * Holds what exercising `qty` contracts needs, if that is the claim's `kind`. A final claim holds the contracts too, and
 * goes to the broker. Any other is only cover, and leaves them free to be sold.
 */
export function claim(ctx, book, { contract, kind, qty, isFinal }) {
  if (qty.lte(0)) return;
  const { symbol, underlying, currency, right } = contract;
  const { cash, shares } = exerciseTerms(contract, kind === 'exercise' ? qty : 0);
  const row = book.insert('option_exercises', {
    account_id: book.accountId,
    user_id: book.account.user_id,
    symbol,
    underlying,
    venue: venueFor(book.account, contract),
    kind,
    is_final: isFinal,
    qty: qty.toFixed(),
    ...(right === 'call' ? { held_cash: cash.toFixed() } : { held_shares: shares.toFixed() }),
    due_at: new Date(Math.max(lastCloseOf(contract, ctx.controls.calendar()), book.now)),
  });
  if (isFinal) book.holdUnits(symbol, qty);
  book.hold(currency, row.held_cash);
  if (dec(row.held_shares).gt(0)) book.holdUnits(underlying, row.held_shares);
  ctx.accounts.announce(book);
}

/** Frees the cash or shares that were held for an exercise. */
export function releaseCover(ctx, book, row, changes) {
  book.release('USD', row.held_cash);
  if (dec(row.held_shares).gt(0)) book.releaseUnits(row.underlying, row.held_shares);
  ctx.accounts.announce(book);
  return book.update('option_exercises', row, { held_cash: '0', held_shares: '0', ...changes });
}

/** Ends a claim and frees everything that it held. */
export function endClaim(ctx, book, row, exercisedQty) {
  if (row.is_final) book.releaseUnits(row.symbol, row.qty);
  releaseCover(ctx, book, row, { exercised_qty: dec(exercisedQty).toFixed(), settled_at: book.now });
}

/** Cuts a claim down to the contracts that a bust has left. Gives what remains of it, if anything. */
export function trimClaim(ctx, book, row) {
  const missing = book.freeUnits(row.symbol).neg();
  if (missing.lte(0)) return row;
  if (missing.gte(row.qty)) return endClaim(ctx, book, row, 0);
  book.releaseUnits(row.symbol, missing);
  return book.update('option_exercises', row, { qty: dec(row.qty).minus(missing).toFixed() });
}
