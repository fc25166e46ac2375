import { idField } from '@crm/domain/schema/field-types';
import * as v from 'valibot';
import { defineRoute, type Route } from '../../http/route.ts';
import { defineLinkRoute, type LinkRequest } from '../links/link-route.ts';
import { consumePdfThrottle } from '../links/pdf-throttle.ts';
import { buildRunSheetPage } from './run-sheet-page.ts';
import { sendRunSheetPdf } from './run-sheet-pdf.ts';
import { loadRunSheetView, type RunSheetView } from './run-sheet-view.ts';

function loadLinkedView({ store, link }: LinkRequest): Promise<RunSheetView> {
  return loadRunSheetView(store, link.targetId ?? '', link.vendorId);
}

export const runSheetRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/v1/events/:id/run-sheet/pdf',
    summary: "Download an event's run sheet, whole or for one vendor",
    query: v.object({ vendorId: v.optional(idField.schema) }),
    responses: { 200: 'application/pdf' },
    async handle(request) {
      const { store, id, query } = request;
      return sendRunSheetPdf(request, await loadRunSheetView(store, id, query.vendorId ?? null));
    },
  }),
  defineLinkRoute({
    kind: 'run-sheet',
    method: 'get',
    summary: "Show an event's live run sheet; a vendor's link shows only that vendor's cues",
    responses: { 200: 'text/html' },
    async handle(request) {
      const { services, linkPath, sendPage } = request;
      const view = await loadLinkedView(request);
      return sendPage(buildRunSheetPage(view, linkPath, services.clock.now().toISOString()));
    },
  }),
  defineLinkRoute({
    kind: 'run-sheet',
    method: 'get',
    subpath: '/pdf',
    summary: 'Download the run sheet that the link shows',
    responses: { 200: 'application/pdf' },
    async handle(request) {
      await consumePdfThrottle(request);
      return sendRunSheetPdf(request, await loadLinkedView(request));
    },
  }),
];
