import { defineEntity } from '../schema/entity.ts';
import {
  currencyField,
  defineInteger,
  defineLink,
  instantField,
  nameField,
  notesField,
  regionField,
  timeZoneField,
} from '../schema/field-types.ts';
import { addDefault, makeOptional, makeReadOnly } from '../schema/field.ts';
import { billingAddressFields, percentField } from './shared-fields.ts';

const counterField = makeReadOnly(addDefault(defineInteger(1, Number.MAX_SAFE_INTEGER), 1));

export const workspace = defineEntity({
  label: { singular: 'workspace', plural: 'workspaces' },
  writableBy: 'server',
  fields: {
    name: nameField,
    ownerId: makeReadOnly(defineLink('members')),
    currency: currencyField,
    timeZone: timeZoneField,
    /** The country in which phone numbers without a country code are parsed. */
    region: regionField,
    /** The legal name on quotes and invoices, where it differs from `name`. */
    businessName: makeOptional(nameField),
    ...billingAddressFields,
    logoId: makeReadOnly(makeOptional(defineLink('attachments'))),
    paymentInstructions: makeOptional(notesField),
    defaultTerms: makeOptional(notesField),
    defaultTaxRate: makeOptional(percentField),
    nextQuoteNumber: counterField,
    nextInvoiceNumber: counterField,
    /** The time of the latest restore after which the Owner confirmed `nextInvoiceNumber`. */
    confirmedRestoreAt: makeReadOnly(makeOptional(instantField)),
  },
});
