import type { Tokens } from '@crm/domain/api/accounts';
import { ApiError, type ErrorBody } from '@crm/domain/api/errors';
import { CHANGE_NUMBER_HEADER } from '@crm/domain/api/sync';
import { type Credentials, loadCredentials, saveCredentials } from './credentials.ts';
import type { Ports } from './ports/ports.ts';
import { ConnectionError, type HttpMethod, type TransportResponse } from './ports/transport.ts';

const DEFAULT_TIMEOUT_MS = 20_000;

export interface ApiRequest {
  method: HttpMethod;
  path: string;
  body?: object;
  timeoutMs?: number;
  signal?: AbortSignal;
}

export interface ApiResponse<Body> {
  status: number;
  body: Body;
  /** 0 unless the request wrote to the workspace. */
  changeNumber: number;
}

export function isApiError(error: unknown, code: ApiError['code']): error is ApiError {
  return error instanceof ApiError && error.code === code;
}

/** Throws an `ApiError` for an error response. */
export function parseResponse<Body>({
  status,
  text,
  getHeader,
}: TransportResponse): ApiResponse<Body> {
  // Anything but JSON came from a proxy or a captive portal, not from the server.
  if (status !== 204 && !getHeader('Content-Type')?.includes('json')) throw new ConnectionError();
  const body: unknown = status === 204 ? null : JSON.parse(text);
  if (status < 400)
    return { status, body: body as Body, changeNumber: Number(getHeader(CHANGE_NUMBER_HEADER)) };

  const { error } = body as Partial<ErrorBody>;
  throw error ? new ApiError(error.code, error.message, error.fields) : new ConnectionError();
}

function createSignedOutError(): ApiError {
  return new ApiError('unauthenticated', 'Please sign in again.');
}

/** Sends JSON requests and keeps the access token fresh. */
export class Api {
  credentials: Credentials | null = null;
  readonly #ports: Ports;
  readonly #onRefreshRefused: () => void;
  #pendingRefresh: Promise<void> | null = null;

  constructor(ports: Ports, onRefreshRefused: () => void) {
    this.#ports = ports;
    this.#onRefreshRefused = onRefreshRefused;
  }

  sendAnonymously<Body>(request: ApiRequest): Promise<ApiResponse<Body>> {
    return this.#sendJson(request, {});
  }

  send<Body>(request: ApiRequest): Promise<ApiResponse<Body>> {
    return this.runAuthorized((headers) => this.#sendJson(request, headers));
  }

  /** Calls `sendRequest` with the Authorization header; after a 401, once more with a new token. */
  async runAuthorized<Result>(
    sendRequest: (headers: Record<string, string>) => Promise<Result>,
  ): Promise<Result> {
    const { token, memberId } = this.#requireCredentials();
    try {
      return await sendRequest({ Authorization: `Bearer ${token}` });
    } catch (error) {
      if (!isApiError(error, 'unauthenticated')) throw error;
    }
    if (this.credentials?.token === token) {
      this.#pendingRefresh ??= this.#ports.tabs
        .runExclusively('token-refresh', () => this.#refreshTokens())
        .finally(() => {
          this.#pendingRefresh = null;
        });
      await this.#pendingRefresh;
    }
    // A retry under another member's session could write to another workspace.
    if (this.credentials?.memberId !== memberId) throw createSignedOutError();
    return sendRequest({ Authorization: `Bearer ${this.credentials.token}` });
  }

  #requireCredentials(): Credentials {
    if (!this.credentials) throw createSignedOutError();
    return this.credentials;
  }

  async #sendJson<Body>(
    { body, timeoutMs = DEFAULT_TIMEOUT_MS, ...request }: ApiRequest,
    headers: Record<string, string>,
  ): Promise<ApiResponse<Body>> {
    const response = await this.#ports.transport.send({
      ...request,
      timeoutMs,
      headers: { ...headers, 'Content-Type': 'application/json' },
      body: body && JSON.stringify(body),
    });
    return parseResponse(response);
  }

  async #refreshTokens(): Promise<void> {
    const current = this.#requireCredentials();
    // Another tab or a background task may have rotated the token; an old one would end the session.
    const stored = await loadCredentials(this.#ports.secrets);
    const { refreshToken } = stored?.memberId === current.memberId ? stored : current;
    try {
      const { body } = await this.sendAnonymously<Tokens>({
        method: 'POST',
        path: '/v1/auth/refresh',
        body: { refreshToken },
      });
      const hasSignedOut = this.credentials !== current;
      if (hasSignedOut) return;
      this.credentials = { ...current, ...body };
      await saveCredentials(this.#ports.secrets, this.credentials);
    } catch (error) {
      if (isApiError(error, 'unauthenticated') && this.credentials === current)
        this.#onRefreshRefused();
      throw error;
    }
  }
}
