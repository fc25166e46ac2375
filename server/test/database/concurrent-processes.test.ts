import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertError, signUpOwner } from '../support/api-client.ts';
import {
  connectThrough,
  createTemporaryEnvironment,
  startTemporaryProcess,
} from '../support/processes.ts';
import { POSTGRES_ONLY, TEST_DATABASE_URL } from '../support/test-environment.ts';

/** Returns one Owner's client for each process. They start together, on an empty database. */
async function startProcesses(overrides = {}) {
  const environment = { ...(await createTemporaryEnvironment()), ...overrides };
  const servers = await Promise.all(
    Array.from({ length: TEST_DATABASE_URL ? 2 : 1 }, () => startTemporaryProcess(environment)),
  );
  const owner = await signUpOwner(servers[0].url);
  return servers.map((server) => connectThrough(server, owner));
}

test('fifty simultaneous requests for one of ten items allocate exactly ten', async () => {
  const clients = await startProcesses();
  const [owner] = clients;
  const item = await owner.createRecord('inventory-items', { name: 'Arch', qtyOnHand: 10 });
  const days = await Promise.all(
    Array.from({ length: 50 }, async () => {
      const event = await owner.createRecord('events', { name: 'Party' });
      return owner.createRecord('event-days', { eventId: event.id, date: '2099-05-01' });
    }),
  );

  const responses = await Promise.all(
    days.map(({ eventId }, index) =>
      clients[index % clients.length].send('POST', '/v1/inventory-allocations', {
        itemId: item.id,
        eventId,
        qty: 1,
      }),
    ),
  );
  assert.equal(responses.filter(({ body }) => body.error?.code === 'overbooked').length, 40);
  assert.equal((await owner.listRecords('inventory-allocations')).length, 10);
});

test("processes share a member's request limit", POSTGRES_ONLY, async () => {
  const [first, second] = await startProcesses({ REQUESTS_PER_MINUTE: '1' });
  await first.call('GET', '/v1/leads');
  assertError(await second.send('GET', '/v1/leads'), 429, 'rate_limited');
});
