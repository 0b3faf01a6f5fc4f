import { endTransfer } from './bookedTransfer.js';

/** A withdrawal holds its cash while it waits for a second admin. Operations see neither it nor a waiting bank account. */
export function registerSecondApprovals(ctx) {
  const waitingIn = table => ({
    load: ({ id }) => [{ from: table, by: { id } }],
    approve: (book, { id }) => book.update(table, { id }, { awaits_approval: false }),
  });

  ctx.secondApprovals.register('withdrawal', {
    ...waitingIn('transfers'),
    refuse(book, { id }, reason) {
      const transfer = book.get('transfers', { id });
      const doubt = ctx.restoreHold.doubtAbout(transfer);
      if (doubt) throw doubt;
      book.release(transfer.currency, transfer.amount);
      endTransfer(ctx, book, transfer, 'failed', reason);
    },
  });

  ctx.secondApprovals.register('bank_account', {
    ...waitingIn('bank_accounts'),
    refuse: (book, { id }) => book.update('bank_accounts', { id }, { status: 'removed', awaits_approval: false }),
  });
}
