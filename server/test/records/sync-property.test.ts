import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ENTITY_NAMES } from '@crm/domain/schema/registry';
import * as fc from 'fast-check';
import { startTestServer } from '../support/test-server.ts';

const server = await startTestServer();

// A small pool makes operations collide: updates of deleted records, reused ids, and so on.
const idArbitrary = fc.nat(2).map((index) => `00000000-0000-4000-8000-00000000000${index}`);
const textArbitrary = fc.constantFrom('A', 'B', 'C');
const VALUES_BY_ENTITY = {
  contacts: { firstName: textArbitrary },
  leads: {
    title: textArbitrary,
    stage: fc.constantFrom('new', 'won'),
    contactId: fc.option(idArbitrary, { freq: 2 }),
  },
  events: { name: textArbitrary },
  'event-days': { eventId: idArbitrary, date: fc.constantFrom('2031-05-01', '2031-05-02') },
  guests: { eventId: idArbitrary, name: textArbitrary },
  tasks: {
    title: textArbitrary,
    parentType: fc.constantFrom('lead', 'event'),
    parentId: idArbitrary,
  },
};
const operationArbitrary = fc.oneof(
  ...Object.entries(VALUES_BY_ENTITY).map(([entity, values]) =>
    fc.record({
      action: fc.constantFrom('create', 'create', 'create', 'update', 'delete'),
      entity: fc.constant(entity),
      id: idArbitrary,
      values: fc.record(values),
    }),
  ),
);
const stepArbitrary = fc.record({
  operation: operationArbitrary,
  /** Null skips the sync after this step. */
  pageSize: fc.option(fc.integer({ min: 1, max: 3 }), { freq: 2 }),
  clockShiftMs: fc.constantFrom(0, 0, -1000),
});

async function applyNextPage(owner, copy, pageSize) {
  const page = await owner.call('GET', `/v1/sync?since=${copy.cursor}&limit=${pageSize}`);
  for (const { entity, id } of page.tombstones) copy.records.delete(`${entity}/${id}`);
  for (const [entity, records] of Object.entries(page.changes)) {
    for (const record of records) copy.records.set(`${entity}/${record.id}`, record);
  }
  copy.cursor = page.cursor;
  return page.more;
}

async function listServerRecords(owner) {
  const records = new Map();
  for (const entity of ENTITY_NAMES) {
    for (const record of await owner.listRecords(entity))
      records.set(`${entity}/${record.id}`, record);
  }
  return records;
}

async function assertCopyConverges(steps, firstSyncIndex) {
  const owner = await server.signUpOwner();
  const copy = { records: new Map(), cursor: '' };
  for (const [index, { operation, pageSize, clockShiftMs }] of steps.entries()) {
    server.clock.advanceBy(clockShiftMs);
    const { status } = await owner.send('POST', '/v1/batch', { operations: [operation] });
    assert.ok(status < 500);
    if (pageSize !== null && index >= firstSyncIndex) await applyNextPage(owner, copy, pageSize);
  }
  let hasMore = true;
  while (hasMore) hasMore = await applyNextPage(owner, copy, 3);
  assert.deepEqual(copy.records, await listServerRecords(owner));
}

test('a synced copy equals the server after any history', async () => {
  const steps = fc.array(stepArbitrary, { minLength: 40, maxLength: 60 });
  await fc.assert(fc.asyncProperty(steps, fc.nat(40), assertCopyConverges), {
    seed: 1,
    numRuns: 20,
  });
});
