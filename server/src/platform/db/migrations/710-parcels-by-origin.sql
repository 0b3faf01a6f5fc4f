-- Finds what a fill's parcel has become through a takeover or a demerger. An ordinary parcel has no entry.
CREATE INDEX parcels_by_origin ON parcels ((origins -> 0 ->> 'parcel_id')) WHERE origins -> 0 ->> 'parcel_id' IS NOT NULL;
