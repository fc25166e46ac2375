import { ApiClient } from './api-client.ts';

export const DOCUMENT_LINES = [
  { description: 'Planning', qty: 1, price: 100_000, taxRate: 20 },
  { description: 'Dinner', qty: 10, price: 5000, taxRate: 5 },
];

export function issueDocument(apiClient, entityName, { id }) {
  return apiClient.call('POST', `/v1/${entityName}/${id}/issue`);
}

/** Creates a lead too, unless `values` names a lead or an event. */
export async function createDraftQuote(apiClient, values = {}) {
  const hasParent = 'leadId' in values || 'eventId' in values;
  const lead = hasParent
    ? null
    : await apiClient.createRecord('leads', { title: 'Garden wedding' });
  return apiClient.createRecord('quotes', { leadId: lead?.id, lines: DOCUMENT_LINES, ...values });
}

/** Creates an event too, unless `values` names one. */
export async function createDraftInvoice(apiClient, values = {}) {
  const event =
    'eventId' in values ? null : await apiClient.createRecord('events', { name: 'Gala' });
  const defaults = { eventId: event?.id, lines: DOCUMENT_LINES, dueOn: '2091-05-01' };
  return apiClient.createRecord('invoices', { ...defaults, ...values });
}

export async function createIssuedQuote(apiClient, values = {}) {
  return issueDocument(apiClient, 'quotes', await createDraftQuote(apiClient, values));
}

export async function createIssuedInvoice(apiClient, values = {}) {
  return issueDocument(apiClient, 'invoices', await createDraftInvoice(apiClient, values));
}

export async function getDocumentUrl(apiClient, kind, { id }) {
  return (await apiClient.call('POST', '/v1/links', { kind, targetId: id })).url;
}

/** Submits the form of the quote's page without a token, and returns the response. */
export async function submitAnswer(apiClient, quote, values = {}) {
  const form = new URLSearchParams({ answer: 'accept', name: 'Lena Fischer', ...values });
  const url = await getDocumentUrl(apiClient, 'quote', quote);
  return new ApiClient(apiClient.url).send('POST', url, form.toString(), {
    'Content-Type': 'application/x-www-form-urlencoded',
  });
}
