import { createOperationQueue, type EnqueueOperation } from '../data/operation-queue.ts';
import type { Tabs } from '../data/ports/tabs.ts';

/** For an app that shares its copy with no other instance. */
export function createSingleTab(): Tabs {
  const queueByLockName = new Map<string, EnqueueOperation>();
  return {
    isCopyOwner: () => true,
    broadcastMessage: () => {},
    subscribe: () => () => {},
    runExclusively(lockName, operation) {
      const enqueueOperation = queueByLockName.get(lockName) ?? createOperationQueue();
      queueByLockName.set(lockName, enqueueOperation);
      return enqueueOperation(operation);
    },
  };
}
