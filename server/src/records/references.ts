import { createFieldError } from '@crm/domain/api/errors';
import type { AnyRecord } from '@crm/domain/schema/entity';
import { type EntityName, getEntity } from '@crm/domain/schema/registry';
import { getReferencedId, listRelationsFrom } from '@crm/domain/schema/relations';
import type { Store } from '../database/store.ts';

/** Throws unless every new or changed reference points at a record of the store's workspace. */
export async function assertReferencesExist(
  store: Store,
  entityName: EntityName,
  changes: readonly { previous: AnyRecord | null; current: AnyRecord }[],
): Promise<void> {
  for (const relation of listRelationsFrom(entityName)) {
    const ids = new Set<string>();
    for (const { previous, current } of changes) {
      const id = getReferencedId(relation, current);
      if (id !== null && (previous === null || id !== getReferencedId(relation, previous)))
        ids.add(id);
    }
    if (ids.size === 0) continue;

    const targets = await store.findRecords(relation.target, [...ids]);
    if (targets.size < ids.size) {
      const { singular } = getEntity(relation.target).label;
      throw createFieldError(
        'invalid',
        relation.fieldName,
        `That ${singular} does not exist. It may have been deleted.`,
      );
    }
  }
}
