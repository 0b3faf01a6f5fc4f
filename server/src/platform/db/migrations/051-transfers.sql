CREATE TABLE deposit_references (
  account_id uuid PRIMARY KEY REFERENCES accounts,
  reference text NOT NULL UNIQUE
);

CREATE TABLE bank_accounts (
  id uuid PRIMARY KEY,
  seq bigserial NOT NULL,
  account_id uuid NOT NULL REFERENCES accounts,
  user_id uuid NOT NULL,
  currency text NOT NULL CHECK (currency IN ('AUD', 'USD')),
  -- These three are null once the user has been erased. The code is a BSB for AUD and a SWIFT code for USD.
  holder_name text,
  bank_code text,
  number text,
  status text NOT NULL CHECK (status IN ('pending', 'verified', 'rejected', 'removed')),
  rejection text,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON bank_accounts (account_id);
CREATE INDEX ON bank_accounts (status, seq);

CREATE TABLE payment_batches (
  id uuid PRIMARY KEY,
  seq bigserial NOT NULL,
  currency text NOT NULL,
  count integer NOT NULL,
  total numeric(18, 2) NOT NULL,
  pay_date date NOT NULL,
  created_by text NOT NULL,
  created_at timestamptz NOT NULL
);

CREATE TABLE transfers (
  id uuid PRIMARY KEY,
  seq bigserial NOT NULL,
  account_id uuid NOT NULL REFERENCES accounts,
  user_id uuid NOT NULL,
  kind text NOT NULL CHECK (kind IN ('deposit', 'withdraw', 'fx')),
  method text CHECK (method IN ('bank', 'card')),
  amount numeric(18, 2) NOT NULL CHECK (amount > 0),
  currency text NOT NULL CHECK (currency IN ('AUD', 'USD')),
  status text NOT NULL CHECK (status IN ('pending', 'done', 'failed')),
  failure_reason text,
  to_amount numeric(18, 2),
  to_currency text,
  fee numeric(18, 2),
  fx_rate numeric,
  bank_account_id uuid REFERENCES bank_accounts,
  batch_id uuid REFERENCES payment_batches DEFERRABLE INITIALLY DEFERRED,
  created_at timestamptz NOT NULL,
  ended_at timestamptz
);
CREATE INDEX ON transfers (account_id, seq);
CREATE INDEX ON transfers (kind, seq) WHERE status = 'pending';
CREATE INDEX ON transfers (batch_id) WHERE batch_id IS NOT NULL;

-- Every credit that a bank statement has shown. A 'matched' one has its account and is about to be credited.
CREATE TABLE bank_credits (
  id uuid PRIMARY KEY,
  seq bigserial NOT NULL,
  likeness text NOT NULL,
  currency text NOT NULL,
  date date NOT NULL,
  amount numeric(18, 2) NOT NULL CHECK (amount > 0),
  balance numeric,
  narrative text,
  status text NOT NULL CHECK (status IN ('matched', 'credited', 'unmatched', 'dismissed')),
  reason text,
  account_id uuid REFERENCES accounts,
  user_id uuid,
  imported_at timestamptz NOT NULL
);
CREATE INDEX ON bank_credits (likeness);
CREATE INDEX ON bank_credits (status, seq);
CREATE INDEX ON bank_credits (account_id);
