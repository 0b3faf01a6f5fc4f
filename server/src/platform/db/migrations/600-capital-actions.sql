ALTER TABLE corporate_actions DROP CONSTRAINT corporate_actions_kind_check;
ALTER TABLE movements ADD COLUMN terms jsonb;

-- The takeovers and demergers through which a parcel came by its cost.
ALTER TABLE parcels ADD COLUMN origins jsonb;
ALTER TABLE disposals ADD COLUMN origins jsonb;

-- Activity lists these among the cash movements.
CREATE INDEX ON ledger_entries (account_id, id)
  WHERE NOT is_cash AND kind IN ('takeover', 'worthless', 'capital_return', 'demerger', 'chain_split', 'airdrop');
