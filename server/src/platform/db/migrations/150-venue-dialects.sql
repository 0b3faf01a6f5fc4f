-- The id that a message went out under, where that is not its order's own, and the venue's id for an order.
ALTER TABLE fix_messages ADD client_number bigint, ADD venue_order_id text,
  DROP CONSTRAINT fix_messages_state_check,
  ADD CHECK (state IN ('unaddressed', 'staged', 'sent', 'answered', 'withdrawn'));
CREATE UNIQUE INDEX ON fix_messages (session, client_number) WHERE client_number IS NOT NULL;
CREATE INDEX fix_messages_unaddressed ON fix_messages (session) WHERE state = 'unaddressed';

-- Why reports may have been missed since gap_since. It is kept until that has been looked into.
ALTER TABLE fix_sessions ADD heard_at timestamptz, ADD gap_causes text[] NOT NULL DEFAULT '{}', ADD gap_since timestamptz;

CREATE TABLE venue_accounts (
  account_id uuid REFERENCES accounts,
  venue text,
  number text NOT NULL,
  set_at timestamptz NOT NULL,
  PRIMARY KEY (account_id, venue)
);
CREATE UNIQUE INDEX ON venue_accounts (venue, lower(number));
