import pLimit, { type LimitFunction } from 'p-limit';
import { DatabaseUnavailableError } from '../database.ts';

interface Queue {
  limit: LimitFunction;
  taskCount: number;
  lastFailure?: DatabaseUnavailableError;
}

type RunLimited = <Result>(workspaceId: string, task: () => Promise<Result>) => Promise<Result>;

/** Runs at most `concurrency` of a workspace's tasks at once, so it cannot occupy a whole pool. */
export function createWorkspaceLimiter(concurrency: number): RunLimited {
  const queues = new Map<string, Queue>();
  return async (workspaceId, task) => {
    const queue = queues.get(workspaceId) ?? { limit: pLimit(concurrency), taskCount: 0 };
    queues.set(workspaceId, queue);
    queue.taskCount += 1;
    const earlierFailure = queue.lastFailure;
    return queue.limit(async () => {
      try {
        // Tasks that waited through a failure share it, instead of each timing out in turn.
        if (queue.lastFailure !== earlierFailure) throw queue.lastFailure;
        return await task();
      } catch (error) {
        if (error instanceof DatabaseUnavailableError) queue.lastFailure = error;
        throw error;
      } finally {
        queue.taskCount -= 1;
        if (queue.taskCount === 0) queues.delete(workspaceId);
      }
    });
  };
}
