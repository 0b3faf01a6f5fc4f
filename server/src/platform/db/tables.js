import { randomUUID } from 'node:crypto';
import { DataTypes } from 'sequelize';

const quoted = column => `"${column}"`;

/**
 * Set-based SQL for a model's table. Each statement takes its rows as one JSON parameter,
 * which keeps decimals exact and costs far less than building model instances.
 */
export function describeTable(model) {
  const { tableName: name, primaryKeyAttributes: keys } = model;
  const attributes = Object.values(model.getAttributes()).filter(column => !column.autoIncrement && !column.isStamp);
  const columns = attributes.map(attribute => attribute.field);
  const blank = Object.fromEntries(attributes.map(({ field, defaultValue }) => [field, defaultValue ?? null]));
  const makesOwnId = blank.id instanceof DataTypes.UUIDV4;

  const given = param => `json_populate_recordset(NULL::${name}, ${param})`;
  const matching = fields =>
    fields
      .map(quoted)
      .map(field => `${name}.${field} = given.${field}`)
      .join(' AND ');
  const list = columns.map(quoted).join(', ');
  const assignments = columns
    .filter(column => !keys.includes(column))
    .map(quoted)
    .map(column => `${column} = given.${column}`);

  return {
    name,
    /** A row has no key until the database has given it its serial number. */
    keyOf: row => (keys.every(field => field in row) ? keys.map(field => row[field]).join(' ') : undefined),
    complete: row => ({ ...blank, ...row, ...(makesOwnId && !row.id && { id: randomUUID() }) }),
    insertSql: param => `INSERT INTO ${name} (${list}) SELECT ${list} FROM ${given(param)}`,
    updateSql: param =>
      `UPDATE ${name} SET ${assignments.join(', ')} FROM ${given(param)} given WHERE ${matching(keys)}`,
    deleteSql: param => `DELETE FROM ${name} USING ${given(param)} given WHERE ${matching(keys)}`,
    // OFFSET 0 keeps the planner on one index lookup per given row, whatever it believes of the table's size.
    selectSql: (param, fields, where = 'true', latest) =>
      `SELECT given.ordinality::int AS given_place, matched.* FROM ${given(param)} WITH ORDINALITY given,
       LATERAL (SELECT * FROM ${name} WHERE ${matching(fields)} AND (${where})
         ${latest ? `ORDER BY ${latest} DESC LIMIT 1` : 'OFFSET 0'}) matched`,
  };
}
