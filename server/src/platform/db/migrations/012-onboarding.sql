CREATE TABLE applications (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users,
  kind text NOT NULL CHECK (kind IN ('identity', 'individual', 'smsf', 'trust', 'company')),
  status text NOT NULL CHECK (status IN ('draft', 'pending', 'more_needed', 'rejected', 'approved')),
  -- An individual account has no queue: it opens with its holder's identity.
  queue text CHECK (queue IN ('identities', 'entities')),
  account_id uuid UNIQUE REFERENCES accounts,
  name text,
  details jsonb NOT NULL,
  sealed_tfn bytea,
  search_words tsvector,
  -- Counts submissions, so that a decision is always about the one that the reviewer read.
  revision integer NOT NULL,
  review_note text,
  history jsonb NOT NULL,
  created_at timestamptz NOT NULL,
  submitted_at timestamptz,
  decided_at timestamptz
);
CREATE INDEX ON applications (user_id);
CREATE UNIQUE INDEX one_personal_application ON applications (user_id, kind) WHERE kind IN ('identity', 'individual');
CREATE INDEX ON applications (queue, status, submitted_at, id);
CREATE INDEX ON applications USING gin (search_words) WITH (fastupdate = off);

CREATE TABLE documents (
  id uuid PRIMARY KEY,
  application_id uuid NOT NULL REFERENCES applications ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users,
  name text NOT NULL,
  content_type text NOT NULL,
  size integer NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON documents (application_id);

CREATE TABLE document_parts (
  document_id uuid REFERENCES documents ON DELETE CASCADE,
  start integer,
  sealed bytea NOT NULL,
  PRIMARY KEY (document_id, start)
);
-- Encrypted bytes do not compress.
ALTER TABLE document_parts ALTER sealed SET STORAGE EXTERNAL;

-- For the console's lists.
CREATE INDEX ON users (created_at, id);
CREATE INDEX ON accounts (entity_reg_no) WHERE entity_reg_no IS NOT NULL;
CREATE INDEX ON operations_log (actor, id);
CREATE INDEX ON operations_log (action, id);
CREATE INDEX ON accounts (id) WHERE state = 'restricted';
