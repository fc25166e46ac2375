import { defineEntity, type DeletionRestriction } from '../schema/entity.ts';
import {
  dateField,
  defineContainer,
  defineEnum,
  instantField,
  notesField,
} from '../schema/field-types.ts';
import { addDefault, makeOptional, makeReadOnly } from '../schema/field.ts';
import { checkDocumentTotals, deriveDocumentTotals, documentFields } from './billing-document.ts';

const INVOICE_STATUSES = ['draft', 'issued', 'void'] as const;
export type InvoiceStatus = (typeof INVOICE_STATUSES)[number];

const DELETION_RESTRICTIONS: Record<InvoiceStatus, DeletionRestriction | null> = {
  draft: null,
  issued: { deletableBy: 'nobody', message: 'An issued invoice cannot be deleted. Void it first.' },
  void: { deletableBy: 'owner', message: 'Only the Owner can delete a voided invoice.' },
};

export const invoice = defineEntity({
  label: { singular: 'invoice', plural: 'invoices' },
  writableBy: 'members',
  fields: {
    eventId: defineContainer('events'),
    ...documentFields,
    status: makeReadOnly(addDefault(defineEnum(INVOICE_STATUSES), 'draft')),
    dueOn: dateField,
    /** Copied from the workspace on issue. */
    paymentInstructions: makeReadOnly(makeOptional(notesField)),
    voidedAt: makeReadOnly(makeOptional(instantField)),
  },
  derive: deriveDocumentTotals,
  check: checkDocumentTotals,
  restrictDeletion: ({ status }) => DELETION_RESTRICTIONS[status],
});
