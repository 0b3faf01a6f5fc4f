-- Orders whose trades may differ from their latest confirmation.
CREATE TABLE confirmations_due (
  id bigserial PRIMARY KEY,
  order_id uuid NOT NULL
);

CREATE TABLE confirmations (
  order_id uuid REFERENCES orders,
  version integer,
  issued_at timestamptz NOT NULL,
  -- The trade as it stood. It names no person, so it can outlive the holder's deletion.
  trade jsonb NOT NULL,
  PRIMARY KEY (order_id, version)
);
