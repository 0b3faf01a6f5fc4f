import { DataTypes } from 'sequelize';

// Models name their columns and keys. Sizes, constraints and indexes live in the migrations.
export const { UUID, TEXT, BOOLEAN, INTEGER, BIGINT, DECIMAL, JSONB, BLOB, DATE: INSTANT, DATEONLY: DAY } = DataTypes;

/** `options` are Sequelize's own, such as `scopes`. */
export const table = (tableName, columns, options) => ({ tableName, columns, ...options });
/** A foreign key. `account_id` gives its model the association `account`, and Account one that is named after this table. */
export const idOf = model => ({ type: UUID, belongsTo: model });
/** A symbol that gives its model the association `instrument`. */
export const SYMBOL = { type: TEXT, belongsTo: 'Instrument', as: 'instrument' };
export const key = type => ({ ...(type.belongsTo ? type : { type }), primaryKey: true });
export const uuidKey = () => ({ ...key(UUID), defaultValue: DataTypes.UUIDV4 });
export const serial = () => ({ type: BIGINT, autoIncrement: true });
export const serialKey = () => ({ ...serial(), primaryKey: true });
export const withDefault = (type, defaultValue) => ({ type, defaultValue });
/** When the row was written, which only the database sets. */
export const STAMP = { type: INSTANT, isStamp: true };
