import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { ENTITY_NAMES, getEntity } from '@crm/domain/schema/registry';
import { createAuthClient, signInAgain } from '../support/accounts.ts';
import { assertError, TEST_PASSWORD } from '../support/api-client.ts';
import { startMailTestServer } from '../support/mail-test-server.ts';
import { startTestServer } from '../support/test-server.ts';
import { buildValidValues } from '../support/valid-values.ts';

const server = await startMailTestServer();
const { signIn } = createAuthClient(server);

const postWithPassword = (client, path, values = {}) =>
  client.send('POST', path, { currentPassword: TEST_PASSWORD, ...values });
const deleteWorkspace = (client) => postWithPassword(client, '/v1/workspace/delete');
const isSignedIn = async (client) => (await client.send('GET', '/v1/workspace')).status === 200;

for (const path of ['account/password', 'account/email', 'account/delete', 'workspace/delete']) {
  test(`${path} answers a wrong current password with 400`, async () => {
    const owner = await server.signUpOwner();
    const client = path === 'account/delete' ? await owner.inviteMember() : owner;
    const values = { currentPassword: 'wrong', password: 'long enough', email: 'a@example.com' };
    const { status, body } = await client.send('POST', `/v1/${path}`, values);
    assert.deepEqual([status, Object.keys(body.error.fields)], [400, ['currentPassword']]);
  });
}

describe('changing the password', () => {
  const password = 'a brand new password';

  test('only the new password signs in', async () => {
    const owner = await server.signUpOwner();
    await postWithPassword(owner, '/v1/account/password', { password });
    assert.equal((await signIn(owner.member.email, password)).status, 200);
    assert.equal((await signIn(owner.member.email)).status, 401);
  });

  test('only the current device stays signed in', async () => {
    const owner = await server.signUpOwner();
    const otherDevice = await signInAgain(server, owner);
    await postWithPassword(owner, '/v1/account/password', { password });
    assert.deepEqual([await isSignedIn(owner), await isSignedIn(otherDevice)], [true, false]);
  });
});

describe('changing the e-mail address', () => {
  test('only the new address signs in', async () => {
    const owner = await server.signUpOwner();
    await postWithPassword(owner, '/v1/account/email', { email: 'New@Example.com' });
    assert.equal((await signIn('new@example.com')).body.member.email, 'new@example.com');
    assert.equal((await signIn(owner.member.email)).status, 401);
  });

  test('the previous address is notified', async () => {
    const owner = await server.signUpOwner();
    await postWithPassword(owner, '/v1/account/email', { email: 'next@example.com' });
    assert.match((await server.smtp.waitForMail(owner.member.email)).text, /next@example\.com/);
  });

  test("another account's address is refused, and nothing changes", async () => {
    const owner = await server.signUpOwner();
    const { email } = (await server.signUpOwner()).member;
    assertError(await postWithPassword(owner, '/v1/account/email', { email }), 409, 'duplicate');
    assert.equal((await signIn(owner.member.email)).status, 200);
  });
});

describe('devices', () => {
  const listDevices = async (client) => (await client.call('GET', '/v1/account/devices')).items;

  test('the list names each device and starts with the current one', async () => {
    const owner = await server.signUpOwner();
    const userAgent = 'Mozilla/5.0 (Windows NT 10.0; rv:140.0) Gecko/20100101 Firefox/140.0';
    await signInAgain(server, owner, { 'User-Agent': userAgent });
    assert.deepEqual(
      (await listDevices(owner)).map(({ name, isCurrent }) => [name, isCurrent]),
      [
        ['Unknown device', true],
        ['Firefox on Windows', false],
      ],
    );
  });

  test('signing a device out ends its access', async () => {
    const owner = await server.signUpOwner();
    const [device] = await listDevices(owner);
    await (await signInAgain(server, owner)).call('DELETE', `/v1/account/devices/${device.id}`);
    assert.equal(await isSignedIn(owner), false);
  });

  test("the Owner cannot sign out another member's device", async () => {
    const owner = await server.signUpOwner();
    const member = await owner.inviteMember();
    const [device] = await listDevices(member);
    await owner.send('DELETE', `/v1/account/devices/${device.id}`);
    assert.equal(await isSignedIn(member), true);
  });

  test('signing out all other devices keeps the current one', async () => {
    const owner = await server.signUpOwner();
    const otherDevice = await signInAgain(server, owner);
    await owner.call('DELETE', '/v1/account/devices');
    assert.deepEqual([await isSignedIn(owner), await isSignedIn(otherDevice)], [true, false]);
  });
});

describe('deleting an account', () => {
  test('the Member can no longer sign in, and their open work goes to the Owner', async () => {
    const owner = await server.signUpOwner();
    const member = await owner.inviteMember();
    const lead = await member.createRecord('leads', { title: 'Gala' });
    await postWithPassword(member, '/v1/account/delete');
    assert.equal((await signIn(member.member.email)).status, 401);
    assert.equal((await owner.getRecord('leads', lead.id)).ownerId, owner.member.id);
  });

  test('the Owner is refused', async () => {
    const owner = await server.signUpOwner();
    assertError(await postWithPassword(owner, '/v1/account/delete'), 409, 'conflict');
  });
});

describe('deleting a workspace', () => {
  test('a Member is refused', async () => {
    const member = await (await server.signUpOwner()).inviteMember();
    assertError(await deleteWorkspace(member), 403, 'forbidden');
  });

  test('no table mentions the workspace afterwards', async () => {
    const owner = await server.signUpOwner();
    await owner.inviteMember();
    for (const entityName of ENTITY_NAMES) {
      if (getEntity(entityName).writableBy === 'server') continue;
      await owner.createRecord(entityName, await buildValidValues(owner, entityName));
    }
    await deleteWorkspace(owner);

    const { db } = server.database.reader;
    for (const { name } of await db.introspection.getTables()) {
      const rows = await db.selectFrom(name).selectAll().execute();
      assert.ok(!JSON.stringify(rows).includes(owner.workspace.id), `${name} keeps a row`);
    }
  });

  test("its files are deleted, and another workspace's are kept", async () => {
    const owners = [await server.signUpOwner(), await server.signUpOwner()];
    const [deleted, kept] = await Promise.all(
      owners.map(async (owner) =>
        owner.createRecord('attachments', await buildValidValues(owner, 'attachments')),
      ),
    );
    await deleteWorkspace(owners[0]);
    assert.equal(await server.files.readFile(deleted), null);
    assert.ok(await server.files.readFile(await owners[1].getRecord('attachments', kept.id)));
  });

  test("the next workspace does not inherit the first one's right to mail outsiders", async () => {
    const ownServer = await startMailTestServer({ MAIL_OUTSIDERS: 'first' });
    const [first, second] = [await ownServer.signUpOwner(), await ownServer.signUpOwner()];
    await deleteWorkspace(first);
    assert.equal((await second.call('GET', '/v1/invite')).canSendByMail, false);
  });
});

describe('SIGN_UP=invite-only', () => {
  const startInviteOnlyServer = () => startTestServer({ SIGN_UP: 'invite-only' });

  test('exactly one of several concurrent workspaces is created', async () => {
    const { signUpOwner } = await startInviteOnlyServer();
    const results = await Promise.allSettled([signUpOwner(), signUpOwner(), signUpOwner()]);
    assert.equal(results.filter((result) => result.status === 'fulfilled').length, 1);
  });

  test('an invite code still joins', async () => {
    const owner = await (await startInviteOnlyServer()).signUpOwner();
    assert.equal((await owner.inviteMember()).workspace.id, owner.workspace.id);
  });

  test('deleting the only workspace allows a new one', async () => {
    const { signUpOwner } = await startInviteOnlyServer();
    await deleteWorkspace(await signUpOwner());
    assert.equal((await signUpOwner()).member.role, 'owner');
  });
});
