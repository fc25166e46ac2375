import assert from 'node:assert/strict';
import { join } from 'node:path';
import { DatabaseSync } from 'node:sqlite';
import { test } from 'node:test';
import { setTimeout } from 'node:timers/promises';
import { ChangeWriter } from '../../src/database/change-writer.ts';
import { LOCK_TIMEOUT_MS } from '../../src/database/postgres/connection.ts';
import { createTemporaryEnvironment, openTemporaryDatabase } from '../support/processes.ts';
import { startDatabaseProxy } from '../support/tcp-proxy.ts';
import { connectToPostgres, POSTGRES_ONLY, SQLITE_ONLY } from '../support/test-environment.ts';

const NOTIFICATION_TEST = { ...POSTGRES_ONLY, timeout: 60_000 };

function waitForNotification(database, workspaceId) {
  return new Promise((resolve) => database.subscribeToChanges(workspaceId, resolve));
}

test("a workspace's backlog of transactions does not delay another workspace", async () => {
  const database = await openTemporaryDatabase(await createTemporaryEnvironment());
  const otherStarted = Promise.withResolvers();
  // After the first, each transaction of the backlog blocks until the other workspace's has run.
  const backlog = Array.from({ length: 50 }, (_, index) =>
    database.runTransaction(async () => index > 0 && otherStarted.promise, 'busy'),
  );
  await database.runTransaction(async () => otherStarted.resolve('after other'), 'other');
  assert.equal((await Promise.all(backlog))[1], 'after other');
});

test("a workspace's blocked reads leave connections for others", POSTGRES_ONLY, async () => {
  const environment = await createTemporaryEnvironment();
  const database = await openTemporaryDatabase(environment);
  const lockHolder = await connectToPostgres(environment.DATABASE_URL);
  await lockHolder.query('begin; lock table leads');
  const blockedReads = Array.from({ length: 20 }, () =>
    database.getWorkspaceReader('busy').execute('select id from leads', []),
  );
  await database
    .getWorkspaceReader('other')
    .execute('select id from events', [])
    .finally(() => lockHolder.end());
  await assert.doesNotReject(Promise.all(blockedReads));
});

test(
  "a write waits for its workspace's long transaction in another process",
  POSTGRES_ONLY,
  async () => {
    const environment = await createTemporaryEnvironment();
    const first = await openTemporaryDatabase(environment);
    const second = await openTemporaryDatabase(environment);
    await first.runTransaction((connection) => ChangeWriter.createCounter(connection, 'juniper'));
    const lockWorkspace = (connection) => ChangeWriter.lockWorkspace(connection, 'juniper');

    const locked = Promise.withResolvers();
    const longTransaction = first.runTransaction(async (connection) => {
      locked.resolve(await lockWorkspace(connection));
      await setTimeout(LOCK_TIMEOUT_MS * 1.5);
    }, 'juniper');
    await locked.promise;
    await assert.doesNotReject(second.runTransaction(lockWorkspace, 'juniper'));
    await longTransaction;
  },
);

test("a change reaches another connection's subscribers", NOTIFICATION_TEST, async () => {
  const environment = await createTemporaryEnvironment();
  const sender = await openTemporaryDatabase(environment);
  const receiver = await openTemporaryDatabase(environment);
  // Every subscriber is notified once when listening begins.
  await waitForNotification(receiver, 'juniper');

  const notification = waitForNotification(receiver, 'juniper');
  sender.publishChange('juniper');
  await assert.doesNotReject(notification);
});

test('notifications resume after a lost connection', NOTIFICATION_TEST, async () => {
  const environment = await createTemporaryEnvironment();
  const proxy = await startDatabaseProxy(environment.DATABASE_URL);
  const sender = await openTemporaryDatabase(environment);
  const receiver = await openTemporaryDatabase({ ...environment, DATABASE_URL: proxy.url });
  await waitForNotification(receiver, 'juniper');
  proxy.dropConnections();
  proxy.restoreConnections();
  await waitForNotification(receiver, 'juniper');

  const notification = waitForNotification(receiver, 'juniper');
  sender.publishChange('juniper');
  await assert.doesNotReject(notification);
});

test('data from a newer version is refused', async () => {
  const environment = await createTemporaryEnvironment();
  const database = await openTemporaryDatabase(environment);
  await database.runTransaction(({ db }) =>
    db.insertInto('migrations').values({ name: '999-future' }).execute(),
  );
  await assert.rejects(openTemporaryDatabase(environment), /newer version/);
});

test('the SQLite file is copied before it is migrated', SQLITE_ONLY, async () => {
  const environment = await createTemporaryEnvironment();
  const database = await openTemporaryDatabase(environment);
  await database.runTransaction(async ({ db }) => {
    await db.schema.alterTable('change-counters').dropColumn('restoredAt').execute();
    await db.deleteFrom('migrations').where('name', '=', '008-restore-marker').execute();
    await db
      .insertInto('change-counters')
      .values({ workspaceId: 'juniper', changeNumber: 7 })
      .execute();
  });

  await openTemporaryDatabase(environment);
  using copy = new DatabaseSync(join(environment.DATA_DIR, 'crm.sqlite.before-008-restore-marker'));
  assert.deepEqual(
    { ...copy.prepare('select * from "change-counters"').get() },
    { workspaceId: 'juniper', changeNumber: 7 },
  );
});
