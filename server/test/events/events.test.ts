import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { assertError } from '../support/api-client.ts';
import { startTestServer } from '../support/test-server.ts';
import { createValidRecord } from '../support/valid-values.ts';

const server = await startTestServer();
const owner = await server.signUpOwner();

describe('days', () => {
  test('dates are unique within an event', async () => {
    const { eventId, date } = await createValidRecord(owner, 'event-days');
    assertError(await owner.send('POST', '/v1/event-days', { eventId, date }), 409, 'duplicate');
  });

  test("setting the dates updates the event's range", async () => {
    const { eventId } = await createValidRecord(owner, 'event-days');
    const event = await owner.call('PUT', `/v1/events/${eventId}/days`, {
      dates: ['2032-01-03', '2032-01-02'],
    });
    assert.deepEqual([event.firstDay, event.lastDay], ['2032-01-02', '2032-01-03']);
  });

  test("deleting the only day clears the event's range", async () => {
    const { id, eventId } = await createValidRecord(owner, 'event-days');
    await owner.deleteRecord('event-days', id);
    assert.equal((await owner.getRecord('events', eventId)).firstDay, null);
  });

  test('a function may end on the next day', async () => {
    const { id } = await createValidRecord(owner, 'functions');
    const updated = await owner.updateRecord('functions', id, {
      startTime: '20:00',
      endTime: '02:00',
      endsNextDay: true,
    });
    assert.equal(updated.endTime, '02:00');
  });
});

describe('service lines', () => {
  async function addCatalogLine(eventValues = {}) {
    const service = await createValidRecord(owner, 'services');
    const event = await owner.createRecord('events', { name: 'Gala', ...eventValues });
    return owner.send('POST', '/v1/event-services', {
      eventId: event.id,
      serviceId: service.id,
      qty: 2,
    });
  }

  test('a line keeps the copied name and price after its service is deleted', async () => {
    const { id, serviceId } = (await addCatalogLine()).body;
    await owner.deleteRecord('services', serviceId);
    assert.partialDeepStrictEqual(await owner.getRecord('event-services', id), {
      serviceId: null,
      name: 'Dinner menu',
      price: 8450,
      total: 16_900,
    });
  });

  test('a catalog price is not copied into an event of another currency', async () => {
    const response = await addCatalogLine({ currency: 'JPY' });
    assert.deepEqual(Object.keys(response.body.error.fields), ['price']);
  });

  test("an event's currency is locked once it has a line", async () => {
    const { eventId } = (await addCatalogLine()).body;
    assertError(
      await owner.send('PATCH', `/v1/events/${eventId}`, { currency: 'EUR' }),
      409,
      'conflict',
    );
  });

  test("catalog prices keep their value in major units when the workspace's currency changes", async () => {
    const otherOwner = await server.signUpOwner();
    const service = await createValidRecord(otherOwner, 'services');
    await otherOwner.call('PATCH', '/v1/workspace', { currency: 'KWD' });
    assert.equal((await otherOwner.getRecord('services', service.id)).unitPrice, 84_500);
  });
});

test('a checklist item without an order is appended', async () => {
  const { id: eventId } = await createValidRecord(owner, 'events');
  await owner.createRecord('checklist-items', { eventId, text: 'First', order: 7 });
  assert.equal((await owner.createRecord('checklist-items', { eventId, text: 'Second' })).order, 8);
});

test("a guest's duplicate phone number is refused with the other guest's name", async () => {
  const { id: eventId } = await createValidRecord(owner, 'events');
  await owner.createRecord('guests', { eventId, name: 'Ines Varga', phone: '+447400123456' });
  const response = await owner.send('POST', '/v1/guests', {
    eventId,
    name: 'I. Varga',
    phone: '+44 7400 123456',
  });
  assertError(response, 409, 'duplicate');
  assert.match(response.body.error.message, /Ines Varga/);
});
