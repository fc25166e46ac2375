import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { assertError } from './support/api-client.ts';
import { startTestServer } from './support/test-server.ts';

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
