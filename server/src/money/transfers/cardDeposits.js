import { randomUUID } from 'node:crypto';
import { Op } from 'sequelize';
import { DAY_MS, HOUR_MS } from '#core/calendar/dates';
import { dec } from '#core/money';
import { found, Refusal } from '#core/refusal';
import { CARD_CLEARING_DAYS, cardLimitLeft, checkCardLimit } from '#core/transfers/cards';
import { checkCanDeposit } from '#core/transfers/requests';
import {
  addTransfer,
  amountOf,
  creditDeposit,
  endTransfer,
  newTransferCommand,
  notifyOf,
  transferCommand,
  voidDeposit,
} from './bookedTransfer.js';

const TIME_TO_PAY_MS = HOUR_MS;
const EXPIRY_BATCH = 200;

export const clearedBefore = now => new Date(now - CARD_CLEARING_DAYS * DAY_MS);

/** Rows to load for the limit and for clearing: the user's pending and recent card deposits, in every account. */
export function cardDepositRows(userId, now) {
  const where = `method = 'card' AND (status = 'pending' OR paid_at > '${clearedBefore(now).toISOString()}')`;
  return [{ from: 'transfers', by: { user_id: userId }, where }];
}

export const cardLimitIn = book =>
  cardLimitLeft(book.find('transfers', { user_id: book.account.user_id, method: 'card' }), book.now);

/** Where the customer pays a card deposit that is still pending. It leads back to the kind of app that `session` is. */
export function paymentPageOf(cards, transfer, session) {
  if (!cards || transfer.method !== 'card' || transfer.status !== 'pending') return null;
  const payment = {
    transfer_id: transfer.id,
    amount: dec(transfer.amount).toFixed(2),
    currency: transfer.currency,
    expires_at: new Date(transfer.created_at.getTime() + TIME_TO_PAY_MS).toISOString(),
  };
  return cards.pageFor(payment, { isOnPhone: ['ios', 'android'].includes(session?.platform) });
}

export function startCardDeposit(ctx, account, { id = randomUUID(), ...request }, { user }) {
  const wanted = { ...request, id, kind: 'deposit', method: 'card', status: 'pending' };
  const decide = book => {
    checkCanDeposit(book.account);
    if (!ctx.transfers.cards) throw new Refusal('not_offered', 'Card deposits are not offered. Use a bank transfer.');
    checkCardLimit(request.amount, cardLimitIn(book));
    return addTransfer(ctx, book, { ...wanted, approved_by: user.id });
  };
  const load = cardDepositRows(account.user_id, ctx.clock.now());
  return ctx.books.run(newTransferCommand(account, wanted, { load, decide }));
}

/** The card has been charged, so even a deposit that was given up on is credited. Says what stops that, if anything. */
function approve(ctx, book, transfer, paid) {
  const charged = `A card was charged ${amountOf(paid)}`;
  if (paid.currency !== transfer.currency || !dec(paid.amount).eq(transfer.amount)) {
    return `${charged} for a deposit of ${amountOf(transfer)}. Nothing was credited for it.`;
  }
  if (transfer.paid_at) return null;
  if (transfer.is_void) return `${charged} for a deposit that had been reversed. Check that it was refunded.`;
  if (book.account.state === 'closed') {
    voidDeposit(ctx, book, transfer, 'The account is closed, so we will refund your card.');
    return `${charged} for a closed account. Refund it.`;
  }
  // Giving up on it freed its share of the limit, though its payment page still worked.
  if (transfer.status === 'failed' && cardLimitIn(book).lt(transfer.amount)) {
    const reason = 'It would have passed your limit for card deposits, so we will refund your card.';
    notifyOf(ctx, book, voidDeposit(ctx, book, transfer, reason), {
      kind: 'deposit_reversed',
      title: `We could not accept ${amountOf(transfer)}`,
      body: reason,
    });
    return `${charged} past its user's limit. Refund it.`;
  }
  creditDeposit(ctx, book, endTransfer(ctx, book, transfer, 'done'));
  return null;
}

/** Acts on the payment page's word. Repeating it changes nothing, and a decline never undoes an approval. */
export async function receiveCardCallback(ctx, callback) {
  if (!ctx.transfers.cards?.isGenuine(callback)) throw new Refusal('unauthorized', 'The signature is wrong');
  const where = { id: callback.transfer_id, method: 'card' };
  const seen = found(await ctx.db.models.Transfer.findOne({ where, raw: true }), 'Card deposit');
  function act(book, transfer) {
    if (callback.outcome === 'approved') return approve(ctx, book, transfer, callback);
    if (transfer.status === 'pending') endTransfer(ctx, book, transfer, 'failed', 'The card was declined.');
    return null;
  }
  const problem = await ctx.books.run(transferCommand(seen, act, cardDepositRows(seen.user_id, ctx.clock.now())));
  if (!problem) return;
  const about = { account_id: seen.account_id, detail: { transfer_id: seen.id } };
  await ctx.exceptions.raise({
    ...about,
    key: `card ${seen.id} ${callback.amount}`,
    kind: 'card_payment',
    message: problem,
  });
  throw new Refusal('not_credited', problem);
}

/** Gives up on card deposits that were never paid, so that they do not stay pending. */
export async function expireCardDeposits(ctx, now) {
  const stale = await ctx.db.models.Transfer.findAll({
    where: { kind: 'deposit', status: 'pending', created_at: { [Op.lte]: new Date(now - TIME_TO_PAY_MS) } },
    limit: EXPIRY_BATCH,
    raw: true,
  });
  const expire = (book, transfer) =>
    transfer.status === 'pending' && endTransfer(ctx, book, transfer, 'failed', 'It was not paid within an hour.');
  return (await Promise.all(stale.map(seen => ctx.books.run(transferCommand(seen, expire))))).length;
}
