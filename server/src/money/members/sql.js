// In these, `user_id` is the person whom the row is for. In every other table of an account, it repeats the owner's id.
const PERSONAL_TABLES = ['notifications', 'report_links'];

const OWNED_TABLES = `
  SELECT table_name AS name FROM information_schema.columns JOIN information_schema.tables USING (table_schema, table_name)
  WHERE table_schema = current_schema() AND table_type = 'BASE TABLE' AND column_name IN ('account_id', 'user_id')
    AND table_name <> ALL($1::text[])
  GROUP BY 1 HAVING count(*) = 2 ORDER BY 1`;

/** Rewrites each copy of an account's owner. The schema says where they are, so that no table can be forgotten. */
export async function copyOwner(db, { id, user_id: ownerId }) {
  for (const { name } of await db.query(OWNED_TABLES, [PERSONAL_TABLES]))
    await db.query(`UPDATE "${name}" SET user_id = $2 WHERE account_id = $1`, [id, ownerId]);
}
