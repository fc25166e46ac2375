import { defineEntity } from '../schema/entity.ts';
import { amountField, nameField } from '../schema/field-types.ts';
import { addDefault } from '../schema/field.ts';

export const service = defineEntity({
  label: { singular: 'service', plural: 'services' },
  writableBy: 'owner',
  fields: {
    name: nameField,
    /** In the workspace's currency. */
    unitPrice: amountField,
    unit: addDefault(nameField, 'each'),
  },
  searchFields: ['name'],
});
