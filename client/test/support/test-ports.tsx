import { randomBytes } from 'node:crypto';
import { request as sendHttpRequest } from 'node:http';
import { DatabaseSync } from 'node:sqlite';
import { buffer as readBuffer } from 'node:stream/consumers';
import { TextInput } from 'react-native';
import { createSingleTab } from '../../src/adapters/single-tab.ts';
import { ConnectionError } from '../../src/data/ports/transport.ts';
import { TestAddressBook } from './test-address-book.ts';
import { testFileViewers } from './test-file-viewers.tsx';
import { TestFiles } from './test-files.ts';
import { TestNotifications } from './test-notifications.ts';
import { createTestQrScanner } from './test-qr-scanner.tsx';

/** Real HTTP to the real server, with switches for network failures. */
export class TestTransport {
  /** The next write reaches the server, but its response is lost. */
  dropsNextWriteResponse = false;
  /** `METHOD /path` of every request so far. */
  requestLog = [];
  #serverUrl;
  #isOffline = false;
  #openRequests = new Set();

  constructor(serverUrl) {
    this.#serverUrl = serverUrl;
  }

  setOffline(isOffline) {
    this.#isOffline = isOffline;
    if (isOffline) for (const request of this.#openRequests) request.destroy();
  }

  async send(request) {
    if (this.#isOffline || request.signal?.aborted) throw new ConnectionError();
    this.requestLog.push(`${request.method} ${request.path}`);
    const response = await this.#sendOverHttp(request).catch(() => {
      throw new ConnectionError();
    });
    if (request.method !== 'GET' && this.dropsNextWriteResponse) {
      this.dropsNextWriteResponse = false;
      throw new ConnectionError();
    }
    return response;
  }

  async #sendOverHttp({ method, path, headers, body, isBinaryResponse, onProgress, signal }) {
    const response = await new Promise((resolve, reject) => {
      const request = sendHttpRequest(
        this.#serverUrl + path,
        { method, headers, agent: false },
        resolve,
      );
      this.#openRequests.add(request);
      signal?.addEventListener('abort', () => request.destroy());
      request
        .on('close', () => this.#openRequests.delete(request))
        .on('error', reject)
        .end(body?.bytes ?? body);
    });
    const bytes = await readBuffer(response);
    onProgress?.(1);
    return {
      status: response.statusCode,
      text: isBinaryResponse ? '' : bytes.toString(),
      bytes: isBinaryResponse ? new Uint8Array(bytes).buffer : undefined,
      getHeader: (name) => response.headers[name.toLowerCase()] ?? null,
    };
  }
}

function createMemoryDatabase() {
  const database = new DatabaseSync(':memory:');
  const runStatement = ({ sql, parameters = [] }) =>
    database
      .prepare(sql)
      .all(...parameters)
      .map((row) => ({ ...row }));
  return {
    runQuery: async (statement) => [...runStatement(statement)],
    async runTransaction(statements) {
      database.exec('begin');
      try {
        statements.forEach(runStatement);
        database.exec('commit');
      } finally {
        if (database.isTransaction) database.exec('rollback');
      }
    },
  };
}

function DateTimeTextInput({ label, value, onChange }) {
  return (
    <TextInput
      aria-label={label}
      value={value ?? ''}
      onChangeText={(text) => onChange(text || null)}
    />
  );
}

/** One device. Pass the same ports to a second client to simulate a restart. */
export function createTestPorts(serverUrl) {
  const storage = new Map();
  return {
    transport: new TestTransport(serverUrl),
    sql: createMemoryDatabase(),
    tabs: createSingleTab(),
    subscribeToNetworkChanges: () => () => {},
    secrets: {
      readSecret: async () => storage.get('secret') ?? null,
      writeSecret: async (secret) => void storage.set('secret', secret),
      deleteSecret: async () => void storage.delete('secret'),
    },
    preferences: {
      getItem: (key) => storage.get(key) ?? null,
      setItem: (key, value) => storage.set(key, value),
    },
    textSharing: { shareText: jest.fn(async () => {}), copyText: jest.fn(async () => {}) },
    files: new TestFiles(),
    fileViewers: testFileViewers,
    qrScanner: createTestQrScanner(),
    addressBook: new TestAddressBook(),
    getRandomBytes: (byteCount) => new Uint8Array(randomBytes(byteCount)),
    notifications: new TestNotifications(),
    registerBackgroundTask: null,
    getFirstWeekday: () => 0,
    getRegion: () => 'US',
    DateTimeInput: DateTimeTextInput,
  };
}
