import { listDistinct } from '@crm/domain/collections';
import { parseSearchTerms } from '@crm/domain/rules/search-text';
import type { RecordOf } from '@crm/domain/schema/registry';
import { queryInChunks, type Reader, toUntypedReader } from '@crm/domain/sql/reader';
import { getSortKey, matchesSearch, startsWithSearch } from '../../data/copy/search.ts';
import {
  type ResultDescription,
  SEARCH_SOURCES,
  SEARCHED_ENTITIES,
  type SearchedEntity,
} from './search-sources.ts';

/** In the `all` scope, so that one entity's matches cannot hide the others'. */
const MAX_RESULTS_PER_ENTITY = 5;

export type SearchScope = SearchedEntity | 'all';

export interface SearchFilter {
  scope: SearchScope;
  searchText: string;
}

export interface SearchResult extends ResultDescription {
  /** A `more` result stands for the entity's remaining matches. */
  kind: 'record' | 'more';
  id: string;
  entityName: SearchedEntity;
  parentName?: string;
}

/** Names that start with `searchText` come first, so that "ann" finds Ann before Aaron Mann. */
async function searchEntity<Name extends SearchedEntity>(
  db: Reader,
  entityName: Name,
  searchText: string,
  limit: number,
): Promise<SearchResult[]> {
  const selection = toUntypedReader(db)
    .selectFrom(entityName as string)
    .selectAll()
    .orderBy(getSortKey(entityName));
  const isPrefixMatch = startsWithSearch(searchText, entityName);
  const prefixMatches = await selection.where(isPrefixMatch).limit(limit).execute();
  const otherMatches = await selection
    .where(matchesSearch(searchText, entityName))
    .where((eb) => eb.not(isPrefixMatch))
    .limit(limit - prefixMatches.length)
    .execute();
  const records = [...prefixMatches, ...otherMatches] as RecordOf<Name>[];
  return records.map((record) => ({
    ...SEARCH_SOURCES[entityName].describeRecord(record),
    kind: 'record',
    id: record.id,
    entityName,
  }));
}

async function searchAllEntities(db: Reader, searchText: string): Promise<SearchResult[]> {
  const groups = await Promise.all(
    SEARCHED_ENTITIES.map(async (entityName): Promise<SearchResult[]> => {
      const results = await searchEntity(db, entityName, searchText, MAX_RESULTS_PER_ENTITY + 1);
      if (results.length <= MAX_RESULTS_PER_ENTITY) return results;
      const title = `More ${SEARCH_SOURCES[entityName].pluralLabel.toLowerCase()}`;
      return [...results.slice(0, -1), { kind: 'more', id: entityName, entityName, title }];
    }),
  );
  return groups.flat();
}

async function addParentNames(db: Reader, results: SearchResult[]): Promise<SearchResult[]> {
  const parents = await queryInChunks(
    listDistinct(results.map((result) => result.parentId)),
    (ids) =>
      db
        .selectFrom('events')
        .select(['id', 'name'])
        .where('id', 'in', ids)
        .unionAll(db.selectFrom('leads').select(['id', 'title as name']).where('id', 'in', ids))
        .execute(),
  );
  const nameById = new Map(parents.map(({ id, name }) => [id, name]));
  return results.map((result) => ({
    ...result,
    parentName: result.parentId && nameById.get(result.parentId),
  }));
}

/** `limit` applies when `scope` is one entity. */
export async function searchWorkspace(
  db: Reader,
  { scope, searchText }: SearchFilter,
  limit: number,
): Promise<SearchResult[]> {
  if (parseSearchTerms(searchText).length === 0) return [];
  const results =
    scope === 'all'
      ? await searchAllEntities(db, searchText)
      : await searchEntity(db, scope, searchText, limit);
  return addParentNames(db, results);
}
