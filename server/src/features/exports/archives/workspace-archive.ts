import { ENTITY_BY_PARENT_TYPE } from '@crm/domain/entities/attachment';
import { ENTITY_NAMES, type EntityName } from '@crm/domain/schema/registry';
import type { Route } from '../../../http/route.ts';
import type { FileStore } from '../../../ports/file-store.ts';
import { type ExportScope, loadExportScope } from '../columns/column.ts';
import { formatRecordName } from '../columns/related-records.ts';
import { createEntitySheet } from '../entity-sheet.ts';
import { streamCsv } from '../files/csv-file.ts';
import type { ZipEntry } from '../files/zip-file.ts';
import { readRecordPages } from '../record-pages.ts';
import { defineArchiveRoutes } from './archive-routes.ts';
import { AttachmentEntries } from './attachment-entries.ts';

/** An array of the records as the API returns them, one a line. */
async function* streamJson(scope: ExportScope, entityName: EntityName): AsyncGenerator<string> {
  let separator = '\n';
  yield '[';
  for await (const records of readRecordPages(scope, entityName)) {
    yield separator + records.map((record) => JSON.stringify(record)).join(',\n');
    separator = ',\n';
  }
  yield '\n]\n';
}

async function listAttachments(scope: ExportScope): Promise<AttachmentEntries> {
  const entries = new AttachmentEntries();
  for await (const attachments of readRecordPages(scope, 'attachments')) {
    for (const attachment of attachments) {
      const parentEntity = ENTITY_BY_PARENT_TYPE[attachment.parentType];
      const parent = await scope.store.findRecord(parentEntity, attachment.parentId);
      // The parent was deleted during the export, and so were its attachments.
      if (!parent) continue;
      entries.addAttachment(
        attachment,
        `attachments/${parentEntity}`,
        formatRecordName(parentEntity, parent),
      );
    }
  }
  return entries;
}

/** Only declared entities are read. Passwords, tokens and codes are in the server's own tables. */
async function* readEntries(scope: ExportScope, fileStore: FileStore): AsyncGenerator<ZipEntry> {
  for (const entityName of ENTITY_NAMES) {
    const sheet = await createEntitySheet(scope, entityName);
    yield { path: `spreadsheets/${entityName}.csv`, chunks: streamCsv([sheet]) };
    yield { path: `records/${entityName}.json`, chunks: streamJson(scope, entityName) };
  }
  const attachments = await listAttachments(scope);
  const pathById = Object.fromEntries(attachments.files.map(({ id, path }) => [id, path]));
  yield { path: 'attachments/paths.json', chunks: [JSON.stringify(pathById, null, 2)] };
  yield* attachments.readEntries(fileStore);
}

export const workspaceArchiveRoutes: Route[] = defineArchiveRoutes({
  path: '/v1/exports/workspace',
  subject: 'every record and attachment',
  access: 'owner',
  async openArchive({ services, store }) {
    const scope = await loadExportScope({ services, store });
    return { title: scope.workspace.name, entries: readEntries(scope, services.files) };
  },
});
