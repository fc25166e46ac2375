import assert from 'node:assert/strict';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { createWebApp } from '../../src/http/web-app.ts';
import { createTemporaryDirectory } from '../support/processes.ts';

const BUNDLE_PATH = '/main-79b97ac258139fe5775c712b3c7a2717.js';

const buildDirectory = await createTemporaryDirectory();
for (const path of ['/index.html', '/service-worker.js', BUNDLE_PATH, `${BUNDLE_PATH}.br`]) {
  await writeFile(join(buildDirectory, path), `Contents of ${path}`);
}
const app = createWebApp(buildDirectory);

async function requestFile(path, headers = {}) {
  const response = await app.request(path, { headers });
  return {
    status: response.status,
    headers: Object.fromEntries(response.headers),
    text: await response.text(),
  };
}

test('a client-side route gets the page, which may run only its own scripts', async () => {
  const { text, headers } = await requestFile('/leads/new');
  assert.equal(text, 'Contents of /index.html');
  assert.match(headers['content-security-policy'], /script-src 'self' 'wasm-unsafe-eval';/);
});

test('a missing asset gets 404', async () => {
  assert.equal((await requestFile('/missing.js')).status, 404);
});

test('a hashed file is immutable', async () => {
  assert.match((await requestFile(BUNDLE_PATH)).headers['cache-control'], /immutable/);
});

test('an unhashed file is revalidated', async () => {
  const { headers } = await requestFile('/service-worker.js');
  assert.equal(headers['cache-control'], 'no-cache');
  assert.partialDeepStrictEqual(
    await requestFile('/service-worker.js', { 'If-Modified-Since': headers['last-modified'] }),
    {
      status: 304,
      text: '',
      headers: { 'content-security-policy': headers['content-security-policy'] },
    },
  );
});

test('the precompressed file is served when the browser accepts it', async () => {
  assert.partialDeepStrictEqual(await requestFile(BUNDLE_PATH, { 'Accept-Encoding': 'gzip, br' }), {
    text: `Contents of ${BUNDLE_PATH}.br`,
    headers: { 'content-encoding': 'br', vary: 'Accept-Encoding' },
  });
});
