import { byColumn } from '#platform/byColumn';

const KEYS_A_PAGE = 1000;

/**
 * For exports of any size: the rows of `Model` whose `column` is among the ids that `keysSql` selects, in pages of
 * `{ count, columns }`, where each column is the JSON of its values. Other queries get their turn between pages.
 */
export async function* jsonPages(db, Model, column, keysSql, bind) {
  const { joined } = await db.one(`SELECT array_to_string(ARRAY(${keysSql}), ',') AS joined`, bind);
  const keys = joined ? joined.split(',') : [];
  const attributes = Object.values(Model.getAttributes());
  const fields = attributes.map(({ field, type }) => `"${field}"${type.key === 'DECIMAL' ? '::text' : ''}`);
  const { gathered } = byColumn({ plain: attributes.map(({ field }) => field).join(' ') });
  const sql = `SELECT count(*)::int AS "row count", ${gathered}
    FROM (SELECT ${fields} FROM ${Model.tableName} WHERE ${column} = ANY($1)) found`;
  for (let start = 0; start < keys.length; start += KEYS_A_PAGE) {
    const { 'row count': count, ...columns } = await db.one(sql, [`{${keys.slice(start, start + KEYS_A_PAGE)}}`]);
    if (count > 0) yield { count, columns };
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
