import { DataTypes } from "sequelize";

// The migrations own constraints and defaults. A model only says how to send each value.
export const { BOOLEAN, BLOB, DATE, DOUBLE, INTEGER, JSONB, TEXT, UUID } = DataTypes;
export const MONEY = DataTypes.BIGINT;
export const SEQ = DataTypes.BIGINT;
export const INTEGERS = DataTypes.ARRAY(INTEGER);
export const TEXTS = DataTypes.ARRAY(TEXT);
export const UUIDS = DataTypes.ARRAY(UUID);
export const key = type => ({ type, primaryKey: true });
export const ID = { ...key(UUID), defaultValue: DataTypes.UUIDV4 };

/** A model's columns, for the statements that are written by hand. */
export const columnsOf = ({ columns }) => Object.keys(columns).join(", ");
