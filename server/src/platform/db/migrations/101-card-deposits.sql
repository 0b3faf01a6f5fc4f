-- A deposit was credited at `paid_at`. One that is void has been reversed or turned away, and is never credited again.
ALTER TABLE transfers ADD COLUMN paid_at timestamptz, ADD COLUMN is_void boolean NOT NULL DEFAULT false;
CREATE INDEX ON transfers (user_id) WHERE method = 'card';

UPDATE transfers SET paid_at = credits.at, is_void = (status = 'failed')
FROM (SELECT ref_id, max(at) AS at FROM ledger_entries WHERE kind = 'deposit' AND amount > 0 GROUP BY ref_id) credits
WHERE ref_id = id AND kind = 'deposit';
