import assert from 'node:assert/strict';
import { once } from 'node:events';
import { request as sendHttpRequest } from 'node:http';
import { beforeEach, test } from 'node:test';
import { assertError } from '../support/api-client.ts';
import { startTestServer } from '../support/test-server.ts';
import { buildValidValues } from '../support/valid-values.ts';

const server = await startTestServer();
let owner;
let teammate;
beforeEach(async () => {
  owner = await server.signUpOwner();
  teammate = await owner.inviteMember();
});

const removeTeammate = () => owner.deleteRecord('members', teammate.member.id);

test('removal ends access at once', async () => {
  await removeTeammate();
  assertError(await teammate.send('GET', '/v1/leads'), 401, 'unauthenticated');
});

test('a write whose body arrives after the removal is refused', async () => {
  const request = sendHttpRequest(`${server.url}/v1/leads`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${teammate.token}`, Expect: '100-continue' },
  });
  const responseEvent = once(request, 'response');
  await once(request, 'continue');
  await removeTeammate();
  request.end(JSON.stringify({ title: 'Late' }));
  const [response] = await responseEvent;
  assert.equal(response.resume().statusCode, 401);
});

test("a removed member's held sync returns no data", async () => {
  const { cursor } = await teammate.call('GET', '/v1/sync');
  const heldSync = teammate.send('GET', `/v1/sync?since=${cursor}&wait=20`);
  await removeTeammate();
  assertError(await heldSync, 401, 'unauthenticated');
});

test('removal gives open leads to the Owner and keeps the name on closed ones', async () => {
  const openLead = await teammate.createRecord('leads', { title: 'Open' });
  const wonLead = await teammate.createRecord('leads', { title: 'Won', stage: 'won' });
  await removeTeammate();
  assert.equal((await owner.getRecord('leads', openLead.id)).ownerId, owner.member.id);
  assert.equal((await owner.getRecord('leads', wonLead.id)).ownerId, teammate.member.id);
});

const REOPENING_CASES = [
  ['leads', 'ownerId', { stage: 'won' }, { stage: 'proposal' }],
  ['events', 'ownerId', { status: 'cancelled' }, { status: 'planned' }],
  ['tasks', 'assigneeId', { status: 'done' }, { status: 'open' }],
  [
    'appointments',
    'assigneeId',
    { startAt: '2020-05-01T14:00:00Z', endAt: '2020-05-01T15:00:00Z' },
    { startAt: '2091-05-01T14:00:00Z', endAt: '2091-05-01T15:00:00Z' },
  ],
] as const;

for (const [entityName, fieldName, closedValues, openValues] of REOPENING_CASES) {
  test(`a removed member's ${entityName} go to the Owner when they are reopened`, async () => {
    const values = { ...(await buildValidValues(owner, entityName)), ...closedValues };
    const { id } = await teammate.createRecord(entityName, values);
    await removeTeammate();
    const reopened = await owner.updateRecord(entityName, id, openValues);
    assert.equal(reopened[fieldName], owner.member.id);
    assert.deepEqual(await owner.getRecord(entityName, id), reopened);
  });
}

test('a current member keeps a lead that is reopened', async () => {
  const { id } = await teammate.createRecord('leads', { title: 'Gala', stage: 'won' });
  const { ownerId } = await owner.updateRecord('leads', id, { stage: 'proposal' });
  assert.equal(ownerId, teammate.member.id);
});

test('removal replaces the invite code', async () => {
  const previous = await owner.call('GET', '/v1/invite');
  await removeTeammate();
  assert.notEqual((await owner.call('GET', '/v1/invite')).inviteCode, previous.inviteCode);
});

test('a removed member can be invited again', async () => {
  await removeTeammate();
  const rejoined = await owner.inviteMember({ email: teammate.member.email });
  assert.equal(rejoined.workspace.id, owner.workspace.id);
});

test('work cannot be assigned to a removed member', async () => {
  await removeTeammate();
  assertError(
    await owner.send('POST', '/v1/leads', { title: 'Gala', ownerId: teammate.member.id }),
    400,
    'invalid',
  );
});

test('the Owner cannot be removed', async () => {
  assertError(await owner.send('DELETE', `/v1/members/${owner.member.id}`), 409, 'conflict');
});

test('transferring ownership swaps the roles', async () => {
  await owner.call('POST', `/v1/members/${teammate.member.id}/make-owner`);
  const owners = await owner.listRecords('members', { role: 'owner' });
  assert.deepEqual(
    owners.map((member) => member.id),
    [teammate.member.id],
  );
  assert.equal((await owner.call('GET', '/v1/workspace')).ownerId, teammate.member.id);
});
