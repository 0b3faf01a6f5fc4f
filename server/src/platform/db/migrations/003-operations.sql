CREATE TABLE halts (
  scope text,
  -- Who halted it, so that the feed or a finished split never lifts an operator's halt.
  source text,
  reason text NOT NULL,
  at timestamptz NOT NULL,
  PRIMARY KEY (scope, source)
);

CREATE TABLE market_closures (
  market text,
  date date,
  reason text NOT NULL,
  PRIMARY KEY (market, date)
);

CREATE TABLE exceptions (
  id uuid PRIMARY KEY,
  seq bigserial NOT NULL UNIQUE,
  key text UNIQUE,
  kind text NOT NULL,
  message text NOT NULL,
  account_id uuid,
  order_id uuid,
  detail jsonb,
  raised_at timestamptz NOT NULL,
  resolved_at timestamptz,
  resolved_by text,
  resolution text
);
CREATE INDEX ON exceptions (seq) WHERE resolved_at IS NULL;

CREATE TABLE corporate_actions (
  id uuid PRIMARY KEY,
  seq bigserial NOT NULL,
  kind text NOT NULL CHECK (kind IN ('split', 'symbol_change', 'delisting', 'dividend', 'distribution')),
  symbol text NOT NULL,
  date date NOT NULL,
  terms jsonb NOT NULL,
  due_at timestamptz NOT NULL,
  applied_at timestamptz,
  UNIQUE (kind, symbol, date)
);

CREATE TABLE income (
  id uuid PRIMARY KEY,
  account_id uuid NOT NULL REFERENCES accounts,
  action_id uuid NOT NULL REFERENCES corporate_actions,
  kind text NOT NULL,
  symbol text NOT NULL,
  qty numeric(28, 8) NOT NULL,
  per_unit numeric(28, 10) NOT NULL,
  currency text NOT NULL,
  gross numeric(18, 2) NOT NULL,
  withheld numeric(18, 2) NOT NULL,
  fx_rate numeric,
  gross_aud numeric(18, 2) NOT NULL,
  withheld_aud numeric(18, 2) NOT NULL,
  franked_aud numeric(18, 2) NOT NULL,
  franking_credit_aud numeric(18, 2) NOT NULL,
  ex_date date NOT NULL,
  paid_at timestamptz NOT NULL
);
CREATE INDEX ON income (account_id, paid_at);
