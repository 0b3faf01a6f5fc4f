ALTER TABLE corporate_actions DROP CONSTRAINT corporate_actions_kind_check;
ALTER TABLE movements ADD COLUMN terms jsonb;

-- One day can bring two airdrops or demergers, each of another instrument.
DROP INDEX corporate_actions_kind_symbol_date_is_special_idx;
CREATE UNIQUE INDEX ON corporate_actions (kind, symbol, date, is_special, coalesce(terms ->> 'into', ''))
  WHERE reversed_at IS NULL;

-- The takeovers and demergers through which a parcel came by its cost.
ALTER TABLE parcels ADD COLUMN origins jsonb;
ALTER TABLE disposals ADD COLUMN origins jsonb;

-- Activity lists these among the cash movements.
CREATE INDEX ON ledger_entries (account_id, id)
  WHERE NOT is_cash AND kind IN ('takeover', 'worthless', 'capital_return', 'demerger', 'chain_split', 'airdrop');
