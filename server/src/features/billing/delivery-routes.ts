// The routes by which a member gets a document to its client.
import { LINK_KIND_BY_DOCUMENT_ENTITY } from '@crm/domain/api/billing';
import { ApiError, createFieldError } from '@crm/domain/api/errors';
import {
  DOCUMENT_ENTITY_NAMES,
  type DocumentEntityName,
} from '@crm/domain/entities/billing-document';
import { MESSAGE_PURPOSES } from '@crm/domain/format/document-messages';
import { DOCUMENT_STATE_LABELS } from '@crm/domain/format/documents';
import { loadDocumentContext } from '@crm/domain/queries/document-context';
import { emailField } from '@crm/domain/schema/field-types';
import * as v from 'valibot';
import { defineRoute, type Route } from '../../http/route.ts';
import type { Transaction } from '../../records/transaction.ts';
import { ensureLinks } from '../links/links.ts';
import { queueMails } from '../mail/queue-mails.ts';
import { claimFirstAttempt } from '../throttles/throttle.ts';
import { sendDocumentPdf } from './document-pdf.ts';
import { loadDocumentView } from './document-view.ts';

const mailRequestSchema = v.object({
  to: v.nullish(emailField.schema),
  purpose: v.optional(v.picklist(MESSAGE_PURPOSES, 'Choose document or reminder.'), 'document'),
});

/** The same mail again within a minute is taken for a retry, and sends nothing. */
async function mailDocument(
  transaction: Transaction,
  entityName: DocumentEntityName,
  { id, purpose, ...request }: v.InferOutput<typeof mailRequestSchema> & { id: string },
): Promise<void> {
  const { db, services, member, now } = transaction;
  const kind = LINK_KIND_BY_DOCUMENT_ENTITY[entityName];
  const document = await transaction.getRecord(entityName, id);
  const links = await ensureLinks(transaction, { kind, targetIds: [id] });
  const url = links.get(id)?.url ?? '';

  const { heading, businessName, state, messages } = await loadDocumentView(
    services,
    transaction,
    document,
  );
  const message = messages[purpose];
  if (message === null) {
    const stateLabel = DOCUMENT_STATE_LABELS[state].toLowerCase();
    throw new ApiError('conflict', `Nothing was sent, because this ${kind} is ${stateLabel}.`);
  }
  const to = request.to ?? (await loadDocumentContext(db, document)).clientEmail;
  if (to === null) throw createFieldError('invalid', 'to', 'Enter the client’s e-mail address.');

  const attemptKey = ['document-mail', url, purpose, to.toLowerCase()];
  if (!(await claimFirstAttempt(transaction, attemptKey))) return;
  await queueMails(transaction, [
    {
      to,
      replyTo: member?.email,
      subject: `${purpose === 'reminder' ? 'Reminder: ' : ''}${heading} from ${businessName}`,
      paragraphs: [message, 'If you have a question, just reply to this e-mail.'],
      button: { label: `View the ${kind}`, url },
    },
  ]);
  await transaction.updateRecord(entityName, { id, mailedAt: now });
}

export const deliveryRoutes: Route[] = DOCUMENT_ENTITY_NAMES.flatMap((entityName) => [
  defineRoute({
    method: 'get',
    path: `/v1/${entityName}/:id/pdf`,
    summary: 'Download the document as a PDF',
    responses: { 200: 'application/pdf' },
    handle: async (request) =>
      sendDocumentPdf(request, await request.store.getRecord(entityName, request.id)),
  }),
  defineRoute({
    method: 'post',
    path: `/v1/${entityName}/:id/send`,
    summary: "Mail the document's link, or a reminder; by default to the client's address",
    body: mailRequestSchema,
    responses: { 204: null },
    async handle({ write, id, body, http }) {
      await write((transaction) => mailDocument(transaction, entityName, { ...body, id }));
      return http.body(null, 204);
    },
  }),
]);
