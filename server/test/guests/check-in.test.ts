import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, test } from 'node:test';
import { getZonedTime } from '@crm/domain/rules/time-zone';
import { countStatuses } from '../support/accounts.ts';
import { assertError } from '../support/api-client.ts';
import { createGuestList } from '../support/guest-list.ts';
import { startTestServer } from '../support/test-server.ts';

const server = await startTestServer();
const owner = await server.signUpOwner();
const member = await owner.inviteMember();

let list;
beforeEach(async () => {
  list = await createGuestList(owner);
});

function sendGuests(action, guests, options = {}) {
  const body = { guestIds: guests.map(({ id }) => id), ...options };
  return member.send('POST', `/v1/functions/${list.dinner.id}/${action}`, body);
}

async function listArrivedIds(eventFunction = list.dinner) {
  const invitations = await owner.listRecords('invitations', { functionId: eventFunction.id });
  return new Set(invitations.filter((row) => row.checkedInAt).map((row) => row.guestId));
}

describe('one invitation', () => {
  let path;
  beforeEach(async () => {
    const values = { guestId: list.anil.id, functionId: list.dinner.id };
    path = `/v1/invitations/${(await owner.createRecord('invitations', values)).id}`;
  });

  test('a check-in records the time and the member', async () => {
    const invitation = await member.call('POST', `${path}/check-in`);
    assert.equal(invitation.checkedInAt, invitation.updatedAt);
    assert.equal(invitation.checkedInBy, member.member.id);
  });

  test("a second arrival says when, in the venue's zone, and by whom", async () => {
    await owner.updateRecord('events', list.eventId, { timeZone: 'Asia/Kolkata' });
    const { checkedInAt } = await member.call('POST', `${path}/check-in`);
    const response = await owner.send('POST', `${path}/check-in`);

    assertError(response, 409, 'already_checked_in');
    const time = getZonedTime(checkedInAt, 'Asia/Kolkata');
    assert.match(response.body.error.message, new RegExp(`^Anil Rao .* at ${time} .*Jon Okafor`));
  });

  test('of simultaneous check-ins exactly one succeeds', async () => {
    const statuses = await countStatuses(10, () => member.send('POST', `${path}/check-in`));
    assert.deepEqual(statuses, { 200: 1, 409: 9 });
  });

  test('a guest can check in again after an undo', async () => {
    await owner.call('POST', `${path}/check-in`);
    await member.call('POST', `${path}/undo-check-in`);
    assert.equal((await member.send('POST', `${path}/check-in`)).status, 200);
  });

  test('a client cannot set checkedInAt', async () => {
    const invitation = await member.call('PATCH', path, { checkedInAt: '2031-05-01T18:00:00Z' });
    assert.equal(invitation.checkedInAt, null);
  });

  test('another workspace cannot check the guest in', async () => {
    const otherOwner = await server.signUpOwner();
    assertError(await otherOwner.send('POST', `${path}/check-in`), 404, 'not_found');
  });
});

describe('several guests', () => {
  test('an event without invitations checks a party in to one function', async () => {
    await sendGuests('check-in', [list.anil, list.sunita]);
    assert.deepEqual(await listArrivedIds(), new Set([list.anil.id, list.sunita.id]));
    assert.deepEqual(await listArrivedIds(list.mehndi), new Set());
  });

  test('the first check-in leaves everyone else invited', async () => {
    await sendGuests('check-in', [list.anil]);
    assert.equal((await sendGuests('check-in', [list.owen])).status, 200);
  });

  test('the first check-in creates no invitations for the other guests', async () => {
    await sendGuests('check-in', [list.anil]);
    assert.deepEqual(await list.getAnswers(list.owen), {});
  });

  test('a guest who is already in is reported, and the rest of the party is checked in', async () => {
    const first = await sendGuests('check-in', [list.anil]);
    const { body } = await sendGuests('check-in', [list.anil, list.sunita]);
    assert.deepEqual(body.alreadyCheckedIn, first.body.checkedIn);
    assert.deepEqual(
      body.checkedIn.map(({ guestId }) => guestId),
      [list.sunita.id],
    );
  });

  test('a party that is already in is refused', async () => {
    await sendGuests('check-in', [list.anil, list.sunita]);
    assertError(await sendGuests('check-in', [list.anil, list.sunita]), 409, 'already_checked_in');
  });

  test('an uninvited guest is refused by name, and nobody is checked in', async () => {
    await list.uninviteGuests([list.owen], [list.dinner]);
    const response = await sendGuests('check-in', [list.anil, list.owen]);
    assert.equal(response.body.error.message, 'Owen Ellis is not invited to Dinner.');
    assert.deepEqual(await listArrivedIds(), new Set());
  });

  test('inviteMissing checks an uninvited guest in', async () => {
    await list.uninviteGuests([list.owen], [list.dinner]);
    await sendGuests('check-in', [list.owen], { inviteMissing: true });
    assert.deepEqual(await listArrivedIds(), new Set([list.owen.id]));
  });

  test("another event's guest is refused", async () => {
    const { anil } = await createGuestList(owner);
    assertError(await sendGuests('check-in', [anil], { inviteMissing: true }), 400, 'invalid');
  });

  test('an undo affects only the chosen guests', async () => {
    await sendGuests('check-in', [list.anil, list.sunita]);
    await sendGuests('undo-check-in', [list.anil, list.owen]);
    assert.deepEqual(await listArrivedIds(), new Set([list.sunita.id]));
  });
});

test('the attendance export lists both the guests who arrived and those who did not', async () => {
  await sendGuests('check-in', [list.anil]);
  const csv = await owner.call('GET', `/v1/functions/${list.dinner.id}/attendance`);
  assert.match(csv, /Anil Rao,.*,Jon Okafor\r\nOwen Ellis,,,,Pending,,,\r\nSunita Rao/);
});

describe('walk-ins', () => {
  const sendWalkIn = (values = {}) =>
    member.send('POST', `/v1/functions/${list.dinner.id}/walk-ins`, {
      name: 'Uma Pell',
      ...values,
    });

  test('a walk-in is coming to that function only', async () => {
    const { body: guest } = await sendWalkIn();
    assert.deepEqual(await list.getAnswers(guest), { Mehndi: 'pending', Dinner: 'yes' });
  });

  test('where guests differ by function, a walk-in is invited to no other', async () => {
    await list.uninviteGuests([list.owen], [list.mehndi]);
    const { body: guest } = await sendWalkIn();
    assert.deepEqual(await list.getAnswers(guest), { Dinner: 'yes' });
  });

  test('a retry checks one guest in', async () => {
    const id = randomUUID();
    assert.deepEqual(await countStatuses(2, () => sendWalkIn({ id })), { 200: 1, 201: 1 });
    assert.deepEqual(await listArrivedIds(), new Set([id]));
  });

  test('the member who added a walk-in can delete them', async () => {
    const { body: guest } = await sendWalkIn();
    await member.deleteRecord('guests', guest.id);
    assert.deepEqual(await listArrivedIds(), new Set());
  });
});
