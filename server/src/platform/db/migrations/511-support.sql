CREATE TABLE support_cases (
  id uuid PRIMARY KEY,
  seq bigserial,
  asker_id uuid NOT NULL REFERENCES users,
  account_id uuid NOT NULL REFERENCES accounts,
  about text NOT NULL CHECK (about IN ('order', 'transfer')),
  about_id uuid NOT NULL,
  title text NOT NULL,
  status text NOT NULL CHECK (status IN ('waiting', 'answered', 'closed')),
  created_at timestamptz NOT NULL,
  status_since timestamptz NOT NULL,
  UNIQUE (asker_id, about_id)
);
CREATE INDEX ON support_cases (status, seq);
CREATE INDEX ON support_cases (account_id);

CREATE TABLE support_messages (
  id uuid,
  seq bigserial,
  case_id uuid REFERENCES support_cases ON DELETE CASCADE,
  -- Null where the customer wrote it.
  reviewer text,
  message text NOT NULL,
  at timestamptz NOT NULL,
  PRIMARY KEY (case_id, id)
);

CREATE TABLE goodwill_credits (
  id uuid PRIMARY KEY,
  seq bigserial,
  account_id uuid NOT NULL REFERENCES accounts,
  currency text NOT NULL,
  amount numeric NOT NULL CHECK (amount > 0),
  -- Null once the customer has been erased.
  reason text,
  status text NOT NULL CHECK (status IN ('pending', 'paid', 'declined')),
  proposed_by text NOT NULL,
  proposed_at timestamptz NOT NULL,
  decided_by text,
  decided_at timestamptz,
  CHECK (status <> 'paid' OR decided_by <> proposed_by)
);
CREATE INDEX ON goodwill_credits (status, seq);
CREATE INDEX ON goodwill_credits (account_id);
