import type { ImportEntityName } from '@crm/domain/api/imports';
import type { EntityName } from '@crm/domain/schema/registry';
import { listRelationsFrom } from '@crm/domain/schema/relations';
import { v7 as createUuid } from 'uuid';
import type { Transaction } from '../../records/transaction.ts';
import type { ImportPlan } from './import-plan.ts';

/** Sorts `entityNames` so that each comes after the ones that it references. */
function sortByReferences(entityNames: EntityName[]): EntityName[] {
  const unvisited = new Set(entityNames);
  const visitEntity = (name: EntityName): EntityName[] =>
    unvisited.delete(name)
      ? [...listRelationsFrom(name).flatMap(({ target }) => visitEntity(target)), name]
      : [];
  return entityNames.flatMap(visitEntity);
}

/** Creates the planned records and logs their change numbers. Returns the import's id, if any. */
export async function saveImport(
  transaction: Transaction,
  plan: ImportPlan,
  { entityName, createdBy }: { entityName: ImportEntityName; createdBy: string },
): Promise<string | null> {
  if (plan.rows.length === 0) return null;
  await plan.beforeSave?.(transaction);
  const firstChangeNumber = transaction.lastChangeNumber + 1;
  const createdEntityNames = sortByReferences([...plan.inputsByEntity.keys()]);
  for (const name of createdEntityNames) {
    await transaction.createRecords(name, plan.inputsByEntity.get(name) ?? []);
  }

  const id = createUuid();
  await transaction.connection.db
    .insertInto('imports')
    .values({
      workspaceId: transaction.workspaceId,
      id,
      createdBy,
      createdAt: transaction.now,
      entityName,
      eventId: plan.options.eventId ?? null,
      fileName: plan.options.fileName,
      createdEntityNames: createdEntityNames.join(),
      firstChangeNumber,
      lastChangeNumber: transaction.lastChangeNumber,
      recordCount: plan.rows.length,
      deletedCount: null,
    })
    .execute();
  return id;
}
