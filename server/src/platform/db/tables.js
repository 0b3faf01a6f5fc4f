import { randomUUID } from 'node:crypto';
import { DataTypes } from 'sequelize';

const quoted = column => `"${column}"`;
const typeOf = attribute => attribute.type.key;
const isLongNumber = attribute => ['DECIMAL', 'BIGINT'].includes(typeOf(attribute));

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

  const typed = fields => fields.map(field => `${quoted(field)} ${model.getAttributes()[field].type.toSql()}`);
  const given = (param, fields) => `ROWS FROM (json_to_recordset(${param}) AS (${typed(fields)}))`;
  // The planner takes JSON for 100 rows, and would read all of a middling table to change a few. Behind a limit that it
  // cannot see, and which is none, it takes it for ten.
  const few = (param, fields) => `(SELECT * FROM ${given(param, fields)} LIMIT (SELECT NULL::int)) given`;
  const matching = fields =>
    fields
      .map(quoted)
      .map(field => `${name}.${field} = given.${field}`)
      .join(' AND ');
  const list = columns.map(quoted).join(', ');
  const settable = columns.filter(column => !keys.includes(column));
  const assignments = fields => fields.map(quoted).map(field => `${field} = given.${field}`);

  const everything = Object.values(model.getAttributes());
  const exactly = everything.map(column => `matched.${quoted(column.field)}${isLongNumber(column) ? '::text' : ''}`);
  const instants = everything.filter(column => typeOf(column) === 'DATE').map(column => column.field);

  return {
    name,
    keys,
    columns,
    settable,
    /** Every column, for SQL that may not say `*`. */
    all: everything.map(column => `${name}.${quoted(column.field)}`).join(', '),
    complete: row => Object.assign({}, blank, row, makesOwnId && !row.id && { id: randomUUID() }),
    insertSql: param =>
      `INSERT INTO ${name} (${list}) SELECT ${list} FROM json_populate_recordset(NULL::${name}, ${param})`,
    updateSql: (param, fields = settable) =>
      `UPDATE ${name} SET ${assignments(fields)} FROM ${few(param, [...keys, ...fields])} WHERE ${matching(keys)}`,
    deleteSql: param => `DELETE FROM ${name} USING ${few(param, keys)} WHERE ${matching(keys)}`,
    /**
     * One JSON value, so that a statement can hold many: a list of `[place of the given row, row that it matched]`, or
     * null. OFFSET 0 keeps the planner on one index lookup per given row, whatever it believes of the table's size.
     */
    selectSql: (param, fields, where = 'true', latest) =>
      `SELECT json_agg(json_build_array(given.ordinality - 1, exact)) FROM ${given(param, fields)} WITH ORDINALITY given,
       LATERAL (SELECT * FROM ${name} WHERE ${matching(fields)} AND (${where})
         ${latest ? `ORDER BY ${latest} DESC LIMIT 1` : 'OFFSET 0'}) matched, LATERAL (SELECT ${exactly}) exact`,
    /** Makes a row from `selectSql` what any other query would give. */
    revive(row) {
      for (const field of instants) row[field] &&= new Date(row[field]);
      return row;
    },
  };
}
