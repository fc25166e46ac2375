import { pino } from 'pino';
import { openSqliteDatabase } from './database/sqlite/open-database.ts';
import { createServer } from './server.ts';
import { readSettings, SettingsError } from './settings.ts';

async function startServer(): Promise<void> {
  const settings = readSettings(process.env);
  const logger = pino();
  const database = await openSqliteDatabase(settings.dataDirectory);
  const server = await createServer(settings, {
    database,
    logger,
    clock: { now: () => new Date() },
  });
  logger.info(`Listening on ${server.url}`);

  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => void server.close().then(() => database.close()));
  }
}

try {
  await startServer();
} catch (error) {
  if (!(error instanceof SettingsError)) throw error;
  console.error(error.message);
  process.exit(1);
}
