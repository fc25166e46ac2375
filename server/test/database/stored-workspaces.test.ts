import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { ENTITY_NAMES } from '@crm/domain/schema/registry';
import { restoreBackup } from '../../src/backup/restore-backup.ts';
import { readSettings } from '../../src/config/settings.ts';
import { ApiClient } from '../support/api-client.ts';
import { downloadAttachment } from '../support/attachments.ts';
import { createTemporaryEnvironment, openTemporaryDatabase } from '../support/processes.ts';
import { EXPECTED_FILE_NAME, STORED_WORKSPACES_DIRECTORY } from '../support/stored-workspaces.ts';
import { startTestServer } from '../support/test-server.ts';

const storedWorkspaces = readdirSync(STORED_WORKSPACES_DIRECTORY).map((name) => {
  const directory = join(STORED_WORKSPACES_DIRECTORY, name);
  const expected = JSON.parse(readFileSync(join(directory, EXPECTED_FILE_NAME), 'utf8'));
  return { name, directory, expected };
});

async function listColumnNames(database) {
  const tables = await database.reader.db.introspection.getTables();
  return new Set(
    tables.flatMap((table) => table.columns.map((column) => `${table.name}.${column.name}`)),
  );
}

test('every entity has a record in some stored workspace', () => {
  const isStored = (entityName) =>
    storedWorkspaces.some(({ expected }) => expected.records[entityName]?.length > 0);
  assert.deepEqual(
    ENTITY_NAMES.filter((entityName) => !isStored(entityName)),
    [],
  );
});

for (const { name, directory, expected } of storedWorkspaces) {
  test(`the stored workspace ${name}`, async (context) => {
    const environment = await createTemporaryEnvironment();
    await restoreBackup(readSettings(environment), directory, new Date());
    const server = await startTestServer(environment);
    const session = await server.anonymous.call('POST', '/v1/auth/sign-in', expected.credentials);
    const owner = new ApiClient(server.url, session);

    await context.test('migrates to the columns of a new database', async () => {
      const newDatabase = await openTemporaryDatabase(await createTemporaryEnvironment());
      assert.deepEqual(await listColumnNames(server.database), await listColumnNames(newDatabase));
    });

    await context.test('keeps the stored fields of every record', async () => {
      for (const [entityName, expectedRecords] of Object.entries(expected.records)) {
        assert.partialDeepStrictEqual(await owner.listRecords(entityName), expectedRecords);
      }
    });

    await context.test("keeps an attachment's bytes", async () => {
      const { bytes } = await downloadAttachment(owner, expected.attachment.id);
      assert.equal(bytes.toString('base64'), expected.attachment.base64);
    });

    await context.test('keeps a shared link', async () => {
      const page = await server.anonymous.call('GET', expected.sharedInvoice.path);
      assert.ok(page.includes(expected.sharedInvoice.number));
    });
  });
}
