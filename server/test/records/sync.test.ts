import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { assertError } from '../support/api-client.ts';
import { startTestServer } from '../support/test-server.ts';
import { createValidRecord } from '../support/valid-values.ts';

const server = await startTestServer();
let owner;
beforeEach(async () => {
  owner = await server.signUpOwner();
});

const readPage = (query = {}) => owner.call('GET', `/v1/sync?${new URLSearchParams(query)}`);

test('a synced record equals the record that the API returns', async () => {
  const item = await createValidRecord(owner, 'checklist-items');
  assert.deepEqual((await readPage()).changes['checklist-items'], [item]);
});

test('a cascaded delete sends a tombstone for each record', async () => {
  const guest = await createValidRecord(owner, 'guests');
  const { cursor } = await readPage();
  await owner.deleteRecord('events', guest.eventId);
  const { tombstones } = await readPage({ since: cursor });
  assert.deepEqual(
    new Set(tombstones),
    new Set([
      { entity: 'events', id: guest.eventId },
      { entity: 'guests', id: guest.id },
    ]),
  );
});

test('a held sync returns the next change', async () => {
  const heldPage = readPage({ since: (await readPage()).cursor, wait: 30 });
  const lead = await createValidRecord(owner, 'leads');
  assert.deepEqual((await heldPage).changes, { leads: [lead] });
});

test('syncs that one change wakes each keep their own limit', async () => {
  const { eventId } = await createValidRecord(owner, 'guests');
  const { cursor } = await readPage();
  const heldPages = [1, 2, 2].map((limit) => readPage({ since: cursor, wait: 30, limit }));
  await owner.deleteRecord('events', eventId);
  const tombstoneCounts = (await Promise.all(heldPages)).map((page) => page.tombstones.length);
  assert.deepEqual(tombstoneCounts, [1, 2, 2]);
});

test('a held sync returns an empty page at its timeout', async () => {
  const { cursor } = await readPage();
  assert.deepEqual(await readPage({ since: cursor, wait: 1 }), {
    changes: {},
    tombstones: [],
    cursor,
    more: false,
    position: 2,
    progress: null,
  });
});

test('an initial sync reports its progress', async () => {
  await createValidRecord(owner, 'guests');
  assert.partialDeepStrictEqual(await readPage({ limit: 1 }), { more: true, progress: 0.25 });
});

test('a malformed cursor gets 410', async () => {
  assertError(await owner.send('GET', '/v1/sync?since=nonsense'), 410, 'resync');
});

test('a cursor from another history gets 410, although its number has been passed', async () => {
  const { cursor } = await (await server.signUpOwner()).call('GET', '/v1/sync');
  await createValidRecord(owner, 'leads');
  assertError(await owner.send('GET', `/v1/sync?since=${cursor}`), 410, 'resync');
});

test('a sync holds no password hash or invite code', async () => {
  const { inviteCode } = await owner.call('GET', '/v1/invite');
  assert.doesNotMatch(JSON.stringify(await readPage()), new RegExp(`argon2|${inviteCode}`));
});
