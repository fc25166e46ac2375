import { issueDocument } from './documents.ts';

/** Creates an event with one service of 1,000.00 plus 20% tax, and returns its id. */
export async function createBillableEvent(client, values = {}) {
  const { id: eventId } = await client.createRecord('events', { name: 'Gala', ...values });
  const line = { eventId, name: 'Planning', price: 100_000, taxRate: 20 };
  await client.createRecord('event-services', line);
  return eventId;
}

/** Drafts the event's uninvoiced services, issues the first draft, and returns its id. */
export async function issueInvoice(client, eventId, schedule = {}) {
  const body = { dueOn: '2091-05-01', ...schedule };
  const { items } = await client.call('POST', `/v1/events/${eventId}/invoices`, body);
  return (await issueDocument(client, 'invoices', items[0])).id;
}
