-- Who last approved or resumed a plan.
ALTER TABLE plans ADD COLUMN approved_by uuid;
UPDATE plans SET approved_by = user_id;

-- What a holding's income is to do, or with no symbol the account's default. Like a plan, it is a source of runs.
CREATE TABLE reinvestments (
  id uuid PRIMARY KEY,
  account_id uuid NOT NULL REFERENCES accounts,
  user_id uuid NOT NULL,
  symbol text,
  -- Null while the holding follows the default.
  mode text CHECK (mode IN ('cash', 'reinvest', 'plan')),
  plan_id uuid REFERENCES plans,
  approved_by uuid,
  legs jsonb NOT NULL,
  carry jsonb NOT NULL,
  invested numeric(18, 2) NOT NULL,
  UNIQUE NULLS NOT DISTINCT (account_id, symbol)
);
CREATE INDEX ON reinvestments (plan_id) WHERE plan_id IS NOT NULL;

ALTER TABLE runs
  ADD COLUMN reinvestment_id uuid REFERENCES reinvestments,
  -- The part of its amount that came from dividends and distributions.
  ADD COLUMN income numeric(18, 2) NOT NULL DEFAULT 0,
  DROP CONSTRAINT runs_check,
  ADD CONSTRAINT one_source CHECK (num_nonnulls(plan_id, basket_id, reinvestment_id) = 1);

-- Payments that were made or taken back, and are yet to be looked at.
CREATE TABLE income_news (
  id bigserial PRIMARY KEY,
  income_id uuid NOT NULL,
  account_id uuid NOT NULL,
  is_reversal boolean NOT NULL
);

-- What has become of each payment that was not simply to be taken as cash.
CREATE TABLE income_uses (
  income_id uuid PRIMARY KEY REFERENCES income,
  seq bigserial NOT NULL,
  account_id uuid NOT NULL REFERENCES accounts,
  user_id uuid NOT NULL,
  reinvestment_id uuid NOT NULL REFERENCES reinvestments,
  ex_date date NOT NULL,
  mode text NOT NULL CHECK (mode IN ('reinvest', 'plan')),
  plan_id uuid REFERENCES plans,
  state text NOT NULL CHECK (state IN ('waiting', 'used', 'kept', 'reversed')),
  reason text,
  -- These two add up to the payment after tax.
  amount numeric(18, 2) NOT NULL,
  already_invested numeric(18, 2) NOT NULL,
  currency text NOT NULL,
  -- Of a reversed payment: what came out of the carry, and what it bought that no payment in its place has made up.
  uncarried numeric(18, 2) NOT NULL,
  uncovered numeric(18, 2) NOT NULL,
  conversion jsonb,
  run_id uuid REFERENCES runs,
  check_at timestamptz,
  gives_up_at timestamptz,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON income_uses (account_id, ex_date);
CREATE INDEX ON income_uses (check_at) WHERE check_at IS NOT NULL;
CREATE INDEX ON income_uses (plan_id) WHERE state = 'waiting';
