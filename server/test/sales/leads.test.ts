import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertError } from '../support/api-client.ts';
import { startTestServer } from '../support/test-server.ts';
import { createValidRecord } from '../support/valid-values.ts';

const server = await startTestServer();
const owner = await server.signUpOwner();

const createLead = (values = {}) => owner.createRecord('leads', { title: 'Gala', ...values });
const convertLead = (lead, values = {}) =>
  owner.send('POST', `/v1/leads/${lead.id}/convert`, values);

test('a blank lost reason is refused', async () => {
  const response = await owner.send('POST', '/v1/leads', {
    title: 'Gala',
    stage: 'lost',
    lostReason: ' ',
  });
  assert.deepEqual(response.body.error.fields, { lostReason: 'Say why this lead was lost.' });
});

test('reopening clears closedAt and lostReason', async () => {
  const lead = await createLead({ stage: 'lost', lostReason: 'Over budget' });
  const { closedAt, lostReason } = await owner.updateRecord('leads', lead.id, { stage: 'new' });
  assert.deepEqual([closedAt, lostReason], [null, null]);
});

test('a stage change is recorded with its author', async () => {
  const lead = await createLead();
  await owner.updateRecord('leads', lead.id, { stage: 'qualified' });
  const [change] = await owner.listRecords('stage-changes', { leadId: lead.id });
  assert.partialDeepStrictEqual(change, {
    fromStage: 'new',
    toStage: 'qualified',
    byMemberId: owner.member.id,
  });
});

test('only a Won lead converts', async () => {
  assertError(await convertLead(await createLead()), 409, 'not_won');
});

test("conversion copies the lead's values and links back", async () => {
  const contact = await createValidRecord(owner, 'contacts');
  const lead = await createLead({
    stage: 'won',
    contactId: contact.id,
    value: 900,
    currency: 'EUR',
    eventDate: '2031-05-01',
  });
  assert.partialDeepStrictEqual((await convertLead(lead)).body, {
    name: 'Gala',
    clientContactId: contact.id,
    budget: 900,
    currency: 'EUR',
    firstDay: '2031-05-01',
    leadId: lead.id,
  });
});

test('the request body overrides the copied values', async () => {
  const response = await convertLead(await createLead({ stage: 'won' }), { name: 'Winter gala' });
  assert.equal(response.body.name, 'Winter gala');
});

test('a repeated conversion returns the same event', async () => {
  const lead = await createLead({ stage: 'won' });
  const first = await convertLead(lead);
  const second = await convertLead(lead);
  assert.deepEqual([first.status, second.status, second.body.id], [201, 200, first.body.id]);
});

test('a converted lead stays Won', async () => {
  const lead = await createLead({ stage: 'won' });
  await convertLead(lead);
  assertError(
    await owner.send('PATCH', `/v1/leads/${lead.id}`, { stage: 'proposal' }),
    409,
    'conflict',
  );
});

test('a lead can be reopened once its event is deleted', async () => {
  const lead = await createLead({ stage: 'won' });
  await owner.deleteRecord('events', (await convertLead(lead)).body.id);
  assert.equal((await owner.updateRecord('leads', lead.id, { stage: 'new' })).stage, 'new');
});

test('deleting a converted lead keeps its event', async () => {
  const lead = await createLead({ stage: 'won' });
  const { body: event } = await convertLead(lead);
  await owner.deleteRecord('leads', lead.id);
  assert.equal((await owner.getRecord('events', event.id)).leadId, null);
});
