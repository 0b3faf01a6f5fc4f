ALTER TABLE mail_outbox
  -- Null once Brolga has stopped trying, until an operator retries or discards it.
  ALTER due_at DROP NOT NULL,
  -- A one-time code is useless after expires_at, and is deleted. Other mail is kept.
  ADD is_perishable boolean NOT NULL DEFAULT false,
  ADD claimed_until timestamptz,
  ADD failing_since timestamptz,
  ADD failure text;

UPDATE mail_outbox SET is_perishable = true WHERE message->>'text' LIKE 'Your code is %';

DROP INDEX mail_outbox_expires_at_id_idx;
CREATE INDEX ON mail_outbox (is_perishable DESC, id);
