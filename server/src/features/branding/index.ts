import { ApiError } from '@crm/domain/api/errors';
import type { RecordOf } from '@crm/domain/schema/registry';
import { listCurrentRecords } from '../../records/hooks.ts';
import type { Transaction } from '../../records/transaction.ts';
import type { Feature } from '../feature.ts';
import { logoRoutes } from './logo-routes.ts';

async function assertOwnerWritesLogo(
  { member }: Transaction,
  attachments: RecordOf<'attachments'>[],
): Promise<void> {
  if (
    member?.role !== 'owner' &&
    attachments.some(({ parentType }) => parentType === 'workspace')
  ) {
    throw new ApiError('forbidden', 'Only the Owner can change the logo.');
  }
}

export const brandingFeature: Feature = {
  routes: logoRoutes,
  hooks: {
    attachments: {
      guard: (transaction, changes) =>
        assertOwnerWritesLogo(transaction, listCurrentRecords(changes)),
      beforeDelete: assertOwnerWritesLogo,
    },
  },
};
