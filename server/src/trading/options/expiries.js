export const expiryRows = accountId => [{ from: 'option_expiries', by: { account_id: accountId } }];

/** Whether the holder has declined exercise, and the sale placed for them, if either has happened. Needs `expiryRows`. */
export const expiryOf = (book, symbol) => book.get('option_expiries', { account_id: book.accountId, symbol });

export function noteExpiry(book, symbol, changes) {
  const row = expiryOf(book, symbol);
  if (row) book.update('option_expiries', row, changes);
  else
    book.insert('option_expiries', { account_id: book.accountId, user_id: book.account.user_id, symbol, ...changes });
}

export function moveExpiry(book, symbol, newSymbol) {
  const row = expiryOf(book, symbol);
  if (!row) return;
  book.remove('option_expiries', row);
  noteExpiry(book, newSymbol, { ...row, symbol: newSymbol });
}
