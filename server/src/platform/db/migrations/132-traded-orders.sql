-- The Filled tab lists every ended order that traded, in full or in part.
DROP INDEX orders_account_id_seq_idx2;
CREATE INDEX ON orders (account_id, seq) WHERE ended_at IS NOT NULL AND filled_qty > 0;
