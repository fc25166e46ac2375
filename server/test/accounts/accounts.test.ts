import assert from 'node:assert/strict';
import { afterEach, describe, test } from 'node:test';
import { MILLISECONDS_PER_HOUR } from '@crm/domain/rules/durations';
import { findAccount } from '../../src/features/accounts/credentials.ts';
import { ApiClient, assertError, TEST_PASSWORD, WORKSPACE_VALUES } from '../support/api-client.ts';
import { startTestServer } from '../support/test-server.ts';

const server = await startTestServer();
afterEach(() => server.clock.setTime(null));

const signIn = (email, password = TEST_PASSWORD) =>
  server.anonymous.send('POST', '/v1/auth/sign-in', { email, password });
const refreshTokens = (refreshToken) =>
  server.anonymous.send('POST', '/v1/auth/refresh', { refreshToken });
const signUp = (values) =>
  server.anonymous.send('POST', '/v1/auth/sign-up', {
    ...WORKSPACE_VALUES,
    email: 'new@example.com',
    password: TEST_PASSWORD,
    ...values,
  });

describe('sign-up', () => {
  test('the creator of a workspace is its Owner', async () => {
    const { member, workspace } = await server.signUpOwner();
    assert.deepEqual([member.role, workspace.ownerId], ['owner', member.id]);
  });

  test('an invite code joins its workspace as a Member', async () => {
    const owner = await server.signUpOwner();
    const { member } = await owner.inviteMember();
    assert.deepEqual([member.role, member.workspaceId], ['member', owner.workspace.id]);
  });

  test('an e-mail address has one account, whatever its case', async () => {
    await server.signUpOwner({ email: 'Mira.Holt@Example.com' });
    assertError(await signUp({ email: ' mira.holt@example.com ' }), 409, 'duplicate');
  });

  test('an invite code expires after 7 days', async () => {
    const { inviteCode } = await (await server.signUpOwner()).call('GET', '/v1/invite');
    server.clock.advanceBy(7 * 24 * MILLISECONDS_PER_HOUR + 1);
    assertError(await signUp({ inviteCode }), 400, 'invalid');
  });

  test('a replaced invite code is refused', async () => {
    const owner = await server.signUpOwner();
    const { inviteCode } = await owner.call('GET', '/v1/invite');
    await owner.call('POST', '/v1/invite');
    assertError(await signUp({ inviteCode }), 400, 'invalid');
  });

  for (const length of [7, 257]) {
    test(`a password of ${length} characters is refused`, async () => {
      const { body } = await signUp({ password: 'x'.repeat(length) });
      assert.deepEqual(Object.keys(body.error.fields), ['password']);
    });
  }

  test('a refused password is not echoed', async () => {
    const { bytes } = await signUp({ password: 'hunter2' });
    assert.doesNotMatch(bytes.toString(), /hunter2/);
  });

  test('a password is stored as an argon2id hash', async () => {
    const { member } = await server.signUpOwner();
    const account = await findAccount(server.database.reader, member.email);
    assert.match(account.passwordHash, /^\$argon2id\$/);
  });
});

describe('sign-in', () => {
  test('the e-mail address is compared without case', async () => {
    const { member } = await server.signUpOwner();
    assert.equal((await signIn(member.email.toUpperCase())).body.member.id, member.id);
  });

  test('a wrong password and an unknown address get the same response', async () => {
    const { member } = await server.signUpOwner();
    const wrongPassword = await signIn(member.email, 'not the password');
    assertError(wrongPassword, 401, 'unauthenticated');
    assert.deepEqual((await signIn('unknown@example.com')).body, wrongPassword.body);
  });
});

describe('tokens', () => {
  test('an access token expires', async () => {
    const owner = await server.signUpOwner();
    server.clock.advanceBy(MILLISECONDS_PER_HOUR);
    assertError(await owner.send('GET', '/v1/leads'), 401, 'unauthenticated');
  });

  test("an access token with another token's payload is refused", async () => {
    const [header, , signature] = (await server.signUpOwner()).token.split('.');
    const [, otherPayload] = (await server.signUpOwner()).token.split('.');
    const client = new ApiClient(server.url, {
      token: [header, otherPayload, signature].join('.'),
    });
    assertError(await client.send('GET', '/v1/leads'), 401, 'unauthenticated');
  });

  test('a refresh returns a working access token', async () => {
    const owner = await server.signUpOwner();
    server.clock.advanceBy(MILLISECONDS_PER_HOUR);
    const client = new ApiClient(server.url, (await refreshTokens(owner.refreshToken)).body);
    assert.equal((await client.send('GET', '/v1/leads')).status, 200);
  });

  test('concurrent refreshes with one token all succeed', async () => {
    const { refreshToken } = await server.signUpOwner();
    const responses = await Promise.all([1, 2, 3, 4].map(() => refreshTokens(refreshToken)));
    assert.deepEqual(
      responses.map((response) => response.status),
      [200, 200, 200, 200],
    );
  });

  test('reusing a refresh token after its successor ends the session', async () => {
    const owner = await server.signUpOwner();
    const second = (await refreshTokens(owner.refreshToken)).body;
    const third = (await refreshTokens(second.refreshToken)).body;
    assertError(await refreshTokens(owner.refreshToken), 401, 'unauthenticated');
    assertError(await refreshTokens(third.refreshToken), 401, 'unauthenticated');
  });

  test('signing out invalidates both tokens', async () => {
    const owner = await server.signUpOwner();
    await owner.call('POST', '/v1/auth/sign-out');
    assertError(await owner.send('GET', '/v1/leads'), 401, 'unauthenticated');
    assertError(await refreshTokens(owner.refreshToken), 401, 'unauthenticated');
  });
});
