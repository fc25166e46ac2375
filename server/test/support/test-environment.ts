import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

export const { TEST_DATABASE_URL = '' } = process.env;

/** Test options. */
export const POSTGRES_ONLY = { skip: !TEST_DATABASE_URL && 'needs TEST_DATABASE_URL' };
export const SQLITE_ONLY = { skip: Boolean(TEST_DATABASE_URL) && 'concerns only SQLite' };

export async function connectToPostgres(connectionString) {
  const { Client } = await import('pg');
  const client = new Client({ connectionString });
  await client.connect();
  return client;
}

async function runAdminStatement(sql) {
  const client = await connectToPostgres(TEST_DATABASE_URL);
  await client.query(sql).finally(() => client.end());
}

async function createSchema(schemaName) {
  await runAdminStatement(`create schema ${schemaName}`);
  const url = new URL(TEST_DATABASE_URL);
  url.searchParams.set('options', `--search_path=${schemaName}`);
  return url.href;
}

/**
 * The environment variables of one server. Unless `overrides` has a DATA_DIR, the server gets an
 * empty directory and, with TEST_DATABASE_URL, an empty PostgreSQL schema.
 */
export async function createTestEnvironment(overrides: NodeJS.ProcessEnv = {}) {
  const variables = { PORT: '0', REQUESTS_PER_MINUTE: '1000000', ...overrides };
  if (overrides.DATA_DIR) return { environment: variables, removeStorage: async () => {} };

  const schemaName = `crm_test_${randomUUID().replaceAll('-', '')}`;
  const DATA_DIR = await mkdtemp(join(tmpdir(), 'crm-test-'));
  const DATABASE_URL = TEST_DATABASE_URL && (await createSchema(schemaName));
  return {
    environment: { DATA_DIR, DATABASE_URL, ...variables },
    removeStorage: async () => {
      await rm(DATA_DIR, { recursive: true, force: true });
      if (DATABASE_URL) await runAdminStatement(`drop schema ${schemaName} cascade`);
    },
  };
}
