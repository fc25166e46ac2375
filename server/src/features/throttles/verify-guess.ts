import type { Services } from '../../services.ts';
import { assertNotThrottled, consumeThrottle, refundThrottle, type Throttle } from './throttle.ts';

/**
 * Runs `verify` on a password or code; a falsy result is a wrong guess, and only those count.
 * Every result passes the throttles before it is revealed, so concurrent guesses gain nothing.
 */
export async function verifyGuess<Result>(
  services: Services,
  throttles: readonly Throttle[],
  verify: () => Promise<Result>,
): Promise<Result> {
  const { database } = services;
  for (const throttle of throttles) {
    await assertNotThrottled({ services, connection: database.reader }, throttle);
  }
  const result = await verify();
  await database.runTransaction(async (connection) => {
    for (const throttle of throttles) {
      await consumeThrottle({ services, connection }, throttle);
      if (result) await refundThrottle({ services, connection }, throttle);
    }
  });
  return result;
}
