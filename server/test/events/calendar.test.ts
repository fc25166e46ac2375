import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import ICAL from 'ical.js';
import { startTestServer } from '../support/test-server.ts';

const server = await startTestServer();
server.clock.setTime('2027-01-08T12:00:00Z');
let owner;
beforeEach(async () => {
  owner = await server.signUpOwner({ timeZone: 'Europe/London' });
});

async function readFeed() {
  const { url } = await owner.createRecord('links', { kind: 'calendar' });
  const calendar = new ICAL.Component(ICAL.parse(await server.anonymous.call('GET', url)));
  return calendar.getAllSubcomponents('vevent').map((component) => {
    const { summary, startDate, endDate } = new ICAL.Event(component);
    return { summary, start: startDate.toString(), end: endDate.toString() };
  });
}

function createAppointment(values = {}, client = owner) {
  return client.createRecord('appointments', {
    title: 'Tasting',
    startAt: '2027-07-10T18:00:00+01:00',
    endAt: '2027-07-10T19:00:00+01:00',
    ...values,
  });
}

async function createDay(date, eventValues = {}) {
  const event = await owner.createRecord('events', { name: 'Gala', ...eventValues });
  return owner.createRecord('event-days', { eventId: event.id, date });
}

test('an appointment keeps its instant', async () => {
  await createAppointment();
  assert.deepEqual(await readFeed(), [
    { summary: 'Tasting', start: '2027-07-10T17:00:00Z', end: '2027-07-10T18:00:00Z' },
  ]);
});

test("a teammate's appointment is left out", async () => {
  await createAppointment({}, await owner.inviteMember());
  assert.deepEqual(await readFeed(), []);
});

test('an event day is an all-day entry in any zone', async () => {
  await createDay('2027-05-01', { timeZone: 'Pacific/Kiritimati' });
  assert.deepEqual(await readFeed(), [{ summary: 'Gala', start: '2027-05-01', end: '2027-05-02' }]);
});

test('a cancelled event is left out', async () => {
  await createDay('2027-05-01', { status: 'cancelled' });
  assert.deepEqual(await readFeed(), []);
});

const FUNCTION_CASES = [
  { date: '2027-01-16', start: '2027-01-16T18:00:00Z', end: '2027-01-17T02:00:00Z' },
  { date: '2027-07-10', start: '2027-07-10T17:00:00Z', end: '2027-07-11T01:00:00Z' },
];
for (const { date, start, end } of FUNCTION_CASES) {
  test(`a London function at 18:00 on ${date} starts at ${start}`, async () => {
    const day = await createDay(date);
    await owner.createRecord('functions', {
      eventDayId: day.id,
      title: 'Dinner',
      startTime: '18:00',
      endTime: '02:00',
      endsNextDay: true,
    });
    assert.deepEqual((await readFeed()).at(-1), { summary: 'Dinner · Gala', start, end });
  });
}

test('a long title with line breaks and separators stays one text value', async () => {
  const title = `मेहंदी, 装饰; ${'é'.repeat(100)}\nEND:VEVENT\nBEGIN:VEVENT`;
  await createAppointment({ title });
  assert.deepEqual(
    (await readFeed()).map((entry) => entry.summary),
    [title],
  );
});
