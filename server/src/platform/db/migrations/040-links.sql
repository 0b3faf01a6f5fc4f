CREATE TABLE fix_sessions (
  name text PRIMARY KEY,
  -- Changes whenever a process takes the link over, which shuts the previous one out.
  holder uuid NOT NULL,
  -- Counts the times that sequence numbers have started again from 1.
  run integer NOT NULL DEFAULT 1,
  next_in integer NOT NULL DEFAULT 1,
  next_out integer NOT NULL DEFAULT 1,
  reset_at timestamptz NOT NULL
);

CREATE TABLE fix_messages (
  id bigserial PRIMARY KEY,
  session text NOT NULL,
  type text NOT NULL,
  body text NOT NULL,
  order_id text,
  state text NOT NULL DEFAULT 'staged' CHECK (state IN ('staged', 'sent', 'answered', 'withdrawn')),
  run integer,
  seq integer,
  sending_time text,
  staged_at timestamptz NOT NULL DEFAULT now()
);
CREATE UNIQUE INDEX ON fix_messages (session, run, seq) WHERE seq IS NOT NULL;
CREATE INDEX ON fix_messages (session, id) WHERE state = 'staged';
CREATE INDEX ON fix_messages (order_id);

CREATE TABLE link_states (
  name text PRIMARY KEY,
  state jsonb NOT NULL,
  reported_at timestamptz NOT NULL
);
