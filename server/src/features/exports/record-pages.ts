import { setImmediate } from 'node:timers/promises';
import { listDistinct, splitIntoChunks } from '@crm/domain/collections';
import type { AnyRecord } from '@crm/domain/schema/entity';
import type { EntityName, RecordOf } from '@crm/domain/schema/registry';
import { toUntypedReader } from '@crm/domain/sql/reader';
import type { ExportScope } from './columns/column.ts';

/** Other requests are answered between pages, so this bounds their delay as well as memory. */
const RECORDS_PER_PAGE = 250;

/** Yields the records that match the scope's filters, sorted by id. No page is empty. */
export async function* readRecordPages<Name extends EntityName>(
  { store, filters }: ExportScope,
  entityName: Name,
): AsyncGenerator<RecordOf<Name>[]> {
  let after = '';
  while (true) {
    const records = await store.listRecords(entityName, {
      filters,
      after,
      limit: RECORDS_PER_PAGE,
    });
    const lastRecord = records.at(-1);
    if (!lastRecord) return;
    yield records;
    after = lastRecord.id;
    await setImmediate();
  }
}

/** Like `readRecordPages`, but yields only the records of `ids`, in that order. */
export async function* readSelectedPages(
  { store, filters }: ExportScope,
  entityName: EntityName,
  ids: readonly string[],
): AsyncGenerator<AnyRecord[]> {
  const matchesFilters = (record: AnyRecord): boolean =>
    Object.entries(filters).every(([fieldName, value]) => record[fieldName] === value);
  for (const pageIds of splitIntoChunks(listDistinct(ids), RECORDS_PER_PAGE)) {
    const recordById: Map<string, AnyRecord> = await store.findRecords(entityName, pageIds);
    const records = pageIds.flatMap((id) => recordById.get(id) ?? []).filter(matchesFilters);
    if (records.length > 0) yield records;
    await setImmediate();
  }
}

export async function countRecords(
  { store, filters }: ExportScope,
  entityName: EntityName,
): Promise<number> {
  const { recordCount } = await toUntypedReader(store.db)
    .selectFrom(entityName as string)
    .select((eb) => eb.fn.countAll<number>().as('recordCount'))
    .where((eb) => eb.and(filters))
    .executeTakeFirstOrThrow();
  return recordCount;
}
