import * as v from 'valibot';
import { defineEntity } from '../schema/entity.ts';
import {
  defineJson,
  defineLink,
  emailField,
  idField,
  nameField,
  phoneField,
} from '../schema/field-types.ts';
import { makeOptional } from '../schema/field.ts';
import { billingAddressFields } from './shared-fields.ts';

const MAX_DISTINCT_CONTACT_COUNT = 1000;

const contactIdsField = defineJson(
  v.pipe(
    v.array(idField.schema, 'Send a list of contacts.'),
    v.maxLength(MAX_DISTINCT_CONTACT_COUNT, `Use at most ${MAX_DISTINCT_CONTACT_COUNT}.`),
  ),
);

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
    /** Contacts that share `phone` or `email` with this one, but are not its duplicates. */
    distinctContactIds: makeOptional(contactIdsField),
  },
  searchFields: ['firstName', 'lastName', 'email', 'phone'],
  check: ({ firstName, lastName }) =>
    firstName === null && lastName === null ? { firstName: 'Enter a first or last name.' } : null,
});
