import type { AnyRecord } from '@crm/domain/schema/entity';
import { type EntityName, getEntity } from '@crm/domain/schema/registry';
import { getReferencedId, listRelationsFrom, type Relation } from '@crm/domain/schema/relations';
import type { Store } from '../../../database/store.ts';

/** The first group in which a record has a value names it. */
const NAME_FIELD_GROUPS = [
  ['number'],
  ['name'],
  ['title'],
  ['displayName'],
  ['firstName', 'lastName'],
  ['description'],
  ['text'],
  ['fileName'],
  ['date'],
];

/** The references that lead from a record to a record of `target`. */
export interface RelationPath {
  relations: Relation[];
  target: EntityName;
}

export function isNameField(fieldName: string): boolean {
  return NAME_FIELD_GROUPS.flat().includes(fieldName);
}

export function formatRecordName(entityName: EntityName, record: AnyRecord): string {
  for (const fieldNames of NAME_FIELD_GROUPS) {
    const parts = fieldNames.map((name) => record[name]).filter((part) => typeof part === 'string');
    if (parts.length > 0) return parts.join(' ');
  }
  return `Unnamed ${getEntity(entityName).label.singular}`;
}

/** The empty path to the entity itself, then the paths to its containers and to theirs. */
export function listContainerPaths(
  entityName: EntityName,
  relations: Relation[] = [],
): RelationPath[] {
  const outerPaths = listRelationsFrom(entityName)
    .filter((relation) => relation.kind === 'container')
    .flatMap((relation) => listContainerPaths(relation.target, [...relations, relation]));
  return [{ relations, target: entityName }, ...outerPaths];
}

/** Returns, for each of `records`, the record at the end of `relations`, if there is one. */
export async function followRelations(
  store: Store,
  records: AnyRecord[],
  relations: readonly Relation[],
): Promise<(AnyRecord | undefined)[]> {
  let current: (AnyRecord | undefined)[] = records;
  for (const relation of relations) {
    const ids = current.map((record) => record && getReferencedId(relation, record));
    const recordById: Map<string, AnyRecord> = await store.findRecords(relation.target, ids);
    current = ids.map((id) => (id ? recordById.get(id) : undefined));
  }
  return current;
}
