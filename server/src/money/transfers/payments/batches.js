import { randomUUID } from 'node:crypto';
import { sydneyDate } from '#core/calendar/dates';
import { sumOf } from '#core/money';
import { Refusal } from '#core/refusal';
import { MOST_IN_A_FILE, withinFileTotal } from '../aba.js';
import { canBePaid, paymentCommand } from './withholding.js';

// A deposit that the bank may have taken back must not be paid out while its reversal waits for a reviewer.
const readPayable = ({ Transfer, BankCredit }, currency) =>
  Transfer.scope('awaitingBatch').findAll({
    where: { currency, '$account.bank_credits.account_id$': null },
    include: [
      {
        association: 'account',
        attributes: [],
        where: { state: 'active' },
        include: { model: BankCredit.scope('undecidedReversal'), as: 'bank_credits', attributes: [], required: false },
      },
      { association: 'bank_account', attributes: [], where: { status: 'verified' } },
    ],
    order: ['seq'],
    limit: MOST_IN_A_FILE,
    subQuery: false,
    raw: true,
  });

/** Books `commandsFor(batchId)`, each of which gives the payment that it put in the batch, if any. Gives the batch, or null. */
export async function bookAsBatch(ctx, actor, commandsFor, alongside) {
  const { PaymentBatch } = ctx.db.models;
  const id = randomUUID();
  await ctx.books.runTogether(commandsFor(id), async results => {
    await alongside?.();
    const payments = results.filter(Boolean);
    if (payments.length === 0) return;
    const [{ currency }] = payments;
    const now = ctx.clock.now();
    await PaymentBatch.create({
      id,
      currency,
      count: payments.length,
      total: sumOf(payments, 'amount').toFixed(),
      pay_date: ctx.controls.calendar().tradingDayFrom([currency === 'AUD' ? 'ASX' : 'US'], sydneyDate(now)),
      created_by: actor,
      created_at: now,
    });
  });
  return PaymentBatch.findByPk(id, { raw: true });
}

/** Puts waiting withdrawals into a new batch. Each is claimed under its owner's lock, so it is in one batch only. */
export async function makeBatch(ctx, currency, actor) {
  ctx.restoreHold.checkReleased();
  if (currency === 'AUD' && !ctx.settings.BROLGA_BANK_BSB) {
    throw new Refusal('not_offered', "An ABA file needs the operator's bank details. Set the BROLGA_BANK settings.");
  }
  const claimFor = batchId => (book, transfer) => {
    if (transfer.status !== 'pending' || transfer.batch_id || !canBePaid(book, transfer)) return null;
    ctx.accounts.announce(book);
    return book.update('transfers', transfer, { batch_id: batchId });
  };
  const waiting = withinFileTotal(await readPayable(ctx.db.models, currency));
  const batch = await bookAsBatch(ctx, actor, id => waiting.map(seen => paymentCommand(seen, claimFor(id))));
  if (!batch) throw new Refusal('nothing_waiting', `No ${currency} withdrawals are waiting for a batch`);
  return batch;
}
