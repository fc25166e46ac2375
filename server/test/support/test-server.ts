import { after } from 'node:test';
import { pino } from 'pino';
import { createDiskFileStore } from '../../src/adapters/disk-file-store.ts';
import { createSmtpMailer } from '../../src/adapters/smtp-mailer.ts';
import { readSettings } from '../../src/config/settings.ts';
import { openDatabase } from '../../src/database/open-database.ts';
import { createServer } from '../../src/server.ts';
import { ApiClient, signUpOwner } from './api-client.ts';
import { createTestEnvironment } from './test-environment.ts';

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
export async function startTestServer(overrides = {}) {
  const { environment, removeStorage } = await createTestEnvironment(overrides);
  const settings = readSettings(environment);
  const { dataDirectory } = settings;
  const database = await openDatabase(settings);
  const clock = createTestClock();
  const files = createDiskFileStore(dataDirectory);
  const server = await createServer(settings, {
    database,
    mailer: settings.smtp && createSmtpMailer(settings.smtp),
    files,
    clock,
    logger: pino({ level: 'error' }),
  });
  after(async () => {
    await server.close();
    await database.close();
    await removeStorage();
  });
  return {
    url: server.url,
    environment,
    dataDirectory,
    database,
    files,
    clock,
    anonymous: new ApiClient(server.url),
    signUpOwner: (values = {}) => signUpOwner(server.url, values),
  };
}
