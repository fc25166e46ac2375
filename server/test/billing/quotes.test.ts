import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { applyDiscount } from '@crm/domain/rules/discount';
import { computeTotals } from '@crm/domain/rules/totals';
import { assertError } from '../support/api-client.ts';
import {
  createDraftQuote,
  createIssuedQuote,
  DOCUMENT_LINES,
  issueDocument,
  submitAnswer,
} from '../support/documents.ts';
import { startTestServer } from '../support/test-server.ts';
import { createValidRecord } from '../support/valid-values.ts';

const server = await startTestServer();
const owner = await server.signUpOwner();

const getStatus = async ({ id }) => (await owner.getRecord('quotes', id)).status;
const getStage = async ({ leadId }) => (await owner.getRecord('leads', leadId)).stage;
const convertLead = ({ leadId }) => owner.call('POST', `/v1/leads/${leadId}/convert`, {});
const reviseQuote = ({ id }) => owner.call('POST', `/v1/quotes/${id}/revise`);
const listServices = (eventId) => owner.listRecords('event-services', { eventId });

async function createAcceptedQuote(values = {}) {
  const quote = await createIssuedQuote(owner, values);
  await submitAnswer(owner, quote);
  return quote;
}

async function createAcceptedExtras() {
  return createAcceptedQuote({ eventId: (await createValidRecord(owner, 'events')).id });
}

async function issueNextVersion(quote, values = {}) {
  const draft = await reviseQuote(quote);
  await owner.updateRecord('quotes', draft.id, values);
  return issueDocument(owner, 'quotes', draft);
}

describe('a draft', () => {
  test("has computed totals and its lead's currency, whatever the client sends", async () => {
    const lead = await owner.createRecord('leads', { title: 'Gala', currency: 'EUR' });
    const quote = await createDraftQuote(owner, { leadId: lead.id, total: 1, currency: 'JPY' });
    assert.partialDeepStrictEqual(quote, {
      subtotal: 150_000,
      tax: 22_500,
      total: 172_500,
      currency: 'EUR',
    });
  });

  test('needs a lead or an event', async () => {
    assertError(await owner.send('POST', '/v1/quotes', { lines: DOCUMENT_LINES }), 400, 'invalid');
  });

  test("cannot name another workspace's service", async () => {
    const service = await createValidRecord(await server.signUpOwner(), 'services');
    const { id } = await createDraftQuote(owner);
    const lines = [{ ...DOCUMENT_LINES[0], serviceId: service.id }];
    assertError(await owner.send('PATCH', `/v1/quotes/${id}`, { lines }), 400, 'invalid');
  });

  test("locks its lead's currency", async () => {
    const { leadId } = await createDraftQuote(owner);
    assertError(
      await owner.send('PATCH', `/v1/leads/${leadId}`, { currency: 'EUR' }),
      409,
      'conflict',
    );
  });
});

describe('issuing', () => {
  test('moves an earlier-stage lead to Proposal', async () => {
    assert.equal(await getStage(await createIssuedQuote(owner)), 'proposal');
  });

  test('leaves a Won lead Won', async () => {
    const lead = await owner.createRecord('leads', { title: 'Gala', stage: 'won' });
    assert.equal(await getStage(await createIssuedQuote(owner, { leadId: lead.id })), 'won');
  });

  test('freezes the quote', async () => {
    const { id } = await createIssuedQuote(owner);
    assertError(await owner.send('PATCH', `/v1/quotes/${id}`, { terms: 'None' }), 409, 'conflict');
  });
});

describe('answering', () => {
  test('accepting keeps who and when, and wins the lead', async () => {
    const quote = await owner.getRecord('quotes', (await createAcceptedQuote()).id);
    assert.partialDeepStrictEqual(quote, {
      status: 'accepted',
      answeredBy: 'Lena Fischer',
      answeredAt: quote.updatedAt,
    });
    assert.equal(await getStage(quote), 'won');
  });

  test('accepting needs a name', async () => {
    const quote = await createIssuedQuote(owner);
    assert.equal((await submitAnswer(owner, quote, { name: ' ' })).status, 400);
    assert.equal(await getStatus(quote), 'issued');
  });

  test('an acceptance that a member records names that member', async () => {
    const { id } = await createIssuedQuote(owner);
    assert.partialDeepStrictEqual(await owner.call('POST', `/v1/quotes/${id}/accept`), {
      status: 'accepted',
      answeredBy: 'Asha Kapoor, for the client',
    });
  });

  test('a member cannot accept an expired quote', async () => {
    const { id } = await createIssuedQuote(owner, { validUntil: '2020-01-01' });
    assertError(await owner.send('POST', `/v1/quotes/${id}/accept`), 409, 'conflict');
  });

  test('declining leaves the lead open', async () => {
    const quote = await createIssuedQuote(owner);
    await submitAnswer(owner, quote, { answer: 'decline', name: '' });
    assert.deepEqual([await getStatus(quote), await getStage(quote)], ['declined', 'proposal']);
  });

  test('the first answer stands', async () => {
    const quote = await createAcceptedQuote();
    assert.equal((await submitAnswer(owner, quote, { answer: 'decline' })).status, 409);
    assert.equal(await getStatus(quote), 'accepted');
  });

  test('a double submit adds the extras once', async () => {
    const event = await createValidRecord(owner, 'events');
    const quote = await createIssuedQuote(owner, { eventId: event.id });
    const responses = await Promise.all([submitAnswer(owner, quote), submitAnswer(owner, quote)]);
    assert.deepEqual(
      responses.map((response) => response.status),
      [303, 303],
    );
    assert.equal((await listServices(event.id)).length, DOCUMENT_LINES.length);
  });

  for (const [instant, expectedStatus] of [
    ['2031-05-02T03:59:00Z', 303],
    ['2031-05-02T04:00:00Z', 409],
  ]) {
    test(`accepting a quote valid until 1 May in New York at ${instant} gives ${expectedStatus}`, async (context) => {
      server.clock.setTime(instant);
      context.after(() => server.clock.setTime(null));
      const laterOwner = await server.signUpOwner();
      const quote = await createIssuedQuote(laterOwner, { validUntil: '2031-05-01' });
      assert.equal((await submitAnswer(laterOwner, quote)).status, expectedStatus);
    });
  }
});

describe('versions', () => {
  test('revising twice gives one draft', async () => {
    const quote = await createIssuedQuote(owner);
    const { id } = await reviseQuote(quote);
    assert.partialDeepStrictEqual(await reviseQuote(quote), { id, version: 2, status: 'draft' });
  });

  test('a replaced version cannot be accepted', async () => {
    const quote = await createIssuedQuote(owner);
    await issueNextVersion(quote);
    assert.equal((await submitAnswer(owner, quote)).status, 409);
    assert.equal(await getStatus(quote), 'replaced');
  });

  test('an accepted version stays in force when the next one is declined', async () => {
    const quote = await createAcceptedQuote();
    await submitAnswer(owner, await issueNextVersion(quote), { answer: 'decline' });
    assert.equal(await getStatus(quote), 'accepted');
  });

  test("a later accepted version replaces the earlier one's services and keeps their vendors", async () => {
    const quote = await createAcceptedExtras();
    const { id: vendorId } = await createValidRecord(owner, 'vendors');
    const [, dinner] = await listServices(quote.eventId);
    await owner.updateRecord('event-services', dinner.id, { vendorId });
    const lines = [
      { ...DOCUMENT_LINES[1], qty: 12 },
      { description: 'Band', price: 900 },
    ];
    await submitAnswer(owner, await issueNextVersion(quote, { lines }));

    const services = await listServices(quote.eventId);
    assert.deepEqual(
      services.map((line) => [line.name, line.qty, line.vendorId]),
      [
        ['Dinner', 12, vendorId],
        ['Band', 1, null],
      ],
    );
  });
});

describe('conversion', () => {
  test("makes a discounted quote the event's services, to the cent", async () => {
    const lines = applyDiscount(DOCUMENT_LINES, { kind: 'percent', value: 3.333 });
    const quote = await createAcceptedQuote({ lines });
    const { subtotal, tax, total } = quote;
    const services = await listServices((await convertLead(quote)).id);
    assert.partialDeepStrictEqual(computeTotals(services), { subtotal, tax, total });
  });

  test('takes only the latest of two accepted versions', async () => {
    const quote = await createAcceptedQuote();
    await submitAnswer(owner, await issueNextVersion(quote, { lines: [DOCUMENT_LINES[0]] }));
    assert.equal((await listServices((await convertLead(quote)).id)).length, 1);
  });

  test('moves the quote, so that it outlives the lead', async () => {
    const quote = await createAcceptedQuote();
    const event = await convertLead(quote);
    await owner.deleteRecord('leads', quote.leadId);
    assert.equal((await owner.getRecord('quotes', quote.id)).eventId, event.id);
  });

  test('an open quote adds its services once it is accepted afterwards', async () => {
    const quote = await createIssuedQuote(owner);
    await owner.updateRecord('leads', quote.leadId, { stage: 'won' });
    const event = await convertLead(quote);
    assert.equal((await listServices(event.id)).length, 0);
    await submitAnswer(owner, quote);
    assert.equal((await listServices(event.id)).length, DOCUMENT_LINES.length);
  });

  test('keeps a line whose service has been deleted', async () => {
    const service = await createValidRecord(owner, 'services');
    const quote = await createAcceptedQuote({
      lines: [{ ...DOCUMENT_LINES[0], serviceId: service.id }],
    });
    await owner.deleteRecord('services', service.id);
    const services = await listServices((await convertLead(quote)).id);
    assert.partialDeepStrictEqual(services, [{ name: 'Planning', serviceId: null }]);
  });

  test('to another currency is refused', async () => {
    const { leadId } = await createAcceptedQuote();
    const response = await owner.send('POST', `/v1/leads/${leadId}/convert`, { currency: 'JPY' });
    assertError(response, 409, 'conflict');
  });
});
