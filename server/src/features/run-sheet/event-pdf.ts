import { ApiError } from '@crm/domain/api/errors';
import { listDistinct, sumBy } from '@crm/domain/collections';
import { formatCount } from '@crm/domain/format/count';
import type { RecordOf } from '@crm/domain/schema/registry';
import { formatLongDate } from '../../format/format-date.ts';
import type { WorkspaceRequest } from '../../http/route.ts';
import type { PdfBlock, PdfLine } from '../../pdf/pdf-document.ts';
import { sendPdf } from '../../pdf/send-pdf.ts';
import { loadPdfBrand } from '../branding/pdf-brand.ts';

const MAX_ROW_COUNT = 2000;

/** Sends `blocks` under the agency's brand and the event's name and dates. */
export async function sendEventPdf(
  { services, store, http }: WorkspaceRequest,
  { event, heading, blocks }: { event: RecordOf<'events'>; heading: string; blocks: PdfBlock[] },
): Promise<Response> {
  const rowCount = sumBy(blocks, (block) => (block.type === 'table' ? block.rows.length : 1));
  if (rowCount > MAX_ROW_COUNT) {
    throw new ApiError(
      'too_large',
      `This PDF holds at most ${formatCount(MAX_ROW_COUNT, 'line')}.`,
    );
  }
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
