import { DAY_MS } from '#core/calendar/dates';
import { presentTransfers } from '../presentTransfers.js';
import { paymentReference } from './bankFiles.js';
import { undecidedReversals } from './withholding.js';

const RECENT_CARD_DAYS = 30;

// A deposit with a ledger entry was credited, even if it has since been charged back.
const CARD_DEPOSITS = `
  SELECT accounts.user_id, asset AS currency, count(*)::int, sum(amount) AS total, max(at) AS latest_at
  FROM accounts JOIN ledger_entries ON account_id = accounts.id
  WHERE accounts.user_id = ANY($1::uuid[]) AND contra = 'cards' AND amount > 0 AND at > $2
  GROUP BY accounts.user_id, asset ORDER BY asset`;

/** Withdrawals with what a reviewer should know before paying them. */
export async function presentPayments(ctx, transfers) {
  const { BankCredit, WithheldPayment } = ctx.db.models;
  const all = field => transfers.map(transfer => transfer[field]);
  const cards = await ctx.db.query(CARD_DEPOSITS, [
    all('user_id'),
    new Date(ctx.clock.now() - RECENT_CARD_DAYS * DAY_MS),
  ]);
  const withheld = await WithheldPayment.findAll({ where: { transfer_id: all('id') }, raw: true });
  const reversals = await BankCredit.findAll({ where: undecidedReversals(transfers), raw: true });
  return (await presentTransfers(ctx, transfers)).map(payment => ({
    ...payment,
    reference: paymentReference(payment),
    is_withheld: payment.status === 'pending' && withheld.some(row => row.transfer_id === payment.id),
    awaits_reversal: reversals.some(line => line.account_id === payment.account_id),
    card_deposits: cards.filter(row => row.user_id === payment.user_id),
  }));
}

function statusOf(count, pending, failed) {
  if (count === 0) return 'empty';
  if (pending > 0) return 'pending';
  if (failed === 0) return 'done';
  return failed === count ? 'failed' : 'partly_failed';
}

export async function presentBatches({ db }, batches) {
  const where = { batch_id: batches.map(batch => batch.id) };
  const counts = await db.models.Transfer.count({ where, group: ['batch_id', 'status'] });
  return batches.map(batch => {
    const countOf = status => counts.find(row => row.batch_id === batch.id && row.status === status)?.count ?? 0;
    const [pending, failed] = [countOf('pending'), countOf('failed')];
    return { ...batch, pending_count: pending, failed_count: failed, status: statusOf(batch.count, pending, failed) };
  });
}
