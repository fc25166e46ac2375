import assert from 'node:assert/strict';
import { beforeEach, describe, test } from 'node:test';
import { assertError } from '../support/api-client.ts';
import { createDraftInvoice, createIssuedInvoice } from '../support/documents.ts';
import { createEventWithDays } from '../support/events.ts';
import { startTestServer } from '../support/test-server.ts';

const server = await startTestServer();
let owner;
let eventId;

async function createEvent(name, dates) {
  const { id } = await createEventWithDays(owner, { name, timeZone: 'Europe/London' }, dates);
  return id;
}

beforeEach(async () => {
  owner = await server.signUpOwner();
  eventId = await createEvent('Summit', ['2031-03-21', '2031-03-22']);
});

const sendMove = (body) => owner.send('POST', `/v1/events/${eventId}/move`, body);
const listDates = async () =>
  (await owner.listRecords('event-days', { eventId })).map((day) => day.date);
const createTask = (values) =>
  owner.createRecord('tasks', {
    title: 'Print badges',
    parentType: 'event',
    parentId: eventId,
    dueAt: '2031-03-20T09:00:00Z',
    ...values,
  });

/** Moves the event by 14 days, past the start of British Summer Time, and reads `record` again. */
async function getAfterMove(entityName, record) {
  assert.equal((await sendMove({ days: 14 })).status, 200);
  return owner.getRecord(entityName, record.id);
}

test('days can move onto each other', async () => {
  await sendMove({ days: 1 });
  assert.deepEqual(await listDates(), ['2031-03-22', '2031-03-23']);
});

test('a negative number brings the event forward', async () => {
  await sendMove({ days: -21 });
  assert.deepEqual(await listDates(), ['2031-02-28', '2031-03-01']);
});

test("an open task keeps its time in the event's zone across a change of clocks", async () => {
  assert.equal((await getAfterMove('tasks', await createTask())).dueAt, '2031-04-03T08:00:00.000Z');
});

test('a completed task stays', async () => {
  const task = await createTask({ status: 'done' });
  assert.deepEqual(await getAfterMove('tasks', task), task);
});

test('a task without a due date stays', async () => {
  const task = await createTask({ dueAt: null });
  assert.deepEqual(await getAfterMove('tasks', task), task);
});

test('a draft invoice shifts', async () => {
  const invoice = await createDraftInvoice(owner, { eventId, dueOn: '2031-03-07' });
  assert.equal((await getAfterMove('invoices', invoice)).dueOn, '2031-03-21');
});

test('an issued invoice stays', async () => {
  const invoice = await createIssuedInvoice(owner, { eventId });
  assert.deepEqual(await getAfterMove('invoices', invoice), invoice);
});

test("a vendor's due date shifts", async () => {
  const line = await owner.createRecord('event-services', {
    eventId,
    name: 'Stage',
    price: 100,
    vendorDueOn: '2031-03-10',
  });
  assert.equal((await getAfterMove('event-services', line)).vendorDueOn, '2031-03-24');
});

test('the RSVP deadline shifts', async () => {
  const event = await owner.updateRecord('events', eventId, { rsvpDeadline: '2031-03-01' });
  assert.equal((await getAfterMove('events', event)).rsvpDeadline, '2031-03-15');
});

test("a guest's arrival shifts", async () => {
  const guest = await owner.createRecord('guests', {
    eventId,
    name: 'Hana Sato',
    arrivalDate: '2031-03-20',
  });
  assert.equal((await getAfterMove('guests', guest)).arrivalDate, '2031-04-03');
});

test('a dry run lists the shifts and changes nothing', async () => {
  const { body } = await sendMove({ days: 7, dryRun: true });
  assert.deepEqual(
    body.shifts.map((shift) => shift.to),
    ['2031-03-28', '2031-03-29'],
  );
  assert.deepEqual(await listDates(), ['2031-03-21', '2031-03-22']);
});

test('a repeated request with `from` moves the event once', async () => {
  await sendMove({ days: 7, from: '2031-03-21' });
  assert.equal((await sendMove({ days: 7, from: '2031-03-21' })).status, 200);
  assert.deepEqual(await listDates(), ['2031-03-28', '2031-03-29']);
});

test("another workspace's event is not found", async () => {
  const otherOwner = await server.signUpOwner();
  assertError(
    await otherOwner.send('POST', `/v1/events/${eventId}/move`, { days: 1 }),
    404,
    'not_found',
  );
});

describe('onto a day on which another event holds the stock', () => {
  beforeEach(async () => {
    const { id: itemId } = await owner.createRecord('inventory-items', {
      name: 'Arch',
      qtyOnHand: 10,
    });
    const galaId = await createEvent('Gala', ['2031-03-29']);
    await owner.createRecord('inventory-allocations', { itemId, eventId: galaId, qty: 8 });
    await owner.createRecord('inventory-allocations', { itemId, eventId, qty: 5 });
  });

  test('the move is refused and nothing changes', async () => {
    const task = await createTask();
    assertError(await sendMove({ days: 7 }), 409, 'overbooked');
    assert.deepEqual(await listDates(), ['2031-03-21', '2031-03-22']);
    assert.deepEqual(await owner.getRecord('tasks', task.id), task);
  });

  test('a dry run names the item, the date and the other event', async () => {
    const { body } = await sendMove({ days: 7, dryRun: true });
    assert.match(body.clashes[0].message, /^Arch: only 2 free on 29 March 2031.*Gala/);
  });

  test('a cancelled event can move', async () => {
    await owner.updateRecord('events', eventId, { status: 'cancelled' });
    assert.deepEqual((await sendMove({ days: 7 })).body.clashes, []);
  });
});
