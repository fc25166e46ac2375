import { createFieldError } from '@crm/domain/api/errors';
import { groupBy } from '@crm/domain/collections';
import { type EntityName, getEntity } from '@crm/domain/schema/registry';
import { getReferencedId, listRelationsTo, type Relation } from '@crm/domain/schema/relations';
import type { Change, Hooks } from '../../records/hooks.ts';
import type { Transaction } from '../../records/transaction.ts';

async function assertAssigneesActive(
  transaction: Transaction,
  relation: Relation,
  changes: Change<EntityName>[],
): Promise<void> {
  const assigneeIds = changes
    .filter(
      ({ previous, current }) =>
        !previous || getReferencedId(relation, previous) !== getReferencedId(relation, current),
    )
    .map(({ current }) => getReferencedId(relation, current))
    .filter((id) => id !== transaction.memberId);
  if (assigneeIds.length === 0) return;

  for (const member of (await transaction.findRecords('members', assigneeIds)).values()) {
    if (member.removedAt !== null) {
      throw createFieldError(
        'invalid',
        relation.fieldName,
        `${member.displayName} is no longer a member.`,
      );
    }
  }
}

function isAssignable({ source, fieldName }: Relation): boolean {
  const { writableBy, fields } = getEntity(source);
  return writableBy !== 'server' && !fields[fieldName]?.isReadOnly;
}

/** Guards every field in which a client names a member, so that no work goes to a removed one. */
export function createAssignmentGuards(): Hooks {
  const assignableRelations = listRelationsTo('members', 'link').filter(isAssignable);
  const hooks: Hooks = {};
  for (const [entityName, relations] of groupBy(
    assignableRelations,
    (relation) => relation.source,
  )) {
    hooks[entityName] = {
      async guard(transaction: Transaction, changes: Change<EntityName>[]): Promise<void> {
        for (const relation of relations)
          await assertAssigneesActive(transaction, relation, changes);
      },
    };
  }
  return hooks;
}
