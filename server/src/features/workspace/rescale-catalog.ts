import { getCurrencyDigits } from '@crm/domain/rules/currency';
import { divideRounded } from '@crm/domain/rules/money';
import type { Change } from '../../records/hooks.ts';
import type { Transaction } from '../../records/transaction.ts';

/**
 * Catalog prices are in the workspace's currency. When that changes they keep their value in major units:
 * without this, 100.00 USD (10000) would read as 10,000 JPY.
 */
export async function rescaleCatalog(
  transaction: Transaction,
  changes: Change<'workspaces'>[],
): Promise<void> {
  for (const { previous, current } of changes) {
    if (!previous || previous.currency === current.currency) continue;
    const oldScale = 10n ** BigInt(getCurrencyDigits(previous.currency));
    const newScale = 10n ** BigInt(getCurrencyDigits(current.currency));
    const services = await transaction.db
      .selectFrom('services')
      .select(['id', 'unitPrice'])
      .execute();
    await transaction.updateRecords(
      'services',
      services.map(({ id, unitPrice }) => ({
        id,
        unitPrice: divideRounded(BigInt(unitPrice) * newScale, oldScale),
      })),
    );
  }
}
