import type { RecordOf } from '../schema/registry.ts';

/** The values that a line copies from a service. A price in another currency is not copied. */
export function buildLineValues(
  service: RecordOf<'services'>,
  { catalogCurrency, lineCurrency }: { catalogCurrency: string; lineCurrency: string },
): { name: string; price: number | null } {
  return { name: service.name, price: catalogCurrency === lineCurrency ? service.unitPrice : null };
}
