-- The symbol that the venue knows the order by, which a later renaming leaves alone.
ALTER TABLE orders ADD sent_symbol text;

CREATE INDEX ON orders (id) WHERE parked_reports IS NOT NULL;
