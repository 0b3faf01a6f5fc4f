-- Trades that were reported late, corrected or busted, until the payments since have been worked out again.
CREATE TABLE changed_trades (
  id uuid PRIMARY KEY,
  account_id uuid NOT NULL REFERENCES accounts,
  symbol text NOT NULL,
  traded_at timestamptz NOT NULL
);
