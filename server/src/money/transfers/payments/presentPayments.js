import { cast, col, fn, Op } from 'sequelize';
import { DAY_MS } from '#core/calendar/dates';
import { presentTransfers } from '../presentTransfers.js';
import { paymentReference } from './bankFiles.js';
import { undecidedReversals } from './withholding.js';

const RECENT_CARD_MS = 30 * DAY_MS;

// A deposit with a ledger entry was credited, even if it has since been charged back.
const recentCardDeposits = ({ db, clock }, userIds) =>
  db.models.LedgerEntry.findAll({
    attributes: [
      'account.user_id',
      ['asset', 'currency'],
      [cast(fn('count', col('amount')), 'int'), 'count'],
      [fn('sum', col('amount')), 'total'],
      [fn('max', col('at')), 'latest_at'],
    ],
    where: { contra: 'cards', amount: { [Op.gt]: 0 }, at: { [Op.gt]: new Date(clock.now() - RECENT_CARD_MS) } },
    include: { association: 'account', attributes: [], where: { user_id: userIds } },
    group: ['account.user_id', 'asset'],
    order: ['asset'],
    raw: true,
  });

/** Withdrawals with what a reviewer should know before paying them. */
export async function presentPayments(ctx, transfers) {
  const { WithheldPayment } = ctx.db.models;
  const all = field => transfers.map(transfer => transfer[field]);
  const cards = await recentCardDeposits(ctx, all('user_id'));
  const withheld = await WithheldPayment.findAll({ where: { transfer_id: all('id') }, raw: true });
  const reversals = await undecidedReversals(ctx.db.models, transfers);
  return (await presentTransfers(ctx, transfers)).map(payment => ({
    ...payment,
    reference: paymentReference(payment),
    is_withheld: payment.status === 'pending' && withheld.some(row => row.transfer_id === payment.id),
    awaits_reversal: reversals.some(line => line.account_id === payment.account_id),
    is_bank_unverified: payment.status === 'pending' && payment.bank_account?.status !== 'verified',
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
