ALTER TABLE transfers
  DROP CONSTRAINT transfers_method_check,
  ADD CONSTRAINT transfers_method_check CHECK (method IN ('bank', 'card', 'debit')),
  ADD COLUMN clears_at timestamptz;

CREATE TABLE debit_requests (
  id uuid PRIMARY KEY,
  seq bigserial NOT NULL,
  account_id uuid NOT NULL REFERENCES accounts,
  user_id uuid NOT NULL,
  plan_id uuid NOT NULL REFERENCES plans,
  bank_account_id uuid NOT NULL REFERENCES bank_accounts,
  amount numeric(18, 2) NOT NULL CHECK (amount > 0),
  frequency text NOT NULL,
  end_date date,
  -- Null once the user has been erased.
  words text,
  approved_by uuid NOT NULL,
  created_at timestamptz NOT NULL,
  ended_at timestamptz,
  end_reason text,
  -- As they were when its debits were last reviewed: the plan's schedule, and the latest restore.
  plan_seen jsonb NOT NULL DEFAULT '{}',
  restore_seen bigint NOT NULL DEFAULT 0,
  check_at timestamptz
);
CREATE INDEX ON debit_requests (plan_id, seq);
CREATE INDEX ON debit_requests (account_id);
CREATE INDEX ON debit_requests (check_at) WHERE check_at IS NOT NULL;

CREATE TABLE debit_batches (
  id uuid PRIMARY KEY,
  seq bigserial NOT NULL,
  date date NOT NULL,
  created_by text NOT NULL,
  created_at timestamptz NOT NULL,
  downloaded_at timestamptz
);

-- A debit that is 'due' has been in no file, and is deleted if its run is called off. One that is 'withheld' may have
-- been in one, and enters no other. One that is paid shares its id with its transfer. One that was recorded by hand
-- after a restore has no request.
CREATE TABLE direct_debits (
  id uuid PRIMARY KEY,
  seq bigserial NOT NULL,
  account_id uuid NOT NULL REFERENCES accounts,
  user_id uuid NOT NULL,
  request_id uuid REFERENCES debit_requests DEFERRABLE INITIALLY DEFERRED,
  plan_id uuid REFERENCES plans,
  bank_account_id uuid REFERENCES bank_accounts,
  batch_id uuid REFERENCES debit_batches DEFERRABLE INITIALLY DEFERRED,
  due date,
  run_date date,
  date date NOT NULL,
  amount numeric(18, 2) NOT NULL CHECK (amount > 0),
  reference text NOT NULL,
  status text NOT NULL CHECK (status IN ('due', 'sent', 'withheld', 'paid', 'dishonoured')),
  reason text,
  sent_at timestamptz,
  paid_at timestamptz,
  dishonoured_at timestamptz,
  UNIQUE (plan_id, due) DEFERRABLE INITIALLY DEFERRED
);
CREATE INDEX ON direct_debits (account_id);
CREATE INDEX ON direct_debits (status, seq);
CREATE INDEX ON direct_debits (batch_id);
CREATE INDEX ON direct_debits (reference);
