import assert from 'node:assert/strict';
import { beforeEach, describe, test } from 'node:test';
import { countStatuses } from '../support/accounts.ts';
import { assertError } from '../support/api-client.ts';
import { createGuestList } from '../support/guest-list.ts';
import { readPdfText } from '../support/pdf-text.ts';
import { startTestServer } from '../support/test-server.ts';

const server = await startTestServer();
const owner = await server.signUpOwner();

let list;
let table;
beforeEach(async () => {
  list = await createGuestList(owner);
  table = await createTable('Table 10');
});

function createTable(name, eventFunction = list.dinner) {
  return owner.createRecord('tables', { functionId: eventFunction.id, name, capacity: 2 });
}

function seatGuests(guests, tableId = table.id) {
  const body = { guestIds: guests.map(({ id }) => id), tableId };
  return owner.send('POST', `/v1/functions/${list.dinner.id}/seat`, body);
}

async function listSeatedIds() {
  const invitations = await owner.listRecords('invitations', { tableId: table.id });
  return new Set(invitations.map(({ guestId }) => guestId));
}

describe('seats', () => {
  test('an event without invitations seats a party in one request', async () => {
    await seatGuests([list.anil, list.sunita]);
    assert.deepEqual(await listSeatedIds(), new Set([list.anil.id, list.sunita.id]));
  });

  test('seating a party again at its full table succeeds', async () => {
    await seatGuests([list.anil, list.sunita]);
    assert.equal((await seatGuests([list.anil, list.sunita])).status, 204);
  });

  test('a null table unseats', async () => {
    await seatGuests([list.anil, list.sunita]);
    await seatGuests([list.anil], null);
    assert.deepEqual(await listSeatedIds(), new Set([list.sunita.id]));
  });

  test('declining frees the seat', async () => {
    await seatGuests([list.anil, list.sunita]);
    await owner.updateRecord('guests', list.anil.id, { rsvp: 'no' });
    assert.deepEqual(await listSeatedIds(), new Set([list.sunita.id]));
  });

  test('deleting a table keeps its guests invited', async () => {
    await seatGuests([list.anil]);
    await owner.deleteRecord('tables', table.id);
    assert.deepEqual(await list.getAnswers(list.anil), { Mehndi: 'pending', Dinner: 'pending' });
  });

  test("another function's table is refused", async () => {
    const { id } = await createTable('Terrace', list.mehndi);
    assertError(await seatGuests([list.anil], id), 400, 'invalid');
  });
});

describe('capacity', () => {
  test('a party that does not fit is refused whole, with the number of free seats', async () => {
    await seatGuests([list.owen]);
    const response = await seatGuests([list.anil, list.sunita]);
    assert.equal(response.body.error.message, 'Table 10 has 1 free seat, too few for 2 guests.');
    assert.deepEqual(await listSeatedIds(), new Set([list.owen.id]));
  });

  test('simultaneous requests cannot exceed it', async () => {
    const guests = [list.anil, list.sunita, list.owen];
    const statuses = await countStatuses(3, (index) => seatGuests([guests[index]]));
    assert.deepEqual(statuses, { 204: 2, 409: 1 });
  });

  test('editing an invitation cannot exceed it', async () => {
    await seatGuests([list.anil, list.sunita]);
    await list.inviteGuests([list.owen], [list.dinner]);
    const filters = { guestId: list.owen.id, functionId: list.dinner.id };
    const [{ id }] = await owner.listRecords('invitations', filters);
    const response = await owner.send('PATCH', `/v1/invitations/${id}`, { tableId: table.id });
    assertError(response, 409, 'overbooked');
  });

  test('it cannot be lowered below the number seated', async () => {
    await seatGuests([list.anil, list.sunita]);
    const response = await owner.send('PATCH', `/v1/tables/${table.id}`, { capacity: 1 });
    assertError(response, 409, 'overbooked');
  });
});

describe('printed guest list', () => {
  const requestList = (query = {}) =>
    owner.send('GET', `/v1/events/${list.eventId}/guest-list?${new URLSearchParams(query)}`);
  const readList = async (query?) => readPdfText((await requestList(query)).bytes);

  test("the event's list is sorted by name and shows each guest's functions", async () => {
    await list.uninviteGuests([list.owen], [list.mehndi]);
    assert.match(await readList(), /Anil Rao.*All.*Owen Ellis\s+Pending\s+Dinner\s+Sunita Rao/s);
  });

  test("a function's list leaves out those who are not invited", async () => {
    await list.uninviteGuests([list.owen], [list.mehndi]);
    const text = await readList({ functionId: list.mehndi.id });
    assert.match(text, /Anil Rao/);
    assert.doesNotMatch(text, /Owen/);
  });

  test('tables are in numeric order, followed by the unseated', async () => {
    await seatGuests([list.anil]);
    await seatGuests([list.sunita], (await createTable('Table 2')).id);
    assert.match(
      await readList({ by: 'table' }),
      /Table 2.*Sunita.*Table 10.*Anil.*Unseated.*Owen/s,
    );
  });

  test("dietary needs are printed, and the team's notes are not", async () => {
    await list.createGuest('Zoë Ellis', { dietaryNeeds: 'Nut allergy', notes: 'Owes money' });
    const text = await readList();
    assert.match(text, /Nut allergy/);
    assert.doesNotMatch(text, /Owes money/);
  });

  test("another event's function is refused", async () => {
    const { dinner } = await createGuestList(owner);
    assertError(await requestList({ functionId: dinner.id }), 400, 'invalid');
  });
});
