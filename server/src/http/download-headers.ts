import { create as createContentDisposition } from 'content-disposition';

/** The headers that make a browser save the response under `fileName` (RFC 6266). */
export function buildDownloadHeaders(fileName: string, mediaType: string): Record<string, string> {
  return {
    'Content-Type': mediaType,
    'Content-Disposition': createContentDisposition(fileName.replaceAll(/[/\\\p{Cc}]/gu, '-')),
  };
}
