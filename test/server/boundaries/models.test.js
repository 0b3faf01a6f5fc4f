import { Sequelize } from 'sequelize';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { idOf, openDatabase, table, uuidKey } from '#platform/db';
import { AREAS, MODELS } from '../../../server/src/areas.js';
import { defineModels } from '../../../server/src/platform/db/defineModels.js';
import { freshDatabase } from '../../support/freshDatabase.js';

// The first is Umzug's record of what has run, and rate-limiter-flexible alone uses the second.
const TABLES_WITHOUT_MODELS = ['migrations', 'rate_limits'];
// Release 1.0.0 filled these. Nothing reads or writes them, and leaving them out of the models keeps it so.
const RETIRED_COLUMNS = ['plans.holdings', 'baskets.holdings'];

const COLUMNS = `
  SELECT attname AS name, atttypid::regtype::text AS type, coalesce(attnum = ANY(conkey), false) AS is_key
  FROM pg_attribute LEFT JOIN pg_constraint ON conrelid = attrelid AND contype = 'p'
  WHERE attrelid = $1::regclass AND attnum > 0 AND NOT attisdropped AND attrelid::regclass || '.' || attname <> ALL($2)`;

const FOREIGN_KEYS = `
  SELECT substring(pg_get_constraintdef(oid) FROM '\\(.+?\\) REFERENCES .+?\\)') AS reference
  FROM pg_constraint WHERE conrelid = $1::regclass AND contype = 'f'`;

let database;
let db;

beforeAll(async () => {
  database = await freshDatabase();
  db = await openDatabase(database.env, undefined, MODELS);
});

afterAll(async () => {
  await db.close();
  await database.remove();
});

const describeColumn = (name, type, isKey) => `${name} ${type}${isKey ? ' key' : ''}`;

test('every table has one model, and every model a table', async () => {
  const tables = await db.query(`SELECT tablename FROM pg_tables WHERE schemaname = 'public'`);
  const declared = AREAS.flatMap(({ models = {} }) => Object.values(models));
  const expected = [...declared.map(model => model.tableName), ...TABLES_WITHOUT_MODELS];
  expect(tables.map(row => row.tablename).sort()).toEqual(expected.sort());
  expect(Object.keys(db.models), 'no two models share a name').toHaveLength(declared.length);
});

test.each(Object.keys(MODELS))('%s has the columns, types and primary key of its table', async name => {
  const model = db.models[name];
  const declared = Object.values(model.getAttributes()).map(({ field, type, primaryKey }) =>
    describeColumn(field, type.toSql().toLowerCase().replace('decimal', 'numeric'), primaryKey),
  );
  const columns = await db.query(COLUMNS, [model.tableName, RETIRED_COLUMNS]);
  expect(declared.sort()).toEqual(columns.map(each => describeColumn(each.name, each.type, each.is_key)).sort());
});

test.each(Object.keys(MODELS))('%s has an association each way for every foreign key', async name => {
  const model = db.models[name];
  const hasInverse = ({ target, foreignKey }) =>
    target.getAssociations(model).some(other => other.isMultiAssociation && other.foreignKey === foreignKey);
  const declared = Object.values(model.associations)
    .filter(association => association.associationType === 'BelongsTo' && hasInverse(association))
    .map(({ foreignKey, target, targetKey }) => `(${foreignKey}) REFERENCES ${target.tableName}(${targetKey})`);
  const references = (await db.query(FOREIGN_KEYS, [model.tableName])).map(row => row.reference);
  expect(references.filter(reference => !declared.includes(reference))).toEqual([]);
});

test("a query's condition narrows its scope's", async () => {
  const { User } = db.models;
  await User.create({ email: 'new@example.com', status: 'new', created_at: new Date() });
  expect(await User.scope({ where: { status: 'verified' } }).count({ where: { status: 'new' } })).toBe(0);
});

test("one database's models never reach the definitions that the next one is given", () => {
  const definitions = {
    User: table('users', { id: uuidKey() }),
    Login: table('logins', { user_id: idOf('User') }, { scopes: { withUser: { include: ['user'] } } }),
  };
  const sequelize = new Sequelize({ dialect: 'postgres' });
  defineModels(sequelize, definitions);
  sequelize.models.Login.scope('withUser');
  expect(definitions.Login.scopes.withUser).toEqual({ include: ['user'] });
});
