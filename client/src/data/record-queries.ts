import type { EntityName, RecordOf } from '@crm/domain/schema/registry';
import { type Reader, toUntypedReader } from '@crm/domain/sql/reader';
import { getSortKey, matchesSearch } from './copy/search.ts';
import { type PagedRows, useLiveQuery, usePagedQuery } from './use-live-query.ts';

export async function findRecord<Name extends EntityName>(
  db: Reader,
  entityName: Name,
  id: string | null | undefined,
): Promise<RecordOf<Name> | null> {
  if (!id) return null;
  const record = await toUntypedReader(db)
    .selectFrom(entityName as string)
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
  return (record as RecordOf<Name> | undefined) ?? null;
}

/** Returns undefined while loading, and null when the copy has no such record. */
export function useRecord<Name extends EntityName>(
  entityName: Name,
  id: string | null | undefined,
): RecordOf<Name> | null | undefined {
  return useLiveQuery(findRecord<Name>, entityName, id);
}

/** Sorted by name. The entity must declare `searchFields`. */
export async function searchRecords<Name extends EntityName>(
  db: Reader,
  { entityName, searchText }: { entityName: Name; searchText: string },
  limit: number,
): Promise<RecordOf<Name>[]> {
  const records = await toUntypedReader(db)
    .selectFrom(entityName as string)
    .selectAll()
    .where(matchesSearch(searchText, entityName))
    .orderBy(getSortKey(entityName))
    .limit(limit)
    .execute();
  return records as RecordOf<Name>[];
}

export function useRecordSearch<Name extends EntityName>(
  entityName: Name,
  searchText: string,
): PagedRows<RecordOf<Name>> {
  return usePagedQuery(searchRecords<Name>, { entityName, searchText });
}
