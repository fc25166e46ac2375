import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, test } from 'node:test';
import { sumBy } from '@crm/domain/collections';
import { assertError } from '../support/api-client.ts';
import { getDocumentUrl, issueDocument } from '../support/documents.ts';
import { createBillableEvent, issueInvoice } from '../support/payments.ts';
import { startTestServer } from '../support/test-server.ts';

const DEPOSIT = { percent: 30, dueOn: '2091-01-01' };

const server = await startTestServer();
const owner = await server.signUpOwner();
let eventId;
beforeEach(async () => {
  eventId = await createBillableEvent(owner);
});

const draftInvoices = (body = {}, client = owner) =>
  client.send('POST', `/v1/events/${eventId}/invoices`, { dueOn: '2091-05-01', ...body });
const listTotals = (invoices) => invoices.map((invoice) => invoice.total);
const sendPayment = (values) => owner.send('POST', '/v1/payments', { eventId, ...values });
const getSummary = () => owner.call('GET', `/v1/events/${eventId}/billing`);
const voidInvoice = (id) => owner.call('POST', `/v1/invoices/${id}/void`);

describe('invoicing the services', () => {
  test('a schedule makes a draft for each part', async () => {
    const { body } = await draftInvoices({ instalments: [DEPOSIT] });
    assert.deepEqual(
      body.items.map(({ status, dueOn, total }) => [status, dueOn, total]),
      [
        ['draft', '2091-01-01', 36_000],
        ['draft', '2091-05-01', 84_000],
      ],
    );
  });

  test('a retry returns the same drafts', async () => {
    const request = { id: randomUUID(), instalments: [DEPOSIT] };
    const first = await draftInvoices(request);
    const retry = await draftInvoices(request);
    assert.deepEqual([first.status, retry.status, retry.body], [201, 200, first.body]);
  });

  test('concurrent requests bill the services once', async () => {
    await Promise.all([draftInvoices(), draftInvoices(), draftInvoices()]);
    assert.deepEqual(listTotals(await owner.listRecords('invoices', { eventId })), [120_000]);
  });

  test('a later invoice lists only the services added since', async () => {
    await issueInvoice(owner, eventId);
    await owner.createRecord('event-services', { eventId, name: 'Fireworks', price: 5000 });
    const { body } = await draftInvoices();
    assert.deepEqual(
      body.items[0].lines.map((line) => line.description),
      ['Fireworks'],
    );
  });

  test("a voided invoice's services can be invoiced again", async () => {
    await voidInvoice(await issueInvoice(owner, eventId));
    assert.deepEqual(listTotals((await draftInvoices()).body.items), [120_000]);
  });

  test('instalments must leave a balance', async () => {
    const instalments = [DEPOSIT, { ...DEPOSIT, percent: 70 }];
    assertError(await draftInvoices({ instalments }), 400, 'invalid');
  });

  test('an instalment that rounds to zero is refused', async () => {
    await issueInvoice(owner, eventId);
    await owner.createRecord('event-services', { eventId, name: 'Pin', price: 1 });
    assertError(await draftInvoices({ instalments: [DEPOSIT] }), 400, 'invalid');
  });

  test('a cancelled event is refused', async () => {
    await owner.updateRecord('events', eventId, { status: 'cancelled' });
    assertError(await draftInvoices(), 409, 'conflict');
  });

  test("another workspace's event is not found", async () => {
    assertError(await draftInvoices({}, await server.signUpOwner()), 404, 'not_found');
  });
});

describe('payments', () => {
  test('a part payment leaves the rest to collect', async () => {
    await sendPayment({ invoiceId: await issueInvoice(owner, eventId), amount: 20_000 });
    assert.partialDeepStrictEqual(await getSummary(), {
      invoiced: 120_000,
      received: 20_000,
      toCollect: 100_000,
    });
  });

  test('an overpayment leaves a negative amount to collect', async () => {
    await sendPayment({ invoiceId: await issueInvoice(owner, eventId), amount: 125_000 });
    assert.equal((await getSummary()).toCollect, -5000);
  });

  test('a refund reduces what was received', async () => {
    await sendPayment({ amount: 5000 });
    await sendPayment({ amount: -2000 });
    assert.equal((await getSummary()).received, 3000);
  });

  test("a refund cannot exceed the event's payments", async () => {
    await sendPayment({ amount: 5000 });
    assertError(await sendPayment({ amount: -5001 }), 409, 'conflict');
  });

  test("a refund cannot exceed its invoice's payments", async () => {
    const invoiceId = await issueInvoice(owner, eventId);
    await sendPayment({ amount: 5000 });
    assertError(await sendPayment({ invoiceId, amount: -1 }), 409, 'conflict');
  });

  test("another event's invoice is refused", async () => {
    const invoiceId = await issueInvoice(owner, await createBillableEvent(owner));
    assertError(await sendPayment({ invoiceId, amount: 100 }), 400, 'invalid');
  });

  test('a draft invoice is refused', async () => {
    const { body } = await draftInvoices();
    assertError(await sendPayment({ invoiceId: body.items[0].id, amount: 100 }), 400, 'invalid');
  });
});

describe('a partly refunded payment', () => {
  let invoiceId;
  let paymentPath;
  let refund;
  beforeEach(async () => {
    invoiceId = await issueInvoice(owner, eventId);
    paymentPath = `/v1/payments/${(await sendPayment({ invoiceId, amount: 20_000 })).body.id}`;
    refund = (await sendPayment({ invoiceId, amount: -5000 })).body;
  });

  test('cannot be deleted before its refund', async () => {
    assertError(await owner.send('DELETE', paymentPath), 409, 'conflict');
  });

  test('can be deleted after its refund', async () => {
    await owner.deleteRecord('payments', refund.id);
    assert.equal((await owner.send('DELETE', paymentPath)).status, 204);
  });

  test('cannot leave the invoice of its refund', async () => {
    assertError(await owner.send('PATCH', paymentPath, { invoiceId: null }), 409, 'conflict');
  });

  test('is deleted with its event', async () => {
    await voidInvoice(invoiceId);
    assert.equal((await owner.send('DELETE', `/v1/events/${eventId}`)).status, 204);
  });

  test('counts on a replacement invoice net of the refund', async () => {
    await voidInvoice(invoiceId);
    const replacementId = await issueInvoice(owner, eventId);
    const payments = await owner.listRecords('payments', { invoiceId: replacementId });
    assert.deepEqual(
      payments.map(({ amount }) => amount),
      [15_000],
    );
  });
});

describe('after a paid invoice is voided', () => {
  let invoiceId;
  let payment;
  beforeEach(async () => {
    invoiceId = await issueInvoice(owner, eventId);
    payment = (await sendPayment({ invoiceId, amount: 20_000 })).body;
    await voidInvoice(invoiceId);
  });

  test('its payments still count', async () => {
    assert.partialDeepStrictEqual(await getSummary(), { invoiced: 0, received: 20_000 });
  });

  test('deleting it keeps its payments', async () => {
    await owner.deleteRecord('invoices', invoiceId);
    assert.equal((await getSummary()).received, 20_000);
  });

  test('its payment moves to the replacement', async () => {
    const replacementId = await issueInvoice(owner, eventId);
    assert.equal((await owner.getRecord('payments', payment.id)).invoiceId, replacementId);
  });

  test("the replacement's page asks only for the rest", async () => {
    const url = await getDocumentUrl(owner, 'invoice', { id: await issueInvoice(owner, eventId) });
    assert.match(await server.anonymous.call('GET', url), /Still to pay.*\$1,000\.00/s);
  });

  test('it accepts a refund', async () => {
    assert.equal((await sendPayment({ invoiceId, amount: -20_000 })).status, 201);
  });

  test('it refuses a new payment', async () => {
    assertError(await sendPayment({ invoiceId, amount: 100 }), 400, 'invalid');
  });
});

describe('applying credit', () => {
  let depositId;
  let finalId;
  beforeEach(async () => {
    depositId = await issueInvoice(owner, eventId, { instalments: [DEPOSIT] });
    const [draft] = await owner.listRecords('invoices', { eventId, status: 'draft' });
    finalId = (await issueDocument(owner, 'invoices', draft)).id;
  });

  /** Returns what is then paid on the deposit, on the final invoice, and on neither. */
  async function applyCredit() {
    await owner.call('POST', `/v1/events/${eventId}/apply-credit`);
    const payments = await owner.listRecords('payments', { eventId });
    return [depositId, finalId, null].map((id) =>
      sumBy(payments, ({ invoiceId, amount }) => (invoiceId === id ? amount : 0)),
    );
  }

  test('an overpayment moves to the next invoice', async () => {
    await sendPayment({ invoiceId: depositId, amount: 50_000 });
    assert.deepEqual(await applyCredit(), [36_000, 14_000, 0]);
  });

  test('a payment without an invoice fills the invoices and keeps its rest', async () => {
    await sendPayment({ amount: 125_000 });
    assert.deepEqual(await applyCredit(), [36_000, 84_000, 5000]);
  });

  test('refunded money is not applied', async () => {
    await sendPayment({ invoiceId: depositId, amount: 50_000 });
    await sendPayment({ amount: -14_000 });
    assert.deepEqual(await applyCredit(), [50_000, 0, -14_000]);
  });

  test('repeating it changes nothing', async () => {
    await sendPayment({ amount: 40_000 });
    await applyCredit();
    assert.deepEqual(await applyCredit(), [36_000, 4000, 0]);
  });

  test('the parts of a split payment keep its date', async () => {
    await sendPayment({ amount: 40_000, receivedOn: '2026-03-04' });
    await applyCredit();
    const payments = await owner.listRecords('payments', { eventId });
    assert.deepEqual(
      payments.map((payment) => payment.receivedOn),
      ['2026-03-04', '2026-03-04'],
    );
  });
});
