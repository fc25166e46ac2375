import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createFairQueue } from '../../src/workers/fair-queue.ts';

const createQueue = () =>
  createFairQueue({ concurrency: 1, maxTaskCount: 6, busyMessage: 'Busy.' });

/** Queues one task for each workspace id, all at once. */
async function runTasks(workspaceIds, runQueued = createQueue()) {
  const startOrder = [];
  const results = await Promise.allSettled(
    workspaceIds.map((id) => runQueued(id, async () => startOrder.push(id))),
  );
  return { startOrder, errorCodes: results.flatMap(({ reason }) => reason?.code ?? []) };
}

test("a task overtakes another workspace's backlog", async () => {
  const { startOrder } = await runTasks(['busy', 'busy', 'busy', 'other']);
  assert.deepEqual(startOrder, ['busy', 'other', 'busy', 'busy']);
});

test('one workspace cannot occupy more than half of the queue', async () => {
  const { errorCodes } = await runTasks(['busy', 'busy', 'busy', 'busy', 'other']);
  assert.deepEqual(errorCodes, ['rate_limited']);
});

test('a full queue refuses every workspace', async () => {
  const { errorCodes } = await runTasks(['a', 'a', 'a', 'b', 'b', 'b', 'c']);
  assert.deepEqual(errorCodes, ['unavailable']);
});

test('a failed task releases its slot', async () => {
  const runQueued = createQueue();
  await assert.rejects(runQueued('busy', () => Promise.reject(new Error('Failed'))));
  assert.deepEqual((await runTasks(['busy', 'busy', 'busy'], runQueued)).errorCodes, []);
});
