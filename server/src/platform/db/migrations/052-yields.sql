-- Accounts that earn yield, or are owed some. Every Sydney day before `accrued_until` has been accrued.
CREATE TABLE yield_accounts (
  account_id uuid PRIMARY KEY REFERENCES accounts,
  user_id uuid NOT NULL,
  accrued_until date NOT NULL
);
CREATE INDEX ON yield_accounts (accrued_until);

CREATE TABLE yield_days (
  account_id uuid,
  date date,
  currency text,
  balance numeric(18, 2) NOT NULL,
  rate_pct numeric NOT NULL,
  amount numeric(18, 4) NOT NULL,
  PRIMARY KEY (account_id, date, currency)
);
