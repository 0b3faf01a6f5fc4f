-- A move is one request to bring holdings from another firm, or send them there. Each holding in it is a transfer.
CREATE TABLE holding_moves (
  id uuid PRIMARY KEY,
  seq bigserial UNIQUE,
  account_id uuid NOT NULL REFERENCES accounts,
  direction text NOT NULL CHECK (direction IN ('in', 'out')),
  -- Null once the customer has been erased.
  counterparty jsonb,
  approved_by uuid NOT NULL,
  awaits_approval boolean NOT NULL,
  created_at timestamptz NOT NULL,
  lodged_at timestamptz,
  ended_at timestamptz
);
CREATE INDEX ON holding_moves (account_id, seq);
CREATE INDEX ON holding_moves (seq) WHERE ended_at IS NULL;

CREATE TABLE holding_transfers (
  id uuid PRIMARY KEY,
  seq bigserial UNIQUE,
  move_id uuid NOT NULL REFERENCES holding_moves,
  account_id uuid NOT NULL REFERENCES accounts,
  direction text NOT NULL CHECK (direction IN ('in', 'out')),
  symbol text NOT NULL,
  qty numeric(28, 8) NOT NULL CHECK (qty > 0),
  -- What the customer says that arriving units cost. Those that leave are on their movement, which has this row's id.
  parcels jsonb NOT NULL,
  lacks_costs boolean NOT NULL,
  status text NOT NULL CHECK (status IN ('pending', 'done', 'failed')),
  failure_reason text,
  value_aud numeric(18, 2),
  created_at timestamptz NOT NULL,
  ended_at timestamptz
);
CREATE INDEX ON holding_transfers (account_id, seq);
CREATE INDEX ON holding_transfers (move_id);
CREATE INDEX ON holding_transfers (symbol, status);

-- Activity lists these among the cash movements.
CREATE INDEX ON ledger_entries (account_id, id) WHERE kind IN ('transfer_in', 'transfer_out');
