-- Units that came from another firm may have no known cost, which is null and never zero.
ALTER TABLE positions ALTER cost DROP NOT NULL;
ALTER TABLE parcels ALTER cost_aud DROP NOT NULL;
ALTER TABLE disposals ALTER cost_aud DROP NOT NULL;

-- The parcels that a transfer brought or took. Its amount_aud is the part of their cost that is known.
ALTER TABLE movements ADD COLUMN parcels jsonb, DROP CONSTRAINT IF EXISTS movements_kind_check;
