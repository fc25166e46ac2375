import { LRUCache } from 'lru-cache';
import { createChangeChannel } from '../change-channel.ts';
import { type Connection, type Database, NO_WORKSPACE } from '../database.ts';
import { migrateToLatest } from '../migrate.ts';
import { startChangeNotifications } from './change-notifications.ts';
import {
  createConnection,
  createExecutor,
  createPool,
  runMaintenanceTransaction,
  runPoolTransaction,
  SHORT_TIMEOUT_MS,
  STATEMENT_TIMEOUT_MS,
} from './connection.ts';
import { countSharedRequest, createRequestWindowsTable } from './request-counter.ts';
import { createWorkspaceLimiter } from './workspace-limiter.ts';
import { acquireWorkspaceLock } from './workspace-lock.ts';

const READ_CONNECTION_COUNT = 6;
const WRITE_CONNECTION_COUNT = 4;
const READS_PER_WORKSPACE = 3;
// A second transaction would only hold a connection while it waits for the workspace's lock.
const TRANSACTIONS_PER_WORKSPACE = 1;
const MAX_CACHED_READERS = 1000;

async function prepareSchema(connection: Connection): Promise<void> {
  // Processes that start together migrate one at a time.
  await connection.execute('select pg_advisory_xact_lock(hashtext(current_schema()))', []);
  await migrateToLatest(connection.db);
  await createRequestWindowsTable(connection);
}

export async function openPostgresDatabase(databaseUrl: string): Promise<Database> {
  await runMaintenanceTransaction(databaseUrl, prepareSchema);

  // With separate pools, transactions that wait for locks cannot hold up reads.
  const readPool = createPool(databaseUrl, READ_CONNECTION_COUNT);
  const writePool = createPool(databaseUrl, WRITE_CONNECTION_COUNT);
  const limitReads = createWorkspaceLimiter(READS_PER_WORKSPACE);
  const limitTransactions = createWorkspaceLimiter(TRANSACTIONS_PER_WORKSPACE);

  const reader = createConnection(createExecutor(readPool, SHORT_TIMEOUT_MS));
  const executeRead = createExecutor(readPool, STATEMENT_TIMEOUT_MS);
  const workspaceReaders = new LRUCache<string, Connection>({
    max: MAX_CACHED_READERS,
    memoMethod: (workspaceId): Connection =>
      createConnection((...query) => limitReads(workspaceId, () => executeRead(...query))),
  });

  const channel = createChangeChannel();
  const notifications = startChangeNotifications(databaseUrl, reader, channel);

  return {
    ...channel,
    reader,
    getWorkspaceReader: (workspaceId) => workspaceReaders.memo(workspaceId),
    runTransaction: (work, workspaceId = NO_WORKSPACE) =>
      limitTransactions(workspaceId, () =>
        runPoolTransaction(writePool, STATEMENT_TIMEOUT_MS, async (connection) => {
          if (workspaceId !== NO_WORKSPACE) await acquireWorkspaceLock(connection, workspaceId);
          return work(connection);
        }),
      ),
    countRequest: (member, nowMs) =>
      countSharedRequest(workspaceReaders.memo(member.workspaceId), member, nowMs),
    publishChange(workspaceId) {
      channel.publishChange(workspaceId);
      notifications.notifyOtherProcesses(workspaceId);
    },
    async close() {
      const openPools = [readPool, writePool].filter((pool) => !pool.ending);
      await Promise.all([notifications.close(), ...openPools.map((pool) => pool.end())]);
    },
  };
}
