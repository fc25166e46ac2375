import assert from 'node:assert/strict';
import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { get as sendGetRequest } from 'node:https';
import { join } from 'node:path';
import { test } from 'node:test';
import { generate as generateCertificate } from 'selfsigned';
import { createTemporaryDirectory, startTemporaryProcess } from '../support/processes.ts';

const WAIT_OPTIONS = { timeout: 30_000 };

const directory = await createTemporaryDirectory();
const [TLS_CERT_FILE, TLS_KEY_FILE] = ['cert.pem', 'key.pem'].map((name) => join(directory, name));

async function writeNewCertificate() {
  const pems = await generateCertificate([{ name: 'commonName', value: 'localhost' }], {
    keyType: 'ec',
    algorithm: 'sha256',
  });
  await writeFile(TLS_KEY_FILE, pems.private);
  await writeFile(TLS_CERT_FILE, pems.cert);
  return pems.cert;
}

let certificate = await writeNewCertificate();
const server = await startTemporaryProcess({
  TLS_CERT_FILE,
  TLS_KEY_FILE,
  PUBLIC_URL: 'https://crm.example.com',
});

/** Rejects unless the server presents the current `certificate`. */
async function requestHealth() {
  const options = { ca: certificate, servername: 'localhost', agent: false };
  const [response] = await once(sendGetRequest(`${server.url}/v1/health`, options), 'response');
  return response.resume();
}

test('HTTPS responses tell browsers to keep using HTTPS', async () => {
  assert.match((await requestHealth()).headers['strict-transport-security'], /^max-age=/);
});

test('a damaged certificate file leaves the previous certificate in use', async (context) => {
  await writeFile(TLS_CERT_FILE, 'not a certificate');
  await context.waitFor(() => assert.match(server.logLines.join(), /unusable/), WAIT_OPTIONS);
  assert.equal((await requestHealth()).statusCode, 200);
});

test('a renewed certificate is served without a restart', async (context) => {
  certificate = await writeNewCertificate();
  assert.equal((await context.waitFor(requestHealth, WAIT_OPTIONS)).statusCode, 200);
});
