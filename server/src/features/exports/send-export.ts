import type { Socket } from 'node:net';
import { finished } from 'node:stream';
import { TLSSocket } from 'node:tls';
import { EXPORT_FORMATS, type ExportFormat } from '@crm/domain/api/exports';
import * as v from 'valibot';
import { buildDownloadHeaders } from '../../http/download-headers.ts';
import { RateLimitError } from '../../http/rate-limit-error.ts';
import type { WorkspaceRequest } from '../../http/route.ts';
import { streamCsv } from './files/csv-file.ts';
import { encodeChunks, type FileChunks, type Sheet } from './files/sheet.ts';
import { streamXlsx, XLSX_MEDIA_TYPE } from './files/xlsx-file.ts';

/** For one workspace, in one server process. */
const MAX_RUNNING_EXPORTS = 8;
const RETRY_DELAY_MS = 5000;

const WRITER_BY_FORMAT = {
  csv: { mediaType: 'text/csv; charset=utf-8', streamSheets: streamCsv },
  xlsx: { mediaType: XLSX_MEDIA_TYPE, streamSheets: streamXlsx },
};

export const formatSchema = v.optional(v.picklist(EXPORT_FORMATS, 'Choose csv or xlsx.'), 'csv');

interface ExportFile {
  fileName: string;
  mediaType: string;
  chunks: FileChunks;
}

const runningExports = new Set<{ workspaceId: string }>();

function reserveExportSlot({ http, store: { workspaceId } }: WorkspaceRequest): void {
  const ownExports = [...runningExports].filter((other) => other.workspaceId === workspaceId);
  if (ownExports.length >= MAX_RUNNING_EXPORTS) {
    throw new RateLimitError(
      'Several exports are already running. Try again when one has finished.',
      RETRY_DELAY_MS,
    );
  }
  const slot = { workspaceId };
  runningExports.add(slot);
  finished(http.env.outgoing, () => runningExports.delete(slot));
}

/** A proxy that speaks HTTP/1.0 takes an orderly close for the end of the file, but not a reset. */
function abortConnection(socket: Socket): void {
  if (socket instanceof TLSSocket) socket.destroy();
  else socket.resetAndDestroy();
}

/** The 200 status precedes any failure, so only an aborted connection can tell the client. */
async function* abortOnError(
  { services, http }: WorkspaceRequest,
  chunks: FileChunks,
): AsyncGenerator<Uint8Array> {
  try {
    yield* encodeChunks(chunks);
  } catch (error) {
    services.logger.error({ err: error }, 'Export failed');
    abortConnection(http.env.incoming.socket);
  }
}

export function sendExport(
  request: WorkspaceRequest,
  { fileName, mediaType, chunks }: ExportFile,
): Response {
  reserveExportSlot(request);
  const body = ReadableStream.from(abortOnError(request, chunks));
  return request.http.body(body, 200, buildDownloadHeaders(fileName, mediaType));
}

export function sendSheets(
  request: WorkspaceRequest,
  title: string,
  format: ExportFormat,
  sheets: readonly Sheet[],
): Response {
  const { mediaType, streamSheets } = WRITER_BY_FORMAT[format];
  return sendExport(request, {
    fileName: `${title}.${format}`,
    mediaType,
    chunks: streamSheets(sheets),
  });
}
