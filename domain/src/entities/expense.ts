import { defineEntity, type FieldErrors } from '../schema/entity.ts';
import {
  amountField,
  currencyField,
  defineContainer,
  defineLink,
  nameField,
} from '../schema/field-types.ts';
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
    /** What was paid, in `originalCurrency`. No total includes it. */
    originalAmount: makeOptional({ ...amountField, currencyFieldName: 'originalCurrency' }),
    originalCurrency: makeOptional(currencyField),
  },
  check({ originalAmount, originalCurrency }): FieldErrors | null {
    if ((originalAmount === null) === (originalCurrency === null)) return null;
    return originalAmount === null
      ? { originalAmount: 'Enter what was paid in that currency.' }
      : { originalCurrency: 'Choose the currency in which this was paid.' };
  },
});
