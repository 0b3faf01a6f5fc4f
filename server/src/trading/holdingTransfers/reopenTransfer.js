import { formatQty } from '#core/format';
import { max } from '#core/money';
import { lacksCosts } from '#core/moves/parcels';
import { unitsOf } from '#core/moves/requests';
import { Refusal } from '#core/refusal';
import { historyRows, removeMovement, restate } from '#money/books';
import { venueFor } from '#trading/orders';
import { moveOf, notifyOf, transferRows, withAccount } from './bookedMove.js';
import { changedMeanwhile } from './costs.js';

const PAYMENTS = ['dividend', 'distribution', 'capital_return'];
const NO_OUTCOME = {
  ended_at: null,
  value_aud: null,
  requested_qty: null,
  requested_parcels: null,
  network_fee: null,
  tx_hash: null,
};

/** Payments are restated, but after any other action the transfer would name units that no longer exist. */
function checkCanReopen(book, { status, direction, symbol, qty, ended_at: endedAt }) {
  if (status !== 'done') throw new Refusal('wrong_state', `This transfer is ${status}, so there is nothing to undo`);
  if (book.account.state === 'closed') throw new Refusal('too_late', 'The account has since been closed');
  const hasFallenDue = action => !action.reversed_at && action.due_at <= book.now;
  const since = book
    .find('corporate_actions', { symbol })
    .find(
      action => !PAYMENTS.includes(action.kind) && hasFallenDue(action) && (action.applied_at ?? book.now) >= endedAt,
    );
  if (since) throw new Refusal('too_late', `There has been a ${since.kind.replaceAll('_', ' ')} of ${symbol} since`);
  const free = max(book.freeUnits(symbol), 0);
  if (direction === 'in' && free.lt(qty))
    throw new Refusal('insufficient_position', `Only ${formatQty(free)} ${symbol} are neither sold nor set aside`);
}

/** Unbooks a transfer that was completed in error, and leaves it pending as it was asked for. Gives the transfer. */
export async function reopenTransfer(ctx, { id, reason }) {
  const seen = await withAccount(ctx.db.models.HoldingTransfer, id);
  const { account, symbol, direction } = seen;
  return ctx.books.run({
    account,
    load: [...transferRows(seen), ...historyRows(account.id, symbol), { from: 'corporate_actions', by: { symbol } }],
    decide(book) {
      const done = { ...book.get('holding_transfers', seen) };
      if (done.symbol !== symbol) throw changedMeanwhile();
      checkCanReopen(book, done);

      for (const movement of book.find('movements', { account_id: account.id, symbol, ref_id: id }))
        removeMovement(book, movement);
      restate(book, symbol, {
        kind: `transfer_${direction}`,
        contra: venueFor(account, ctx.instruments.get(symbol)),
        description: `Reversed: Transferred ${direction} ${unitsOf(done)}`,
        refId: id,
        effectiveAt: done.ended_at,
      });
      ctx.hooks.onPastTradeChanged(book, symbol, done.ended_at);

      const { qty, parcels } = done.requested_parcels
        ? { qty: done.requested_qty, parcels: done.requested_parcels }
        : done;
      if (direction === 'out') book.holdUnits(symbol, qty);
      book.update('holding_moves', moveOf(book, done), { ended_at: null });
      ctx.accounts.announce(book);
      notifyOf(ctx, book, done.move_id, {
        kind: 'holding_transfer_changed',
        title: `Your transfer of ${unitsOf({ symbol, qty })} is pending again`,
        body: reason,
      });
      const asAsked = { qty, parcels, lacks_costs: lacksCosts(parcels), status: 'pending' };
      return book.update('holding_transfers', done, { ...NO_OUTCOME, ...asAsked });
    },
  });
}
