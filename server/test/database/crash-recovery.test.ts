import assert from 'node:assert/strict';
import { before, test } from 'node:test';
import { setTimeout } from 'node:timers/promises';
import * as fc from 'fast-check';
import { signUpOwner } from '../support/api-client.ts';
import { startTemporaryProcess } from '../support/processes.ts';
import { assertEveryAttachmentHasItsFile, Workload } from '../support/workload.ts';

const KILL_DELAYS_MS = await fc.sample(fc.noBias(fc.nat(60)), { numRuns: 20, seed: 1 });
const WRITER_COUNT = 4;

const server = await startTemporaryProcess();
const owner = await signUpOwner(server.url);
const workload = new Workload(owner);

before(async () => {
  for (const delayMs of KILL_DELAYS_MS) {
    const writers = Array.from({ length: WRITER_COUNT }, () =>
      assert.rejects(workload.runUntilAborted(), { code: /^(ECONNRESET|ECONNREFUSED|EPIPE)$/ }),
    );
    await workload.runStep();
    await setTimeout(delayMs);
    await server.stop('SIGKILL');
    await Promise.all(writers);
    await server.start();
  }
});

async function listStoredIds(entityName) {
  return new Set((await owner.listRecords(entityName)).map((record) => record.id));
}

test('every acknowledged record survives 20 kills', async () => {
  const storedIds = (await listStoredIds('leads')).union(await listStoredIds('attachments'));
  const acknowledgedIds = new Set([...workload.leadIds, ...workload.attachmentIds]);
  assert.deepEqual(acknowledgedIds.difference(storedIds), new Set());
});

test('every acknowledged deletion survives 20 kills', async () => {
  const storedIds = await listStoredIds('attachments');
  assert.deepEqual(storedIds.intersection(new Set(workload.deletedIds)), new Set());
});

test('no attachment lacks its file after 20 kills', () => assertEveryAttachmentHasItsFile(owner));
