/** Has the corporate actions since `tradedAt` worked out again for a holding. */
export function notePastTrade(book, symbol, tradedAt) {
  book.insert('changed_trades', { account_id: book.accountId, symbol, traded_at: tradedAt });
}
