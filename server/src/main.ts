import { createDiskFileStore } from './adapters/disk-file-store.ts';
import { createSmtpMailer } from './adapters/smtp-mailer.ts';
import { readSettings } from './config/settings.ts';
import { openDatabase } from './database/open-database.ts';
import { createLogger } from './logger.ts';
import { runCommand } from './operator-error.ts';
import { createServer } from './server.ts';

const SHUTDOWN_TIMEOUT_MS = 9000;

async function startServer(): Promise<void> {
  const settings = readSettings(process.env);
  const logger = createLogger();
  const database = await openDatabase(settings);
  const server = await createServer(settings, {
    database,
    mailer: settings.smtp && createSmtpMailer(settings.smtp),
    files: createDiskFileStore(settings.dataDirectory),
    logger,
    clock: { now: () => new Date() },
  });

  async function stopServer(): Promise<void> {
    setTimeout(() => {
      logger.error('Shutdown timed out');
      process.exit(1);
    }, SHUTDOWN_TIMEOUT_MS).unref();
    await server.close();
    await database.close();
    logger.info('Stopped');
    process.exit(0);
  }

  // Under `npm start`, Ctrl+C arrives twice: from the terminal and from npm.
  let stopping: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => void (stopping ??= stopServer()));
  }
  // Node's own report would print the error's message and properties, which may hold users' data.
  process.on('uncaughtException', (error) => {
    logger.fatal({ err: error }, 'Uncaught exception');
    process.exit(1);
  });
  logger.info(`Listening on ${server.url}`);
}

await runCommand(startServer);
