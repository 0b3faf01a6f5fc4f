CREATE TABLE instruments (
  symbol text PRIMARY KEY,
  market text NOT NULL CHECK (market IN ('ASX', 'US', 'CRYPTO')),
  class text NOT NULL CHECK (class IN ('share', 'etf', 'option', 'crypto')),
  name text NOT NULL,
  currency text NOT NULL CHECK (currency IN ('AUD', 'USD')),
  underlying text,
  expiry date,
  strike numeric,
  "right" text CHECK ("right" IN ('call', 'put')),
  multiplier integer NOT NULL CHECK (multiplier > 0),
  state text NOT NULL CHECK (state IN ('active', 'delisted')),
  leveraged boolean NOT NULL,
  sample boolean NOT NULL,
  sector text,
  popularity integer NOT NULL,
  revision integer NOT NULL
);

CREATE TABLE daily_prices (
  symbol text,
  date date,
  open numeric,
  high numeric,
  low numeric,
  close numeric NOT NULL CHECK (close > 0),
  volume numeric,
  source text NOT NULL,
  -- The last day in the file that gave this row, and when that file was saved, in milliseconds. The later file wins.
  as_of date,
  saved_at bigint,
  PRIMARY KEY (symbol, date)
);
