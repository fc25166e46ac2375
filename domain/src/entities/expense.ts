import { defineEntity } from '../schema/entity.ts';
import { amountField, defineContainer, defineLink, nameField } from '../schema/field-types.ts';
import { makeOptional } from '../schema/field.ts';
import { workspaceTodayField } from './shared-fields.ts';

export const expense = defineEntity({
  label: { singular: 'expense', plural: 'expenses' },
  writableBy: 'members',
  fields: {
    eventId: defineContainer('events'),
    description: nameField,
    /** In the event's currency. */
    amount: amountField,
    paidAt: workspaceTodayField,
    vendorId: makeOptional(defineLink('vendors')),
  },
});
