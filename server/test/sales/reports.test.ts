import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { assertError } from '../support/api-client.ts';
import { createEventWithDays } from '../support/events.ts';
import { startTestServer } from '../support/test-server.ts';

const server = await startTestServer();
let owner;
beforeEach(async () => {
  // Tokens issued at a later time stay valid while tests move the clock through the year.
  server.clock.setTime('2028-01-01T00:00:00Z');
  owner = await server.signUpOwner({ timeZone: 'America/New_York' });
  server.clock.setTime('2027-03-15T12:00:00Z');
});

const MARCH_REPORT_PATH = '/v1/reports?from=2027-03-01&to=2027-03-31';
const getMarchReport = (client = owner) => client.call('GET', MARCH_REPORT_PATH);

async function createEvent({
  revenue = 500_000,
  expenses = 120_000,
  dates = ['2027-03-20'],
  ...values
} = {}) {
  const { id: eventId } = await createEventWithDays(owner, { name: 'Gala', ...values }, dates);
  await owner.createRecord('event-services', { eventId, name: 'Planning', price: revenue });
  await owner.createRecord('expenses', { eventId, description: 'Venue', amount: expenses });
  return eventId;
}

test('profit is services minus expenses', async () => {
  await createEvent();
  assert.deepEqual((await getMarchReport()).totals, [
    { currency: 'USD', revenue: 500_000, expenses: 120_000, profit: 380_000 },
  ]);
});

test('each currency has its own total', async () => {
  await createEvent();
  await createEvent({ currency: 'JPY' });
  assert.deepEqual(
    (await getMarchReport()).totals.map((total) => total.currency),
    ['JPY', 'USD'],
  );
});

test('a cancelled event counts its expenses but not its services', async () => {
  await createEvent({ status: 'cancelled' });
  assert.equal((await getMarchReport()).totals[0].profit, -120_000);
});

test('an event counts only on its first day', async () => {
  await createEvent({ dates: ['2027-02-28', '2027-03-01'] });
  assert.deepEqual((await getMarchReport()).events, []);
});

test('an event without days counts on its creation date', async () => {
  await createEvent({ dates: [] });
  assert.equal((await getMarchReport()).events[0].date, '2027-03-15');
});

test("the range ends at midnight in the workspace's zone", async () => {
  for (const createdAt of ['2027-04-01T03:59:00Z', '2027-04-01T04:00:00Z']) {
    server.clock.setTime(createdAt);
    await owner.createRecord('leads', { title: 'Gala' });
  }
  assert.equal((await getMarchReport()).stages.new, 1);
});

test('conversion is null when no lead closed', async () => {
  assert.equal((await getMarchReport()).conversionRate, null);
});

test('editing a won lead later does not move the win', async () => {
  const lead = await owner.createRecord('leads', { title: 'Gala', stage: 'won' });
  await owner.createRecord('leads', { title: 'Fair', stage: 'lost', lostReason: 'Date taken' });
  server.clock.setTime('2027-06-15T12:00:00Z');
  await owner.updateRecord('leads', lead.id, { title: 'Spring gala' });
  assert.equal((await getMarchReport()).conversionRate, 0.5);
});

test("a Member's report covers only what they own", async () => {
  const teammate = await owner.inviteMember();
  await createEvent();
  const ownedEventId = await createEvent({ ownerId: teammate.member.id });
  assert.deepEqual(
    (await getMarchReport(teammate)).events.map((event) => event.id),
    [ownedEventId],
  );
});

test('the Owner can narrow the report to one member', async () => {
  const { member } = await owner.inviteMember();
  await createEvent();
  const ownedEventId = await createEvent({ ownerId: member.id });
  const { events } = await owner.call('GET', `${MARCH_REPORT_PATH}&ownerId=${member.id}`);
  assert.deepEqual(
    events.map((event) => event.id),
    [ownedEventId],
  );
});

test('a lead created earlier counts in the conversion rate, but not in the stages', async () => {
  server.clock.setTime('2027-02-15T12:00:00Z');
  const lead = await owner.createRecord('leads', { title: 'Gala' });
  server.clock.setTime('2027-03-15T12:00:00Z');
  await owner.updateRecord('leads', lead.id, { stage: 'won' });
  assert.partialDeepStrictEqual(await getMarchReport(), { conversionRate: 1, stages: { won: 0 } });
});

test('a budget is not revenue', async () => {
  await createEvent({ revenue: 0, budget: 900_000 });
  assert.equal((await getMarchReport()).totals[0].revenue, 0);
});

test('an event with the same id in another workspace shares no amounts', async () => {
  const id = await createEvent();
  const otherOwner = await server.signUpOwner();
  await otherOwner.createRecord('events', { id, name: 'Copy' });
  assert.equal((await getMarchReport(otherOwner)).events[0].revenue, 0);
});

test('a reversed range is invalid', async () => {
  assertError(await owner.send('GET', '/v1/reports?from=2027-03-02&to=2027-03-01'), 400, 'invalid');
});

function createLostLead(values) {
  return owner.createRecord('leads', {
    title: 'Fair',
    stage: 'lost',
    lostReason: 'Date taken',
    ...values,
  });
}

test('conversion by source ignores letter case', async () => {
  await owner.createRecord('leads', { title: 'Gala', stage: 'won', source: 'Referral' });
  await createLostLead({ source: 'Referral' });
  await createLostLead({ source: 'referral' });
  assert.deepEqual((await getMarchReport()).conversionBySource, [
    { source: 'Referral', won: 1, lost: 2, conversionRate: 1 / 3 },
  ]);
});

test('conversion by source counts closed leads only', async () => {
  await owner.createRecord('leads', { title: 'Gala', source: 'Website' });
  await createLostLead({ source: null });
  assert.deepEqual((await getMarchReport()).conversionBySource, [
    { source: null, won: 0, lost: 1, conversionRate: 0 },
  ]);
});

test("conversion by member credits the lead's owner", async () => {
  const { member } = await owner.inviteMember({ displayName: 'Jon Okafor' });
  await owner.createRecord('leads', { title: 'Gala', stage: 'won', ownerId: member.id });
  assert.deepEqual((await getMarchReport()).conversionByMember, [
    { memberId: member.id, displayName: 'Jon Okafor', won: 1, lost: 0, conversionRate: 1 },
  ]);
});

test("a Member's report leaves out teammates' conversion", async () => {
  const teammate = await owner.inviteMember();
  await owner.createRecord('leads', { title: 'Gala', stage: 'won' });
  assert.deepEqual((await getMarchReport(teammate)).conversionByMember, []);
});

test('lost reasons are listed most frequent first', async () => {
  await owner.createRecord('leads', { title: 'Gala', stage: 'won' });
  for (const lostReason of ['Date taken', 'Over budget', 'Over budget'])
    await createLostLead({ lostReason });
  assert.deepEqual((await getMarchReport()).lostReasons, [
    { reason: 'Over budget', count: 2 },
    { reason: 'Date taken', count: 1 },
  ]);
});
