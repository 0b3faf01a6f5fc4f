CREATE TABLE disclosures (
  user_id uuid REFERENCES users,
  kind text CHECK (kind IN ('general', 'options', 'crypto')),
  version text,
  accepted_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, kind, version)
);
