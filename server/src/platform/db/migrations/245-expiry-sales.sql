-- A sale that Brolga placed for the holder of an expiring option.
ALTER TABLE orders ADD is_expiry_sale boolean NOT NULL DEFAULT false;
