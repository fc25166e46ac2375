import { getZonedDate } from '../rules/time-zone.ts';
import { defineEntity } from '../schema/entity.ts';
import {
  amountField,
  dateField,
  defineContainer,
  defineLink,
  nameField,
} from '../schema/field-types.ts';
import { addComputedDefault, makeOptional } from '../schema/field.ts';

export const expense = defineEntity({
  label: { singular: 'expense', plural: 'expenses' },
  writableBy: 'members',
  fields: {
    eventId: defineContainer('events'),
    description: nameField,
    /** In the event's currency. */
    amount: amountField,
    paidAt: addComputedDefault(dateField, ({ now, workspace }) =>
      getZonedDate(now, workspace.timeZone),
    ),
    vendorId: makeOptional(defineLink('vendors')),
  },
});
