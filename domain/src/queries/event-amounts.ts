import type { Reader } from '../sql/reader.ts';

/** The entities whose amounts are in their event's currency. */
const ENTITIES_IN_EVENT_CURRENCY = [
  'event-services',
  'expenses',
  'quotes',
  'invoices',
  'payments',
] as const;

export const CURRENCY_LOCKED_MESSAGE =
  'The currency cannot change once the event holds amounts in it.';

export async function hasEventAmounts(db: Reader, eventId: string): Promise<boolean> {
  for (const entityName of ENTITIES_IN_EVENT_CURRENCY) {
    const record = await db
      .selectFrom(entityName)
      .select('id')
      .where('eventId', '=', eventId)
      .limit(1)
      .executeTakeFirst();
    if (record) return true;
  }
  return false;
}
