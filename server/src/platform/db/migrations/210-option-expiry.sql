-- A claim is final once trading has ended. Before that it is cover: it holds cash or shares, but leaves its contracts
-- free to be sold.
ALTER TABLE option_exercises ADD is_final boolean NOT NULL DEFAULT true;

WITH cover AS (
  UPDATE option_exercises SET is_final = false
  WHERE kind = 'exercise' AND sent_at IS NULL AND task_id IS NULL AND settled_at IS NULL
  RETURNING account_id, symbol, qty
)
UPDATE positions SET held_qty = held_qty - freed.qty
FROM (SELECT account_id, symbol, sum(qty) AS qty FROM cover GROUP BY 1, 2) freed
WHERE (positions.account_id, positions.symbol) = (freed.account_id, freed.symbol);

-- Whether a holder has declined exercise, and the latest sale placed for them. A row goes when its holding does.
CREATE TABLE option_expiries (
  account_id uuid NOT NULL REFERENCES accounts,
  symbol text NOT NULL,
  user_id uuid NOT NULL,
  declined_at timestamptz,
  sale_id uuid,
  sale_tries integer NOT NULL,
  PRIMARY KEY (account_id, symbol)
);

-- The volatility that a contract's last price implied, when a split made it one that no feed quotes.
CREATE TABLE adjusted_options (
  symbol text PRIMARY KEY,
  volatility numeric
);

-- A task ends only when its outcome is booked.
UPDATE exceptions SET resolved_at = NULL, resolved_by = NULL, resolution = NULL,
  message = message || ' It was closed unbooked by ' || resolved_by || ': ' || resolution
WHERE resolved_at IS NOT NULL AND id IN (SELECT task_id FROM option_exercises WHERE settled_at IS NULL);
