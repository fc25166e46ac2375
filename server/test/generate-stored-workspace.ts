// Usage: node server/test/generate-stored-workspace.ts NAME
// Replaces the stored workspace NAME. Never replace a released version's: add a new NAME instead.
import assert from 'node:assert/strict';
import { rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { DatabaseSync } from 'node:sqlite';
import { ENTITY_NAMES, getEntity } from '@crm/domain/schema/registry';
import { createBackup } from '../src/backup/create-backup.ts';
import { readSettings } from '../src/config/settings.ts';
import { SQLITE_FILE_NAME } from '../src/database/sqlite/open-database.ts';
import { signUpOwner, TEST_PASSWORD } from './support/api-client.ts';
import { downloadAttachment } from './support/attachments.ts';
import { createIssuedInvoice, createIssuedQuote, getDocumentUrl } from './support/documents.ts';
import { startServerProcess } from './support/server-process.ts';
import { EXPECTED_FILE_NAME, STORED_WORKSPACES_DIRECTORY } from './support/stored-workspaces.ts';
import { createValidRecord } from './support/valid-values.ts';

/** Returns the values that a later version must read back. */
async function createWorkspace(serverUrl) {
  const credentials = { email: 'asha@example.com', password: TEST_PASSWORD };
  const owner = await signUpOwner(serverUrl, credentials);
  await owner.inviteMember({ email: 'jon@example.com' });
  for (const entityName of ENTITY_NAMES) {
    if (getEntity(entityName).writableBy !== 'server') await createValidRecord(owner, entityName);
  }
  const lead = await owner.createRecord('leads', {
    title: 'Zoë & 健太',
    value: 10 ** 12,
    currency: 'JPY',
  });
  await owner.updateRecord('leads', lead.id, { stage: 'won' });
  await createIssuedQuote(owner);
  const invoice = await createIssuedInvoice(owner);
  const invoiceUrl = new URL(await getDocumentUrl(owner, 'invoice', invoice));

  const records = {};
  for (const entityName of ENTITY_NAMES) records[entityName] = await owner.listRecords(entityName);
  const [{ id: attachmentId }] = records.attachments;
  const { bytes } = await downloadAttachment(owner, attachmentId);
  return {
    credentials,
    attachment: { id: attachmentId, base64: bytes.toString('base64') },
    sharedInvoice: { path: invoiceUrl.pathname, number: invoice.number },
    records,
  };
}

/** Each table and index occupies at least one page, so small pages keep the file small. */
function compactDatabase(filePath) {
  using database = new DatabaseSync(filePath);
  database.exec('pragma journal_mode = delete; pragma page_size = 512; vacuum');
}

const [name = ''] = process.argv.slice(2);
assert.match(name, /^[\w-]+$/, 'NAME must be a directory name, such as v1');
const outputDirectory = join(STORED_WORKSPACES_DIRECTORY, name);

const server = await startServerProcess();
try {
  const expected = await createWorkspace(server.url);
  await rm(outputDirectory, { recursive: true, force: true });
  await createBackup(readSettings(server.environment), outputDirectory);
  compactDatabase(join(outputDirectory, SQLITE_FILE_NAME));
  await writeFile(
    join(outputDirectory, EXPECTED_FILE_NAME),
    `${JSON.stringify(expected, null, 2)}\n`,
  );
} finally {
  await server.dispose();
}
