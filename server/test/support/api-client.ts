import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { type IncomingMessage, request as sendHttpRequest } from 'node:http';
import { buffer } from 'node:stream/consumers';

export const TEST_PASSWORD = 'correct horse battery';

/** Calls the HTTP API as one member. It uses node:http because Jest replaces the global `fetch`. */
export class ApiClient {
  url;
  token;
  refreshToken;
  member;
  workspace;

  constructor(url, session = {}) {
    this.url = url;
    Object.assign(this, session);
  }

  /** A string or Buffer `body` is sent as it is; anything else as JSON. */
  async send(method, path, body?, extraHeaders = {}) {
    const isRaw = typeof body === 'string' || Buffer.isBuffer(body);
    const payload = isRaw ? body : (JSON.stringify(body) ?? '');
    const headers = {
      'Content-Type': 'application/json',
      'Content-Length': Buffer.byteLength(payload),
      ...(this.token && { Authorization: `Bearer ${this.token}` }),
      ...extraHeaders,
    };
    const url = path.startsWith('/') ? this.url + path : path;
    const response = await new Promise<IncomingMessage>((resolve, reject) => {
      sendHttpRequest(url, { method, headers }, resolve).on('error', reject).end(payload);
    });
    const bytes = await buffer(response);
    const isJson =
      response.headers['content-type']?.includes('json') && !response.headers['content-encoding'];
    return {
      status: Number(response.statusCode),
      headers: response.headers,
      bytes,
      body: isJson ? JSON.parse(bytes.toString()) : bytes.toString(),
    };
  }

  /** Fails the test unless the status is 2xx, and returns the body. */
  async call(method, path, body?) {
    const response = await this.send(method, path, body);
    assert.ok(
      response.status < 300,
      `${method} ${path} returned ${response.status}: ${response.bytes.toString()}`,
    );
    return response.body;
  }

  createRecord(entityName, values) {
    return this.call('POST', `/v1/${entityName}`, values);
  }

  getRecord(entityName, id) {
    return this.call('GET', `/v1/${entityName}/${id}`);
  }

  updateRecord(entityName, id, values) {
    return this.call('PATCH', `/v1/${entityName}/${id}`, values);
  }

  deleteRecord(entityName, id) {
    return this.call('DELETE', `/v1/${entityName}/${id}`);
  }

  /** Follows `next` through every page. */
  async listRecords(entityName, filters = {}) {
    const query = new URLSearchParams({ limit: '1000', ...filters });
    const { items, next } = await this.call('GET', `/v1/${entityName}?${query}`);
    return next
      ? [...items, ...(await this.listRecords(entityName, { ...filters, after: next }))]
      : items;
  }

  /** Signs a new member up with this Owner's invite code. */
  async inviteMember(values = {}) {
    const { inviteCode } = await this.call('GET', '/v1/invite');
    return signUp(this.url, { displayName: 'Jon Okafor', inviteCode, ...values });
  }
}

export function createUniqueEmail() {
  return `${randomUUID()}@example.com`;
}

async function signUp(url, values) {
  const account = { email: createUniqueEmail(), password: TEST_PASSWORD, ...values };
  return new ApiClient(url, await new ApiClient(url).call('POST', '/v1/auth/sign-up', account));
}

export const WORKSPACE_VALUES = {
  displayName: 'Asha Kapoor',
  workspaceName: 'Juniper Events',
  currency: 'USD',
  timeZone: 'America/New_York',
  region: 'US',
};

/** Creates a new workspace, so tests that share a server stay independent. */
export function signUpOwner(url, values = {}) {
  return signUp(url, { ...WORKSPACE_VALUES, ...values });
}

export function assertError(response, expectedStatus, expectedCode) {
  assert.deepEqual(
    { status: response.status, code: response.body.error?.code },
    { status: expectedStatus, code: expectedCode },
  );
}
