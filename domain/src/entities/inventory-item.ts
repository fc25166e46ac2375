import { defineEntity } from '../schema/entity.ts';
import { countField, nameField } from '../schema/field-types.ts';

export const inventoryItem = defineEntity({
  label: { singular: 'inventory item', plural: 'inventory items' },
  writableBy: 'owner',
  fields: {
    name: nameField,
    qtyOnHand: countField,
  },
  searchFields: ['name'],
});
