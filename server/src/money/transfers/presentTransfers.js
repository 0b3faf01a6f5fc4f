import { paymentPageOf } from './cardDeposits.js';

/** Transfers with where each one goes, ready for `transferSchema`. */
export async function presentTransfers(ctx, transfers, session) {
  const ids = transfers.map(transfer => transfer.bank_account_id).filter(Boolean);
  const bankAccounts = await ctx.db.models.BankAccount.findAll({ where: { id: ids }, raw: true });
  return transfers.map(transfer => ({
    ...transfer,
    bank_account: bankAccounts.find(each => each.id === transfer.bank_account_id && each.number) ?? null,
    can_cancel: transfer.status === 'pending' && !transfer.batch_id && !ctx.restoreHold.doubtAbout(transfer),
    payment_url: paymentPageOf(ctx.transfers.cards, transfer, session),
  }));
}
