import { computeLineTotal, MAX_AMOUNT } from '../rules/money.ts';
import { defineEntity } from '../schema/entity.ts';
import {
  amountField,
  dateField,
  defineContainer,
  defineLink,
  idField,
  nameField,
  quantityField,
} from '../schema/field-types.ts';
import { addDefault, makeOptional, makeReadOnly } from '../schema/field.ts';
import { percentField, signedAmountField } from './shared-fields.ts';

export const eventService = defineEntity({
  label: { singular: 'service line', plural: 'service lines' },
  writableBy: 'members',
  fields: {
    eventId: defineContainer('events'),
    serviceId: makeOptional(defineLink('services')),
    vendorId: makeOptional(defineLink('vendors')),
    /** What the vendor charges for the whole line. It counts only while `vendorId` is set. */
    vendorCost: makeOptional(amountField),
    vendorDueOn: makeOptional(dateField),
    /** When `name` or `price` is omitted on create, the server copies it from the catalog. */
    name: nameField,
    qty: addDefault(quantityField, 1),
    /** The function whose head count `qty` should equal. `qty` never changes automatically. */
    headCountFunctionId: makeOptional(defineLink('functions')),
    price: signedAmountField,
    taxRate: addDefault(percentField, 0),
    /** Without tax. */
    total: makeReadOnly(addDefault(signedAmountField, 0)),
    /** Set on the lines of an accepted quote, so that a later version of it replaces them. */
    quoteSeriesId: makeReadOnly(makeOptional(idField)),
  },
  derive: (line) => ({ total: computeLineTotal(line) }),
  check: ({ total }) =>
    Math.abs(total) > MAX_AMOUNT ? { qty: 'Quantity times price is too large.' } : null,
});
