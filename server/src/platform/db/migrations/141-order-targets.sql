-- What a run's ASX order means to spend, in its pay currency. One that waits for the open is sized again to this.
ALTER TABLE orders ADD target_total numeric(18, 2);
