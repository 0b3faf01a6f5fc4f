-- Roles by user id. They are on the account's row so that the books read them under the same lock as its money.
ALTER TABLE accounts ADD members jsonb NOT NULL DEFAULT '{}';
CREATE INDEX ON accounts USING gin (members) WITH (fastupdate = off);

ALTER TABLE orders ADD approved_by uuid;
UPDATE orders SET approved_by = user_id WHERE NOT is_expiry_sale;

CREATE TABLE second_approvals (
  id uuid PRIMARY KEY,
  seq bigserial,
  account_id uuid NOT NULL REFERENCES accounts,
  kind text NOT NULL,
  summary text,
  member_id uuid,
  terms jsonb,
  status text NOT NULL CHECK (status IN ('pending', 'approved', 'declined', 'cancelled', 'expired')),
  asked_by uuid NOT NULL,
  decided_by uuid,
  created_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL,
  ended_at timestamptz
);
CREATE INDEX ON second_approvals (account_id, seq);
CREATE INDEX ON second_approvals (expires_at) WHERE status = 'pending';
