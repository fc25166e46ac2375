import type { SqlRow } from '@crm/domain/sql/rows';
import { openDatabaseSync } from 'expo-sqlite';
import { createOperationQueue } from '../../data/operation-queue.ts';
import type { SqlDatabase } from '../../data/ports/ports.ts';

/** With the default of 2 MB, storing a sync page evicts the index pages that it is still changing. */
const PAGE_CACHE_KIB = 32 * 1024;

export function openPhoneDatabase(): SqlDatabase {
  const database = openDatabaseSync('copy.sqlite');
  database.execSync(`
    pragma cache_size = -${PAGE_CACHE_KIB};
    pragma journal_mode = wal;
    pragma synchronous = normal;
  `);

  // `withTransactionAsync` is not exclusive, so a concurrent query would run inside it.
  const enqueueOperation = createOperationQueue();

  return {
    runQuery: ({ sql, parameters = [] }) =>
      enqueueOperation(() => database.getAllAsync<SqlRow>(sql, parameters)),
    runTransaction: (statements) =>
      enqueueOperation(() =>
        database.withTransactionAsync(async () => {
          for (const { sql, parameters = [] } of statements)
            await database.runAsync(sql, parameters);
        }),
      ),
  };
}
