CREATE FUNCTION refuse_change() RETURNS trigger LANGUAGE plpgsql AS
'BEGIN RAISE EXCEPTION ''% is append-only'', TG_TABLE_NAME; END';

CREATE TABLE installation (
  kind text NOT NULL CHECK (kind IN ('sandbox', 'production')),
  secret_check text NOT NULL,
  only_row boolean PRIMARY KEY DEFAULT true CHECK (only_row)
);

CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

CREATE TABLE operations_log (
  id bigserial PRIMARY KEY,
  at timestamptz NOT NULL,
  actor text NOT NULL,
  action text NOT NULL,
  subject text,
  detail jsonb NOT NULL
);
CREATE INDEX ON operations_log (subject, id);
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON operations_log EXECUTE FUNCTION refuse_change();

CREATE TABLE users (
  id uuid PRIMARY KEY,
  -- Null once the user has been erased.
  email text UNIQUE,
  status text NOT NULL CHECK (status IN ('new', 'kyc_pending', 'verified', 'rejected', 'deletion_requested')),
  created_at timestamptz NOT NULL
);

CREATE TABLE accounts (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users,
  type text NOT NULL CHECK (type IN ('individual', 'smsf', 'trust', 'company', 'paper')),
  entity_name text,
  entity_reg_no text,
  state text NOT NULL CHECK (state IN ('pending_review', 'active', 'restricted', 'closed')),
  state_reason text,
  options_enabled boolean NOT NULL,
  crypto_enabled boolean NOT NULL,
  yield_enabled boolean NOT NULL,
  parcel_method text NOT NULL CHECK (parcel_method IN ('fifo', 'lifo', 'highest_cost')),
  created_at timestamptz NOT NULL
);
CREATE INDEX ON accounts (user_id);
CREATE UNIQUE INDEX one_paper_account ON accounts (user_id) WHERE type = 'paper';

CREATE TABLE cash_balances (
  account_id uuid REFERENCES accounts,
  currency text CHECK (currency IN ('AUD', 'USD')),
  available numeric(18, 2) NOT NULL,
  held numeric(18, 2) NOT NULL CHECK (held >= 0),
  accrued_yield numeric(18, 4) NOT NULL,
  paid_yield numeric(18, 2) NOT NULL,
  -- What was available as each Sydney day began, until yield has accrued on it. Holds are not in the ledger.
  openings jsonb NOT NULL,
  PRIMARY KEY (account_id, currency)
);

-- Each row is both sides of an entry: `amount` goes to the customer's account and comes from the house's `contra`.
CREATE TABLE ledger_entries (
  id bigserial PRIMARY KEY,
  account_id uuid NOT NULL REFERENCES accounts,
  contra text NOT NULL,
  asset text NOT NULL,
  -- USD is also the ticker of a fund.
  is_cash boolean NOT NULL,
  amount numeric(28, 8) NOT NULL CHECK (amount <> 0),
  balance numeric(28, 8) NOT NULL,
  kind text NOT NULL,
  description text NOT NULL,
  ref_id uuid,
  at timestamptz NOT NULL,
  effective_at timestamptz NOT NULL,
  settles_at timestamptz
);
CREATE INDEX ON ledger_entries (account_id, is_cash, id);
CREATE INDEX ON ledger_entries (account_id, asset, id);
CREATE INDEX ON ledger_entries (account_id, settles_at) WHERE settles_at IS NOT NULL;
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON ledger_entries EXECUTE FUNCTION refuse_change();

CREATE VIEW ledger_postings AS
  SELECT id, 'customer:' || account_id AS ledger_account, asset, is_cash, amount, at FROM ledger_entries
  UNION ALL
  SELECT id, contra, asset, is_cash, -amount, at FROM ledger_entries;

CREATE TABLE positions (
  account_id uuid REFERENCES accounts,
  symbol text,
  qty numeric(28, 8) NOT NULL,
  held_qty numeric(28, 8) NOT NULL CHECK (held_qty >= 0),
  cost numeric(28, 10) NOT NULL,
  last_seq integer NOT NULL,
  PRIMARY KEY (account_id, symbol)
);
CREATE INDEX ON positions (symbol);

CREATE TABLE movements (
  id uuid PRIMARY KEY,
  account_id uuid NOT NULL REFERENCES accounts,
  symbol text NOT NULL,
  seq integer NOT NULL,
  kind text NOT NULL CHECK (kind IN ('acquire', 'dispose', 'roll_over', 'split')),
  cause text NOT NULL,
  qty numeric(28, 8) NOT NULL,
  amount numeric(18, 2) NOT NULL,
  amount_aud numeric(18, 2) NOT NULL,
  fx_rate numeric,
  lot text,
  method text NOT NULL,
  ratio jsonb,
  ref_id uuid,
  at timestamptz NOT NULL
);
CREATE INDEX ON movements (account_id, symbol, seq);
CREATE INDEX ON movements (account_id, at);

CREATE TABLE parcels (
  id uuid PRIMARY KEY,
  account_id uuid NOT NULL REFERENCES accounts,
  symbol text NOT NULL,
  seq integer NOT NULL,
  lot text NOT NULL,
  acquired_at timestamptz NOT NULL,
  qty numeric(28, 8) NOT NULL CHECK (qty <> 0),
  cost_aud numeric(18, 2) NOT NULL
);
CREATE INDEX ON parcels (account_id, symbol);
CREATE INDEX ON parcels (account_id, symbol) WHERE qty < 0;
CREATE INDEX ON parcels (lot);

CREATE TABLE disposals (
  movement_id uuid,
  parcel_id uuid,
  account_id uuid NOT NULL REFERENCES accounts,
  symbol text NOT NULL,
  acquired_at timestamptz NOT NULL,
  disposed_at timestamptz NOT NULL,
  qty numeric(28, 8) NOT NULL,
  cost_aud numeric(18, 2) NOT NULL,
  proceeds_aud numeric(18, 2) NOT NULL,
  PRIMARY KEY (movement_id, parcel_id)
);
CREATE INDEX ON disposals (account_id, disposed_at);

CREATE TABLE command_keys (
  key text PRIMARY KEY,
  at timestamptz NOT NULL
);
