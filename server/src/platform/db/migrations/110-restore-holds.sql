CREATE TABLE restore_holds (
  id bigserial PRIMARY KEY,
  -- The last moment that the restored data knows of. Null if nothing had happened yet.
  restored_to timestamptz,
  -- Orders and transfers up to these came from the backup, so more may have happened to them than they show.
  last_order_seq bigint NOT NULL,
  last_transfer_seq bigint NOT NULL,
  released_at timestamptz
);
CREATE UNIQUE INDEX one_hold_at_a_time ON restore_holds ((true)) WHERE released_at IS NULL;
