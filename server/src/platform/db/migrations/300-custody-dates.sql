-- A movement's time is when custody changed. Units that were owned before that keep their own tax date.
ALTER TABLE movements ADD COLUMN acquired_at timestamptz;

ALTER TABLE parcels ADD COLUMN held_since timestamptz;
UPDATE parcels SET held_since = acquired_at;
ALTER TABLE parcels ALTER COLUMN held_since SET NOT NULL;
