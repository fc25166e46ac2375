import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertError } from './support/api-client.ts';
import { startTestServer } from './support/test-server.ts';

test('health is 200 without a token', async () => {
  const server = await startTestServer();
  assert.equal((await server.anonymous.send('GET', '/v1/health')).status, 200);
});

test('health is 503 without a database', async () => {
  const server = await startTestServer();
  await server.database.close();
  assertError(await server.anonymous.send('GET', '/v1/health'), 503, 'unavailable');
});
