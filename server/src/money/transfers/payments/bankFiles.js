import { found, Refusal } from '#core/refusal';
import { paymentFileName } from '#core/transfers/requests';
import { download } from '#platform/http';
import { csvHeading, csvLines } from '#platform/tables';
import { abaFile } from '../aba.js';
import { takePayable } from './withholding.js';

const CSV_HEADINGS = ['Reference', 'Date', 'Beneficiary', 'SWIFT', 'Account', 'Currency', 'Amount'];

export const paymentReference = transfer => `Brolga ${transfer.seq}`;

const paymentFile = (settings, batch, payments) =>
  abaFile(settings, {
    userId: settings.BROLGA_BANK_USER_ID,
    description: 'Withdrawals',
    reference: `Brolga batch ${batch.seq}`,
    date: batch.pay_date,
    entries: payments.map(payment => ({ ...payment, reference: paymentReference(payment) })),
  });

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
    ? download(paymentFile(settings, batch, payments), { type: 'text/plain; charset=us-ascii', filename })
    : download(csvFile(batch, payments), { type: 'text/csv; charset=utf-8', filename });
}
