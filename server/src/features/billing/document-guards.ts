import { ApiError, createFieldError } from '@crm/domain/api/errors';
import { listDistinct } from '@crm/domain/collections';
import type { DocumentEntityName } from '@crm/domain/entities/billing-document';
import type { BillingDocument } from '@crm/domain/queries/document-context';
import { getEntity } from '@crm/domain/schema/registry';
import { pickChangedValues } from '@crm/domain/schema/validate';
import type { Change } from '../../records/hooks.ts';
import type { Transaction } from '../../records/transaction.ts';

const FROZEN_MESSAGES = {
  quotes: 'An issued quote cannot be changed. Make a new version of it.',
  invoices: 'An issued invoice cannot be changed. Void it and make a new one.',
};

/** Read-only fields and references stay free, since actions and conversion change them. */
function assertIssuedUnchanged(
  entityName: DocumentEntityName,
  { previous, current }: Change<DocumentEntityName>,
): void {
  if (previous === null || previous.status === 'draft') return;
  const changedValues = pickChangedValues(previous, current);
  const isEdited = Object.entries(getEntity(entityName).fields).some(
    ([name, field]) => name in changedValues && !field.isReadOnly && !field.reference,
  );
  if (isEdited) throw new ApiError('conflict', FROZEN_MESSAGES[entityName]);
}

/** Checks only added ids, because a saved line outlives its service. */
async function assertServicesExist(
  transaction: Transaction,
  { previous, current }: Change<DocumentEntityName>,
): Promise<void> {
  const savedIds = new Set(previous?.lines.map((line) => line.serviceId));
  const addedIds = listDistinct(current.lines.map((line) => line.serviceId)).filter(
    (id) => !savedIds.has(id),
  );
  const serviceById = await transaction.findRecords('services', addedIds);
  if (serviceById.size < addedIds.length) {
    throw createFieldError(
      'invalid',
      'lines',
      'A line names a service that is not in the catalog.',
    );
  }
}

export async function assertDocumentChangesValid(
  transaction: Transaction,
  entityName: DocumentEntityName,
  changes: Change<DocumentEntityName>[],
): Promise<void> {
  for (const change of changes) {
    assertIssuedUnchanged(entityName, change);
    await assertServicesExist(transaction, change);
  }
}

export function assertDocumentsIssued(documents: BillingDocument[]): void {
  if (documents.some((document) => document.status === 'draft')) {
    throw new ApiError('conflict', 'A draft cannot be shared. Issue it first.');
  }
}
