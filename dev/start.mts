import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { cp } from 'node:fs/promises';
import { join } from 'node:path';
import { createDiskFileStore } from '@crm/server/adapters/disk-file-store';
import { readSettings } from '@crm/server/config/settings';
import { openDatabase } from '@crm/server/database/open-database';
import { createLogger } from '@crm/server/logger';
import { createServer } from '@crm/server/server';
import { startMailbox } from './mailbox.mts';

const appPort = process.env.APP_PORT ?? '8081';
const appUrl = `http://localhost:${appPort}`;

const settings = readSettings({
  DATA_DIR: join(import.meta.dirname, 'data'),
  PUBLIC_URL: appUrl,
  MAIL_OUTSIDERS: 'all',
  ...process.env,
});
const database = await openDatabase(settings);
const mailbox = await startMailbox();
const server = await createServer(settings, {
  database,
  mailer: mailbox.mailer,
  files: createDiskFileStore(settings.dataDirectory),
  logger: createLogger(),
  clock: { now: () => new Date() },
});

// Expo serves static files only from inside its own project.
await cp(join(import.meta.dirname, '../client/public'), join(import.meta.dirname, 'public'), {
  recursive: true,
});

const expo = spawn('expo', ['start', import.meta.dirname, '--port', appPort], {
  stdio: 'inherit',
  env: {
    ...process.env,
    DEV_SERVER_URL: server.url,
    EXPO_NO_TELEMETRY: '1',
    EXPO_OFFLINE: '1',
    EXPO_PUBLIC_USE_RN_FETCH: '1',
  },
});
console.log(`\nOpen ${appUrl}\nThe API is at ${server.url}\nMail arrives at ${mailbox.url}\n`);

for (const signal of ['SIGINT', 'SIGTERM'] as const) process.once(signal, () => expo.kill(signal));
const [exitCode] = await once(expo, 'exit');
await server.close();
await database.close();
process.exitCode = exitCode ?? 0;
