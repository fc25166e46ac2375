import { joinDetails } from '@crm/domain/format/labels';
import type { RunSheetFunction } from '@crm/domain/queries/run-sheet';
import { formatCueDuration, formatResponsible, formatZoneName } from '@crm/domain/rules/run-sheet';
import { formatLongInstant } from '../../format/format-date.ts';
import type { WorkspaceRequest } from '../../http/route.ts';
import type { PdfBlock, PdfLine } from '../../pdf/pdf-document.ts';
import { sendEventPdf } from './event-pdf.ts';
import { describeFunction, formatVenueTime, type RunSheetView } from './run-sheet-view.ts';

const COLUMNS = [
  { title: 'Time', flex: 1 },
  { title: 'Cue', flex: 5 },
  { title: 'Who', flex: 2.5 },
  { title: 'Length', flex: 1, isNumeric: true },
];

function buildFunctionBlock(eventFunction: RunSheetFunction): PdfBlock {
  const title = joinDetails(eventFunction.title, describeFunction(eventFunction));
  const rows = eventFunction.cues.map((cue) => [
    formatVenueTime(cue.startTime, cue.startsNextDay),
    cue.title,
    formatResponsible(cue),
    formatCueDuration(cue),
  ]);
  if (rows.length === 0) return { type: 'text', lines: [{ text: title, style: 'heading' }] };
  return { type: 'table', title, columns: COLUMNS, rows };
}

export function sendRunSheetPdf(
  request: WorkspaceRequest,
  { event, heading, notice, functions }: RunSheetView,
): Promise<Response> {
  const printedAt = formatLongInstant(request.services.clock.now().toISOString(), event.timeZone);
  const lines: PdfLine[] = [
    {
      text: `As of ${printedAt}. All times are ${formatZoneName(event.timeZone)}.`,
      style: 'muted',
    },
  ];
  if (notice) lines.push({ text: notice, style: 'strong' });
  return sendEventPdf(request, {
    event,
    heading,
    blocks: [{ type: 'text', lines }, ...functions.map(buildFunctionBlock)],
  });
}
