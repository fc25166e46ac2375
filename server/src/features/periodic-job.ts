import { setTimeout } from 'node:timers/promises';
import type { Services } from '../services.ts';

type Job = (services: Services) => Promise<void>;

/** Runs `runTask` at startup and after each `intervalMs`. A failed run is logged, not fatal. */
export function definePeriodicJob(intervalMs: number, runTask: Job): Job {
  return async (services) => {
    const { logger, shutdownSignal: signal } = services;
    while (!signal.aborted) {
      await runTask(services).catch((error: unknown) =>
        logger.warn({ err: error, task: runTask.name }, 'A periodic task failed'),
      );
      await setTimeout(intervalMs, null, { signal }).catch(() => null);
    }
  };
}
