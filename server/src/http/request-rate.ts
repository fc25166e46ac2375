import type { RecordOf } from '@crm/domain/schema/registry';
import type { Services } from '../services.ts';
import { RateLimitError } from './rate-limit-error.ts';

export async function assertWithinRequestRate(
  { database, settings, clock }: Services,
  member: RecordOf<'members'>,
): Promise<void> {
  const nowMs = clock.now().getTime();
  const { requestCount, endsAtMs } = await database.countRequest(member, nowMs);
  if (requestCount > settings.requestsPerMinute) {
    throw new RateLimitError(
      'There were too many requests. Try again in a minute.',
      endsAtMs - nowMs,
    );
  }
}
