-- What a plan or basket holds is read from its parcels, so nothing writes these columns.
ALTER TABLE plans ALTER holdings DROP NOT NULL;
ALTER TABLE baskets ALTER holdings DROP NOT NULL;
