-- Days are owed a sign-off from the one on which a server first starts with this table.
CREATE TABLE first_day (
  only_row boolean PRIMARY KEY CHECK (only_row),
  date date NOT NULL
);

CREATE TABLE audits (
  id bigserial PRIMARY KEY,
  problem_count integer NOT NULL,
  message text NOT NULL,
  created_at timestamptz NOT NULL
);

-- A day that comes back is signed again, and its earlier sign-offs stay.
CREATE TABLE sign_offs (
  id bigserial PRIMARY KEY,
  date date NOT NULL,
  starts_at timestamptz NOT NULL,
  midnight_at timestamptz NOT NULL,
  ends_at timestamptz NOT NULL,
  late_entries integer NOT NULL,
  checks jsonb NOT NULL,
  note text,
  actor text NOT NULL,
  signed_at timestamptz NOT NULL
);
CREATE INDEX ON sign_offs (date);

CREATE INDEX ledger_by_time ON ledger_entries (effective_at);
CREATE INDEX ledger_booked_late ON ledger_entries (effective_at)
  WHERE date_trunc('hour', at AT TIME ZONE 'UTC') > effective_at AT TIME ZONE 'UTC';
