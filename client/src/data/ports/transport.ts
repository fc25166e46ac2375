import { UserFacingError } from '@crm/domain/api/errors';
import type { FileContent } from './files.ts';

export type HttpMethod = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

export interface TransportRequest {
  method: HttpMethod;
  /** A path on the server, with its query string. */
  path: string;
  headers: Record<string, string>;
  body?: string | FileContent;
  /** The response has `bytes`, and its `text` is empty. */
  isBinaryResponse?: boolean;
  /** Receives the fraction, from 0 to 1, of a binary response or else of the request's body. */
  onProgress?: (fraction: number) => void;
  /** For a binary response of unknown size, on which `onProgress` cannot report. */
  onBytesReceived?: (byteCount: number) => void;
  timeoutMs: number;
  signal?: AbortSignal;
}

export interface TransportResponse {
  status: number;
  text: string;
  bytes?: ArrayBuffer;
  getHeader: (name: string) => string | null;
}

/** The only route to the server. It rejects with a `ConnectionError` when no response arrives. */
export interface Transport {
  send(request: TransportRequest): Promise<TransportResponse>;
}

export class ConnectionError extends UserFacingError {
  constructor() {
    super('The server did not answer. Check your connection and try again.');
    this.name = 'ConnectionError';
  }
}
