import { buildDownloadHeaders } from '../http/download-headers.ts';
import type { HttpContext } from '../http/route.ts';
import { createFairQueue } from '../workers/fair-queue.ts';
import { MAX_THREAD_COUNT, runInWorker } from '../workers/run-in-worker.ts';
import type { PdfDocument } from './pdf-document.ts';
import type { renderPdf } from './render-pdf.ts';

const queueRendering = createFairQueue({
  concurrency: MAX_THREAD_COUNT,
  maxTaskCount: 64,
  busyMessage: 'Many PDFs are being made. Try again in a moment.',
});

export async function sendPdf(http: HttpContext, document: PdfDocument): Promise<Response> {
  const bytes = await queueRendering(http.get('workspaceId'), () =>
    runInWorker<typeof renderPdf>(import.meta.resolve('./render-pdf.ts'), 'renderPdf', document),
  );
  return http.body(
    new Uint8Array(bytes),
    200,
    buildDownloadHeaders(`${document.title}.pdf`, 'application/pdf'),
  );
}
