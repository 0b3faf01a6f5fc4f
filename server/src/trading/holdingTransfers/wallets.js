import { DAY_MS, formatSydneyTime } from '#core/calendar/dates';
import { checkWalletServes, describeAddress, walletApproval, walletDeclaration } from '#core/moves/wallets';
import { pathTo } from '#core/paths';
import { found, Refusal } from '#core/refusal';
import { checkCanTransfer } from '#core/transfers/requests';
import { checkAddress } from './addresses.js';
import { failAndTell, moveOf, openRows, pendingWith } from './bookedMove.js';

const MOST_WALLETS = 50;

export const walletRows = accountId => [
  ...openRows(accountId),
  { from: 'wallets', by: { account_id: accountId } },
  { from: 'positions', by: { account_id: accountId } },
];

export const walletsOf = (book, values) =>
  book.find('wallets', { ...values, account_id: book.accountId }).filter(wallet => !wallet.removed_at);

/** The other side of a move of coins. It keeps the wallet as it was declared. */
export function walletAsCounterparty(book, walletId, use) {
  const wallet = found(book.find('wallets', { account_id: book.accountId, id: walletId })[0], 'Wallet');
  checkWalletServes(wallet, use, book.now);
  const { id, label, network, address, memo, exchange, declaration } = wallet;
  return { name: label, reference: address, wallet: { id, network, address, memo, exchange, declaration } };
}

const newsOf = wallet => ({
  subject: 'A coin address was added',
  text: `Coins can be sent to ${wallet.label} (${describeAddress(wallet)}) from ${formatSydneyTime(wallet.usable_at)}. Any admin of the account can remove it.`,
});

/** Adding an address again gives the wallet that is already there, and does not shorten its wait. */
export async function addWallet(ctx, account, { approval, ...given }, { user, session }) {
  checkCanTransfer(account);
  checkAddress(given);
  await ctx.approvals.verify({ user, session, approval, subject: walletApproval(account.id, given) });
  const { label, network, address, memo = null, exchange = null } = given;
  const command = {
    account,
    load: walletRows(account.id),
    decide(book) {
      ctx.access.check(user, book.account, 'move');
      const listed = walletsOf(book, { network, address }).find(wallet => wallet.memo === memo);
      if (listed) return { wallet: listed };
      if (walletsOf(book).length >= MOST_WALLETS)
        throw new Refusal('too_many', `An account can have ${MOST_WALLETS} addresses. Remove one first.`);
      const wallet = book.insert('wallets', {
        account_id: account.id,
        label,
        network,
        address,
        memo,
        exchange,
        declaration: walletDeclaration(book.account),
        approved_by: user.id,
        created_at: book.now,
        usable_at: new Date(book.now.getTime() + DAY_MS),
      });
      const { subject: title, text: body } = newsOf(wallet);
      const link = pathTo.addresses({ account: account.id });
      ctx.notifications.write(book, { kind: 'wallet_added', title, body, link, concerns: 'move' });
      ctx.accounts.announce(book);
      return { wallet, isNew: true };
    },
  };
  const tell = ([{ wallet, isNew }]) => isNew && ctx.transfers.mailHolders(user, account, newsOf(wallet));
  return (await ctx.books.runTogether([command], tell))[0].wallet;
}

/** Also stops the wallet's transfers that have not gone to the provider. */
export function dropWallet(ctx, book, wallet) {
  book.update('wallets', wallet, { removed_at: book.now });
  for (const transfer of pendingWith(book)) {
    const move = moveOf(book, transfer);
    if (move.counterparty.wallet?.id === wallet.id && !move.lodged_at)
      failAndTell(ctx, book, transfer, 'Its address was removed.');
  }
  ctx.accounts.announce(book);
}

export const removeWallet = (ctx, { id, account }) =>
  ctx.books.run({
    account,
    load: walletRows(account.id),
    decide: book => walletsOf(book, { id }).forEach(wallet => dropWallet(ctx, book, wallet)),
  });
