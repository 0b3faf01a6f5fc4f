-- Net capital losses made outside Brolga, by the year into which they are brought.
CREATE TABLE earlier_losses (
  account_id uuid REFERENCES accounts,
  year integer,
  amount numeric(18, 2) NOT NULL CHECK (amount >= 0),
  PRIMARY KEY (account_id, year)
);

CREATE TABLE report_links (
  id uuid PRIMARY KEY,
  account_id uuid NOT NULL REFERENCES accounts,
  user_id uuid NOT NULL REFERENCES users,
  label text NOT NULL,
  token_digest text NOT NULL UNIQUE,
  created_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL,
  revoked_at timestamptz
);
CREATE INDEX ON report_links (user_id);

CREATE TABLE report_link_uses (
  id bigserial,
  link_id uuid NOT NULL REFERENCES report_links ON DELETE CASCADE,
  at timestamptz NOT NULL,
  description text NOT NULL,
  address text NOT NULL,
  PRIMARY KEY (link_id, id)
);
