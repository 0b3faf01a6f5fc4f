-- The one change that the log allows: an entry loses what was typed about a customer who is erased.
DROP TRIGGER append_only ON operations_log;
CREATE TRIGGER append_only BEFORE UPDATE OF id, at, actor, action, subject OR DELETE OR TRUNCATE ON operations_log
  EXECUTE FUNCTION refuse_change();
CREATE TRIGGER only_erasure BEFORE UPDATE ON operations_log FOR EACH ROW
  WHEN (NEW.detail IS DISTINCT FROM OLD.detail - 'reason' - 'note') EXECUTE FUNCTION refuse_change();

-- Customers who were erased before this was possible.
WITH erased AS (
  SELECT accounts.id FROM accounts JOIN users ON users.id = accounts.user_id WHERE email IS NULL
), resolved AS (
  UPDATE exceptions SET resolution = NULL WHERE account_id IN (SELECT id FROM erased) RETURNING id
)
UPDATE operations_log SET detail = detail - 'reason' - 'note'
WHERE lower(subject) IN (SELECT id::text FROM erased UNION ALL SELECT id::text FROM resolved);
