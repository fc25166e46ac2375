import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createBillableEvent, issueInvoice } from '../../../server/test/support/payments.ts';
import { PHOTO_FILE } from '../../../server/test/support/sample-files.ts';
import { createValidRecord } from '../../../server/test/support/valid-values.ts';
import {
  fillFields,
  findButton,
  pickOption,
  pressButton,
  renderApp,
} from '../support/render-app.tsx';
import { createOwner } from '../support/test-server.ts';

const OVERDUE_DEPOSIT = { instalments: [{ percent: 30, dueOn: '2020-01-01' }] };

let owner;
let eventId;

beforeEach(async () => {
  owner = await createOwner();
  eventId = await createBillableEvent(owner);
});

const renderBillingTab = () => renderApp(owner, `/events/${eventId}?tab=billing`);

function expectRecords(entityName, expectedRecords) {
  return waitFor(async () =>
    expect(await owner.listRecords(entityName)).toMatchObject(expectedRecords),
  );
}

/** One cost of 300.00 is overdue, and one of 200.00 is due much later. Returns the vendor's id. */
async function createVendorCosts() {
  const { id: vendorId } = await createValidRecord(owner, 'vendors');
  const line = { eventId, vendorId, name: 'Dinner', price: 0 };
  await owner.createRecord('event-services', {
    ...line,
    vendorCost: 30_000,
    vendorDueOn: '2020-01-01',
  });
  await owner.createRecord('event-services', {
    ...line,
    vendorCost: 20_000,
    vendorDueOn: '2091-01-01',
  });
  return vendorId;
}

test('one tap opens a draft invoice of the services', async () => {
  await renderBillingTab();
  await pressButton('Create invoice');
  await findButton('Issue invoice');
  await expectRecords('invoices', [{ status: 'draft', total: 120_000 }]);
});

test.each([
  ['Issue and add to services', 145_000],
  ['Issue as a deposit', 100_000],
])('%s, for a line typed by hand, gives a profit of %d', async (label, profit) => {
  const lines = [{ description: 'Pirate party', price: 45_000 }];
  const { id } = await owner.createRecord('invoices', { eventId, lines, dueOn: '2091-05-01' });
  await renderApp(owner, `/invoices/${id}`);
  await pressButton('Issue invoice');
  await pressButton(new RegExp(`^${label}`));
  await findButton('Record payment');
  expect(await owner.call('GET', `/v1/events/${eventId}/billing`)).toMatchObject({ profit });
});

test('a schedule defaults to 30% and the rest 14 days before the event', async () => {
  await owner.call('PUT', `/v1/events/${eventId}/days`, { dates: ['2091-05-15'] });
  await renderBillingTab();
  await pressButton('Split into parts');
  await screen.findByText('$840.00 · 14 days before the event');
  await pressButton('Create invoices');
  await expectRecords('invoices', [{ total: 36_000 }, { total: 84_000, dueOn: '2091-05-01' }]);
});

test('the Billing tab says when the invoices exceed the services', async () => {
  await issueInvoice(owner, eventId);
  const [line] = await owner.listRecords('event-services');
  await owner.updateRecord('event-services', line.id, { price: 90_000 });
  await renderBillingTab();
  expect(await screen.findByText(/\$120 more than the services/)).toBeOnTheScreen();
});

test('a payment recorded from an invoice starts with what is open, and keeps its proof', async () => {
  const invoiceId = await issueInvoice(owner, eventId);
  await owner.createRecord('payments', { eventId, invoiceId, amount: 20_000 });
  const { ports } = await renderApp(owner, `/invoices/${invoiceId}`);
  await pressButton('Record payment');
  ports.files.nextPickedFiles = [PHOTO_FILE];
  await pressButton(/^Attach a file/);
  await pressButton('Take a photo');
  await findButton('Remove receipt.png');
  await pressButton('Save');
  await expectRecords('payments', [{ amount: 20_000 }, { invoiceId, amount: 100_000 }]);
  await expectRecords('attachments', [{ parentType: 'payment' }]);
});

test('the suggested amount follows the chosen invoice', async () => {
  await issueInvoice(owner, eventId, OVERDUE_DEPOSIT);
  await renderApp(owner, `/payments/new?eventId=${eventId}`);
  await screen.findByDisplayValue('360');
  await pickOption('Invoice', 'No invoice');
  expect(await screen.findByDisplayValue('1200')).toBeOnTheScreen();
});

test('a refund is typed without a sign and saved as a negative amount', async () => {
  await owner.createRecord('payments', { eventId, amount: 20_000 });
  await renderApp(owner, `/payments/new?eventId=${eventId}`);
  await fillFields({ Amount: '50' });
  await fireEvent.press(screen.getByRole('radio', { name: 'Refund' }));
  await pressButton('Save');
  await expectRecords('payments', [{ amount: 20_000 }, { amount: -5000 }]);
});

test('a payment without an invoice can be applied to an open one', async () => {
  await issueInvoice(owner, eventId);
  await owner.createRecord('payments', { eventId, amount: 120_000 });
  await renderBillingTab();
  await pressButton('Apply to open invoices');
  expect(await screen.findByText('Paid')).toBeOnTheScreen();
});

test("a service line takes its vendor's cost", async () => {
  const { id: vendorId } = await createValidRecord(owner, 'vendors');
  await renderApp(owner, `/events/${eventId}?tab=services`);
  await pressButton(/^Planning/);
  await pickOption('Vendor', /^Olive Kitchen/);
  await fillFields({ 'Agreed cost': '650' });
  await pressButton('Save');
  await expectRecords('event-services', [{ vendorId, vendorCost: 65_000, taxRate: 20 }]);
});

test("Record payment on a vendor's screen prefills an expense with what is owed", async () => {
  const vendorId = await createVendorCosts();
  await renderApp(owner, `/vendors/${vendorId}`);
  await pressButton('Record payment to Olive Kitchen for Gala');
  await pressButton('Save');
  await expectRecords('expenses', [{ eventId, vendorId, amount: 50_000 }]);
});

test("an expense keeps its original amount in that currency's minor unit", async () => {
  await renderApp(owner, `/expenses/new?eventId=${eventId}`);
  await pressButton('Paid in another currency');
  await fillFields({ Search: 'JPY' });
  await pressButton(/JPY/);
  await fillFields({ Description: 'Lanterns', Amount: '100', 'Original amount': '15000' });
  await pressButton('Save');
  await expectRecords('expenses', [
    { amount: 10_000, originalAmount: 15_000, originalCurrency: 'JPY' },
  ]);
});

test('the dashboard lists only the payments that are due soon, in and out', async () => {
  await createVendorCosts();
  await issueInvoice(owner, eventId, OVERDUE_DEPOSIT);
  await renderApp(owner);
  expect(await findButton(/^Gala.*late.*INV-0001.*\$360$/)).toBeOnTheScreen();
  expect(await findButton(/^Olive Kitchen.*late.*\$300$/)).toBeOnTheScreen();
  expect(screen.queryByText('$840')).toBeNull();
});
