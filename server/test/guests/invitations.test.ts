import assert from 'node:assert/strict';
import { beforeEach, describe, test } from 'node:test';
import { listCountedFunctions } from '@crm/domain/queries/head-counts';
import { selectInvitedGuests } from '@crm/domain/queries/invitations';
import { Store } from '../../src/database/store.ts';
import { assertError } from '../support/api-client.ts';
import { createGuestList } from '../support/guest-list.ts';
import { startTestServer } from '../support/test-server.ts';
import { createValidRecord } from '../support/valid-values.ts';

const server = await startTestServer();
const owner = await server.signUpOwner();
const { db } = new Store(server.database.reader, owner.workspace.id);

let list;
beforeEach(async () => {
  list = await createGuestList(owner);
});

function createInvitation(guest, eventFunction, values = {}) {
  const references = { guestId: guest.id, functionId: eventFunction.id };
  return owner.createRecord('invitations', { ...references, ...values });
}

async function listInvitedNames(eventFunction) {
  const guests = await selectInvitedGuests(db, list.eventId, eventFunction.id).execute();
  return guests.map((guest) => guest.name).toSorted();
}

async function getRsvp(guest) {
  return (await owner.getRecord('guests', guest.id)).rsvp;
}

describe('who is invited', () => {
  const ALL_NAMES = ['Anil Rao', 'Owen Ellis', 'Sunita Rao'];

  test('an event without invitations treats everyone as invited', async () => {
    assert.deepEqual(await listInvitedNames(list.dinner), ALL_NAMES);
  });

  test('once there are invitations, only they count', async () => {
    await createInvitation(list.anil, list.mehndi);
    assert.deepEqual(await listInvitedNames(list.mehndi), ['Anil Rao']);
    assert.deepEqual(await listInvitedNames(list.dinner), []);
  });

  test('inviting a first selection un-invites nobody', async () => {
    await list.inviteGuests([list.anil], [list.mehndi]);
    assert.deepEqual(await listInvitedNames(list.mehndi), ALL_NAMES);
  });

  test('uninviteOthers affects only the named functions', async () => {
    await list.inviteGuests([list.anil], [list.mehndi], { uninviteOthers: true });
    assert.deepEqual(await listInvitedNames(list.mehndi), ['Anil Rao']);
    assert.deepEqual(await listInvitedNames(list.dinner), ALL_NAMES);
  });

  test('a repeated invite request keeps the answers', async () => {
    await createInvitation(list.anil, list.mehndi, { rsvp: 'no' });
    await list.inviteGuests([list.anil], [list.mehndi, list.dinner]);
    assert.equal((await list.inviteGuests([list.anil], [list.mehndi, list.dinner])).status, 204);
    assert.deepEqual(await list.getAnswers(list.anil), { Mehndi: 'no', Dinner: 'pending' });
  });

  test('un-inviting from an event without invitations keeps the other guests', async () => {
    await list.uninviteGuests([list.owen], [list.mehndi]);
    assert.deepEqual(await listInvitedNames(list.mehndi), ['Anil Rao', 'Sunita Rao']);
  });

  test('the last invitation cannot be withdrawn, since that would invite everyone', async () => {
    await createInvitation(list.anil, list.mehndi);
    assertError(await list.uninviteGuests([list.anil], [list.mehndi]), 409, 'conflict');
  });

  test('a new guest is invited while everyone is invited to everything', async () => {
    await list.inviteGuests([list.anil], [list.mehndi]);
    await list.createGuest('Zoe Ellis');
    assert.deepEqual(await listInvitedNames(list.dinner), [...ALL_NAMES, 'Zoe Ellis']);
  });

  test('a new function invites everyone while everyone is invited to everything', async () => {
    await list.inviteGuests([list.anil], [list.mehndi]);
    const brunch = await list.createFunction('Brunch', '09:00', '10:00');
    assert.deepEqual(await listInvitedNames(brunch), ALL_NAMES);
  });

  test('a new guest is not invited after someone was un-invited', async () => {
    await list.uninviteGuests([list.owen], [list.mehndi]);
    assert.deepEqual(await list.getAnswers(await list.createGuest('Hana Sato')), {});
  });

  test('an event with invitations can be deleted', async () => {
    await list.inviteGuests([list.anil], [list.mehndi]);
    await owner.deleteRecord('events', list.eventId);
    assert.deepEqual(await owner.listRecords('invitations', { guestId: list.anil.id }), []);
  });
});

describe('while everyone is invited and only one guest has invitations', () => {
  beforeEach(async () => {
    await owner.updateRecord('guests', list.owen.id, { rsvp: 'yes' });
    await list.inviteGuests([list.anil], [list.mehndi], { rsvp: 'yes' });
  });

  test('head counts include every guest once', async () => {
    const [mehndi, dinner] = await listCountedFunctions(db, list.eventId);
    assert.deepEqual(mehndi.counts, { all: 3, yes: 2, pending: 1, no: 0 });
    assert.deepEqual(dinner.counts, { all: 3, yes: 1, pending: 2, no: 0 });
  });

  test("creating an invitation keeps the guest's answer for the other function", async () => {
    await createInvitation(list.owen, list.mehndi, { rsvp: 'no' });
    assert.deepEqual(await list.getAnswers(list.owen), { Mehndi: 'no', Dinner: 'yes' });
  });

  test('deleting an invitation un-invites only its guest', async () => {
    const [{ id }] = await owner.listRecords('invitations', { functionId: list.dinner.id });
    await owner.deleteRecord('invitations', id);
    assert.deepEqual(await listInvitedNames(list.dinner), ['Owen Ellis', 'Sunita Rao']);
  });

  test("an export has every guest's answer for each function", async () => {
    const csv = await owner.call('GET', `/v1/exports/guests?format=csv&eventId=${list.eventId}`);
    assert.match(csv, /Owen Ellis.*,Yes,Yes,/);
  });
});

describe("a guest's rsvp", () => {
  test('is inherited by the first invitation only', async () => {
    await owner.updateRecord('guests', list.anil.id, { rsvp: 'yes' });
    await createInvitation(list.anil, list.mehndi);
    server.clock.advanceBy(1);
    await createInvitation(list.anil, list.dinner);
    assert.deepEqual(await list.getAnswers(list.anil), { Mehndi: 'yes', Dinner: 'pending' });
  });

  for (const [first, second, expected] of [
    ['yes', 'no', 'yes'],
    ['no', 'no', 'no'],
    ['no', 'pending', 'pending'],
  ]) {
    test(`is ${expected} for the answers ${first} and ${second}`, async () => {
      await createInvitation(list.anil, list.mehndi, { rsvp: first });
      await createInvitation(list.anil, list.dinner, { rsvp: second });
      assert.equal(await getRsvp(list.anil), expected);
    });
  }

  test('follows the deletion of a function', async () => {
    await createInvitation(list.anil, list.mehndi, { rsvp: 'yes' });
    await createInvitation(list.anil, list.dinner, { rsvp: 'no' });
    await owner.deleteRecord('functions', list.mehndi.id);
    assert.equal(await getRsvp(list.anil), 'no');
  });

  test('set directly, changes the invitations that were not declined', async () => {
    await createInvitation(list.anil, list.mehndi, { rsvp: 'no' });
    await createInvitation(list.anil, list.dinner, { rsvp: 'pending' });
    await owner.updateRecord('guests', list.anil.id, { rsvp: 'yes' });
    assert.deepEqual(await list.getAnswers(list.anil), { Mehndi: 'no', Dinner: 'yes' });
  });
});

describe('references', () => {
  test('a guest has one invitation to a function', async () => {
    const { guestId, functionId } = await createInvitation(list.anil, list.mehndi);
    const response = await owner.send('POST', '/v1/invitations', { guestId, functionId });
    assertError(response, 409, 'duplicate');
  });

  test("an invitation cannot name another event's function", async () => {
    const { id: functionId } = await createValidRecord(owner, 'functions');
    const values = { guestId: list.anil.id, functionId };
    assertError(await owner.send('POST', '/v1/invitations', values), 400, 'invalid');
  });

  test("a selection cannot hold another event's guest", async () => {
    const otherGuest = await createValidRecord(owner, 'guests');
    assertError(await list.inviteGuests([otherGuest], [list.mehndi]), 400, 'invalid');
  });

  test("a guest cannot join another event's party", async () => {
    const { id: partyId } = await createValidRecord(owner, 'parties');
    const response = await owner.send('PATCH', `/v1/guests/${list.owen.id}`, { partyId });
    assertError(response, 400, 'invalid');
  });

  test("a service line cannot follow another event's head count", async () => {
    const { id } = await createValidRecord(owner, 'event-services');
    const values = { headCountFunctionId: list.dinner.id };
    assertError(await owner.send('PATCH', `/v1/event-services/${id}`, values), 400, 'invalid');
  });

  test('a plus-one and a host without a party form a new party', async () => {
    await list.createGuest('Hana Sato', { plusOneOfId: list.owen.id });
    const { partyId } = await owner.getRecord('guests', list.owen.id);
    const members = await owner.listRecords('guests', { partyId });
    assert.deepEqual(
      members.map(({ name }) => name),
      ['Owen Ellis', 'Hana Sato'],
    );
  });
});
