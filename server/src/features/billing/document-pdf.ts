import { DOCUMENT_STATE_LABELS } from '@crm/domain/format/documents';
import { joinDetails } from '@crm/domain/format/labels';
import type { BillingDocument } from '@crm/domain/queries/document-context';
import type { AddressBlock, DocumentView, LabelledText } from '@crm/domain/queries/document-view';
import type { DocumentState } from '@crm/domain/rules/document-states';
import type { WorkspaceRequest } from '../../http/route.ts';
import type { PdfBlock, PdfLine, PdfTable } from '../../pdf/pdf-document.ts';
import { sendPdf } from '../../pdf/send-pdf.ts';
import { loadPdfBrand } from '../branding/pdf-brand.ts';
import { loadDocumentView } from './document-view.ts';

/** The heading names these states, so that the file is not taken for an open document. */
const CLOSED_STATES = new Set<DocumentState>([
  'accepted',
  'declined',
  'expired',
  'replaced',
  'paid',
  'void',
]);

const LINE_COLUMNS = [
  { key: 'description', title: 'Description', flex: 5 },
  { key: 'qty', title: 'Quantity', flex: 1.2, isNumeric: true },
  { key: 'price', title: 'Price', flex: 2.2, isNumeric: true },
  { key: 'taxRate', title: 'Tax', flex: 1.1, isNumeric: true },
  { key: 'amount', title: 'Amount', flex: 2.4, isNumeric: true },
] as const;

function buildLineTable({ lines, hasTax }: DocumentView): PdfTable {
  const columns = LINE_COLUMNS.filter(({ key }) => hasTax || key !== 'taxRate');
  return { type: 'table', columns, rows: lines.map((line) => columns.map(({ key }) => line[key])) };
}

function buildAddressLines({ label, name, details }: AddressBlock): PdfLine[] {
  return [{ text: label, style: 'muted' }, { text: name, style: 'strong' }, { text: details }];
}

function buildLabelledLines({ label, value }: LabelledText): PdfLine[] {
  return [{ text: label, style: 'muted' }, { text: value }];
}

export function buildDocumentBlocks(view: DocumentView): PdfBlock[] {
  const { heading, title, state } = view;
  const stateLabel = CLOSED_STATES.has(state) && DOCUMENT_STATE_LABELS[state];
  return [
    {
      type: 'text',
      lines: [{ text: joinDetails(heading, stateLabel), style: 'title' }, { text: title ?? '' }],
    },
    {
      type: 'columns',
      columns: [...view.addresses.map(buildAddressLines), view.facts.flatMap(buildLabelledLines)],
    },
    buildLineTable(view),
    { type: 'totals', rows: view.totals },
    ...view.sections.map((section): PdfBlock => ({
      type: 'text',
      lines: buildLabelledLines(section),
    })),
  ];
}

export async function sendDocumentPdf(
  { services, store, http }: WorkspaceRequest,
  document: BillingDocument,
): Promise<Response> {
  const view = await loadDocumentView(services, store, document);
  return sendPdf(http, {
    ...(await loadPdfBrand(services, store)),
    brandName: view.businessName,
    title: view.heading,
    blocks: buildDocumentBlocks(view),
  });
}
