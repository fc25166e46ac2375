import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { createTransport } from 'nodemailer';
import { generate as generateCertificate } from 'selfsigned';
import { createSmtpMailer, parseSmtpUrl } from '../../src/adapters/smtp-mailer.ts';
import { MailRejectedError } from '../../src/ports/mailer.ts';
import { startSmtpServer } from '../support/smtp-server.ts';

const HOST_NAME = 'mail.example.com';
const USERNAME = 'crm@example.com';
const PASSWORD = 'p@ss/w%rd#';
const CREDENTIALS = `${encodeURIComponent(USERNAME)}:${encodeURIComponent(PASSWORD)}`;
const MESSAGE = { to: 'meera@example.com', subject: 'Hello', text: 'Hello', html: '<p>Hello</p>' };

const { cert, private: key } = await generateCertificate(
  [{ name: 'commonName', value: HOST_NAME }],
  {
    keyType: 'ec',
    algorithm: 'sha256',
  },
);

/** By default it accepts mail only after STARTTLS and authentication. */
async function startSubmissionServer(overrides = {}) {
  const smtp = await startSmtpServer({
    cert,
    key,
    authOptional: false,
    disabledCommands: [],
    onAuth({ username, password }, _session, reply) {
      const isValid = username === USERNAME && password === PASSWORD;
      reply(isValid ? null : new Error('Invalid credentials'), { user: username });
    },
    ...overrides,
  });
  after(() => smtp.stop());
  return { mails: smtp.mails, port: new URL(smtp.environment.SMTP_URL).port };
}

function sendMessage(url) {
  const mailer = createSmtpMailer({ url, from: USERNAME });
  return mailer.sendMail(MESSAGE).finally(() => mailer.closeConnections());
}

function assertRetryableFailure(delivery, expectedCode) {
  return assert.rejects(
    delivery,
    (error) => error.responseCode === expectedCode && !(error instanceof MailRejectedError),
  );
}

test('mail is sent after STARTTLS and authentication', async () => {
  const { mails, port } = await startSubmissionServer();
  await sendMessage(`smtp://${CREDENTIALS}@127.0.0.1:${port}`);
  assert.equal(mails.length, 1);
});

test('mail is sent over implicit TLS', async () => {
  const { mails, port } = await startSubmissionServer({ secure: true });
  await sendMessage(`smtps://${CREDENTIALS}@127.0.0.1:${port}`);
  assert.equal(mails.length, 1);
});

test('wrong credentials are a retryable failure', async () => {
  const { port } = await startSubmissionServer();
  await assertRetryableFailure(sendMessage(`smtp://crm:wrong@127.0.0.1:${port}`), 535);
});

for (const text of ['5.4.5 Daily sending quota exceeded', '5.7.1 Relay access denied']) {
  test(`"550 ${text}" is a retryable failure`, async () => {
    const refusal = Object.assign(new Error(text), { responseCode: 550 });
    const { port } = await startSubmissionServer({
      onRcptTo: (_address, _session, reply) => reply(refusal),
    });
    await assertRetryableFailure(sendMessage(`smtp://${CREDENTIALS}@127.0.0.1:${port}`), 550);
  });
}

describe("a remote host's connection options", () => {
  /** Applies the options of `HOST_NAME` to the local server, so that no name is resolved. */
  function sendWithRemoteOptions(port, trustedCertificate?) {
    const options = parseSmtpUrl(`smtp://${CREDENTIALS}@${HOST_NAME}:${port}`);
    const tls = { ...options.tls, servername: HOST_NAME, ca: trustedCertificate };
    return createTransport({ ...options, host: '127.0.0.1', tls }).sendMail({
      ...MESSAGE,
      from: USERNAME,
    });
  }

  test('accept a trusted certificate', async () => {
    const { mails, port } = await startSubmissionServer();
    await sendWithRemoteOptions(port, cert);
    assert.equal(mails.length, 1);
  });

  test('refuse an untrusted certificate', async () => {
    const { port } = await startSubmissionServer();
    await assert.rejects(sendWithRemoteOptions(port), /certificate/);
  });

  test('refuse a server without STARTTLS', async () => {
    const { port } = await startSubmissionServer({ disabledCommands: ['STARTTLS'] });
    await assert.rejects(sendWithRemoteOptions(port, cert), /STARTTLS/);
  });
});
