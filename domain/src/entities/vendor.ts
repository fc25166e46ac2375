import { defineEntity } from '../schema/entity.ts';
import { emailField, nameField, phoneField } from '../schema/field-types.ts';
import { makeOptional } from '../schema/field.ts';

export const vendor = defineEntity({
  label: { singular: 'vendor', plural: 'vendors' },
  writableBy: 'owner',
  fields: {
    name: nameField,
    category: nameField,
    phone: makeOptional(phoneField),
    email: makeOptional(emailField),
  },
  searchFields: ['name', 'category', 'email', 'phone'],
});
