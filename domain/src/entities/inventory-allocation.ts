import { defineEntity } from '../schema/entity.ts';
import { defineContainer, defineInteger, MAX_COUNT } from '../schema/field-types.ts';

export const inventoryAllocation = defineEntity({
  label: { singular: 'allocation', plural: 'allocations' },
  writableBy: 'members',
  fields: {
    itemId: defineContainer('inventory-items'),
    eventId: defineContainer('events'),
    qty: defineInteger(1, MAX_COUNT),
  },
});
