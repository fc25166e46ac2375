import { defineEntity } from '../schema/entity.ts';
import { defineContainer, defineInteger, nameField } from '../schema/field-types.ts';

const MAX_TABLE_CAPACITY = 10_000;

/** A guest's seat is the `tableId` of their invitation to the table's function. */
export const table = defineEntity({
  label: { singular: 'table', plural: 'tables' },
  writableBy: 'members',
  fields: {
    functionId: defineContainer('functions'),
    name: nameField,
    capacity: defineInteger(1, MAX_TABLE_CAPACITY),
  },
});
