CREATE TABLE notifications (
  id uuid PRIMARY KEY,
  seq bigserial,
  user_id uuid NOT NULL REFERENCES users,
  account_id uuid REFERENCES accounts,
  key text,
  kind text NOT NULL,
  title text NOT NULL,
  body text NOT NULL,
  link text,
  created_at timestamptz NOT NULL,
  read_at timestamptz,
  shown_at timestamptz,
  -- Null once a device has shown it or it has been e-mailed.
  mail_due_at timestamptz
);
CREATE INDEX ON notifications (user_id, seq);
CREATE INDEX ON notifications (user_id) WHERE read_at IS NULL;
CREATE INDEX ON notifications (mail_due_at) WHERE mail_due_at IS NOT NULL;
CREATE UNIQUE INDEX ON notifications (user_id, key) WHERE key IS NOT NULL;
