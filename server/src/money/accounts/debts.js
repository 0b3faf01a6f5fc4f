import { formatMoney, formatQty } from '#core/format';
import { CURRENCIES, dec } from '#core/money';

function debtsOf(book, symbol) {
  const cash = CURRENCIES.map(currency => book.cash(currency)).filter(({ available }) => dec(available).lt(0));
  const units = symbol ? book.freeUnits(symbol) : dec(0);
  return [
    ...cash.map(({ available, currency }) => formatMoney(dec(available).neg(), currency)),
    ...(units.lt(0) ? [`${formatQty(units.neg())} ${symbol}`] : []),
  ];
}

/**
 * For a command that may overdraw: cash, or units of `symbol`, below zero are a debt, which restricts the account.
 * Operations read its `cause` and the fields `about` it, and the customer its `explanation`. Gives what is owed, if anything.
 */
export function recordDebt(ctx, book, { symbol, cause, about, explanation, link }) {
  const owed = debtsOf(book, symbol).join(' and ');
  if (!owed) return null;
  if (book.account.state === 'active') ctx.accounts.change(book, { state: 'restricted', state_reason: `Owes ${owed}` });
  const message = `The account owes ${owed} after ${cause}, and is ${book.account.state}.`;
  ctx.exceptions.write(book, { ...about, kind: 'debt', message });
  ctx.notifications.write(book, {
    kind: 'account_restricted',
    title: `Your account is short ${owed}`,
    body: `${explanation} The account is restricted until the shortfall is settled. Please contact us.`,
    link,
  });
  return owed;
}
