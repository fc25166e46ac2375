import type { Settings } from '../config/settings.ts';
import { describeCause, OperatorError } from '../operator-error.ts';
import type { Database } from './database.ts';
import { openSqliteDatabase } from './sqlite/open-database.ts';

export type DatabaseLocation = Pick<Settings, 'dataDirectory' | 'databaseUrl'>;

function createOpenError(location: DatabaseLocation, cause: unknown): OperatorError {
  if (cause instanceof OperatorError) return cause;
  // The URL is named instead of printed, because it may hold a password.
  const name = location.databaseUrl ? 'at DATABASE_URL' : `in DATA_DIR ${location.dataDirectory}`;
  return new OperatorError(`The database ${name} cannot be opened (${describeCause(cause)}).`);
}

/** Opens and migrates the database. The PostgreSQL driver is loaded only when it is used. */
export async function openDatabase(location: DatabaseLocation): Promise<Database> {
  try {
    if (!location.databaseUrl) return await openSqliteDatabase(location.dataDirectory);
    const { openPostgresDatabase } = await import('./postgres/open-database.ts');
    return await openPostgresDatabase(location.databaseUrl);
  } catch (error) {
    throw createOpenError(location, error);
  }
}
