-- An account's running totals as a month ended, and that month's days. They follow from the books, so any row may be deleted.
CREATE TABLE performance_months (
  account_id uuid REFERENCES accounts,
  last_day date,
  -- It is right for the ledger up to this entry, and for the splits and symbol changes that `basis` names.
  entry_id bigint NOT NULL,
  basis text NOT NULL,
  tally jsonb NOT NULL,
  records jsonb NOT NULL,
  PRIMARY KEY (account_id, last_day)
);

CREATE INDEX cash_by_time ON ledger_entries (account_id, effective_at) WHERE is_cash;
CREATE INDEX ledger_landmarks ON ledger_entries (account_id, kind)
  WHERE kind IN ('split', 'symbol_change', 'paper_balance', 'paper_reset');
