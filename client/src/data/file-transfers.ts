import { MILLISECONDS_PER_MINUTE } from '@crm/domain/rules/durations';
import { type ApiResponse, parseResponse } from './api.ts';
import type { Client } from './client.ts';
import { type LocalFile, UNKNOWN_MIME_TYPE } from './ports/files.ts';
import { ConnectionError, type Transport, type TransportRequest } from './ports/transport.ts';
import { runWrite } from './writes.ts';

/** On Android the timeout covers the whole transfer: this allows 20 MB at 300 kbit/s. */
const TRANSFER_TIMEOUT_MS = 10 * MILLISECONDS_PER_MINUTE;

export type TransferOptions = Pick<TransportRequest, 'onProgress' | 'onBytesReceived' | 'signal'>;
type Transfer = TransferOptions & { path: string; headers?: Record<string, string> };

export interface DownloadRequest {
  path: string;
  /** Makes the request a POST with this body. */
  json?: object;
}

/**
 * Drops the host of a signed URL. The transport adds its own, pinned origin, so no URL can direct
 * a request elsewhere, and the device may know the server by another name than PUBLIC_URL.
 */
export function toServerPath(signedUrl: string): string {
  const { pathname, search } = new URL(signedUrl);
  if (!pathname.startsWith('/v1/')) throw new Error('signedUrl must have a path under /v1/');
  return pathname + search;
}

export async function sendBytes<Body>(
  transport: Transport,
  { body, headers, ...request }: Transfer & { method: 'POST' | 'PUT'; body: LocalFile | string },
): Promise<ApiResponse<Body>> {
  const isText = typeof body === 'string';
  const response = await transport.send({
    ...request,
    // Android fails a file body that has no Content-Type.
    headers: { ...headers, 'Content-Type': isText ? 'text/plain; charset=utf-8' : body.mimeType },
    body: isText ? body : body.content,
    timeoutMs: TRANSFER_TIMEOUT_MS,
  });
  return parseResponse(response);
}

export async function receiveBytes(
  transport: Transport,
  { headers = {}, json, ...request }: Transfer & DownloadRequest,
): Promise<{ content: ArrayBuffer; mimeType: string }> {
  const response = await transport.send({
    ...request,
    method: json ? 'POST' : 'GET',
    headers: json ? { ...headers, 'Content-Type': 'application/json' } : headers,
    body: json && JSON.stringify(json),
    isBinaryResponse: true,
    timeoutMs: TRANSFER_TIMEOUT_MS,
  });
  const { status, bytes = new ArrayBuffer(0), getHeader } = response;
  if (status === 200)
    return {
      content: bytes,
      mimeType: getHeader('Content-Type')?.split(';')[0] ?? UNKNOWN_MIME_TYPE,
    };
  // Throws the server's own error, when the body holds one.
  parseResponse({ ...response, text: new TextDecoder().decode(bytes) });
  throw new ConnectionError();
}

/** POSTs a picked file's bytes, or a text, to an API path. Like any write, it waits for the sync. */
export function postFile<Body>(
  client: Client,
  request: TransferOptions & { path: string; body: LocalFile | string },
): Promise<ApiResponse<Body>> {
  return runWrite(client, () =>
    client.api.runAuthorized((headers) =>
      sendBytes<Body>(client.ports.transport, { ...request, method: 'POST', headers }),
    ),
  );
}

/** Downloads an API path, and hands it to the share sheet or the browser's downloads. */
export async function downloadAndShare(
  { api, ports }: Client,
  { fileName, ...request }: TransferOptions & DownloadRequest & { fileName: string },
): Promise<void> {
  const file = await api.runAuthorized((headers) =>
    receiveBytes(ports.transport, { ...request, headers }),
  );
  await ports.files.shareFile({ ...file, fileName });
}
