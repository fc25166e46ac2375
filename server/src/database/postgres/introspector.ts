import type { ExecuteSql } from '@crm/domain/sql/sqlite-dialect';
import type { ColumnMetadata, DatabaseIntrospector } from 'kysely';

const TABLES_SQL = `
  select table_name as "tableName", json_agg(json_build_object(
    'name', column_name,
    'dataType', udt_name,
    'isNullable', is_nullable = 'YES',
    'hasDefaultValue', column_default is not null,
    'isAutoIncrementing', is_identity = 'YES'
  ) order by ordinal_position) as "tableColumns"
  from information_schema.columns where table_schema = current_schema() group by table_name`;

/** Describes the current schema. Kysely's own introspector mixes in every other schema's tables. */
export function createIntrospector(execute: ExecuteSql): DatabaseIntrospector {
  return {
    async getSchemas() {
      const rows = await execute('select current_schema() as name', []);
      return rows.map((row) => ({ name: String(row.name) }));
    },
    async getTables() {
      return (await execute(TABLES_SQL, [])).map((row) => ({
        name: String(row.tableName),
        columns: row.tableColumns as ColumnMetadata[],
        isView: false,
        isForeign: false,
      }));
    },
  };
}
