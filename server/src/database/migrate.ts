// Kysely's Migrator is not used, because it can neither join a transaction that is already open
// nor apply a chosen set of migrations, which a backup needs.
import { readdir } from 'node:fs/promises';
import { basename } from 'node:path';
import type { Kysely } from 'kysely';
import { OperatorError } from '../operator-error.ts';
import type { ServerTables } from './tables.ts';

const MIGRATIONS_URL = new URL('migrations/', import.meta.url);

interface Migration {
  up(db: Kysely<ServerTables>): Promise<void>;
}

export async function listAppliedMigrations(db: Kysely<ServerTables>): Promise<string[]> {
  const rows = await db.selectFrom('migrations').select('name').orderBy('name').execute();
  return rows.map((row) => row.name);
}

async function listKnownMigrations(): Promise<string[]> {
  return (await readdir(MIGRATIONS_URL)).map((fileName) => basename(fileName, '.ts')).sort();
}

export async function assertKnownMigrations(db: Kysely<ServerTables>): Promise<void> {
  const knownNames = await listKnownMigrations();
  if ((await listAppliedMigrations(db)).every((name) => knownNames.includes(name))) return;
  throw new OperatorError(
    'This data was written by a newer version of Event CRM, so upgrade before opening it.',
  );
}

export async function createMigrationsTable(db: Kysely<ServerTables>): Promise<void> {
  await db.schema
    .createTable('migrations')
    .ifNotExists()
    .addColumn('name', 'text', (column) => column.primaryKey())
    .execute();
}

export async function applyMigrations(db: Kysely<ServerTables>, names: string[]): Promise<void> {
  for (const name of names) {
    const migration = (await import(new URL(`${name}.ts`, MIGRATIONS_URL).href)) as Migration;
    await migration.up(db);
    await db.insertInto('migrations').values({ name }).execute();
  }
}

/**
 * Call this in a transaction that excludes other processes' migrations. `beforeUpgrade` runs before
 * an existing database is changed, and receives the name of the first pending migration.
 */
export async function migrateToLatest(
  db: Kysely<ServerTables>,
  beforeUpgrade?: (migrationName: string) => Promise<unknown>,
): Promise<void> {
  await createMigrationsTable(db);
  await assertKnownMigrations(db);
  const appliedNames = await listAppliedMigrations(db);
  const pendingNames = (await listKnownMigrations()).filter((name) => !appliedNames.includes(name));
  if (appliedNames.length > 0 && pendingNames[0]) await beforeUpgrade?.(pendingNames[0]);
  await applyMigrations(db, pendingNames);
}
