import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getCurrencyDigits } from '@crm/domain/rules/currency';
import * as fc from 'fast-check';
import { downloadExport, exportCsvRows, exportXlsxRows, readWorkbook } from '../support/exports.ts';
import { startTestServer } from '../support/test-server.ts';

const server = await startTestServer();
server.clock.setTime('2031-01-10T15:00:00.000Z');

const owner = await server.signUpOwner();
const { id: eventId } = await owner.createRecord('events', { name: 'Gala' });
const { id: invoiceId } = await owner.createRecord('invoices', {
  eventId,
  title: 'Deposit',
  dueOn: '2031-02-01',
  lines: ['Setup', 'Service', 'Cleanup'].map((description) => ({
    description,
    qty: 1.5,
    price: 3333,
  })),
});
const { number } = await owner.call('POST', `/v1/invoices/${invoiceId}/issue`);
for (const amount of [10_000, -2550])
  await owner.createRecord('payments', { eventId, invoiceId, amount });

async function exportReport(client) {
  return readWorkbook(
    await downloadExport(client, 'reports', {
      from: '2031-01-01',
      to: '2031-12-31',
      format: 'xlsx',
    }),
  );
}

test('three lines of 1.5 × 33.33 export as 150.00', async () => {
  const [row] = await exportCsvRows(owner, 'invoices');
  assert.equal(row.Total, '150.00');
  assert.match(row.Lines, /^Setup: 1.5 × \$33.33 = \$50.00\n/);
});

test('an invoice shows what is paid and what is left', async () => {
  assert.partialDeepStrictEqual(await exportXlsxRows(owner, 'invoices'), [
    { Status: 'Part paid', Paid: 74.5, Balance: 75.5 },
  ]);
});

test("payments name their invoice's number, and a refund is negative", async () => {
  assert.partialDeepStrictEqual(await exportXlsxRows(owner, 'payments'), [
    { Invoice: number, Amount: 100, Currency: 'USD' },
    { Invoice: number, Amount: -25.5, Currency: 'USD' },
  ]);
});

test('the report has cash by month and what clients owe', async () => {
  assert.partialDeepStrictEqual(await exportReport(owner), {
    'Cash by month': [{ Month: '2031-01', Received: 74.5 }],
    'Still to collect': [{ Event: 'Gala', 'To collect': 75.5 }],
  });
});

test("a Member's report has no cash of others' events", async () => {
  const workbook = await exportReport(await owner.inviteMember());
  assert.deepEqual([workbook['Cash by month'], workbook['Still to collect']], [[], []]);
});

const lineArbitrary = fc.record({
  description: fc.constant('Dinner'),
  qty: fc.integer({ min: 1, max: 900_000 }).map((thousandths) => thousandths / 1000),
  price: fc.nat(100_000_000),
  taxRate: fc.constantFrom(0, 5, 8.875, 20),
});

for (const entityName of ['quotes', 'invoices']) {
  test(`the exported totals of any ${entityName} equal the records'`, async () => {
    const client = await server.signUpOwner();
    const property = fc.asyncProperty(
      fc.constantFrom('USD', 'JPY', 'KWD'),
      fc.array(lineArbitrary, { minLength: 1 }),
      async (currency, lines) => {
        const event = await client.createRecord('events', { name: 'Gala', currency });
        const { subtotal, tax, total } = await client.createRecord(entityName, {
          eventId: event.id,
          lines,
          dueOn: '2031-02-01',
        });
        const expected = [subtotal, tax, total].map(
          (amount) => amount / 10 ** getCurrencyDigits(currency),
        );
        for (const exportRows of [exportCsvRows, exportXlsxRows]) {
          const [row] = await exportRows(client, entityName, { eventId: event.id });
          assert.deepEqual([row.Subtotal, row.Tax, row.Total].map(Number), expected);
        }
      },
    );
    await fc.assert(property, { seed: 1, numRuns: 15 });
  });
}
