import { isDeepStrictEqual } from 'node:util';
import { dec } from '#core/money';
import { unitsOf } from '#core/moves/requests';
import { Refusal } from '#core/refusal';
import { checkCanDeposit } from '#core/transfers/requests';
import { inAud, worth } from '#core/valuation';
import { dispose, holdingRows, transferIn, transferOut } from '#money/books';
import { venueFor } from '#trading/orders';
import { endTransfer, failAndTell, moveOf, moveRows, notifyOf, transferRows, withAccount } from './bookedMove.js';
import { arrivalRows, checkNotCredited, depositAddressOf, outcomeOf } from './coinOutcome.js';
import { bookableParcels, changedMeanwhile } from './costs.js';
import { checkNoActionDue, dueActionRows } from './followActions.js';
import { checkCanSend } from './requestMove.js';
import { walletRows, walletsOf } from './wallets.js';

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

// A deposit address is shown only in the app, where nobody can forge it.
function lodgedNotice({ counterparty, send_to: sendTo }) {
  if (sendTo)
    return { title: 'Your deposit address is ready', body: 'Open the transfer to see where to send your coins.' };
  if (counterparty.wallet)
    return {
      title: `Your coins are being sent to ${counterparty.name}`,
      body: 'We will tell you once they have gone.',
    };
  return { title: `Your transfer has gone to ${counterparty.name}`, body: 'We will tell you as each holding moves.' };
}

/** Operations have found both sides to be in the holder's name, and are sending the move to the other firm. */
export async function lodgeMove(ctx, { id, ...given }) {
  const seen = await withAccount(ctx.db.models.HoldingMove, id);
  await ctx.books.run({
    account: seen.account,
    load: [...moveRows(seen), ...walletRows(seen.account_id)],
    decide(book) {
      const move = book.get('holding_moves', seen);
      if (move.lodged_at || move.ended_at)
        throw new Refusal('already_decided', `This move has already ${move.ended_at ? 'ended' : 'been lodged'}`);
      checkCanProceed(book, move);
      const { wallet } = move.counterparty;
      if (wallet && walletsOf(book, { id: wallet.id }).length === 0)
        throw new Refusal(
          'wrong_state',
          'A restore removed its address. Refuse it, unless the coins have already moved.',
        );
      const lodged = book.update('holding_moves', move, {
        lodged_at: book.now,
        send_to: depositAddressOf(move, given),
      });
      ctx.accounts.announce(book);
      notifyOf(ctx, book, id, { kind: 'holding_transfer_lodged', ...lodgedNotice(lodged) });
    },
  });
}

/** Gives a function from units to what they are worth as they move. */
async function valuerOf({ prices }, { symbol, currency, multiplier }, givenPrice) {
  const price = (await prices.quotes([symbol])).get(symbol)?.last ?? givenPrice;
  if (!price) throw new Refusal('quote_stale', `${symbol} has no price, so give today's`, { field: 'price' });
  const fxRate = currency === 'AUD' ? null : prices.fxRate();
  if (currency !== 'AUD' && !fxRate)
    throw new Refusal('quote_stale', 'There is no exchange rate. Try again once the feed is back.');
  return qty => {
    const amount = worth(qty, multiplier, price);
    return { amount, fxRate, amountAud: inAud(amount, currency, fxRate) };
  };
}

function differenceIn({ symbol, qty, requested_qty: asked, network_fee: fee }) {
  if (!asked || dec(qty).eq(asked)) return '';
  return fee
    ? `The network took ${unitsOf({ symbol, qty: fee })}, which counts as a disposal. `
    : `You had told us to expect ${unitsOf({ symbol, qty: asked })}, so check their costs. `;
}

function doneNotice(transfer, firm) {
  if (transfer.direction === 'out')
    return {
      title: `${unitsOf(transfer)} moved to ${firm}`,
      body: `${differenceIn(transfer)}Download the parcel history for your tax records.`,
    };
  const costs = transfer.lacks_costs
    ? 'Add what they cost, so that your gains can be worked out.'
    : 'They keep their purchase dates and costs.';
  return { title: `${unitsOf(transfer)} arrived from ${firm}`, body: differenceIn(transfer) + costs };
}

/** Books one holding as having arrived or left now. Gives the transfer. */
export async function completeTransfer(ctx, { id, price, ...reported }) {
  const seen = await withAccount(ctx.db.models.HoldingTransfer, id);
  const outcome = outcomeOf(seen, reported);
  const { account, symbol, qty, direction, parcels: given, network_fee: fee } = { ...seen, ...outcome };
  const instrument = ctx.instruments.get(symbol);
  const valueOf = await valuerOf(ctx, instrument, price);
  const { amountAud: valueAud, ...value } = valueOf(qty);
  const parcels = await bookableParcels(ctx, symbol, given);
  return ctx.books.run({
    account,
    load: [...transferRows(seen), ...arrivalRows(seen), ...holdingRows(account.id, symbol), ...dueActionRows(symbol)],
    decide(book) {
      const transfer = stillPending(book, seen);
      const move = moveOf(book, transfer);
      // Coins that the provider has sent cannot be called back, whatever has become of the account since.
      if (!(move.lodged_at && move.counterparty.wallet)) checkCanProceed(book, move);
      checkNoActionDue(book, symbol);
      checkNotCredited(book, transfer, reported.tx);
      if (['symbol', 'qty', 'parcels'].some(field => !isDeepStrictEqual(transfer[field], seen[field])))
        throw changedMeanwhile();

      if (!move.lodged_at) book.update('holding_moves', move, { lodged_at: book.now });
      const done = endTransfer(ctx, book, transfer, { ...outcome, status: 'done', value_aud: valueAud });
      // The ledger is never erased, so it does not name the other firm.
      const description = `Transferred ${direction} ${unitsOf(done)}`;
      const entry = { ...value, id, refId: id, symbol, description, contra: venueFor(account, instrument) };
      if (direction === 'in') transferIn(book, { ...entry, parcels });
      else transferOut(book, { ...entry, qty });
      if (fee && dec(fee).gt(0)) {
        const spent = { ...valueOf(fee), symbol, qty: fee, cause: 'network_fee', refId: id, contra: entry.contra };
        dispose(book, { ...spent, description: `Network fee of ${unitsOf(spent)}` });
      }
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
