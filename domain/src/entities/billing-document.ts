// What quotes and invoices have in common.
import * as v from 'valibot';
import { computeLineTotal, MAX_AMOUNT } from '../rules/money.ts';
import { computeTotals, type Totals } from '../rules/totals.ts';
import type { FieldErrors } from '../schema/entity.ts';
import {
  amountField,
  booleanField,
  dateField,
  defineJson,
  idField,
  instantField,
  nameField,
  notesField,
  quantityField,
} from '../schema/field-types.ts';
import { addDefault, makeOptional, makeReadOnly } from '../schema/field.ts';
import { percentField, signedAmountField, workspaceCurrencyField } from './shared-fields.ts';

export const MAX_DOCUMENT_LINES = 500;

export const DOCUMENT_ENTITY_NAMES = ['quotes', 'invoices'] as const;
export type DocumentEntityName = (typeof DOCUMENT_ENTITY_NAMES)[number];

const discountSchema = v.variant(
  'kind',
  [
    v.object({ kind: v.literal('percent'), value: percentField.schema }),
    v.object({ kind: v.literal('amount'), value: amountField.schema }),
  ],
  'A discount is a percent or an amount.',
);

export const lineFields = {
  description: nameField,
  qty: addDefault(quantityField, 1),
  price: signedAmountField,
  taxRate: addDefault(percentField, 0),
  serviceId: makeOptional(idField),
};

const lineSchema = v.object(
  {
    description: lineFields.description.schema,
    qty: v.optional(lineFields.qty.schema, 1),
    price: lineFields.price.schema,
    taxRate: v.nullish(lineFields.taxRate.schema, 0),
    serviceId: v.nullish(lineFields.serviceId.schema, null),
    /** Marks a discount's lines, so that the editor can recompute them when other lines change. */
    discount: v.optional(discountSchema),
    /** Marks an amount that is not a service of its own, such as a deposit or its deduction. */
    isCalculated: v.optional(booleanField.schema),
  },
  'Give each line a description and a price.',
);

const linesSchema = v.pipe(
  v.array(lineSchema, 'Add at least one line.'),
  v.minLength(1, 'Add at least one line.'),
  v.maxLength(MAX_DOCUMENT_LINES, `Use at most ${MAX_DOCUMENT_LINES} lines.`),
);

const billingDetailsSchema = v.object({
  name: v.string(),
  /** The person to address at a company. */
  contactName: v.nullable(v.string()),
  address: v.nullable(v.string()),
  taxNumber: v.nullable(v.string()),
});

export type Discount = v.InferOutput<typeof discountSchema>;
export type DocumentLine = v.InferOutput<typeof lineSchema>;
export type BillingDetails = v.InferOutput<typeof billingDetailsSchema>;

const totalField = makeReadOnly(addDefault(signedAmountField, 0));

export const documentFields = {
  /** What the document is for. When omitted on create, it is the name of its lead or event. */
  title: makeOptional(nameField),
  lines: defineJson(linesSchema),
  terms: makeOptional(notesField),
  /** The server copies it from the document's lead or event. */
  currency: makeReadOnly(workspaceCurrencyField),
  subtotal: totalField,
  tax: totalField,
  total: totalField,
  // Issuing sets the next four.
  number: makeReadOnly(makeOptional(nameField)),
  issuedOn: makeReadOnly(makeOptional(dateField)),
  businessDetails: makeReadOnly(makeOptional(defineJson(billingDetailsSchema))),
  clientDetails: makeReadOnly(makeOptional(defineJson(billingDetailsSchema))),
  /** When the document, or a reminder of it, was last mailed to the client. */
  mailedAt: makeReadOnly(makeOptional(instantField)),
};

export function deriveDocumentTotals({
  lines,
}: {
  lines: DocumentLine[];
}): Omit<Totals, 'taxGroups'> {
  const { subtotal, tax, total } = computeTotals(lines);
  return { subtotal, tax, total };
}

export function checkDocumentTotals({
  lines,
  total,
}: {
  lines: DocumentLine[];
  total: number;
}): FieldErrors | null {
  if ([total, ...lines.map(computeLineTotal)].some((amount) => Math.abs(amount) > MAX_AMOUNT)) {
    return { lines: 'These amounts are too large.' };
  }
  return total < 0 ? { lines: 'The total cannot be below zero.' } : null;
}
