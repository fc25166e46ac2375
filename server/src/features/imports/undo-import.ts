import { ApiError } from '@crm/domain/api/errors';
import type { UndoResult } from '@crm/domain/api/imports';
import { type Actor, canDelete } from '@crm/domain/rules/permissions';
import { type EntityName, isEntityName } from '@crm/domain/schema/registry';
import { listRelationsFrom, listRelationsTo, type Relation } from '@crm/domain/schema/relations';
import { queryInChunks, toUntypedReader } from '@crm/domain/sql/reader';
import type { Store } from '../../database/store.ts';
import type { ServerTables } from '../../database/tables.ts';
import type { Transaction } from '../../records/transaction.ts';
import { processInChunks } from '../../records/yielding-chunks.ts';

type ImportLog = ServerTables['imports'];

/** Lists those of `ids` that a record with a change number above `changedAfter` references. */
async function listReferencedIds(
  { db }: Store,
  { source, fieldName }: Relation,
  ids: string[],
  changedAfter: number,
): Promise<unknown[]> {
  const rows = await queryInChunks(ids, (chunk) =>
    toUntypedReader(db)
      .selectFrom(source as string)
      .select([fieldName, 'changeNumber'])
      .where(fieldName, 'in', chunk)
      .execute(),
  );
  return rows.filter((row) => Number(row.changeNumber) > changedAfter).map((row) => row[fieldName]);
}

/**
 * A record is untouched while its change number is still one of the import's, nothing links to it,
 * and it contains only what the import put there.
 */
async function listUntouchedIds(
  store: Store,
  entityName: EntityName,
  log: ImportLog,
): Promise<string[]> {
  const records = await toUntypedReader(store.db)
    .selectFrom(entityName as string)
    .select('id')
    .where('changeNumber', '>=', log.firstChangeNumber)
    .where('changeNumber', '<=', log.lastChangeNumber)
    .execute();
  const ids = records.map(({ id }) => id);

  const referencedIds: unknown[][] = [];
  for (const relation of listRelationsTo(entityName, 'link')) {
    // A link between two of the import's own records, such as a plus-one's, keeps neither.
    const changedAfter = relation.source === entityName ? log.lastChangeNumber : 0;
    referencedIds.push(await listReferencedIds(store, relation, ids, changedAfter));
  }
  for (const relation of listRelationsTo(entityName, 'container')) {
    referencedIds.push(await listReferencedIds(store, relation, ids, log.lastChangeNumber));
  }
  const touchedIds = new Set(referencedIds.flat());
  return ids.filter((id) => !touchedIds.has(id));
}

/** Referencing entities come first. Contained ones, such as a lead's note, follow their container. */
function listEntitiesToUndo(log: ImportLog): EntityName[] {
  const createdNames = log.createdEntityNames.split(',').filter(isEntityName);
  const isContained = (name: EntityName): boolean =>
    listRelationsFrom(name).some(
      ({ kind, target }) => kind === 'container' && createdNames.includes(target),
    );
  return createdNames.filter((name) => !isContained(name)).reverse();
}

/** Returns how many records of the import's own entity were deleted. */
async function deleteUntouchedRecords(transaction: Transaction, log: ImportLog): Promise<number> {
  let deletedCount = 0;
  for (const entityName of listEntitiesToUndo(log)) {
    const ids = await listUntouchedIds(transaction, entityName, log);
    await processInChunks(ids, (chunk) => transaction.deleteRecords(entityName, chunk));
    if (entityName === log.entityName) deletedCount = ids.length;
  }
  return deletedCount;
}

/** Repeating an undo deletes nothing more and returns the same result. */
export async function undoImport(
  transaction: Transaction,
  actor: Actor,
  id: string,
): Promise<UndoResult> {
  const { connection, workspaceId } = transaction;
  const log = await connection.db
    .selectFrom('imports')
    .selectAll()
    .where((eb) => eb.and({ workspaceId, id }))
    .executeTakeFirst();
  if (!log) throw new ApiError('not_found', 'This import was not found.');
  if (!canDelete(actor, log.entityName, log)) {
    throw new ApiError('forbidden', 'Only the Owner or whoever made this import can undo it.');
  }

  const deletedCount = log.deletedCount ?? (await deleteUntouchedRecords(transaction, log));
  await connection.db
    .updateTable('imports')
    .set({ deletedCount })
    .where((eb) => eb.and({ workspaceId, id }))
    .execute();
  return { deletedCount, changedCount: log.recordCount - deletedCount };
}
