import { defineEntity } from '../schema/entity.ts';
import { emailField, nameField, notesField, phoneField } from '../schema/field-types.ts';
import { makeOptional } from '../schema/field.ts';

export const company = defineEntity({
  label: { singular: 'company', plural: 'companies' },
  writableBy: 'members',
  fields: {
    name: nameField,
    phone: makeOptional(phoneField),
    email: makeOptional(emailField),
    notes: makeOptional(notesField),
  },
  searchFields: ['name', 'email', 'phone'],
});
