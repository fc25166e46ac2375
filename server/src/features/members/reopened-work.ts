import { ACTIVE_EVENT_STATUSES } from '@crm/domain/entities/event';
import { isClosedStage } from '@crm/domain/entities/lead';
import type { EntityName, RecordOf } from '@crm/domain/schema/registry';
import { type EntityHooks, hasChanged } from '../../records/hooks.ts';

/** Closed work keeps a removed member's name. Reopening it assigns it to the Owner. */
function createReopenHooks<Name extends EntityName>(
  fieldName: keyof RecordOf<Name>,
  isOpen: (record: RecordOf<Name>, now: string) => boolean,
): EntityHooks<Name> {
  return {
    async beforeUpdate(transaction, changes) {
      const { now, workspace } = transaction;
      for (const change of changes) {
        const { previous, current } = change;
        const isReopened = previous !== null && !isOpen(previous, now) && isOpen(current, now);
        if (!isReopened || hasChanged(change, fieldName)) continue;
        const assignee = await transaction.getRecord('members', String(current[fieldName]));
        if (assignee.removedAt !== null) Object.assign(current, { [fieldName]: workspace.ownerId });
      }
    },
  };
}

export const reopenHooks = {
  leads: createReopenHooks<'leads'>('ownerId', ({ stage }) => !isClosedStage(stage)),
  events: createReopenHooks<'events'>('ownerId', (event) =>
    ACTIVE_EVENT_STATUSES.some((status) => status === event.status),
  ),
  tasks: createReopenHooks<'tasks'>('assigneeId', ({ status }) => status === 'open'),
  appointments: createReopenHooks<'appointments'>('assigneeId', ({ endAt }, now) => endAt > now),
};
