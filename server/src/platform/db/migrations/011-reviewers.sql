CREATE TABLE reviewers (
  id uuid PRIMARY KEY,
  email text NOT NULL UNIQUE,
  password_hash text NOT NULL,
  created_at timestamptz NOT NULL
);

CREATE TABLE reviewer_sessions (
  digest text PRIMARY KEY,
  reviewer_id uuid NOT NULL REFERENCES reviewers ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);
