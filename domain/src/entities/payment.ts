import { defineEntity } from '../schema/entity.ts';
import { defineContainer, defineLink, nameField } from '../schema/field-types.ts';
import { makeOptional } from '../schema/field.ts';
import { signedAmountField, workspaceTodayField } from './shared-fields.ts';

export const payment = defineEntity({
  label: { singular: 'payment', plural: 'payments' },
  writableBy: 'members',
  fields: {
    eventId: defineContainer('events'),
    invoiceId: makeOptional(defineLink('invoices')),
    /** In the event's currency. A refund is negative. */
    amount: signedAmountField,
    receivedOn: workspaceTodayField,
    note: makeOptional(nameField),
  },
  check: ({ amount }) => (amount === 0 ? { amount: 'Enter an amount other than zero.' } : null),
  restrictDeletion: () => ({
    deletableBy: 'owner',
    message: 'Only the Owner can delete a payment.',
  }),
});
