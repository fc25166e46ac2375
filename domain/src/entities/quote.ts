import { defineEntity } from '../schema/entity.ts';
import {
  countField,
  dateField,
  defineContainer,
  defineEnum,
  idField,
  instantField,
  nameField,
} from '../schema/field-types.ts';
import { addDefault, makeOptional, makeReadOnly } from '../schema/field.ts';
import { checkDocumentTotals, deriveDocumentTotals, documentFields } from './billing-document.ts';

const QUOTE_STATUSES = ['draft', 'issued', 'accepted', 'declined', 'replaced'] as const;
export type QuoteStatus = (typeof QUOTE_STATUSES)[number];

export const quote = defineEntity({
  label: { singular: 'quote', plural: 'quotes' },
  writableBy: 'members',
  fields: {
    /** Converting the lead moves its quotes to the event. */
    leadId: makeOptional(defineContainer('leads')),
    eventId: makeOptional(defineContainer('events')),
    ...documentFields,
    status: makeReadOnly(addDefault(defineEnum(QUOTE_STATUSES), 'draft')),
    /** The last date, in the workspace's zone, on which the client can answer. */
    validUntil: makeOptional(dateField),
    version: makeReadOnly(addDefault(countField, 1)),
    /** The id of version 1; null on that version. Not a link, so it outlives that record. */
    seriesId: makeReadOnly(makeOptional(idField)),
    answeredAt: makeReadOnly(makeOptional(instantField)),
    /** The name that the client typed. */
    answeredBy: makeReadOnly(makeOptional(nameField)),
  },
  derive: deriveDocumentTotals,
  check: (values) =>
    (values.leadId === null) === (values.eventId === null)
      ? { leadId: 'A quote belongs to either a lead or an event.' }
      : checkDocumentTotals(values),
});
