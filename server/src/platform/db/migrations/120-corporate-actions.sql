-- A reversal has begun once it has a reason, and is complete at reversed_at.
ALTER TABLE corporate_actions
  ADD COLUMN is_special boolean NOT NULL DEFAULT false,
  ADD COLUMN reversal_reason text,
  ADD COLUMN reversed_at timestamptz,
  DROP CONSTRAINT corporate_actions_kind_symbol_date_key;
CREATE UNIQUE INDEX ON corporate_actions (kind, symbol, date, is_special) WHERE reversed_at IS NULL;

ALTER TABLE income ADD COLUMN reversed_at timestamptz;
CREATE INDEX ON income (action_id);

-- What is needed to tell a price from before a split: the last price then, in new units, and when the next one came.
CREATE TABLE price_splits (
  action_id uuid PRIMARY KEY REFERENCES corporate_actions,
  symbol text NOT NULL,
  date date NOT NULL,
  ratio jsonb NOT NULL,
  price numeric NOT NULL,
  effective_at timestamptz NOT NULL,
  applied_at timestamptz NOT NULL,
  repriced_at timestamptz
);
CREATE INDEX ON price_splits (symbol);

INSERT INTO price_splits
SELECT id, symbol, date, terms -> 'ratio', price, applied_at, applied_at,
  CASE WHEN price IS DISTINCT FROM (
    SELECT round((quote ->> 'last')::numeric * (terms #>> '{ratio,from}')::numeric / (terms #>> '{ratio,to}')::numeric, 10)
    FROM stored_quotes WHERE symbol = action.symbol ORDER BY date DESC LIMIT 1
  ) THEN applied_at END
FROM corporate_actions action, LATERAL (SELECT (terms ->> 'price')::numeric AS price) fixed
WHERE kind = 'split' AND applied_at IS NOT NULL;

-- Closing prices in the units that were held as each day ended, which differ from a split until the next trade.
CREATE VIEW valuing_prices AS
SELECT symbol, date, source, at, coalesce((
  SELECT trim_scale(rescaled) FROM price_splits split,
    LATERAL (SELECT round(closing.price * (ratio ->> 'from')::numeric / (ratio ->> 'to')::numeric, 10) AS rescaled,
      (closing.date + 1)::timestamp AT TIME ZONE 'Australia/Sydney' AS ended_at) day
  WHERE split.symbol = closing.symbol AND effective_at < ended_at AND CASE
    WHEN closing.date <= split.date THEN abs(rescaled - split.price) < abs(closing.price - split.price)
    ELSE rescaled = split.price AND coalesce(repriced_at >= ended_at, true) END
  ORDER BY effective_at LIMIT 1
), price) AS price
FROM closing_prices closing;

-- A US date begins at 20:00 in New York on the weekday before, for actions that are still to come.
CREATE TEMPORARY TABLE starts ON COMMIT DROP AS
SELECT id, kind,
  (date - CASE extract(isodow FROM date) WHEN 1 THEN 3 WHEN 7 THEN 2 ELSE 1 END + time '20:00') AT TIME ZONE 'America/New_York' AS at
FROM corporate_actions
WHERE applied_at IS NULL AND symbol NOT LIKE '%.AX' AND coalesce(terms -> 'trades_from', terms -> 'entitled_before') IS NOT NULL;
UPDATE corporate_actions action SET due_at = starts.at FROM starts WHERE starts.id = action.id AND starts.kind = 'split';
UPDATE halts SET at = starts.at FROM starts WHERE source = 'action ' || starts.id AND starts.kind = 'split';
UPDATE corporate_actions action SET terms = terms || jsonb_build_object('entitled_before', starts.at)
FROM starts WHERE starts.id = action.id AND starts.kind IN ('dividend', 'distribution');
