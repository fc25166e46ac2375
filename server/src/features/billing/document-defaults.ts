import { readInputId } from '../../records/input-id.ts';
import type { Transaction } from '../../records/transaction.ts';
import { findLeadEvent } from '../leads/convert-lead.ts';

type Input = Record<string, unknown>;

/** A document takes its currency, and by default its title, from its event or else its lead. */
export async function fillDocumentDefaults(
  transaction: Transaction,
  inputs: Input[],
): Promise<void> {
  for (const input of inputs) {
    const parent =
      (await transaction.findRecord('events', readInputId(input.eventId) ?? '')) ??
      (await transaction.findRecord('leads', readInputId(input.leadId) ?? ''));
    if (!parent) continue;
    input.currency = parent.currency;
    if (input.title === undefined) input.title = 'title' in parent ? parent.title : parent.name;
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
  await fillDocumentDefaults(transaction, inputs);
}
