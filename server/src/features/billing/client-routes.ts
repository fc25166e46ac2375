// The routes under a document's shared link.
import { LINK_KIND_BY_DOCUMENT_ENTITY } from '@crm/domain/api/billing';
import { ApiError } from '@crm/domain/api/errors';
import {
  DOCUMENT_ENTITY_NAMES,
  type DocumentEntityName,
} from '@crm/domain/entities/billing-document';
import type { BillingDocument } from '@crm/domain/queries/document-context';
import { nameField } from '@crm/domain/schema/field-types';
import * as v from 'valibot';
import type { Route } from '../../http/route.ts';
import { EMPTY_FORM, readFormValues } from '../../pages/form.ts';
import type { Page } from '../../pages/page.ts';
import { defineLinkRoute, type LinkRequest } from '../links/link-route.ts';
import { consumePdfThrottle } from '../links/pdf-throttle.ts';
import { answerQuote } from './answer-quote.ts';
import { renderDocumentPage } from './document-page.ts';
import { sendDocumentPdf } from './document-pdf.ts';
import { loadDocumentView } from './document-view.ts';

function getLinkedDocument(
  { store, link }: LinkRequest,
  entityName: DocumentEntityName,
): Promise<BillingDocument> {
  return store.getRecord(entityName, link.targetId ?? '');
}

async function sendDocumentPage(
  { services, store, linkPath, sendPage }: LinkRequest,
  document: BillingDocument,
  status: Page['status'] = 200,
  form = EMPTY_FORM,
): Promise<Response> {
  const view = await loadDocumentView(services, store, document);
  const content = renderDocumentPage(view, linkPath, form);
  return sendPage({ title: view.heading, content, status }, view.businessName);
}

function createReadRoutes(entityName: DocumentEntityName): Route[] {
  const kind = LINK_KIND_BY_DOCUMENT_ENTITY[entityName];
  return [
    defineLinkRoute({
      kind,
      method: 'get',
      summary: `Show a client their ${kind}`,
      responses: { 200: 'text/html' },
      handle: async (request) =>
        sendDocumentPage(request, await getLinkedDocument(request, entityName)),
    }),
    defineLinkRoute({
      kind,
      method: 'get',
      subpath: '/pdf',
      summary: `Give a client their ${kind} as a PDF`,
      responses: { 200: 'application/pdf' },
      async handle(request) {
        await consumePdfThrottle(request);
        return sendDocumentPdf(request, await getLinkedDocument(request, entityName));
      },
    }),
  ];
}

const answerRoute = defineLinkRoute({
  kind: 'quote',
  method: 'post',
  summary: 'Accept or decline a quote',
  responses: { 303: null },
  async handle(request) {
    const { http, write, linkPath } = request;
    const values = await readFormValues(http);
    const { answer, name = '' } = values;
    if (answer !== 'accept' && answer !== 'decline') {
      throw new ApiError('invalid', 'Choose whether to accept or decline the quote.');
    }
    const quote = await getLinkedDocument(request, 'quotes');
    const isUnsignedDecline = answer === 'decline' && name.trim() === '';
    const parsedName = v.safeParse(v.nullable(nameField.schema), isUnsignedDecline ? null : name);
    if (!parsedName.success) {
      const errors = { name: parsedName.issues[0].message };
      return sendDocumentPage(request, quote, 400, { values, errors });
    }

    const status = answer === 'accept' ? 'accepted' : 'declined';
    const result = await write((transaction) =>
      answerQuote(transaction, quote.id, { status, answeredBy: parsedName.output }),
    );
    return result.status === status
      ? http.redirect(linkPath, 303)
      : sendDocumentPage(request, result, 409);
  },
});

export const clientRoutes: Route[] = [
  ...DOCUMENT_ENTITY_NAMES.flatMap(createReadRoutes),
  answerRoute,
];
