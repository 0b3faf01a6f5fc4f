/**
 * The house's side of each ledger entry. The books take no other, and `atBank` says how the day's close finds its cash:
 * - `lines`: each deposit and payment batch is a line of the bank's statement
 * - `settlement`: one net payment to or from the venue for each settlement date
 * - `uncleared` and `income`: someone else collects it and pays it over in lumps
 * - `house`: it is the house's own, until the house moves it
 */
export const HOUSE_ACCOUNTS = {
  bank: { label: 'Deposits and withdrawals', atBank: 'lines' },
  us_broker: { label: 'US broker', atBank: 'settlement', isTrading: true },
  asx_broker: { label: 'ASX broker', atBank: 'settlement', isTrading: true },
  crypto_provider: { label: 'Crypto provider', atBank: 'settlement', isTrading: true },
  cards: { label: 'Card deposits', atBank: 'uncleared' },
  debit: { label: 'Direct debits', atBank: 'uncleared' },
  issuers: { label: 'Dividends and other payments by issuers', atBank: 'income' },
  brokerage: { label: 'Brokerage', atBank: 'house', isTrading: true },
  crypto_spread: { label: 'Crypto spread', atBank: 'house', isTrading: true },
  fx_fees: { label: 'FX fees', atBank: 'house', isTrading: true },
  fx_desk: { label: 'Currency converted for customers', atBank: 'house', isTrading: true },
  regulators: { label: 'Regulatory fees to pass on', atBank: 'house', isTrading: true },
  tax_withheld: { label: 'Tax withheld to pass on', atBank: 'house' },
  yield: { label: 'Yield paid', atBank: 'house' },
  write_offs: { label: 'Write-offs and goodwill', atBank: 'house' },
};
