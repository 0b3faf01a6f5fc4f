CREATE TABLE recoveries (
  id uuid PRIMARY KEY,
  seq bigserial NOT NULL UNIQUE,
  user_id uuid NOT NULL REFERENCES users,
  email text NOT NULL,
  removes_authenticator boolean NOT NULL,
  is_taken_over boolean NOT NULL,
  status text NOT NULL CHECK (status IN ('pending', 'approved', 'completed', 'cancelled', 'expired')),
  checks jsonb NOT NULL,
  created_at timestamptz NOT NULL,
  ready_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL,
  ended_at timestamptz
);
CREATE INDEX ON recoveries (user_id);
CREATE UNIQUE INDEX ON recoveries (user_id) WHERE ended_at IS NULL;
CREATE UNIQUE INDEX ON recoveries (email) WHERE ended_at IS NULL;
