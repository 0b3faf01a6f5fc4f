ALTER TABLE command_keys ADD COLUMN digest text;

-- A transfer's terms are read back from it, spelt as books/requests.js spells them.
-- A plan may have been edited since it was saved, so the other ids get no digest and refuse every repeat.
UPDATE command_keys
SET digest = encode(sha256(convert_to(
  account_id || ' {"amount":"' || trim_scale(amount) || '",'
    || coalesce('"bank_account_id":"' || bank_account_id || '",', '')
    || '"currency":"' || currency || '","kind":"' || kind || '"}',
  'UTF8')), 'hex')
FROM transfers WHERE key = 'transfer ' || id;
