// Released migrations call these functions, so the SQL that they produce must never change.
import { type ColumnDataType, type Kysely, sql } from 'kysely';

type SqlType = 'text' | 'bigint' | 'double precision' | 'boolean';

/** A trailing `?` marks a nullable column. */
type ColumnDefinitions = Record<string, SqlType | `${SqlType}?`>;

export async function createTable(
  db: Kysely<unknown>,
  table: string,
  columns: ColumnDefinitions,
  primaryKey: string[],
): Promise<void> {
  let builder = db.schema
    .createTable(table)
    .addPrimaryKeyConstraint(`${table}_key`, primaryKey as never[]);
  for (const [name, definition] of Object.entries(columns)) {
    const type = definition.replace('?', '') as ColumnDataType;
    builder = builder.addColumn(name, type, (column) =>
      definition.endsWith('?') ? column : column.notNull(),
    );
  }
  await builder.execute();
}

/** The index starts with `workspaceId`, because every query filters by it. */
export async function createWorkspaceIndex(
  db: Kysely<unknown>,
  table: string,
  columns: string[],
): Promise<void> {
  await db.schema
    .createIndex([table, ...columns].join('_'))
    .on(table)
    .columns(['workspaceId', ...columns])
    .execute();
}

/** Serves `where column = ? order by id`. Rows where the column is null are left out. */
export async function createFilterIndexes(
  db: Kysely<unknown>,
  table: string,
  columns: string[],
): Promise<void> {
  for (const column of columns) {
    await db.schema
      .createIndex(`${table}_${column}`)
      .on(table)
      .columns(['workspaceId', column, 'id'])
      .where(sql.ref(column), 'is not', null)
      .execute();
  }
}

export async function createEntityTable(
  db: Kysely<unknown>,
  table: string,
  columns: ColumnDefinitions,
  filterColumns: string[] = [],
): Promise<void> {
  const systemColumns: ColumnDefinitions = {
    id: 'text',
    workspaceId: 'text',
    changeNumber: 'bigint',
    createdBy: 'text?',
    createdAt: 'text',
    updatedAt: 'text',
  };
  await createTable(db, table, { ...systemColumns, ...columns }, ['workspaceId', 'id']);
  await createWorkspaceIndex(db, table, ['changeNumber']);
  await createFilterIndexes(db, table, filterColumns);
}
