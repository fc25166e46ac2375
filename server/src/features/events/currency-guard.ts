import { createFieldError } from '@crm/domain/api/errors';
import { CURRENCY_LOCKED_MESSAGE, hasEventAmounts } from '@crm/domain/queries/event-amounts';
import type { Change } from '../../records/hooks.ts';
import type { Transaction } from '../../records/transaction.ts';

export async function assertCurrencyUnlocked(
  { db }: Transaction,
  changes: Change<'events'>[],
): Promise<void> {
  for (const { previous, current } of changes) {
    if (
      previous &&
      previous.currency !== current.currency &&
      (await hasEventAmounts(db, current.id))
    ) {
      throw createFieldError('conflict', 'currency', CURRENCY_LOCKED_MESSAGE);
    }
  }
}
