// Without statistics, SQLite assumes that `workspaceId = ?` matches ten rows, and scans a whole
// workspace as readily as it looks up an event's rows. Fixed statistics, unlike those of ANALYZE,
// give every database the plans that the tests check. See sqlite.org/lang_analyze.html.
import type { DatabaseSync } from 'node:sqlite';
import { getEntity, isEntityName } from '@crm/domain/schema/registry';

const TABLE_ROW_COUNT = 10_000_000;
const WORKSPACE_ROW_COUNT = 1_000_000;
const ROWS_PER_VALUE = 10;

const SELECT_INDEXES_SQL = `
  select tables.name as tableName, indexes.name as indexName, indexes."unique" as isUnique,
    (select group_concat(coalesce(name, '') order by seqno) from pragma_index_info(indexes.name))
      as columnNames
  from sqlite_schema as tables, pragma_index_list(tables.name) as indexes
  where tables.type = 'table'`;

type IndexRow = { tableName: string; indexName: string; isUnique: number; columnNames: string };

/** Estimates how many of `rowCount` rows have one given value in the column. */
function estimateMatchCount(tableName: string, columnName: string, rowCount: number): number {
  if (columnName === 'workspaceId') return Math.min(rowCount, WORKSPACE_ROW_COUNT);
  if (columnName === 'id') return 1;
  const field = isEntityName(tableName) ? getEntity(tableName).fields[columnName] : undefined;
  if (field?.enumValues) return Math.ceil(rowCount / field.enumValues.length);
  return rowCount > ROWS_PER_VALUE ? ROWS_PER_VALUE : 1;
}

/** The format of `sqlite_stat1.stat`: the row count, then the matches of each column prefix. */
function formatStatistics({ tableName, isUnique, columnNames }: IndexRow): string {
  let rowCount = TABLE_ROW_COUNT;
  const matchCounts = columnNames.split(',').map((columnName) => {
    rowCount = estimateMatchCount(tableName, columnName, rowCount);
    return rowCount;
  });
  return [
    TABLE_ROW_COUNT,
    ...(isUnique ? matchCounts.with(-1, 1) : matchCounts),
    'noskipscan',
  ].join(' ');
}

/** Another connection sees the statistics only if it has not yet read the current schema. */
export function writePlannerStatistics(handle: DatabaseSync): void {
  // Analysing `sqlite_schema` measures nothing: it creates `sqlite_stat1`, and later reloads it.
  handle.exec('analyze sqlite_schema; delete from sqlite_stat1');
  const insertStatistics = handle.prepare('insert into sqlite_stat1 values (?, ?, ?)');
  for (const index of handle.prepare(SELECT_INDEXES_SQL).all() as IndexRow[])
    insertStatistics.run(index.tableName, index.indexName, formatStatistics(index));
  handle.exec('analyze sqlite_schema');
}
