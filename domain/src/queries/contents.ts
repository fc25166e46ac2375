import { type EntityName, getEntity } from '../schema/registry.ts';
import { listRelationsTo, type Relation } from '../schema/relations.ts';
import { queryInChunks, type Reader, toUntypedReader } from '../sql/reader.ts';

/** A record whose entity declares `restrictDeletion` carries all its fields, for that rule. */
export interface ReferencingRecord {
  entityName: EntityName;
  id: string;
  createdBy: string | null;
}

export async function listReferencingRecords(
  db: Reader,
  relation: Relation,
  targetIds: readonly string[],
): Promise<ReferencingRecord[]> {
  const entity = getEntity(relation.source);
  const fieldNames = entity.restrictDeletion ? Object.keys(entity.fields) : [];
  const rows = await queryInChunks(targetIds, (ids) =>
    toUntypedReader(db)
      .selectFrom(relation.source as string)
      .select(['id', 'createdBy'])
      .select(fieldNames)
      .where(relation.fieldName, 'in', ids)
      .$if(relation.parentType !== undefined, (query) =>
        query.where('parentType', '=', relation.parentType),
      )
      .execute(),
  );
  return rows.map((row) => ({ ...row, entityName: relation.source }));
}

/** Lists, once each, every record that deleting `ids` would also delete. */
export async function listContainedRecords(
  db: Reader,
  entityName: EntityName,
  ids: readonly string[],
): Promise<ReferencingRecord[]> {
  const recordByKey = new Map<string, ReferencingRecord>();
  for (const relation of listRelationsTo(entityName, 'container')) {
    const children = await listReferencingRecords(db, relation, ids);
    if (children.length === 0) continue;
    const childIds = children.map((child) => child.id);
    const descendants = await listContainedRecords(db, relation.source, childIds);
    for (const record of [...children, ...descendants]) {
      recordByKey.set(`${record.entityName}/${record.id}`, record);
    }
  }
  return [...recordByKey.values()];
}

/** The direct contents whose entity declares `restrictDeletion`. They are few, unlike all contents. */
export async function listRestrictedContents(
  db: Reader,
  entityName: EntityName,
  ids: readonly string[],
): Promise<ReferencingRecord[]> {
  const queries = listRelationsTo(entityName, 'container')
    .filter((relation) => 'restrictDeletion' in getEntity(relation.source))
    .map((relation) => listReferencingRecords(db, relation, ids));
  return (await Promise.all(queries)).flat();
}
