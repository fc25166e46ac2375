import assert from 'node:assert/strict';
import { test } from 'node:test';
import { gunzipSync } from 'node:zlib';
import { getClientAddress } from '../../src/http/client-address.ts';
import { createLogger } from '../../src/logger.ts';
import { MAX_HELD_SYNCS_PER_MEMBER } from '../../src/sync/held-syncs.ts';
import { assertError } from '../support/api-client.ts';
import { startTestServer } from '../support/test-server.ts';

const server = await startTestServer();
const limitedServer = await startTestServer({ REQUESTS_PER_MINUTE: '1' });
limitedServer.clock.setTime(Date.now());

test('a member over the request limit gets 429 with Retry-After', async () => {
  const owner = await limitedServer.signUpOwner();
  await owner.call('GET', '/v1/leads');
  const response = await owner.send('GET', '/v1/leads');
  assertError(response, 429, 'rate_limited');
  assert.equal(response.headers['retry-after'], '60');
});

test('the request limit resets after a minute', async () => {
  const owner = await limitedServer.signUpOwner();
  await owner.call('GET', '/v1/leads');
  limitedServer.clock.advanceBy(60_000);
  assert.equal((await owner.send('GET', '/v1/leads')).status, 200);
});

test("a member's requests do not count against a teammate", async () => {
  const member = await (await limitedServer.signUpOwner()).inviteMember();
  assert.equal((await member.send('GET', '/v1/leads')).status, 200);
});

test('only the held syncs beyond the limit are refused', async () => {
  const owner = await server.signUpOwner();
  const { cursor } = await owner.call('GET', '/v1/sync');
  const holdSync = () => owner.send('GET', `/v1/sync?since=${cursor}&wait=30`);
  const syncs = Array.from({ length: MAX_HELD_SYNCS_PER_MEMBER + 1 }, holdSync);
  assertError(await Promise.race(syncs), 429, 'rate_limited');

  await owner.createRecord('leads', { title: 'Garden wedding' });
  const responses = [...(await Promise.all(syncs)), await holdSync()];
  assert.equal(responses.filter(({ status }) => status !== 200).length, 1);
});

test('a large sync page is compressed only for a client that accepts it', async () => {
  const owner = await server.signUpOwner();
  await owner.createRecord('companies', { name: 'Northwind Labs', notes: 'n'.repeat(20_000) });
  const requestPage = (encoding) =>
    owner.send('GET', '/v1/sync', undefined, { 'Accept-Encoding': encoding });
  assert.deepEqual(
    gunzipSync((await requestPage('br, gzip')).bytes),
    (await requestPage('gzip;q=0')).bytes,
  );
});

test('an error response carries the security headers', async () => {
  assert.partialDeepStrictEqual((await server.anonymous.send('GET', '/v1/leads')).headers, {
    'cache-control': 'no-store',
    'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
    'x-content-type-options': 'nosniff',
  });
});

const ADDRESS_CASES = [
  [0, '203.0.113.7', '192.0.2.1'],
  [1, undefined, '192.0.2.1'],
  [1, '198.51.100.9, 203.0.113.7', '203.0.113.7'],
  [2, '198.51.100.9:4711, 203.0.113.7', '198.51.100.9'],
  [1, '2001:db8:1:2:a:b:c:d', '2001:db8:1:2::/64'],
];

for (const [trustedProxyCount, forwardedFor, expectedAddress] of ADDRESS_CASES) {
  test(`with ${trustedProxyCount} proxies, X-Forwarded-For ${forwardedFor} gives ${expectedAddress}`, () => {
    const incoming = { socket: { remoteAddress: '::ffff:192.0.2.1' } };
    const http = { req: { header: () => forwardedFor }, env: { incoming } };
    assert.equal(
      getClientAddress({ services: { settings: { trustedProxyCount } }, http }),
      expectedAddress,
    );
  });
}

test("a logged error keeps its code and location, but not the user's data", () => {
  const cause = Object.assign(new Error('Invalid value "asha\n    at asha"'), {
    code: '22P02',
    detail: 'asha@example.com',
  });
  let line = '';
  createLogger({ write: (text) => (line += text) }).error(
    { err: new Error('Failed', { cause }) },
    'Request failed',
  );
  assert.match(line, /"code":"22P02".*http\.test\.ts/);
  assert.doesNotMatch(line, /asha/);
});

test('health is 200 without a token', async () => {
  assert.equal((await server.anonymous.send('GET', '/v1/health')).status, 200);
});

test('health is 503 without a database', async () => {
  const { database, anonymous } = await startTestServer();
  await database.close();
  assertError(await anonymous.send('GET', '/v1/health'), 503, 'unavailable');
});
