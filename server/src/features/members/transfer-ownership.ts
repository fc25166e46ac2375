import { ApiError } from '@crm/domain/api/errors';
import type { RecordOf } from '@crm/domain/schema/registry';
import type { Transaction } from '../../records/transaction.ts';

export async function transferOwnership(
  transaction: Transaction,
  memberId: string,
): Promise<RecordOf<'members'>> {
  const { workspace } = transaction;
  const member = await transaction.getRecord('members', memberId);
  if (member.id === workspace.ownerId) return member;
  // The route checked the caller's role before the lock; a concurrent transfer may have won since.
  if (transaction.memberId !== workspace.ownerId)
    throw new ApiError('forbidden', 'Only the Owner can do this.');
  if (member.removedAt !== null)
    throw new ApiError('conflict', `${member.displayName} is no longer a member.`);

  await transaction.updateRecord('workspaces', { id: workspace.id, ownerId: member.id });
  await transaction.updateRecord('members', { id: workspace.ownerId, role: 'member' });
  return transaction.updateRecord('members', { id: member.id, role: 'owner' });
}
