-- Each comparison of the books with a statement. The subject is a venue or, for the bank, a currency.
CREATE TABLE reconciliations (
  id uuid PRIMARY KEY,
  seq bigserial NOT NULL UNIQUE,
  kind text NOT NULL CHECK (kind IN ('trades', 'holdings', 'bank')),
  subject text NOT NULL,
  date date NOT NULL,
  basis text CHECK (basis IN ('trade', 'settlement')),
  as_at timestamptz NOT NULL,
  compared integer NOT NULL,
  difference_count integer NOT NULL,
  differences jsonb NOT NULL,
  notes jsonb NOT NULL,
  lines jsonb NOT NULL,
  bank jsonb,
  filename text NOT NULL,
  actor text NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON reconciliations (date);

INSERT INTO reconciliations
SELECT id, seq, 'holdings', 'crypto_provider', ((as_at - interval '1 ms') AT TIME ZONE 'Australia/Sydney')::date, 'trade', as_at,
  jsonb_array_length(lines), (SELECT count(*) FROM jsonb_array_elements(lines) line WHERE line ->> 'difference' <> '0'),
  '[]', '[]', (SELECT jsonb_agg(line || '{"house_qty": "0"}') FROM jsonb_array_elements(lines) line), NULL,
  filename, actor, created_at
FROM provider_reconciliations;
SELECT setval('reconciliations_seq_seq', max(seq)) FROM reconciliations;
DROP TABLE provider_reconciliations;

UPDATE exceptions SET detail = detail || jsonb_build_object(
  'check', 'holdings crypto_provider', 'date', reconciliations.date, 'last_date', '9999-12-31',
  'identity', (detail ->> 'symbol') || ' ' || (detail ->> 'difference'))
FROM reconciliations
WHERE exceptions.kind = 'provider_holdings' AND resolved_at IS NULL AND reconciliations.id::text = detail ->> 'reconciliation_id';

-- Every line of the statements that were reconciled. A customer's line keeps no narrative.
CREATE TABLE bank_lines (
  id uuid PRIMARY KEY,
  seq bigserial NOT NULL UNIQUE,
  likeness text NOT NULL UNIQUE,
  currency text NOT NULL,
  date date NOT NULL,
  amount numeric(18, 2) NOT NULL,
  narrative text,
  reference text,
  -- What a reviewer filed it under, and whether lines that are worded like it go there too.
  purpose text,
  is_usual boolean NOT NULL
);
CREATE INDEX ON bank_lines (currency, date);

CREATE INDEX fills_by_time ON fills (ts, id);
CREATE INDEX fills_with_residue ON fills (ts, id) WHERE residue <> 0;
CREATE INDEX surrenders ON movements (at) WHERE cause = 'surrender';
