ALTER TABLE corporate_actions ADD COLUMN announced_at timestamptz;
