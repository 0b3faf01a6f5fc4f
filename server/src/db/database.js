import pg from 'pg';
import { QueryTypes, Sequelize, Transaction } from 'sequelize';
import { migrate } from './migrate.js';
import { postgresOptions } from './postgresOptions.js';
import { describeTable } from './tables.js';
import { afterCommit, inTransaction, transact } from './transactions.js';

const POOL_SIZE = 16;
const COMMON = { dialect: 'postgres', dialectModule: pg, logging: false, define: { timestamps: false } };

async function connect(settings) {
  if (settings.DATABASE_URL) {
    const { user, ssl, keepAlive, ...address } = postgresOptions(settings);
    const options = { ...address, username: user, dialectOptions: { ssl, keepAlive }, pool: { max: POOL_SIZE } };
    return { sequelize: new Sequelize({ ...COMMON, ...options }) };
  }
  const { openEmbedded } = await import('./embedded.js');
  const embedded = await openEmbedded(settings.BROLGA_DATA_DIR);
  const options = {
    username: 'postgres',
    database: 'postgres',
    dialectOptions: { stream: embedded.connect },
    pool: { min: 1, max: 1 },
  };
  return { embedded, sequelize: new Sequelize({ ...COMMON, ...options }) };
}

export async function openDatabase(settings) {
  const { sequelize, embedded } = await connect(settings);
  const tables = new Map();

  /** Runs SQL with $1-style parameters and gives plain rows. */
  const query = (sql, bind) => sequelize.query(sql, { bind, type: QueryTypes.SELECT });

  const db = {
    sequelize,
    /** The in-process database, or undefined on PostgreSQL. */
    embedded,
    models: sequelize.models,
    query,
    one: async (sql, bind) => (await query(sql, bind))[0],
    transaction: work => transact(sequelize, work),
    /** A transaction in which every query sees the same moment. */
    snapshot: work => transact(sequelize, work, { isolationLevel: Transaction.ISOLATION_LEVELS.REPEATABLE_READ }),
    afterCommit,
    inTransaction,
    /** Waits until no other transaction holds `name`, and holds it until this one ends. */
    lock: name => query('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [name]),

    define(name, tableName, attributes) {
      const model = sequelize.define(name, attributes, { tableName });
      tables.set(tableName, describeTable(model));
      return model;
    },
    table: name => tables.get(name),

    /** Inserts many rows in one statement. `tail` may add ON CONFLICT and RETURNING clauses. */
    insertRows(name, rows, tail = '') {
      const table = tables.get(name);
      return query(`${table.insertSql('$1')} ${tail}`, [JSON.stringify(rows.map(table.complete))]);
    },

    async close() {
      await sequelize.close();
      await embedded?.close();
    },
  };

  try {
    await migrate(db);
  } catch (error) {
    await db.close();
    throw error;
  }
  return db;
}
