import { ApiError } from '@crm/domain/api/errors';
import type { RecordOf } from '@crm/domain/schema/registry';
import type { Transaction } from '../../records/transaction.ts';
import { assertCurrentOwner } from './owner-guard.ts';

export async function transferOwnership(
  transaction: Transaction,
  memberId: string,
): Promise<RecordOf<'members'>> {
  const { workspace } = transaction;
  const member = await transaction.getRecord('members', memberId);
  if (member.id === workspace.ownerId) return member;
  assertCurrentOwner(transaction);
  if (member.removedAt !== null)
    throw new ApiError('conflict', `${member.displayName} is no longer a member.`);

  await transaction.updateRecord('workspaces', { id: workspace.id, ownerId: member.id });
  await transaction.updateRecord('members', { id: workspace.ownerId, role: 'member' });
  return transaction.updateRecord('members', { id: member.id, role: 'owner' });
}
