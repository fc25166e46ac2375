import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import { assertError } from '../support/api-client.ts';
import { startTestServer } from '../support/test-server.ts';
import { createValidRecord } from '../support/valid-values.ts';

const server = await startTestServer();
const owner = await server.signUpOwner();
const teammate = await owner.inviteMember();

describe('create', () => {
  test('omitted fields get their defaults', async () => {
    const { stage, value, currency, ownerId, source } = await teammate.createRecord('leads', {
      title: 'Gala',
    });
    assert.deepEqual(
      { stage, value, currency, ownerId, source },
      { stage: 'new', value: 0, currency: 'USD', ownerId: teammate.member.id, source: null },
    );
  });

  test('repeating an id returns the existing record', async () => {
    const values = { id: randomUUID(), title: 'Gala' };
    const first = await owner.send('POST', '/v1/leads', values);
    const second = await owner.send('POST', '/v1/leads', values);
    assert.deepEqual([first.status, second.status], [201, 200]);
    assert.deepEqual(second.body, first.body);
  });

  test('system and read-only fields in the body are ignored', async () => {
    const past = '2001-01-01T00:00:00.000Z';
    const lead = await teammate.createRecord('leads', {
      title: 'Gala',
      stage: 'won',
      createdBy: owner.member.id,
      createdAt: past,
      closedAt: past,
    });
    assert.equal(lead.createdBy, teammate.member.id);
    assert.ok(lead.createdAt > past && lead.closedAt > past);
  });

  test("a reference to another workspace's record is invalid", async () => {
    const contact = await createValidRecord(await server.signUpOwner(), 'contacts');
    assertError(
      await owner.send('POST', '/v1/leads', { title: 'Gala', contactId: contact.id }),
      400,
      'invalid',
    );
  });

  test("a national phone number is parsed in the workspace's region", async () => {
    const contact = await owner.createRecord('contacts', {
      lastName: 'Rao',
      phone: '(201) 555-0123',
    });
    assert.equal(contact.phone, '+12015550123');
  });
});

describe('field rules', () => {
  const sendNote = (length) =>
    owner.send('POST', '/v1/companies', { name: 'Northwind', notes: 'x'.repeat(length) });

  test('notes hold 20,000 characters', async () => {
    assert.equal((await sendNote(20_000)).status, 201);
  });

  test('longer notes are refused', async () => {
    assertError(await sendNote(20_001), 400, 'invalid');
  });

  test('a contact needs a first or a last name', async () => {
    const { body } = await owner.send('POST', '/v1/contacts', { email: 'rao@example.com' });
    assert.deepEqual(Object.keys(body.error.fields), ['firstName']);
  });

  test("a task's reminder needs a due time", async () => {
    const { id } = await createValidRecord(owner, 'tasks');
    const { body } = await owner.send('PATCH', `/v1/tasks/${id}`, { reminderMinutes: 5 });
    assert.deepEqual(Object.keys(body.error.fields), ['reminderMinutes']);
  });

  test("an event defaults to its creator and the workspace's time zone", async () => {
    assert.partialDeepStrictEqual(await teammate.createRecord('events', { name: 'Gala' }), {
      ownerId: teammate.member.id,
      timeZone: owner.workspace.timeZone,
    });
  });
});

describe('update', () => {
  test('concurrent edits of different fields are both kept', async () => {
    const { id } = await createValidRecord(owner, 'leads');
    await Promise.all([
      owner.updateRecord('leads', id, { title: 'Renamed' }),
      teammate.updateRecord('leads', id, { value: 500 }),
    ]);
    const { title, value } = await owner.getRecord('leads', id);
    assert.deepEqual({ title, value }, { title: 'Renamed', value: 500 });
  });

  test('rules apply to the merged record', async () => {
    const { id } = await createValidRecord(owner, 'functions');
    const response = await owner.send('PATCH', `/v1/functions/${id}`, { endTime: '17:00' });
    assert.deepEqual(response.body.error.fields, {
      endTime: 'The end time must be after the start time.',
    });
  });

  test('a record cannot move to another container', async () => {
    const guest = await createValidRecord(owner, 'guests');
    const event = await createValidRecord(owner, 'events');
    assertError(
      await owner.send('PATCH', `/v1/guests/${guest.id}`, { eventId: event.id }),
      400,
      'invalid',
    );
  });

  test('a task can move from a lead to an event', async () => {
    const task = await createValidRecord(owner, 'tasks');
    const event = await createValidRecord(owner, 'events');
    const moved = await owner.updateRecord('tasks', task.id, {
      parentType: 'event',
      parentId: event.id,
    });
    assert.equal(moved.parentId, event.id);
  });

  test("changing only a task's parentType is invalid", async () => {
    const task = await createValidRecord(owner, 'tasks');
    assertError(
      await owner.send('PATCH', `/v1/tasks/${task.id}`, { parentType: 'event' }),
      400,
      'invalid',
    );
  });
});

describe('delete', () => {
  test('nested contents are deleted with their container', async () => {
    const eventFunction = await createValidRecord(owner, 'functions');
    const day = await owner.getRecord('event-days', eventFunction.eventDayId);
    await owner.deleteRecord('events', day.eventId);
    assertError(await owner.send('GET', `/v1/functions/${eventFunction.id}`), 404, 'not_found');
  });

  test('links to a deleted record are cleared', async () => {
    const contact = await createValidRecord(owner, 'contacts');
    const lead = await owner.createRecord('leads', { title: 'Gala', contactId: contact.id });
    await owner.deleteRecord('contacts', contact.id);
    assert.equal((await owner.getRecord('leads', lead.id)).contactId, null);
  });

  test('an expense keeps its amount when its vendor is deleted', async () => {
    const vendor = await createValidRecord(owner, 'vendors');
    const { id, amount } = await createValidRecord(owner, 'expenses');
    await owner.updateRecord('expenses', id, { vendorId: vendor.id });
    await owner.deleteRecord('vendors', vendor.id);
    assert.partialDeepStrictEqual(await owner.getRecord('expenses', id), {
      vendorId: null,
      amount,
    });
  });

  test('a repeated delete succeeds', async () => {
    const { id } = await createValidRecord(owner, 'leads');
    await owner.deleteRecord('leads', id);
    assert.equal((await owner.send('DELETE', `/v1/leads/${id}`)).status, 204);
  });

  test("a member cannot delete a record that contains someone else's", async () => {
    const lead = await createValidRecord(teammate, 'leads');
    await owner.createRecord('activities', { leadId: lead.id, body: 'Called' });
    assertError(await teammate.send('DELETE', `/v1/leads/${lead.id}`), 403, 'forbidden');
  });

  test('server-created contents do not block a delete', async () => {
    const lead = await createValidRecord(teammate, 'leads');
    await owner.updateRecord('leads', lead.id, { stage: 'contacted' });
    assert.equal((await teammate.send('DELETE', `/v1/leads/${lead.id}`)).status, 204);
  });
});

describe('list', () => {
  test('pages cover each matching record once', async () => {
    const { id: eventId } = await createValidRecord(owner, 'events');
    for (const name of 'ABCDE')
      await owner.createRecord('guests', { eventId, name, rsvp: name === 'C' ? 'no' : 'yes' });
    const guests = await owner.listRecords('guests', { eventId, rsvp: 'yes', limit: '2' });
    assert.deepEqual(
      guests.map((guest) => guest.name),
      ['A', 'B', 'D', 'E'],
    );
  });
});

describe('batch', () => {
  const createEvent = (id) => ({
    action: 'create',
    entity: 'events',
    id,
    values: { name: 'Gala' },
  });
  const createGuest = (values) => ({
    action: 'create',
    entity: 'guests',
    id: randomUUID(),
    values,
  });

  test('an operation can reference an earlier one', async () => {
    const eventId = randomUUID();
    await owner.call('POST', '/v1/batch', {
      operations: [createEvent(eventId), createGuest({ eventId, name: 'Uma' })],
    });
    assert.equal((await owner.listRecords('guests', { eventId })).length, 1);
  });

  test('one invalid operation rolls back the others', async () => {
    const eventId = randomUUID();
    assertError(
      await owner.send('POST', '/v1/batch', {
        operations: [createEvent(eventId), createGuest({ eventId })],
      }),
      400,
      'invalid',
    );
    assertError(await owner.send('GET', `/v1/events/${eventId}`), 404, 'not_found');
  });
});

describe('invalid input', () => {
  const invalidBodies = {
    'malformed JSON': '{"title":',
    'an array': [],
    'a blank title': { title: '  ' },
    'an overlong title': { title: 'x'.repeat(501) },
    'a NUL character': { title: 'a\0b' },
    'a fractional amount': { title: 'Gala', value: 1.5 },
    'an unsafe integer': { title: 'Gala', value: 2 ** 60 },
    'an impossible date': { title: 'Gala', eventDate: '2027-02-30' },
    'an unknown stage': { title: 'Gala', stage: 'maybe' },
    'an id that is not a UUID': { title: 'Gala', id: '1' },
  };
  for (const [description, body] of Object.entries(invalidBodies)) {
    test(`${description} gets 400`, async () => {
      assertError(await owner.send('POST', '/v1/leads', body), 400, 'invalid');
    });
  }

  test('an oversized body gets 413', async () => {
    assertError(
      await owner.send('POST', '/v1/leads', { title: 'x'.repeat(1_100_000) }),
      413,
      'too_large',
    );
  });

  test('an unknown route gets 404', async () => {
    assertError(await owner.send('GET', '/v1/unknown'), 404, 'not_found');
  });
});
