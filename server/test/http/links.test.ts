import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { assertError } from '../support/api-client.ts';
import { startTestServer } from '../support/test-server.ts';

const server = await startTestServer();
let owner;
let teammate;
let link;
beforeEach(async () => {
  owner = await server.signUpOwner();
  teammate = await owner.inviteMember();
  link = await teammate.createRecord('links', { kind: 'calendar' });
});

const getStatus = async (url) => (await server.anonymous.send('GET', url)).status;

test('a link opens without an account', async () => {
  assert.equal(await getStatus(link.url), 200);
});

test('a repeated request returns the same link', async () => {
  assert.deepEqual(await teammate.createRecord('links', { kind: 'calendar' }), link);
});

test('an unknown token gets an HTML page with status 404', async () => {
  const { status, headers } = await server.anonymous.send('GET', `${link.url}x`);
  assert.equal(status, 404);
  assert.match(headers['content-type'], /text\/html/);
});

test('a withdrawn link stays withdrawn after a new one is created', async () => {
  await teammate.deleteRecord('links', link.id);
  await teammate.createRecord('links', { kind: 'calendar' });
  assert.equal(await getStatus(link.url), 404);
});

test('removing a member withdraws their links', async () => {
  await owner.deleteRecord('members', teammate.member.id);
  assert.equal(await getStatus(link.url), 404);
});

test('a calendar link is listed only to its member', async () => {
  assert.deepEqual(await teammate.listRecords('links'), [link]);
  assert.deepEqual(await owner.listRecords('links'), []);
});

test('another workspace cannot withdraw a link', async () => {
  const otherOwner = await server.signUpOwner();
  assertError(await otherOwner.send('DELETE', `/v1/links/${link.id}`), 404, 'not_found');
});
