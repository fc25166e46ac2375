import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ApiError } from '@crm/domain/api/errors';
import { runInWorker } from '../../src/workers/run-in-worker.ts';

const moduleUrl = import.meta.resolve('../support/worker-tasks.ts');

test('a task runs off the main thread', async () => {
  assert.deepEqual(await runInWorker(moduleUrl, 'echoInput', 7), { input: 7, isMainThread: false });
});

test('an ApiError keeps its class and code across threads', async () => {
  await assert.rejects(
    runInWorker(moduleUrl, 'throwApiError', null),
    (error) => error instanceof ApiError && error.code === 'invalid',
  );
});

test('an isolated task does not reuse a thread', async () => {
  const runTask = () => runInWorker(moduleUrl, 'getThreadId', null, { isIsolated: true });
  assert.notEqual(await runTask(), await runTask());
});
