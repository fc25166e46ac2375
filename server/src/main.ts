import { pino } from 'pino';
import { createDiskFileStore } from './adapters/disk-file-store.ts';
import { openSqliteDatabase } from './database/sqlite/open-database.ts';
import { runCommand } from './operator-error.ts';
import { createServer } from './server.ts';
import { readSettings } from './settings.ts';

async function startServer(): Promise<void> {
  const settings = readSettings(process.env);
  const logger = pino();
  const database = await openSqliteDatabase(settings.dataDirectory);
  const server = await createServer(settings, {
    database,
    files: createDiskFileStore(settings.dataDirectory),
    logger,
    clock: { now: () => new Date() },
  });
  logger.info(`Listening on ${server.url}`);

  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => void server.close().then(() => database.close()));
  }
}

await runCommand(startServer);
