import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after } from 'node:test';
import { pino } from 'pino';
import { createDiskFileStore } from '../../src/adapters/disk-file-store.ts';
import { openSqliteDatabase } from '../../src/database/sqlite/open-database.ts';
import { createServer } from '../../src/server.ts';
import { readSettings } from '../../src/settings.ts';
import { ApiClient, signUpOwner } from './api-client.ts';

/** Follows the system clock until `setTime` fixes it. */
function createTestClock() {
  let fixedTime = null;
  const now = () => new Date(fixedTime ?? Date.now());
  return {
    now,
    setTime(instant) {
      fixedTime = instant;
    },
    advanceBy(milliseconds) {
      fixedTime = now().getTime() + milliseconds;
    },
  };
}

/** Starts the real server on a free port. It stops when the calling test or file ends. */
export async function startTestServer(environment = {}) {
  const dataDirectory = environment.DATA_DIR ?? (await mkdtemp(join(tmpdir(), 'crm-test-')));
  const settings = readSettings({ PORT: '0', DATA_DIR: dataDirectory, ...environment });
  const database = await openSqliteDatabase(dataDirectory);
  const clock = createTestClock();
  const files = createDiskFileStore(dataDirectory);
  const server = await createServer(settings, {
    database,
    files,
    clock,
    logger: pino({ level: 'error' }),
  });
  after(async () => {
    await server.close();
    await database.close();
    await rm(dataDirectory, { recursive: true, force: true });
  });
  return {
    url: server.url,
    dataDirectory,
    database,
    files,
    clock,
    anonymous: new ApiClient(server.url),
    signUpOwner: (values = {}) => signUpOwner(server.url, values),
  };
}
