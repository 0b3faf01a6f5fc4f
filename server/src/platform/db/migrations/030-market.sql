-- The last quote that was known on each Sydney day.
CREATE TABLE stored_quotes (
  symbol text,
  date date,
  quote jsonb NOT NULL,
  source text NOT NULL,
  PRIMARY KEY (symbol, date)
);

CREATE TABLE tick_candles (
  symbol text,
  span text CHECK (span IN ('1m', '1h', '1D')),
  ts timestamptz,
  open numeric NOT NULL,
  high numeric NOT NULL,
  low numeric NOT NULL,
  close numeric NOT NULL,
  volume numeric NOT NULL,
  PRIMARY KEY (symbol, span, ts)
);
CREATE INDEX ON tick_candles (span, ts);

CREATE TABLE closing_prices (
  symbol text,
  date date,
  price numeric NOT NULL,
  source text NOT NULL,
  at timestamptz NOT NULL,
  PRIMARY KEY (symbol, date)
);
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON closing_prices EXECUTE FUNCTION refuse_change();

-- Days whose closing prices have been taken, including those for which none was known.
CREATE TABLE closed_days (
  date date PRIMARY KEY
);

CREATE TABLE watchlists (
  user_id uuid PRIMARY KEY REFERENCES users,
  symbols jsonb NOT NULL
);
