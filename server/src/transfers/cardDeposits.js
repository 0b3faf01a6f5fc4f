import { randomUUID } from 'node:crypto';
import { Op } from 'sequelize';
import { HOUR_MS } from '#core/calendar/dates';
import { dec } from '#core/money';
import { found, Refusal } from '#core/refusal';
import { checkCanDeposit } from '#core/transfers/requests';
import {
  addTransfer,
  amountOf,
  creditDeposit,
  endTransfer,
  newTransferCommand,
  transferCommand,
} from './bookedTransfer.js';

const TIME_TO_PAY_MS = HOUR_MS;
const EXPIRY_BATCH = 200;

/** Where the customer pays a card deposit that is still pending. */
export function paymentPageOf(cards, transfer) {
  if (!cards || transfer.method !== 'card' || transfer.status !== 'pending') return null;
  return cards.pageFor({
    transfer_id: transfer.id,
    amount: dec(transfer.amount).toFixed(2),
    currency: transfer.currency,
    expires_at: new Date(transfer.created_at.getTime() + TIME_TO_PAY_MS).toISOString(),
  });
}

export function startCardDeposit(ctx, account, { id = randomUUID(), ...request }) {
  const wanted = { ...request, id, kind: 'deposit', method: 'card', status: 'pending' };
  const decide = book => {
    checkCanDeposit(book.account);
    if (!ctx.transfers.cards) throw new Refusal('not_offered', 'Card deposits are not offered. Use a bank transfer.');
    return addTransfer(ctx, book, wanted);
  };
  return ctx.books.run(newTransferCommand(account, wanted, { decide }));
}

/** The card has been charged, so even a deposit that was given up on is credited. Says what stops that, if anything. */
function approve(ctx, book, transfer, paid) {
  if (paid.currency !== transfer.currency || !dec(paid.amount).eq(transfer.amount)) {
    return `A card was charged ${amountOf(paid)} for a deposit of ${amountOf(transfer)}. Nothing was credited for it.`;
  }
  if (transfer.status === 'done') return null;
  if (book.account.state === 'closed') return `A card was charged ${amountOf(paid)} for a closed account. Refund it.`;
  creditDeposit(ctx, book, endTransfer(ctx, book, transfer, 'done'));
  return null;
}

/** Acts on the payment page's word. Repeating it changes nothing, and a decline never undoes an approval. */
export async function receiveCardCallback(ctx, callback) {
  if (!ctx.transfers.cards?.isGenuine(callback)) throw new Refusal('unauthorized', 'The signature is wrong');
  const where = { id: callback.transfer_id, method: 'card' };
  const seen = found(await ctx.db.models.Transfer.findOne({ where, raw: true }), 'Card deposit');
  const problem = await ctx.books.run(
    transferCommand(seen, (book, transfer) => {
      if (callback.outcome === 'approved') return approve(ctx, book, transfer, callback);
      if (transfer.status === 'pending') endTransfer(ctx, book, transfer, 'failed', 'The card was declined.');
      return null;
    }),
  );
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
