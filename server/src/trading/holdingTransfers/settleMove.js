import { isDeepStrictEqual } from 'node:util';
import { unitsOf } from '#core/moves/requests';
import { Refusal } from '#core/refusal';
import { checkCanDeposit } from '#core/transfers/requests';
import { inAud, worth } from '#core/valuation';
import { holdingRows, transferIn, transferOut } from '#money/books';
import { venueFor } from '#trading/orders';
import { endTransfer, failAndTell, moveOf, moveRows, notifyOf, transferRows, withAccount } from './bookedMove.js';
import { bookableParcels, changedMeanwhile } from './costs.js';
import { checkNoActionDue, dueActionRows } from './followActions.js';
import { checkCanSend } from './requestMove.js';

function checkCanProceed(book, move) {
  if (move.awaits_approval) throw new Refusal('awaits_approval', 'A second admin has not yet approved this');
  if (move.direction === 'out') checkCanSend(book);
  else checkCanDeposit(book.account);
}

function stillPending(book, seen) {
  const transfer = book.get('holding_transfers', seen);
  if (transfer.status !== 'pending')
    throw new Refusal('already_decided', `This transfer is already ${transfer.status}`);
  return transfer;
}

/** Operations have found both sides to be in the holder's name, and are sending the move to the other firm. */
export async function lodgeMove(ctx, id) {
  const seen = await withAccount(ctx.db.models.HoldingMove, id);
  await ctx.books.run({
    account: seen.account,
    load: moveRows(seen),
    decide(book) {
      const move = book.get('holding_moves', seen);
      if (move.lodged_at || move.ended_at)
        throw new Refusal('already_decided', `This move has already ${move.ended_at ? 'ended' : 'been lodged'}`);
      checkCanProceed(book, move);
      book.update('holding_moves', move, { lodged_at: book.now });
      ctx.accounts.announce(book);
      notifyOf(ctx, book, id, {
        kind: 'holding_transfer_lodged',
        title: `Your transfer has gone to ${move.counterparty.name}`,
        body: 'We will tell you as each holding moves.',
      });
    },
  });
}

/** What the units are worth as they move, which is the flow in the account's returns. */
async function valueOf({ prices }, { symbol, currency, multiplier }, qty, givenPrice) {
  const price = (await prices.quotes([symbol])).get(symbol)?.last ?? givenPrice;
  if (!price) throw new Refusal('quote_stale', `${symbol} has no price, so give today's`, { field: 'price' });
  const amount = worth(qty, multiplier, price);
  const fxRate = currency === 'AUD' ? null : prices.fxRate();
  const valueAud = inAud(amount, currency, fxRate);
  if (!valueAud) throw new Refusal('quote_stale', 'There is no exchange rate. Try again once the feed is back.');
  return { amount, fxRate, valueAud };
}

function doneNotice(transfer, firm) {
  if (transfer.direction === 'out')
    return {
      title: `${unitsOf(transfer)} moved to ${firm}`,
      body: 'Download the parcel history for your tax records.',
    };
  return {
    title: `${unitsOf(transfer)} arrived from ${firm}`,
    body: transfer.lacks_costs
      ? 'Add what they cost, so that your gains can be worked out.'
      : 'They keep their purchase dates and costs.',
  };
}

/** Books one holding as having arrived or left now. Gives the transfer. */
export async function completeTransfer(ctx, { id, price }) {
  const seen = await withAccount(ctx.db.models.HoldingTransfer, id);
  const { account, symbol, qty, direction } = seen;
  const instrument = ctx.instruments.get(symbol);
  const { valueAud, ...value } = await valueOf(ctx, instrument, qty, price);
  const parcels = await bookableParcels(ctx, symbol, seen.parcels);
  return ctx.books.run({
    account,
    load: [...transferRows(seen), ...holdingRows(account.id, symbol), ...dueActionRows(symbol)],
    decide(book) {
      const transfer = stillPending(book, seen);
      const move = moveOf(book, transfer);
      checkCanProceed(book, move);
      checkNoActionDue(book, symbol);
      if (['symbol', 'qty', 'parcels'].some(field => !isDeepStrictEqual(transfer[field], seen[field])))
        throw changedMeanwhile();

      if (!move.lodged_at) book.update('holding_moves', move, { lodged_at: book.now });
      const done = endTransfer(ctx, book, transfer, { status: 'done', value_aud: valueAud });
      // The ledger is never erased, so it does not name the other firm.
      const description = `Transferred ${direction} ${unitsOf(done)}`;
      const entry = { ...value, id, refId: id, symbol, description, contra: venueFor(account, instrument) };
      if (direction === 'in') transferIn(book, { ...entry, parcels });
      else transferOut(book, { ...entry, qty });
      notifyOf(ctx, book, move.id, { kind: 'holding_transfer_done', ...doneNotice(done, move.counterparty.name) });
      return done;
    },
  });
}

export async function rejectTransfer(ctx, { id, reason }) {
  const seen = await withAccount(ctx.db.models.HoldingTransfer, id);
  await ctx.books.run({
    account: seen.account,
    load: transferRows(seen),
    decide: book => failAndTell(ctx, book, stillPending(book, seen), reason),
  });
}
