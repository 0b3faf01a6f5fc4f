import { unitsOf } from '#core/moves/requests';
import { pathTo } from '#core/paths';
import { found } from '#core/refusal';

export const withAccount = async (Model, id) =>
  found(await Model.findByPk(id, { include: 'account', raw: true, nest: true }), 'Holding transfer');

/** Rows to load, beside its position, in order to change any of an account's pending transfers. */
export const openRows = accountId => [
  { from: 'holding_moves', by: { account_id: accountId }, where: 'ended_at IS NULL' },
  { from: 'holding_transfers', by: { account_id: accountId, status: 'pending' } },
  { from: 'second_approvals', by: { account_id: accountId, status: 'pending' } },
];
export const moveRows = ({ id, account_id: accountId }) => [
  ...openRows(accountId),
  { from: 'holding_moves', by: { id } },
  { from: 'positions', by: { account_id: accountId } },
];
export const transferRows = transfer => [
  ...moveRows({ ...transfer, id: transfer.move_id }),
  { from: 'holding_transfers', by: { id: transfer.id } },
];

export const moveOf = (book, transfer) => book.get('holding_moves', { id: transfer.move_id });
export const pendingWith = (book, values) =>
  book.find('holding_transfers', { ...values, account_id: book.accountId, status: 'pending' });
export const pendingIn = (book, move) => pendingWith(book, { move_id: move.id });

export const notifyOf = (ctx, book, moveId, notice) =>
  ctx.notifications.write(book, { ...notice, link: pathTo.move(moveId) });

/** Frees any units that the transfer set aside. Its move ends with the last of its transfers. */
export function endTransfer(ctx, book, transfer, outcome) {
  if (transfer.direction === 'out') book.releaseUnits(transfer.symbol, transfer.qty);
  const ended = book.update('holding_transfers', transfer, { ...outcome, ended_at: book.now });
  const move = moveOf(book, transfer);
  if (pendingIn(book, move).length === 0) {
    book.update('holding_moves', move, { ended_at: book.now });
    if (move.awaits_approval) ctx.secondApprovals.drop(book, move.id);
  }
  ctx.accounts.announce(book);
  return ended;
}

export const failTransfer = (ctx, book, transfer, reason) =>
  endTransfer(ctx, book, transfer, { status: 'failed', failure_reason: reason, lacks_costs: false });

export function failAndTell(ctx, book, transfer, reason) {
  failTransfer(ctx, book, transfer, reason);
  notifyOf(ctx, book, transfer.move_id, {
    kind: 'holding_transfer_failed',
    title: `${unitsOf(transfer)} could not be moved ${transfer.direction}`,
    body: reason,
  });
}
