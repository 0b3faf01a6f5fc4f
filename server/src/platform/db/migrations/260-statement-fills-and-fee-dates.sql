ALTER TABLE fills ADD is_from_statement boolean NOT NULL DEFAULT false;

-- The dates of the fee table that a server last started with.
CREATE TABLE fee_dates (date text PRIMARY KEY);
