import { pathTo } from '#core/paths';

/** Bank accounts were verified against a name, or officers, that the account has left behind. Runs under its owner's lock. */
export async function recheckBankAccounts(ctx, { id }) {
  const where = { account_id: id, status: 'verified' };
  const [count] = await ctx.db.models.BankAccount.update({ status: 'pending' }, { where });
  if (count === 0) return;
  await ctx.notifications.send({
    account_id: id,
    concerns: 'move',
    kind: 'bank_account_recheck',
    title: 'We are checking your bank accounts again',
    body: 'They must match your new details before any withdrawal is paid to them. If one has a new name, add it again in that name. Any direct debit must be set up again.',
    link: pathTo.bankAccounts({ account: id }),
  });
}
