CREATE TABLE invitations (
  id uuid PRIMARY KEY,
  account_id uuid NOT NULL REFERENCES accounts,
  email text NOT NULL,
  role text NOT NULL CHECK (role IN ('view', 'trade', 'admin')),
  invited_by uuid NOT NULL,
  created_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL,
  accepted_at timestamptz
);
CREATE INDEX ON invitations (account_id);
CREATE INDEX ON invitations (email);

ALTER TABLE bank_accounts ADD awaits_approval boolean NOT NULL DEFAULT false;
ALTER TABLE transfers ADD awaits_approval boolean NOT NULL DEFAULT false, ADD approved_by uuid;
UPDATE transfers SET approved_by = user_id WHERE kind = 'fx' OR method = 'card' OR bank_account_id IS NOT NULL;
