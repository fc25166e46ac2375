import { idField } from '@crm/domain/schema/field-types';
import * as v from 'valibot';
import { defineIntegerParameter } from '../http/request-schemas.ts';

/** The query parameters of a list that is sorted by id. */
export const pageEntries = {
  limit: defineIntegerParameter({ min: 1, max: 1000, defaultValue: 100 }),
  after: v.optional(idField.schema),
};

export function describePage(itemSchema: v.GenericSchema): v.GenericSchema {
  return v.object({ items: v.array(itemSchema), next: v.nullable(v.string()) });
}

/** `rows` holds up to `limit + 1` rows; the extra one shows that there is a next page. */
export function buildPage<Item extends { id: string }>(
  rows: Item[],
  limit: number,
): { items: Item[]; next: string | null } {
  const items = rows.slice(0, limit);
  return { items, next: rows.length > limit ? (items.at(-1)?.id ?? null) : null };
}
