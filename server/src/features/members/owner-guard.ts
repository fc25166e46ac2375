import { ApiError } from '@crm/domain/api/errors';
import type { Transaction } from '../../records/transaction.ts';

/** A route checks the caller's role before the lock, so a concurrent transfer can commit after it. */
export function assertCurrentOwner({ memberId, workspace }: Transaction): void {
  if (memberId !== workspace.ownerId)
    throw new ApiError('forbidden', 'Only the Owner can do this.');
}
