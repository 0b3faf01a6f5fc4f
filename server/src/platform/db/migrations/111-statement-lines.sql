ALTER TABLE bank_credits
  -- Money out that may take a deposit back. It is 'reversed' once a reviewer has booked it.
  ADD COLUMN is_debit boolean NOT NULL DEFAULT false,
  ADD COLUMN reverses_id uuid UNIQUE REFERENCES bank_credits,
  -- The bank's own id or time of day for the line, and a digest of the statement that first showed it.
  ADD COLUMN stamp text,
  ADD COLUMN statement text,
  DROP CONSTRAINT bank_credits_status_check,
  ADD CHECK (status IN ('matched', 'credited', 'unmatched', 'dismissed', 'reversed')),
  ADD CONSTRAINT debit_is_never_credited CHECK (NOT (is_debit AND status IN ('matched', 'credited')));
CREATE INDEX ON bank_credits (date);
