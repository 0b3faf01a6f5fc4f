const UUID = '^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$';
const ACCOUNTS = 'SELECT id FROM accounts WHERE user_id = $1';
const IS_THEIRS = { user_id: 'user_id = $1', account_id: `account_id IN (${ACCOUNTS})` };

// Read from the schema, so that no table of a customer's things can be forgotten.
const OWNER_COLUMNS = `
  SELECT quote_ident(table_name) AS name, owner.column_name::text AS owner
  FROM information_schema.columns owner JOIN information_schema.columns own USING (table_schema, table_name)
  WHERE table_schema = current_schema() AND owner.column_name IN ('user_id', 'account_id') AND owner.data_type = 'uuid'
    AND own.column_name = 'id' AND own.data_type = 'uuid'`;

/** Takes what staff typed out of every log entry and exception that is about a user, or anything of theirs. */
export async function eraseTypedReasons(db, user) {
  const things = (await db.query(OWNER_COLUMNS)).map(
    ({ name, owner }) => `EXISTS (SELECT FROM ${name} WHERE id = typed.thing AND ${IS_THEIRS[owner]})`,
  );
  await db.query(
    `WITH typed AS MATERIALIZED (
       SELECT id AS entry_id, CASE WHEN named ~* '${UUID}' THEN named::uuid END AS thing
       FROM operations_log, unnest(ARRAY[subject, detail ->> 'account_id', detail ->> 'user_id']) named
       WHERE named IS NOT NULL AND detail <> detail - 'reason' - 'note')
     UPDATE operations_log SET detail = detail - 'reason' - 'note'
     WHERE id IN (SELECT entry_id FROM typed WHERE thing = $1 OR ${things.join(' OR ')})`,
    [user.id],
  );
  await db.query(`UPDATE exceptions SET resolution = NULL WHERE ${IS_THEIRS.account_id}`, [user.id]);
}
