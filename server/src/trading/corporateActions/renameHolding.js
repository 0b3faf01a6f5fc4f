import { historyRows, positionRows, rename } from '#money/books';

// Past orders follow their holding, so that a later correction of one still finds it.
const FOLLOWERS = ['orders', 'changed_trades'];

export const renameRows = (accountId, symbol, newSymbol) => [
  ...historyRows(accountId, symbol),
  ...positionRows(accountId, newSymbol),
  ...FOLLOWERS.map(from => ({ from, by: { account_id: accountId, symbol } })),
];

export function renameHolding(book, symbol, newSymbol, entry) {
  rename(book, symbol, newSymbol, entry);
  for (const table of FOLLOWERS) {
    for (const row of book.find(table, { account_id: book.accountId, symbol }))
      book.update(table, row, { symbol: newSymbol });
  }
}
