-- Sessions from before this have no device. Each takes the one that it names when it next renews its tokens.
ALTER TABLE sessions ADD COLUMN device_digest text;

CREATE TABLE known_devices (
  user_id uuid NOT NULL REFERENCES users,
  digest text NOT NULL,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, digest)
);
CREATE INDEX ON known_devices (expires_at);
