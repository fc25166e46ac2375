import type { ColumnType } from '../schema/field.ts';
import { ENTITY_NAMES, listColumns } from '../schema/registry.ts';

export type SqlRow = Record<string, unknown>;
export type SqliteValue = string | number | null;

const TYPE_BY_COLUMN_NAME = new Map<string, ColumnType>(
  ENTITY_NAMES.flatMap(listColumns).map((column) => [column.name, column.type]),
);

/**
 * Converts boolean and JSON columns in place. They are recognised by name, because expo-sqlite
 * does not report column types: do not rename one with an alias, or reuse its name as an alias.
 */
export function decodeRows(rows: SqlRow[]): SqlRow[] {
  for (const columnName of Object.keys(rows[0] ?? {})) {
    const type = TYPE_BY_COLUMN_NAME.get(columnName);
    if (type !== 'boolean' && type !== 'json') continue;
    for (const row of rows) {
      const value = row[columnName];
      if (type === 'boolean' && typeof value === 'number') row[columnName] = value !== 0;
      if (type === 'json' && typeof value === 'string') row[columnName] = JSON.parse(value);
    }
  }
  return rows;
}

export function toSqliteValue(value: unknown): SqliteValue {
  if (typeof value === 'string' || typeof value === 'number' || value === null) return value;
  if (typeof value === 'boolean') return Number(value);
  throw new TypeError(`Cannot bind a SQL parameter of type ${typeof value}`);
}
