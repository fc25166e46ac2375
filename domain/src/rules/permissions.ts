import { ApiError } from '../api/errors.ts';
import type { DeletionRestriction } from '../schema/entity.ts';
import { type EntityName, getEntity } from '../schema/registry.ts';

export interface Actor {
  id: string;
  role: 'owner' | 'member';
}

/** Whether `actor` may create and edit records of the entity. */
export function canWrite(actor: Actor, entityName: EntityName): boolean {
  const { writableBy } = getEntity(entityName);
  return writableBy === 'members' || (writableBy === 'owner' && actor.role === 'owner');
}

/** A whole record, where its entity declares `restrictDeletion`. */
type DeletedRecord = { createdBy: string | null };

/** Returns the record's restriction, unless `actor` is exempt from it. */
function findRestriction(
  actor: Actor,
  entityName: EntityName,
  record: DeletedRecord,
): DeletionRestriction | null {
  const restriction = getEntity(entityName).restrictDeletion?.(record) ?? null;
  return restriction?.deletableBy === 'owner' && actor.role === 'owner' ? null : restriction;
}

/** Returns null when `actor`, who may write the entity, may also delete `record`. */
export function findDeletionError(
  actor: Actor,
  entityName: EntityName,
  record: DeletedRecord,
): ApiError | null {
  const restriction = findRestriction(actor, entityName, record);
  if (restriction) {
    const code = restriction.deletableBy === 'owner' ? 'forbidden' : 'conflict';
    return new ApiError(code, restriction.message);
  }
  if (actor.role === 'owner' || record.createdBy === actor.id) return null;
  const { singular } = getEntity(entityName).label;
  return new ApiError(
    'forbidden',
    `Only the Owner or whoever added this ${singular} can delete it.`,
  );
}

export function canDelete(actor: Actor, entityName: EntityName, record: DeletedRecord): boolean {
  return canWrite(actor, entityName) && findDeletionError(actor, entityName, record) === null;
}

/** Whether a contained record is someone else's, which stops `actor` from deleting its container. */
export function isBlockingDeletion(actor: Actor, contained: { createdBy: string | null }): boolean {
  return actor.role !== 'owner' && contained.createdBy !== null && contained.createdBy !== actor.id;
}

/** Returns null unless one of `contents` stops `actor` from deleting their container. */
export function findContentsError(
  actor: Actor,
  entityName: EntityName,
  contents: readonly (DeletedRecord & { entityName: EntityName })[],
): ApiError | null {
  const { singular } = getEntity(entityName).label;
  const isOwner = actor.role === 'owner';
  for (const record of contents) {
    const restriction = findRestriction(actor, record.entityName, record);
    if (restriction) {
      const { plural } = getEntity(record.entityName).label;
      const advice = isOwner ? restriction.message : 'Ask the Owner to delete it.';
      return new ApiError(
        isOwner ? 'conflict' : 'forbidden',
        `This ${singular} holds ${plural}. ${advice}`,
      );
    }
    if (isBlockingDeletion(actor, record)) {
      return new ApiError(
        'forbidden',
        `This ${singular} holds records that someone else added. Ask the Owner to delete it.`,
      );
    }
  }
  return null;
}

/** Returns the member whose leads and events a report covers, or null for the whole workspace. */
export function resolveReportOwnerId(actor: Actor, requestedOwnerId: string | null): string | null {
  return actor.role === 'owner' ? requestedOwnerId : actor.id;
}
