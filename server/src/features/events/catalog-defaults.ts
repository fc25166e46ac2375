import { createFieldError } from '@crm/domain/api/errors';
import { buildLineValues } from '@crm/domain/rules/catalog';
import { readInputId } from '../../records/input-id.ts';
import type { Transaction } from '../../records/transaction.ts';

/** A line copies the catalog's name and price, so that later catalog edits leave it unchanged. */
export async function fillCatalogDefaults(
  transaction: Transaction,
  lines: Record<string, unknown>[],
): Promise<void> {
  const serviceById = await transaction.findRecords(
    'services',
    lines.map((line) => readInputId(line.serviceId)),
  );
  const eventById = await transaction.findRecords(
    'events',
    lines.map((line) => readInputId(line.eventId)),
  );
  for (const line of lines) {
    const serviceId = readInputId(line.serviceId);
    if (serviceId === null) continue;
    const service = serviceById.get(serviceId);
    if (!service)
      throw createFieldError('invalid', 'serviceId', 'That service is not in the catalog.');

    const catalogCurrency = transaction.workspace.currency;
    const lineCurrency =
      eventById.get(readInputId(line.eventId) ?? '')?.currency ?? catalogCurrency;
    const { name, price } = buildLineValues(service, { catalogCurrency, lineCurrency });
    line.name ??= name;
    line.price ??= price;
  }
}
