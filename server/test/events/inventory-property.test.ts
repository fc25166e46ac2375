import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { startTestServer } from '../support/test-server.ts';
import { createValidRecord } from '../support/valid-values.ts';

const DATES = ['2099-05-01', '2099-05-02', '2099-05-03'];
const EVENT_COUNT = 3;

const server = await startTestServer();

const operationArbitrary = fc.record({
  type: fc.constantFrom('allocate', 'allocate', 'setDays', 'setDays', 'setStatus', 'setStock'),
  eventIndex: fc.nat(EVENT_COUNT - 1),
  qty: fc.integer({ min: 1, max: 6 }),
  qtyOnHand: fc.nat(14),
  dates: fc.subarray(DATES),
  status: fc.constantFrom('planned', 'cancelled'),
});

function isOverbooked({ item, events }) {
  const activeEvents = events.filter((event) => event.status !== 'cancelled');
  const sumOnDate = (date) =>
    activeEvents
      .filter((event) => event.dates.includes(date))
      .reduce((sum, event) => sum + event.qty, 0);
  return [...activeEvents.map((event) => event.qty), ...DATES.map(sumOnDate)].some(
    (qty) => qty > item.qtyOnHand,
  );
}

/** Applies the operation to `model` and sends it to the server. */
function applyOperation(
  owner,
  { item, events },
  { type, eventIndex, qty, qtyOnHand, dates, status },
) {
  const event = events[eventIndex];
  switch (type) {
    case 'allocate':
      event.qty += qty;
      return owner.send('POST', '/v1/inventory-allocations', {
        itemId: item.id,
        eventId: event.id,
        qty,
      });
    case 'setDays':
      event.dates = dates;
      return owner.send('PUT', `/v1/events/${event.id}/days`, { dates });
    case 'setStatus':
      event.status = status;
      return owner.send('PATCH', `/v1/events/${event.id}`, { status });
    default:
      item.qtyOnHand = qtyOnHand;
      return owner.send('PATCH', `/v1/inventory-items/${item.id}`, { qtyOnHand });
  }
}

async function assertAgreesWithModel(operations) {
  const owner = await server.signUpOwner();
  let model = { item: await createValidRecord(owner, 'inventory-items'), events: [] };
  while (model.events.length < EVENT_COUNT) {
    model.events.push({ ...(await createValidRecord(owner, 'events')), dates: [], qty: 0 });
  }
  for (const operation of operations) {
    const nextModel = structuredClone(model);
    const response = await applyOperation(owner, nextModel, operation);
    assert.equal(response.body.error?.code, isOverbooked(nextModel) ? 'overbooked' : undefined);
    if (!response.body.error) model = nextModel;
  }
}

test('the server refuses exactly the operations that a brute-force count finds overbooked', async () => {
  const operations = fc.array(operationArbitrary, { minLength: 15, maxLength: 30 });
  await fc.assert(fc.asyncProperty(operations, assertAgreesWithModel), { seed: 1, numRuns: 25 });
});
