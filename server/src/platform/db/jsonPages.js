const KEYS_A_PAGE = 1000;

/**
 * For exports of any size: the rows of `Model` whose `column` is among the values that `keysSql` selects, as pages of
 * comma-separated JSON. The database writes the JSON, and other queries get their turn between pages.
 */
export async function* jsonPages(db, Model, column, keysSql, bind) {
  const { keys } = await db.one(`SELECT ARRAY(${keysSql})::text[] AS keys`, bind);
  const fields = Object.values(Model.getAttributes()).map(
    ({ field, type }) => `"${field}"${type.key === 'DECIMAL' ? '::text' : ''}`,
  );
  const sql = `SELECT string_agg(to_json(found)::text, E',\\n') AS json
    FROM (SELECT ${fields} FROM ${Model.tableName} WHERE ${column} = ANY($1)) found`;
  for (let start = 0; start < keys.length; start += KEYS_A_PAGE) {
    const { json } = await db.one(sql, [keys.slice(start, start + KEYS_A_PAGE)]);
    if (json) yield json;
  }
}

const OF_USER = 'account_id IN (SELECT id FROM accounts WHERE user_id = $1)';

/** The pages of a model's rows that belong to a user's accounts. */
export function accountPages(db, Model, user) {
  const { tableName, primaryKeyAttribute: key } = Model;
  return jsonPages(db, Model, key, `SELECT DISTINCT ${key} FROM ${tableName} WHERE ${OF_USER} ORDER BY 1`, [user.id]);
}

/** The pages of a model's rows that belong to a user's orders. */
export const orderPages = (db, Model, user, column = 'order_id') =>
  jsonPages(db, Model, column, `SELECT id FROM orders WHERE ${OF_USER} ORDER BY seq`, [user.id]);
