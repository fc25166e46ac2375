import type { SqlRow } from '@crm/domain/sql/rows';
import { openDatabaseSync } from 'expo-sqlite';
import type { SqlDatabase } from '../../data/ports.ts';

export function openPhoneDatabase(): SqlDatabase {
  // Finalising on close frees the statements that FTS owns, which crashes.
  const database = openDatabaseSync('copy.sqlite', {
    finalizeUnusedStatementsBeforeClosing: false,
  });
  database.execSync('pragma journal_mode = wal; pragma synchronous = normal');

  // `withTransactionAsync` is not exclusive, so a concurrent query would run inside it.
  let queue: Promise<unknown> = Promise.resolve();
  function enqueue<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = queue.then(operation, operation);
    queue = result;
    return result;
  }

  return {
    runQuery: ({ sql, parameters = [] }) =>
      enqueue(() => database.getAllAsync<SqlRow>(sql, parameters)),
    runTransaction: (statements) =>
      enqueue(() =>
        database.withTransactionAsync(async () => {
          for (const { sql, parameters = [] } of statements)
            await database.runAsync(sql, parameters);
        }),
      ),
  };
}
