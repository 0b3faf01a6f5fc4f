-- What is to become of some expiring contracts. Until it is settled it holds them, and an exercise also holds the
-- cash or shares that it needs.
CREATE TABLE option_exercises (
  id uuid PRIMARY KEY,
  account_id uuid NOT NULL REFERENCES accounts,
  user_id uuid NOT NULL,
  symbol text NOT NULL,
  underlying text NOT NULL,
  venue text NOT NULL,
  kind text NOT NULL CHECK (kind IN ('exercise', 'lapse')),
  qty numeric(28, 8) NOT NULL CHECK (qty > 0),
  held_cash numeric(18, 2) NOT NULL,
  held_shares numeric(28, 8) NOT NULL,
  due_at timestamptz NOT NULL,
  sent_at timestamptz,
  task_id uuid,
  exercised_qty numeric(28, 8),
  settled_at timestamptz
);
CREATE INDEX ON option_exercises (account_id);
CREATE INDEX ON option_exercises (due_at) WHERE settled_at IS NULL;
CREATE INDEX ON instruments (underlying, expiry) WHERE underlying IS NOT NULL;
