CREATE TABLE plans (
  id uuid PRIMARY KEY,
  seq bigserial NOT NULL,
  account_id uuid NOT NULL REFERENCES accounts,
  user_id uuid NOT NULL,
  name text,
  legs jsonb NOT NULL,
  markets jsonb NOT NULL,
  amount numeric(18, 2) NOT NULL CHECK (amount > 0),
  currency text NOT NULL CHECK (currency IN ('AUD', 'USD')),
  frequency text NOT NULL CHECK (frequency IN ('weekly', 'fortnightly', 'monthly')),
  start_date date NOT NULL,
  end_date date,
  keep_to_targets boolean NOT NULL,
  state text NOT NULL CHECK (state IN ('active', 'paused')),

  carry jsonb NOT NULL,
  holdings jsonb NOT NULL,
  invested numeric(18, 2) NOT NULL,

  next_due date NOT NULL,
  skip_due date,
  last_run_on date,
  -- When the scheduler next looks at the plan. Null while it is paused, ended or deleted.
  check_at timestamptz,
  warn_at timestamptz,
  waiting_for text,
  waiting_until timestamptz,
  -- After a run that did not happen: 'awaiting_cash', then 'offered' once its owner has been told of Invest now.
  catch_up text,

  created_at timestamptz NOT NULL,
  deleted_at timestamptz
);
CREATE INDEX ON plans (account_id, seq);
CREATE INDEX ON plans (check_at) WHERE check_at IS NOT NULL;
CREATE INDEX ON plans (warn_at) WHERE warn_at IS NOT NULL;
CREATE INDEX ON plans (waiting_for) WHERE waiting_for IS NOT NULL;
CREATE INDEX ON plans (account_id) WHERE catch_up = 'awaiting_cash';

CREATE TABLE baskets (
  id uuid PRIMARY KEY,
  seq bigserial NOT NULL,
  account_id uuid NOT NULL REFERENCES accounts,
  user_id uuid NOT NULL,
  name text,
  legs jsonb NOT NULL,
  holdings jsonb NOT NULL,
  -- In AUD, whichever currency paid.
  invested numeric(18, 2) NOT NULL,
  created_at timestamptz NOT NULL,
  deleted_at timestamptz
);
CREATE INDEX ON baskets (account_id, seq);

-- A run's orders name it as their source_id.
CREATE TABLE runs (
  id uuid PRIMARY KEY,
  seq bigserial NOT NULL,
  account_id uuid NOT NULL,
  plan_id uuid REFERENCES plans,
  basket_id uuid REFERENCES baskets,
  -- The scheduled date before any move. Null for Invest now and for baskets.
  due date,
  date date NOT NULL,
  outcome text NOT NULL CHECK (outcome IN ('placed', 'skipped', 'missed')),
  reason text,
  amount numeric(18, 2) NOT NULL,
  currency text NOT NULL,
  legs jsonb NOT NULL,
  money_in_before numeric(18, 2),
  value_before numeric(18, 2),
  at timestamptz NOT NULL,
  finished_at timestamptz,
  CONSTRAINT one_run_per_due_date UNIQUE (plan_id, due),
  CHECK ((plan_id IS NULL) <> (basket_id IS NULL))
);
CREATE INDEX ON runs (account_id, seq);

-- Runs with an order that has ended and is yet to be counted.
CREATE TABLE unsettled_runs (
  id bigserial PRIMARY KEY,
  run_id uuid NOT NULL,
  user_id uuid NOT NULL
);
CREATE INDEX ON unsettled_runs (run_id);
