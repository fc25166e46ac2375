import { listDistinct } from '@crm/domain/collections';
import type { RecordOf } from '@crm/domain/schema/registry';
import { formatLongDate } from '../../format-date.ts';
import type { MemberRequest } from '../../http/route.ts';
import type { PdfBlock, PdfLine } from '../../pdf/pdf-document.ts';
import { sendPdf } from '../../pdf/send-pdf.ts';
import { loadPdfBrand } from '../branding/pdf-brand.ts';

export type PdfRequest = Pick<MemberRequest, 'services' | 'store' | 'http'>;

/** Sends `blocks` under the agency's brand and the event's name and dates. */
export async function sendEventPdf(
  { services, store, http }: PdfRequest,
  { event, heading, blocks }: { event: RecordOf<'events'>; heading: string; blocks: PdfBlock[] },
): Promise<Response> {
  const lines: PdfLine[] = [
    { text: event.name, style: 'title' },
    { text: heading, style: 'heading' },
    { text: listDistinct([event.firstDay, event.lastDay]).map(formatLongDate).join(' – ') },
  ];
  return sendPdf(http, {
    ...(await loadPdfBrand(services, store)),
    title: `${heading} – ${event.name}`,
    blocks: [{ type: 'text', lines }, ...blocks],
  });
}
