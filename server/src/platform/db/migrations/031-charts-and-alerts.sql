CREATE TABLE chart_layouts (
  user_id uuid REFERENCES users,
  symbol text,
  indicators jsonb NOT NULL CHECK (jsonb_array_length(indicators) <= 5),
  drawings jsonb NOT NULL,
  PRIMARY KEY (user_id, symbol)
);
CREATE INDEX ON chart_layouts (symbol);

CREATE TABLE alerts (
  id uuid PRIMARY KEY,
  seq bigserial,
  user_id uuid NOT NULL REFERENCES users,
  symbol text NOT NULL,
  direction text NOT NULL CHECK (direction IN ('above', 'below')),
  level numeric(28, 10) NOT NULL CHECK (level > 0),
  state text NOT NULL CHECK (state IN ('armed', 'fired')),
  created_at timestamptz NOT NULL,
  armed_at timestamptz NOT NULL,
  -- The last price before a split. A feed repeats it until the next trade, though the level is in new units.
  outdated_price numeric,
  fired_at timestamptz,
  fired_price numeric
);
CREATE INDEX ON alerts (user_id, seq);
CREATE INDEX ON alerts (symbol, state, direction, level);
