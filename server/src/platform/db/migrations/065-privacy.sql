CREATE TABLE deletion_requests (
  user_id uuid PRIMARY KEY REFERENCES users,
  seq bigserial NOT NULL UNIQUE,
  -- The user's status to go back to if the request is withdrawn.
  earlier_status text NOT NULL,
  requested_at timestamptz NOT NULL,
  completed_at timestamptz,
  completed_by text
);

-- All that still says who a deleted user was. No route reads it.
CREATE TABLE retained_records (
  user_id uuid PRIMARY KEY REFERENCES users,
  -- A keyed digest, so that a lawful request can find the record by e-mail address.
  email_digest text NOT NULL,
  sealed bytea NOT NULL,
  purge_at timestamptz NOT NULL
);
CREATE INDEX ON retained_records (purge_at);
