CREATE TABLE authenticators (
  user_id uuid PRIMARY KEY REFERENCES users,
  sealed_key bytea NOT NULL,
  -- The session that was shown the key. No other can finish adding it.
  begun_in text NOT NULL,
  -- The 30-second step of the last code that was accepted. None up to it works again.
  last_step integer NOT NULL,
  -- Null until a first code has shown that the app holds the key.
  added_at timestamptz
);

CREATE TABLE recovery_codes (
  user_id uuid NOT NULL REFERENCES users,
  digest text NOT NULL,
  PRIMARY KEY (user_id, digest)
);
