import assert from 'node:assert/strict';
import { afterEach, test } from 'node:test';
import { countStatuses, createAuthClient, PROXY_ENVIRONMENT } from '../support/accounts.ts';
import {
  assertError,
  createUniqueEmail,
  TEST_PASSWORD,
  WORKSPACE_VALUES,
} from '../support/api-client.ts';
import { startTestServer } from '../support/test-server.ts';

const server = await startTestServer(PROXY_ENVIRONMENT);
afterEach(() => server.clock.setTime(null));

const createAccount = async () => (await server.signUpOwner()).member.email;
const guessPasswords = (client, email, count) =>
  countStatuses(count, (index) => client.signIn(email, `guess ${index}`));
const joinWorkspace = (client, inviteCode) =>
  client.sendAction('sign-up', {
    displayName: 'Jon',
    email: createUniqueEmail(),
    password: TEST_PASSWORD,
    inviteCode,
  });

test('exactly ten of many concurrent password guesses are answered', async () => {
  const statuses = await guessPasswords(createAuthClient(server), await createAccount(), 16);
  assert.deepEqual(statuses, { 401: 10, 429: 6 });
});

test('the correct password is refused until Retry-After has passed', async () => {
  const email = await createAccount();
  const client = createAuthClient(server);
  await guessPasswords(client, email.toUpperCase(), 10);
  const refusal = await client.signIn(email);
  assertError(refusal, 429, 'rate_limited');

  server.clock.advanceBy(Number(refusal.headers['retry-after']) * 1000);
  assert.equal((await client.signIn(email)).status, 200);
});

test("one stranger's guesses do not block a sign-in from a new address", async () => {
  const email = await createAccount();
  await guessPasswords(createAuthClient(server), email, 21);
  assert.equal((await createAuthClient(server).signIn(email)).status, 200);
});

test("guesses from many addresses are throttled everywhere but at the account's known address", async () => {
  const email = await createAccount();
  const knownClient = createAuthClient(server);
  await knownClient.signIn(email);
  const statuses = await countStatuses(22, () => createAuthClient(server).signIn(email, 'guess'));
  assert.deepEqual(statuses, { 401: 20, 429: 2 });
  assert.equal((await knownClient.signIn(email)).status, 200);
});

test('one address is throttled across accounts', async () => {
  const client = createAuthClient(server);
  assert.deepEqual(await countStatuses(31, () => client.signIn(createUniqueEmail())), {
    401: 30,
    429: 1,
  });
});

test('successful sign-ins are not counted', async () => {
  const email = await createAccount();
  const client = createAuthClient(server);
  assert.deepEqual(await countStatuses(12, () => client.signIn(email)), { 200: 12 });
});

test('invite code guesses are throttled', async () => {
  const client = createAuthClient(server);
  const statuses = await countStatuses(30, (index) => joinWorkspace(client, `GUESS${index}`));
  assert.deepEqual(statuses, { 400: 10, 429: 20 });
});

test('correct invite codes are not counted', async () => {
  const { inviteCode } = await (await server.signUpOwner()).call('GET', '/v1/invite');
  const client = createAuthClient(server);
  assert.deepEqual(await countStatuses(12, () => joinWorkspace(client, inviteCode)), { 201: 12 });
});

test('guesses of the current password are throttled', async () => {
  const owner = await server.signUpOwner();
  const statuses = await countStatuses(11, () =>
    owner.send('POST', '/v1/workspace/delete', { currentPassword: 'guess' }),
  );
  assert.deepEqual(statuses, { 400: 10, 429: 1 });
});

test('one address creates at most 20 workspaces an hour', async () => {
  const client = createAuthClient(server);
  const statuses = await countStatuses(22, () =>
    client.sendAction('sign-up', {
      ...WORKSPACE_VALUES,
      email: createUniqueEmail(),
      password: TEST_PASSWORD,
    }),
  );
  assert.deepEqual(statuses, { 201: 20, 429: 2 });
});
