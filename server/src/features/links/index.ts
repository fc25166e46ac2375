import { LINK_KINDS, listSubjectEntities } from '@crm/domain/api/links';
import { listDistinct } from '@crm/domain/collections';
import { type Hooks, listCurrentRecords } from '../../records/hooks.ts';
import type { Transaction } from '../../records/transaction.ts';
import type { Feature } from '../feature.ts';
import { withdrawLinks } from './links.ts';
import { linkRoutes } from './routes.ts';

function createWithdrawalHooks(): Hooks {
  const hooks: Hooks = {
    vendors: {
      afterDelete: (transaction, vendors) => withdrawLinks(transaction, 'vendorId', vendors),
    },
    members: {
      afterSave(transaction, changes) {
        const removedMembers = listCurrentRecords(changes).filter(
          (member) => member.removedAt !== null,
        );
        return withdrawLinks(transaction, 'memberId', removedMembers);
      },
    },
  };
  for (const entityName of listDistinct(LINK_KINDS.flatMap(listSubjectEntities))) {
    hooks[entityName] = {
      afterDelete: (transaction: Transaction, subjects: { id: string }[]): Promise<void> =>
        withdrawLinks(transaction, 'targetId', subjects),
    };
  }
  return hooks;
}

export const linksFeature: Feature = { routes: linkRoutes, hooks: createWithdrawalHooks() };
