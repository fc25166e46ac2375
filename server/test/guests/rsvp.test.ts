import assert from 'node:assert/strict';
import { beforeEach, describe, test } from 'node:test';
import { formatGuestPass, parseGuestPass } from '@crm/domain/rules/guest-pass';
import { createGuestList } from '../support/guest-list.ts';
import { startMailTestServer } from '../support/mail-test-server.ts';
import { createValidRecord } from '../support/valid-values.ts';

const server = await startMailTestServer();
// 22:00 on 1 April in the workspace's zone, New York.
server.clock.setTime('2031-04-02T02:00:00Z');
const owner = await server.signUpOwner();

let list;
let url;
beforeEach(async () => {
  list = await createGuestList(owner);
  url = await createLinkUrl(list.anil);
});

async function createLinkUrl(subject) {
  return (await owner.call('POST', '/v1/links', { kind: 'rsvp', targetId: subject.id })).url;
}

const readPage = (subpath = '') => server.anonymous.call('GET', url + subpath);
const submitForm = (values) =>
  server.anonymous.send('POST', url, new URLSearchParams(values).toString());
const getAnswerName = (guest, eventFunction) => `rsvp-${eventFunction.id}-${guest.id}`;
const updateEvent = (values) => owner.updateRecord('events', list.eventId, values);
const updateGuest = (guest, values) => owner.updateRecord('guests', guest.id, values);
const reloadGuest = (guest) => owner.getRecord('guests', guest.id);

describe('the page', () => {
  test('shows the whole party and, without invitations, every function', async () => {
    assert.match(await readPage(), /Mehndi.*Dinner.*Anil Rao.*Sunita Rao/s);
  });

  test('shows no other guest, other function, note or tag', async () => {
    await updateGuest(list.anil, { notes: 'Difficult', tags: ['B-list'] });
    await list.uninviteGuests([list.anil, list.sunita], [list.mehndi]);
    assert.doesNotMatch(await readPage(), /Owen|Mehndi|Difficult|B-list/);
  });

  test('escapes names', async () => {
    await updateGuest(list.anil, { name: '"><script>', rsvp: 'yes' });
    assert.doesNotMatch(await readPage(), /<script/);
  });

  test('has a pass for each guest who is coming', async () => {
    await updateGuest(list.anil, { rsvp: 'yes' });
    assert.deepEqual((await readPage()).match(/QR pass of [^"]+/g), ['QR pass of Anil Rao']);
  });

  test("has a calendar file of only the party's functions", async () => {
    await list.uninviteGuests([list.anil, list.sunita], [list.mehndi]);
    assert.deepEqual((await readPage('/calendar.ics')).match(/SUMMARY:\w+/g), ['SUMMARY:Dinner']);
  });
});

describe("a party's link", () => {
  beforeEach(async () => {
    url = await createLinkUrl(list.party);
  });

  test('works after its first member is deleted', async () => {
    await owner.deleteRecord('guests', list.anil.id);
    assert.match(await readPage(), /Sunita Rao/);
  });

  test('does not show the party that its first member moves to', async () => {
    const party = await owner.createRecord('parties', { eventId: list.eventId, name: 'Ellis' });
    await updateGuest(list.owen, { partyId: party.id });
    await updateGuest(list.anil, { partyId: party.id });
    assert.doesNotMatch(await readPage(), /Owen|Anil/);
  });

  test('is withdrawn when the party is deleted', async () => {
    await owner.deleteRecord('parties', list.party.id);
    assert.deepEqual(await owner.listRecords('links', { targetId: list.party.id }), []);
  });
});

describe('a form that was opened before another answer was saved', () => {
  let inputName;
  beforeEach(async () => {
    inputName = `dietaryNeeds-${list.sunita.id}`;
    await submitForm({ [inputName]: 'Nut allergy' });
  });

  const submitStaleForm = (value) =>
    submitForm({ [inputName]: value, [`original-${inputName}`]: '' });

  test('is returned with the newer value instead of overwriting it', async () => {
    const response = await submitStaleForm('');
    assert.equal(response.status, 409);
    assert.match(response.body, /type="text" value="Nut allergy"/);
  });

  test('saves an input that was edited', async () => {
    await submitStaleForm('Vegan');
    assert.equal((await reloadGuest(list.sunita)).dietaryNeeds, 'Vegan');
  });
});

describe('a pass', () => {
  test("parses to its guest's id", () => {
    assert.equal(parseGuestPass(formatGuestPass(list.anil.id)), list.anil.id);
  });

  test('is not found in other text', () => {
    assert.equal(parseGuestPass(url), null);
  });
});

describe('answers', () => {
  test('are saved per function', async () => {
    const { anil, mehndi, dinner } = list;
    await submitForm({ [getAnswerName(anil, mehndi)]: 'no', [getAnswerName(anil, dinner)]: 'yes' });
    assert.deepEqual(await list.getAnswers(anil), { Mehndi: 'no', Dinner: 'yes' });
  });

  test('leave the other guests invited', async () => {
    await submitForm({ [getAnswerName(list.anil, list.mehndi)]: 'no' });
    url = await createLinkUrl(list.owen);
    assert.match(await readPage(), /Mehndi.*Dinner.*Owen Ellis/s);
  });

  test('are taken for an event without functions', async () => {
    const guest = await createValidRecord(owner, 'guests');
    url = await createLinkUrl(guest);
    await submitForm({ [`rsvp-event-${guest.id}`]: 'yes' });
    assert.equal((await reloadGuest(guest)).rsvp, 'yes');
  });

  test('are ignored for a guest outside the party', async () => {
    await submitForm({ [getAnswerName(list.owen, list.dinner)]: 'yes' });
    assert.deepEqual(await reloadGuest(list.owen), list.owen);
  });

  test('are ignored for a function that the guest is not invited to', async () => {
    await list.uninviteGuests([list.anil], [list.mehndi]);
    await submitForm({ [getAnswerName(list.anil, list.mehndi)]: 'yes' });
    assert.deepEqual(await list.getAnswers(list.anil), { Dinner: 'pending' });
  });

  test('include the meal and dietary needs', async () => {
    const { id } = list.anil;
    await updateEvent({ mealChoices: ['Fish', 'Vegan'] });
    await submitForm({ [`meal-${id}`]: 'Vegan', [`dietaryNeeds-${id}`]: 'No nuts' });
    const expected = { meal: 'Vegan', dietaryNeeds: 'No nuts' };
    assert.partialDeepStrictEqual(await reloadGuest(list.anil), expected);
  });

  test('with an unknown meal are refused, and the form keeps what was typed', async () => {
    const { id } = list.anil;
    const response = await submitForm({ [`meal-${id}`]: 'Veal', [`dietaryNeeds-${id}`]: 'Halal' });
    assert.equal(response.status, 400);
    assert.match(response.body, /value="Halal"/);
  });

  test('can rename a plus-one but no other guest', async () => {
    const plusOne = await list.createGuest('Guest of Anil', { plusOneOfId: list.anil.id });
    await submitForm({ [`name-${plusOne.id}`]: 'Hana', [`name-${list.anil.id}`]: 'Ken' });
    assert.equal((await reloadGuest(plusOne)).name, 'Hana');
    assert.equal((await reloadGuest(list.anil)).name, 'Anil Rao');
  });

  for (const [description, values, expectedRsvp] of [
    ["accepted on the deadline in the event's zone", { rsvpDeadline: '2031-04-01' }, 'yes'],
    ['refused after the deadline', { rsvpDeadline: '2031-03-31' }, 'pending'],
    ['refused for a cancelled event', { status: 'cancelled' }, 'pending'],
  ] as const) {
    test(`are ${description}`, async () => {
      await updateEvent(values);
      await submitForm({ [getAnswerName(list.anil, list.dinner)]: 'yes' });
      assert.equal((await reloadGuest(list.anil)).rsvp, expectedRsvp);
    });
  }
});

describe('mail', () => {
  let email;
  beforeEach(async () => {
    email = `${list.sunita.id}@example.com`;
    await updateGuest(list.sunita, { email });
    url = await createLinkUrl(list.party);
  });

  function sendLinks() {
    const guestIds = [list.anil.id, list.sunita.id, list.owen.id];
    return owner.call('POST', `/v1/events/${list.eventId}/send-rsvp-links`, { guestIds });
  }

  test("carries the party's link", async () => {
    await sendLinks();
    assert.ok((await server.smtp.waitForMail(email)).text.includes(url));
  });

  test('goes once to each party that has an address', async () => {
    const expected = {
      sentCount: 1,
      recentlySentCount: 0,
      withoutEmailCount: 1,
      uninvitedCount: 0,
    };
    assert.deepEqual(await sendLinks(), expected);
  });

  test('is not sent to a party that is invited to nothing', async () => {
    await list.uninviteGuests([list.anil, list.sunita], [list.mehndi, list.dinner]);
    assert.partialDeepStrictEqual(await sendLinks(), { sentCount: 0, uninvitedCount: 1 });
  });

  test('is refused after the deadline', async () => {
    await updateEvent({ rsvpDeadline: '2031-03-31' });
    await assert.rejects(sendLinks(), /returned 409/);
  });

  test('is not sent again by a retried request', async () => {
    await sendLinks();
    await sendLinks();
    await server.waitUntilQueueEmpty();
    assert.equal(server.smtp.listMails(email).length, 1);
  });
});
