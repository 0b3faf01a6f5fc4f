CREATE TABLE mail_outbox (
  id bigserial PRIMARY KEY,
  message jsonb NOT NULL,
  attempts integer NOT NULL,
  due_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON mail_outbox (expires_at, id);

CREATE TABLE logins (
  user_id uuid PRIMARY KEY REFERENCES users,
  password_hash text NOT NULL,
  reset_at timestamptz
);

-- Both columns are keyed digests: the table shows neither who asked for a code nor the code.
CREATE TABLE one_time_codes (
  holder text PRIMARY KEY,
  digest text NOT NULL,
  tries integer NOT NULL,
  expires_at timestamptz NOT NULL
);

CREATE TABLE sessions (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users,
  name text NOT NULL,
  platform text,
  serial integer NOT NULL,
  previous_serial integer,
  retry_key text,
  created_at timestamptz NOT NULL,
  last_seen_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);
CREATE INDEX ON sessions (expires_at);

CREATE TABLE approval_keys (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users,
  method text NOT NULL CHECK (method IN ('device_key', 'passkey')),
  name text NOT NULL,
  public_key bytea NOT NULL,
  -- A phone's key ends with its sign-in. A passkey has none.
  session_id uuid UNIQUE REFERENCES sessions ON DELETE CASCADE,
  credential_id text UNIQUE,
  transports jsonb,
  counter bigint NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON approval_keys (user_id);

CREATE TABLE spent_challenges (
  challenge text PRIMARY KEY,
  expires_at timestamptz NOT NULL
);
