import { groupBy } from '@crm/domain/collections';
import type { Route } from '../../../http/route.ts';
import type { FileStore } from '../../../ports/file-store.ts';
import { type Column, type ExportScope, loadExportScope } from '../columns/column.ts';
import { createEntitySheet } from '../entity-sheet.ts';
import { streamCsv } from '../files/csv-file.ts';
import type { Sheet } from '../files/sheet.ts';
import { streamXlsx } from '../files/xlsx-file.ts';
import type { ZipEntry } from '../files/zip-file.ts';
import { defineArchiveRoutes } from './archive-routes.ts';
import { AttachmentEntries } from './attachment-entries.ts';

async function* readEntries(
  scope: ExportScope,
  eventId: string,
  fileStore: FileStore,
): AsyncGenerator<ZipEntry> {
  const receipts = await scope.store.db
    .selectFrom('expenses')
    .innerJoin('attachments', 'attachments.parentId', 'expenses.id')
    .selectAll('attachments')
    .select(['expenses.paidAt', 'expenses.description'])
    .where('expenses.eventId', '=', eventId)
    .where('attachments.parentType', '=', 'expense')
    .orderBy('expenses.id')
    .orderBy('attachments.id')
    .execute();

  const attachments = new AttachmentEntries();
  const pathsByExpenseId = new Map<string, string>();
  for (const [expenseId, expenseReceipts] of groupBy(receipts, (receipt) => receipt.parentId)) {
    const paths = expenseReceipts.map((receipt) =>
      attachments.addAttachment(receipt, 'Receipts', `${receipt.paidAt} ${receipt.description}`),
    );
    pathsByExpenseId.set(expenseId, paths.join('\n'));
  }
  const receiptsColumn: Column = {
    header: 'Receipts',
    readCells: (expenses) => expenses.map(({ id }) => pathsByExpenseId.get(id) ?? null),
  };
  const createSheet = (): Promise<Sheet> =>
    createEntitySheet(scope, 'expenses', { extraColumns: [receiptsColumn] });

  yield { path: 'Expenses.xlsx', chunks: streamXlsx([await createSheet()]) };
  yield { path: 'Expenses.csv', chunks: streamCsv([await createSheet()]) };
  yield* attachments.readEntries(fileStore);
}

export const receiptsArchiveRoutes: Route[] = defineArchiveRoutes({
  path: '/v1/exports/events/:id/receipts',
  subject: "an event's expenses with their receipts",
  async openArchive({ services, store, id: eventId }) {
    const event = await store.getRecord('events', eventId);
    const scope = await loadExportScope({ services, store }, { eventId });
    return {
      title: `${event.name} expenses`,
      entries: readEntries(scope, eventId, services.files),
    };
  },
});
