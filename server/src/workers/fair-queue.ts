import { ApiError } from '@crm/domain/api/errors';
import pLimit, { type LimitFunction } from 'p-limit';
import { RateLimitError } from '../http/rate-limit-error.ts';

const RETRY_DELAY_MS = 5000;

interface FairQueueOptions {
  concurrency: number;
  /** Running and waiting tasks together. One workspace may have half of them. */
  maxTaskCount: number;
  /** The refusal, as a sentence for the user. */
  busyMessage: string;
}

type RunQueued = <Result>(workspaceId: string, task: () => Promise<Result>) => Promise<Result>;

/** A workspace has at most `concurrency` tasks in the shared queue, so none can starve the others. */
export function createFairQueue({
  concurrency,
  maxTaskCount,
  busyMessage,
}: FairQueueOptions): RunQueued {
  const sharedLimit = pLimit(concurrency);
  const queues = new Map<string, { limit: LimitFunction; taskCount: number }>();
  let totalTaskCount = 0;

  return async (workspaceId, task) => {
    const queue = queues.get(workspaceId) ?? { limit: pLimit(concurrency), taskCount: 0 };
    if (queue.taskCount >= maxTaskCount / 2) throw new RateLimitError(busyMessage, RETRY_DELAY_MS);
    if (totalTaskCount >= maxTaskCount) throw new ApiError('unavailable', busyMessage);

    queues.set(workspaceId, queue);
    queue.taskCount += 1;
    totalTaskCount += 1;
    try {
      return await queue.limit(() => sharedLimit(task));
    } finally {
      queue.taskCount -= 1;
      totalTaskCount -= 1;
      if (queue.taskCount === 0) queues.delete(workspaceId);
    }
  };
}
