import assert from 'node:assert/strict';
import { beforeEach, describe, test } from 'node:test';
import { assertError } from '../support/api-client.ts';
import { getDocumentUrl } from '../support/documents.ts';
import { createBillableEvent, issueInvoice } from '../support/payments.ts';
import { startTestServer } from '../support/test-server.ts';

const server = await startTestServer();
let owner;
let eventId;
let vendorId;

const createVendor = async (name) =>
  (await owner.createRecord('vendors', { name, category: 'Catering' })).id;

beforeEach(async () => {
  owner = await server.signUpOwner();
  eventId = await createBillableEvent(owner);
  vendorId = await createVendor('Olive Kitchen');
});

const getReport = (client = owner) =>
  client.call('GET', '/v1/reports/cash?from=2020-01-01&to=2099-12-31');
const getSummary = () => owner.call('GET', `/v1/events/${eventId}/billing`);
const cancelEvent = () => owner.updateRecord('events', eventId, { status: 'cancelled' });
const createPayment = (amount, values = {}) =>
  owner.createRecord('payments', { eventId, amount, ...values });
const createExpense = (amount, values = {}) =>
  owner.createRecord('expenses', { eventId, vendorId, description: 'Deposit', amount, ...values });
const createCost = (vendorCost, vendorDueOn = null) =>
  owner.createRecord('event-services', {
    eventId,
    vendorId,
    name: 'Dinner',
    price: 0,
    vendorCost,
    vendorDueOn,
  });

describe('what is owed to vendors', () => {
  test('expected profit counts the unpaid costs, and profit does not', async () => {
    await createCost(30_000);
    await createExpense(10_000);
    assert.partialDeepStrictEqual(await getSummary(), {
      profit: 90_000,
      owedToVendors: 20_000,
      expectedProfit: 70_000,
    });
  });

  test("an expense is deducted once from a vendor's several lines", async () => {
    await createCost(300);
    await createCost(200);
    await createExpense(100);
    assert.equal((await getSummary()).owedToVendors, 400);
  });

  test('expenses of another vendor or event settle nothing', async () => {
    await createCost(300);
    await createExpense(100, { vendorId: await createVendor('Sugar & Salt') });
    await createExpense(100, { eventId: await createBillableEvent(owner) });
    assert.equal((await getSummary()).owedToVendors, 300);
  });

  test('an overpaid vendor does not raise the expected profit', async () => {
    await createCost(300);
    await createExpense(500);
    assert.equal((await getSummary()).expectedProfit, 99_500);
  });

  test('expenses settle the earliest costs first', async () => {
    await createCost(300, '2031-03-01');
    await createCost(200, '2031-02-01');
    await createCost(100, '2031-01-01');
    await createExpense(100);
    assert.equal((await getReport()).payables[0].dueOn, '2031-02-01');
  });

  test('a cancelled event owes nothing', async () => {
    await createCost(300);
    await cancelEvent();
    assert.deepEqual((await getReport()).payables, []);
  });

  test("the client's invoice page shows neither vendor nor cost", async () => {
    await createCost(65_432);
    const url = await getDocumentUrl(owner, 'invoice', { id: await issueInvoice(owner, eventId) });
    const page = await server.anonymous.call('GET', url);
    assert.match(page, /Dinner/);
    assert.doesNotMatch(page, /Olive Kitchen|654\.32/);
  });
});

describe('an expense paid in another currency', () => {
  test("counts with its amount in the event's currency", async () => {
    await createExpense(10_000, { originalAmount: 15_000, originalCurrency: 'JPY' });
    assert.equal((await getSummary()).profit, 90_000);
  });

  test('needs the currency beside the original amount', async () => {
    const { id } = await createExpense(100);
    assertError(
      await owner.send('PATCH', `/v1/expenses/${id}`, { originalAmount: 5 }),
      400,
      'invalid',
    );
  });
});

describe('what clients owe', () => {
  test('an event without invoices or payments is not listed', async () => {
    assert.deepEqual((await getReport()).receivables, []);
  });

  test('an event is listed until its last cent is paid', async () => {
    await owner.createRecord('event-services', { eventId, name: 'Pin', price: 10, taxRate: 5 });
    await createPayment(120_010);
    assert.equal((await getReport()).receivables[0].toCollect, 1);
    await createPayment(1);
    assert.deepEqual((await getReport()).receivables, []);
  });

  test('what is not invoiced yet is still to collect, but not overdue', async () => {
    await issueInvoice(owner, eventId, { instalments: [{ percent: 30, dueOn: '2020-01-01' }] });
    assert.partialDeepStrictEqual((await getReport()).receivables, [
      { invoiced: 36_000, toCollect: 120_000, overdue: 36_000 },
    ]);
  });

  test('a payment without an invoice settles the earliest invoice first', async () => {
    await issueInvoice(owner, eventId, { dueOn: '2020-01-01' });
    await owner.createRecord('event-services', { eventId, name: 'Band', price: 50_000 });
    await issueInvoice(owner, eventId);
    await createPayment(110_000);
    assert.equal((await getReport()).receivables[0].overdue, 10_000);
  });

  test('the client of a cancelled event owes only what is invoiced', async () => {
    await issueInvoice(owner, eventId, { instalments: [{ percent: 30, dueOn: '2091-01-01' }] });
    await cancelEvent();
    assert.equal((await getSummary()).toCollect, 36_000);
  });
});

describe('money kept from a cancelled event', () => {
  test('is net of tax and refunds, and is not profit', async () => {
    await createPayment(36_000, { invoiceId: await issueInvoice(owner, eventId) });
    await createPayment(-12_000);
    await cancelEvent();
    assert.partialDeepStrictEqual(await getSummary(), { retained: 20_000, profit: 0 });
  });

  test('takes its tax from the services when nothing was invoiced', async () => {
    await createPayment(12_000);
    await cancelEvent();
    assert.equal((await getReport()).retained[0].amount, 10_000);
  });

  test('is not listed after a full refund', async () => {
    await createPayment(12_000);
    await createPayment(-12_000);
    await cancelEvent();
    assert.deepEqual((await getReport()).retained, []);
  });
});

describe('cash by month', () => {
  test('counts money in the month in which it moved, within the range', async () => {
    await createPayment(700, { receivedOn: '2019-12-31' });
    await createPayment(500, { receivedOn: '2020-01-01' });
    await createExpense(200, { paidAt: '2020-01-31' });
    await createPayment(-100, { receivedOn: '2020-02-01' });
    assert.deepEqual((await getReport()).months, [
      { month: '2020-01', currency: 'USD', received: 500, paid: 200, net: 300 },
      { month: '2020-02', currency: 'USD', received: -100, paid: 0, net: -100 },
    ]);
  });

  test('keeps currencies apart', async () => {
    await createPayment(500);
    await createPayment(900, { eventId: await createBillableEvent(owner, { currency: 'JPY' }) });
    const { months } = await getReport();
    assert.deepEqual(
      months.map(({ currency, received }) => `${received} ${currency}`),
      ['900 JPY', '500 USD'],
    );
  });
});

test("a Member's report covers only their own events", async () => {
  const member = await owner.inviteMember();
  await createCost(300);
  await createPayment(500);
  await createPayment(700, { eventId: await createBillableEvent(owner, { status: 'cancelled' }) });
  await createPayment(900, { eventId: await createBillableEvent(member) });
  const { months, receivables, payables, retained } = await getReport(member);
  assert.deepEqual(
    [...months, ...receivables].map((row) => row.received),
    [900, 900],
  );
  assert.deepEqual([payables, retained], [[], []]);
});

test("another workspace cannot read an event's billing", async () => {
  const stranger = await server.signUpOwner();
  assertError(await stranger.send('GET', `/v1/events/${eventId}/billing`), 404, 'not_found');
});
