import { ApiError } from '@crm/domain/api/errors';
import { isBlockingDeletion } from '@crm/domain/rules/permissions';
import type { RecordOf } from '@crm/domain/schema/registry';
import { requireWriter } from '../../records/client-writes.ts';
import type { Transaction } from '../../records/transaction.ts';

/** Refuses to discard a check-in, or an invitation that another member created. */
export async function withdrawInvitations(
  transaction: Transaction,
  invitations: readonly RecordOf<'invitations'>[],
): Promise<void> {
  const actor = requireWriter(transaction, 'invitations');
  if (invitations.some((invitation) => isBlockingDeletion(actor, invitation))) {
    const message = 'Someone else added some of these invitations. Ask the Owner to remove them.';
    throw new ApiError('forbidden', message);
  }
  const checkedIn = invitations.find(({ checkedInAt }) => checkedInAt !== null);
  if (checkedIn) {
    const { name } = await transaction.getRecord('guests', checkedIn.guestId);
    throw new ApiError('conflict', `${name} has already checked in. Undo the check-in first.`);
  }
  await transaction.deleteRecords(
    'invitations',
    invitations.map(({ id }) => id),
  );
}
