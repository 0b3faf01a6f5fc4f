import { accountName } from '#core/accounts';
import { CURRENCIES, dec } from '#core/money';
import { pathTo } from '#core/paths';
import { closedButNotEmpty } from './sql.js';

function reopen(ctx, book) {
  if (!book.account.closed_at) return;
  const owes = CURRENCIES.some(currency => dec(book.cash(currency).available).lt(0));
  const standing = owes ? { state: 'restricted', state_reason: 'Owes money after closing' } : { state: 'active' };
  ctx.accounts.change(book, { ...standing, closed_at: null });
  ctx.notifications.write(book, {
    concerns: 'manage',
    kind: 'account_reopened',
    title: `${accountName(book.account)} account is open again`,
    body: owes
      ? 'A payment or trade was reversed after it closed, and it owes money. Activity has the details.'
      : 'Money or units reached it after it closed. Take them out, and you can close it again.',
    link: pathTo.cash({ account: book.accountId }),
  });
}

/** A late dividend, a returned payment or a bust opens a closed account again, so that its holder can deal with it. */
export async function reopenAccounts(ctx) {
  const accounts = await closedButNotEmpty(ctx.db);
  return (await Promise.all(accounts.map(account => ctx.books.run({ account, decide: book => reopen(ctx, book) }))))
    .length;
}
