-- What an entity says that it held outside Brolga on a date. It never enters the books.
CREATE TABLE held_elsewhere (
  account_id uuid NOT NULL REFERENCES accounts,
  as_at date NOT NULL,
  coins jsonb NOT NULL,
  other_assets_aud numeric(18, 2) NOT NULL,
  -- The ids of its documents.
  evidence jsonb NOT NULL,
  approved_by uuid NOT NULL,
  -- Their name at the time.
  declarant text,
  declared_at timestamptz NOT NULL,
  PRIMARY KEY (account_id, as_at)
);

ALTER TABLE documents ALTER application_id DROP NOT NULL, ADD account_id uuid REFERENCES accounts;
CREATE INDEX ON documents (account_id) WHERE account_id IS NOT NULL;
