import { randomUUID } from 'node:crypto';
import Aba from 'aba-generator';
import { sydneyDate } from '#core/calendar/dates';
import { dec, sumOf } from '#core/money';
import { found, Refusal } from '#core/refusal';
import { MAX_PAYMENT, paymentFileName } from '#core/transfers/requests';
import { csvHeading, csvLines, download } from '../../http/download.js';
import { transferCommand } from '../bookedTransfer.js';

// The most that every bank takes in one ABA file.
const MOST_PAYMENTS = 500;
const CSV_HEADINGS = ['Reference', 'Date', 'Beneficiary', 'SWIFT', 'Account', 'Currency', 'Amount'];

const WAITING = `
  SELECT transfers.* FROM transfers JOIN accounts ON accounts.id = account_id
  WHERE kind = 'withdraw' AND status = 'pending' AND batch_id IS NULL AND currency = $1 AND accounts.state = 'active'
  ORDER BY seq LIMIT ${MOST_PAYMENTS}`;

const PAYMENTS = `
  SELECT transfers.seq, amount, holder_name, bank_code, number
  FROM transfers JOIN bank_accounts ON bank_accounts.id = bank_account_id
  WHERE batch_id = $1 AND transfers.status = 'pending' ORDER BY transfers.seq`;

export const paymentReference = transfer => `Brolga ${transfer.seq}`;

function withinFileTotal(payments) {
  let total = dec(0);
  return payments.filter(payment => (total = total.plus(payment.amount)).lte(MAX_PAYMENT));
}

/** Books `commandsFor(batchId)`, each of which gives the payment that it put in the batch, if any. Gives the batch, or null. */
export async function bookAsBatch(ctx, actor, commandsFor) {
  const { PaymentBatch } = ctx.db.models;
  const id = randomUUID();
  await ctx.books.runTogether(commandsFor(id), async results => {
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
  ctx.restore.checkReleased();
  if (currency === 'AUD' && !ctx.settings.BROLGA_BANK_BSB) {
    throw new Refusal('not_offered', "An ABA file needs the operator's bank details. Set the BROLGA_BANK settings.");
  }
  const claimFor = batchId => (book, transfer) => {
    if (transfer.status !== 'pending' || transfer.batch_id || book.account.state !== 'active') return null;
    ctx.accounts.announce(book);
    return book.update('transfers', transfer, { batch_id: batchId });
  };
  const waiting = withinFileTotal(await ctx.db.query(WAITING, [currency]));
  const batch = await bookAsBatch(ctx, actor, id => waiting.map(seen => transferCommand(seen, claimFor(id))));
  if (!batch) throw new Refusal('nothing_waiting', `No ${currency} withdrawals are waiting for a batch`);
  return batch;
}

/** ABA lines are counted in bytes and take few characters, so accents are dropped and anything else becomes a space. */
const abaText = text =>
  text
    .normalize('NFKD')
    .replace(/\p{M}/gu, '')
    .replace(/[‘’]/g, "'")
    .replace(/[^\w^[\]',?;:=#/.*()&%!$@+-]+/g, ' ')
    .trim();

function abaFile(settings, batch, payments) {
  const operator = abaText(settings.BROLGA_BANK_ACCOUNT_NAME);
  const [year, month, day] = batch.pay_date.split('-');
  const header = {
    bank: settings.BROLGA_BANK_ABBREVIATION,
    user: operator,
    userNumber: settings.BROLGA_BANK_USER_ID,
    description: 'Withdrawals',
    date: day + month + year.slice(2),
  };
  const total = sumOf(payments, 'amount').toFixed(2);
  return new Aba({ header, footer: { netTotal: total, creditTotal: total } }).generate(
    payments.map(payment => ({
      bsb: payment.bank_code,
      account: payment.number,
      transactionCode: Aba.CREDIT,
      // The library wants a number. Ten digits are well within what one holds to the cent.
      amount: Number(payment.amount),
      accountTitle: abaText(payment.holder_name),
      reference: paymentReference(payment),
      traceBsb: settings.BROLGA_BANK_BSB,
      traceAccount: settings.BROLGA_BANK_ACCOUNT_NUMBER,
      remitter: operator,
    })),
  );
}

const csvFile = (batch, payments) =>
  csvHeading(CSV_HEADINGS) +
  csvLines(
    payments.map(payment => [
      paymentReference(payment),
      batch.pay_date,
      payment.holder_name,
      payment.bank_code,
      payment.number,
      batch.currency,
      payment.amount,
    ]),
  );

/** A batch as the bank takes it. Payments already marked done or failed are left out, so that none is paid again. */
export async function downloadBatch({ db, settings, restore }, id) {
  restore.checkReleased();
  const batch = found(await db.models.PaymentBatch.findByPk(id, { raw: true }), 'Batch');
  const payments = await db.query(PAYMENTS, [id]);
  if (payments.length === 0)
    throw new Refusal('nothing_waiting', 'Every payment in this batch is already done or failed');
  const filename = paymentFileName(batch);
  return batch.currency === 'AUD'
    ? download(abaFile(settings, batch, payments), { type: 'text/plain; charset=us-ascii', filename })
    : download(csvFile(batch, payments), { type: 'text/csv; charset=utf-8', filename });
}
