-- What tax law adds to a parcel's cost, or takes off it. The cost_aud beside it stays what was paid.
ALTER TABLE movements ADD COLUMN cost_change jsonb, DROP CONSTRAINT IF EXISTS movements_kind_check;
ALTER TABLE parcels ADD COLUMN cost_changes jsonb;
ALTER TABLE disposals ADD COLUMN cost_changes jsonb;
CREATE INDEX movements_of_cost ON movements (account_id, kind) WHERE kind IN ('change_cost', 'transfer_in', 'transfer_out');
CREATE INDEX changed_disposals ON disposals (account_id) WHERE cost_changes IS NOT NULL;

CREATE INDEX yield_and_its_tax ON ledger_entries (account_id, effective_at) WHERE contra IN ('yield', 'tax_withheld');
CREATE INDEX entries_that_restate ON ledger_entries (account_id, id) WHERE contra = 'issuers' OR at - effective_at > interval '1 day';

ALTER TABLE applications
  -- Null while the W-8 is the one that was signed with the application.
  ADD COLUMN us_tax_signed_on date,
  ADD COLUMN residency_changes jsonb NOT NULL DEFAULT '[]';

-- In AUD a unit.
CREATE TABLE tax_components (
  symbol text,
  ex_date date,
  components jsonb NOT NULL,
  source text,
  saved_at bigint NOT NULL,
  PRIMARY KEY (symbol, ex_date)
);

CREATE TABLE cpi_quarters (
  quarter_end date PRIMARY KEY,
  cpi numeric NOT NULL CHECK (cpi > 0),
  source text,
  saved_at bigint NOT NULL
);

-- A fund's annual statement for units that were then held at another firm, as their holder entered it.
CREATE TABLE fund_statements (
  account_id uuid REFERENCES accounts,
  symbol text,
  year integer,
  components jsonb NOT NULL,
  PRIMARY KEY (account_id, symbol, year)
);

-- The figures that a holder was last told are final.
CREATE TABLE final_statements (
  account_id uuid REFERENCES accounts,
  year integer,
  amounts jsonb NOT NULL,
  restated_on date,
  PRIMARY KEY (account_id, year)
);

-- An account's statements have been looked at since this day, and up to this ledger entry. Any row may be deleted.
CREATE TABLE statement_checks (
  account_id uuid PRIMARY KEY REFERENCES accounts,
  since date NOT NULL,
  entry_id bigint NOT NULL
);
