-- An address outside Brolga that an account's holder has declared to be its own.
CREATE TABLE wallets (
  id uuid PRIMARY KEY,
  seq bigserial UNIQUE,
  account_id uuid NOT NULL REFERENCES accounts,
  label text NOT NULL,
  network text NOT NULL,
  address text NOT NULL,
  memo text,
  -- Null where the holder keeps the keys.
  exchange text,
  declaration text NOT NULL,
  approved_by uuid NOT NULL,
  created_at timestamptz NOT NULL,
  usable_at timestamptz NOT NULL,
  removed_at timestamptz
);
CREATE INDEX ON wallets (account_id);

ALTER TABLE holding_moves ADD send_to jsonb;
ALTER TABLE holding_transfers ADD requested_qty numeric(28, 8), ADD requested_parcels jsonb,
  ADD network_fee numeric(28, 8), ADD tx_hash text;

-- Activity lists these beside their transfers.
CREATE INDEX ON ledger_entries (account_id, id) WHERE kind = 'network_fee';
