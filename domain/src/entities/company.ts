import { defineEntity } from '../schema/entity.ts';
import { emailField, nameField, notesField, phoneField } from '../schema/field-types.ts';
import { makeOptional } from '../schema/field.ts';
import { billingAddressFields } from './shared-fields.ts';

export const company = defineEntity({
  label: { singular: 'company', plural: 'companies' },
  writableBy: 'members',
  fields: {
    name: nameField,
    phone: makeOptional(phoneField),
    email: makeOptional(emailField),
    ...billingAddressFields,
    notes: makeOptional(notesField),
  },
  searchFields: ['name', 'email', 'phone'],
});
