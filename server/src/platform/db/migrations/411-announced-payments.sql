-- A payment to one account alone stands apart from the issuer's own, which is to every holder.
ALTER TABLE corporate_actions ADD COLUMN announced_at timestamptz, ADD COLUMN only_account uuid;
DROP INDEX corporate_actions_kind_symbol_date_is_special_idx;
CREATE UNIQUE INDEX ON corporate_actions (kind, symbol, date, is_special) WHERE reversed_at IS NULL AND only_account IS NULL;
