import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import { parseSmtpUrl } from '../../src/adapters/smtp-mailer.ts';
import { assertError, createUniqueEmail } from '../support/api-client.ts';
import { startMailTestServer } from '../support/mail-test-server.ts';
import { POSTGRES_ONLY } from '../support/test-environment.ts';
import { startTestServer } from '../support/test-server.ts';

const server = await startMailTestServer({ MAIL_OUTSIDERS: 'first' });
const { smtp } = server;
const firstOwner = await server.signUpOwner({
  workspaceName: '<b>Juniper</b>\r\nBcc: x@example.com',
});

const sendInvitation = (owner, email) => owner.send('POST', '/v1/invite/send', { email });
const requestReset = ({ anonymous }, email) =>
  anonymous.send('POST', '/v1/auth/forgot-password', { email });

async function receiveInvitation() {
  const email = createUniqueEmail();
  await sendInvitation(firstOwner, email);
  return smtp.waitForMail(email);
}

async function createTeam() {
  const owner = await server.signUpOwner();
  const assignee = await owner.inviteMember();
  const lead = await owner.createRecord('leads', { title: 'Gala' });
  const taskValues = {
    title: 'Book the band',
    parentType: 'lead',
    parentId: lead.id,
    assigneeId: assignee.member.id,
  };
  async function listSubjects() {
    await server.waitUntilQueueEmpty();
    return smtp.listMails(assignee.member.email).map((mail) => mail.subject);
  }
  return { owner, assignee, taskValues, listSubjects };
}

describe('invitations', () => {
  test('an invitation links to sign-up, and replies go to the Owner', async () => {
    const { text, replyTo } = await receiveInvitation();
    const { inviteCode } = await firstOwner.call('GET', '/v1/invite');
    assert.ok(text.includes(`${server.url}/sign-up?inviteCode=${inviteCode}`));
    assert.equal(replyTo, firstOwner.member.email);
  });

  test("a user's text adds no markup and no header", async () => {
    const { html, headers } = await receiveInvitation();
    assert.ok(html.includes('&lt;b&gt;Juniper') && !html.includes('<b>'));
    assert.ok(headers.every((header) => header.key !== 'bcc'));
  });

  test('a retried invitation is sent once', async () => {
    const { to } = await receiveInvitation();
    assert.equal((await sendInvitation(firstOwner, to)).status, 204);
    await server.waitUntilQueueEmpty();
    assert.equal(smtp.listMails(to).length, 1);
  });

  test('only the first workspace may mail outsiders', async () => {
    assertError(
      await sendInvitation(await server.signUpOwner(), createUniqueEmail()),
      403,
      'forbidden',
    );
  });

  test('without a mail server, an action that needs mail says so', async () => {
    const serverWithoutMail = await startTestServer();
    const owner = await serverWithoutMail.signUpOwner();
    for (const { body } of [
      await sendInvitation(owner, createUniqueEmail()),
      await requestReset(serverWithoutMail, owner.member.email),
    ]) {
      assert.match(body.error.message, /not set up to send e-mail/);
    }
  });
});

describe('task assignments', () => {
  test('the assignee is mailed once, and not on later edits', async () => {
    const { owner, taskValues, listSubjects } = await createTeam();
    const task = await owner.createRecord('tasks', taskValues);
    await owner.updateRecord('tasks', task.id, { title: 'Book the DJ' });
    assert.deepEqual(await listSubjects(), ['Asha Kapoor assigned you a task: Book the band']);
  });

  test('many tasks in one write make one mail', async () => {
    const { owner, taskValues, listSubjects } = await createTeam();
    const operations = [1, 2, 3].map(() => ({
      action: 'create',
      entity: 'tasks',
      id: randomUUID(),
      values: taskValues,
    }));
    await owner.call('POST', '/v1/batch', { operations });
    assert.deepEqual(await listSubjects(), ['Asha Kapoor assigned you 3 tasks']);
  });

  test('assigning oneself sends nothing', async () => {
    const { assignee, taskValues, listSubjects } = await createTeam();
    await assignee.createRecord('tasks', taskValues);
    assert.deepEqual(await listSubjects(), []);
  });

  test('a member can turn the mail off', async () => {
    const { owner, assignee, taskValues, listSubjects } = await createTeam();
    await assignee.updateRecord('members', assignee.member.id, { isTaskMailEnabled: false });
    await owner.createRecord('tasks', taskValues);
    assert.deepEqual(await listSubjects(), []);
  });
});

describe('the queue', () => {
  test('mail queued during an SMTP outage is sent afterwards', async () => {
    const email = createUniqueEmail();
    await smtp.stop();
    assert.equal((await sendInvitation(firstOwner, email)).status, 204);
    await server.waitForQueue((mails) => mails.some((mail) => mail.attemptCount > 1));
    await smtp.start();
    assert.match((await smtp.waitForMail(email)).subject, /invited you/);
  });

  test('a temporary refusal is retried', async (context) => {
    const { mock } = context.mock.method(smtp, 'checkRecipient');
    mock.mockImplementationOnce(() => 451);
    await receiveInvitation();
    assert.equal(mock.callCount(), 2);
  });

  test('a permanent refusal is not retried', async (context) => {
    const { mock } = context.mock.method(smtp, 'checkRecipient', () => 550);
    await sendInvitation(firstOwner, createUniqueEmail());
    await server.waitUntilQueueEmpty();
    assert.equal(mock.callCount(), 1);
  });

  test("a password reset overtakes another workspace's stalled mail", async (context) => {
    const { email } = (await server.signUpOwner()).member;
    const smtpReply = Promise.withResolvers();
    context.mock.method(smtp, 'checkRecipient', (to) => (to === email ? null : smtpReply.promise));
    await Promise.all(
      Array.from({ length: 12 }, () => sendInvitation(firstOwner, createUniqueEmail())),
    );

    await requestReset(server, email);
    assert.match((await smtp.waitForMail(email)).subject, /Reset/);
    smtpReply.resolve(null);
  });

  test('two servers on one database send each mail once', POSTGRES_ONLY, async () => {
    await startTestServer(server.environment);
    const emails = Array.from({ length: 40 }, createUniqueEmail);
    await Promise.all(emails.map((email) => sendInvitation(firstOwner, email)));
    await server.waitUntilQueueEmpty();
    assert.deepEqual(new Set(emails.map((email) => smtp.listMails(email).length)), new Set([1]));
  });
});

describe('past the daily limit', () => {
  async function exhaustDailyThrottles() {
    const in23Hours = new Date(Date.now() + 23 * 3_600_000).toISOString();
    await server.database.runTransaction(({ db }) =>
      db
        .updateTable('throttles')
        .set({ useCount: 20_000 })
        .where('expiresAt', '>', in23Hours)
        .execute(),
    );
  }

  test('an action that sends mail is refused', async () => {
    await receiveInvitation();
    await exhaustDailyThrottles();
    assertError(await sendInvitation(firstOwner, createUniqueEmail()), 429, 'rate_limited');
  });

  test('a task is saved without its mail', async () => {
    const { owner, taskValues, listSubjects } = await createTeam();
    await owner.createRecord('tasks', taskValues);
    await exhaustDailyThrottles();
    await owner.createRecord('tasks', taskValues);
    assert.equal((await listSubjects()).length, 1);
  });
});

test('TLS is required except to loopback', () => {
  assert.equal(parseSmtpUrl('smtp://mail.example.com:587?requireTLS=false').requireTLS, true);
  assert.equal(parseSmtpUrl('smtp://[::1]:25').requireTLS, false);
});
