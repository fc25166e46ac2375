import { computeLineTotal, MAX_AMOUNT } from '../rules/money.ts';
import { defineEntity } from '../schema/entity.ts';
import {
  amountField,
  defineContainer,
  defineLink,
  nameField,
  quantityField,
} from '../schema/field-types.ts';
import { addDefault, makeOptional, makeReadOnly } from '../schema/field.ts';

export const eventService = defineEntity({
  label: { singular: 'service line', plural: 'service lines' },
  writableBy: 'members',
  fields: {
    eventId: defineContainer('events'),
    serviceId: makeOptional(defineLink('services')),
    vendorId: makeOptional(defineLink('vendors')),
    /** When `name` or `price` is omitted on create, the server copies it from the catalog. */
    name: nameField,
    qty: addDefault(quantityField, 1),
    /** The function whose head count `qty` should equal. `qty` never changes automatically. */
    headCountFunctionId: makeOptional(defineLink('functions')),
    price: amountField,
    total: makeReadOnly(addDefault(amountField, 0)),
  },
  derive: (line) => ({ total: computeLineTotal(line) }),
  check: ({ total }) =>
    Math.abs(total) > MAX_AMOUNT ? { qty: 'Quantity times price is too large.' } : null,
});
