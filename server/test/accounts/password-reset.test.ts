import assert from 'node:assert/strict';
import { afterEach, describe, test } from 'node:test';
import {
  countStatuses,
  createAuthClient,
  parseResetCode,
  PROXY_ENVIRONMENT,
} from '../support/accounts.ts';
import { assertError, TEST_PASSWORD } from '../support/api-client.ts';
import { startMailTestServer } from '../support/mail-test-server.ts';

const NEW_PASSWORD = 'a brand new password';
const server = await startMailTestServer(PROXY_ENVIRONMENT);
afterEach(() => server.clock.setTime(null));

async function requestCode(client, email) {
  await client.sendAction('forgot-password', { email });
  return parseResetCode(await server.smtp.waitForMail(email));
}

async function startReset() {
  const owner = await server.signUpOwner();
  const { email } = owner.member;
  const client = createAuthClient(server);
  const code = await requestCode(client, email);
  const submitCode = (typedCode, sender = client) =>
    sender.sendAction('reset-password', { email, code: typedCode, password: NEW_PASSWORD });
  return { owner, email, client, code, submitCode };
}

test('the mailed code replaces the password', async () => {
  const { email, client, code, submitCode } = await startReset();
  assert.equal((await submitCode(code.toLowerCase())).status, 204);
  assert.equal((await client.signIn(email, NEW_PASSWORD)).status, 200);
  assert.equal((await client.signIn(email, TEST_PASSWORD)).status, 401);
});

test('a reset signs out every device', async () => {
  const { owner, code, submitCode } = await startReset();
  await submitCode(code);
  assertError(await owner.send('GET', '/v1/leads'), 401, 'unauthenticated');
});

test('an unknown address gets 204 and no mail', async () => {
  const email = 'unknown@example.com';
  assert.equal(
    (await createAuthClient(server).sendAction('forgot-password', { email })).status,
    204,
  );
  await server.waitUntilQueueEmpty();
  assert.deepEqual(server.smtp.listMails(email), []);
});

test('a code works once, even when it is used concurrently', async () => {
  const { code, submitCode } = await startReset();
  assert.deepEqual(await countStatuses(4, () => submitCode(code)), { 204: 1, 400: 3 });
});

test('a code expires after 30 minutes', async () => {
  const { code, submitCode } = await startReset();
  server.clock.advanceBy(30 * 60_000);
  assertError(await submitCode(code), 400, 'invalid');
});

test('five wrong tries revoke a code', async () => {
  const { code, submitCode } = await startReset();
  await countStatuses(5, () => submitCode('WRONG'));
  assertError(await submitCode(code), 400, 'invalid');
});

test('code guesses are throttled', async () => {
  const { submitCode } = await startReset();
  assert.deepEqual(await countStatuses(25, () => submitCode('WRONG')), { 400: 10, 429: 15 });
});

test('a new request replaces the previous code', async () => {
  const { email, client, code, submitCode } = await startReset();
  await requestCode(client, email);
  assertError(await submitCode(code), 400, 'invalid');
});

test("a stranger's requests and guesses do not revoke the code", async () => {
  const { email, code, submitCode } = await startReset();
  const stranger = createAuthClient(server);
  await requestCode(stranger, email);
  await countStatuses(25, () => submitCode('WRONG', stranger));
  assert.equal((await submitCode(code)).status, 204);
});

test("one account's code does not reset another account", async () => {
  const { code } = await startReset();
  const { submitCode } = await startReset();
  assertError(await submitCode(code), 400, 'invalid');
});

test('changing the e-mail address revokes the code', async () => {
  const { owner, client, code } = await startReset();
  const email = 'moved@example.com';
  await owner.call('POST', '/v1/account/email', { email, currentPassword: TEST_PASSWORD });
  const response = await client.sendAction('reset-password', {
    email,
    code,
    password: NEW_PASSWORD,
  });
  assertError(response, 400, 'invalid');
});

test('a reset lifts the sign-in throttle', async () => {
  const { email, client, code, submitCode } = await startReset();
  await countStatuses(10, () => client.signIn(email, 'guess'));
  await submitCode(code);
  assert.equal((await client.signIn(email, NEW_PASSWORD)).status, 200);
});

test('requests for a code are throttled', async () => {
  const { email } = (await server.signUpOwner()).member;
  const client = createAuthClient(server);
  const statuses = await countStatuses(7, () => client.sendAction('forgot-password', { email }));
  assert.deepEqual(statuses, { 204: 5, 429: 2 });
});

test('the code is not stored as plain text, even while its mail is queued', async (context) => {
  const { email } = (await server.signUpOwner()).member;
  const smtpReply = Promise.withResolvers();
  context.mock.method(server.smtp, 'checkRecipient', () => smtpReply.promise);
  await createAuthClient(server).sendAction('forgot-password', { email });
  const resets = await server.database.reader.db
    .selectFrom('password-resets')
    .selectAll()
    .execute();
  const storedText = JSON.stringify([resets, await server.listQueuedMails()]);

  smtpReply.resolve(null);
  assert.ok(!storedText.includes(parseResetCode(await server.smtp.waitForMail(email))));
});

describe('the mailed link', () => {
  const submitLink = (client, mail) =>
    client.sendAction('reset-password', {
      email: mail.to,
      code: /[?&]code=(\w+)/.exec(mail.text)[1],
      password: NEW_PASSWORD,
    });

  async function requestNewestMail(client, email) {
    await client.sendAction('forgot-password', { email });
    await server.waitUntilQueueEmpty();
    return server.smtp.listMails(email).at(-1);
  }

  async function exhaustThrottles(client, email) {
    for (let index = 0; index < 5; index++) await requestNewestMail(client, email);
    const guess = { email, code: 'WRONG', password: NEW_PASSWORD };
    await countStatuses(10, () => client.sendAction('reset-password', guess));
    await countStatuses(10, () => client.signIn(email, 'guess'));
  }

  async function createThrottledAccount() {
    const { email } = (await server.signUpOwner()).member;
    const strangers = [createAuthClient(server), createAuthClient(server)];
    for (const stranger of strangers) await exhaustThrottles(stranger, email);
    return { email, stranger: strangers[0] };
  }

  async function assertAccessIsRecovered(client, email) {
    assert.equal((await submitLink(client, await requestNewestMail(client, email))).status, 204);
    assert.equal((await client.signIn(email, NEW_PASSWORD)).status, 200);
  }

  test('recovers access from a new address after strangers exhaust every throttle', async () => {
    const { email } = await createThrottledAccount();
    await assertAccessIsRecovered(createAuthClient(server), email);
  });

  test("recovers access from a stranger's own address", async () => {
    const { email, stranger } = await createThrottledAccount();
    await assertAccessIsRecovered(stranger, email);
  });

  test('is sent despite the throttle once the earlier ones have expired', async () => {
    const { email } = await createThrottledAccount();
    server.clock.advanceBy(30 * 60_000);
    await assertAccessIsRecovered(createAuthClient(server), email);
  });

  test('is not sent again by throttled requests', async () => {
    const { email } = (await server.signUpOwner()).member;
    await countStatuses(20, () =>
      createAuthClient(server).sendAction('forgot-password', { email }),
    );
    await server.waitUntilQueueEmpty();
    const mailCount = server.smtp.listMails(email).length;
    await requestNewestMail(createAuthClient(server), email);
    assert.equal(server.smtp.listMails(email).length, mailCount);
  });

  test('works once', async () => {
    const { email, client } = await startReset();
    const mail = await requestNewestMail(client, email);
    assert.deepEqual(await countStatuses(3, () => submitLink(client, mail)), { 204: 1, 400: 2 });
  });

  test('expires after 30 minutes', async () => {
    const { email, client } = await startReset();
    const mail = await requestNewestMail(client, email);
    server.clock.advanceBy(30 * 60_000);
    assertError(await submitLink(client, mail), 400, 'invalid');
  });
});
