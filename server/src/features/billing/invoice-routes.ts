import { ApiError } from '@crm/domain/api/errors';
import type { RecordOf } from '@crm/domain/schema/registry';
import { defineRoute, type Route } from '../../http/route.ts';
import { describeRecord } from '../../records/record-schemas.ts';
import type { Transaction } from '../../records/transaction.ts';
import { assertNumberingConfirmed } from './invoice-numbering.ts';
import { createIssueRoute } from './issue-document.ts';

async function voidInvoice(transaction: Transaction, id: string): Promise<RecordOf<'invoices'>> {
  const { status, voidedAt } = await transaction.getRecord('invoices', id);
  if (status === 'draft') {
    throw new ApiError('conflict', 'A draft cannot be voided. Delete it instead.');
  }
  return transaction.updateRecord('invoices', {
    id,
    status: 'void',
    voidedAt: voidedAt ?? transaction.now,
  });
}

export const invoiceRoutes: Route[] = [
  createIssueRoute('invoices', async (transaction) => {
    await assertNumberingConfirmed(transaction);
    return { paymentInstructions: transaction.workspace.paymentInstructions };
  }),
  defineRoute({
    method: 'post',
    path: '/v1/invoices/:id/void',
    summary: 'Void an issued invoice; its number is never used again',
    responses: { 200: describeRecord('invoices') },
    handle: async ({ write, id, http }) =>
      http.json(await write((transaction) => voidInvoice(transaction, id))),
  }),
];
