import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, test } from 'node:test';
import { assertError } from '../support/api-client.ts';
import { readPdfText } from '../support/pdf-text.ts';
import { startTestServer } from '../support/test-server.ts';

const server = await startTestServer();
let owner;
let eventId;
let functionId;
let vendorId;

const createCue = (startTime, title, values) =>
  owner.createRecord('cues', { functionId, startTime, title, ...values });
const createLink = (values) =>
  owner.createRecord('links', { kind: 'run-sheet', targetId: eventId, ...values });
const readPage = async ({ url }) => (await server.anonymous.send('GET', url)).body;

beforeEach(async () => {
  owner = await server.signUpOwner();
  ({ id: eventId } = await owner.createRecord('events', {
    name: 'Wedding',
    timeZone: 'Asia/Kolkata',
  }));
  const day = await owner.createRecord('event-days', { eventId, date: '2031-05-01' });
  ({ id: functionId } = await owner.createRecord('functions', {
    eventDayId: day.id,
    title: 'Sangeet',
    startTime: '19:30',
    endTime: '01:00',
    endsNextDay: true,
  }));
  ({ id: vendorId } = await owner.createRecord('vendors', {
    name: 'Beacon Sound',
    category: 'Music',
  }));
  await createCue('16:30', 'Sound check', { vendorId, durationMinutes: 60, notes: 'Often late' });
  await createCue('19:30', 'Doors open', { assigneeId: owner.member.id });
  await createCue('00:45', 'Last song');
});

for (const [startTime, expected] of [
  ['09:00', false],
  ['23:59', false],
  ['00:00', true],
  ['02:00', true],
]) {
  test(`in a function from 19:30 to 01:00, startsNextDay defaults to ${expected} at ${startTime}`, async () => {
    assert.equal((await createCue(startTime, 'Cue')).startsNextDay, expected);
  });
}

test('removing a member hands their cues to the Owner', async () => {
  const { member } = await owner.inviteMember();
  const cue = await createCue('20:00', 'Toast', { assigneeId: member.id });
  await owner.deleteRecord('members', member.id);
  assert.equal((await owner.getRecord('cues', cue.id)).assigneeId, owner.member.id);
});

describe('the shared page', () => {
  test('a cue after midnight comes last', async () => {
    assert.match(
      await readPage(await createLink()),
      /Sangeet.*Sound check.*Doors open.*00:45 \+1.*Last song/s,
    );
  });

  const statusCases = [
    ['2031-05-01T16:29', { 'Sound check': 'Next' }],
    ['2031-05-01T16:30', { 'Sound check': 'Now', 'Doors open': 'Next' }],
    ['2031-05-01T17:30', { 'Doors open': 'Next' }],
    ['2031-05-02T00:10', { 'Doors open': 'Now', 'Last song': 'Next' }],
    ['2031-05-02T00:50', { 'Last song': 'Now' }],
    ['2031-05-02T01:00', {}],
  ] as const;
  for (const [venueTime, expectedStatuses] of statusCases) {
    test(`now and next at ${venueTime} at the venue`, async () => {
      const link = await createLink();
      server.clock.setTime(`${venueTime}:00+05:30`);
      const items = (await readPage(link)).split('<li>');
      const matches = items
        .map((item) => /<div>\s*([\w ]+\w).*class="badge">(\w+)/s.exec(item))
        .filter(Boolean);
      assert.deepEqual(
        Object.fromEntries(matches.map((match) => match.slice(1))),
        expectedStatuses,
      );
    });
  }

  test('notes are left out', async () => {
    assert.doesNotMatch(await readPage(await createLink()), /Often late/);
  });

  test("a vendor's link shows only that vendor's cues", async () => {
    const page = await readPage(await createLink({ vendorId }));
    assert.match(page, /Sound check/);
    assert.doesNotMatch(page, /Doors open|Last song/);
  });

  test('markup in a title stays text', async () => {
    await createCue('20:00', '<b>Toast</b>');
    assert.match(await readPage(await createLink()), /&lt;b&gt;Toast/);
  });

  test('a cancelled event says so', async () => {
    await owner.updateRecord('events', eventId, { status: 'cancelled' });
    assert.match(await readPage(await createLink()), /This event is cancelled/);
  });

  test('deleting a vendor withdraws their link', async () => {
    const { url } = await createLink({ vendorId });
    await owner.deleteRecord('vendors', vendorId);
    assert.equal((await server.anonymous.send('GET', url)).status, 404);
  });
});

describe('PDFs', () => {
  test('the whole run sheet has every cue and no notes', async () => {
    const text = await readPdfText(
      (await owner.send('GET', `/v1/events/${eventId}/run-sheet/pdf`)).bytes,
    );
    assert.match(text, /Sound check.*Doors open.*Last song/s);
    assert.doesNotMatch(text, /Often late/);
  });

  test("a vendor's link gives only that vendor's cues", async () => {
    const { url } = await createLink({ vendorId });
    const text = await readPdfText((await server.anonymous.send('GET', `${url}/pdf`)).bytes);
    assert.match(text, /Sound check/);
    assert.doesNotMatch(text, /Doors open|Last song/);
  });

  test('a run sheet of more than 2,000 lines is refused', async () => {
    const values = { functionId, startTime: '20:00', title: 'Toast' };
    const operations = Array.from({ length: 2000 }, () => ({
      action: 'create',
      entity: 'cues',
      id: randomUUID(),
      values,
    }));
    await owner.call('POST', '/v1/batch', { operations });
    assertError(await owner.send('GET', `/v1/events/${eventId}/run-sheet/pdf`), 413, 'too_large');
  });

  test("the packing list adds up an item's allocations", async () => {
    const { id: itemId } = await owner.createRecord('inventory-items', {
      name: 'Lantern',
      qtyOnHand: 90,
    });
    await owner.createRecord('inventory-allocations', { eventId, itemId, qty: 40 });
    await owner.createRecord('inventory-allocations', { eventId, itemId, qty: 2 });
    const { bytes } = await owner.send('GET', `/v1/events/${eventId}/packing-list/pdf`);
    assert.match(await readPdfText(bytes), /Lantern\s+42/);
  });

  for (const documentName of ['run-sheet', 'packing-list']) {
    test(`another workspace's ${documentName} is not found`, async () => {
      const otherOwner = await server.signUpOwner();
      assertError(
        await otherOwner.send('GET', `/v1/events/${eventId}/${documentName}/pdf`),
        404,
        'not_found',
      );
    });
  }
});
