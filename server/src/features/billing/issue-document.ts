import { LINK_KIND_BY_DOCUMENT_ENTITY } from '@crm/domain/api/billing';
import type { DocumentEntityName } from '@crm/domain/entities/billing-document';
import { formatDocumentNumber } from '@crm/domain/format/documents';
import { buildBusinessDetails, loadDocumentContext } from '@crm/domain/queries/document-context';
import { getWorkspaceDate } from '@crm/domain/rules/time-zone';
import { getEntity, type RecordOf, type ValuesOf } from '@crm/domain/schema/registry';
import { defineRoute, type Route } from '../../http/route.ts';
import { describeRecord } from '../../records/record-schemas.ts';
import type { Transaction } from '../../records/transaction.ts';
import { ensureLinks } from '../links/links.ts';

const COUNTER_FIELDS = { quotes: 'nextQuoteNumber', invoices: 'nextInvoiceNumber' } as const;

/** Applies one entity's own rules of issue, and returns further values for the document. */
type PrepareIssue<Name extends DocumentEntityName> = (
  transaction: Transaction,
  draft: RecordOf<Name>,
) => Promise<Partial<ValuesOf<Name>>>;

/** The workspace's lock serialises this, and a rollback returns the number, so there are no gaps. */
async function takeNextNumber(
  transaction: Transaction,
  entityName: DocumentEntityName,
): Promise<string> {
  const fieldName = COUNTER_FIELDS[entityName];
  const workspace = await transaction.getRecord('workspaces', transaction.workspaceId);
  const counter = workspace[fieldName];
  await transaction.updateRecord('workspaces', { id: workspace.id, [fieldName]: counter + 1 });
  return formatDocumentNumber(entityName, counter);
}

export function createIssueRoute<Name extends DocumentEntityName>(
  entityName: Name,
  prepareIssue: PrepareIssue<Name>,
): Route {
  async function issueDocument(transaction: Transaction, id: string): Promise<RecordOf<Name>> {
    const document = await transaction.getRecord(entityName, id);
    if (document.status !== 'draft') return document;

    const { db, workspace } = transaction;
    const issuedDocument = await transaction.updateRecord(entityName, {
      ...(await prepareIssue(transaction, document)),
      id,
      status: 'issued',
      number: await takeNextNumber(transaction, entityName),
      issuedOn: getWorkspaceDate(transaction),
      businessDetails: buildBusinessDetails(workspace),
      clientDetails: (await loadDocumentContext(db, document)).clientDetails,
    });
    // A browser opens its share sheet only during a press, so the link has to exist beforehand.
    await ensureLinks(transaction, {
      kind: LINK_KIND_BY_DOCUMENT_ENTITY[entityName],
      targetIds: [id],
    });
    return issuedDocument;
  }

  return defineRoute({
    method: 'post',
    path: `/v1/${entityName}/:id/issue`,
    summary: `Number and freeze a draft ${getEntity(entityName).label.singular}; repeating it changes nothing`,
    responses: { 200: describeRecord(entityName) },
    async handle({ write, id, http }) {
      const document: RecordOf<DocumentEntityName> = await write((transaction) =>
        issueDocument(transaction, id),
      );
      return http.json(document);
    },
  });
}
