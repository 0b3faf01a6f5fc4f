import Aba from 'aba-generator';
import anyAscii from 'any-ascii';
import { sumOf } from '#core/money';
import { found, Refusal } from '#core/refusal';
import { paymentFileName } from '#core/transfers/requests';
import { download } from '#platform/http';
import { csvHeading, csvLines } from '#platform/tables';
import { operatorAccounts } from '../settings.js';
import { takePayable } from './withholding.js';

const CSV_HEADINGS = ['Reference', 'Date', 'Beneficiary', 'SWIFT', 'Account', 'Currency', 'Amount'];

export const paymentReference = transfer => `Brolga ${transfer.seq}`;

/** ABA lines are counted in bytes and take few characters, so letters are spelt in ASCII and odd signs become spaces. */
const abaText = text =>
  anyAscii(text)
    .replace(/[^\w^[\]',?;:=#/.*()&%!$@+-]+/g, ' ')
    .trim();

function abaFile(settings, batch, payments) {
  const [own] = operatorAccounts(settings);
  const operator = abaText(own.holder_name);
  const [year, month, day] = batch.pay_date.split('-');
  const header = {
    bank: settings.BROLGA_BANK_ABBREVIATION,
    user: operator,
    userNumber: settings.BROLGA_BANK_USER_ID,
    description: 'Withdrawals',
    date: day + month + year.slice(2),
  };
  const total = sumOf(payments, 'amount').toFixed(2);
  const record = (transactionCode, reference, { bank_code: bsb, number, holder_name: name, amount }) => ({
    bsb,
    account: number,
    transactionCode,
    // The library wants a number. Ten digits are well within what one holds to the cent.
    amount: Number(amount),
    accountTitle: abaText(name),
    reference,
    traceBsb: own.bank_code,
    traceAccount: own.number,
    remitter: operator,
  });
  const credits = payments.map(payment => record(Aba.CREDIT, paymentReference(payment), payment));
  const balancing = record(Aba.DEBIT, `Brolga batch ${batch.seq}`, { ...own, amount: total });
  const isBalanced = settings.BROLGA_ABA_BALANCING_RECORD;
  const footer = { creditTotal: total, debitTotal: isBalanced ? total : '0', netTotal: isBalanced ? '0' : total };
  return new Aba({ header, footer }).generate(isBalanced ? [...credits, balancing] : credits);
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
export async function downloadBatch(ctx, id) {
  const { db, settings } = ctx;
  ctx.restoreHold.checkReleased();
  const batch = found(await db.models.PaymentBatch.findByPk(id, { raw: true }), 'Batch');
  const payments = await db.models.Transfer.findAll({
    attributes: ['seq', 'amount', 'bank_account.holder_name', 'bank_account.bank_code', 'bank_account.number'],
    where: { id: await takePayable(ctx, batch) },
    include: { association: 'bank_account', attributes: [], required: true },
    order: ['seq'],
    raw: true,
  });
  if (payments.length === 0)
    throw new Refusal(
      'nothing_waiting',
      'Every payment in this batch is done, failed, or withheld for a restriction or a reversal',
    );
  const filename = paymentFileName(batch);
  return batch.currency === 'AUD'
    ? download(abaFile(settings, batch, payments), { type: 'text/plain; charset=us-ascii', filename })
    : download(csvFile(batch, payments), { type: 'text/csv; charset=utf-8', filename });
}
