CREATE TABLE crypto_declarations (
  account_id uuid REFERENCES accounts,
  date date,
  declared_at timestamptz NOT NULL,
  -- The very words that were declared, and the version of the risk warning that had been accepted.
  statements jsonb NOT NULL,
  warning_version text NOT NULL,
  PRIMARY KEY (account_id, date)
);

CREATE TABLE strategy_limits (
  account_id uuid PRIMARY KEY REFERENCES accounts,
  limit_pct numeric(5, 2) NOT NULL CHECK (limit_pct > 0 AND limit_pct <= 100),
  is_past boolean NOT NULL
);

CREATE TABLE provider_reconciliations (
  id uuid PRIMARY KEY,
  seq bigserial NOT NULL UNIQUE,
  as_at timestamptz NOT NULL,
  filename text NOT NULL,
  lines jsonb NOT NULL,
  actor text NOT NULL,
  created_at timestamptz NOT NULL
);
