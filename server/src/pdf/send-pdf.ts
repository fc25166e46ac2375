import { buildDownloadHeaders } from '../http/download-headers.ts';
import type { HttpContext } from '../http/route.ts';
import { runInWorker } from '../run-in-worker.ts';
import type { PdfDocument } from './pdf-document.ts';
import type { renderPdf } from './render-pdf.ts';

export async function sendPdf(http: HttpContext, document: PdfDocument): Promise<Response> {
  const bytes = await runInWorker<typeof renderPdf>(
    import.meta.resolve('./render-pdf.ts'),
    'renderPdf',
    document,
  );
  return http.body(
    new Uint8Array(bytes),
    200,
    buildDownloadHeaders(`${document.title}.pdf`, 'application/pdf'),
  );
}
