import { getDownloadName } from '@crm/domain/rules/attachment-files';
import { create as createContentDisposition } from 'content-disposition';
import * as v from 'valibot';
import { createNotFoundError, Store } from '../../database/store.ts';
import { definePublicRoute, defineRoute, type Route } from '../../http/route.ts';
import { assertSignedUrl, createSignedUrl, signatureQuerySchema } from '../../http/signed-urls.ts';

export const downloadRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/v1/attachments/:id/download-url',
    summary: "Get a short-lived URL of an attachment's file",
    responses: { 200: v.object({ url: v.string() }) },
    async handle({ services, store, id, http }) {
      const { workspaceId } = await store.getRecord('attachments', id);
      return http.json({ url: createSignedUrl(services, `/v1/downloads/${workspaceId}/${id}`) });
    },
  }),
  definePublicRoute({
    method: 'get',
    path: '/v1/downloads/:workspaceId/:attachmentId',
    summary: "Download an attachment's file from a signed URL",
    query: signatureQuerySchema,
    responses: { 200: '*/*' },
    async handle(request) {
      assertSignedUrl(request);
      const { services, http } = request;
      const { workspaceId = '', attachmentId = '' } = http.req.param();
      const store = new Store(services.database.reader, workspaceId);
      const attachment = await store.getRecord('attachments', attachmentId);
      const stream = await services.files.readFile(attachment);
      if (!stream) throw createNotFoundError('attachments');
      return http.body(stream, 200, {
        'Content-Type': attachment.mimeType,
        'Content-Length': String(attachment.sizeBytes),
        'Content-Disposition': createContentDisposition(getDownloadName(attachment)),
        'Content-Security-Policy': "default-src 'none'; sandbox",
      });
    },
  }),
];
