export type HttpMethod = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

export interface TransportRequest {
  method: HttpMethod;
  /** A path on the server, with its query string. */
  path: string;
  headers: Record<string, string>;
  body?: string;
  timeoutMs: number;
  signal?: AbortSignal;
}

export interface TransportResponse {
  status: number;
  text: string;
  getHeader: (name: string) => string | null;
}

/** The only route to the server. It rejects with a `ConnectionError` when no response arrives. */
export interface Transport {
  send(request: TransportRequest): Promise<TransportResponse>;
}

export class ConnectionError extends Error {
  constructor() {
    super('The server did not answer. Check your connection and try again.');
    this.name = 'ConnectionError';
  }
}
