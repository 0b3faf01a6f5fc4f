import { DataTypes } from 'sequelize';

// Models name their columns and keys. Sizes, constraints and indexes live in the migrations.
export const { UUID, TEXT, BOOLEAN, INTEGER, BIGINT, DECIMAL, JSONB, BLOB, DATE: INSTANT, DATEONLY: DAY } = DataTypes;

export const key = type => ({ type, primaryKey: true });
export const uuidKey = () => ({ ...key(UUID), defaultValue: DataTypes.UUIDV4 });
export const serial = () => ({ type: BIGINT, autoIncrement: true });
export const serialKey = () => ({ ...serial(), primaryKey: true });
export const withDefault = (type, defaultValue) => ({ type, defaultValue });
