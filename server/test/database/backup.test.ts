import assert from 'node:assert/strict';
import { readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { findRestoredAt } from '../../src/database/restore-marker.ts';
import { Store } from '../../src/database/store.ts';
import { assertError } from '../support/api-client.ts';
import { downloadAttachment } from '../support/attachments.ts';
import {
  connectThrough,
  createTemporaryDirectory,
  createTemporaryEnvironment,
  runEntryPoint,
} from '../support/processes.ts';
import { PDF_FILE } from '../support/sample-files.ts';
import { POSTGRES_ONLY } from '../support/test-environment.ts';
import { startTestServer } from '../support/test-server.ts';
import { createValidRecord } from '../support/valid-values.ts';
import { assertEveryAttachmentHasItsFile, Workload } from '../support/workload.ts';

const SUCCESS = { exitCode: 0, stderr: '' };

const runCommand = (name, directory, environment) =>
  runEntryPoint(['backup/main.ts', name, directory], environment);

async function createBackup({ environment }) {
  const directory = await createTemporaryDirectory();
  assert.deepEqual(await runCommand('backup', directory, environment), SUCCESS);
  return directory;
}

async function startRestoredServer(directory, overrides = {}) {
  const environment = { ...(await createTemporaryEnvironment()), ...overrides };
  assert.deepEqual(await runCommand('restore', directory, environment), SUCCESS);
  return startTestServer(environment);
}

const original = await startTestServer();
const owner = await original.signUpOwner();
for (const entityName of ['checklist-items', 'event-services', 'invoices', 'attachments']) {
  await createValidRecord(owner, entityName);
}
const pageAtBackup = await owner.call('GET', '/v1/sync');
const backupDirectory = await createBackup(original);
const restored = await startRestoredServer(backupDirectory);
const restoredOwner = connectThrough(restored, owner);

test('a restored server has the same records and sessions', async () => {
  assert.deepEqual(await restoredOwner.call('GET', '/v1/sync'), pageAtBackup);
});

test('records and files move from PostgreSQL to SQLite and back', POSTGRES_ONLY, async () => {
  const onSqlite = await startRestoredServer(backupDirectory, { DATABASE_URL: '' });
  const onPostgres = await startRestoredServer(await createBackup(onSqlite));
  for (const server of [onSqlite, onPostgres]) {
    const movedOwner = connectThrough(server, owner);
    assert.deepEqual(await movedOwner.call('GET', '/v1/sync'), pageAtBackup);
    const { bytes } = await downloadAttachment(movedOwner, pageAtBackup.changes.attachments[0].id);
    assert.deepEqual(bytes, PDF_FILE.bytes);
  }
});

test('a device that synced after the backup is told to resync', async () => {
  await createValidRecord(owner, 'leads');
  const { cursor } = await owner.call('GET', '/v1/sync');
  await createValidRecord(restoredOwner, 'tasks');
  assertError(await restoredOwner.send('GET', `/v1/sync?since=${cursor}`), 410, 'resync');
});

test('only restored workspaces carry the restore marker', async () => {
  const findMarker = ({ workspace }) =>
    findRestoredAt(new Store(restored.database.reader, workspace.id));
  assert.notEqual(await findMarker(owner), null);
  assert.equal(await findMarker(await restored.signUpOwner()), null);
});

test('a restored workspace issues invoices only from a confirmed number', async () => {
  const issuePath = `/v1/invoices/${pageAtBackup.changes.invoices[0].id}/issue`;
  assertError(await restoredOwner.send('POST', issuePath), 409, 'conflict');
  await restoredOwner.call('PUT', '/v1/invoice-numbering', { nextNumber: 8 });
  assert.equal((await restoredOwner.call('POST', issuePath)).number, 'INV-0008');
});

test('a backup taken during uploads and deletions has the file of every record', async () => {
  const server = await startTestServer();
  const busyOwner = await server.signUpOwner();
  const workload = new Workload(busyOwner);
  await workload.runStep();
  const controller = new AbortController();
  const writers = Array.from({ length: 4 }, () => workload.runUntilAborted(controller.signal));
  const directory = await createBackup(server).finally(() => controller.abort());
  await Promise.all(writers);

  await assertEveryAttachmentHasItsFile(
    connectThrough(await startRestoredServer(directory), busyOwner),
  );
});

test('a backup reports a lost file and keeps the rest', async () => {
  const server = await startTestServer();
  const { workspaceId, blobKey } = await createValidRecord(
    await server.signUpOwner(),
    'attachments',
  );
  await rm(join(server.dataDirectory, 'files', workspaceId, blobKey));
  const directory = await createTemporaryDirectory();

  const { exitCode, stderr } = await runCommand('backup', directory, server.environment);
  assert.equal(exitCode, 1);
  assert.match(stderr, new RegExp(blobKey));
  assert.deepEqual(await readdir(directory), ['crm.sqlite', 'files']);
});

test('a restore refuses a data directory that is in use', async () => {
  const { stderr } = await runCommand('restore', backupDirectory, original.environment);
  assert.match(stderr, /is not empty/);
});

test(
  'a restore refuses a database that is in use, and leaves no files',
  POSTGRES_ONLY,
  async () => {
    const DATA_DIR = await createTemporaryDirectory();
    const { stderr } = await runCommand('restore', backupDirectory, {
      ...original.environment,
      DATA_DIR,
    });
    assert.match(stderr, /has tables/);
    assert.deepEqual(await readdir(DATA_DIR), []);
  },
);
