import { readInputId } from '../../records/input-id.ts';
import type { Transaction } from '../../records/transaction.ts';
import { findLeadEvent } from '../leads/convert-lead.ts';

type Input = Record<string, unknown>;

/** A document is in the currency of its event, or else of its lead. */
export async function fillDocumentCurrency(
  transaction: Transaction,
  inputs: Input[],
): Promise<void> {
  for (const input of inputs) {
    const parent =
      (await transaction.findRecord('events', readInputId(input.eventId) ?? '')) ??
      (await transaction.findRecord('leads', readInputId(input.leadId) ?? ''));
    input.currency = parent?.currency;
  }
}

/** A quote for a converted lead goes to its event, where the lead's other quotes are. */
export async function fillQuoteDefaults(transaction: Transaction, inputs: Input[]): Promise<void> {
  for (const input of inputs) {
    if (input.terms === undefined) input.terms = transaction.workspace.defaultTerms;
    const leadId = readInputId(input.leadId);
    const event = leadId && !input.eventId ? await findLeadEvent(transaction, leadId) : undefined;
    if (event) Object.assign(input, { leadId: null, eventId: event.id });
  }
  await fillDocumentCurrency(transaction, inputs);
}
