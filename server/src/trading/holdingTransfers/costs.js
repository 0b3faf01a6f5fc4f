import { startOfSydneyDay, sydneyDate } from '#core/calendar/dates';
import { currencyOfMarket, marketOf } from '#core/instruments/symbols';
import { dec, toCents } from '#core/money';
import { checkedParcels, lacksCosts } from '#core/moves/parcels';
import { costsApproval } from '#core/moves/requests';
import { Refusal } from '#core/refusal';
import { historyRows, replaceParcels } from '#money/books';
import { transferRows } from './bookedMove.js';
import { checkNoActionDue, dueActionRows } from './followActions.js';

/**
 * Given parcels as the books take them. Tax goes by the AUD cost. The cost in the instrument's currency, at the rate
 * nearest to the purchase, serves only for the position's average.
 */
export async function bookableParcels({ prices }, symbol, parcels) {
  const isAud = currencyOfMarket(marketOf(symbol)) === 'AUD';
  const bookable = [];
  for (const [index, { acquired_on: date, qty, cost_aud: costAud }] of parcels.entries()) {
    // Parcels of one day are a millisecond apart, so that they are sold in the order given.
    const acquiredAt = date && new Date(startOfSydneyDay(date).getTime() + index);
    const rate = costAud && (isAud ? 1 : await prices.fxRateAt(acquiredAt));
    const cost = rate && toCents(dec(costAud).times(rate)).toFixed();
    bookable.push({ acquired_at: acquiredAt, qty, cost, cost_aud: costAud });
  }
  return bookable;
}

export const changedMeanwhile = () =>
  new Refusal('conflict', 'This transfer has just changed. Look at it again, then try again.', { status: 409 });

/** Gives or corrects what arriving units cost. Once they are here, that restates every sale and transfer since. */
export async function giveCosts(ctx, seen, { parcels: given, approval }, { user, session }) {
  const { id, account, symbol } = seen;
  if (seen.direction === 'out') throw new Refusal('invalid_request', 'Only a transfer in has costs that can be given');
  await ctx.approvals.verify({ user, session, approval, subject: costsApproval(id, given) });
  const parcels = checkedParcels({ ...seen, parcels: given }, sydneyDate(seen.ended_at ?? ctx.clock.now()));
  const bookable = await bookableParcels(ctx, symbol, parcels);
  await ctx.books.run({
    account,
    load: [...transferRows(seen), ...historyRows(account.id, symbol), ...dueActionRows(symbol)],
    decide(book) {
      ctx.access.check(user, book.account, 'move');
      checkNoActionDue(book, symbol);
      const transfer = book.get('holding_transfers', seen);
      if (transfer.status === 'failed') throw new Refusal('too_late', 'This transfer did not go ahead');
      if (transfer.symbol !== symbol || !dec(transfer.qty).eq(seen.qty)) throw changedMeanwhile();
      book.update('holding_transfers', transfer, {
        parcels,
        requested_parcels: null,
        lacks_costs: lacksCosts(parcels),
      });
      ctx.accounts.announce(book);
      if (transfer.status === 'pending') return;
      replaceParcels(book, book.get('movements', { id }), bookable);
      ctx.hooks.onPastTradeChanged(book, symbol, transfer.ended_at);
    },
  });
}
