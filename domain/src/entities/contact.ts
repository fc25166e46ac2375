import { defineEntity } from '../schema/entity.ts';
import { defineLink, emailField, nameField, phoneField } from '../schema/field-types.ts';
import { makeOptional } from '../schema/field.ts';
import { billingAddressFields } from './shared-fields.ts';

export function formatContactName(names: {
  firstName: string | null;
  lastName: string | null;
}): string {
  return [names.firstName, names.lastName].filter(Boolean).join(' ');
}

/** The last word is the last name; a single word is a first name. */
export function splitFullName(name: string): { firstName: string; lastName: string | null } {
  const spaceIndex = name.lastIndexOf(' ');
  if (spaceIndex < 0) return { firstName: name, lastName: null };
  return { firstName: name.slice(0, spaceIndex).trim(), lastName: name.slice(spaceIndex + 1) };
}

export const contact = defineEntity({
  label: { singular: 'contact', plural: 'contacts' },
  writableBy: 'members',
  fields: {
    firstName: makeOptional(nameField),
    lastName: makeOptional(nameField),
    companyId: makeOptional(defineLink('companies')),
    phone: makeOptional(phoneField),
    email: makeOptional(emailField),
    ...billingAddressFields,
  },
  searchFields: ['firstName', 'lastName', 'email', 'phone'],
  check: ({ firstName, lastName }) =>
    firstName === null && lastName === null ? { firstName: 'Enter a first or last name.' } : null,
});
