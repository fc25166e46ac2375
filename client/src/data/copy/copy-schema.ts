import type { ColumnType } from '@crm/domain/schema/field';
import { ENTITY_NAMES, type EntityName, getEntity, listColumns } from '@crm/domain/schema/registry';
import type { SqlDatabase, SqlStatement } from '../ports/ports.ts';
import { COPY_INDEXES } from './copy-indexes.ts';

const SQL_TYPES: Record<ColumnType, string> = {
  text: 'text',
  json: 'text',
  integer: 'integer',
  boolean: 'integer',
  real: 'real',
};

/** `generation` is the refill that last wrote the row; `searchText` is its folded text. */
export function listCopyColumns(entityName: EntityName): { name: string; type: ColumnType }[] {
  return [
    ...listColumns(entityName),
    { name: 'searchText', type: 'text' },
    { name: 'generation', type: 'integer' },
  ];
}

function buildIndexSql(table: EntityName, columns: string[]): string {
  const name = [table, ...columns].join('_');
  return `create index if not exists "${name}" on "${table}" ("${columns.join('", "')}")`;
}

/** Every index slows the storing of sync pages, so none repeats another or holds null references. */
function listIndexStatements(table: EntityName): string[] {
  const { fields, searchFields } = getEntity(table);
  const declaredIndexes: string[][] = COPY_INDEXES[table] ?? [];
  const sortColumns = searchFields ? ['searchText'] : [];
  const statements = declaredIndexes.map((columns) => buildIndexSql(table, columns));
  if (searchFields) statements.unshift(buildIndexSql(table, sortColumns));

  const referenceStatements = Object.entries(fields).flatMap(([name, field]) => {
    const isCovered = !searchFields && declaredIndexes.some(([first]) => first === name);
    if (!field.reference || isCovered) return [];
    const statement = buildIndexSql(table, [name, ...sortColumns]);
    return field.isOptional ? `${statement} where "${name}" is not null` : statement;
  });
  return [...referenceStatements, ...statements];
}

/** Changes whenever the declarations need tables, columns or indexes that a stored copy may lack. */
export const SCHEMA_SIGNATURE = JSON.stringify(
  ENTITY_NAMES.map((name) => [
    name,
    listCopyColumns(name).map((column) => column.name),
    getEntity(name).searchFields,
    listIndexStatements(name),
  ]),
);

/** Returns the statements that add whatever is missing. They never remove anything. */
export async function buildSchemaStatements(database: SqlDatabase): Promise<SqlStatement[]> {
  const rows = await database.runQuery({
    sql: `select entry.name || '.' || info.name as path
          from sqlite_schema as entry, pragma_table_info(entry.name) as info
          where entry.type = 'table'`,
  });
  const existingPaths = new Set(rows.map((row) => row.path));

  return ENTITY_NAMES.flatMap((table) => {
    const missingColumns = listCopyColumns(table)
      .filter(({ name }) => !existingPaths.has(`${table}.${name}`))
      .map(({ name, type }) => `"${name}" ${SQL_TYPES[type]}`);
    const tableStatements = existingPaths.has(`${table}.id`)
      ? missingColumns.map((column) => `alter table "${table}" add column ${column}`)
      : [`create table "${table}" (${missingColumns.join(', ')}, primary key (id))`];
    return [...tableStatements, ...listIndexStatements(table)].map((sql) => ({ sql }));
  });
}
