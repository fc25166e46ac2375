import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { applyDiscount } from '@crm/domain/rules/discount';
import { assertError } from '../support/api-client.ts';
import { createIssuedInvoice } from '../support/documents.ts';
import { createBillableEvent, issueInvoice } from '../support/payments.ts';
import { startTestServer } from '../support/test-server.ts';

const PLANNING = { description: 'Planning', qty: 1, price: 100_000, taxRate: 20 };
const OVERTIME = { description: 'Overtime', price: 5000 };

const server = await startTestServer();
const owner = await server.signUpOwner();
let eventId;
beforeEach(async () => {
  eventId = await createBillableEvent(owner);
});

const issueLines = (lines) => createIssuedInvoice(owner, { eventId, lines });
const addServices = ({ id }) => owner.send('POST', `/v1/invoices/${id}/add-services`);
const getSummary = () => owner.call('GET', `/v1/events/${eventId}/billing`);

test('a line typed by hand is a deposit by default', async () => {
  await issueLines([OVERTIME]);
  assert.partialDeepStrictEqual(await getSummary(), { profit: 100_000, toCollect: 120_000 });
});

test('adding it to the services raises the price once, also when repeated', async () => {
  const invoice = await issueLines([OVERTIME]);
  await addServices(invoice);
  await addServices(invoice);
  assert.partialDeepStrictEqual(await getSummary(), { profit: 105_000, toCollect: 125_000 });
});

test('a discount added to the services is not left to collect', async () => {
  await addServices(await issueLines(applyDiscount([PLANNING], { kind: 'percent', value: 10 })));
  assert.partialDeepStrictEqual(await getSummary(), { invoiced: 108_000, toCollect: 108_000 });
});

test('a part of an uninvoiced service is not added', async () => {
  await addServices(await issueLines([{ ...PLANNING, qty: 0.5 }]));
  assert.equal((await getSummary()).profit, 100_000);
});

test('more of an invoiced service is added', async () => {
  await issueInvoice(owner, eventId);
  await addServices(await issueLines([{ ...PLANNING, qty: 0.5 }]));
  assert.equal((await getSummary()).profit, 150_000);
});

test("a schedule's deposit is not added", async () => {
  const instalments = [{ percent: 30, dueOn: '2091-01-01' }];
  await addServices({ id: await issueInvoice(owner, eventId, { instalments }) });
  assert.equal((await getSummary()).profit, 100_000);
});

test('a voided invoice is refused', async () => {
  const invoice = await issueLines([OVERTIME]);
  await owner.call('POST', `/v1/invoices/${invoice.id}/void`);
  assertError(await addServices(invoice), 409, 'conflict');
});
