-- A change is an application that amends an approved one. `held` is what was on record when it was begun.
ALTER TABLE applications
  ADD COLUMN amends_id uuid REFERENCES applications ON DELETE CASCADE,
  ADD COLUMN held jsonb,
  ADD COLUMN earlier_us_tax_signings jsonb NOT NULL DEFAULT '[]',
  ADD COLUMN us_tax_reminded_on date,
  DROP CONSTRAINT applications_kind_check,
  ADD CHECK (kind IN ('identity', 'name', 'individual', 'smsf', 'trust', 'company'));
CREATE INDEX ON applications (amends_id) WHERE amends_id IS NOT NULL;

-- Someone who has closed their individual account can apply for another.
DROP INDEX one_personal_application;
CREATE UNIQUE INDEX one_personal_application ON applications (user_id, kind)
  WHERE kind = 'identity' OR kind = 'individual' AND status <> 'approved';

-- Whose an account was until a change, for the documents of that time.
CREATE TABLE former_holders (
  id bigserial PRIMARY KEY,
  account_id uuid NOT NULL REFERENCES accounts,
  ended_at timestamptz NOT NULL,
  holder jsonb NOT NULL
);
CREATE INDEX ON former_holders (account_id, ended_at);

-- Set only while an account stays closed at its holder's wish.
ALTER TABLE accounts ADD COLUMN closed_at timestamptz;
CREATE INDEX ON accounts (closed_at) WHERE closed_at IS NOT NULL;
