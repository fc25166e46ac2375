import { setTimeout } from 'node:timers/promises';
import type { Mailer } from '../../ports/mailer.ts';
import type { Services } from '../../services.ts';
import { deliverDueMails, type QueueName } from './deliver-mails.ts';

/** Polling finds due retries, and the mail of processes that have stopped. */
const POLL_INTERVAL_MS = 1000;

const pollDelays = new Set<AbortController>();

/** Makes this process's queues look for mail now instead of at their next poll. */
export function interruptPollDelays(): void {
  for (const pollDelay of pollDelays) pollDelay.abort();
}

async function runQueue(services: Services, mailer: Mailer, queueName: QueueName): Promise<void> {
  while (!services.shutdownSignal.aborted) {
    // Registered before the read, so that a mail queued during it is not missed.
    const pollDelay = new AbortController();
    pollDelays.add(pollDelay);
    const hasProgressed = await deliverDueMails(services, mailer, queueName).catch(
      (error: unknown) => services.logger.warn({ err: error }, 'The mail queue is unavailable'),
    );
    if (!hasProgressed) {
      await setTimeout(POLL_INTERVAL_MS, null, { signal: pollDelay.signal }).catch(() => {});
    }
    pollDelays.delete(pollDelay);
  }
}

export async function runMailJob(services: Services): Promise<void> {
  const { mailer, shutdownSignal } = services;
  if (!mailer) return;
  shutdownSignal.addEventListener('abort', interruptPollDelays);
  await Promise.all([
    runQueue(services, mailer, 'recovery'),
    runQueue(services, mailer, 'workspace'),
  ]);
  mailer.closeConnections();
}
