import type { Services } from '../../services.ts';
import { getIdleCutoff } from './sessions.ts';

const EXPIRING_TABLES = ['throttles', 'password-resets', 'known-addresses'] as const;

/** Uses one transaction per table, so that it never holds one table's locks while awaiting another's. */
export async function deleteExpiredRows({ database, clock }: Services): Promise<void> {
  const now = clock.now();
  for (const table of EXPIRING_TABLES) {
    await database.runTransaction(({ db }) =>
      db.deleteFrom(table).where('expiresAt', '<=', now.toISOString()).execute(),
    );
  }
  await database.runTransaction(({ db }) =>
    db.deleteFrom('sessions').where('refreshedAt', '<=', getIdleCutoff(now)).execute(),
  );
}
