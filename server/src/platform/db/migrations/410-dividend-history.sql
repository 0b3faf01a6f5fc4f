-- A row with an action is a payment as an operator confirmed it. One without was imported, and pays nobody.
CREATE TABLE dividends (
  id uuid PRIMARY KEY,
  action_id uuid UNIQUE REFERENCES corporate_actions ON DELETE CASCADE,
  symbol text NOT NULL,
  ex_date date NOT NULL,
  is_special boolean NOT NULL,
  pay_date date,
  amount numeric NOT NULL,
  franked_pct numeric,
  franking_credit numeric,
  source text,
  saved_at bigint
);
CREATE INDEX ON dividends (symbol);
CREATE UNIQUE INDEX ON dividends (symbol, ex_date, is_special) WHERE action_id IS NULL;

-- Splits by today's symbol. Those in price_splits stay with the prices of the symbol that they were made in.
CREATE TABLE unit_changes (
  id uuid PRIMARY KEY,
  symbol text NOT NULL,
  date date NOT NULL,
  ratio jsonb NOT NULL
);

CREATE TEMPORARY TABLE renamed_actions ON COMMIT DROP AS
SELECT action.*, (
  WITH RECURSIVE names AS (
    SELECT action.symbol, action.applied_at, action.seq
    UNION ALL SELECT renamed.* FROM names, LATERAL (
      SELECT terms ->> 'new_symbol', applied_at, seq FROM corporate_actions
      WHERE kind = 'symbol_change' AND symbol = names.symbol AND (applied_at, seq) > (names.applied_at, names.seq)
      ORDER BY applied_at, seq LIMIT 1) renamed)
  SELECT symbol FROM names ORDER BY applied_at DESC, seq DESC LIMIT 1) AS symbol_now
FROM corporate_actions action WHERE reversal_reason IS NULL;

INSERT INTO dividends (id, action_id, symbol, ex_date, is_special, pay_date, amount, franked_pct)
SELECT id, id, symbol_now, date, is_special, (due_at AT TIME ZONE 'Australia/Sydney')::date,
  (terms ->> 'amount')::numeric, (terms ->> 'franked_pct')::numeric
FROM renamed_actions WHERE kind IN ('dividend', 'distribution');

INSERT INTO unit_changes
SELECT id, symbol_now, date, terms -> 'ratio' FROM renamed_actions WHERE kind = 'split' AND applied_at IS NOT NULL;
