import type { SyncPage } from '@crm/domain/api/sync';
import { groupBy } from '@crm/domain/collections';
import { foldText } from '@crm/domain/rules/search-text';
import type { AnyRecord } from '@crm/domain/schema/entity';
import { ENTITY_NAMES, type EntityName, getEntity, listColumns } from '@crm/domain/schema/registry';
import type { SqlStatement } from '../ports/ports.ts';
import { listCopyColumns } from './copy-schema.ts';

export interface TableStatement extends SqlStatement {
  entityName: EntityName;
}

function buildSearchText(entityName: EntityName, record: AnyRecord): string | null {
  const texts = getEntity(entityName).searchFields?.map((name) => record[name]);
  return texts ? foldText(texts.filter((text) => typeof text === 'string').join(' ')) : null;
}

/** One statement over a JSON array is much faster than one statement per row. */
function buildUpsert(
  entityName: EntityName,
  records: AnyRecord[],
  generation: number,
): TableStatement {
  const rows = records.map((record) => [
    ...listColumns(entityName).map(({ name }) => record[name]),
    buildSearchText(entityName, record),
    generation,
  ]);
  const columns = listCopyColumns(entityName);
  return {
    entityName,
    sql: `insert or replace into "${entityName}" (${columns.map(({ name }) => `"${name}"`).join()})
          select ${columns.map((_, index) => `value ->> ${index}`).join()} from jsonb_each(?)`,
    parameters: [JSON.stringify(rows)],
  };
}

function buildDelete(entityName: EntityName, ids: string[]): TableStatement {
  return {
    entityName,
    sql: `delete from "${entityName}" where id in (select value from json_each(?))`,
    parameters: [JSON.stringify(ids)],
  };
}

/** Ignores unknown entities and fields, because the server may be newer than the app. */
export function buildPageStatements(page: SyncPage, generation: number): TableStatement[] {
  const tombstonesByEntity = groupBy(page.tombstones, (tombstone) => tombstone.entity);
  const statements: TableStatement[] = [];
  for (const entityName of ENTITY_NAMES) {
    const deletedIds = tombstonesByEntity.get(entityName)?.map((tombstone) => tombstone.id);
    const records = page.changes[entityName];
    if (deletedIds) statements.push(buildDelete(entityName, deletedIds));
    if (records) statements.push(buildUpsert(entityName, records, generation));
  }
  return statements;
}

/** Deletes the rows that a finished refill did not write again. */
export function buildSweepStatements(generation: number): TableStatement[] {
  return ENTITY_NAMES.map((entityName) => ({
    entityName,
    sql: `delete from "${entityName}" where generation < ?`,
    parameters: [generation],
  }));
}
