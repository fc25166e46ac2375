import assert from 'node:assert/strict';
import { once } from 'node:events';
import { get as sendGetRequest } from 'node:http';
import { createServer } from 'node:net';
import { test } from 'node:test';
import { readSettings } from '../src/config/settings.ts';
import { signUpOwner } from './support/api-client.ts';
import {
  createTemporaryDirectory,
  runEntryPoint,
  startTemporaryProcess,
} from './support/processes.ts';

const WRONG_SETTINGS = [
  [{ PORT: '70000' }, /^PORT must/],
  [{ HOST: '0.0.0.0' }, /^Plain HTTP is not served/],
  [{ HOST: '127.0.0.1.example.com' }, /^Plain HTTP is not served/],
  [{ TRUST_PROXY: '1' }, /^PUBLIC_URL must be set to an https URL/],
  [
    { TRUST_PROXY: '1', PUBLIC_URL: 'http://crm.example.com' },
    /^PUBLIC_URL must be set to an https URL/,
  ],
  [{ PUBLIC_URL: 'https://example.com/crm' }, /^PUBLIC_URL must be a URL with no path/],
  [{ TLS_CERT_FILE: 'cert.pem' }, /^TLS_CERT_FILE and TLS_KEY_FILE must/],
  [{ SMTP_URL: 'smtps://mail.example.com' }, /^SMTP_URL and MAIL_FROM must/],
  [{ SMTP_URL: 'smtps://crm:100%@mail.example.com' }, /^SMTP_URL must have .* percent-encoded/],
  [{ DATABASE_URL: 'mysql://db.example.com' }, /^DATABASE_URL must/],
  [{ SIGN_UP: 'closed' }, /^SIGN_UP must/],
  [{ REQUESTS_PER_MINUTE: '0' }, /^REQUESTS_PER_MINUTE must/],
];

for (const [variables, message] of WRONG_SETTINGS) {
  test(`the settings ${JSON.stringify(variables)} are refused`, () => {
    assert.throws(() => readSettings(variables), { message });
  });
}

test('a declared proxy allows plain HTTP on a public address', () => {
  const variables = { HOST: '0.0.0.0', TRUST_PROXY: 'true', PUBLIC_URL: 'https://crm.example.com' };
  assert.equal(readSettings(variables).trustedProxyCount, 1);
});

/** Returns a port that accepts connections and closes them at once. */
async function occupyPort(context) {
  const listener = createServer((socket) => socket.destroy()).listen(0, '127.0.0.1');
  await once(listener, 'listening');
  context.after(() => listener.close());
  return listener.address().port;
}

async function assertStartFails(variables, expectedSentence) {
  const DATA_DIR = await createTemporaryDirectory();
  const { exitCode, stderr } = await runEntryPoint(['main.ts'], {
    DATA_DIR,
    PORT: '0',
    ...variables,
  });
  assert.equal(exitCode, 1);
  assert.match(stderr.trim(), expectedSentence);
}

test('a port in use stops the server with one sentence', async (context) => {
  await assertStartFails({ PORT: await occupyPort(context) }, /^PORT \d+ is already in use.*$/);
});

test('an unreachable database stops the server with one sentence', async (context) => {
  const DATABASE_URL = `postgres://crm:secret@127.0.0.1:${await occupyPort(context)}/crm`;
  await assertStartFails({ DATABASE_URL }, /^The database at DATABASE_URL cannot be opened.*$/);
});

test('missing TLS files stop the server with one sentence', async () => {
  await assertStartFails(
    {
      TLS_CERT_FILE: 'missing.pem',
      TLS_KEY_FILE: 'missing.key',
      PUBLIC_URL: 'https://crm.example.com',
    },
    /^TLS_CERT_FILE and TLS_KEY_FILE must be readable.*\(ENOENT\)\.$/,
  );
});

test('SIGTERM answers a held sync and exits with code 0', async () => {
  const server = await startTemporaryProcess();
  const owner = await signUpOwner(server.url);
  const { cursor } = await owner.call('GET', '/v1/sync');
  // The server sends `100 Continue` once it has begun to handle the request.
  const request = sendGetRequest(`${server.url}/v1/sync?since=${cursor}&wait=30`, {
    headers: { Authorization: `Bearer ${owner.token}`, Expect: '100-continue' },
  });
  await once(request, 'continue');

  const [[response]] = await Promise.all([once(request, 'response'), server.stop('SIGTERM')]);
  assert.deepEqual([response.statusCode, server.exitCode], [200, 0]);
});
