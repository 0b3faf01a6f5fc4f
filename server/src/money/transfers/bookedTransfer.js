import { formatMoney } from '#core/format';
import { pathTo } from '#core/paths';
import { settlementOf } from '#core/transfers/cash';
import { accountOf, idInUse, requested } from '#money/books';
import { secondApprovalRows } from '#money/secondApprovals';

export const DEPOSIT_METHODS = {
  bank: { contra: 'bank', description: 'Bank deposit' },
  card: { contra: 'cards', description: 'Card deposit' },
  debit: { contra: 'debit', description: 'Direct debit' },
};

export const amountOf = transfer => formatMoney(transfer.amount, transfer.currency);

export function addTransfer(ctx, book, fields) {
  ctx.accounts.announce(book);
  return book.insert('transfers', {
    ...fields,
    account_id: book.accountId,
    user_id: book.account.user_id,
    created_at: book.now,
    ended_at: fields.status === 'pending' ? null : book.now,
  });
}

export function endTransfer(ctx, book, transfer, status, reason = null) {
  ctx.accounts.announce(book);
  if (transfer.awaits_approval) ctx.secondApprovals.drop(book, transfer.id);
  return book.update('transfers', transfer, {
    status,
    failure_reason: reason,
    awaits_approval: false,
    ended_at: book.now,
  });
}

/** Ends a deposit so that nothing can credit it again. */
export const voidDeposit = (ctx, book, transfer, reason) =>
  book.update('transfers', endTransfer(ctx, book, transfer, 'failed', reason), { is_void: true });

export const notifyOf = (ctx, book, transfer, notice) =>
  ctx.notifications.write(book, { ...notice, link: pathTo.transfer(transfer.id) });

/** Puts a deposit that is done into the account's cash. */
export function creditDeposit(ctx, book, transfer) {
  const { id, amount, currency, method } = transfer;
  const { contra, description } = DEPOSIT_METHODS[method];
  book.post({ currency, amount, contra, kind: 'deposit', description, refId: id });
  notifyOf(ctx, book, book.update('transfers', transfer, { paid_at: book.now }), {
    kind: 'deposit_arrived',
    title: `${amountOf(transfer)} has arrived`,
    body: `Your ${description.toLowerCase()} is ready to invest.`,
  });
  ctx.hooks.onCashArrived(book);
}

/** Records a deposit whose money has arrived, and credits it. */
export const addDeposit = (ctx, book, fields) =>
  creditDeposit(ctx, book, addTransfer(ctx, book, { ...fields, kind: 'deposit', status: 'done' }));

/** A command that makes the transfer `id`. Sending it again gives that transfer, and moves nothing more. */
export const newTransferCommand = (
  account,
  { id, kind, currency, amount, bank_account_id },
  { load = [], decide },
) => ({
  account,
  ...requested('transfers', id, { kind, currency, amount, bank_account_id }),
  load: [{ from: 'transfers', by: { id } }, ...load],
  decide(book) {
    // A bank deposit has an id that no caller chose.
    if (book.get('transfers', { id })) throw idInUse();
    return decide(book);
  },
  onRepeat: book => book.get('transfers', { id }),
});

/** A command that runs `act(book, transfer)` on a transfer as it stands under its owner's lock. */
export const transferCommand = (seen, act, load = []) => ({
  account: accountOf(seen),
  load: [
    { from: 'transfers', by: { id: seen.id } },
    ...(seen.awaits_approval ? secondApprovalRows(seen.id) : []),
    ...load,
  ],
  decide: book => act(book, book.get('transfers', seen)),
});

/** SQL for the ledger entries that `settlementOf` reads. An early `now` only selects a few more. */
const bearsOnSettlement = now =>
  `is_cash AND (settles_at > '${now.toISOString()}' OR kind = 'fx' AND at + interval '14 days' > '${now.toISOString()}')`;

/** Rows to load for `settlementIn`. */
export const unsettledRows = (accountId, now) => [
  { from: 'ledger_entries', by: { account_id: accountId }, where: bearsOnSettlement(now) },
];

export const settlementIn = (ctx, book, currency) =>
  settlementOf(currency, {
    balances: book.find('cash_balances', { account_id: book.accountId }),
    entries: book.find('ledger_entries', { account_id: book.accountId, is_cash: true }),
    fxRate: ctx.prices.fxRate(),
    now: book.now,
  });
