CREATE TABLE stops (
  id uuid PRIMARY KEY,
  seq bigserial NOT NULL,
  account_id uuid NOT NULL REFERENCES accounts,
  user_id uuid NOT NULL,
  approved_by uuid NOT NULL,
  edit_id uuid,
  symbol text NOT NULL,
  state text NOT NULL CHECK (state IN ('armed', 'triggered', 'cancelled')),
  qty numeric(28, 8) NOT NULL CHECK (qty > 0),
  held numeric(28, 8) NOT NULL CHECK (held >= 0),
  -- While a trail is armed, this and high_price lag behind trail_highs.
  stop_price numeric(28, 10) NOT NULL,
  trail_pct numeric(4, 2) CHECK (trail_pct > 0),
  trail_number bigint,
  high_price numeric,
  limit_price numeric(28, 10),
  target_price numeric(28, 10),
  -- When its terms were last set, and the last price then.
  armed_at timestamptz NOT NULL,
  armed_price numeric NOT NULL,
  order_id uuid REFERENCES orders,
  is_selling boolean NOT NULL,
  resends integer NOT NULL,
  -- When its holder was last told that an open buy of theirs keeps it from selling.
  blocked_at timestamptz,
  -- The latest restore after which its holder was asked to check it.
  restore_number bigint,
  outcome text,
  created_at timestamptz NOT NULL,
  remind_at timestamptz,
  expires_at timestamptz NOT NULL,
  ended_at timestamptz,

  CONSTRAINT sells_only_when_triggered CHECK ((state = 'triggered') = (order_id IS NOT NULL))
);
CREATE INDEX ON stops (account_id, seq);
CREATE INDEX ON stops (symbol, stop_price) WHERE state = 'armed' AND trail_pct IS NULL;
CREATE INDEX ON stops (symbol, target_price) WHERE state = 'armed' AND target_price IS NOT NULL;
CREATE INDEX ON stops (symbol, trail_number, trail_pct) WHERE state = 'armed' AND trail_number IS NOT NULL;
CREATE INDEX ON stops ((coalesce(remind_at, expires_at))) WHERE state = 'armed';
CREATE INDEX ON stops (symbol) WHERE is_selling;

-- Trails are numbered as they are set. Neighbours that have reached the same high share it from then on, so a new
-- high writes one row however many stops follow it.
CREATE SEQUENCE trail_numbers;
CREATE TABLE trail_highs (
  symbol text,
  first_number bigint,
  last_number bigint NOT NULL,
  high numeric NOT NULL,
  -- At most the smallest percentage among its armed stops.
  tightest_pct numeric(4, 2) NOT NULL,
  since timestamptz NOT NULL,
  PRIMARY KEY (symbol, first_number)
);
CREATE INDEX ON trail_highs (symbol, high);
CREATE INDEX ON trail_highs (symbol, (high * (100 - tightest_pct) * 0.01));

CREATE TABLE stop_events (
  id bigserial,
  stop_id uuid NOT NULL REFERENCES stops,
  kind text NOT NULL,
  message text NOT NULL,
  at timestamptz NOT NULL,
  PRIMARY KEY (stop_id, id)
);
