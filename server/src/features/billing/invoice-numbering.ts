import {
  type InvoiceNumbering,
  invoiceNumberingFields,
  invoiceNumberingSchema,
} from '@crm/domain/api/billing';
import { ApiError, createFieldError } from '@crm/domain/api/errors';
import { findRestoredAt } from '../../database/restore-marker.ts';
import type { Store } from '../../database/store.ts';
import { toObjectSchema } from '../../http/request-schemas.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import type { Transaction } from '../../records/transaction.ts';

async function loadNumbering(store: Store): Promise<InvoiceNumbering> {
  const workspace = await store.getWorkspace();
  return {
    nextNumber: workspace.nextInvoiceNumber,
    needsConfirmation: (await findRestoredAt(store)) !== workspace.confirmedRestoreAt,
  };
}

export async function assertNumberingConfirmed(store: Store): Promise<void> {
  if (!(await loadNumbering(store)).needsConfirmation) return;
  throw new ApiError(
    'conflict',
    'This workspace was restored from a backup. The Owner has to confirm the next invoice number in Settings first.',
  );
}

async function setNextNumber(
  transaction: Transaction,
  nextNumber: number,
): Promise<InvoiceNumbering> {
  const { id, nextInvoiceNumber } = transaction.workspace;
  if (nextNumber < nextInvoiceNumber) {
    const message = `Invoice numbers only move forward. Enter ${nextInvoiceNumber} or more.`;
    throw createFieldError('conflict', 'nextNumber', message);
  }
  await transaction.updateRecord('workspaces', {
    id,
    nextInvoiceNumber: nextNumber,
    confirmedRestoreAt: await findRestoredAt(transaction),
  });
  return loadNumbering(transaction);
}

export const invoiceNumberingRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/v1/invoice-numbering',
    summary: 'Read the next invoice number, and whether a restore has left it unconfirmed',
    responses: { 200: invoiceNumberingSchema },
    handle: async ({ store, http }) => http.json(await loadNumbering(store)),
  }),
  defineRoute({
    method: 'put',
    path: '/v1/invoice-numbering',
    summary: 'Confirm the next invoice number, or move it forward',
    access: 'owner',
    body: toObjectSchema(invoiceNumberingFields),
    responses: { 200: invoiceNumberingSchema },
    handle: async ({ write, body, http }) =>
      http.json(await write((transaction) => setNextNumber(transaction, body.nextNumber))),
  }),
];
