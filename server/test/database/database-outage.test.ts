import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { DatabaseSync } from 'node:sqlite';
import { describe, test } from 'node:test';
import { SQLITE_FILE_NAME } from '../../src/database/sqlite/open-database.ts';
import { assertError, signUpOwner } from '../support/api-client.ts';
import { createTemporaryEnvironment, startTemporaryProcess } from '../support/processes.ts';
import { startDatabaseProxy } from '../support/tcp-proxy.ts';
import { connectToPostgres, POSTGRES_ONLY, SQLITE_ONLY } from '../support/test-environment.ts';

const LINUX_ONLY = { skip: process.platform !== 'linux' && 'needs prlimit' };

/** The outage lasts until every write is answered, so a write that waited it out would hang. */
async function assertOutageIsSurvived(server, { startOutage, endOutage }) {
  const owner = await signUpOwner(server.url);
  await startOutage();
  const responses = await Promise.all(
    Array.from({ length: 20 }, () => owner.send('POST', '/v1/leads', { title: 'During' })),
  );
  await endOutage();

  for (const response of responses) assertError(response, 503, 'unavailable');
  const lead = await owner.createRecord('leads', { title: 'After' });
  assert.deepEqual(await owner.listRecords('leads'), [lead]);
}

async function startQuietProcess(overrides = {}) {
  return Object.assign(await startTemporaryProcess(overrides), { isErrorLogExpected: true });
}

describe('SQLite gives 503 and recovers', SQLITE_ONLY, () => {
  test('when it is locked', async () => {
    const server = await startQuietProcess();
    using connection = new DatabaseSync(join(server.dataDirectory, SQLITE_FILE_NAME), {
      timeout: 5000,
    });
    await assertOutageIsSurvived(server, {
      startOutage: () => connection.exec('begin exclusive'),
      endOutage: () => connection.exec('rollback'),
    });
  });

  test('when its files cannot grow', LINUX_ONLY, async () => {
    const server = await startQuietProcess();
    const limitFileSize = (limit) =>
      execFileSync('prlimit', [`--pid=${server.pid}`, `--fsize=${limit}:`]);
    await assertOutageIsSurvived(server, {
      startOutage: () => limitFileSize(0),
      endOutage: () => limitFileSize('unlimited'),
    });
  });
});

describe('PostgreSQL gives 503 and recovers', POSTGRES_ONLY, () => {
  async function assertSqlOutageIsSurvived(startSql, endSql) {
    const server = await startQuietProcess();
    const connection = await connectToPostgres(server.environment.DATABASE_URL);
    await assertOutageIsSurvived(server, {
      startOutage: () => connection.query(startSql),
      endOutage: () => connection.query(endSql),
    }).finally(() => connection.end());
  }

  async function assertNetworkOutageIsSurvived(breakNetwork) {
    const environment = await createTemporaryEnvironment();
    const proxy = await startDatabaseProxy(environment.DATABASE_URL);
    const server = await startQuietProcess({ ...environment, DATABASE_URL: proxy.url });
    await assertOutageIsSurvived(server, {
      startOutage: () => breakNetwork(proxy),
      endOutage: () => proxy.restoreConnections(),
    });
  }

  test('when it is locked', () => assertSqlOutageIsSurvived('begin; lock table leads', 'rollback'));

  test('when it reports a full disk', () =>
    assertSqlOutageIsSurvived(
      `create function raise_disk_full() returns trigger language plpgsql as 'begin raise disk_full; end';
       create trigger raise_disk_full before insert on leads execute function raise_disk_full()`,
      'drop trigger raise_disk_full on leads',
    ));

  test('when it drops connections', () =>
    assertNetworkOutageIsSurvived((proxy) => proxy.dropConnections()));

  test('when it stops answering', () =>
    assertNetworkOutageIsSurvived((proxy) => proxy.stallConnections()));
});
