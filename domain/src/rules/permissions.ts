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

export function canDelete(
  actor: Actor,
  entityName: EntityName,
  record: { createdBy: string | null },
): boolean {
  return canWrite(actor, entityName) && (actor.role === 'owner' || record.createdBy === actor.id);
}

/** Whether a contained record stops `actor` from deleting its container. */
export function isBlockingDeletion(actor: Actor, contained: { createdBy: string | null }): boolean {
  return actor.role !== 'owner' && contained.createdBy !== null && contained.createdBy !== actor.id;
}

/** Returns the member whose leads and events a report covers, or null for the whole workspace. */
export function resolveReportOwnerId(actor: Actor, requestedOwnerId: string | null): string | null {
  return actor.role === 'owner' ? requestedOwnerId : actor.id;
}

export function describeBlockedDeletion(entityName: EntityName): string {
  const { singular } = getEntity(entityName).label;
  return `This ${singular} holds records that someone else added. Ask the Owner to delete it.`;
}
