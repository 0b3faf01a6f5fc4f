CREATE TABLE order_drafts (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users,
  terms jsonb NOT NULL,
  is_withdrawn boolean NOT NULL,
  stored_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE orders (
  id uuid PRIMARY KEY,
  seq bigserial NOT NULL,
  account_id uuid NOT NULL REFERENCES accounts,
  user_id uuid NOT NULL,
  symbol text NOT NULL,
  side text NOT NULL CHECK (side IN ('buy', 'sell')),
  type text NOT NULL CHECK (type IN ('market', 'limit')),
  qty numeric(28, 8) NOT NULL,
  notional numeric(18, 2),
  limit_price numeric(28, 10),
  tif text NOT NULL CHECK (tif IN ('day', 'gtc')),
  status text NOT NULL
    CHECK (status IN ('submitted', 'working', 'partially_filled', 'filled', 'cancelled', 'rejected')),
  source text NOT NULL CHECK (source IN ('manual', 'autoinvest', 'diy')),
  source_id uuid,
  pay_currency text NOT NULL,
  protection_price numeric(28, 10),
  estimate jsonb NOT NULL,
  max_total numeric(18, 2) NOT NULL,
  fingerprint text,
  -- Cash in the pay currency for a buy, units for a sale.
  held numeric(28, 8) NOT NULL CHECK (held >= 0),

  filled_qty numeric(28, 8) NOT NULL,
  avg_price numeric(28, 10),
  cost numeric(18, 2) NOT NULL,
  spread numeric(18, 2) NOT NULL,
  brokerage numeric(18, 2) NOT NULL,
  fees numeric(18, 2) NOT NULL,
  fx_fee numeric(18, 2) NOT NULL,
  total numeric(18, 2) NOT NULL,
  pay_total numeric(18, 2) NOT NULL,

  venue text NOT NULL,
  venue_amount numeric(28, 10),
  venue_ending jsonb,
  parked_reports jsonb,
  is_deferred boolean NOT NULL,
  replaces_id uuid,
  replaced_by_id uuid,
  awaits_original boolean NOT NULL,
  cancel_cause text,
  is_cancel_refused boolean NOT NULL,
  reject_reason text,
  end_reason text,

  created_at timestamptz NOT NULL,
  submitted_at timestamptz NOT NULL,
  release_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL,
  -- The outbox: when the venue is next owed a message about this order.
  send_at timestamptz,
  sent_at timestamptz,
  unanswered_since timestamptz,
  cancel_requested_at timestamptz,
  ended_at timestamptz,
  revision integer NOT NULL,

  CONSTRAINT never_past_maximum CHECK (side = 'sell' OR pay_total <= max_total)
);
CREATE INDEX ON orders (account_id, seq);
CREATE INDEX ON orders (account_id, seq) WHERE ended_at IS NULL;
CREATE INDEX ON orders (account_id, seq) WHERE status = 'filled';
CREATE INDEX ON orders (account_id, seq) WHERE status IN ('cancelled', 'rejected');
CREATE INDEX ON orders (account_id, fingerprint, submitted_at) WHERE fingerprint IS NOT NULL;
CREATE INDEX ON orders (symbol, user_id, side) WHERE ended_at IS NULL;
CREATE INDEX ON orders (expires_at) WHERE ended_at IS NULL AND cancel_requested_at IS NULL;
CREATE INDEX ON orders (venue, (source <> 'manual'), send_at, seq) WHERE send_at IS NOT NULL;
CREATE INDEX ON orders (unanswered_since) WHERE unanswered_since IS NOT NULL;
CREATE INDEX ON orders (replaces_id) WHERE replaces_id IS NOT NULL;
CREATE INDEX ON orders (source_id) WHERE source_id IS NOT NULL;

CREATE TABLE fills (
  id uuid PRIMARY KEY,
  order_id uuid NOT NULL REFERENCES orders,
  number integer NOT NULL,
  -- The fill's own report, then each correction or bust of it, as [exec id, day].
  reports jsonb NOT NULL,
  is_busted boolean NOT NULL,
  qty numeric(28, 8) NOT NULL CHECK (qty > 0),
  first_qty numeric(28, 8) NOT NULL,
  price numeric(28, 10) NOT NULL,
  venue_price numeric(28, 10) NOT NULL,
  fx_rate numeric,
  cost numeric(18, 2) NOT NULL,
  spread numeric(18, 2) NOT NULL,
  brokerage numeric(18, 2) NOT NULL,
  fees numeric(18, 2) NOT NULL,
  fx_fee numeric(18, 2) NOT NULL,
  total numeric(18, 2) NOT NULL,
  pay_total numeric(18, 2) NOT NULL,
  total_aud numeric(18, 2) NOT NULL,
  ts timestamptz NOT NULL,
  settles_on date NOT NULL,
  UNIQUE (order_id, number)
);

CREATE TABLE order_events (
  id bigserial,
  order_id uuid NOT NULL REFERENCES orders,
  kind text NOT NULL,
  message text NOT NULL,
  at timestamptz NOT NULL,
  PRIMARY KEY (order_id, id)
);
